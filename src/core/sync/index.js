import {createActivity} from './activity.js';
import {createCache} from './createCache.js';
import {createConflicts} from './createConflicts.js';
import {createHistory} from './createHistory.js';
import {createLibrary} from './createLibrary.js';
import {createSync} from './createSync.js';
import {createOpenScenes} from './openScenes.js';
import {createThumbnails} from './thumbnails.js';

const REAL_TIMERS = {setTimeout: (work, delay) => setTimeout(work, delay), clearTimeout: (timer) => clearTimeout(timer)};

/**
 * Everything that keeps one account's scenes. Its pieces share `parts`.
 * @param {object} options
 * @param {import('../ports/sceneStore.js').SceneStore} options.store
 * @param {object} options.assets the account's asset service
 * @param {{cached: Function, evict: Function}} options.collected the collected scenes' share of the device
 * @param {() => number} options.cacheLimit in bytes, or Infinity
 * @param {object} options.ports `api`, `files`, `network` and `newId`
 */
export function createSceneKeeping({userId, store, assets, collected, cacheLimit, ports: {api, files, network, newId}, now = Date.now, timers = REAL_TIMERS}) {
    const activity = createActivity();
    const openScenes = createOpenScenes({store, activity, now, timers});
    const thumbnails = createThumbnails({store, api, files, newId, folder: `${userId}/thumbnails`});
    const parts = {store, assets, api, network, newId, now, timers, activity, openScenes, thumbnails};
    const sync = createSync(parts);
    const cache = createCache(parts, {limit: cacheLimit, collected});
    sync.onDownloaded(cache.trim);
    openScenes.onClosed(cache.trim);
    return {
        sync,
        cache,
        library: createLibrary(parts, sync),
        conflicts: createConflicts(parts, sync),
        history: createHistory(parts, sync),
        async close() {
            sync.close();
            await openScenes.close();
        },
    };
}
