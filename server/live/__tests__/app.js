import {openHosting} from '../../../src/core/live/hosting.js';
import {followPlay, leadPlay} from '../../../src/core/live/sharedPlay.js';
import {createPlay} from '../../../src/core/play/createPlay.js';
import {addRecord, createUndoHistory, removeRecord, setField} from '../../../src/core/scene/index.js';
import {BOWL, SCORE, bowling} from '../../../test/physics/games.js';
import {makeGlb} from '../../../test/support/fixtures.js';
import {numberedId} from '../../../test/support/ids.js';
import {livePorts} from '../../../test/support/liveClients.js';
import {cube} from '../../../test/support/sceneParts.js';
import {startSyncDevice} from '../../../test/support/syncDevice.js';
import {waitFor} from '../../../test/support/waitFor.js';
import {move} from './protocol.js';

const xOf = ({scene}, number) => scene.get(numberedId(number))?.position[0];

/** The host's phone, with real storage and sync. `host()` starts the app's hosting, also after a restart. */
async function startPhone(world, sceneId) {
    const device = await startSyncDevice(world.host);
    const stored = new Map();
    const settings = {get: async (key) => stored.get(key), set: async (key, value) => stored.set(key, value), remove: async (key) => stored.delete(key)};
    await device.sync.pull();
    return Object.assign(device, {
        async host(onError) {
            const live = livePorts(world.host, () => world.server.url);
            const ports = {...live, settings, api: {...world.host.must, session: live.api.session}};
            const hosting = await openHosting({...device, userId: world.host.id, ports});
            const {scene} = await device.library.open(sceneId);
            const wasLeftOpen = await hosting.isLeftOpen(sceneId);
            return {...world.keep(await hosting.start(sceneId, scene, onError)), hosting, ports, wasLeftOpen};
        },
        synced: () => waitFor(async () => (await device.library.summary(sceneId)).syncState === 'synced'),
    });
}

