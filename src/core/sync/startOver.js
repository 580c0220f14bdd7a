import {asAdded} from './changes.js';
import {hasOwnChanges} from './rows.js';

const NO_VERSION = {baseVersion: 0, serverVersion: 0};

/**
 * The server was restored from a backup, so it may lack work that this device has synced, and its version numbers
 * mean something else. Each scene here becomes unsent again, whole: it is uploaded if the server lacks it, and is a
 * conflict if the server's differs. The rest wait to be listed again.
 */
export async function startOver(tx) {
    for (const row of await tx.where('everSynced')) {
        if (row.downloaded && !row.deleting) {
            const entries = await tx.entries(row.id);
            await tx.dropRecords(row.id);
            await tx.writeEdits(row.id, asAdded(entries));
            await tx.setOtherSide(row.id, null);
            await tx.update(row.id, {...NO_VERSION, conflictVersion: 0, saveId: null, saveCause: null, unsent: true, thumbnailUnsent: Boolean(row.thumbnail)});
        } else {
            await tx.update(row.id, hasOwnChanges(row) ? {serverVersion: 0} : {...NO_VERSION, gone: true});
        }
    }
}
