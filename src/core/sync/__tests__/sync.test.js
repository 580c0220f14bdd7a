import {makeGlb, makeJpeg} from '../../../../test/support/fixtures.js';
import {numberedId as id} from '../../../../test/support/ids.js';
import {cube} from '../../../../test/support/sceneParts.js';
import {noConnection} from '../../../../test/support/syncDevice.js';
import {waitFor} from '../../../../test/support/waitFor.js';
import {SCENE, addRecord, setField} from '../../scene/index.js';
import {duringNext, edit, open, withTwoDevices} from './twoDevices.js';

const move = (number, x) => [setField(id(number), 'position', [x, 0, 0])];

test(
    'an offline edit survives a kill, and then only its record is sent',
    withTwoDevices(async ({phone, sceneId, onServer}) => {
        phone.setOnline(false);
        await edit(phone, sceneId, move(1, 3));
        await phone.restart();
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'pending', problem: null});

        let sent;
        duringNext(phone, /^PUT/, ({body}) => (sent = body));
        phone.setOnline(true);
        await waitFor(async () => (await phone.library.summary(sceneId)).syncState === 'synced');
        expect(sent).toEqual({baseVersion: 1, saveId: expect.any(String), objects: [cube(1, {position: [3, 0, 0]})]});
        expect((await onServer()).objects).toContainEqual(sent.objects[0]);
    }),
);

test(
    'a lost reply is no conflict, and an edit made during an upload stays pending',
    withTwoDevices(async ({phone, sceneId, onServer}) => {
        const {scene} = await open(phone, sceneId);
        scene.apply([...move(1, 1), setField(SCENE, 'backdrop', 'dusk')]);
        duringNext(phone, /^PUT/, () => Promise.reject(noConnection()));
        await expect(phone.sync.flush(sceneId)).rejects.toMatchObject({code: 'offline'});

        duringNext(phone, /^PUT/, () => {
            scene.apply([...move(1, 0), setField(SCENE, 'backdrop', undefined)]);
            phone.setOnline(false);
        });
        await phone.sync.push(sceneId);
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'pending', version: 2});

        phone.setOnline(true);
        await phone.sync.flush(sceneId);
        const {version, backdrop, objects} = await onServer();
        expect([version, backdrop, objects]).toEqual([3, undefined, [cube(1), cube(2)]]);
    }),
);

test(
    'a pull reaches the open scene, but never overwrites an edit made while it was on its way',
    withTwoDevices(async ({phone, tablet, sceneId}) => {
        const {scene} = await open(tablet, sceneId);
        await edit(phone, sceneId, move(1, 1));
        await phone.sync.flush(sceneId);
        await tablet.sync.pull();
        await waitFor(() => scene.get(id(1)).position[0] === 1);

        duringNext(tablet, /^GET \/scenes\/./, () => scene.apply([setField(id(1), 'name', 'Mine')]));
        await edit(phone, sceneId, move(1, 2));
        await phone.sync.flush(sceneId);
        await tablet.sync.pull();
        await waitFor(() => scene.get(id(1)).name === 'Mine');
        await expect(tablet.sync.flush(sceneId)).rejects.toMatchObject({code: 'conflict'});
        expect(scene.get(id(1))).toMatchObject({name: 'Mine', position: [1, 0, 0]});
    }),
);

test(
    'a busy or unreachable server is tried again, each time after a longer wait',
    withTwoDevices(async ({server, phone, sceneId}) => {
        const {scene} = await open(phone, sceneId);
        server.switches.refuse = {status: 503, match: /^PUT/};
        scene.apply(move(1, 1));
        await expect(phone.sync.flush(sceneId)).rejects.toMatchObject({status: 503});
        expect((await phone.library.summary(sceneId)).problem).toMatch(/busy/);

        const waits = phone.timers.delays();
        for (const switches of [{offline: true}, {offline: false, refuse: {status: 401}}]) {
            Object.assign(server.switches, switches);
            await phone.timers.fire();
            waits.push(...phone.timers.delays());
        }
        expect(waits.map((wait) => Math.ceil(Math.log2(wait / 500)))).toEqual([1, 2, 3]);

        Object.assign(server.switches, {refuse: null, slow: 20});
        await phone.timers.fire();
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'synced', problem: null});
    }),
);

