import {cancelled} from 'core/cancel';
import {AppError} from 'core/errors';
import {createSession} from './createSession';
import {accepted, bearer, sendJson, urlOf} from './http';

const signedOut = () => new AppError('unauthorized', 'Sign in to continue', {status: 401});

/** @returns {import('core/ports/api').Api} */
export function createApi({serverUrl, secrets, transfers}) {
    const session = createSession({serverUrl, secrets});

    // A call belongs to the session that it began in: it ends with it, and never borrows the next account's token.
    async function call(send, path, {query, signal, ...request} = {}) {
        const held = session.held();
        const ended = () => held && held !== session.held();
        const controller = new AbortController();
        const abort = () => controller.abort();

        /** Sends the request. If the token is refused and no other call has replaced it meanwhile, waits for `onRefused`. */
        async function attempt(onRefused) {
            if (signal?.aborted || ended()) {
                throw cancelled();
            }
            const sentToken = held?.accessToken;
            const answer = await send({...request, url: urlOf(serverUrl, path, query), headers: bearer(held), signal: controller.signal});
            if (answer.status === 401 && held && !ended() && held.accessToken === sentToken) {
                await onRefused(held);
            }
            return answer;
        }

        signal?.addEventListener('abort', abort);
        held?.calls.add(controller);
        try {
            const answer = await attempt(session.refresh);
            return accepted(answer.status === 401 && held ? await attempt(session.expire) : answer);
        } catch (error) {
            throw ended() ? signedOut() : error;
        } finally {
            signal?.removeEventListener('abort', abort);
            held?.calls.delete(controller);
        }
    }

    const withBody = (method) => async (path, body, options) => (await call(sendJson, path, {...options, method, body})).body;

    return {
        session: session.port,
        get: (path, options) => withBody('get')(path, undefined, options),
        post: withBody('post'),
        put: withBody('put'),
        patch: withBody('patch'),
        delete: withBody('delete'),
        upload: async (path, request) => (await call((sent) => transfers.upload(sent), path, request)).body,
        download: (path, request) => call((sent) => transfers.download({...sent, refusePages: true}), path, request),
    };
}
