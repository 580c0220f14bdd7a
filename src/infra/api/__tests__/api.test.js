import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {waitFor} from '../../../../test/support/waitFor.js';
import {createApi} from '../createApi';

const ANN = {user: {id: 'ann'}, accessToken: 'old', refreshToken: 'refresh-1'};
const FRESH = {accessToken: 'new', refreshToken: 'refresh-2'};
const REFUSED = [401, {error: {code: 'unauthorized', message: 'Sign in to continue'}}];
const DROPPED = null;

let answers, heard, stored, transfers, api;

// Each test scripts what a path answers, as `[status, body]`.
const server = createServer(async (req, res) => {
    const call = {url: req.url, token: req.headers.authorization?.replace('Bearer ', ''), body: await text(req)};
    heard.push(call);
    const answer = await answers[req.url.split('?')[0]](call);
    if (answer === DROPPED) {
        res.destroy();
    } else {
        res.writeHead(answer[0]).end(typeof answer[1] === 'string' ? answer[1] : JSON.stringify(answer[1]));
    }
});

const secrets = {get: async (key) => stored.get(key) ?? null, set: async (key, value) => stored.set(key, value), remove: async (key) => stored.delete(key)};
const startApp = () => createApi({serverUrl: `http://127.0.0.1:${server.address().port}`, secrets, transfers});
const callsTo = (path) => heard.filter(({url}) => url === path);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
    server.close().closeAllConnections();
});
beforeEach(async () => {
    heard = [];
    stored = new Map();
    answers = {'/thing': ({token}) => (token === 'new' ? [200, {ok: true}] : REFUSED), '/auth/refresh': () => [200, FRESH], '/auth/logout': () => [204]};
    transfers = {upload: async ({headers}) => (headers.Authorization === 'Bearer new' ? {status: 201, body: {id: 'a'}} : {status: 401})};
    api = startApp();
    await api.session.begin(ANN);
});

test('many 401s, uploads included, share one refresh, which is stored', async () => {
    const results = await Promise.all([api.get('/thing'), api.put('/thing', {}), api.delete('/thing'), api.upload('/assets', {file: 'a.png'})]);
    expect(results).toEqual([{ok: true}, {ok: true}, {ok: true}, {id: 'a'}]);
    expect(callsTo('/auth/refresh')).toHaveLength(1);
    expect(stored.get('session')).toEqual({user: ANN.user, ...FRESH});
});

test.each([
    ['lost', DROPPED],
    ["a proxy's error page", [502, '<h1>Bad gateway</h1>']],
    ["a Wi-Fi network's sign-in page", [200, '<h1>Welcome aboard</h1>']],
])('a refresh reply that is %s signs no one out', async (_, answer) => {
    answers['/auth/refresh'] = jest.fn(() => [200, FRESH]).mockReturnValueOnce(answer);
    await expect(api.get('/thing')).rejects.toMatchObject({code: 'offline', message: 'No connection'});
    expect(await startApp().session.restore()).toEqual(ANN.user);
    expect(await api.get('/thing')).toEqual({ok: true});
});

test.each([
    ['a refused refresh', '/auth/refresh'],
    ['a 401 after the refresh', '/thing'],
])('%s ends the session, once', async (_, path) => {
    answers[path] = () => REFUSED;
    const onExpired = jest.fn();
    api.session.onExpired(onExpired);
    const results = await Promise.allSettled([api.get('/thing'), api.get('/thing')]);
    expect(results.map(({reason}) => reason.code)).toEqual(['unauthorized', 'unauthorized']);
    expect(onExpired).toHaveBeenCalledTimes(1);
    expect(await startApp().session.restore()).toBeNull();
});

test("a call ends with its session, and is never sent with the next account's token", async () => {
    answers['/thing'] = () => new Promise(() => {});
    const saving = api.put('/thing', {title: 'Private'}).catch((error) => error);
    await waitFor(() => heard.length > 0);
    await api.session.end();
    await api.session.begin({user: {id: 'bob'}, accessToken: 'bob', refreshToken: 'refresh-bob'});
    expect(await saving).toMatchObject({code: 'unauthorized'});
    await waitFor(() => stored.get('endedSessions').length === 0);
    expect(heard.map(({token}) => token)).not.toContain('bob');
});

test('a sign-out without a connection reaches the server later, even after a restart', async () => {
    answers['/auth/refresh'] = () => DROPPED;
    await api.session.end();
    await waitFor(() => heard.length > 0);

    answers['/auth/refresh'] = () => [200, FRESH];
    const {session} = startApp();
    expect(await session.restore()).toBeNull();
    await session.revokeEnded();
    expect(callsTo('/auth/logout')).toMatchObject([{token: 'new'}]);
    expect(stored.get('endedSessions')).toEqual([]);
});

test("a refusal keeps the server's words, and a query stays text", async () => {
    const body = {version: 4, error: {code: 'conflict', message: 'Changed elsewhere', reason: 'On a tablet'}};
    answers['/thing'] = () => [409, body];
    await expect(api.get('/thing', {query: {q: 'a&b=#c+', cursor: null, sort: undefined}})).rejects.toMatchObject({...body.error, status: 409, body});
    expect(heard[0].url).toBe('/thing?q=a%26b%3D%23c%2B');
});

test('a signal cancels a call', async () => {
    const controller = new AbortController();
    answers['/thing'] = () => new Promise(() => controller.abort());
    await expect(api.get('/thing', {signal: controller.signal})).rejects.toMatchObject({code: 'cancelled'});
});
