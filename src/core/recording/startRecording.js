import {FOOTAGE, FRAME_RATE, MOST_FRAMES} from './format.js';
import {cameraFailed} from './problems.js';

/**
 * Records a take in real time. `watch()` gives `{changes(), stop()}`, and `feed` is the camera's, if it is on.
 * The caller calls `tick` on every screen frame. `onEnd(error?)` asks it to `stop`: the time is up, or the camera or disk gave out.
 */
export async function startRecording({takes, fields, watch, feed, now, onEnd}) {
    let stopping = null;
    let frame = 0;
    function onFootageEnd() {
        if (!stopping) {
            onEnd();
        }
    }

    await takes.discard();
    const footage = await feed?.record(takes.pathOf(FOOTAGE), onFootageEnd).catch((cause) => takes.discard().then(() => Promise.reject(cameraFailed(cause))));
    const startedAt = now();
    const log = takes.begin({...fields, hasFootage: Boolean(footage)}, onEnd);
    const watcher = watch();
    log.add(0, watcher.changes());

    function catchUp() {
        const due = Math.min(MOST_FRAMES - 1, Math.floor(((now() - startedAt) * FRAME_RATE) / 1000));
        if (due > frame) {
            frame = due;
            log.add(frame, watcher.changes());
        }
    }

    async function finish() {
        catchUp();
        watcher.stop();
        const [take] = await Promise.all([log.end(frame + 1), footage?.stop()]);
        // The camera may have closed its file after the log gave up.
        return take ?? takes.discard().then(() => null);
    }

    return {
        seconds: () => frame / FRAME_RATE,
        tick() {
            if (!stopping) {
                catchUp();
                if (frame === MOST_FRAMES - 1) {
                    onEnd();
                }
            }
        },
        /** Resolves with the take, or null. */
        stop: () => (stopping ??= finish()),
    };
}
