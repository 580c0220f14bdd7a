import {countOf} from '../../src/core/numbers.js';
import {asAdded, editsFor} from '../../src/core/sync/changes.js';
import {createHistory} from './history.js';
import {addHistoryRoutes} from './historyRoutes.js';
import {defineSceneModels} from './models.js';
import {pruneHistory} from './pruning.js';
import {createRecords} from './records.js';
import {restartClocks} from './restoring.js';
import {addSceneRoutes} from './routes.js';
import {createSceneRows} from './sceneRows.js';
import {createThumbnails} from './thumbnails.js';
import {createWriter} from './writer.js';

export function setUpScenes(context) {
    const models = defineSceneModels(context.sequelize);
    const rows = createSceneRows(context, models);
    const records = createRecords(context);
    const history = createHistory(context, {models, rows, records});
    const writer = createWriter(context, {models, rows, records, history});
    const thumbnails = createThumbnails(context, {rows});

    addSceneRoutes(context, {rows, records, history, writer, thumbnails});
    addHistoryRoutes(context, {history});

    const prune = () => pruneHistory(context, {models, thumbnails});
    context.jobs.define('scenes-prune', prune, {cron: '17 3 * * *'});
    context.command({
        name: 'prune-history',
        usage: '',
        summary: 'Drops expired scene versions now, as the nightly job does',
        run: async () => `Pruned the History of ${countOf(await prune(), 'scene')}.`,
    });
    context.command({
        name: 'after-restore',
        usage: '',
        summary: 'Has devices send again what they synced after the backup was made',
        run: async () => `The devices of ${countOf(await restartClocks(context), 'account')} will compare their scenes with the server’s.`,
    });

    context.events.on('account.purge', async ({userId}, transaction) => {
        await models.Scene.destroy({where: {ownerId: userId}, transaction});
        await thumbnails.removeAll(userId);
    });

    context.assets.keepWhileIn(
        `SELECT owner_id, asset_id FROM scene_records JOIN scenes ON scenes.id = scene_id WHERE asset_id IS NOT NULL
         UNION SELECT owner_id, unnest(asset_ids) FROM scene_sides JOIN scenes ON scenes.id = scene_id`,
    );

    return {
        scenes: {
            find: rows.find,
            save: writer.save,
            readThumbnail: thumbnails.read,
            setThumbnail: thumbnails.set,

            create: (ownerId, sceneId, entries, {transaction, device} = {}) =>
                writer.save({ownerId, sceneId, device, baseVersion: 0, edits: editsFor(asAdded(entries))}, {transaction}),

            /** The present version, or a 404. With `lock`, nothing changes it until the transaction ends. */
            async read(ownerId, sceneId, {transaction, lock} = {}) {
                const {version} = await rows.find(ownerId, sceneId, {transaction, lock});
                return {version, entries: await records.at(sceneId, version, transaction)};
            },
        },
    };
}
