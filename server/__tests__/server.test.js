import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {request} from 'node:http';
import {siblingDatabase} from '../../dev/services/postgres.js';
import {freePort} from '../../dev/services/tcpPorts.js';
import {startTestServer} from '../../test/support/server.js';
import {waitFor} from '../../test/support/waitFor.js';
import {readSettings} from '../settings.js';
import {describeCrowding} from './crowding.js';
import {describeOtherClient} from './otherClient.js';
import {describeOutages} from './outages.js';
import {describeOversized} from './oversized.js';

const server = {};
let ann;
beforeAll(async () => {
    // Not a copy, because a restart replaces its `process`.
    Object.setPrototypeOf(server, await startTestServer());
    ann = await server.signUp();
});
afterAll(() => server.stop?.());

const JSON_HEADERS = {'content-type': 'application/json'};

describe('starting', () => {
    test.each(['DATABASE_URL', 'MEDIA_DIR', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'])('needs %s', (name) => {
        expect(() => readSettings({...server.env, [name]: ' '})).toThrow(`Set ${name} in`);
    });

    test.each(['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'PORT', 'LOG_LEVEL', 'STORAGE_QUOTA_MB', 'SCENE_QUOTA_MB'])(
        'names a malformed %s',
        (name) => {
            expect(() => readSettings({...server.env, [name]: 'nonsense'})).toThrow(`${name} must`);
        },
    );

    function asUnknownRole() {
        const url = new URL(server.databaseUrl);
        url.searchParams.set('user', 'scenelark_no_such_role');
        return url.href;
    }

    const upgradedDatabase = () => server.sql(`INSERT INTO migrations VALUES ('999-later.js')`);
    afterEach(() => server.sql(`DELETE FROM migrations WHERE name = '999-later.js'`));

    test.each([
        ['no PostgreSQL', async () => ({DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/scenelark`}), /^PostgreSQL doesn't answer at .*\n$/],
        ['no such database', () => ({DATABASE_URL: siblingDatabase(server.databaseUrl, 'scenelark_missing')}), /^The database "scenelark_missing" .*\n$/],
        ['a refused login', () => ({DATABASE_URL: asUnknownRole()}), /^PostgreSQL refused the login .*\n$/],
        ['a later version’s database', upgradedDatabase, /^A later version has upgraded this database .*\n$/],
        ['a taken port', () => ({}), /^Port \d+ is taken.*\n$/],
    ])('with %s, it stops with one sentence', async (_, changes, sentence) => {
        const env = {...process.env, ...server.env, HOST: '127.0.0.1', USER: undefined, ...(await changes())};
        const outcome = await new Promise((resolve) => {
            execFile(process.execPath, ['server/main.js'], {env}, (error, stdout, stderr) => resolve({code: error?.code, stderr}));
        });
        expect(outcome).toEqual({code: 1, stderr: expect.stringMatching(sentence)});
    });
});

describe('a bad request is the caller’s fault', () => {
    const send = (body, headers) => ann.patch('/account', body, {headers: {...JSON_HEADERS, ...headers}});

    test.each([
        ['cut-off JSON', 400, () => send('{"displayName": "A')],
        ['JSON of the wrong shape', 400, () => send('[]')],
        ['no body', 400, () => ann.patch('/account')],
        ['a NUL in a field', 400, () => send({displayName: 'a\0b'})],
        ['a body that is not the gzip it claims', 400, () => send('{}', {'content-encoding': 'gzip'})],
        ['an unknown character set', 415, () => send('{}', {'content-type': 'application/json; charset=latin9'})],
        ['JSON sent as a form', 415, () => send('{}', {'content-type': 'application/x-www-form-urlencoded'})],
        ['an oversized body', 413, () => send({displayName: 'a'.repeat(70000)})],
        ['a NUL in the address', 400, () => ann.get('/account?q=%00')],
        ['a broken escape in the address', 400, () => ann.delete('/account/devices/%E0%A4%A')],
        ['an id that is no uuid', 404, () => ann.delete('/account/devices/1')],
        ['an unknown address', 404, () => ann.get('/nowhere')],
        ['no token', 401, () => server.anonymous.get('/account')],
    ])('%s is %i', async (_, status, call) => {
        expect(await call()).toMatchObject({status, body: {error: {code: expect.any(String), message: expect.any(String)}}});
    });
});

test('the API description comes from the schemas that check requests', async () => {
    const {paths} = await server.anonymous.must.get('/openapi.json');
    expect(paths['/auth/signup'].post).toMatchObject({
        security: [],
        requestBody: {content: {'application/json': {schema: {required: ['displayName', 'email', 'password']}}}},
    });
    expect(paths['/account/devices/{id}'].delete).toMatchObject({security: [{bearer: []}], parameters: [{name: 'id', in: 'path'}]});
    expect(new Set(JSON.stringify(paths).match(/"\$ref":"[^"]*"/g))).toEqual(new Set(['"$ref":"#/components/schemas/Error"']));
});

test('a page on another origin may send a token, and no cookies', async () => {
    const asking = {origin: 'https://client.test', 'access-control-request-method': 'PATCH', 'access-control-request-headers': 'authorization'};
    const {headers} = await server.anonymous.request('OPTIONS', '/account', undefined, {headers: asking});
    expect(headers).toMatchObject({'access-control-allow-origin': '*', 'access-control-allow-headers': 'authorization'});
    expect(headers).not.toHaveProperty('access-control-allow-credentials');
});

describe('another client', () => describeOtherClient(server));
describe('an oversized save is refused before it is all read', () => describeOversized(server));
describe('costly requests', () => describeCrowding(server));
describe('outages', () => describeOutages(server));

test('stopping lets a request under way finish', async () => {
    const headers = {...JSON_HEADERS, authorization: `Bearer ${ann.accessToken}`, expect: '100-continue'};
    const slow = request(`${server.url}/account`, {method: 'PATCH', headers});
    await once(slow, 'continue');

    const exited = server.process.stop('SIGTERM');
    await waitFor(() => server.log().includes('Stopping'));
    const [response] = await once(slow.end('{"displayName": "Last"}'), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
});
