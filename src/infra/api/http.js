import axios from 'axios';
import {cancelled} from 'core/cancel';
import {AppError} from 'core/errors';

// A large scene may take minutes on a weak signal, so a call is given up for silence, not for length.
const SILENCE_MS = 45000;

/** Sends JSON. Any answer resolves as `{status, body}`; no answer rejects as `offline`. */
export async function sendJson({method, url, headers, body, signal}) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer;
    function waitAgain() {
        clearTimeout(timer);
        timer = controller.signal.aborted ? undefined : setTimeout(abort, SILENCE_MS);
    }

    signal?.addEventListener('abort', abort);
    waitAgain();
    try {
        const progress = {onUploadProgress: body && waitAgain, onDownloadProgress: waitAgain};
        const {status, data} = await axios.request({method, url, headers, data: body, signal: controller.signal, validateStatus: null, ...progress});
        // Text in place of JSON is a Wi-Fi network's sign-in page, or half an answer.
        if (status < 300 && status !== 204 && typeof data !== 'object') {
            throw new Error('The answer is not JSON');
        }
        return {status, body: data || undefined};
    } catch (cause) {
        throw signal?.aborted ? cancelled() : new AppError('offline', 'No connection', {cause: cause.message});
    } finally {
        signal?.removeEventListener('abort', abort);
        abort();
        clearTimeout(timer);
    }
}

/** Gives back a 2xx answer, and throws any other as an AppError in the server's words. */
export function accepted(answer) {
    const {status, body} = answer;
    if (status >= 200 && status < 300) {
        return answer;
    }
    const fromProxy = status === 413 ? {code: 'too_large', message: 'Unsupported or too large'} : {code: 'offline', message: 'No connection'};
    const {code, message, field, reason} = body?.error?.message ? body.error : fromProxy;
    throw new AppError(code, message, {status, body, field, reason});
}

export const urlOf = (serverUrl, path, query) => axios.getUri({url: serverUrl + path, params: query});

export const bearer = (tokens) => (tokens ? {Authorization: `Bearer ${tokens.accessToken}`} : {});
