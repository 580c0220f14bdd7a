import {isSameMinute} from 'date-fns/isSameMinute';
import {Op} from 'sequelize';
import {assetIdsOf} from '../../src/core/scene/objects.js';
import {createTable} from '../../src/core/scene/table.js';
import {entriesToWire} from '../../src/core/scene/wire.js';
import {byId, changesBetween} from '../../src/core/sync/changes.js';
import {outlineChanges} from '../../src/core/sync/describe.js';
import {editsFromWire} from '../../src/core/sync/wire.js';
import {notFound} from '../http/errors.js';
import {applyInSlices} from './partialScene.js';
import {withStrokeIds} from './readSave.js';
import {summaryOf} from './sceneRows.js';

const PAGE = 50;
const ALWAYS_LISTED = 20;

const itemOf = ({id, version, cause = 'notChosen', device, changes, objectCount, createdAt}) => ({
    id: id ?? String(version),
    version,
    cause,
    device,
    changes,
    objectCount,
    createdAt,
});

// A device saves every few seconds while its user works. Of such a run, the list keeps one version a minute and each before a removal.
const continues = (previous, next) =>
    !next.removes &&
    [null, 'session'].some((cause) => previous.cause === cause && (next.cause ?? null) === cause) &&
    previous.device?.id === next.device?.id &&
    isSameMinute(previous.createdAt, next.createdAt);

export function createHistory(context, {models: {Scene, SceneVersion, SceneSide}, rows, records}) {
    const find = (ownerId, sceneId, options) => rows.find(ownerId, sceneId, {includeDeleted: true, ...options});
    const isKept = (scene, version) => version >= scene.oldestVersion && version <= scene.version;

    return {
        isKept,

        async addVersion(next, transaction) {
            const previous = await SceneVersion.findOne({where: {sceneId: next.sceneId, version: next.version - 1}, transaction});
            if (previous && continues(previous, next)) {
                await previous.update({listed: false}, {transaction});
            }
            await SceneVersion.create(next, {transaction, returning: false});
        },

        async list(ownerId, sceneId, cursor) {
            const scene = await find(ownerId, sceneId);
            const before = {[Op.lt]: cursor ?? scene.version + 1};
            const found = await SceneVersion.findAll({
                where: {sceneId, version: before, [Op.or]: [{listed: true}, {version: {[Op.gt]: scene.version - ALWAYS_LISTED}}]},
                order: [['version', 'DESC']],
                limit: PAGE + 1,
                raw: true,
            });
            const next = found.length > PAGE ? found[PAGE - 1].version : null;
            const sides = await SceneSide.findAll({where: {sceneId, version: {...before, [Op.gte]: next ?? 0}}, attributes: {exclude: ['body']}, raw: true});
            const entries = [...sides, ...found.slice(0, PAGE).filter(({cause}) => cause !== 'delete')];
            return {
                scene: summaryOf(scene),
                items: entries.sort((a, b) => b.version - a.version || b.createdAt - a.createdAt).map(itemOf),
                cursor: next && String(next),
            };
        },

        /** `entryId` is a version's number or a side's id. */
        async read(ownerId, sceneId, entryId) {
            const scene = await find(ownerId, sceneId);
            const version = /^\d+$/.test(entryId) ? Number(entryId) : null;
            if (isKept(scene, version)) {
                return {...summaryOf(scene), ...entriesToWire(await records.at(sceneId, version), {whole: true}), version, full: true};
            }
            const side = version === null && (await SceneSide.findOne({where: {sceneId, id: entryId}}));
            if (!side) {
                throw notFound('Version');
            }
            return {...summaryOf(scene), ...JSON.parse(side.body), version: side.version, full: true};
        },

        /** Keeps the side of a conflict that wasn't chosen. Its `baseVersion` serves only to say what it changed. */
        setAside: ({ownerId, sceneId, body, device}) =>
            context.sequelize.transaction(async (transaction) => {
                const scene = await find(ownerId, sceneId, {transaction});
                const side = createTable();
                await applyInSlices(side, editsFromWire(withStrokeIds(body)), {mend: true});
                const entries = [...side.entries.values()];
                const base = isKept(scene, body.baseVersion) ? await records.at(sceneId, body.baseVersion, transaction) : entries;
                const assetIds = assetIdsOf(entries);
                const {missing} = await context.assets.check(ownerId, assetIds, {transaction});
                const row = {
                    sceneId,
                    id: body.saveId,
                    version: scene.version,
                    device,
                    changes: outlineChanges(changesBetween(byId(base), byId(entries)), (id) => side.entries.get(id)?.record),
                    objectCount: side.totals().objects,
                    assetIds,
                    body: JSON.stringify(entriesToWire(entries, {whole: true})),
                };
                await SceneSide.bulkCreate([row], {ignoreDuplicates: true, returning: false, transaction});
                return {id: body.saveId, missingAssets: missing};
            }),

        async deletedScenes(ownerId) {
            const hasHistory = context.sequelize.literal('(oldest_version <= version OR EXISTS (SELECT FROM scene_sides WHERE scene_id = "Scene".id))');
            const scenes = await Scene.findAll({where: {ownerId, deleted: true, [Op.and]: hasHistory}, order: [['updatedAt', 'DESC']], raw: true});
            return {scenes: scenes.map(summaryOf)};
        },
    };
}
