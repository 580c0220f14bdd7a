import {AppError} from '../errors.js';
import {assetIdsOf} from '../scene/objects.js';

export const missingScene = () => new AppError('missing', 'This scene is no longer in your Library');

/** Whether the device has changes of its own to a scene, so that the server's can't simply replace it. */
export const hasOwnChanges = (row) => Boolean(row.unsent || row.saveId || row.deleting || row.conflictVersion);

/** The newest version heard of, after an answer. Only a list that was pulled while the request was out can know better. */
export const newestVersion = (asked, fresh, answer) =>
    fresh.serverVersion > asked.serverVersion ? Math.max(fresh.serverVersion, answer.version) : answer.version;

/** A row's fields once it stands at the server's version. */
export const inStepWith = (summary) => ({title: summary.title, editedAt: Date.parse(summary.updatedAt), baseVersion: summary.version});

export const downloadedWith = (entries) => ({downloaded: true, filesReady: assetIdsOf(entries).length === 0});

export const NOT_DOWNLOADED = {downloaded: false, filesReady: false, keepOffline: false, usedAt: 0};

/** Leaves only a marker of a deleted scene, which stops a late list from bringing it back. */
export async function markGone(tx, row, version) {
    await tx.dropRecords(row.id);
    await tx.update(row.id, {
        ...NOT_DOWNLOADED,
        gone: true,
        deleting: false,
        unsent: false,
        cause: null,
        baseVersion: version,
        serverVersion: Math.max(row.serverVersion, version),
        thumbnailUnsent: false,
    });
}
