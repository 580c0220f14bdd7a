import {readdirSync} from 'node:fs';
import {startFakeServer} from '../fake/startFakeServer.js';
import {startTestServer} from '../support/server.js';

// Each `….contract.js` here exports `describeContract(server)`. They share one start of each server.
const contracts = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.contract.js'));

describe.each([
    ['fake', startFakeServer],
    ['real', startTestServer],
])('the %s server', (_name, start) => {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await start());
    });
    afterAll(() => server.stop());
    contracts.forEach((file) => require(`./${file}`).describeContract(server));
});
