import {createLane} from './lane.js';

/**
 * Fetches the pictures of the newest scenes, of those on the device, and of those that the Library shows.
 * An account may have thousands more.
 */
export function createThumbnailLane({store, thumbnails, network, timers}) {
    const failed = new Set();
    let shownIds = [];
    let isHeld = false;

    const lane = createLane({width: 3, run: (id) => thumbnails.refresh(id).catch(() => failed.add(id)), timers});

    function fetch(rows) {
        if (!isHeld && network.isOnline()) {
            rows.forEach(({id, staleThumbnail}) => staleThumbnail && !failed.has(id) && lane.nudge(id));
        }
    }

    return {
        fetch,
        close: lane.close,

        show(rows) {
            shownIds = rows.map(({id}) => id);
            fetch(rows);
        },

        /** Waits for a list to be pulled, since each page of a long one brings other scenes to the top. */
        async fetchAfter(pulling) {
            isHeld = true;
            await pulling.finally(() => (isHeld = false));
            failed.clear();
            fetch([...(await store.getMany(shownIds)), ...(await store.where('thumbnailDue'))]);
        },
    };
}
