import * as z from 'zod';
import {idField} from '../../src/core/fields.js';
import {SAVE_BODY_BYTES, historyQuery, setAsideBody} from '../../src/core/sync/wire.js';
import {FULL, historyAnswer, sceneAnswer, summaryAnswer} from './answers.js';

export function addHistoryRoutes(context, {rows, history, limit}) {
    context.route({
        method: 'get',
        path: '/scenes/:id/history',
        summary: 'List a scene’s earlier versions',
        description: 'Newest first, for deleted scenes too. The side of a conflict that wasn’t chosen has the cause `notChosen`.',
        query: historyQuery,
        response: historyAnswer,
        handler: ({params, query, user}) => history.list(user.id, params.id, query.cursor),
    });

    context.route({
        method: 'get',
        path: '/scenes/:id/history/:entry',
        summary: 'Read an earlier version',
        description: '`entry` is an id from the list, or the number of any version of the last 30 days.',
        params: z.object({id: idField, entry: z.union([idField, z.string().regex(/^\d{1,9}$/)])}),
        response: sceneAnswer,
        handler: ({params, user}) => history.read(user.id, params.id, params.entry),
    });

    context.route({
        method: 'post',
        path: '/scenes/:id/history',
        summary: 'Keep the side of a conflict that wasn’t chosen',
        description: 'The body is the whole scene, with the `baseVersion` that it grew from. Repeating a `saveId` changes nothing.',
        limit,
        body: setAsideBody,
        bodyLimit: SAVE_BODY_BYTES,
        status: 201,
        response: z.object({id: z.uuid(), missingAssets: z.array(z.uuid()).describe('The side is kept without them, until they are uploaded')}),
        errors: {413: FULL},
        handler: ({params, body, user, device}) => history.setAside({ownerId: user.id, sceneId: params.id, body, device}),
    });

    context.route({
        method: 'get',
        path: '/deleted-scenes',
        summary: 'List the deleted scenes that History still holds',
        response: z.object({scenes: z.array(summaryAnswer)}),
        handler: ({user}) => rows.restorable(user.id),
    });
}
