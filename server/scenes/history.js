import {Op} from 'sequelize';
import {AppError} from '../../src/core/errors.js';
import {assetIdsOf} from '../../src/core/scene/objects.js';
import {createTable} from '../../src/core/scene/table.js';
import {entriesToWire} from '../../src/core/scene/wire.js';
import {byId, changesBetween} from '../../src/core/sync/changes.js';
import {outlineChanges} from '../../src/core/sync/describe.js';
import {editsFromWire} from '../../src/core/sync/wire.js';
import {notFound} from '../http/errors.js';
import {LARGE_BYTES, inReadingTurn} from '../http/turns.js';
import {applyInSlices} from './partialScene.js';
import {bytesOfRows} from './quota.js';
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

const usedSaveId = () => new AppError('invalid', 'That saveId was already used for another save', {field: 'saveId'});

export function createHistory({sequelize, sql, assets}, {models: {SceneVersion, SceneSide}, rows, records, quota}) {
    const find = (ownerId, sceneId, options) => rows.find(ownerId, sceneId, {includeDeleted: true, ...options});
    const isKept = (scene, version) => version >= scene.oldestVersion && version <= scene.version;

    function wholeAt({id, ownerId, recordBytes}, version) {
        const read = () => records.at(id, version);
        return recordBytes > LARGE_BYTES ? inReadingTurn(ownerId, read) : read();
    }

    return {
        /** What changed in a scene after a version, or all of it if History doesn't hold that version. */
        since: async (scene, version) =>
            isKept(scene, version) ? records.between(scene.id, version, scene.version) : {entries: await wholeAt(scene, scene.version), full: true},

        /** A device saves every few seconds while its user works. Of such a run, the list keeps one version a minute and each before a removal. */
        async addVersion({sceneId, version, saveId, digest, cause, device, changes, objectCount, createdAt, removes}, transaction) {
            const continuesRun = !removes && (!cause || cause === 'session');
            const [added] = await sql(
                `WITH thinned AS (
                     UPDATE scene_versions SET listed = false
                     WHERE $10 AND scene_id = $1 AND version = $2 - 1 AND date_trunc('minute', created_at) = date_trunc('minute', $9::timestamptz)
                         AND (cause, device ->> 'id') IS NOT DISTINCT FROM ($5, $6::json ->> 'id')
                 )
                 INSERT INTO scene_versions (scene_id, version, save_id, digest, cause, device, changes, object_count, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (scene_id, save_id) DO NOTHING RETURNING version`,
                [sceneId, version, saveId, digest, cause, device, changes, objectCount, createdAt, continuesRun],
                transaction,
            );
            if (!added) {
                throw usedSaveId();
            }
        },

        /** The version that a save made when it first came, if it has come before. */
        async versionMadeBy({sceneId, saveId, digest}, transaction) {
            const earlier = saveId && (await SceneVersion.findOne({where: {sceneId, saveId}, transaction}));
            if (earlier && earlier.digest !== digest) {
                throw usedSaveId();
            }
            return earlier?.version;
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
                return {...summaryOf(scene), ...entriesToWire(await wholeAt(scene, version), {whole: true}), version, full: true};
            }
            const side = version === null && (await SceneSide.findOne({where: {sceneId, id: entryId}}));
            if (!side) {
                throw notFound('Version');
            }
            return {...summaryOf(scene), ...JSON.parse(side.body), version: side.version, full: true};
        },

        /** Keeps the side of a conflict that wasn't chosen. Its `baseVersion` serves only to say what it changed. */
        setAside: ({ownerId, sceneId, body, device}) =>
            sequelize.transaction(async (transaction) => {
                const scene = await find(ownerId, sceneId, {transaction});
                const side = createTable();
                await applyInSlices(side, editsFromWire(withStrokeIds(body)), {mend: true});
                const entries = [...side.entries.values()];
                const base = isKept(scene, body.baseVersion) ? await records.at(sceneId, body.baseVersion, transaction) : entries;
                const changes = outlineChanges(changesBetween(byId(base), byId(entries)), (id) => side.entries.get(id)?.record);
                const assetIds = assetIdsOf(entries);
                const {missing} = await assets.check(ownerId, assetIds, {transaction});
                const [{bytes}] = await sql(
                    `WITH kept AS (
                         INSERT INTO scene_sides (scene_id, id, version, device, changes, object_count, asset_ids, body)
                         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING RETURNING octet_length(body) AS bytes
                     )
                     SELECT ${bytesOfRows('kept')} AS bytes`,
                    [
                        sceneId,
                        body.saveId,
                        scene.version,
                        device,
                        changes,
                        side.totals().objects,
                        assetIds,
                        JSON.stringify(entriesToWire(entries, {whole: true})),
                    ],
                    transaction,
                );
                await quota.charge(ownerId, bytes, transaction);
                return {id: body.saveId, missingAssets: missing};
            }),
    };
}
