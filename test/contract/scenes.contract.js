import {createHash, randomUUID} from 'node:crypto';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {makeJpeg, makePng} from '../support/fixtures.js';
import {numberedId as id} from '../support/ids.js';
import {createRemoteScene} from '../support/remoteScene.js';
import {cube, sketch, stroke} from '../support/sceneParts.js';

const sorted = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
const cubes = (count, first = 1) => Array.from({length: count}, (_, index) => cube(first + index));

export const describeContract = (server) =>
    describe('scenes', () => {
        let ann;
        beforeAll(async () => {
            ann = await server.signUp({device: {kind: 'headset', name: 'Studio headset'}});
        });

        test('a scene comes back as it was sent, with what this version doesn’t know', async () => {
            const content = {
                title: '🌙'.repeat(60),
                mood: {calm: true},
                objects: [cube(1, {aura: 'nul \0 and half a pair \ud83d'}), sketch(2), cube(4, {kind: 'portal'})],
                strokes: [stroke(3, 2)],
                anchors: [{id: id(5), room: 'study'}],
            };
            const answer = await (await createRemoteScene(ann, content)).read();
            expect({...answer, objects: sorted(answer.objects)}).toMatchObject({...content, version: 1, full: true, scripts: [], steps: [], rules: []});
            expect(answer.updatedBy).toMatchObject({kind: 'headset', name: 'Studio headset'});
        });

        test('a delta holds only what changed, and what was removed', async () => {
            const scene = await createRemoteScene(ann, {backdrop: 'dusk', floor: false, objects: [cube(1), cube(2), sketch(3)], strokes: [stroke(4, 3)]});
            await scene.save({objects: [cube(1, {position: [1, 0, 0]}), cube(5)]});
            await scene.save({removed: [id(3), id(5), 'scene.backdrop']});
            const delta = await scene.read({sinceVersion: 1});
            expect(delta).toMatchObject({version: 3, title: 'Desk', floor: false, objects: [{id: id(1), position: [1, 0, 0]}], strokes: []});
            expect([delta.removed.sort(), delta.full, delta.backdrop]).toEqual([[id(3), id(4)], undefined, undefined]);
            expect(await scene.read({sinceVersion: 3})).toMatchObject({objects: [], removed: []});
            expect((await scene.read({sinceVersion: 9})).full).toBe(true);
        });

        test('a repeated save gets its first answer, and an old base gets 409', async () => {
            const scene = await createRemoteScene(ann);
            const save = {baseVersion: 1, saveId: randomUUID(), objects: [cube(1)]};
            const twins = await Promise.all([scene.put(save), scene.put(save)]);
            await scene.save({title: 'Later'});
            expect([...twins, await scene.put(save)].map(({body}) => body)).toEqual(Array(3).fill({version: 2}));
            expect((await scene.put({...save, title: 'Another body'})).status).toBe(400);
            expect(await scene.put({baseVersion: 2, title: 'Stale'})).toMatchObject({status: 409, body: {version: 3, error: {code: 'conflict'}}});
            expect((await scene.read()).title).toBe('Later');
        });

        test('of saves that race on one base, one wins', async () => {
            const scene = await createRemoteScene(ann);
            const answers = await Promise.all(cubes(12).map((object) => scene.put({baseVersion: 1, objects: [object]})));
            expect(answers.map(({status}) => status).sort()).toEqual([200, ...Array(11).fill(409)]);
            expect((await scene.read()).objects).toHaveLength(1);
        });

        test('assets come before the scene that names them', async () => {
            const png = await makePng({width: 9, height: 9});
            const assetId = assetIdOf(createHash('sha256').update(png).digest('hex'));
            const scene = await createRemoteScene(ann);
            const save = {baseVersion: 1, saveId: randomUUID(), objects: [cube(1, {kind: 'image', assetId})]};
            expect(await scene.put(save)).toMatchObject({status: 422, body: {missingAssets: [assetId]}});
            await ann.must.upload(png);
            expect((await scene.put(save)).body).toEqual({version: 2});
            expect((await scene.read()).assets).toEqual([{id: assetId, type: 'png', bytes: png.length}]);
        });

        test.each([
            ['an empty title', {title: ' '}],
            ['a title of 61 emoji', {title: '🌙'.repeat(61)}],
            ['a position that isn’t three numbers', {objects: [cube(9, {position: [0, 'up', 0]})]}],
            ['a mass out of range', {objects: [cube(9, {physics: {body: 'dynamic', mass: 5000}})]}],
            ['a stroke without its sketch', {strokes: [stroke(9, 8)]}],
            ['an attachment loop through untouched objects', {objects: [cube(1, {parentId: id(3)})]}],
            ['an id that another collection has', {rules: [{id: id(1), when: {type: 'start'}}]}],
            ['a field whose name would stop records from being compared', {objects: [cube(9, {aura: {valueOf: 1}})]}],
            ['one record twice', {objects: [cube(9), cube(9)]}],
            ['the scene’s own record removed', {removed: ['scene']}],
            ['the 301st object', {objects: cubes(298, 10)}],
            ['no saveId', {saveId: undefined}],
        ])('%s is refused, and nothing of that save is kept', async (_what, body) => {
            const scene = await createRemoteScene(ann, {objects: [cube(1), cube(2, {parentId: id(1)}), cube(3, {parentId: id(2)})]});
            expect(await scene.put({baseVersion: 1, floor: false, ...body})).toMatchObject({status: 400, body: {error: {message: expect.any(String)}}});
            const {version, floor, objects} = await scene.read();
            expect([version, floor, objects.length]).toEqual([1, undefined, 3]);
        });

        test('the list gives what changed since its cursor, deletions and pictures included', async () => {
            const {cursor: since} = await ann.must.get('/scenes');
            const [kept, dropped] = [await createRemoteScene(ann), await createRemoteScene(ann)];
            const first = await ann.must.get('/scenes', {query: {since}});
            expect(first).toMatchObject({scenes: [{id: kept.id, title: 'Desk', version: 1, deleted: false}, {id: dropped.id}], hasMore: false});
            expect(await ann.must.get('/scenes', {query: {since: first.cursor}})).toEqual({scenes: [], cursor: first.cursor, hasMore: false});

            expect((await ann.get(`${kept.path}/thumbnail`)).status).toBe(404);
            expect((await ann.put(`${kept.path}/thumbnail`, Buffer.from('not a picture'))).status).toBe(415);
            const {thumbnailKey} = await ann.must.put(`${kept.path}/thumbnail`, await makeJpeg());
            await dropped.remove();
            expect((await ann.must.get('/scenes', {query: {since: first.cursor}})).scenes).toMatchObject([
                {id: kept.id, version: 1, thumbnailKey},
                {id: dropped.id, version: 2, deleted: true},
            ]);
            expect((await ann.get(`${kept.path}/thumbnail`)).headers['content-type']).toBe('image/jpeg');
            expect((await ann.get('/scenes', {query: {since: 'yesterday'}})).status).toBe(400);
        });

        test('a deletion needs the present version, and a save on top of it brings the scene back', async () => {
            const scene = await createRemoteScene(ann, {objects: [cube(1)]});
            const remove = (baseVersion) => ann.delete(scene.path, undefined, {query: {baseVersion}});
            await scene.save({objects: [cube(2)]});
            expect((await remove(1)).status).toBe(409);
            expect([(await remove(2)).body, (await remove(2)).body]).toEqual([{version: 3}, {version: 3}]);
            expect((await ann.get(scene.path)).status).toBe(404);
            expect((await ann.must.get('/deleted-scenes')).scenes).toContainEqual(expect.objectContaining({id: scene.id}));
            expect(await scene.put({baseVersion: 2, title: 'Edited here'})).toMatchObject({status: 409, body: {version: 3, deleted: true}});
            await scene.save({});
            expect(await scene.read()).toMatchObject({version: 4, deleted: false, objects: {length: 2}});
        });

        test('History holds each version and the side that wasn’t chosen', async () => {
            const scene = await createRemoteScene(ann, {objects: [cube(1)]});
            await scene.save({objects: [cube(1, {position: [2, 0, 0]}), cube(2)]}, {cause: 'merge'});
            const side = {saveId: randomUUID(), baseVersion: 1, title: 'Desk', objects: [cube(3)]};
            await ann.must.post(`${scene.path}/history`, side);
            await ann.must.post(`${scene.path}/history`, side);
            expect(await scene.history()).toMatchObject({
                scene: {version: 2},
                cursor: null,
                items: [
                    {id: side.saveId, cause: 'notChosen', changes: {lines: ['Added Cube 3', 'Removed Cube 1']}},
                    {id: '2', cause: 'merge', objectCount: 2, device: {name: 'Studio headset'}, changes: {lines: ['Added Cube 2', 'Moved Cube 1'], more: 0}},
                    {id: '1', cause: null},
                ],
            });
            expect((await ann.must.get(`${scene.path}/history/1`)).objects).toEqual([cube(1)]);
            expect((await ann.must.get(`${scene.path}/history/${side.saveId}`)).objects).toEqual([cube(3)]);
            expect((await ann.get(`${scene.path}/history/3`)).status).toBe(404);
        });

        test('clearing History erases a deleted scene, and refuses a save that was built on it', async () => {
            const owner = await server.signUp();
            const scene = await createRemoteScene(owner, {objects: [cube(1)]});
            const {version} = await scene.remove();
            const before = await owner.must.get('/account/storage');
            expect((await owner.must.delete('/account/history')).sceneBytes).toBeLessThan(before.sceneBytes);
            expect((await owner.must.get('/deleted-scenes')).scenes).toEqual([]);
            expect((await scene.put({baseVersion: version, objects: [cube(2)]})).status).toBe(409);
            expect(await scene.read({includeDeleted: true, sinceVersion: 1})).toMatchObject({deleted: true, full: true, objects: []});
        });

        test('no one else can see or change a scene', async () => {
            const [{path, read}, bob] = await Promise.all([createRemoteScene(ann), server.signUp()]);
            const save = (baseVersion) => ({baseVersion, saveId: randomUUID(), title: 'Taken'});
            const calls = [
                ['GET', `${path}?includeDeleted=true`],
                ['PUT', path, save(0)],
                ['PUT', path, save(1)],
                ['DELETE', `${path}?baseVersion=1`],
                ['GET', `${path}/thumbnail`],
                ['PUT', `${path}/thumbnail`, await makeJpeg()],
                ['GET', `${path}/history`],
                ['GET', `${path}/history/1`],
                ['POST', `${path}/history`, save(1)],
            ];
            const statusesFor = (client) => Promise.all(calls.map(async (call) => (await client.request(...call)).status));
            expect(await statusesFor(bob)).toEqual(calls.map(() => 404));
            expect(await statusesFor(server.anonymous)).toEqual(calls.map(() => 401));
            expect([(await bob.must.get('/scenes')).scenes, (await bob.must.get('/deleted-scenes')).scenes]).toEqual([[], []]);
            expect(await read()).toMatchObject({title: 'Desk', version: 1});
        });
    });
