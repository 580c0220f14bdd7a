import {makePng} from '../support/fixtures.js';
import {visit} from '../support/liveClients.js';
import {createRemoteScene} from '../support/remoteScene.js';
import {cube} from '../support/sceneParts.js';

export const describeContract = (server) =>
    describe('live sessions', () => {
        test('a guest joins by code, edits the host’s scene, and is shut out when the host says so', async () => {
            const [ann, bob] = await Promise.all([server.signUp(), server.signUp({displayName: 'Bob'})]);
            const object = cube(1, {assetId: (await ann.must.upload(await makePng())).id});
            const scene = await createRemoteScene(ann, {objects: [object]});
            const session = await ann.must.post('/sessions', {sceneId: scene.id});
            const path = `/sessions/${session.code}`;
            const canRead = async () => (await bob.get(`${path}/assets/${object.assetId}`)).ok;
            expect(session).toMatchObject({
                code: expect.stringMatching(/^[^01OIL]{6}$/),
                hostId: ann.id,
                sceneId: scene.id,
                participants: [ann.id],
                state: 'open',
            });
            expect((await visit(server.url, 'OOOOOO', bob).closed).reason).toBe('wrong_code');
            expect((await visit(server.url, session.code, {accessToken: 'stale'}).closed).reason).toBe('unauthorized');

            const host = visit(server.url, session.code, ann);
            await host.next('welcome');
            const guest = visit(server.url, [...session.code.toLowerCase()].join(' '), bob);
            const welcome = await guest.next('welcome');
            expect(welcome).toMatchObject({scene: {title: 'Desk', objects: [object], strokes: []}, participants: [{role: 'host'}, {role: 'edit'}]});
            expect(await host.next('join')).toMatchObject({userId: bob.id, displayName: 'Bob'});
            expect(await canRead()).toBe(true);

            const edit = {type: 'edit', objectId: object.id, field: 'position', value: [1, 2, 3], ts: 5};
            guest.send(edit);
            for (const client of [host, guest]) {
                expect(await client.next('edit')).toEqual({...edit, by: bob.id, seq: welcome.seq + 1});
            }
            expect((await scene.read()).objects[0].position).toEqual([1, 2, 3]);

            await ann.must.put(`${path}/participants/${bob.id}`, {role: 'view'});
            guest.send(edit);
            expect((await guest.next('refused')).error.code).toBe('view_only');
            await ann.must.delete(`${path}/participants/${bob.id}`);
            expect([(await guest.closed).reason, (await host.next('leave')).userId, await canRead()]).toEqual(['removed', bob.id, false]);
            await ann.must.delete(path);
            expect([(await host.closed).reason, (await ann.must.get(path)).state]).toEqual(['ended', 'ended']);
        });
    });
