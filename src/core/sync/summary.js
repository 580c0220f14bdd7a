import {messageOf} from '../errors.js';

function problemOf({storeError, syncError, fileError}) {
    const error = storeError ?? syncError ?? fileError;
    return error ? messageOf(error) : null;
}

function syncStateOf(row, {storeError}) {
    if (row.conflictVersion) {
        return 'conflict';
    }
    return row.waiting || storeError ? 'pending' : 'synced';
}

/** What screens show of a scene, from its row and what is happening to it. */
export const summarize = (row, happening) => ({
    id: row.id,
    title: row.title,
    editedAt: row.editedAt,
    version: row.baseVersion,
    conflictVersion: row.conflictVersion,
    syncState: syncStateOf(row, happening),
    problem: problemOf(happening),
    thumbnail: row.thumbnail,
    deleted: Boolean(row.gone || row.deleting),
    downloaded: Boolean(row.downloaded),
    onDevice: Boolean(row.downloaded && row.filesReady),
    keepOffline: Boolean(row.keepOffline),
    uploaded: happening.uploaded,
    fetched: happening.fetched,
});
