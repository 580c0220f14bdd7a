import {KB, MB} from 'core/limits';

const SHORT_BYTES = 64 * KB;
const MOST_UNANNOUNCED_BYTES = 2 * MB;
const TIMEOUT_MS = 15000;

function readHeaders(request) {
    const size = /\d+$/.exec(request.getResponseHeader(request.status === 206 ? 'Content-Range' : 'Content-Length'));
    return {contentType: request.getResponseHeader('Content-Type') ?? undefined, size: size ? Number(size[0]) : undefined};
}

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
                Object.assign(found, isThere && readHeaders(request));
                if (!isThere || (request.status === 200 && found.size > SHORT_BYTES)) {
                    hangUp();
                }
            }
        };
        request.onprogress = ({loaded}) => loaded > MOST_UNANNOUNCED_BYTES && hangUp();
        request.onload = () => {
            found.bytes = new Uint8Array(request.response);
            found.size ??= request.status === 200 ? found.bytes.length : undefined;
        };
        request.onloadend = () => {
            signal?.removeEventListener('abort', hangUp);
            resolve(found);
        };
        signal?.addEventListener('abort', hangUp);
        request.send();
    });
}
