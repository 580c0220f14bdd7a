import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {addRecord, entriesFromWire, removeRecord, setField} from '../../src/core/scene/index.js';
import {accountOf} from '../../test/releases/accounts.js';
import {runAdmin} from '../../test/support/admin.js';
import {addPack} from '../../test/support/catalog.js';
import {makeGlb, makePng} from '../../test/support/fixtures.js';
import {numberedId} from '../../test/support/ids.js';
import {joinAs} from '../../test/support/liveClients.js';
import {makeAnimation} from '../../test/support/mediaFixtures.js';
import {publishScene, reportAsEach} from '../../test/support/publication.js';
import {createRemoteScene} from '../../test/support/remoteScene.js';
import {cube} from '../../test/support/sceneParts.js';
import {noConnection} from '../../test/support/syncDevice.js';
import {waitFor} from '../../test/support/waitFor.js';
import {oneOfEverything} from './everything.js';

const TWO_CUBES = {objects: [cube(1), cube(2)]};

const move = (x) => setField(numberedId(1), 'position', [x, 0, 0]);
const makeThumbnail = async () =>
    sharp(await makePng())
        .jpeg()
        .toBuffer();

/** What the maker does with scenes, on the phone whose services are `app` and on a headset. */
function actionsOf(app, headset) {
    const {library, sync} = app;

    async function create(title, entries = entriesFromWire(TWO_CUBES)) {
        const id = await library.create({title, entries, thumbnail: await makeThumbnail()});
        await Promise.all([sync.push(id), sync.fetchFiles(id)]);
        return id;
    }

    async function edit(id, ...edits) {
        const {scene, close} = await library.open(id);
        scene.apply(edits);
        await close();
        await sync.push(id);
    }

    async function createConflict(title) {
        const id = await create(title);
        const {scene, close} = await library.open(id);
        await sync.pull();
        await sync.flush(id);
        await headset.must.put(`/scenes/${id}`, {baseVersion: 1, saveId: randomUUID(), objects: [cube(2, {name: 'Renamed on the headset'})]});
        scene.apply([move(1)]);
        await close();
        await sync.push(id);
        return id;
    }

    return {create, edit, createConflict};
}

async function makeHistory(app, {create, edit, createConflict}) {
    const id = await createConflict('With History');
    await app.conflicts.resolve(id, {choice: 'keepOther', version: 2});
    await edit(id, removeRecord(numberedId(2)));
    await app.history.restore(id, {entries: await app.history.read(id, '1')});
    await app.sync.flush(id);

    const deleted = await create('Recently deleted');
    await app.library.remove(deleted);
    await app.sync.push(deleted);
}

async function share(server, app, maker, sceneId) {
    const [author, moderator, ...readers] = await Promise.all(
        ['Author', 'Moderator', 'Reader 1', 'Reader 2', 'Reader 3'].map((role) => server.signUp(accountOf(role))),
    );
    await runAdmin(server, 'grant', moderator.email, 'moderator');
    const listing = {description: 'One of each.', tags: ['sample', 'café'], visibility: 'public'};
    const original = await app.ports.api.post('/publications', {sceneId, title: 'Everything', ...listing});

    const remixId = randomUUID();
    await author.must.post(`/publications/${original.id}/remix`, {sceneId: remixId});
    const {id: assetId} = await author.must.upload(await makeGlb({color: [20, 120, 110]}));
    await author.must.put(`/scenes/${remixId}`, {baseVersion: 1, saveId: randomUUID(), objects: [cube(1, {kind: 'model', assetId})]});
    const remix = await author.must.post('/publications', {sceneId: remixId, title: 'Remix', ...listing, allowRemix: false});
    const withdrawn = await publishScene(author, {title: 'Withdrawn', visibility: 'link'}, TWO_CUBES);
    const hidden = await publishScene(author, {title: 'Hidden'}, TWO_CUBES);

    for (const {id} of [withdrawn, remix]) {
        await app.collection.collect(await app.collection.look(id));
    }
    await app.collection.keepOffline(remix.id, true);
    await waitFor(() => app.collection.list().every(({savedKey}) => savedKey));
    await author.must.delete(withdrawn.path);
    await app.collection.refresh();

    await reportAsEach([maker, moderator, ...readers], hidden);
    await reportAsEach([readers[0]], remix, 'copyright');
    await moderator.must.put(`/blocks/${author.id}`);
}

async function leaveSessionOpen(server, app, sceneId) {
    const {scene} = await app.library.open(sceneId);
    const host = await app.hosting.start(sceneId, scene);
    const guest = await joinAs(await server.signIn(accountOf('Author')), host.code, () => server.url);
    guest.scene.apply([move(4)]);
    await waitFor(async () => (await app.library.summary(sceneId)).version === 2);
    [guest, host].forEach((session) => session.close());
}

/** Each way in which work can be waiting on a phone. */
async function leaveWorkUnsent(phone, app, headset, {create, edit, createConflict}) {
    await createConflict('In conflict');
    const merged = await createConflict('Merged offline');
    const [edited, deleted, frozen] = [await create('Unsent edit'), await create('Deleted offline'), await create('Frozen save')];
    const elsewhere = await createRemoteScene(headset, {title: 'From the headset', ...TWO_CUBES});
    await app.sync.pull();

    // The server takes this save, and the phone never hears.
    phone.carry = async ({method, send}) => {
        const answer = await send();
        return method === 'put' ? Promise.reject(noConnection()) : answer;
    };
    await edit(frozen, move(2));
    phone.setOnline(false);
    await edit(frozen, setField(numberedId(1), 'name', 'Renamed after the save'));

    const {id: assetId} = await app.assets.importBytes(await makePng({color: [246, 178, 52]}));
    await edit(edited, move(3), removeRecord(numberedId(2)), addRecord('objects', cube(3, {kind: 'image', assetId})));
    await app.conflicts.resolve(merged, {choice: 'merge', version: 2});
    await app.library.remove(deleted);
    await app.library.duplicate(elsewhere.id);
    await app.library.rename(elsewhere.id, 'Renamed offline');
    await create('Never synced');
}

/** Uses an empty server and a new phone until they hold every kind of record and state that can be stored. */
export async function fillStorage(server, phone) {
    const headset = await server.signUp({...accountOf('Maker'), device: {kind: 'headset', name: 'Headset'}});
    const app = await phone.signIn(headset);
    const actions = actionsOf(app, headset);

    const entries = await oneOfEverything(app);
    const sceneId = await actions.create('Everything', entries);
    await app.library.keepOffline(sceneId, true);
    await app.assets.download(await app.repositories.scenes.assetIds(sceneId));

    await makeHistory(app, actions);
    await share(server, app, headset, sceneId);
    await addPack(
        server,
        {name: 'Pack', credit: 'Scenelark', items: [{file: 'colours.gif', title: 'Colours', tags: ['sample']}]},
        {'colours.gif': await makeAnimation()},
    );
    await leaveSessionOpen(server, app, await actions.create('In a session'));
    await leaveWorkUnsent(phone, app, headset, actions);
    return {app, everything: {entries: await app.repositories.scenes.entries(sceneId), thumbnail: await makeThumbnail()}};
}
