import * as z from 'zod';
import {unavailable} from './errors.js';
import {describeApi} from './openApi.js';

export function addServiceRoutes({route, routes, sql}) {
    route({
        method: 'get',
        path: '/health',
        summary: 'Check that the server and its database answer',
        auth: 'none',
        response: z.object({status: z.literal('ok')}),
        errors: {503: "The database doesn't answer"},
        async handler() {
            await sql('SELECT 1').catch(() => Promise.reject(unavailable()));
            return {status: 'ok'};
        },
    });

    let description;
    route({
        method: 'get',
        path: '/openapi.json',
        summary: 'Get this description',
        auth: 'none',
        response: z.looseObject({openapi: z.string()}),
        handler: () => (description ??= describeApi(routes)),
    });
}
