import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {writePictureCopy} from './picture.js';

const TIME_LIMIT_MS = 240000;
const REST_MS = 15000;

// A worker takes longer to start than most files take to convert, so it waits a little for the next.
const resting = new Map();

function dismiss(worker) {
    resting.delete(worker);
    return worker.terminate();
}

function startWorker() {
    const worker = new Worker(`${import.meta.dirname}/worker.js`, {resourceLimits: {maxOldGenerationSizeMb: 1024}});
    return worker.on('error', () => dismiss(worker));
}

function takeWorker() {
    const [worker = startWorker()] = resting.keys();
    clearTimeout(resting.get(worker));
    resting.delete(worker);
    return worker;
}

// Unpacking a model keeps a thread busy for seconds, and a bad file can keep it for ever. sharp has threads of its own.
async function inWorker(task) {
    const worker = takeWorker();
    try {
        worker.postMessage(task);
        const [facts] = await once(worker, 'message', {signal: AbortSignal.timeout(TIME_LIMIT_MS)});
        worker.unref();
        resting.set(worker, setTimeout(dismiss, REST_MS, worker).unref());
        return facts;
    } catch (error) {
        await dismiss(worker);
        throw error;
    }
}

/** Writes the display copy of the file at `source` to `target`, and resolves with its type and what drawing it needs. */
export const makeDisplayCopy = (type, source, target) =>
    ['glb', 'mp4'].includes(type) ? inWorker({type, source, target}) : writePictureCopy(type, source, target);
