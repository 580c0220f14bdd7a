const SLICE_MS = 10;

const jobs = new Set();
let timer = null;

/** Calls `job(hasTime)`, which stops once its slice of time is up. */
export function runNow(job) {
    const deadline = Date.now() + SLICE_MS;
    job(() => Date.now() < deadline);
}

function runJobs(hasTime) {
    timer = null;
    try {
        for (const job of jobs) {
            jobs.delete(job);
            job(hasTime);
            if (!hasTime()) {
                break;
            }
        }
    } finally {
        jobs.forEach(runSoon);
    }
}

/** Like runNow, between frames. All waiting jobs share one slice, so a hundred sketches hold up the screen no longer than one. */
export function runSoon(job) {
    jobs.add(job);
    timer ??= setTimeout(() => runNow(runJobs), 0);
}
