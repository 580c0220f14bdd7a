import {planEviction} from './eviction.js';
import {createQueue} from './queue.js';
import {NOT_DOWNLOADED} from './rows.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// Few enough that an autosave never waits long behind them.
const MEASURED_AT_ONCE = 25;

/** Holds what the device stores to the user's limit. */
export function createCache({store, openScenes, activity, assets, now}, {limit, collected}) {
    const inTurn = createQueue();
    const mustStay = (row) => Boolean(row.waiting || row.keepOffline || openScenes.isOpen(row.id) || activity.get(row.id).fetched !== undefined);

    // Checked again as it is written, because the user may have opened or renamed the scene since the plan was made.
    const evictOwn = (id) =>
        openScenes.exclusive(id, () =>
            store.transaction(async (tx) => {
                const row = await tx.get(id);
                if (row && !mustStay(row)) {
                    await tx.dropRecords(id);
                    await tx.update(id, NOT_DOWNLOADED);
                }
            }),
        );

    // Measuring walks a scene's records, so it is done again only after the scene has changed.
    const measured = new Map();
    store.subscribe((ids) => ids.forEach((id) => measured.delete(id)));

    async function measure(rows) {
        const unmeasured = rows.map(({id}) => id).filter((id) => !measured.has(id));
        const sizes = new Map(measured);
        while (unmeasured.length > 0) {
            for (const size of await store.measure(unmeasured.splice(0, MEASURED_AT_ONCE))) {
                [measured, sizes].forEach((map) => map.set(size.id, size));
            }
        }
        return rows.map((row) => ({...sizes.get(row.id), title: row.title, usedAt: row.usedAt, unsent: Boolean(row.waiting), kept: mustStay(row)}));
    }

    async function takeStock() {
        const items = [...(await collected.cached()).map((item) => ({...item, collected: true})), ...(await measure(await store.where('downloaded')))];
        const named = new Set(items.flatMap((item) => item.assetIds));
        // The server drops a file that no save names within a day, so even an uploaded one may be only here.
        const wanted = new Set([...(await store.setAsideAssetIds()), ...openScenes.touchedAssetIds()]);
        // An unsent file that nothing names may belong to an import under way.
        const isEditing = items.some(({id}) => openScenes.isOpen(id));
        const isKept = ({id, pending, usedAt}) => wanted.has(id) || (pending && (isEditing || named.has(id) || now() - usedAt < DAY_MS));
        const files = (await assets.list()).map((asset) => ({...asset, kept: isKept(asset)}));
        return {items, files, named};
    }

    async function shrinkTo(bytes) {
        const stock = await takeStock();
        const plan = planEviction(stock.items, stock.files, bytes);
        for (const item of plan.items) {
            await (item.collected ? collected.evict(item.id) : evictOwn(item.id));
        }
        if (plan.assetIds.length > 0) {
            const {files, named} = await takeStock();
            await assets.evict(files.filter(({id, kept}) => plan.assetIds.includes(id) && !kept && !named.has(id)).map(({id}) => id));
        }
    }

    let nextTrim = null;

    return {
        /** `used` is all that is stored, and `kept` the part that is never evicted. Each item's size includes its assets. */
        usage: () =>
            inTurn(async () => {
                const {items, files} = await takeStock();
                const sizes = new Map(files.map(({id, bytes}) => [id, bytes]));
                const sized = items.map(({assetIds, ...item}) => ({...item, bytes: assetIds.reduce((total, id) => total + (sizes.get(id) ?? 0), item.bytes)}));
                return {
                    used: planEviction(items, files, Infinity).used,
                    kept: planEviction(items, files, 0).used,
                    items: sized.sort((a, b) => b.bytes - a.bytes),
                };
            }),

        /** Evicts down to the limit. It never rejects, since the next trim tries again. */
        trim: () =>
            (nextTrim ??= inTurn(() => {
                nextTrim = null;
                return limit() < Infinity && shrinkTo(limit());
            }).catch(() => {})),

        /** Evicts all that may go. */
        clear: () => inTurn(() => shrinkTo(0)),
    };
}
