import {isRefusal} from './failures.js';

/** Scenes' pictures. Each gets a new file name, so that an image cache never shows an old one. */
export function createThumbnails({store, api, files, folder, newId}) {
    const newPath = () => `${folder}/${newId()}.jpg`;
    const discard = async (path) => path && files.remove(path);

    // `patchFor` gives the row's other changes, or nothing when the picture is no longer wanted.
    async function swapIn(id, path, patchFor) {
        const spare = await store.transaction(async (tx) => {
            const row = await tx.get(id);
            const patch = row && !row.gone && patchFor(row);
            if (!patch) {
                return path;
            }
            await tx.update(id, {thumbnail: path, ...patch});
            return row.thumbnail;
        });
        await discard(spare);
    }

    async function set(id, bytes) {
        const path = newPath();
        await files.writeBytes(path, bytes);
        await swapIn(id, path, () => ({thumbnailUnsent: true}));
    }

    return {
        set,
        discard,

        /** For an action that has succeeded with or without its picture. */
        offer: async (id, bytes) => bytes && set(id, bytes).catch(() => {}),

        read: async (row) => (row.thumbnail && (await files.exists(row.thumbnail)) ? files.readBytes(row.thumbnail) : undefined),

        async upload({id, thumbnail}) {
            // A picture that can't be sent isn't worth keeping the scene pending for.
            const sending = (await files.exists(thumbnail)) && api.upload(`/scenes/${id}/thumbnail`, {method: 'PUT', file: thumbnail});
            const answer = sending && (await sending.catch((error) => (isRefusal(error) ? null : Promise.reject(error))));
            await store.transaction(async (tx) => {
                if ((await tx.get(id))?.thumbnail === thumbnail) {
                    await tx.update(id, {thumbnailUnsent: false, ...(answer && {thumbnailKey: answer.thumbnailKey, serverThumbnailKey: answer.thumbnailKey})});
                }
            });
        },

        /** Fetches the server's newer picture, or drops that of a deleted scene. */
        async refresh(id) {
            const {gone, thumbnail, thumbnailKey, serverThumbnailKey} = (await store.get(id)) ?? {};
            if (gone) {
                await discard(thumbnail);
                await store.update(id, {thumbnail: null, thumbnailKey: null});
            } else if (thumbnailKey !== serverThumbnailKey) {
                const path = newPath();
                await api.download(`/scenes/${id}/thumbnail`, {to: path});
                await swapIn(id, path, (row) => !row.thumbnailUnsent && {thumbnailKey: serverThumbnailKey});
            }
        },
    };
}
