const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60000;

// The spread keeps a room full of phones from retrying together.
const retryDelay = (failures) => Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);

/**
 * Runs `run(key)` for `width` keys at a time, and never twice at once for one key. After a failure that
 * `shouldRetry` accepts, it runs again by itself, waiting twice as long each time.
 */
export function createLane({run, width, shouldRetry, timers}) {
    const waiting = new Map();
    const running = new Set();
    const alarms = new Map();
    const failures = new Map();
    let closed = false;

    function silence(key) {
        timers.clearTimeout(alarms.get(key));
        alarms.delete(key);
    }

    async function start(key, callers) {
        running.add(key);
        silence(key);
        try {
            await run(key);
            failures.delete(key);
            callers.forEach(({resolve}) => resolve());
        } catch (error) {
            failures.set(key, (failures.get(key) ?? 0) + 1);
            if (shouldRetry(error)) {
                silence(key);
                later(key, retryDelay(failures.get(key)));
            }
            callers.forEach(({reject}) => reject(error));
        }
        running.delete(key);
        fill();
    }

    function fill() {
        for (const [key, callers] of waiting) {
            if (closed || running.size >= width) {
                return;
            }
            if (!running.has(key)) {
                waiting.delete(key);
                start(key, callers);
            }
        }
    }

    /** Settles as a run does that starts after this call. */
    const now = (key) =>
        new Promise((resolve, reject) => {
            waiting.set(key, [...(waiting.get(key) ?? []), {resolve, reject}]);
            fill();
        });

    /** Like `now`, for callers that leave failures to the lane. */
    const nudge = (key) => now(key).catch(() => {});

    /** Runs after a delay, unless a run is already planned. */
    function later(key, delay) {
        if (!closed && !alarms.has(key)) {
            alarms.set(
                key,
                timers.setTimeout(() => nudge(key), delay),
            );
        }
    }

    return {
        now,
        nudge,
        later,
        close() {
            closed = true;
            [...alarms.keys()].forEach(silence);
        },
    };
}
