import {once} from 'node:events';
import {get} from 'node:http';
import {text} from 'node:stream/consumers';
import express from 'express';
import {FILE_PATH, MIRROR_PATH, relayed} from '../preview/webRelay/paths.js';
import {webRelay} from '../preview/webRelay/plugin.js';
import {LOOPBACK} from '../services/tcpPorts.js';

const FROM_THE_APP = {'sec-fetch-site': 'same-origin', 'sec-fetch-dest': 'empty'};

const answer = jest.fn((req, res) => res.send('<!doctype html><p>Hello'));
let servers;
let siteUrl;

beforeAll(async () => {
    const middlewares = express();
    webRelay.configureServer({middlewares});
    servers = [middlewares.use((req, res) => res.send('The app')), express().use(answer)].map((app) => app.listen(0, LOOPBACK));
    await Promise.all(servers.map((server) => once(server, 'listening')));
    siteUrl = `http://${LOOPBACK}:${servers[1].address().port}/`;
});
afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

async function ask(path, headers) {
    const [response] = await once(get({host: LOOPBACK, port: servers[0].address().port, path, headers}), 'response');
    return {status: response.statusCode, body: await text(response)};
}

test('the relay fetches for the app’s own code only', async () => {
    for (const headers of [{}, {...FROM_THE_APP, 'sec-fetch-site': 'same-site'}, {...FROM_THE_APP, 'sec-fetch-dest': 'iframe'}]) {
        expect((await ask(relayed(FILE_PATH, siteUrl), headers)).status).toBe(403);
    }
    expect((await ask('/', {host: 'guessed.localhost'})).status).toBe(404);
    expect(answer).not.toHaveBeenCalled();
});

test('a mirrored page has an origin of its own and the bridge, and its site gets no credentials', async () => {
    const {host} = new URL((await ask(relayed(MIRROR_PATH, siteUrl), FROM_THE_APP)).body);
    const {body} = await ask('/', {host, 'sec-fetch-dest': 'iframe', authorization: 'secret', cookie: 'a=secret'});
    expect(host).toMatch(/^[\w-]{36}\.localhost:/);
    expect(body).toMatch(/^<!doctype html><script>.*ReactNativeWebView.*<\/script><p>Hello$/s);
    expect(JSON.stringify(answer.mock.lastCall[0].headers)).not.toContain('secret');
});
