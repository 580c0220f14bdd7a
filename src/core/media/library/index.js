import {createAssetStore} from './createAssetStore.js';
import {createDeviceLoader} from './createDeviceLoader.js';
import {OWN, createDownloads} from './createDownloads.js';
import {createImports} from './createImports.js';
import {createUploads} from './createUploads.js';

/**
 * An account's assets on this device. An `origin` says where a missing one is fetched from:
 * `{type: 'own'}`, `{type: 'publication', id}` or `{type: 'session', code}`.
 */
export async function openAssetLibrary({userId, ports, repository}) {
    const store = createAssetStore({userId, files: ports.files, repository});
    const downloads = createDownloads({...ports, store});
    const uploads = createUploads({...ports, store, downloads});
    const loaders = new Map();
    await store.tidy();

    return {
        ...createImports({...ports, store, uploads, downloads}),
        ...uploads,
        download: downloads.download,
        originalPath: downloads.originalPath,
        loaderFor(origin = OWN) {
            const key = [origin.type, origin.id, origin.code].join();
            if (!loaders.has(key)) {
                loaders.set(key, createDeviceLoader({...ports, store, downloads}, origin));
            }
            return loaders.get(key);
        },
        /** What these assets count towards a scene's limit, as far as this device knows them. */
        async totalBytes(ids) {
            const rows = await Promise.all(ids.map(store.get));
            return rows.reduce((sum, row) => sum + (row?.bytes ?? 0), 0);
        },
        /** `[{id, bytes, usedAt, pending}]`, with the bytes that each takes on this device. */
        list: store.list,
        evict: (ids) => Promise.all(ids.map(store.remove)),
        close: ports.network.subscribe(() => ports.network.isOnline() && store.announce()),
    };
}
