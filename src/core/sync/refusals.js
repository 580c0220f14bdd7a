import {isRefusal} from './failures.js';

const REMEMBERED_MS = 30 * 60 * 1000;

/** What the server has lately refused. It may be a 200 MB video, so it isn't sent again at every edit and every look at the list. */
export function createRefusals({store, now}) {
    const refusals = new Map();
    const isRecent = (id) => Math.abs(now() - refusals.get(id)?.at) < REMEMBERED_MS;

    return {
        isRecent,
        clear: () => refusals.clear(),

        /** Settles as a scene's `attempt` does, and remembers how. */
        watch(id, attempt) {
            refusals.delete(id);
            return attempt.catch((error) => {
                if (isRefusal(error)) {
                    // A missing file costs nothing to try again, and the next edit may have imported it.
                    refusals.set(id, {at: now(), assetId: error.code !== 'missing_file' && error.assetId});
                }
                throw error;
            });
        },

        async stillNamesRefusedFile(id) {
            const assetId = isRecent(id) && refusals.get(id).assetId;
            return Boolean(assetId) && (await store.assetIds(id).catch(() => [])).includes(assetId);
        },
    };
}
