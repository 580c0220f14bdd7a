// A player tells its time about four times a second, and a little late. Only a larger gap is a real jump.
const JUMP_SECONDS = 0.3;
// One that has told nothing for this long has stalled or ended.
const STALL_SECONDS = 1;

function createClock() {
    let [origin, toldAt, told] = [0, 0, {}];
    const isRunning = (now) => Boolean(told.isRunning) && now - toldAt < STALL_SECONDS;
    const clock = {
        /** The length of a video that loops, for whoever opens its file to fill in. */
        loopSeconds: Infinity,
        isRunning,
        isHeard: (now) => isRunning(now) && Boolean(told.isHeard),
        timeAt: (now) => (told.isRunning ? (Math.min(now, toldAt + STALL_SECONDS) - origin) % clock.loopSeconds : told.seconds),
        hear(now, playback) {
            const gap = Math.abs(clock.timeAt(now) - playback.seconds) % clock.loopSeconds;
            const isOnCourse = isRunning(now) && Math.min(gap, clock.loopSeconds - gap) < JUMP_SECONDS;
            [origin, toldAt, told] = [isOnCourse ? origin : now - playback.seconds, now, playback];
        },
    };
    return clock;
}

/** Makes a steady clock for each video object from the log's uneven reports. Its picture and its sound both follow it. */
export function createVideoClocks() {
    const byId = new Map();
    return {
        byId,
        hear: (now, reports = []) => reports.forEach(([id, playback]) => (byId.get(id) ?? byId.set(id, createClock()).get(id)).hear(now, playback)),
    };
}
