import {readdirSync} from 'node:fs';
import {startTestServer} from '../../../test/support/server.js';
import {OK, makeWorld} from './world.js';

/**
 * Each `….rows.js` here exports `rows`, by route. A row has the `answers` of the owner, another user and no one. Its
 * optional `params`, `query` and `body` are functions of the world and its `caller`; `prepare(world)` may add to the
 * world, and `send(world, path)` replaces the request.
 */
const files = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.rows.js'));
const rows = Object.assign({}, ...files.map((file) => require(`./${file}`).rows));

let server;
let unchangedWorld;
beforeAll(async () => {
    server = await startTestServer();
    unchangedWorld = await makeWorld(server);
});
afterAll(() => server.stop());

test('every route of the server has a row', async () => {
    const {paths} = await server.anonymous.must.get('/openapi.json');
    const routes = Object.keys(paths).flatMap((path) => Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`));
    expect(Object.keys(rows).sort()).toEqual(routes.sort());
});

async function call(route, {params, query, body, send}, world) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params(world)[name]);
    const options = {query: query?.(world)};
    if (send) {
        return send(world, path);
    }
    return method === 'GET' ? world.caller.get(path, options) : world.caller[method.toLowerCase()](path, await body?.(world), options);
}

test.each(Object.entries(rows))('%s', async (route, row) => {
    const base = route.startsWith('GET') ? unchangedWorld : await makeWorld(server);
    const world = {...base, ...(await row.prepare?.(base))};
    const answers = [];
    // The owner goes last, because their call may delete what the others ask for.
    for (const caller of [server.anonymous, world.other, world.owner]) {
        answers.unshift(await call(route, row, {...world, caller}));
    }

    expect(answers.map(({ok, status}) => (ok ? OK : status))).toEqual(row.answers);
    const toldToOthers = answers.slice(1).map(({body}) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)));
    expect(world.secrets.filter((secret) => toldToOthers.join().includes(secret))).toEqual([]);
});
