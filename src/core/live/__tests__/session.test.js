import {numberedId} from '../../../../test/support/ids.js';
import {cube, sketch, stroke} from '../../../../test/support/sceneParts.js';
import {AppError} from '../../errors.js';
import {createPlay} from '../../play/createPlay.js';
import {addRecord, removeRecord, setField} from '../../scene/index.js';
import {createSignal} from '../../signal.js';
import {openSketchpad} from '../../sketch/drawing/sketchpad.js';
import {codeField, invitationTo} from '../codes.js';
import {createLiveSession} from '../createLiveSession.js';
import {endSharedPlay, followPlay} from '../sharedPlay.js';
import {newsOf, unsentWords} from '../wording.js';

const moveTo = (x) => setField(numberedId(1), 'position', [x, 0, 0]);

/** A joined guest, for whom the test speaks as the server. */
async function joinByHand(options) {
    const sockets = [];
    const network = createSignal();
    let token = 'first';
    const ports = {
        newId: () => numberedId(99),
        network: {subscribe: network.on},
        api: {session: {accessToken: () => token}, get: async () => (token = 'renewed')},
        sockets: {
            open(_path, listeners) {
                const sent = [];
                sockets.push({...listeners, sent});
                return {send: (text) => sent.push(JSON.parse(text)), close() {}};
            },
        },
    };
    const session = createLiveSession({code: 'K7M4QX', ports, ...options});
    const socket = () => sockets[sockets.length - 1];
    const say = (...events) => socket().onText(JSON.stringify(events));
    function welcome(lastChange = 0, {scene, lastRefusal} = {}) {
        socket().onOpen();
        say({
            type: 'welcome',
            scene: {title: 'Desk', objects: [cube(1)], version: 1, full: true, ...scene},
            participants: [{userId: 'me', role: 'edit'}],
            you: {userId: 'me', seatId: 'seat', lastChange, lastRefusal},
        });
    }
    const joining = session.join();
    welcome();
    await joining;
    return {...session, network, socket, say, welcome, sentChanges: () => socket().sent.flatMap(({type, id}) => (type === 'change' ? id : []))};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['k7m4qx', ' K7M 4QX\n', 'k7m-4qx', invitationTo('Domino Run', 'K7M4QX')])('%j is read as its code', (text) => {
    expect(codeField.parse(text)).toBe('K7M4QX');
});

test('an own change doesn’t flicker under an earlier one of someone else’s, and gives way to a later one', async () => {
    const {scene, say} = await joinByHand();
    const seen = [];
    scene.watch(() => seen.push(scene.get(numberedId(1)).position[0]));
    scene.apply([moveTo(1)]);
    say(moveTo(2), {type: 'saved', version: 2, changes: {}});
    say(moveTo(1), {type: 'saved', version: 3, changes: {seat: 1}});
    say(moveTo(3), {type: 'saved', version: 4, changes: {}});
    expect(seen).toEqual([1, 3]);
});

test('a silent socket is retried for 30 s, then what wasn’t sent is named, and Rejoin sends only that', async () => {
    const guest = await joinByHand();
    guest.scene.apply([setField('scene', 'title', 'Table')]);
    jest.advanceTimersByTime(12000);
    guest.scene.apply([moveTo(1)]);
    jest.advanceTimersByTime(29999);
    expect(guest.getState().status).toBe('reconnecting');
    jest.advanceTimersByTime(1);
    expect(guest.getState().status).toBe('lost');
    expect(unsentWords(guest.unsent())).toMatch(/^Not sent: .*Moved Cube 1/);

    const joining = guest.join();
    guest.welcome(1);
    await joining;
    expect(guest.sentChanges()).toEqual([2]);
});

