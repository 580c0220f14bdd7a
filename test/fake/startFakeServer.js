import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {createServer} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import express from 'express';
import {httpError, notFound, sendError} from '../../server/http/errors.js';
import {middlewareOf, withDefaults} from '../../server/http/route.js';
import {createApiClient, signIn, signUp} from '../support/api.js';

const REFUSALS = {
    401: ['unauthorized', 'Sign in to continue'],
    409: ['conflict', 'This scene was changed on another device'],
    413: ['too_large', 'Unsupported or too large'],
    503: ['unavailable', 'The server is busy. Try again in a moment.'],
};

/**
 * The API in memory, on a loopback port. Each `…Routes.js` beside this file exports `addRoutes({route, state, onUpgrade})`;
 * `route` takes the server's own kind of definition.
 *
 * Its `switches` can be changed at any time: `offline` cuts every connection, `slow` delays each answer by that many
 * milliseconds, and `refuse` is `{status: 401 | 409 | 413 | 503, match?: RegExp, times?: number}`, matched against
 * lines like `PUT /scenes/…`. `requests` lists those lines.
 */
export async function startFakeServer() {
    const switches = {offline: false, slow: 0, refuse: null};
    const requests = [];
    const state = {users: new Map(), callers: new Map(), deviceTimes: new Map(), mail: [], scenes: new Map(), assets: new Map(), publications: new Map()};
    const app = express();
    const server = createServer(app);
    const upgraded = new Set();
    const onUpgrade = (listener) =>
        server.on('upgrade', (req, socket, head) => {
            upgraded.add(socket);
            return switches.offline ? socket.destroy() : listener(req, socket, head);
        });

    app.use(async (req, res, next) => {
        if (switches.offline) {
            req.socket.destroy();
            return;
        }
        const line = `${req.method} ${req.path}`;
        const {refuse} = switches;
        requests.push(line);
        await sleep(switches.slow);
        if (refuse && refuse.times !== 0 && (refuse.match?.test(line) ?? true)) {
            refuse.times &&= refuse.times - 1;
            throw httpError(refuse.status, ...REFUSALS[refuse.status]);
        }
        next();
    });

    const paths = {};
    function route(definition) {
        const {method, path} = definition;
        (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method] = {};
        app[method](
            path,
            middlewareOf(withDefaults(definition), (token) => state.callers.get(token)),
        );
    }
    route({method: 'get', path: '/openapi.json', auth: 'none', handler: () => ({paths})});
    route({method: 'get', path: '/health', auth: 'none', handler: () => ({status: 'ok'})});
    for (const file of readdirSync(import.meta.dirname).filter((name) => name.endsWith('Routes.js'))) {
        const path = `./${file}`;
        (await import(path)).addRoutes({route, state, onUpgrade});
    }
    app.use((req, res, next) => next(notFound()));
    app.use(sendError);

    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${server.address().port}`;
    return {
        url,
        state,
        switches,
        requests,
        mail: {next: async (address) => state.mail.findLast(({to}) => to === address)},
        anonymous: createApiClient(url),
        signUp: (details) => signUp(url, details),
        signIn: (user, device) => signIn(url, user, device),
        async stop() {
            upgraded.forEach((socket) => socket.destroy());
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
