import {randomUUID} from 'node:crypto';
import {whenPrepared} from '../../src/core/media/whenPrepared.js';
import {createScene, entriesFromWire} from '../../src/core/scene/index.js';
import {pathOf} from '../../src/core/sketch/strokes.js';
import {makePng} from '../../test/support/fixtures.js';
import {createRemoteScene} from '../../test/support/remoteScene.js';

const text = expect.any(String);
const NULLS = {assetId: null, textProps: null, lightProps: null, url: null, physics: null, motion: null, scriptId: null};
const POSE = {position: [0, 1, 0], rotation: [0, 0, 0, 1]};

const object = (kind, fields) => ({id: randomUUID(), kind, ...POSE, scale: [1, 1, 1], ...NULLS, ...fields});
const strokeOf = ({id}, fields) => ({objectId: id, brush: 'pen', color: '#ff0000', size: 0.01, points: [POSE.position, [1, 1, 1]], ...fields});
const inUpperCase = (value) => JSON.parse(JSON.stringify(value).replace(/"[0-9a-f-]{36}"/g, (id) => id.toUpperCase()));
const reversed = (record) => Object.fromEntries(Object.entries(record).reverse());

/** What a client that shares no code with the app sends, such as a headset's. */
export function describeOtherClient(server) {
    let ann;
    let asset;
    beforeAll(async () => {
        ann = await server.signUp({displayName: '🎨 Ann', device: null});
        asset = await ann.must.upload(await makePng());
    });

    test('a scene in the plain forms is saved, published, collected, deleted and brought back', async () => {
        const sceneId = randomUUID();
        const path = `/scenes/${sceneId.toUpperCase()}`;
        const objects = [
            object('sketch', {physics: {body: 'dynamic', mass: 1, friction: 0.5, bounciness: 0, gravity: true}}),
            object('image', {assetId: asset.id, motion: {samples: [0, 33.3].map((t) => ({t, ...POSE})), loop: true, speed: 1}}),
            object('text', {textProps: {content: 'Hi', font: 'serif', size: 0.1, color: '#ffffff', extrusionDepth: 0.01}}),
            object('light'),
            object('webPanel', {url: 'https://example.test/'}),
            object('portal', {name: null, glow: {on: true}}),
        ].map((record) => ({...record, sceneId}));
        const content = {
            title: '🌙'.repeat(60),
            objects,
            strokes: [strokeOf(objects[0], {id: randomUUID(), packed: null})],
            scripts: [{id: randomUUID(), objectId: objects[0].id, source: '', lastError: null}],
            layers: [{id: 'front'}],
        };
        const asSent = {...content, objects: expect.arrayContaining(objects), steps: [], rules: [], full: true};
        expect(await ann.must.put(path, {baseVersion: 0, saveId: randomUUID(), ...content, steps: null, removed: null})).toEqual({version: 1});
        const read = await ann.must.get(`${path}?sinceVersion=`);
        expect(read).toMatchObject({...asSent, id: sceneId, ownerId: ann.id, thumbnailKey: null, updatedAt: text, version: 1, deleted: false});
        const opened = createScene(entriesFromWire(read));
        expect([opened.get(objects[3].id).lightProps.type, pathOf(opened.all('strokes')[0]).widths.length]).toEqual(['point', 2]);

        expect(asset).toEqual({id: text, ownerId: ann.id, type: 'png', storageKey: text, bytes: expect.any(Number), sourceUrl: null, sha256: text});
        expect(await ann.get(`/assets/${asset.id.toUpperCase()}`, {headers: {range: 'bytes=1-3'}})).toMatchObject({status: 206, body: Buffer.from('PNG')});
        expect(await ann.get(`/assets/${asset.id}`, {headers: {range: 'bytes=99999999-'}})).toMatchObject({status: 416, body: {error: {code: text}}});

        const listing = {sceneId, title: content.title, tags: ['🌙'], visibility: 'public'};
        const publication = await ann.must.post('/publications', {...inUpperCase(listing), description: null});
        expect(publication).toMatchObject({
            ...listing,
            id: text,
            snapshotKey: text,
            description: '',
            collectCount: 0,
            createdAt: text,
            status: 'live',
            url: text,
        });
        const link = `/publications/${publication.id}`;
        expect(await server.anonymous.must.get(`${link}/snapshot`)).toMatchObject(asSent);
        expect((await server.anonymous.get(`${link}/cover`)).headers['content-type']).toBe('image/jpeg');
        expect((await whenPrepared(() => server.anonymous.get(`${link}/assets/${asset.id}`))).status).toBe(200);
        expect(await ann.must.post(`/collect/${publication.id}`)).toEqual({collectCount: 1});
        for (const list of ['/discovery?sort=&q=&cursor=', '/discovery?sort=collected&q=🌙', '/collection']) {
            expect(await ann.must.get(list)).toEqual({items: expect.arrayContaining([expect.objectContaining({id: publication.id})]), cursor: null});
        }
        expect(await ann.must.get('/catalog/search?q=&type=&cursor=')).toMatchObject({items: expect.any(Array)});
        const session = await ann.must.post('/sessions', inUpperCase({sceneId}));
        expect(session).toMatchObject({id: text, code: expect.stringMatching(/^\w{6}$/), hostId: ann.id, sceneId, state: 'open', createdAt: text});

        await ann.must.delete(`${path}?baseVersion=1`);
        const {version, deleted} = (await ann.must.get('/scenes?since=')).scenes.find(({id}) => id === sceneId);
        await ann.must.put(path, {baseVersion: version, saveId: randomUUID(), title: null});
        expect([deleted, await ann.must.get(path), (await ann.get(link)).status]).toMatchObject([true, asSent, 404]);
    });

    test('strokes without ids get them, and aren’t doubled when sent again', async () => {
        const sketch = object('sketch');
        const strokes = [strokeOf(sketch), strokeOf(sketch), strokeOf(sketch, {id: null, size: 0.02})];
        const scene = await createRemoteScene(ann, {objects: [sketch], strokes});
        await scene.save({strokes: [...strokes.map(reversed), strokeOf(sketch, {size: 0.03})]});
        expect((await scene.read()).strokes).toEqual(Array(4).fill(expect.objectContaining({id: text})));
    });

    test('an id in another case names the same record', async () => {
        const [lower, doomed, upper] = [object('sketch'), object('light'), inUpperCase(object('image'))];
        const scene = await createRemoteScene(ann, {objects: [lower, doomed, {...upper, assetId: asset.id.toUpperCase()}]});
        await scene.save(inUpperCase({objects: [{...lower, name: 'Moved'}], strokes: [strokeOf(lower)], removed: [doomed.id]}));
        await scene.save({objects: [{...upper, id: upper.id.toLowerCase(), assetId: asset.id.toUpperCase(), name: 'Turned'}]});
        const {objects, strokes} = await scene.read();
        expect(Object.fromEntries(objects.map(({id, name, assetId}) => [id, [name, assetId]]))).toEqual({
            [lower.id]: ['Moved', null],
            [upper.id]: ['Turned', asset.id],
        });
        expect(strokes).toMatchObject([{objectId: lower.id}]);
    });

    test('a save that is repeated with its fields in another order gets its first answer', async () => {
        const scene = await createRemoteScene(ann);
        const save = {baseVersion: 1, saveId: randomUUID(), objects: [object('light')]};
        await scene.put(save);
        expect((await scene.put({...save, objects: save.objects.map(reversed)})).body).toEqual({version: 2});
        expect((await scene.put({...save, title: 'Another'})).status).toBe(400);
    });

    test('a refusal names the record at fault', async () => {
        const wrong = object('light', {lightProps: {range: 51}});
        const {body} = await (await createRemoteScene(ann)).put({baseVersion: 1, objects: [object('light'), wrong]});
        expect(body).toMatchObject({objectId: wrong.id, error: {field: 'lightProps.range'}});
    });

    test('removing a record that the server never had doesn’t hold up the rest of the save', async () => {
        const scene = await createRemoteScene(ann);
        await scene.save({title: 'Kept', removed: [randomUUID()]});
        expect((await scene.read()).title).toBe('Kept');
    });
}
