import {KB} from 'core/limits';

const MOST_BYTES = 64 * KB;
const TIMEOUT_MS = 15000;

/** WebFiles' `peek`. A site may ignore the range, and axios can't hang up once the headers have come. */
export function peek(url, {signal} = {}) {
    return new Promise((resolve) => {
        const request = new XMLHttpRequest();
        const hangUp = () => request.abort();
        const found = {};
        request.open('GET', url);
        request.setRequestHeader('Range', 'bytes=0-4095');
        Object.assign(request, {responseType: 'arraybuffer', timeout: TIMEOUT_MS, withCredentials: false});
        request.onreadystatechange = () => {
            if (request.readyState === request.HEADERS_RECEIVED) {
                const isThere = [200, 206].includes(request.status);
                found.contentType = (isThere && request.getResponseHeader('Content-Type')) || undefined;
                const isShort = request.status === 206 || Number(request.getResponseHeader('Content-Length') ?? Infinity) <= MOST_BYTES;
                if (!isThere || !isShort) {
                    hangUp();
                }
            }
        };
        request.onload = () => (found.bytes = new Uint8Array(request.response));
        request.onloadend = () => {
            signal?.removeEventListener('abort', hangUp);
            resolve(found);
        };
        signal?.addEventListener('abort', hangUp);
        request.send();
    });
}
