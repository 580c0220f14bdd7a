import {countOf} from '../../src/core/numbers.js';
import {asAdded, editsFor} from '../../src/core/sync/changes.js';
import {createHistory} from './history.js';
import {addHistoryRoutes} from './historyRoutes.js';
import {defineSceneModels} from './models.js';
import {createPruning} from './pruning.js';
import {createQuota} from './quota.js';
import {createRecords} from './records.js';
import {restartClocks} from './restoring.js';
import {addSceneRoutes} from './routes.js';
import {createSceneRows} from './sceneRows.js';
import {addStorageRoutes} from './storageRoutes.js';
import {createThumbnails} from './thumbnails.js';
import {createWriter} from './writer.js';

export function setUpScenes(context) {
    const quota = createQuota(context);
    const rows = createSceneRows(context, {quota});
    const records = createRecords(context);
    const history = createHistory(context, {models: defineSceneModels(context.sequelize), rows, records, quota});
    const writer = createWriter(context, {rows, records, history});
    const thumbnails = createThumbnails(context, {rows});
    const pruning = createPruning(context, {rows, quota, thumbnails});
    // After a restore, a device sends all of its scenes again.
    const limit = context.limits.define('scene-saves', {points: 6000, seconds: 600, message: 'You are saving very fast'});

    addSceneRoutes(context, {rows, records, history, writer, thumbnails, limit});
    addHistoryRoutes(context, {rows, history, limit});
    addStorageRoutes(context, {quota, pruning});

    context.jobs.define('scenes-prune', pruning.dropExpired, {cron: '17 3 * * *'});
    context.command({
        name: 'prune-history',
        summary: 'Drop expired scene versions now, as the nightly job does',
        run: async () => `Pruned the History of ${countOf(await pruning.dropExpired(), 'scene')}.`,
    });

    context.events.on('accounts.restored', ({userId}, transaction) => restartClocks(context.sql, userId, transaction));
    context.events.on('account.purge', async ({userId}, transaction) => {
        await context.sql('DELETE FROM scenes WHERE owner_id = $1', [userId], transaction);
        await thumbnails.removeAll(userId);
    });

    context.assets.keepWhileIn('SELECT owner_id, asset_id FROM scene_records JOIN scenes ON scenes.id = scene_id WHERE asset_id IS NOT NULL');
    context.assets.keepWhileIn('SELECT owner_id, asset_id FROM scene_sides JOIN scenes ON scenes.id = scene_id, unnest(asset_ids) asset_id');

    return {
        scenes: {
            find: rows.find,
            exists: rows.exists,
            save: writer.save,
            charge: quota.charge,
            keepHistoryWhileIn: pruning.keepWhileIn,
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
