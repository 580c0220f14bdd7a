import {AppError} from '../../src/core/errors.js';
import {MB} from '../../src/core/limits.js';
import {PREVIEW_BYTES, STORY_INPUTS} from '../../src/core/live/wire.js';
import {targetOf} from '../../src/core/scene/edits.js';
import {createQueue} from '../../src/core/sync/queue.js';

// What one client may have waiting to be stored.
const BACKLOG = {changes: 5000, bytes: 32 * MB};

/** A seated client in its room: `hear` acts on each event that it sends, and `leave` takes it out. */
export function createPeer(line, {session, seat, seats, user, device, socketId}, {rooms, changes, onFailure}) {
    const inTurn = createQueue();
    const backlog = {changes: 0, bytes: 0};
    let {lastChange} = seat;
    let stored = Promise.resolve();
    let lastPreview;

    const peer = {
        session,
        user,
        device,
        socketId,
        seatId: seat.id,
        seq: session.seq,
        role: seats.find(({id}) => id === seat.id).role,
        hasFailed: false,
        lastRefusal: null,
        push: line.push,
        isLagging: line.isLagging,
        close: line.close,
        refuse({id, edits: [edit] = []}, {code, message, field, reason}) {
            const what = id ? {id} : {objectId: targetOf(edit), field: edit?.field, ts: edit?.ts};
            const text = JSON.stringify({type: 'refused', ...what, error: {code, message, field, reason}});
            // If the socket loses it, the client would take a later change's answer for this one's too.
            peer.lastRefusal = id ? text : peer.lastRefusal;
            line.push(text);
        },
        fail(error) {
            peer.hasFailed = true;
            onFailure(error);
        },
    };
    const room = rooms.enter(peer, seats);

    function relay(event, {skippable} = {}) {
        event.by = user.id;
        const text = JSON.stringify(event);
        return (!skippable || text.length <= PREVIEW_BYTES) && room.relay(text, {from: peer, skippable});
    }

    function submit(edits, id) {
        const change = {peer, edits, id};
        const bytes = JSON.stringify(edits).length;
        const count = (sign) => Object.assign(backlog, {changes: backlog.changes + sign, bytes: backlog.bytes + sign * bytes});
        if (backlog.changes > BACKLOG.changes || backlog.bytes > BACKLOG.bytes) {
            line.close('flooding');
            return;
        }
        count(1);
        // Copying a file holds up only this client's later changes.
        const done = inTurn(() => changes.bringAssets(change).then(() => [room.changes.add(change)]))
            .then(([added]) => added)
            .catch((error) => (error instanceof AppError ? peer.refuse(change, error) : peer.fail(error)));
        stored = stored.then(() => done).then(() => count(-1));
    }

    const submitAlone = (edit) => submit([edit]);

    const handlers = {
        edit: submitAlone,
        add: submitAlone,
        remove: submitAlone,
        change({id, edits}) {
            if (id > lastChange) {
                lastChange = id;
                submit(edits, id);
            }
        },
        preview(event) {
            lastPreview = event;
            if (event.edits.length === 0) {
                // A gesture's end follows its stored edit, or the others would see it jump back in between.
                stored.then(() => lastPreview === event && relay(event));
            } else if (peer.role !== 'view') {
                relay(event, {skippable: true});
            }
        },
        input(event) {
            const turnsPage = peer.role === 'view' && STORY_INPUTS.includes(event.input.type);
            return turnsPage ? peer.refuse({}, {code: 'view_only', message: 'The host leads this story'}) : relay(event);
        },
        play: (event) => peer.role === 'host' && relay(event),
        presence: (event) => relay(event),
        ask: (event) => relay(event),
        ping: () => line.push('{"type":"pong"}'),
    };

    return {
        hear: (event) => handlers[event.type](event),
        /** What it sent before its socket closed is still stored. */
        async leave() {
            await stored;
            if (lastPreview?.edits.length > 0) {
                relay({type: 'preview', edits: []});
            }
            rooms.leave(peer);
        },
    };
}
