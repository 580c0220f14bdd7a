import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import pg from 'pg';
import {connectSession, useSession} from '../../../src/app/store/session.js';
import {MB} from '../../../src/core/limits.js';
import {addRecord} from '../../../src/core/scene/index.js';
import {runAdmin} from '../../../test/support/admin.js';
import {makeGlb, makeJpeg, makePng} from '../../../test/support/fixtures.js';
import {startHeadlessPhone} from '../../../test/support/headlessPhone.js';
import {numberedId as id} from '../../../test/support/ids.js';
import {publishScene} from '../../../test/support/publication.js';
import {createRemoteScene} from '../../../test/support/remoteScene.js';
import {cube} from '../../../test/support/sceneParts.js';
import {startTestServer} from '../../../test/support/server.js';
import {startSyncDevice} from '../../../test/support/syncDevice.js';
import {waitFor} from '../../../test/support/waitFor.js';
import {connectionOptions} from '../../db/connect.js';
import {ROW_BYTES} from '../quota.js';
import {identityOf} from '../../accounts/identity.js';

let server;
let ann;
beforeAll(async () => {
    server = await startTestServer();
});
beforeEach(async () => {
    ann = await server.signUp();
});
afterAll(() => server.stop());

const listSince = (since) => ann.must.get('/scenes', {query: {since}});

