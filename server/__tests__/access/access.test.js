import {readdirSync} from 'node:fs';
import {createRandom} from '../../../test/support/random.js';
import {startTestServer} from '../../../test/support/server.js';
import {spoilersFor} from './junk.js';
import {OK, makeWorld, signUpPair} from './world.js';

/**
 * Each `….rows.js` here exports `rows`, by route. A row has the `answers` of the owner, another user and no one. Its
 * optional `params`, `query` and `body` are functions of the world and its `caller`; `prepare(world)` may add to the
 * world, `multipart` uploads the body as a file, and `repeatable` replaces the parts that would work only once.
 */
const files = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.rows.js'));
const rows = Object.assign({}, ...files.map((file) => require(`./${file}`).rows));

const JUNK_ROUNDS = Number(process.env.JUNK_ROUNDS ?? 1);

let server;
let paths;
let unchangedWorld;
let regulars;
let moderator;
beforeAll(async () => {
    server = await startTestServer();
    ({paths} = await server.anonymous.must.get('/openapi.json'));
    unchangedWorld = await makeWorld(server, await signUpPair(server));
    regulars = await signUpPair(server);
    moderator = await server.signUp();
    await server.sql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [moderator.id]);
});
afterAll(() => server.stop());

test('every route of the server has a row', () => {
    const routes = Object.keys(paths).flatMap((path) => Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`));
    expect(Object.keys(rows).sort()).toEqual(routes.sort());
});

async function worldFor(route, row) {
    const changesAccount = / \/(auth|account)/.test(route);
    const base = route.startsWith('GET') ? unchangedWorld : await makeWorld(server, changesAccount ? await signUpPair(server) : regulars);
    return {...base, ...(await row.prepare?.(base))};
}

async function call(route, row, world, spoil) {
    const good = {params: row.params?.(world), query: row.query?.(world), body: await row.body?.(world)};
    const {params, body, ...options} = {...good, ...spoil?.(good)};
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
    const answer = await (row.multipart && Buffer.isBuffer(body) ? world.caller.upload(body, options) : world.caller.request(method, path, body, options));
    return {...answer, asked: JSON.stringify({path, body, ...options})};
}

describe.each(Object.entries(rows))('%s', (route, row) => {
    let world;
    beforeEach(async () => {
        world = (route.startsWith('GET') && world) || (await worldFor(route, row));
    });

    test('answers only those whom it should', async () => {
        const answers = [];
        // The owner goes last, because their call may delete what the others ask for.
        for (const caller of [server.anonymous, world.other, world.owner]) {
            answers.unshift(await call(route, row, {...world, caller}));
        }

        expect(answers.map(({ok, status}) => (ok ? OK : status))).toEqual(row.answers);
        const toldToOthers = answers.slice(1).map(({body}) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)));
        expect(world.secrets.filter((secret) => toldToOthers.join().includes(secret))).toEqual([]);
    });

    test('takes or refuses junk, and never fails', async () => {
        const random = createRandom([...Buffer.from(route)].reduce((sum, byte) => sum + byte));
        const [method, pattern] = route.split(' ');
        const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
        const spoilers = spoilersFor(random, operation);
        const admitted = row.answers.indexOf(OK) === 1 ? world.other : world.owner;
        const caller = operation.security[0]?.bearer.includes('moderator') ? moderator : admitted;
        const failures = [];
        for (const spoil of Array(JUNK_ROUNDS).fill(spoilers).flat()) {
            const {status, body, asked} = await call(route, {...row, ...row.repeatable}, {...world, caller}, spoil);
            if (status >= 500 || (status >= 400 && !body.error?.message && !pattern.startsWith('/p/'))) {
                failures.push({status, asked});
            }
        }
        expect(failures).toEqual([]);
    });
});
