import {downloadRecords, pullChanges, pullOtherSide} from './pullScene.js';
import {sendDeletion, sendEdits, sendFrozen, sendSetAside} from './pushScene.js';
import {hasOwnChanges} from './rows.js';

const isLive = (row) => !row.conflictVersion && !row.deleting;
const isBehind = (row) => !hasOwnChanges(row) && row.serverVersion > row.baseVersion;

// In order. A frozen save comes first, because until it is answered no one knows which version the scene stands on.
const STEPS = [
    [(row) => row.saveId, sendFrozen],
    [(row) => row.conflictVersion && (row.deleting || row.serverVersion > row.conflictVersion), pullOtherSide],
    [(row, {openScenes}) => row.deleting && !row.conflictVersion && !openScenes.isOpen(row.id), sendDeletion],
    [(row) => !row.downloaded && isLive(row) && (row.unsent || isBehind(row)), downloadRecords],
    [(row) => row.downloaded && isLive(row) && row.unsent, sendEdits],
    [(row) => row.downloaded && isBehind(row), pullChanges],
    [(row) => row.thumbnailUnsent && isLive(row) && row.baseVersion > 0, ({thumbnails}, row) => thumbnails.upload(row)],
    [(row) => row.setAside > 0, sendSetAside],
];

/** One pass of sending and pulling for a scene. Passes of one scene must not overlap. Gives its row. */
export async function syncScene(parts, id) {
    let row = await parts.store.get(id);
    for (const [isDue, step] of STEPS) {
        if (row && !parts.activity.get(id).paused && isDue(row, parts)) {
            await step(parts, row);
            row = await parts.store.get(id);
        }
    }
    return row;
}

/** Puts all of a scene on the device: its records, then the assets that they name. False if there was nothing to do. */
export async function downloadFiles(parts, id) {
    const {store, assets, activity} = parts;
    const row = await store.get(id);
    if (!row || row.gone || row.filesReady) {
        return false;
    }
    const onProgress = (fraction) => activity.set(id, {fetched: Math.floor(fraction * 100) / 100});
    try {
        if (!row.downloaded) {
            onProgress(0);
            await downloadRecords(parts, row);
        }
        const ids = await store.assetIds(id);
        await assets.download(ids, {origin: {type: 'own'}, onProgress});
        await store.transaction(async (tx) => {
            const isComplete = (await tx.get(id))?.downloaded && (await tx.assetIds(id)).every((assetId) => ids.includes(assetId));
            await tx.update(id, {filesReady: Boolean(isComplete)});
        });
        return true;
    } finally {
        activity.set(id, {fetched: undefined});
    }
}
