import {AppError} from '../../src/core/errors.js';
import {LIMITS} from '../../src/core/limits.js';
import {titleIn} from '../../src/core/sync/changes.js';
import {outlineChanges} from '../../src/core/sync/describe.js';
import {PAST_ASSET_LIMIT} from '../../src/core/sync/wire.js';
import {httpError} from '../http/errors.js';
import {tryEdits} from './partialScene.js';
import {conflictWith} from './sceneRows.js';

/** The two ways in which a scene gets a new version. */
export function createWriter(context, {models: {Scene, SceneVersion}, rows, records, history}) {
    async function checkAssets({id, ownerId}, changes, transaction) {
        const added = changes.filter(({collection, before, after}) => collection === 'objects' && after?.assetId && after.assetId !== before?.assetId);
        if (added.length === 0) {
            return;
        }
        const {missing, bytes} = await context.assets.check(ownerId, await records.presentAssetIds(id, transaction), {transaction});
        if (missing.length > 0) {
            throw httpError(422, 'missing_assets', 'Upload the scene’s assets first', {body: {missingAssets: missing}});
        }
        if (bytes > LIMITS.sceneAssetBytes) {
            throw new AppError('limit', PAST_ASSET_LIMIT);
        }
    }

    async function addVersion(scene, {values, device = null, ...entry}, transaction) {
        const version = scene.version + 1;
        const createdAt = new Date();
        await history.addVersion({sceneId: scene.id, version, device, createdAt, objectCount: values.objectCount ?? scene.objectCount, ...entry}, transaction);
        await rows.announce(scene, {...values, version, updatedAt: createdAt, updatedBy: device}, transaction);
        return version;
    }

    /**
     * Applies edits as one new version, all or none. Every writer comes through here.
     * @param {object} save
     * @param {Edit[] | ((transaction) => Promise<Edit[]>)} save.edits as a function, it is called once the scene is locked
     * @param {number} [save.baseVersion] 0 makes the scene, and any but its present version is a 409. Without it, the edits go on top.
     * @param {string} [save.saveId] with `digest`, makes a repeat give the first answer again
     * @param {boolean} [save.mend] skips or repairs edits that no longer fit
     * @returns {Promise<{version: number, edits: Edit[], changes: object[]}>} what was really applied
     */
    const save = ({ownerId, sceneId, edits, baseVersion, saveId, digest, device, cause, mend}, options = {}) =>
        rows.within(options.transaction, async (transaction) => {
            if (baseVersion === 0) {
                await Scene.bulkCreate([{id: sceneId, ownerId}], {ignoreDuplicates: true, transaction});
            }
            const scene = await rows.find(ownerId, sceneId, {transaction, lock: true, includeDeleted: baseVersion !== undefined});
            const earlier = saveId && (await SceneVersion.findOne({where: {sceneId, saveId}, transaction}));
            if (earlier && earlier.digest !== (digest ?? null)) {
                throw new AppError('invalid', 'That saveId was already used for another save', {field: 'saveId'});
            }
            if (earlier) {
                return {version: earlier.version, edits: [], changes: []};
            }
            if (baseVersion !== undefined && baseVersion !== scene.version) {
                throw conflictWith(scene);
            }

            const tried = await tryEdits(records, scene, Array.isArray(edits) ? edits : await edits(transaction), {mend, transaction});
            const {changes, totals} = tried;
            await records.write(sceneId, scene.version + 1, changes, transaction);
            await checkAssets(scene, changes, transaction);
            const values = {...titleIn(changes), deleted: false, objectCount: totals.objects, pointCount: totals.points, recordBytes: totals.bytes};
            const removes = changes.some(({after}) => !after);
            const version = await addVersion(
                scene,
                {values, device, cause, saveId, digest, removes, changes: outlineChanges(changes, tried.recordOf)},
                transaction,
            );
            return {version, edits: tried.edits, changes};
        });

    /** The records stay for History. Deleting twice is no error. */
    const remove = ({ownerId, sceneId, baseVersion, device}) =>
        context.sequelize.transaction(async (transaction) => {
            const scene = await rows.find(ownerId, sceneId, {transaction, lock: true, includeDeleted: true});
            if (scene.deleted) {
                return {version: scene.version};
            }
            if (baseVersion !== scene.version) {
                throw conflictWith(scene);
            }
            await context.events.emit('scene.deleted', {sceneId, ownerId}, transaction);
            return {version: await addVersion(scene, {values: {deleted: true}, device, cause: 'delete', changes: outlineChanges([])}, transaction)};
        });

    return {save, remove};
}
