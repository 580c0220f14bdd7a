import BlobUtil from 'react-native-blob-util';
import {createTransfers} from './createTransfers';
import {barePathOf, fileAt} from './devicePaths';
import {explainIfFull} from './explainIfFull';

const PROGRESS = {interval: 100};
// On Android a download has no timeout of its own, so a stalled one would never end.
const SILENCE_MS = 60000;

// Progress and cancel exist only on the task that fetch returns, not on promises chained from it.
function send({url, method, headers, file, fields, onBytes}) {
    const data = BlobUtil.wrap(barePathOf(file));
    const body = fields
        ? [
              ...Object.entries(fields).map(([name, value]) => ({name, data: String(value)})),
              {name: 'file', filename: 'file', type: 'application/octet-stream', data},
          ]
        : data;
    // blob-util names a form's type itself. On iOS one of ours would stand beside it, without the boundary.
    const task = BlobUtil.fetch(method, url, {...(!fields && {'Content-Type': 'application/octet-stream'}), ...headers}, body);
    task.uploadProgress(PROGRESS, onBytes);
    return {answer: task.then(async (response) => ({status: response.info().status, text: await response.text()})), cancel: () => task.cancel()};
}

function receive({url, headers, to, onBytes}) {
    const task = BlobUtil.config({path: barePathOf(to), overwrite: true}).fetch('GET', url, headers);
    const cancel = () => task.cancel();
    let timer = setTimeout(cancel, SILENCE_MS);
    let announcedBytes = 0;
    task.progress(PROGRESS, (done, total) => {
        clearTimeout(timer);
        timer = setTimeout(cancel, SILENCE_MS);
        announcedBytes = total;
        // Without an announced length, blob-util reports no bytes until the end, which may never come.
        onBytes(total < 0 ? fileAt(to).size : done, total);
    });
    function answerOf(response) {
        const info = {headers: {}, ...response.info()};
        const isEncoded = Object.keys(info.headers).some((name) => /^content-encoding$/i.test(name));
        // iOS takes no notice of a write that fails.
        if (!isEncoded && fileAt(to).size < announcedBytes) {
            throw new Error('The download was not stored whole');
        }
        return info;
    }
    const answer = task.then(answerOf).catch((error) => Promise.reject(explainIfFull(error)));
    return {answer: answer.finally(() => clearTimeout(timer)), cancel};
}

export const createDeviceTransfers = (files) => createTransfers(files, {send, receive});
