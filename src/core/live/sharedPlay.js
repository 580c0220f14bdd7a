import {poseOf} from '../play/poses.js';
import {editsFor} from '../sync/changes.js';
import {createPacer} from './pacer.js';
import {FRAME_BYTES, STORY_INPUTS, TOUCH_INPUTS} from './wire.js';

// Poses come every second step. Spreading each over three hides an uneven network.
const GLIDE_STEPS = 3;

const isCallForAll = ({type}) => type === 'ask' || type === 'welcome';

const hasObject = (play, id) => play.scene.collectionOf(id) === 'objects';

const rounded = (vector) => vector.toArray().map((value) => Math.round(value * 1e4) / 1e4);

/** Shows the host's running `play` to the others and takes their inputs, until the returned function is called. */
export function leadPlay(session, play, round) {
    // The records that a follower's own copy of the scene may have differently.
    const differing = new Set();
    const holders = new Map();
    let due = {records: new Set(), poses: new Map(), state: {}};
    let soon = null;

    const frames = createPacer(() => {
        const {records, poses, state} = due;
        due = {records: new Set(), poses: new Map(), state: {}};
        const edits = editsFor([...records].map((id) => ({id, collection: play.scene.collectionOf(id), after: play.scene.stored(id)})));
        const poseRow = ([id, jump]) => [id, rounded(play.poses.local(id).position), rounded(play.poses.local(id).rotation), jump];
        // JSON has no NaN, and the server would drop the host for the null in its place.
        const isSound = (row) => [...row[1], ...row[2]].every(Number.isFinite);
        const rows = [...poses]
            .filter(([id]) => hasObject(play, id))
            .map(poseRow)
            .filter(isSound);
        return session.send({type: 'play', round, edits, poses: rows, state}, FRAME_BYTES / 2);
    });

    // A frame is sent once the step that asked for it is over.
    function sendSoon() {
        soon ??= setTimeout(() => {
            soon = null;
            frames.request();
        });
    }

    function noteRecords({changes}) {
        changes.forEach(({id}) => [differing, due.records].forEach((ids) => ids.add(id)));
        sendSoon();
    }

    function sendAll() {
        const poses = new Map(play.scene.all('objects').map(({id}) => [id, true]));
        due = {records: new Set(differing), poses, state: play.state.get()};
        sendSoon();
    }

    function hear({type, by, userId, input}) {
        if (isCallForAll({type})) {
            sendAll();
        } else if (type === 'input') {
            holders.set(by, input.type === 'hold' && input.objectId);
            play.input(input);
        } else if (type === 'leave' && holders.get(userId)) {
            play.input({type: 'release', objectId: holders.get(userId)});
        }
    }

    const stops = [
        session.onEvent(hear),
        session.scene.subscribe(noteRecords),
        play.scene.subscribe(noteRecords),
        play.poses.onChange(({id, jump}) => {
            due.poses.set(id, jump || Boolean(due.poses.get(id)));
            sendSoon();
        }),
        play.state.subscribe((patch) => {
            due.state = {...due.state, ...patch};
            sendSoon();
        }),
    ];
    for (const {record} of [...session.scene.entries(), ...play.scene.entries()]) {
        if (session.scene.stored(record.id) !== play.scene.stored(record.id)) {
            differing.add(record.id);
        }
    }
    sendAll();

    return () => {
        [...stops, frames.stop].forEach((stop) => stop());
        clearTimeout(soon);
    };
}

/** Tells the others that no further round follows, and again whenever that may have been lost, until the returned function is called. */
export function endSharedPlay(session) {
    // Another of the host's devices may have taken over.
    const word = createPacer(() => (session.getState().round ? 0 : session.send({type: 'play', round: null})));
    const stopListening = session.onEvent((event) => isCallForAll(event) && word.request());
    word.request();
    return () => [stopListening, word.stop].forEach((stop) => stop());
}

function createFollower(session, round, play) {
    const glides = new Map();
    let stopListening;

    function place(id, pose) {
        glides.delete(id);
        return hasObject(play, id) && play.poses.set(id, pose, {jump: true});
    }

    function show({edits = [], poses = [], state = {}}) {
        try {
            play.scene.apply(edits, {source: 'play', mend: true});
        } catch {
            // The server doesn't check what it only relays, so records that don't fit are left out here.
        }
        for (const [id, position, rotation, jump] of poses) {
            const pose = poseOf({position, rotation});
            if (jump) {
                place(id, pose);
            } else {
                glides.set(id, {pose, steps: GLIDE_STEPS});
            }
        }
        if (Object.keys(state).length > 0) {
            play.state.set(state);
        }
        if (play.state.get().status !== 'playing') {
            glides.forEach(({pose}, id) => place(id, pose));
        }
        play.input({type: 'hostFrame'});
    }

    function glide(target, id) {
        if (hasObject(play, id)) {
            const {position, rotation} = play.poses.local(id);
            const share = 1 / target.steps;
            play.poses.set(id, {position: position.clone().lerp(target.pose.position, share), rotation: rotation.clone().slerp(target.pose.rotation, share)});
        }
        if (--target.steps === 0) {
            glides.delete(id);
        }
    }

    return {
        start() {
            stopListening = session.onEvent((event) => event.type === 'play' && event.round === round && show(event));
            session.send({type: 'ask'});
        },
        event: (input) => [...TOUCH_INPUTS, ...STORY_INPUTS].includes(input.type) && session.send({type: 'input', input}),
        step: () => glides.forEach(glide),
        isBusy: () => glides.size > 0,
        stop: () => stopListening?.(),
    };
}

/** The systems of a play that runs nothing itself: it shows the host's `round` and sends the player's inputs there. */
export const followPlay = (session, round) => ({follower: (play) => createFollower(session, round, play)});
