import {useLibraryQuery} from './useLibraryQuery';

/**
 * A scene's title and sync state (core/sync/summary.js), kept up to date. Null while it is being read.
 * It leaves out the time and progress, so that the editor isn't rendered again for each autosave.
 */
export function useSceneSummary(sceneId) {
    async function read({library}) {
        const {editedAt, uploaded, fetched, ...steady} = (await library.summary(sceneId)) ?? {};
        return steady.id ? steady : null;
    }
    return useLibraryQuery(['summary'], read, {sceneId, enabled: Boolean(sceneId)}).data ?? null;
}
