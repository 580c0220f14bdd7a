import {readFileSync, readdirSync} from 'node:fs';
import {fromRoot} from '../../dev/root.js';
import {startFakeServer} from '../fake/startFakeServer.js';
import {startTestServer} from '../support/server.js';

// Each `….contract.js` here exports `describeContract(server)`. They share one start of each server.
const contracts = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.contract.js'));

const routesOf = ({paths}) =>
    Object.keys(paths)
        .flatMap((path) => Object.keys(paths[path]).map((method) => `${path} ${method}`))
        .sort();

describe.each([
    ['fake', startFakeServer],
    ['real', startTestServer],
])('the %s server', (_name, start) => {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await start());
    });
    afterAll(() => server.stop());

    test('has the documented routes', async () => {
        expect(routesOf(await server.anonymous.must.get('/openapi.json'))).toEqual(routesOf(JSON.parse(readFileSync(fromRoot('docs/openapi.json')))));
    });

    contracts.forEach((file) => require(`./${file}`).describeContract(server));
});
