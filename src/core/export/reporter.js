import {stopIfCancelled} from '../cancel.js';

/** Gives `report(share)`, which long work awaits often: it lets the screen show progress, and throws once the work is cancelled. */
export const createReporter =
    ({onProgress, signal} = {}) =>
    async (share) => {
        await onProgress?.(Math.min(1, share));
        stopIfCancelled(signal);
    };