test('a lost session is joined again when the network returns, and a long backlog goes in bursts', async () => {
    const guest = await joinByHand();
    guest.network.emit(false);
    Array.from({length: 100}, (_, index) => guest.scene.apply([moveTo(index + 1)]));
    jest.advanceTimersByTime(30000);
    expect(guest.getState().status).toBe('lost');
    guest.network.emit(true);
    guest.welcome();
    expect([guest.getState().status, guest.sentChanges().length]).toEqual(['live', 30]);
    jest.advanceTimersByTime(300);
    expect(guest.sentChanges()).toHaveLength(100);
});

test('strokes drawn while cut off bring back the sketch that someone removed meanwhile', async () => {
    const guest = await joinByHand();
    guest.say(addRecord('objects', sketch(2)), addRecord('strokes', stroke(3, 2)), {type: 'saved', version: 2, changes: {}});
    guest.network.emit(false);
    guest.scene.apply([addRecord('strokes', stroke(4, 2))]);
    guest.network.emit(true);
    guest.welcome(0, {scene: {objects: [], version: 3}});
    const sent = guest.socket().sent.flatMap(({type, edits}) => (type === 'change' ? edits : []));
    expect(sent.map(({record}) => record.id)).toEqual([2, 3, 4].map(numberedId));
    expect([guest.scene.count('objects'), guest.scene.count('strokes')]).toEqual([1, 2]);
});

test('what a guest couldn’t send makes a scene without the host’s work', async () => {
    const guest = await joinByHand();
    guest.say(addRecord('objects', sketch(2)), addRecord('strokes', stroke(3, 2)), {type: 'saved', version: 2, changes: {}});
    guest.scene.apply([moveTo(1), addRecord('strokes', stroke(4, 2)), addRecord('objects', cube(5))]);
    guest.network.emit(false);
    guest.scene.apply([addRecord('objects', cube(6, {assetId: numberedId(7)}))]);
    expect(guest.unsentMakings().map(({record}) => record.id)).toEqual([2, 4, 5].map(numberedId));
});

test('relayed events that name the wrong things change nothing', async () => {
    const guest = await joinByHand();
    const play = createPlay(guest.scene, {systems: followPlay(guest, 'first')});
    play.start();
    guest.say(
        {type: 'preview', by: 'bo', edits: [setField(numberedId(1), 'kind', 'sketch')]},
        {type: 'preview', by: 'cy', edits: [removeRecord(numberedId(1))]},
        {type: 'play', round: 'first', poses: [true, false].map((jump) => ['scene', [0, 0, 0], [0, 0, 0, 1], jump])},
    );
    play.advance(0.1);
    expect(guest.scene.get(numberedId(1)).kind).toBe('shape');
});

test('a host whose storage is full leaves the session and keeps the change', async () => {
    const host = await joinByHand({onSaved() {}});
    host.scene.apply([moveTo(1)]);
    host.say({type: 'refused', id: 1, error: {code: 'storage_full'}});
    expect([host.getState().status, host.scene.get(numberedId(1)).position[0]]).toEqual(['over', 1]);
});

test('a host who hears of full storage only on the way back in keeps the change too', async () => {
    const host = await joinByHand({onSaved() {}});
    [moveTo(1), setField(numberedId(1), 'name', 'Box')].forEach((edit) => host.scene.apply([edit]));
    host.welcome(2, {lastRefusal: {id: 1, error: {code: 'storage_full'}}});
    expect([host.getState().status, host.scene.get(numberedId(1)).position[0]]).toEqual(['over', 1]);
});

test('a refusal that the socket lost is told on the way back in', async () => {
    const guest = await joinByHand();
    [1, 2].forEach((x) => guest.scene.apply([moveTo(x)]));
    guest.network.emit(false);
    guest.network.emit(true);
    guest.welcome(2, {lastRefusal: {id: 1, error: {code: 'limit', message: 'Limit reached'}}});
    expect(guest.getState().takenBack).toMatchObject({count: 1, error: {message: 'Limit reached'}});
});

