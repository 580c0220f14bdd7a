import {stopIfCancelled} from 'core/cancel';
import {AppError} from 'core/errors';
import {KB} from 'core/limits';
import {tooLarge} from 'core/media/refusals';
import {formatBytes} from 'core/numbers';

const ERROR_BODY_BYTES = 64 * KB;
const UNFINISHED = 'downloading';

const noConnection = (cause) => new AppError('offline', 'No connection', {cause});

function jsonOf(text) {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

async function finish(task, signal) {
    signal?.addEventListener('abort', task.cancel);
    try {
        return await task.answer;
    } catch (cause) {
        stopIfCancelled(signal);
        throw cause instanceof AppError ? cause : noConnection(cause);
    } finally {
        signal?.removeEventListener('abort', task.cancel);
    }
}

let partsMade = 0;
let clearing;

/** A path to download to. The app's first call clears away what a killed app left half done. */
async function newPart(files) {
    await (clearing ??= files.remove(UNFINISHED).catch(() => {}));
    return `${UNFINISHED}/${++partsMade}`;
}

const asFraction = (onProgress) => (done, total) => total > 0 && onProgress?.(Math.min(1, done / total));

/**
 * The Transfers port, on a platform's own way of moving a file. `send` and `receive` start a request and return
 * `{answer, cancel}`; the answer is `{status, text}` for the one and `{status, headers}` for the other.
 * @returns {import('core/ports/transfers').Transfers}
 */
export function createTransfers(files, {send, receive}) {
    return {
        async upload({method = 'POST', headers = {}, onProgress, signal, ...request}) {
            // blob-util would upload a missing file as an empty one.
            if (!(await files.exists(request.file))) {
                throw new AppError('missing_file', 'The file is no longer on this device');
            }
            stopIfCancelled(signal);
            const {status, text} = await finish(send({...request, method, headers, onBytes: asFraction(onProgress)}), signal);
            const body = jsonOf(text);
            // As a Wi-Fi network's sign-in page does, something else has answered for the server.
            if (status === 200 && !body) {
                throw noConnection('The answer is not JSON');
            }
            return {status, body};
        },

        async download({url, headers = {}, to, maxBytes = Infinity, refusePages, onProgress, signal}) {
            const part = await newPart(files);
            const report = asFraction(onProgress);
            let seenBytes = 0;
            const checkSize = () => {
                if (seenBytes > maxBytes) {
                    throw tooLarge(`This file is larger than the limit of ${formatBytes(maxBytes)}.`);
                }
            };
            try {
                await files.writeBytes(part, new Uint8Array(0));
                stopIfCancelled(signal);
                const task = receive({
                    url,
                    headers,
                    to: part,
                    onBytes(done, total) {
                        seenBytes = Math.max(done, total);
                        return seenBytes > maxBytes ? task.cancel() : report(done, total);
                    },
                });
                const answer = await finish(task, signal).finally(checkSize);
                const result = {
                    status: answer.status,
                    headers: Object.fromEntries(Object.entries(answer.headers).map(([name, value]) => [name.toLowerCase(), value])),
                };
                if (answer.status !== 200) {
                    return {...result, body: jsonOf(new TextDecoder().decode(await files.readBytes(part, {length: ERROR_BODY_BYTES})))};
                }
                if (refusePages && /^text\/html/i.test(result.headers['content-type'])) {
                    throw noConnection('The answer is a web page');
                }
                seenBytes = await files.size(part);
                checkSize();
                await files.move(part, to);
                return result;
            } finally {
                await files.remove(part);
            }
        },
    };
}
