import {assetIdsOf} from '../scene/objects.js';
import {entriesFromWire, entriesToWire} from '../scene/wire.js';
import {coverPathOf} from './links.js';

export const originOf = (publicationId) => ({type: 'publication', id: publicationId});

/** Snapshots and covers, from the server and on the device. Each snapshot has a folder, so a newer one never half replaces it. */
export function createSnapshotFiles({api, files, assets, folder}) {
    const pathOf = (id, key, name) => `${folder}/${id}/${key}/${name}`;

    /** Brings a snapshot's assets into the cache, and gives its entries. */
    async function fetch(id, {onProgress, signal} = {}) {
        const entries = entriesFromWire(await api.get(`/publications/${id}/snapshot`, {signal}));
        await assets.download(assetIdsOf(entries), {origin: originOf(id), onProgress, signal});
        return entries;
    }

    return {
        fetch,

        /** Stores all that playing needs, and gives the ids of its assets. */
        async save(publication, options) {
            const {id, snapshotKey} = publication;
            const entries = await fetch(id, options);
            await api.download(coverPathOf(publication), {to: pathOf(id, snapshotKey, 'cover.jpg'), signal: options.signal});
            await files.writeBytes(pathOf(id, snapshotKey, 'scene.json'), new TextEncoder().encode(JSON.stringify(entriesToWire(entries))));
            return assetIdsOf(entries);
        },

        read: async (id, key) => entriesFromWire(JSON.parse(new TextDecoder().decode(await files.readBytes(pathOf(id, key, 'scene.json'))))),

        size: async (id, key) => (await files.size(pathOf(id, key, 'scene.json'))) + (await files.size(pathOf(id, key, 'cover.jpg'))),

        coverUri: (id, key) => files.uriOf(pathOf(id, key, 'cover.jpg')),

        /** Removes a publication's files, but for those of the snapshot to `keep`. */
        async clear(id, keep) {
            const paths = keep ? (await files.list(`${folder}/${id}`)).filter((key) => key !== keep).map((key) => `${id}/${key}`) : [id];
            await Promise.all(paths.map((path) => files.remove(`${folder}/${path}`)));
        },
    };
}
