import {KB} from 'core/limits';
import {bytesCarriedBy} from 'core/recording/answers';

// Each piece is turned into text by the app's one thread, which mustn't be held up for long.
const PIECE_BYTES = 512 * KB;

const waiting = new Map();
let calls = 0;

window.answer = ({id, value, error}, carrier) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    return error ? reject(new Error(error)) : resolve(carrier ? bytesCarriedBy(carrier) : value);
};

/** Calls the app that shows this page. core/recording/createEncoding.js lists the calls. */
export const call = (name, args) =>
    new Promise((resolve, reject) => {
        waiting.set(++calls, {resolve, reject});
        window.ReactNativeWebView.postMessage(JSON.stringify({id: calls, name, args}));
    });

function fileOf({handle, size, info}) {
    async function read(start = 0, end = size) {
        const bytes = new Uint8Array(end - start);
        for (let offset = start; offset < end; offset += PIECE_BYTES) {
            bytes.set(await call('read', {handle, offset, length: Math.min(PIECE_BYTES, end - offset)}), offset - start);
        }
        return bytes;
    }
    return {size, info, read};
}

/** One of the take's files, as `{size, read(start, end)}`. */
export const openPart = (name) => call('openPart', {name}).then(fileOf);

export const openAsset = (id) => call('openAsset', {id}).then(fileOf);
