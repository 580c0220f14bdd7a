import {isCancelled, stopIfCancelled} from '../cancel.js';
import {createQueue} from '../sync/queue.js';

const needsDownload = ({publication, wanted, savedKey}) => wanted && publication.status === 'live' && savedKey !== publication.snapshotKey;

/** Downloads the shelf's wanted scenes in the background, one at a time. `inTurn` orders all changes to the shelf. */
export function createDownloads({shelf, snapshots, inTurn, onDownloaded}) {
    const oneAtATime = createQueue();
    const running = new Map();
    let closed = false;

    async function download(id, signal) {
        stopIfCancelled(signal);
        const {publication} = shelf.get(id);
        const assetIds = await snapshots.save(publication, {signal, onProgress: (progress) => !signal.aborted && shelf.show(id, {progress})});
        await inTurn(() => (signal.aborted ? snapshots.clear(id, shelf.get(id)?.savedKey) : shelf.setSaved(id, publication.snapshotKey, assetIds)));
        stopIfCancelled(signal);
        onDownloaded();
    }

    async function start(id) {
        const controller = new AbortController();
        running.set(id, controller);
        shelf.show(id, {progress: 0, error: undefined});
        const error = await oneAtATime(() => download(id, controller.signal)).catch((cause) => (isCancelled(cause) ? undefined : cause));
        if (running.get(id) === controller) {
            running.delete(id);
            shelf.show(id, {progress: undefined, error});
        }
    }

    function stop(id) {
        running.get(id)?.abort();
        running.delete(id);
        shelf.show(id, {progress: undefined, error: undefined});
    }

    return {
        stop,

        startWanted() {
            const ids = shelf.list().flatMap((item) => (needsDownload(item) ? item.publication.id : []));
            ids.filter((id) => !closed && !running.has(id)).forEach(start);
        },

        close() {
            closed = true;
            [...running.keys()].forEach(stop);
            return oneAtATime(() => {});
        },
    };
}