test(
    'a scene whose asset is refused says which, holds up no other, doesn’t keep sending it, and goes once the file is taken',
    withTwoDevices(async ({server, phone, tablet, sceneId}) => {
        const asset = await phone.assets.importBytes(await makeGlb());
        server.switches.refuse = {status: 413, match: /^POST \/assets/};
        await edit(phone, sceneId, [addRecord('objects', cube(3, {kind: 'model', name: 'Truck', assetId: asset.id}))]);
        await phone.sync.push(sceneId);
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'pending', problem: '“Truck” can’t be uploaded. Unsupported or too large'});
        expect(await phone.sync.flush(await phone.library.create({title: 'Other'}))).toEqual({version: 1});

        const uploads = () => server.requests.filter((line) => line === 'POST /assets').length;
        const before = uploads();
        const {scene} = await phone.library.open(sceneId);
        scene.apply(move(1, 1));
        await phone.sync.pull();
        await phone.timers.fire();
        await phone.sync.pull();
        expect(uploads()).toBe(before);

        server.switches.refuse = null;
        await phone.sync.flush(sceneId);
        expect(server.requests.filter((line) => !line.startsWith('GET')).slice(-2)).toEqual(['POST /assets', `PUT /scenes/${sceneId}`]);
        await tablet.sync.pull();
        await waitFor(async () => (await tablet.assets.list()).length === 1);
    }),
);

test(
    'a scene that lacked a file goes as soon as the file is imported again',
    withTwoDevices(async ({phone, tablet, sceneId}) => {
        const glb = await makeGlb();
        tablet.setOnline(false);
        const {id: assetId} = await tablet.assets.importBytes(glb);
        const {scene} = await open(phone, sceneId);
        scene.apply([addRecord('objects', cube(3, {kind: 'model', assetId}))]);
        await expect(phone.sync.flush(sceneId)).rejects.toThrow('import it again');
        await phone.timers.fire();

        await phone.assets.importBytes(glb);
        scene.apply([addRecord('objects', cube(4, {kind: 'model', assetId}))]);
        await waitFor(() => phone.timers.delays().length > 0);
        await phone.timers.fire();
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'synced', problem: null});
    }),
);

test(
    'a full disk is reported, keeps the last good state, and stores the edit once there is room',
    withTwoDevices(async ({phone, sceneId}) => {
        const {scene, save, onError, close} = await open(phone, sceneId);
        const heard = [];
        onError((error) => heard.push(error.code));
        await phone.connection.execute('PRAGMA max_page_count = 1');
        scene.apply([...move(1, 1), addRecord('objects', cube(3, {notes: 'long '.repeat(20000)}))]);
        await expect(save()).rejects.toMatchObject({code: 'diskFull'});
        await close();
        expect(heard).toEqual(['diskFull']);
        expect(await phone.library.unsent()).toMatchObject([{syncState: 'pending', problem: expect.stringContaining('out of space')}]);
        expect(await phone.store.record(sceneId, id(1))).toEqual(cube(1));

        await phone.connection.execute('PRAGMA max_page_count = 100000');
        await phone.timers.fire();
        expect((await phone.store.record(sceneId, id(1))).position).toEqual([1, 0, 0]);
        await phone.sync.flush(sceneId);
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'synced', problem: null});
    }),
);

test(
    'a scene that isn’t on the device can be renamed, duplicated and deleted offline',
    withTwoDevices(async ({phone, tablet, user, onServer}) => {
        const made = [];
        for (const title of ['Café', 'Old']) {
            made.push(await phone.library.create({title, entries: [{collection: 'objects', record: cube(7)}], thumbnail: await makeJpeg()}));
            await phone.sync.flush(made[made.length - 1]);
        }
        await tablet.sync.pull();
        await waitFor(() => tablet.files.paths().length === 2);
        tablet.setOnline(false);
        await expect(tablet.library.open(made[0])).rejects.toThrow('isn’t on this device');
        await tablet.library.rename(made[0], ' Café 🌙 ');
        const copy = await tablet.library.duplicate(made[0]);
        await tablet.library.remove(made[1]);
        expect((await tablet.library.list({search: 'CAFE', sort: 'title'})).map(({title}) => title)).toEqual(['Café 🌙', 'Café 🌙 copy']);

        tablet.setOnline(true);
        await waitFor(async () => (await tablet.library.unsent()).length === 0);
        expect(await onServer(made[0])).toMatchObject({title: 'Café 🌙', objects: [cube(7)]});
        expect(await onServer(copy)).toMatchObject({title: 'Café 🌙 copy', objects: [cube(7)], thumbnailKey: expect.any(String)});
        expect((await user.get(`/scenes/${made[1]}`)).status).toBe(404);

        const {thumbnail} = await phone.library.summary(made[1]);
        await phone.sync.pull();
        await waitFor(async () => !(await phone.files.exists(thumbnail)));
    }),
);

