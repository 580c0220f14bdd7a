import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {writePictureCopy} from './picture.js';

const TIME_LIMIT_MS = 240000;

// Unpacking a model keeps a thread busy for seconds, and a bad file can keep it for ever. sharp has threads of its own.
async function inWorker(task) {
    const worker = new Worker(`${import.meta.dirname}/worker.js`, {workerData: task, resourceLimits: {maxOldGenerationSizeMb: 1024}});
    try {
        const [facts] = await once(worker, 'message', {signal: AbortSignal.timeout(TIME_LIMIT_MS)});
        return facts;
    } finally {
        await worker.terminate();
    }
}

/** Writes the display copy of the file at `source` to `target`, and resolves with its type and what drawing it needs. */
export const makeDisplayCopy = (type, source, target) =>
    ['glb', 'mp4'].includes(type) ? inWorker({type, source, target}) : writePictureCopy(type, source, target);
