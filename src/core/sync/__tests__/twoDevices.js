import {startFakeServer} from '../../../../test/fake/startFakeServer.js';
import {cube} from '../../../../test/support/sceneParts.js';
import {startSyncDevice} from '../../../../test/support/syncDevice.js';
import {entriesFromWire} from '../../scene/index.js';

/** Gives each test a fake server, and a phone and a tablet that both hold the synced scene "Desk". */
export function withTwoDevices(run) {
    return async (...cases) => {
        const server = await startFakeServer();
        const user = await server.signUp({device: {kind: 'phone', name: 'Phone'}});
        const phone = await startSyncDevice(user);
        const tablet = await startSyncDevice(await server.signIn(user, {kind: 'tablet', name: 'Tablet'}));
        try {
            const sceneId = await phone.library.create({title: 'Desk', entries: entriesFromWire({objects: [cube(1), cube(2)]})});
            await phone.sync.flush(sceneId);
            await tablet.sync.pull();
            await (await tablet.library.open(sceneId)).close();
            await tablet.sync.flush(sceneId);
            await run({server, user, phone, tablet, sceneId, onServer: (id = sceneId) => user.must.get(`/scenes/${id}`)}, ...cases);
        } finally {
            [phone, tablet].forEach((device) => device.stop());
            await server.stop();
        }
    };
}

/** Opens a scene, and waits out the sync that this starts. */
export async function open(device, sceneId) {
    const opened = await device.library.open(sceneId);
    await device.sync.wake();
    await device.sync.push(sceneId);
    return opened;
}

export async function edit(device, sceneId, edits) {
    const {scene, close} = await open(device, sceneId);
    scene.apply(edits);
    await close();
}

/** Runs `meanwhile` after the server has answered the device's next matching request, and before the device hears. */
export function duringNext(device, wanted, meanwhile) {
    const usual = device.carry;
    device.carry = async (request) => {
        if (!wanted.test(`${request.method} ${request.path}`)) {
            return usual(request);
        }
        device.carry = usual;
        const answer = await request.send();
        await meanwhile(request);
        return answer;
    };
}
