import {randomUUID} from 'node:crypto';
import {notFound} from '../../server/http/errors.js';
import {randomCode} from '../../server/live/sessions.js';
import {LIMITS} from '../../src/core/limits.js';
import {codeIn} from '../../src/core/live/codes.js';
import {roleBody, startBody} from '../../src/core/live/wire.js';
import {displayQuery} from '../../src/core/media/wire.js';
import {assetIdsOf} from '../../src/core/scene/index.js';
import {sendAsset} from './assetRoutes.js';
import {findScene, latestOf} from './fakeScenes.js';
import {echo, fakeSocket, turnAway} from './fakeSocket.js';

/** A session here has the `roles` of all who have joined, and its open `sockets`, each with its `user`. */
export function addRoutes({route, state, onUpgrade}) {
    const sessions = new Map();
    onUpgrade(fakeSocket(state, sessions));

    function present({id, code, scene, sockets, state: status, createdAt, expiresAt}) {
        const participants = status === 'open' ? [...new Set([scene.ownerId, ...[...sockets].map(({user}) => user.id)])] : [];
        return {id, code, hostId: scene.ownerId, sceneId: scene.id, participants, state: status, createdAt, expiresAt};
    }

    function find({params, user}, allowed = ['host']) {
        const session = sessions.get(codeIn(params.code));
        if (!allowed.includes(session?.roles.get(user.id))) {
            throw notFound('Session');
        }
        return session;
    }
    const joined = (call) => find(call, ['host', 'edit', 'view']);

    function start({user, body}) {
        const scene = findScene(state, user.id, body.sceneId);
        const times = {createdAt: new Date(), expiresAt: new Date(Date.now() + LIMITS.sessionHours * 3600000)};
        const made = {id: randomUUID(), code: randomCode(), scene, state: 'open', seq: 0, roles: new Map([[user.id, 'host']]), sockets: new Set(), ...times};
        const session = [...sessions.values()].find((other) => other.scene === scene && other.state === 'open') ?? made;
        sessions.set(session.code, session);
        return present(session);
    }

    function end(call) {
        const session = Object.assign(find(call), {state: 'ended'});
        echo(session, [{type: 'end', reason: 'ended'}]);
        session.sockets.forEach((socket) => turnAway(socket, 'ended'));
    }

    function setRole(call, role) {
        const [session, {userId}] = [find(call), call.params];
        if ((session.roles.get(userId) ?? 'host') === 'host') {
            throw notFound('Guest');
        }
        session.roles.set(userId, role);
        if (role === 'removed') {
            session.sockets.forEach((socket) => socket.user.id === userId && turnAway(socket, role));
        } else {
            echo(session, [{type: 'role', userId, role}]);
        }
    }

    function sendShared(call) {
        const session = joined(call);
        if (!present(session).participants.includes(call.user.id) || !assetIdsOf(latestOf(session.scene).entries).includes(call.params.assetId)) {
            throw notFound('Asset');
        }
        return sendAsset(state, session.scene.ownerId, call.params.assetId, call);
    }

    route({method: 'post', path: '/sessions', body: startBody, status: 201, handler: start});
    route({method: 'get', path: '/sessions/:code', handler: (call) => present(joined(call))});
    route({method: 'delete', path: '/sessions/:code', handler: end});
    route({method: 'put', path: '/sessions/:code/participants/:userId', body: roleBody, handler: (call) => setRole(call, call.body.role)});
    route({method: 'delete', path: '/sessions/:code/participants/:userId', handler: (call) => setRole(call, 'removed')});
    route({method: 'get', path: '/sessions/:code/assets/:assetId', query: displayQuery, handler: sendShared});
}
