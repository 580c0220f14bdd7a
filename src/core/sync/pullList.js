import {hasOwnChanges, inStepWith} from './rows.js';
import {startOver} from './startOver.js';

async function storeSummaries(tx, summaries) {
    const known = new Map((await tx.getMany(summaries.map(({id}) => id))).map((row) => [row.id, row]));
    const followed = [];
    for (const summary of summaries) {
        const row = known.get(summary.id);
        const heard = {serverVersion: summary.version, serverThumbnailKey: summary.thumbnailKey};
        if (row && summary.version < row.serverVersion) {
            continue;
        }
        if (row && (row.downloaded || hasOwnChanges(row))) {
            // A clock that runs ahead would keep the scene at the top of the Library.
            const editedAt = hasOwnChanges(row) ? row.editedAt : Math.min(row.editedAt, Date.parse(summary.updatedAt));
            await tx.update(row.id, {...heard, editedAt});
        } else {
            followed.push({id: summary.id, createdAt: Date.parse(summary.createdAt), gone: summary.deleted, ...inStepWith(summary), ...heard});
        }
    }
    await tx.put(followed);
}

/** Learns which scenes changed on the server. It touches no records: each scene then catches up by itself. */
export async function pullList({api, store}) {
    let page;
    do {
        const since = await store.cursor();
        page = await api.get('/scenes', {query: {since}});
        const {scenes, cursor, restored} = page;
        if (cursor === since && !restored) {
            return;
        }
        await store.transaction(async (tx) => {
            if (restored) {
                await startOver(tx);
            }
            await storeSummaries(tx, scenes);
            await tx.setCursor(cursor);
        });
    } while (page.hasMore);
}
