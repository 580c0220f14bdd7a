import {Op} from 'sequelize';
import {createQueue} from '../../src/core/sync/queue.js';
import {createChangeQueue} from './changeQueue.js';

/** This process's sockets in one session. Each peer has the `seq` up to which it has been told. */
export function createRoom(session, {models: {Session, Batch}, bus, seats, changes}) {
    const peers = new Set();
    const inTurn = createQueue();
    let otherProcesses = [];
    let queued = 0;

    const isBehind = (seq) => [...peers].some((peer) => peer.seq < seq);

    function deliver({afterSeq, seq, body}) {
        for (const peer of peers) {
            if (peer.seq === afterSeq) {
                peer.seq = seq;
                peer.push(body);
            }
        }
    }

    function noteProcesses(taken) {
        otherProcesses = [...new Set(taken.map(({processId}) => processId))].filter((id) => id !== bus.processId);
    }

    async function readEvents() {
        const present = [...peers];
        const where = {sessionId: session.id, seq: {[Op.gt]: Math.min(...present.map(({seq}) => seq))}};
        const batches = present.length > 0 ? await Batch.findAll({where, order: ['seq'], raw: true}) : [];
        batches.forEach(deliver);
        // Its next events have been swept, so it must catch up from the scene.
        present.filter(({seq}) => seq < batches.at(-1)?.seq).forEach((peer) => peer.close('unavailable'));
    }

    // The events are read last, so that a socket has all that was stored before the reason to close it.
    async function readSeats() {
        const present = [...peers];
        const taken = await seats.taken(session.id);
        const {ending} = (await Session.findByPk(session.id, {raw: true})) ?? {ending: 'ended'};
        const roles = new Map(taken.map(({socketId, role}) => [socketId, role]));
        noteProcesses(taken);
        present.forEach((peer) => (peer.role = roles.get(peer.socketId) ?? peer.role));
        await readEvents();
        for (const peer of present.filter(({socketId}) => ending || !roles.has(socketId))) {
            peer.close(ending ?? (await seats.reasonForLosing(peer, taken)));
        }
    }

    function enqueue(work) {
        queued += 1;
        return inTurn(work)
            .catch((error) => peers.forEach((peer) => peer.fail(error)))
            .finally(() => (queued -= 1));
    }

    /** Takes a batch that has been stored. One that comes out of turn or without its `body` is read from the journal. */
    function stored(batch) {
        if (batch.body) {
            deliver(batch);
        }
        return isBehind(batch.seq) && enqueue(() => isBehind(batch.seq) && readEvents());
    }

    const pushToAll = ({text, skippable}, except) => peers.forEach((peer) => peer !== except && !(skippable && peer.isLagging()) && peer.push(text));

    /** Sends an event's JSON to everyone but `from`. A `skippable` one is soon replaced by the next, so a peer that lags goes without it. */
    function relay(text, {from, skippable} = {}) {
        const frame = {sessionId: session.id, text, skippable};
        otherProcesses.forEach((processId) => bus.relay(processId, frame));
        pushToAll(frame, from);
    }

    return {
        peers,
        stored,
        relay,
        checkSeats: () => enqueue(readSeats),
        /** For when notices and relays may have been missed, such as the end of a gesture or of Play. */
        recover: () => enqueue(readSeats).then(() => relay('{"type":"ask"}')),
        enter(peer, taken) {
            peers.add(peer);
            noteProcesses(taken);
            enqueue(readSeats);
        },
        changes: createChangeQueue({store: (group, options) => changes.store(session, group, options), onStored: stored}),
        /** Takes what another process relayed. It waits for events that were stored before it, such as a drag's last edit. */
        relayed: (frame) => (queued > 0 ? enqueue(() => pushToAll(frame)) : pushToAll(frame)),
    };
}