test(
    'while a live session writes the scene, its saves pause, the echoes move its base, and no version is restored over it',
    withTwoDevices(async ({phone, user, sceneId, onServer}) => {
        const {scene} = await open(phone, sceneId);
        const paused = await phone.sync.pause(sceneId);
        const {changes} = scene.apply(move(1, 1));
        scene.apply(move(2, 2));
        await phone.sync.flush(sceneId);
        const {version} = await user.must.put(`/scenes/${sceneId}`, {baseVersion: 1, saveId: id(99), objects: [changes[0].after]});
        await paused.advance({version, changes});
        await expect(phone.history.restore(sceneId, {entries: await phone.history.read(sceneId, 1)})).rejects.toThrow('End the live session');

        let sent;
        duringNext(phone, /^PUT/, ({body}) => (sent = body));
        await paused.resume();
        expect(sent).toMatchObject({baseVersion: 2, objects: [{id: id(2)}]});
        expect((await onServer()).objects.map(({position}) => position[0])).toEqual([1, 2]);
    }),
);

test(
    'what a script notes makes no scene pending, and goes with the user’s next edit',
    withTwoDevices(async ({phone, sceneId, onServer}) => {
        const {scene} = await open(phone, sceneId);
        scene.apply([setField(id(2), 'lastError', 'Too slow')], {source: 'script'});
        expect(await phone.sync.flush(sceneId)).toEqual({version: 1});
        scene.apply(move(1, 1));
        await phone.sync.flush(sceneId);
        expect((await onServer()).objects[1].lastError).toBe('Too slow');
    }),
);

test(
    'a save that the account has no room for stays on the device, and says why',
    withTwoDevices(async ({phone, sceneId, onServer}) => {
        const full = {ok: false, status: 413, body: {error: {code: 'storage_full', message: 'Your account is full.'}}};
        Object.assign(phone, {cacheLimit: 0, carry: ({method, send}) => (method === 'PUT' ? full : send())});
        await edit(phone, sceneId, move(1, 3));
        await phone.sync.push(sceneId);
        await phone.cache.clear();
        expect(await phone.library.summary(sceneId)).toMatchObject({syncState: 'pending', problem: 'Saved on this device only. Your account is full.'});

        phone.carry = ({send}) => send();
        await phone.restart();
        await phone.sync.pull();
        await waitFor(async () => (await onServer()).objects[0].position[0] === 3);
    }),
);

test(
    'a clock that runs ahead doesn’t keep a synced scene at the top',
    withTwoDevices(async ({phone, sceneId}) => {
        await phone.store.update(sceneId, {editedAt: Date.now() * 2});
        await phone.sync.pull();
        expect((await phone.library.summary(sceneId)).editedAt).toBeLessThanOrEqual(Date.now());
    }),
);

test(
    'of many scenes, only the newest and those that the Library shows get their pictures',
    withTwoDevices(async ({phone}) => {
        const [thumbnail, at] = [await makeJpeg(), (number) => new Date(number * 1000).toISOString()];
        const scenes = Array.from({length: 200}, (_, n) => ({
            id: id(n),
            title: `Scene ${n}`,
            version: 1,
            deleted: false,
            thumbnailKey: 'key',
            createdAt: at(n),
            updatedAt: at(n),
        }));
        phone.carry = ({path}) => ({ok: true, body: path === '/scenes' ? {scenes, cursor: '999'} : thumbnail});
        const pictured = async (number) => Boolean((await phone.library.summary(id(number))).thumbnail);
        await phone.sync.pull();
        await phone.library.list({search: 'Scene 50', sort: 'title'});
        await waitFor(() => pictured(50));
        expect([await pictured(199), await pictured(51)]).toEqual([true, false]);
    }),
);
