import {setTimeout as sleep} from 'node:timers/promises';
import {AppError} from '../../../src/core/errors.js';
import {addRecord, createUndoHistory, entriesFromWire, removeRecord, setField} from '../../../src/core/scene/index.js';
import {byId, changesBetween} from '../../../src/core/sync/changes.js';
import {createRandom} from '../../../test/support/random.js';
import {cube, sketch, stroke} from '../../../test/support/sceneParts.js';
import {waitFor} from '../../../test/support/waitFor.js';

const SEED = Number(process.env.LIVE_SEED ?? 1);
const TURNS = 150;

function randomEdits(scene, random) {
    const anyObject = () => random.pick(scene.all('objects'))?.id ?? random.uuid();
    return random.pick([
        () => [setField(anyObject(), 'position', [random.int(-9, 9), 0, 0]), setField(anyObject(), 'name', `Name ${random.int(0, 99)}`)],
        () => [setField(anyObject(), 'physics.mass', random.int(1, 9))],
        () => [setField(anyObject(), 'physics', undefined)],
        () => [setField(anyObject(), 'parentId', anyObject())],
        () => [setField('scene', 'title', `Title ${random.int(0, 99)}`)],
        () => [addRecord('objects', sketch(1, {id: random.uuid()}))],
        () => [addRecord('strokes', stroke(1, 1, {id: random.uuid(), objectId: anyObject()}))],
        () => [removeRecord(anyObject())],
    ])();
}

export const describeCrowd = (world) =>
    test(`eight clients on two processes end equal to the stored scene, through drops, restarts, database cuts and wrong clocks (seed ${SEED})`, async () => {
        const random = createRandom(SEED);
        const {scene, join} = await world.start({objects: [1, 2, 3, 4, 5, 6].map((number) => cube(number))});
        const clients = await Promise.all(
            [world.host, ...world.guests.slice(0, 7)].map(async (user, index) => {
                let sockets = index;
                const session = await join(user, () => [world.server, world.sibling][sockets++ % 2].url);
                return {...session, history: createUndoHistory(session.scene), skew: (index - 4) * 1e11};
            }),
        );
        // No one removes or undoes a mark, so each must be there in the end.
        const marks = [];

        function act(client) {
            if (random.chance(0.04)) {
                client.ports.cut();
            } else if (random.chance(0.1)) {
                client.history.undo();
            } else if (random.chance(0.15)) {
                marks.push(random.uuid());
                client.scene.apply([addRecord('marks', {id: marks.at(-1)})], {source: 'undo'});
            } else {
                client.scene.apply(randomEdits(client.scene, random).map((edit) => ({...edit, ts: Date.now() + client.skew})));
            }
        }

        async function editAtRandom() {
            for (let turn = 0; turn < TURNS; turn++) {
                try {
                    act(random.pick(clients));
                } catch (error) {
                    expect(error).toBeInstanceOf(AppError);
                }
                await sleep(random.int(0, 6));
            }
        }

        await editAtRandom();
        await Promise.all([world.server.restart({signal: 'SIGKILL'}), editAtRandom()]);
        await editAtRandom();
        await Promise.all([world.sibling.stop(), editAtRandom()]);
        world.sibling = await world.server.startSibling();
        const cutDatabase = () =>
            world.server.sql('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()');
        await Promise.all([cutDatabase(), editAtRandom()]);

        await waitFor(() => clients.every((client) => client.getState().status === 'live' && client.isSettled()));
        const stored = await scene.read();
        const differences = () =>
            clients.flatMap((client) => changesBetween(byId(entriesFromWire(JSON.parse(JSON.stringify(stored)))), byId(client.scene.entries())));
        await waitFor(() => differences().length === 0, {timeout: 20000}).catch(() => {});
        expect(differences()).toEqual([]);
        expect(stored.marks.map(({id}) => id).sort()).toEqual(marks.sort());
    });
