import {randomUUID} from 'node:crypto';
import {visit} from '../../../test/support/liveClients.js';
import {createRandom} from '../../../test/support/random.js';
import {cube, sketch, stroke} from '../../../test/support/sceneParts.js';
import {waitFor} from '../../../test/support/waitFor.js';
import {createChangeQueue} from '../changeQueue.js';
import {move} from './protocol.js';

const ODD_VALUES = [
    undefined,
    null,
    true,
    -1,
    1e308,
    '',
    'scene',
    'constructor',
    'a\0',
    '\ud800',
    'text',
    [],
    [null],
    {},
    {length: 9},
    {toString: 1},
    cube(1).id,
];
const FIELDS = 'id kind name title order position parentId objectId assetId physics.mass motion textProps points rows source objects version other'.split(' ');
const COLLECTIONS = 'objects objects strokes scripts tracks tables steps rules scene others __proto__'.split(' ');

/** An event of the right shape with the wrong things in it. */
function oddEdit({pick, uuid}) {
    const [objectId, field, value] = [pick([cube(1).id, cube(2).id, cube(3).id, 'scene', 'a\0']), pick(FIELDS), pick(ODD_VALUES)];
    const record = {...pick([cube(1), stroke(3, 2), {}]), id: uuid(), [field]: value};
    return pick([
        {type: 'edit', objectId, field, value},
        {type: 'add', collection: pick(COLLECTIONS), record},
    ]);
}

