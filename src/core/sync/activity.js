import {createSignal} from '../signal.js';

const IDLE = {};

/**
 * What is happening to each scene just now: `{syncError, fileError, storeError, uploaded, fetched, paused}`, with progress as fractions.
 * It isn't stored, because one of the things it has to report is a full disk.
 */
export function createActivity() {
    const states = new Map();
    const changed = createSignal();
    const get = (id) => states.get(id) ?? IDLE;
    return {
        get,
        set(id, patch) {
            const state = get(id);
            if (Object.keys(patch).some((key) => patch[key] !== state[key])) {
                states.set(id, {...state, ...patch});
                changed.emit([id]);
            }
        },
        subscribe: changed.on,
    };
}