export const describeApp = (world) =>
    describe('the app’s session', () => {
        test('the host’s phone follows the server through a session, and saves on top of it afterwards', async () => {
            const {scene, join} = await world.start();
            const phone = await startPhone(world, scene.id);
            const host = await phone.host();
            const guestPhone = await startSyncDevice(world.guests[0]);
            const guest = await join(world.guests[0], undefined, guestPhone.assets);
            const asset = await guestPhone.assets.importBytes(await makeGlb(), {name: 'Crate.glb'});
            guest.scene.apply([addRecord('objects', cube(3, {kind: 'model', assetId: asset.id}))]);
            guest.scene.apply([move(3, 3), removeRecord(numberedId(2))]);
            host.scene.apply([move(1, 1)]);
            await waitFor(() => xOf(host, 3) === 3 && host.isSettled());
            await host.hosting.end(host);
            await waitFor(() => [host, guest].every(({getState}) => getState().status === 'over'));

            host.scene.apply([move(1, 7)]);
            await waitFor(async () => (await phone.sync.flush(scene.id)) && (await scene.read()).objects.some(({position}) => position[0] === 7));
            await phone.synced();
            expect(new Set((await scene.history()).items.map(({cause}) => cause))).toEqual(new Set([null, 'session']));
            expect(await host.hosting.isLeftOpen(scene.id)).toBe(false);
        });

        test('a host whose phone died with an unsent change comes back without a conflict, and nothing is lost', async () => {
            const {scene, join} = await world.start();
            const phone = await startPhone(world, scene.id);
            const [before, guest] = [await phone.host(), await join(world.guests[0])];
            before.ports.setOnline(false);
            before.scene.apply([move(1, 1)]);
            await waitFor(async () => (await phone.library.summary(scene.id)).syncState === 'pending');
            await phone.restart();
            guest.scene.apply([move(2, 2)]);
            await waitFor(guest.isSettled);

            const after = await phone.host();
            await waitFor(() => xOf(guest, 1) === 1);
            await phone.synced();
            expect([after.wasLeftOpen, after.code, xOf(after, 1), xOf(after, 2)]).toEqual([true, before.code, 1, 2]);
        });

        test('a host who was cut off until after the end keeps their work, also on what a guest removed', async () => {
            const {scene, path, join} = await world.start();
            const phone = await startPhone(world, scene.id);
            const [host, guest] = [await phone.host(), await join(world.guests[0])];
            host.ports.setOnline(false);
            host.scene.apply([move(1, 1)]);
            guest.scene.apply([removeRecord(numberedId(1)), move(2, 2)]);
            await waitFor(guest.isSettled);
            await world.host.must.delete(path);
            host.ports.setOnline(true);
            await waitFor(async () => (await scene.read()).objects.length === 2);
            await phone.synced();
            expect([xOf(host, 1), xOf(host, 2)]).toEqual([1, 2]);
        });

        test('what the host’s phone failed to store is stored with the next version, a second device’s save too', async () => {
            const {scene, join} = await world.start();
            const phone = await startPhone(world, scene.id);
            const errors = [];
            const [host, guest] = [await phone.host((error) => errors.push(error)), await join(world.guests[0])];
            await phone.sync.flush(scene.id);
            phone.beforeWrite = () => {
                throw new Error('disk full');
            };
            guest.scene.apply([move(1, 1)]);
            await waitFor(() => errors.length > 0);
            phone.beforeWrite = null;
            await scene.save({objects: [cube(3, {position: [3, 0, 0]})]});
            guest.scene.apply([move(2, 2)]);
            await waitFor(() => xOf(host, 2) === 2);
            await phone.sync.flush(scene.id);
            expect((await phone.store.entries(scene.id)).flatMap(({record}) => record.position?.[0] ?? []).sort()).toEqual([1, 2, 3]);
        });

        test('an own drag isn’t disturbed, and undo takes back only one’s own changes', async () => {
            const {join} = await world.start();
            const [ann, bo] = [await join(world.guests[0]), await join(world.guests[1])];
            const history = createUndoHistory(ann.scene);
            ann.scene.preview([move(1, 1)]);
            await waitFor(() => xOf(bo, 1) === 1 && bo.getState().presences[world.guests[0].id].doing === 'moving');
            bo.scene.preview([move(1, 8), move(2, 8)]);
            await waitFor(() => xOf(ann, 2) === 8);
            expect(xOf(ann, 1)).toBe(1);

            [ann, bo].forEach(({scene}) => scene.preview([]));
            ann.scene.apply([move(1, 1), move(2, 1)]);
            await waitFor(() => bo.scene.stored(numberedId(2)).position[0] === 1);
            bo.scene.apply([setField(numberedId(1), 'name', 'Bo’s'), move(2, 5)]);
            await waitFor(() => xOf(ann, 2) === 5);
            history.undo();
            await waitFor(() => xOf(bo, 1) === 0);
            expect([bo.scene.get(numberedId(1)).name, xOf(bo, 2)]).toEqual(['Bo’s', 5]);
        });

        test('a held change that no longer fits is taken back with the reason', async () => {
            const {join} = await world.start({objects: Array.from({length: 299}, (_, index) => cube(index + 1))});
            const [ann, bo] = [await join(world.guests[0]), await join(world.guests[1])];
            ann.ports.setOnline(false);
            ann.scene.apply([addRecord('objects', cube(400))]);
            ann.scene.apply([move(1, 1)]);
            bo.scene.apply([addRecord('objects', cube(500))]);
            await waitFor(bo.isSettled);
            ann.ports.setOnline(true);
            await waitFor(ann.isSettled);
            expect(ann.getState().takenBack.error.message).toBe('Limit reached: a scene holds 300 objects');
            expect([400, 500, 1].map((number) => xOf(ann, number))).toEqual([undefined, 0, 1]);
        });

        test('a guest’s flick fells the host’s pins, and a latecomer sees the same pins and score', async () => {
            const {objects, rules} = bowling();
            const {join} = await world.start({...SCORE, objects, rules: [{id: numberedId(900), ...rules[0]}]});
            const host = await join(world.host);
            const plays = [createPlay(host.scene, {now: () => 0})];
            plays[0].start();
            world.keep({close: leadPlay(host, plays[0], 'first')});
            async function follow(user) {
                const guest = await join(user, () => world.sibling.url);
                await waitFor(() => guest.getState().round === 'first');
                plays.push(createPlay(guest.scene, {systems: followPlay(guest, 'first')}));
                plays.at(-1).start();
                return guest;
            }
            const runUntil = (isDone) =>
                waitFor(() => {
                    plays.forEach((play) => play.advance(0.2));
                    return isDone();
                });
            const scoreOf = (play) => play.state.get().counters.score;
            const isLikeHosts = (play) =>
                scoreOf(play) === scoreOf(plays[0]) &&
                objects.every(({id}) => play.scene.get(id) && play.poses.local(id).position.distanceTo(plays[0].poses.local(id).position) < 0.001);

            const first = await follow(world.guests[0]);
            plays[1].input(BOWL);
            await runUntil(() => scoreOf(plays[1]) >= 3);
            plays[0].setPaused(true);
            first.scene.apply([removeRecord(numberedId(11))]);
            await waitFor(first.isSettled);
            await follow(world.guests[1]);
            await runUntil(() => plays.every(isLikeHosts));
            expect(plays[2].state.get()).toEqual(plays[0].state.get());
        });
    });