export const describeGuards = (world) =>
    describe('bad input', () => {
        test('a session holds eight, one place is the host’s, and a dead process’s seat is freed', async () => {
            const {enter, knock} = await world.start();
            const [last, ...seven] = world.guests;
            const clients = await Promise.all(seven.map((guest, index) => enter(guest, {on: index % 2 ? world.server : world.sibling})));
            expect(await knock(last).closed).toEqual({code: 4409, reason: 'full'});
            const host = await enter(world.host);
            expect(host.welcome.participants.map(({color}) => color)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);

            await clients[0].close();
            await host.next('leave');
            const leaveBehind = (age) =>
                world.server.sql('UPDATE session_seats SET socket_id = id, seen_at = now() - $2::interval WHERE id = $1', [clients[0].welcome.you.seatId, age]);
            await leaveBehind('-1 hour');
            expect((await knock(last).closed).reason).toBe('full');
            await leaveBehind('1 minute');
            expect((await enter(last)).welcome.participants).toHaveLength(8);
        });

        test('an expired code says so, and a new start gives another', async () => {
            const {code, scene, knock} = await world.start();
            await world.server.sql("UPDATE sessions SET expires_at = expires_at - interval '12 hours' WHERE code = $1", [code]);
            expect((await knock(world.guests[0]).closed).reason).toBe('expired');
            expect((await world.host.must.post('/sessions', {sceneId: scene.id})).code).not.toBe(code);
        });

        test('guessing is limited, but a guesser can still return to a session that they had joined', async () => {
            const [guesser, known, unknown] = await Promise.all([world.server.signUp(), world.start(), world.start()]);
            await known.enter(guesser);
            const answers = await Promise.all(Array.from({length: 16}, () => visit(world.server.url, 'OOOOOO', guesser).closed));
            expect(answers.map(({reason}) => reason).sort()).toEqual(['rate_limited', ...Array(15).fill('wrong_code')]);
            expect((await unknown.knock(guesser).closed).reason).toBe('rate_limited');
            await known.enter(guesser);
        });

        test('rejoining is limited, and leaves few seats behind', async () => {
            const {code, enter, knock} = await world.start();
            const [guest] = world.guests;
            for (let turn = 1; turn <= 14; turn++) {
                const client = await enter(guest, {clientId: turn % 7 ? randomUUID() : undefined});
                client.send({type: 'change', id: 1, edits: [move(1, turn)]});
                await client.next('saved');
                await client.close();
            }
            const seats = await world.server.sql('SELECT FROM session_seats JOIN sessions s ON s.id = session_id WHERE code = $1', [code]);
            expect(seats.length).toBeLessThan(14);

            await world.server.sql("UPDATE rate_limits SET points = 30, expire = expire + 600000 WHERE key LIKE 'session-joins:%'");
            expect(await knock(guest).closed).toEqual({code: 4428, reason: 'too_often'});
            await enter(world.guests[1]);
        });

        test('edits pass a save’s checks and limits, and a refused one takes no other with it', async () => {
            const {scene, enter} = await world.start({objects: Array.from({length: 300}, (_, index) => cube(index + 1))});
            const client = await enter(world.guests[0]);
            client.send([
                move(1, 1),
                move(1, 1e9),
                move(404, 1),
                {...move(1, 1), field: '__proto__.x'},
                {type: 'add', collection: 'objects', record: cube(301)},
                {type: 'add', collection: 'objects', record: null},
                move(2, 1),
            ]);
            await client.next('edit', ({objectId}) => objectId === cube(2).id);
            expect(client.events.filter(({type}) => type === 'refused').map(({error}) => error.code)).toEqual([
                'invalid',
                'missing',
                'invalid',
                'limit',
                'invalid',
            ]);
            expect((await scene.read()).objects.filter(({position}) => position[0] !== 0)).toHaveLength(2);
        });

        test('each of many odd edits is stored or refused, and the app’s own edits between them are all kept', async () => {
            const random = createRandom(1);
            const {scene, enter, join} = await world.start({objects: [cube(1), sketch(2), cube(4)], strokes: [stroke(3, 2)]});
            const [odd, app] = [await enter(world.guests[0]), await join(world.guests[1])];
            const statuses = new Set();
            app.subscribe(({status}) => statuses.add(status));
            const edits = Array.from({length: 60}, (_, ts) => ({...oddEdit(random), ts}));
            odd.send(edits);
            app.scene.apply([move(4, 7)]);
            await waitFor(() => odd.socket.readyState !== odd.socket.OPEN || odd.events.some(({ts}) => ts === edits.length - 1));
            expect(edits.filter(({ts}) => !odd.events.some((event) => event.ts === ts))).toEqual([]);

            odd.send(move(4, 0, {field: 'name', value: 'Last'}));
            await waitFor(() => app.isSettled() && app.scene.get(cube(4).id).name === 'Last');
            const {objects} = await scene.read();
            expect(objects).toContainEqual(cube(4, {name: 'Last', position: [7, 0, 0]}));
            expect(objects.map(({id}) => app.scene.stored(id))).toEqual(objects);
            expect(statuses).not.toContain('reconnecting');
        });

        test('one client’s backlog doesn’t all come before another’s change', async () => {
            const stored = [];
            const queue = createChangeQueue({store: async (changes) => stored.push(...changes), onStored() {}});
            const [busy, other] = [{}, {peer: {}}];
            const backlog = Array.from({length: 1000}, (_, index) => ({peer: busy, id: index + 1}));
            await Promise.all([...backlog, other].map(queue.add));
            expect(stored.findIndex(({peer}) => peer === other.peer)).toBeLessThan(100);
            expect(stored.filter(({peer}) => peer === busy)).toMatchObject(backlog);
        });

        test.each([
            ['text that isn’t JSON', '{', 4400],
            ['null', 'null', 4400],
            ['an edit without a field', '{"type": "edit", "objectId": "x"}', 4400],
            ['an oversized frame', ' '.repeat(5 * 2 ** 20), 1009],
            ['a flood', JSON.stringify(Array(3000).fill({type: 'ping'})), 4430],
        ])('a client that sends %s is dropped, and the others go on', async (_what, text, code) => {
            const {enter} = await world.start();
            const [host, guest] = [await enter(world.host), await enter(world.guests[0])];
            guest.socket.send(text);
            expect((await guest.closed).code).toBe(code);
            await host.next('leave');
            host.send(move(1, 1));
            await host.next('saved');
        });

        test('a client that doesn’t read is dropped', async () => {
            const {enter} = await world.start();
            const [slow, ...senders] = await Promise.all([world.guests[0], world.host, world.host].map((user) => enter(user)));
            slow.socket.pause();
            for (let round = 0; round < 15; round++) {
                senders.forEach(({send}) => send({type: 'play', round: 'first', state: {message: 'x'.repeat(1e6)}}));
                await Promise.all(senders.map(({next}) => next('play')));
            }
            slow.socket.resume();
            await slow.closed;
            expect((await senders[0].next('leave')).userId).toBe(world.guests[0].id);
        });
    });
