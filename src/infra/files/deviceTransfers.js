import BlobUtil from 'react-native-blob-util';
import {createTransfers} from './createTransfers';
import {barePathOf} from './devicePaths';

const PROGRESS = {interval: 100};

// Progress and cancel exist only on the task that fetch returns, not on promises chained from it.
function send({url, method, headers, file, fields, onBytes}) {
    const data = BlobUtil.wrap(barePathOf(file));
    const body = fields
        ? [
              ...Object.entries(fields).map(([name, value]) => ({name, data: String(value)})),
              {name: 'file', filename: 'file', type: 'application/octet-stream', data},
          ]
        : data;
    const task = BlobUtil.fetch(method, url, {'Content-Type': fields ? 'multipart/form-data' : 'application/octet-stream', ...headers}, body);
    task.uploadProgress(PROGRESS, onBytes);
    return {answer: task.then(async (response) => ({status: response.info().status, text: await response.text()})), cancel: () => task.cancel()};
}

function receive({url, headers, to, onBytes}) {
    const task = BlobUtil.config({path: barePathOf(to), overwrite: true}).fetch('GET', url, headers);
    task.progress(PROGRESS, onBytes);
    return {answer: task.then((response) => response.info()), cancel: () => task.cancel()};
}

export const createDeviceTransfers = (files) => createTransfers(files, {send, receive});
