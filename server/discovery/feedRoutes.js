import * as z from 'zod';
import {feedQuerySchema} from '../../src/core/discovery/schema.js';
import {listingSchema} from './listings.js';
import {pageSchema} from './paging.js';

export function addFeedRoutes({route}, {feed}) {
    route({
        method: 'get',
        path: '/discovery',
        summary: 'Browse or search public scenes',
        description: 'Send the same sort and filters with each cursor.',
        query: feedQuerySchema,
        response: pageSchema(listingSchema),
        handler: ({user, query}) => feed.page(user.id, query),
    });

    route({
        method: 'get',
        path: '/discovery/tags',
        summary: 'List popular tags',
        response: z.object({tags: z.array(z.string())}),
        handler: async ({user}) => ({tags: await feed.popularTags(user.id)}),
    });
}
