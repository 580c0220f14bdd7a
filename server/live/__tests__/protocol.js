import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {makePng} from '../../../test/support/fixtures.js';
import {numberedId} from '../../../test/support/ids.js';
import {cube, sketch, stroke} from '../../../test/support/sceneParts.js';
import {waitFor} from '../../../test/support/waitFor.js';
import {connectionOptions} from '../../db/connect.js';

export const move = (number, x, more) => ({type: 'edit', objectId: numberedId(number), field: 'position', value: [x, 0, 0], ...more});
const add = (record, collection = 'objects') => ({type: 'add', collection, record});

export const describeProtocol = (world) =>
    describe('the socket', () => {
        test('the last edit in the server’s order wins on both processes, whatever the clocks say, and History has the scene as it was', async () => {
            const {scene, enter} = await world.start({objects: [cube(1)]});
            const host = await enter(world.host);
            const guest = await enter(world.guests[0], {on: world.sibling});
            host.send(move(1, 1, {ts: 9e12}));
            const first = await guest.next('edit');
            guest.send([move(1, 2, {ts: 1}), move(1, 2, {ts: 0})]);

            for (const client of [host, guest]) {
                expect(await client.next('edit', ({ts}) => ts === 0)).toEqual(move(1, 2, {ts: 0, by: world.guests[0].id, seq: first.seq + 2}));
            }
            expect((await scene.read()).objects).toEqual([cube(1, {position: [2, 0, 0]})]);
            const {items} = await scene.history();
            expect([items[0].cause, items.at(-1).cause]).toEqual(['session', null]);
            expect((await world.host.must.get(`${scene.path}/history/1`)).objects).toEqual([cube(1)]);
        });

        test('a long stroke in progress crosses processes unstored, and its end follows its stored edit', async () => {
            const {scene, enter} = await world.start({objects: [sketch(1)]});
            const host = await enter(world.host);
            const guest = await enter(world.guests[0], {on: world.sibling});
            const edits = [add(stroke(2, 1, {points: Array.from({length: 3000}, () => [0.125, 0.25, 0.5]), note: '🖌️'}), 'strokes')];
            guest.send({type: 'preview', edits});
            expect(await host.next('preview')).toEqual({type: 'preview', edits, by: world.guests[0].id});
            expect(await scene.read()).toMatchObject({version: 1, strokes: []});

            guest.send([...edits, {type: 'preview', edits: []}]);
            await host.next('preview');
            expect(host.events.slice(-3).map(({type}) => type)).toEqual(['add', 'saved', 'preview']);

            host.send({type: 'remove', objectId: numberedId(1)});
            await guest.next('remove', ({objectId}) => objectId === numberedId(2));
        });

        test('a change that is sent again after a drop is stored once, and the client catches up by a delta', async () => {
            const {scene, enter} = await world.start();
            const clientId = randomUUID();
            const host = await enter(world.host);
            const before = await enter(world.guests[0], {clientId});
            before.send({type: 'change', id: 1, edits: [move(1, 1)]});
            await host.next('saved');
            host.send(move(1, 2));
            await host.next('saved');

            const after = await enter(world.guests[0], {clientId, sinceVersion: 1, on: world.sibling});
            expect(after.welcome).toMatchObject({you: {lastChange: 1}, scene: {objects: [cube(1, {position: [2, 0, 0]})], removed: []}});
            expect(after.welcome.participants).toHaveLength(2);
            after.send([
                {type: 'change', id: 1, edits: [move(1, 1)]},
                {type: 'change', id: 2, edits: [move(2, 5), move(404, 1)]},
            ]);
            await Promise.all([after.next('saved'), before.closed]);
            expect((await scene.read()).objects.map(({position}) => position[0]).sort()).toEqual([2, 5]);
        });

        test('a client that comes back is told of a refusal that it may have missed', async () => {
            const {enter} = await world.start();
            const clientId = randomUUID();
            const before = await enter(world.guests[0], {clientId});
            before.send([1e9, 1].map((x, index) => ({type: 'change', id: index + 1, edits: [move(1, x)]})));
            await before.next('saved');
            expect((await enter(world.guests[0], {clientId})).welcome.you).toMatchObject({lastChange: 2, lastRefusal: {id: 1, error: {code: 'invalid'}}});
        });

        test('a save from another of the host’s devices reaches the participants', async () => {
            const {scene, enter} = await world.start();
            const guest = await enter(world.guests[0]);
            await scene.save({objects: [cube(3)], removed: [numberedId(2)]});
            guest.send(move(3, 1));
            await guest.next('edit');
            expect(await guest.next('add', ({collection}) => collection === 'objects')).toMatchObject({record: cube(3)});
            expect(await guest.next('remove')).toMatchObject({objectId: numberedId(2)});

            // Also while no one is editing.
            await world.host.must.put(scene.path, {baseVersion: (await scene.read()).version, saveId: randomUUID(), removed: [numberedId(3)]});
            expect(await guest.next('remove')).toMatchObject({objectId: numberedId(3)});
        });

        test('an id names the same record in either case', async () => {
            const [lower, upper] = [cube(1, {id: 'aaaaaaaa-0000-4000-8000-000000000001'}), cube(2, {id: 'BBBBBBBB-0000-4000-8000-000000000002'})];
            const assetId = (await world.host.must.upload(await makePng())).id;
            const {scene, enter} = await world.start({objects: [lower, upper]});
            const client = await enter(world.host);
            client.send([
                add({...lower, id: lower.id.toUpperCase(), name: 'Renamed'}),
                {type: 'edit', objectId: upper.id.toLowerCase(), field: 'parentId', value: lower.id.toUpperCase()},
                {type: 'edit', objectId: upper.id, field: 'assetId', value: assetId.toUpperCase()},
            ]);
            await client.next('edit', ({field}) => field === 'assetId');
            expect(new Set((await scene.read()).objects)).toEqual(
                new Set([
                    {...lower, name: 'Renamed'},
                    {...upper, parentId: lower.id, assetId},
                ]),
            );
            expect((await client.next('add')).record.id).toBe(lower.id);
        });

        test('End and an edit that wait for the session together don’t deadlock', async () => {
            const {code, path, enter} = await world.start();
            const guest = await enter(world.guests[0]);
            const blocked = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%sessions%'";
            const holder = new pg.Client(connectionOptions(world.server.databaseUrl));
            world.keep({close: () => holder.end()});
            await holder.connect();
            await holder.query('BEGIN');
            await holder.query('SELECT id FROM sessions WHERE code = $1 FOR UPDATE', [code]);
            const whenWaiting = (count) => waitFor(async () => (await world.server.sql(blocked)).length === count);
            const ended = world.host.delete(path);
            await whenWaiting(1);
            guest.send(move(1, 1));
            await whenWaiting(2);
            await holder.query('COMMIT');
            expect((await ended).ok).toBe(true);
            expect((await guest.closed).reason).toBe('ended');
        });

        test('a process that lost its LISTEN connection catches up when it has it again, and asks for what was only relayed', async () => {
            const {enter} = await world.start();
            const [host, guest] = [await enter(world.host), await enter(world.guests[0], {on: world.sibling})];
            const listeners = "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'scenelark-live'";
            expect(await world.server.sql(`SELECT pg_terminate_backend(pid) ${listeners}`)).toHaveLength(2);
            host.send(move(1, 1));
            await guest.next('edit');
            await Promise.all([host.next('ask'), guest.next('ask')]);
            await waitFor(async () => (await world.server.sql(`SELECT ${listeners} AND state = 'idle' AND query <> ''`)).length === 2);
        });

        test('the server enforces view only, removal and the end', async () => {
            const {scene, path, enter, knock} = await world.start();
            const [ann, bo] = world.guests;
            const other = await enter(bo);
            await (await enter(ann)).close();
            await other.next('leave');
            expect((await bo.put(`${path}/participants/${ann.id}`, {role: 'view'})).status).toBe(404);
            expect((await bo.delete(path)).status).toBe(404);
            expect((await world.host.delete(`${path}/participants/${world.host.id}`)).status).toBe(404);

            await world.host.must.put(`${path}/participants/${ann.id}`, {role: 'view'});
            const viewer = await enter(ann, {on: world.sibling});
            viewer.send([{type: 'preview', edits: [move(1, 1)]}, {type: 'play', round: 'mine'}, move(1, 1), {type: 'ask'}]);
            expect((await viewer.next('refused')).error.code).toBe('view_only');
            await other.next('ask');
            expect(other.events.filter(({type}) => ['preview', 'play', 'edit'].includes(type))).toEqual([]);

            await world.host.must.delete(`${path}/participants/${ann.id}`);
            expect([await viewer.closed, await knock(ann).closed]).toMatchObject([{reason: 'removed'}, {reason: 'removed'}]);

            await world.host.must.delete(path);
            expect([await other.closed, await knock(bo).closed]).toMatchObject([{reason: 'ended'}, {reason: 'ended'}]);
            expect((await scene.read()).version).toBe(1);
        });

        test('a guest reads the scene’s assets only while taking part, and what they import stays with the host', async () => {
            const {
                host,
                guests: [guest],
            } = world;
            const upload = async (user, color) => (await user.must.upload(await makePng({color}))).id;
            const [shown, hidden, brought] = await Promise.all([upload(host, [17, 0, 0]), upload(host, [34, 0, 0]), upload(guest, [51, 0, 0])]);
            const {path, enter} = await world.start({objects: [cube(1, {assetId: shown})]});
            const canRead = (...ids) => Promise.all(ids.map(async (id) => (await guest.get(`${path}/assets/${id}`)).ok));
            const watcher = await enter(host);
            expect(await canRead(shown)).toEqual([false]);

            const client = await enter(guest);
            client.send([add(cube(2, {assetId: hidden})), add(cube(3, {assetId: brought}))]);
            expect(await client.next('refused')).toMatchObject({objectId: numberedId(2), error: {code: 'missing_assets'}});
            await client.next('saved');
            expect(await canRead(shown, hidden, brought)).toEqual([true, false, true]);

            await client.close();
            await watcher.next('leave');
            expect(await canRead(shown)).toEqual([false]);
            expect((await host.get(`/assets/${brought}/display`)).status).toBe(200);
        });

        test('signing out closes that device’s socket, and deleting the scene or the account ends the session', async () => {
            const owner = await world.server.signUp();
            const [one, two] = [await world.start({}, owner), await world.start({}, owner)];
            const device = await world.server.signIn(world.guests[0], {kind: 'headset', name: 'Headset'});
            const clients = [await one.enter(device), await one.enter(world.guests[0]), await two.enter(world.guests[1], {on: world.sibling})];
            await device.must.post('/auth/logout');
            await clients[0].closed;
            await one.scene.remove();
            await owner.must.delete('/account', {password: owner.password});
            expect((await Promise.all(clients.map(({closed}) => closed))).map(({reason}) => reason)).toEqual(['unauthorized', 'ended', 'ended']);
        });
    });
