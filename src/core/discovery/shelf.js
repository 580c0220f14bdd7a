import {createSignal} from '../signal.js';

/**
 * A collected publication, as this device has it.
 * @typedef {object} ShelfItem
 * @property {object} publication with `addedAt`; its `status` is 'removed' once it is no longer available
 * @property {boolean} wanted whether this device downloads it, and each newer snapshot
 * @property {boolean} keepOffline whether the cache limit leaves it alone
 * @property {number} usedAt when it was last asked for or played
 * @property {?string} savedKey the snapshot that is on the device
 * @property {string} [coverUri] that snapshot's cover
 * @property {number} [progress] from 0 to 1, while it downloads
 * @property {Error} [error] why the last download stopped
 */

/** The collected publications on this device: in memory for the screens, and written through to the repository. */
export async function openShelf({repository, snapshots}) {
    const items = new Map();
    const changed = createSignal();
    let sorted = [];

    function announce() {
        sorted = [...items.values()].sort((a, b) => Date.parse(b.publication.addedAt) - Date.parse(a.publication.addedAt));
        changed.emit();
    }

    async function put(list) {
        const next = list.map((item) => ({wanted: false, savedKey: null, keepOffline: false, usedAt: 0, ...items.get(item.publication.id), ...item}));
        await repository.put(next);
        // Merged again, because a download may have reported its progress meanwhile.
        next.forEach((item, index) => items.set(item.publication.id, {...item, ...items.get(item.publication.id), ...list[index]}));
        announce();
    }

    const update = (id, fields) => put(items.has(id) ? [{publication: items.get(id).publication, ...fields}] : []);
    const coverOf = (id, key) => (key ? snapshots.coverUri(id, key).catch(() => undefined) : undefined);

    /** Records which snapshot is on the device, or that none is, and removes the files of any other. */
    async function setSaved(id, savedKey, assetIds = []) {
        await repository.keepAssets(id, assetIds);
        await update(id, {savedKey, coverUri: await coverOf(id, savedKey), ...(!savedKey && {wanted: false, keepOffline: false})});
        await snapshots.clear(id, savedKey);
    }

    for (const item of await repository.list()) {
        items.set(item.publication.id, {...item, coverUri: await coverOf(item.publication.id, item.savedKey)});
    }
    announce();

    return {
        /** @returns {ShelfItem[]} newest first, and the same array until something changes */
        list: () => sorted,
        get: (id) => items.get(id),
        subscribe: changed.on,
        put,
        update,
        setSaved,

        /** Changes what is shown of an item, without storing it. */
        show(id, state) {
            if (items.has(id)) {
                items.set(id, {...items.get(id), ...state});
                announce();
            }
        },

        async remove(id) {
            await repository.remove(id);
            items.delete(id);
            announce();
            await snapshots.clear(id);
        },
    };
}
