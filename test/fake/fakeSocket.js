import {randomUUID} from 'node:crypto';
import {WebSocketServer} from 'ws';
import {viewOnly} from '../../server/live/changes.js';
import {LIMITS} from '../../src/core/limits.js';
import {codeIn} from '../../src/core/live/codes.js';
import {ENDINGS} from '../../src/core/live/endings.js';
import {assetsNamedBy, eventsIn} from '../../src/core/live/wire.js';
import {createScene, entriesToWire} from '../../src/core/scene/index.js';
import {assetKey} from './assetRoutes.js';
import {addVersion, latestOf} from './fakeScenes.js';

const send = (socket, events) => socket.send(JSON.stringify(events));

export const turnAway = (socket, reason) => socket.close(ENDINGS.get(reason).closeCode, reason);

/** Numbers events and sends them to everyone in a session, followed by any that have no number. */
export function echo(session, events, ...more) {
    const numbered = events.map((event) => ({...event, seq: ++session.seq}));
    session.sockets.forEach((socket) => send(socket, [...numbered, ...more]));
}

const personOf = ({roles}, {id, displayName}) => ({userId: id, displayName, role: roles.get(id), color: [...roles.keys()].indexOf(id) % LIMITS.sessionSeats});

function refusalOf(session, user) {
    if (!user || !session) {
        return user ? 'wrong_code' : 'unauthorized';
    }
    const people = new Set([session.scene.ownerId, user.id, ...[...session.sockets].map((socket) => socket.user.id)]);
    const reasons = {
        ended: session.state === 'ended',
        expired: session.expiresAt < Date.now(),
        removed: session.roles.get(user.id) === 'removed',
        full: people.size > LIMITS.sessionSeats,
    };
    return Object.keys(reasons).find((reason) => reasons[reason]);
}

function welcome(session, socket) {
    const {scene, roles, sockets, expiresAt} = session;
    const {user, seatId} = socket;
    roles.set(user.id, roles.get(user.id) ?? 'edit');
    echo(session, [{type: 'join', ...personOf(session, user)}]);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket) && echo(session, [{type: 'leave', userId: user.id}]));
    send(socket, {
        type: 'welcome',
        seq: session.seq,
        scene: {...entriesToWire(latestOf(scene).entries, {whole: true}), id: scene.id, version: scene.versions.length, full: true},
        participants: [...sockets].map((each) => personOf(session, each.user)),
        you: {userId: user.id, seatId, lastChange: 0},
        expiresAt,
    });
}

function save({assets}, session, socket, {id, edits}) {
    const {user, seatId} = socket;
    try {
        if (session.roles.get(user.id) === 'view') {
            throw viewOnly();
        }
        const scene = createScene(latestOf(session.scene).entries);
        const applied = new Set([...edits, ...scene.apply(edits, {mend: Boolean(id)}).edits]);
        for (const assetId of assetsNamedBy(edits)) {
            const hostsKey = assetKey(session.scene.ownerId, assetId);
            assets.set(hostsKey, assets.get(hostsKey) ?? assets.get(assetKey(user.id, assetId)));
        }
        const {version} = addVersion(session.scene, {entries: scene.entries(), cause: 'session'});
        const events = [...applied].map((edit) => ({...edit, by: user.id}));
        echo(session, events, {type: 'saved', version, changes: {[seatId]: id}});
    } catch ({code, message}) {
        send(socket, {type: 'refused', id, error: {code, message}});
    }
}

/** The live socket in memory, as a listener for HTTP upgrades. It stores and echoes edits, and relays the rest. It has no limits on traffic. */
export function fakeSocket(state, sessions) {
    const server = new WebSocketServer({noServer: true});

    function hear(session, socket, event) {
        if (event.type === 'hello') {
            Object.assign(socket, {user: state.callers.get(event.token)?.user, seatId: randomUUID()});
            const reason = refusalOf(session, socket.user);
            return reason ? turnAway(socket, reason) : welcome(session, socket);
        }
        if (!session?.sockets.has(socket)) {
            return turnAway(socket, 'malformed');
        }
        if (['edit', 'add', 'remove', 'change'].includes(event.type)) {
            return save(state, session, socket, event.type === 'change' ? event : {edits: [event]});
        }
        const others = [...session.sockets].filter((other) => other !== socket);
        return event.type === 'ping' ? send(socket, {type: 'pong'}) : others.forEach((other) => send(other, {...event, by: socket.user.id}));
    }

    return (req, connection, head) =>
        server.handleUpgrade(req, connection, head, (socket) => {
            const session = sessions.get(codeIn(decodeURIComponent(req.url.split('/')[2])));
            socket.on('message', (data) => eventsIn(String(data)).forEach((event) => hear(session, socket, event)));
        });
}
