import {useLibraryQuery} from './useLibraryQuery';

/** A scene's title and sync state (core/sync/summary.js), kept up to date. Null while it is being read. */
export const useSceneSummary = (sceneId) =>
    useLibraryQuery(['summary'], ({library}) => library.summary(sceneId), {sceneId, enabled: Boolean(sceneId)}).data ?? null;
