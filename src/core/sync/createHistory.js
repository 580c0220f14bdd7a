import {AppError} from '../errors.js';
import {entriesFromWire} from '../scene/wire.js';
import {byId, changesBetween, titleIn} from './changes.js';
import {downloadRecords} from './pullScene.js';
import {missingScene} from './rows.js';

/** Scenes' earlier versions. They are kept on the server, so all of this needs a connection. */
export function createHistory(parts, sync) {
    const {api, store, openScenes, activity, thumbnails, now} = parts;

    /** Gets the scene onto the device, deleted or not, once all that it holds now has reached History. */
    async function bringHere(id) {
        await sync.pull();
        await sync.push(id);
        const row = await store.get(id);
        if (!row?.gone) {
            await sync.flush(id);
        }
        if (!row.downloaded) {
            await downloadRecords(parts, row, {revive: true});
        }
    }

    return {
        /** A page of `{scene, items, cursor}`. */
        list: (sceneId, cursor) => api.get(`/scenes/${sceneId}/history`, {query: {cursor}}),

        read: async (sceneId, itemId) => entriesFromWire(await api.get(`/scenes/${sceneId}/history/${itemId}`)),

        async deletedScenes() {
            const unsent = (await store.where('waiting')).filter((row) => row.deleting);
            await Promise.all(unsent.map((row) => sync.push(row.id)));
            return (await api.get('/deleted-scenes')).scenes;
        },

        async undelete(id) {
            await bringHere(id);
            await store.update(id, {editedAt: now()});
            sync.push(id);
        },

        /** Makes `entries` the scene's next version. */
        async restore(id, {entries, thumbnail}) {
            await bringHere(id);
            await openScenes.change(id, async () => {
                // The guests wouldn't get it, and what the host has yet to send is in no version.
                if (activity.get(id).paused) {
                    throw new AppError('live', 'End the live session before you restore a version');
                }
                if (!(await store.get(id)).downloaded) {
                    throw missingScene();
                }
                const changes = changesBetween(byId(await store.entries(id)), byId(entries));
                return {
                    changes,
                    async write(tx) {
                        await tx.writeEdits(id, changes);
                        await tx.update(id, {...titleIn(changes), unsent: true, cause: 'restore', filesReady: false, editedAt: now(), usedAt: now()});
                    },
                };
            });
            await thumbnails.offer(id, thumbnail);
            sync.push(id);
        },
    };
}
