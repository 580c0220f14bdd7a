import * as z from 'zod';
import {idField} from '../../src/core/fields.js';
import {codeField} from '../../src/core/live/codes.js';
import {roleBody, startBody} from '../../src/core/live/wire.js';
import {displayQuery} from '../../src/core/media/wire.js';
import {notFound} from '../http/errors.js';
import {participantsIn} from './seats.js';
import {endingOf} from './sessions.js';

const sessionAnswer = z.object({
    id: z.uuid(),
    code: z.string(),
    hostId: z.uuid(),
    sceneId: z.uuid(),
    participants: z.array(z.uuid()),
    state: z.enum(['open', 'ended']),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
});

const withCode = (...ids) => z.object({code: codeField, ...Object.fromEntries(ids.map((name) => [name, idField.toLowerCase()]))});

export function addSessionRoutes({route, limits, assets}, {sessions, seats}) {
    const takingPart = async (session) =>
        endingOf(session) ? [] : [...new Set([session.hostId, ...participantsIn(await seats.taken(session.id)).map(({userId}) => userId)])];

    async function present(session) {
        const {id, code, hostId, sceneId, createdAt, expiresAt} = session;
        return {id, code, hostId, sceneId, participants: await takingPart(session), state: endingOf(session) ? 'ended' : 'open', createdAt, expiresAt};
    }

    // To anyone else a session answers as a wrong code does, so these routes are no way to guess one.
    async function findAs(roles, {params, user}) {
        const {session, role} = await sessions.find(params.code, user.id);
        if (!roles.includes(role)) {
            throw notFound('Session');
        }
        return session;
    }
    const hosted = (call) => findAs(['host'], call);
    const joined = (call) => findAs(['host', 'edit', 'view'], call);

    route({
        method: 'post',
        path: '/sessions',
        summary: 'Start a live session on a scene',
        description: 'A scene that has an open session gives that one. Everyone, the host too, then joins on the WebSocket `/sessions/{code}/live`.',
        body: startBody,
        limit: limits.define('sessions', {points: 300, seconds: 3600, message: 'Too many sessions started'}),
        status: 201,
        response: sessionAnswer,
        handler: async ({body, user}) => present(await sessions.start(user.id, body.sceneId)),
    });

    route({
        method: 'get',
        path: '/sessions/:code',
        summary: 'Read a session that the caller hosts or has joined',
        params: withCode(),
        response: sessionAnswer,
        handler: async (call) => present(await joined(call)),
    });

    route({
        method: 'delete',
        path: '/sessions/:code',
        summary: 'End a session, as its host',
        params: withCode(),
        async handler(call) {
            await sessions.end((await hosted(call)).id);
        },
    });

    route({
        method: 'put',
        path: '/sessions/:code/participants/:userId',
        summary: 'Let a guest edit or only view, as the host',
        params: withCode('userId'),
        body: roleBody,
        async handler(call) {
            await seats.setRole((await hosted(call)).id, call.params.userId, call.body.role);
        },
    });

    route({
        method: 'delete',
        path: '/sessions/:code/participants/:userId',
        summary: 'Remove a guest for the rest of the session, as the host',
        params: withCode('userId'),
        async handler(call) {
            await seats.setRole((await hosted(call)).id, call.params.userId, 'removed');
        },
    });

    route({
        method: 'get',
        path: '/sessions/:code/assets/:assetId',
        summary: 'Get the display copy of one of the scene’s assets, while taking part',
        params: withCode('assetId'),
        query: displayQuery,
        produces: 'application/octet-stream',
        errors: {202: 'It is still being made', 422: "It can't be made"},
        async handler({params, user, req, res}) {
            const session = await joined({params, user});
            const [shared] = await sessions.sharedAssets(session, [params.assetId]);
            if (!shared || !(await takingPart(session)).includes(user.id)) {
                throw notFound('Asset');
            }
            await assets.sendDisplay(req, res, session.hostId, shared);
        },
    });
}
