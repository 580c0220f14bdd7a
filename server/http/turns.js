import {finished} from 'node:stream/promises';
import pLimit from 'p-limit';
import {KB} from '../../src/core/limits.js';
import {httpError} from './errors.js';

/** Work on fewer bytes than this needs no turn. */
export const LARGE_BYTES = 256 * KB;

const MOST_FOR_ONE_CALLER = 2;
const SILENCE_MS = 60000;

/**
 * Gives `inTurn(caller, work, receive?)`, which runs `width` works at a time. One caller can't fill the queue, and
 * `receive` runs before joining it, so that a slow upload holds up no one else.
 */
function createTurns(width) {
    const shared = pLimit(width);
    const callers = new Map();

    return async function inTurn(caller, work, receive) {
        const own = callers.get(caller) ?? {limit: pLimit(MOST_FOR_ONE_CALLER), count: 0};
        callers.set(caller, own);
        own.count += 1;
        try {
            return await own.limit(async () => {
                await receive?.();
                return shared(work);
            });
        } finally {
            own.count -= 1;
            if (own.count === 0) {
                callers.delete(caller);
            }
        }
    };
}

/** Body parsers can wait for ever on a caller who has hung up, or lost the network without a word, which would keep that caller's turn. */
export function unlessHungUp(res, reading, silenceMs = SILENCE_MS) {
    res.setTimeout(silenceMs);
    const cutOff = finished(res).catch(() => Promise.reject(httpError(400, 'invalid', 'The request was cut off')));
    return Promise.race([reading, cutOff]).finally(() => res.setTimeout(0));
}

// Costly requests take turns, so that the others always find a database connection, a thread and memory.
export const inWritingTurn = createTurns(2);
export const inReadingTurn = createTurns(2);
export const inPictureTurn = createTurns(1);
