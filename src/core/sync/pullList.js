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
            await tx.update(row.id, heard);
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
        page = await api.get('/scenes', {query: {since: await store.cursor()}});
        const {scenes, cursor, restored} = page;
        await store.transaction(async (tx) => {
            if (restored) {
                await startOver(tx);
            }
            await storeSummaries(tx, scenes);
            await tx.setCursor(cursor);
        });
    } while (page.hasMore);
}
