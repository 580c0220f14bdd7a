import {createRemoteScene} from '../../../test/support/remoteScene.js';
import {cube} from '../../../test/support/sceneParts.js';
import {startTestServer} from '../../../test/support/server.js';
import {joinAs, visit} from '../../../test/support/liveClients.js';
import {describeApp} from './app.js';
import {describeCrowd} from './crowd.js';
import {describeGuards} from './guards.js';
import {describeProtocol} from './protocol.js';

// Two processes on one database, and nine accounts, serve all of these tests.
const world = {};
const opened = [];

beforeAll(async () => {
    const server = await startTestServer();
    const [sibling, host, ...guests] = await Promise.all([
        server.startSibling(),
        ...Array.from({length: 9}, (_, index) => server.signUp({displayName: `Person ${index}`})),
    ]);
    const keep = (client) => {
        opened.push(client);
        return client;
    };
    Object.assign(world, {server, sibling, host, guests, keep});
    world.start = async (content = {objects: [cube(1), cube(2)]}, owner = host) => {
        const scene = await createRemoteScene(owner, content);
        const {code} = await owner.must.post('/sessions', {sceneId: scene.id});
        const knock = (user, {on = server, ...hello} = {}) => keep(visit(on.url, code, user, hello));
        return {
            scene,
            code,
            path: `/sessions/${code}`,
            knock,
            async enter(user, options) {
                const client = knock(user, options);
                return Object.assign(client, {welcome: await client.next('welcome')});
            },
            join: async (user, urlOf = () => server.url, assets = undefined) => keep(await joinAs(user, code, urlOf, assets)),
        };
    };
});
afterEach(() => Promise.all(opened.splice(0).map((client) => client.close())));
afterAll(async () => {
    await world.sibling.stop();
    await world.server.stop();
});

describeProtocol(world);
describeGuards(world);
describeApp(world);
describeCrowd(world);
