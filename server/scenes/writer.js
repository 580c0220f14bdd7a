import {AppError} from '../../src/core/errors.js';
import {LIMITS} from '../../src/core/limits.js';
import {titleIn} from '../../src/core/sync/changes.js';
import {outlineChanges} from '../../src/core/sync/describe.js';
import {PAST_ASSET_LIMIT} from '../../src/core/sync/wire.js';
import {httpError} from '../http/errors.js';
import {tryEdits} from './partialScene.js';
import {ROW_BYTES} from './quota.js';
import {conflictWith} from './sceneRows.js';

/** The two ways in which a scene gets a new version. */
export function createWriter(context, {rows, records, history}) {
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

    async function addVersion(scene, {values, device = null, bytes = 0, evenIfFull, ...entry}, transaction) {
        const next = {...values, version: scene.version + 1, updatedAt: new Date(), updatedBy: device};
        const {version, updatedAt: createdAt, objectCount = scene.objectCount} = next;
        await history.addVersion({sceneId: scene.id, version, device, createdAt, objectCount, ...entry}, transaction);
        const ownRows = scene.version === 0 ? 2 : 1;
        await rows.announce(scene, next, {bytes: bytes + ownRows * ROW_BYTES, evenIfFull, transaction});
        return version;
    }

    /**
     * Applies edits as one new version, all or none. Every writer comes through here.
     * @param {object} save
     * @param {Edit[] | ((transaction, scene) => Promise<Edit[]>)} save.edits as a function, it is called once the scene is locked
     * @param {number} [save.baseVersion] 0 makes the scene, and any but its present version is a 409. Without it, the edits go on top.
     * @param {string} [save.saveId] with `digest`, makes a repeat give the first answer again
     * @param {boolean} [save.mend] skips or repairs edits that no longer fit
     * @param {(saved, transaction) => Promise} [save.alongside] the caller's own writes, made before the owner's clock is locked
     * @returns {Promise<{version: number, edits: Edit[], changes: object[]}>} what was really applied
     */
    const save = ({ownerId, sceneId, edits, baseVersion, saveId, digest, device, cause, mend, alongside}, options = {}) =>
        rows.within(options.transaction, async (transaction) => {
            if (baseVersion === 0) {
                await rows.add(ownerId, sceneId, transaction);
            }
            const scene = await rows.find(ownerId, sceneId, {transaction, lock: true, includeDeleted: baseVersion !== undefined});
            if (baseVersion !== undefined && baseVersion !== scene.version) {
                const version = await history.versionMadeBy({sceneId, saveId, digest}, transaction);
                return version ? {version, edits: [], changes: []} : Promise.reject(conflictWith(scene));
            }

            const tried = await tryEdits(records, scene, Array.isArray(edits) ? edits : await edits(transaction, scene), {mend, transaction});
            const {changes, totals} = tried;
            const saved = {version: scene.version + 1, edits: tried.edits, changes};
            const bytes = await records.write(sceneId, saved.version, changes, transaction);
            await checkAssets(scene, changes, transaction);
            await alongside?.(saved, transaction);

            const values = {...titleIn(changes), deleted: false, objectCount: totals.objects, pointCount: totals.points, recordBytes: totals.bytes};
            const removes = changes.some(({after}) => !after);
            const entry = {device, cause, saveId, digest, removes, changes: outlineChanges(changes, tried.recordOf)};
            await addVersion(scene, {...entry, values, bytes, evenIfFull: removes && bytes === 0}, transaction);
            return saved;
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
            const entry = {device, cause: 'delete', changes: outlineChanges([])};
            return {version: await addVersion(scene, {...entry, values: {deleted: true}, evenIfFull: true}, transaction)};
        });

    return {save, remove};
}
