import {AppError} from '../errors.js';
import {explainRefusal, isRefusal} from './failures.js';
import {pullOtherSide} from './pullScene.js';
import {markGone} from './rows.js';
import {changesToWire} from './wire.js';

/** Sends the assets that some objects use, then the request that names them. */
async function sendAfterAssets({assets, activity}, sceneId, objects = [], request) {
    const ids = [...new Set(objects.map(({assetId}) => assetId).filter(Boolean))];
    const options = {onProgress: (fraction) => activity.set(sceneId, {uploaded: Math.floor(fraction * 100) / 100})};
    try {
        await assets.uploadPending(ids, options);
        return await request().catch(async (error) => {
            if (error.status !== 422) {
                throw error;
            }
            await assets.upload(error.body.missingAssets, options);
            return request();
        });
    } catch (error) {
        throw explainRefusal(error, objects);
    } finally {
        activity.set(sceneId, {uploaded: undefined});
    }
}

const thaw = ({store}, row) =>
    store.transaction(async (tx) => {
        const fresh = await tx.get(row.id);
        await tx.thaw(row.id);
        await tx.update(row.id, {saveId: null, saveCause: null, unsent: true, cause: fresh.cause ?? row.saveCause});
    });

/** Sends the frozen save. It stays frozen until the server has clearly taken or refused it, so a lost reply is no conflict. */
export async function sendFrozen(parts, row) {
    const {api, store} = parts;
    const body = {...changesToWire(await store.frozenChanges(row.id)), baseVersion: row.baseVersion, saveId: row.saveId};
    let answer;
    try {
        answer = await sendAfterAssets(parts, row.id, body.objects, () => api.put(`/scenes/${row.id}`, body, {query: {cause: row.saveCause ?? undefined}}));
    } catch (error) {
        if (error.status !== 409 && !isRefusal(error)) {
            throw error;
        }
        await thaw(parts, row);
        if (row.deleting) {
            return;
        }
        if (error.status === 409) {
            return pullOtherSide(parts, row);
        }
        throw error.status === 404 ? new AppError('missing', 'The server no longer has this scene. Duplicate it to sync it again.', {status: 404}) : error;
    }
    await store.transaction(async (tx) => {
        const {saveId, serverVersion} = await tx.get(row.id);
        // The scene has started over meanwhile, and will be compared whole.
        if (saveId !== row.saveId) {
            return;
        }
        await tx.confirmFrozen(row.id);
        await tx.update(row.id, {saveId: null, saveCause: null, baseVersion: answer.version, serverVersion: Math.max(serverVersion, answer.version)});
    });
}

/** Freezes the unsent records as one save, and sends it. */
export async function sendEdits(parts, {id}) {
    // Once frozen a save must be sent, even if the user goes on to delete the large file that it names.
    if (!parts.network.isOnline()) {
        throw new AppError('offline', 'No connection');
    }
    const row = await parts.store.transaction(async (tx) => {
        const {cause, baseVersion, serverVersion} = await tx.get(id);
        if (!(await tx.dropEmptyEdits(id)) && !cause) {
            await tx.update(id, {unsent: false});
        } else if (serverVersion <= baseVersion) {
            await tx.freeze(id);
            await tx.update(id, {unsent: false, cause: null, saveId: parts.newId(), saveCause: cause});
        }
        return tx.get(id);
    });
    if (row.saveId) {
        await sendFrozen(parts, row);
    } else if (row.unsent) {
        await pullOtherSide(parts, row);
    }
}

export async function sendDeletion(parts, row) {
    const {api, store, thumbnails} = parts;
    if (row.baseVersion === 0 && row.serverVersion === 0) {
        await thumbnails.discard(row.thumbnail);
        return store.remove(row.id);
    }
    let answer;
    try {
        answer = await api.delete(`/scenes/${row.id}`, undefined, {query: {baseVersion: row.baseVersion}});
    } catch (error) {
        if (error.status === 409) {
            return pullOtherSide(parts, row);
        }
        if (error.code !== 'not_found') {
            throw error;
        }
    }
    return store.transaction(async (tx) => markGone(tx, await tx.get(row.id), answer?.version ?? row.serverVersion));
}

/** Uploads to History the sides of conflicts that weren't chosen. */
export async function sendSetAside(parts, {id}) {
    const {api, store, assets} = parts;
    for (let side = await store.firstSetAside(id); side; side = await store.firstSetAside(id)) {
        const {id: saveId, body} = side;
        const request = () => api.post(`/scenes/${id}/history`, {...body, saveId});
        const {missingAssets} = await sendAfterAssets(parts, id, body.objects, request);
        // The server drops a file that waits too long for its save. One that has vanished here too mustn't hold up the rest.
        for (const assetId of missingAssets) {
            await assets.upload([assetId]).catch((error) => error.code === 'missing_file' || Promise.reject(error));
        }
        await store.transaction(async (tx) => {
            await tx.removeSetAside(saveId);
            await tx.update(id, {setAside: (await tx.get(id)).setAside - 1});
        });
    }
}
