import {createTransfers} from 'infra/files/createTransfers';
import {blobAt, writeData} from './browserFiles';

// fetch can't report an upload's progress.
function startRequest({method, url, headers, responseType, makeBody, onSent, onReceived}) {
    const request = new XMLHttpRequest();
    const {promise, resolve, reject} = Promise.withResolvers();
    let isCancelled = false;
    request.open(method, url);
    request.responseType = responseType;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error('The request failed'));
    request.onprogress = (event) => onReceived?.(event.loaded, event.total);
    if (onSent) {
        request.upload.onprogress = (event) => onSent(event.loaded, event.total);
    }
    makeBody().then((body) => isCancelled || request.send(body), reject);
    return {
        done: promise,
        cancel() {
            isCancelled = true;
            request.abort();
            reject(new Error('Cancelled'));
        },
    };
}

async function bodyOf(file, fields) {
    const blob = new Blob([await blobAt(file)], {type: 'application/octet-stream'});
    if (!fields) {
        return blob;
    }
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', blob, 'file');
    return form;
}

function send({file, fields, onBytes, ...request}) {
    const {done, cancel} = startRequest({...request, responseType: 'text', makeBody: () => bodyOf(file, fields), onSent: onBytes});
    return {answer: done.then(({status, response}) => ({status, text: response})), cancel};
}

function receive({to, onBytes, ...request}) {
    const {done, cancel} = startRequest({...request, method: 'GET', responseType: 'blob', makeBody: async () => null, onReceived: onBytes});
    const answer = done.then(async (finished) => {
        await writeData(to, finished.response);
        const headers = [...finished.getAllResponseHeaders().matchAll(/^([^:]+): (.*)\r\n/gm)].map((line) => line.slice(1));
        return {status: finished.status, headers: Object.fromEntries(headers)};
    });
    return {answer, cancel};
}

export const createBrowserTransfers = (files) => createTransfers(files, {send, receive});
