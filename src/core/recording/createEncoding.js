import base64 from 'base64-js';
import {cancelled} from '../cancel.js';
import {encodingFailed, noEncoder, storageFull} from './problems.js';

/**
 * The app's side of making one video: the `calls` that web/recorder makes, and their `result`, which is
 * `{path, lostFootage, lostSound}`. It rejects only after the unfinished video has been removed.
 */
export function createEncoding({take, takes, files, loader, onProgress}) {
    const path = takes.pathOf(take.name);
    const opened = [];
    let writing = files.remove(path);
    let isOver = false;
    let settle;
    const result = new Promise((resolve) => (settle = resolve));

    function end(outcome) {
        if (!isOver) {
            isOver = true;
            settle(writing.then(outcome, outcome));
        }
    }

    const fail = (error) => end(() => files.remove(path).finally(() => Promise.reject(error)));
    const open = async (file, info) => ({handle: opened.push(file) - 1, size: await files.size(file), info});

    const calls = {
        begin: ({canEncode}) => (canEncode ? take : fail(noEncoder())),
        openPart: ({name}) => open(takes.pathOf(name)),
        openAsset: ({id}) => loader.file(id).then((file) => open(file.path, file.info)),
        read: ({handle, offset, length}) => files.readBytes(opened[handle], {offset, length}),
        async write({offset, data}) {
            if (!isOver) {
                writing = writing.then(() => files.writeBytes(path, base64.toByteArray(data), {offset}));
                await writing.catch(() => fail(storageFull()));
            }
        },
        progress: ({frames}) => onProgress(frames / take.frames),
        finish: (losses) => end(() => ({...losses, path})),
        fail: ({cause}) => fail(encodingFailed(cause)),
    };

    return {calls, result, cancel: () => fail(cancelled())};
}
