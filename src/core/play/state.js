import {formatNumber} from '../numbers.js';
import {createSignal} from '../signal.js';

/**
 * All that Play shows besides the scene and its poses, as plain JSON. Systems may add fields of their own.
 * @typedef {object} PlayState
 * @property {'playing'|'paused'|'ended'} status
 * @property {Object<string, number>} counters by id
 * @property {?string} message
 * @property {string} ending what "end the game" said
 * @property {?string} problem why rules were cut off
 * @property {Object<string, {name: ?string, starts: number}>} clips the clip last started on each model or video, and how many were
 */

export function createPlayState(scene) {
    const changed = createSignal();
    const counters = Object.fromEntries(scene.settings().counters.map(({id, start}) => [id, start]));
    let state = {status: 'playing', counters, message: null, ending: '', problem: null, clips: {}};
    return {
        get: () => state,
        set(patch) {
            state = {...state, ...patch};
            changed.emit(patch);
        },
        /** Hears each patch. */
        subscribe: changed.on,
    };
}

/** The counters to put on screen, as `{id, name, value}` with the value as text. */
export const shownCounters = (scene, values) =>
    scene
        .settings()
        .counters.filter(({shown}) => shown)
        .map(({id, name}) => ({id, name, value: formatNumber(values[id] ?? 0)}));