test('the ends of a gesture and of Play are told again after a drop', async () => {
    const host = await joinByHand();
    host.scene.preview([moveTo(1)]);
    host.network.emit(false);
    host.scene.preview([]);
    endSharedPlay(host);
    jest.advanceTimersByTime(100);
    host.network.emit(true);
    host.welcome();
    expect(host.socket().sent).toContainEqual({type: 'preview', edits: []});
    expect(host.socket().sent).toContainEqual({type: 'play', round: null});
});

test.each([
    [{type: 'join', displayName: 'Cy', role: 'edit'}, 'Cy joined'],
    [{type: 'leave', userId: 'bo'}, 'Bo left'],
    [{type: 'leave', userId: 'me'}, undefined],
    [{type: 'leave', userId: 'ann'}, 'The host is away'],
    [{type: 'role', userId: 'me', role: 'view'}, 'The host made you a viewer'],
    [{type: 'role', userId: 'bo', role: 'view'}, undefined],
])('the news of %j is %j', (event, message) => {
    const participants = [
        {userId: 'me', displayName: 'Me'},
        {userId: 'ann', role: 'host'},
        {userId: 'bo', displayName: 'Bo'},
    ];
    expect(newsOf(event, {userId: 'me', participants}).message).toBe(message);
});

test('a large change gets time to leave before its silence counts as a drop', async () => {
    const guest = await joinByHand();
    guest.scene.apply([setField('scene', 'notes', 'x'.repeat(1000000))]);
    jest.advanceTimersByTime(90000);
    expect(guest.getState().status).toBe('live');
    jest.advanceTimersByTime(15000);
    expect(guest.getState().status).toBe('reconnecting');
});

test('a frame that can’t be read counts as a drop', async () => {
    const guest = await joinByHand();
    guest.socket().onText('[[');
    expect(guest.getState().status).toBe('reconnecting');
});

test('a retry that never opens doesn’t use up the 30 s', async () => {
    const guest = await joinByHand();
    guest.socket().onClose('');
    jest.advanceTimersByTime(200);
    const hanging = guest.socket();
    jest.advanceTimersByTime(13000);
    expect(guest.socket()).not.toBe(hanging);
    guest.welcome();
    expect(guest.getState().status).toBe('live');
});

test('a token that has run out is renewed on the way back in', async () => {
    const guest = await joinByHand();
    guest.socket().onClose('');
    await jest.advanceTimersByTimeAsync(200);
    guest.socket().onClose('unauthorized');
    await jest.advanceTimersByTimeAsync(0);
    guest.welcome();
    expect([guest.socket().sent[0].token, guest.getState().status]).toEqual(['renewed', 'live']);
});

test('an import whose upload is refused is taken back, and the changes behind it go on', async () => {
    const refusal = new AppError('too_large', 'Unsupported or too large', {status: 413});
    const guest = await joinByHand({assets: {uploadPending: () => Promise.reject(refusal)}});
    guest.scene.apply([addRecord('objects', cube(2, {assetId: numberedId(7)}))]);
    guest.scene.apply([moveTo(1)]);
    expect(guest.sentChanges()).toEqual([]);
    expect((await new Promise(guest.subscribe)).takenBack).toEqual({count: 1, error: refusal});
    expect([guest.scene.count('objects'), guest.sentChanges()]).toEqual([1, [2]]);
});

test('a change too large to send is refused before it is made', async () => {
    const {scene} = await joinByHand();
    expect(() => scene.apply([setField(numberedId(1), 'note', 'x'.repeat(2 ** 22))])).toThrow('too much to change at once');
});

test('discarding a new sketch leaves what others have drawn in it', async () => {
    const {scene, say} = await joinByHand();
    const pad = openSketchpad({scene, objectId: numberedId(2)});
    const own = [addRecord('objects', sketch(2)), addRecord('strokes', stroke(3, 2))];
    scene.apply(own);
    say(...own, addRecord('strokes', stroke(4, 2)), {type: 'saved', version: 2, changes: {seat: 1}});
    pad.discard();
    pad.close();
    expect(scene.all('strokes').map(({id}) => id)).toEqual([numberedId(4)]);
});