test('the cursor can’t pass a save that is slow to commit', async () => {
    const [slow, quick] = [await createRemoteScene(ann), await createRemoteScene(ann)];
    const {cursor} = await listSince();
    await server.sql(`CREATE FUNCTION stall() RETURNS trigger AS 'BEGIN PERFORM pg_advisory_xact_lock(7); RETURN NULL; END' LANGUAGE plpgsql`);
    await server.sql(`CREATE TRIGGER stall AFTER UPDATE ON scenes FOR EACH ROW WHEN (NEW.title = 'Slow') EXECUTE FUNCTION stall()`);
    const blocker = new pg.Client(connectionOptions(server.databaseUrl));
    await blocker.connect();
    await blocker.query('SELECT pg_advisory_lock(7)');
    const blocked = async () => (await server.sql(`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)).length;

    const saves = [slow.save({title: 'Slow'})];
    await waitFor(async () => (await blocked()) === 1);
    let overtook = false;
    saves.push(quick.save({title: 'Quick'}).then(() => (overtook = true)));
    await waitFor(async () => overtook || (await blocked()) === 2);
    const during = await listSince(cursor);
    await blocker.end();
    await Promise.all(saves);

    const seen = [...during.scenes, ...(await listSince(during.cursor)).scenes];
    expect(seen.map(({title}) => title).sort()).toEqual(['Quick', 'Slow']);
});

test('a device gets a long list page by page', async () => {
    await server.sql(
        `INSERT INTO scenes (id, owner_id, title, version, tick) SELECT gen_random_uuid(), $1, 'Scene ' || n, 1, n FROM generate_series(1, 1100) n`,
        [ann.id],
    );
    await server.sql('INSERT INTO scene_clocks VALUES ($1, 1100)', [ann.id]);
    expect(await listSince()).toMatchObject({hasMore: true, scenes: {length: 500}});
    const device = await startSyncDevice(ann);
    await device.sync.pull();
    expect(await device.library.list()).toHaveLength(1100);
    device.stop();
});

test('records total at most 32 MB, counted across saves', async () => {
    const heavy = (number, megabytes) => cube(number, {notes: 'é'.repeat((megabytes * MB) / 2)});
    const scene = await createRemoteScene(ann, {objects: [heavy(1, 31)]});
    const refused = await scene.put({baseVersion: 1, objects: [heavy(2, 1)]});
    expect([refused.status, refused.body.error.code]).toEqual([400, 'limit']);
    expect((await scene.put({baseVersion: 1, objects: [heavy(2, 1)], removed: [id(1)]})).body).toEqual({version: 2});
});

test('assets total at most 500 MB', async () => {
    const objects = [];
    for (const number of [1, 2]) {
        objects.push(cube(number, {assetId: (await ann.must.upload(await makePng({width: 8 * number}))).id}));
    }
    await server.sql('UPDATE assets SET bytes = $2 WHERE owner_id = $1', [ann.id, 300 * MB]);
    const scene = await createRemoteScene(ann, {objects: [objects[0], {...objects[0], id: id(3)}]});
    expect((await scene.put({baseVersion: 1, objects})).body.error.message).toBe('Limit reached: a scene holds 500 MB of files');
});

describe('an account’s room for scenes', () => {
    const used = async () => (await ann.must.get('/account/storage')).sceneBytes;
    const age = () =>
        server.sql(`UPDATE scene_versions v SET created_at = now() - interval '1 hour' FROM scenes WHERE id = scene_id AND owner_id = $1`, [ann.id]);

    test('once full, refuses whatever adds to it, and a device keeps its work until there is room', async () => {
        const [scene, bulky] = [await createRemoteScene(ann, {objects: [cube(1), cube(2)]}), await createRemoteScene(ann, {notes: 'x'.repeat(50000)})];
        const last = {baseVersion: 1, saveId: randomUUID(), title: 'Last'};
        await scene.put(last);
        await server.sql('UPDATE scene_clocks SET stored_bytes = $2 WHERE owner_id = $1', [ann.id, 2048 * MB]);

        const refused = [
            await scene.put({baseVersion: 2, objects: [cube(3)]}),
            await ann.put(`${scene.path}/thumbnail`, await makeJpeg()),
            await ann.post(`${scene.path}/history`, {saveId: randomUUID(), baseVersion: 1, title: 'Set aside'}),
            await ann.post('/publications', {sceneId: scene.id, title: 'Desk', visibility: 'link'}),
        ];
        expect(refused.map(({status, body}) => `${status} ${body.error?.code}`)).toEqual(Array(4).fill('413 storage_full'));
        expect([await used(), (await scene.put(last)).body]).toEqual([2048 * MB, {version: 2}]);
        expect(await scene.save({removed: [id(2)]})).toEqual({version: 3});

        const device = await startSyncDevice(ann);
        const waiting = await device.library.create({title: 'Waiting', entries: [{collection: 'objects', record: cube(1)}]});
        await device.sync.push(waiting);
        expect((await device.library.list()).find((listed) => listed.id === waiting)).toMatchObject({
            syncState: 'pending',
            problem: expect.stringContaining('Your account is full'),
        });
        await bulky.remove();
        await ann.must.delete('/account/history');
        await device.sync.flush(waiting);
        expect((await ann.must.get(`/scenes/${waiting}`)).objects).toEqual([cube(1)]);
        device.stop();
    });

    test('is all given back, but for the row that tells of a deletion', async () => {
        const {scene, again} = await publishScene(ann, {}, {objects: [cube(1, {name: 'Würfel'})]});
        await scene.save({objects: [cube(1), cube(2)]});
        for (const width of [400, 40]) {
            await ann.must.put(`${scene.path}/thumbnail`, await makeJpeg({width}));
            await ann.must.post(`${scene.path}/history`, {saveId: id(9), baseVersion: 1, title: 'Set aside'});
            await again();
        }
        await scene.remove();
        expect((await ann.must.delete('/account/history')).sceneBytes).toBe(ROW_BYTES);
    });

    test('is cleared without touching the scenes, a live session’s History, or anyone else’s', async () => {
        const bob = await server.signUp();
        const [own, live, bobs] = await Promise.all([ann, ann, bob].map((owner) => createRemoteScene(owner, {objects: [cube(1), cube(2)]})));
        await Promise.all([own, live].map((scene) => scene.save({removed: [id(2)]})));
        await Promise.all([bobs.remove(), ann.must.post('/sessions', {sceneId: live.id}), age()]);
        await ann.must.delete('/account/history');
        expect(await Promise.all([own, live, bobs].map(async (scene) => (await scene.history()).items.length))).toEqual([1, 2, 1]);
        expect(await own.read({sinceVersion: 1})).toMatchObject({full: true, objects: [cube(1)]});
    });
});

test('History thins a run of saves, but lists the version before a removal', async () => {
    const scene = await createRemoteScene(ann, {objects: [cube(1), cube(2)]});
    for (let baseVersion = 1; baseVersion < 40; baseVersion++) {
        await scene.put({baseVersion, ...(baseVersion === 7 ? {removed: [id(2)]} : {objects: [cube(1, {position: [baseVersion, 0, 0]})]})});
    }
    const listed = (await scene.history()).items.map(({version}) => version);
    expect(listed).toEqual(expect.arrayContaining([40, 21, 7]));
    expect(listed.length).toBeLessThan(25);
    expect((await ann.must.get(`${scene.path}/history/12`)).objects).toEqual([cube(1, {position: [11, 0, 0]})]);
});

test('after 30 days History lets go, and a device that was away that long still loses nothing', async () => {
    const [aged, deleted] = [await createRemoteScene(ann, {objects: [cube(1), cube(2)]}), await createRemoteScene(ann, {objects: [cube(1)]})];
    const device = await startSyncDevice(ann);
    await device.sync.pull();
    await Promise.all([aged, deleted].map((scene) => device.sync.fetchFiles(scene.id)));
    device.setOnline(false);
    await device.library.rename(deleted.id, 'Still wanted');

    await ann.must.put(`${deleted.path}/thumbnail`, await makeJpeg());
    await ann.must.post(`${aged.path}/history`, {saveId: randomUUID(), baseVersion: 1, title: 'Set aside'});
    await Promise.all([aged.save({removed: [id(2)]}), deleted.remove()]);
    for (const table of ['scene_versions', 'scene_sides']) {
        await server.sql(`UPDATE ${table} SET created_at = now() - interval '31 days' WHERE scene_id = ANY($1)`, [[aged.id, deleted.id]]);
    }
    await aged.save({objects: [cube(3)]});
    await runAdmin(server, 'prune-history');

    expect((await aged.history()).items.map((item) => item.id)).toEqual(['3', '2']);
    expect(await server.sql('SELECT id FROM scene_records WHERE scene_id = $1 OR (scene_id = $2 AND id = $3)', [deleted.id, aged.id, id(2)])).toEqual([]);
    expect((await ann.must.get('/deleted-scenes')).scenes).toEqual([]);
    expect(await readdir(join(server.mediaDir, 'thumbnails', ann.id))).toHaveLength(0);

    expect((await deleted.put({baseVersion: 2, title: 'Without its records'})).status).toBe(409);

    device.setOnline(true);
    await device.sync.pull();
    await Promise.all([aged, deleted].map((scene) => device.sync.push(scene.id)));
    expect((await device.store.entries(aged.id)).map(({record}) => record.id).sort()).toEqual([id(1), id(3), 'scene']);
    await device.conflicts.resolve(deleted.id, {choice: 'keepMine', version: 3});
    await device.sync.flush(deleted.id);
    expect(await deleted.read()).toMatchObject({title: 'Still wanted', objects: [cube(1)]});
    device.stop();
});

test('a side that is set aside brings its file, though the server dropped it while the conflict waited', async () => {
    const scene = await createRemoteScene(ann);
    const device = await startSyncDevice(ann);
    await device.sync.pull();
    const opened = await device.library.open(scene.id);
    await device.sync.pull();
    const model = await makeGlb();
    const asset = await device.assets.importBytes(model, {name: 'box.glb'});
    await device.assets.uploadPending([asset.id]);
    await scene.save({title: 'Other'});
    opened.scene.apply([addRecord('objects', cube(1, {kind: 'model', assetId: asset.id}))]);
    await expect(device.sync.flush(scene.id)).rejects.toMatchObject({code: 'conflict'});
    await server.sql('DELETE FROM assets WHERE owner_id = $1', [ann.id]);

    await device.conflicts.resolve(scene.id, {choice: 'keepOther', version: 2});
    await device.sync.flush(scene.id);
    expect(await ann.must.get(`/assets/${asset.id}`)).toEqual(model);
    device.stop();
});

test('after the server goes back to a backup, a device brings back what it had synced since', async () => {
    const [same, changed, unopened] = await Promise.all(['Same', 'Changed', 'Unopened'].map((title) => createRemoteScene(ann, {title, objects: [cube(1)]})));
    const tables = ['scenes', 'scene_records', 'scene_versions'];
    const ownedBy = (table) => (table === 'scenes' ? `owner_id = '${ann.id}'` : 'scene_id IN (SELECT id FROM kept_scenes)');
    await server.sql(tables.map((table) => `CREATE TABLE kept_${table} AS SELECT * FROM ${table} WHERE ${ownedBy(table)}`).join(';'));

    const device = await startSyncDevice(ann);
    await device.sync.pull();
    await Promise.all([same, changed].map((scene) => device.sync.fetchFiles(scene.id)));
    await device.library.rename(changed.id, 'Mine');
    const newer = await device.library.create({title: 'Newer', entries: [{collection: 'objects', record: cube(2)}]});
    const syncAll = () => device.sync.pull().then(() => Promise.all([same.id, changed.id, unopened.id, newer].map(device.sync.push)));
    await syncAll();

    await server.sql([`DELETE FROM scenes WHERE ${ownedBy('scenes')}`, ...tables.map((table) => `INSERT INTO ${table} TABLE kept_${table}`)].join(';'));
    await runAdmin(server, 'after-restore');
    // The same version number as the device's, with other content.
    expect(await changed.save({objects: [cube(3)]})).toEqual({version: 2});
    await syncAll();

    const states = Object.fromEntries((await device.library.list()).map(({title, syncState}) => [title, syncState]));
    expect(states).toEqual({Same: 'synced', Unopened: 'synced', Newer: 'synced', Mine: 'conflict'});
    expect([(await same.read()).version, (await ann.must.get(`/scenes/${newer}`)).objects]).toEqual([1, [cube(2)]]);
    await device.conflicts.resolve(changed.id, {choice: 'merge', version: 2});
    await syncAll();
    expect(await changed.read()).toMatchObject({version: 3, title: 'Mine', objects: {length: 2}});
    device.stop();
});

test('an account that the backup lacks gets its device’s scenes back by signing up again, and a deleted one doesn’t', async () => {
    const deleted = identityOf({recoveryKey: 'a'.repeat(64), createdAt: '2020-01-01T00:00:00Z'});
    const phone = await startHeadlessPhone(server.url);
    const before = await phone.signIn(ann);
    const disconnect = connectSession(phone.ports);
    const sceneId = await before.library.create({title: 'Late', entries: [{collection: 'objects', record: cube(1)}]});
    await before.sync.flush(sceneId);
    await server.sql('DELETE FROM users WHERE id = $1', [ann.id]);
    await runAdmin(server, 'after-restore');
    await useSession.getState().refreshUser();
    await before.close();
    const stranger = await server.signUp({formerAccount: {...ann.user, recoveryKey: 'b'.repeat(64)}});
    expect(stranger.id).not.toBe(ann.id);

    await useSession.getState().signUp({email: ann.email, password: ann.password, displayName: 'Ann'});
    const after = await phone.resume();
    await after.sync.pull();
    await after.sync.flush(sceneId);
    expect((await phone.ports.api.get(`/scenes/${sceneId}`)).objects).toEqual([cube(1)]);
    disconnect();
    await phone.stop();
    for (const formerAccount of [ann.user, deleted, {...deleted, createdAt: ann.user.createdAt}]) {
        expect((await server.signUp({formerAccount})).id).not.toBe(formerAccount.id);
    }
});
