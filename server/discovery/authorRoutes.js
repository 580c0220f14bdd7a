import * as z from 'zod';
import {httpError, notFound} from '../http/errors.js';
import {authorSchema} from './listings.js';

export function addAuthorRoutes({route, sql}) {
    /** Someone who has never published has no page. */
    async function findAuthor(readerId, authorId) {
        const [author] = await sql(
            `SELECT u.id, u.display_name AS "displayName",
                    count(*) FILTER (WHERE listed)::integer AS "sceneCount",
                    coalesce(sum(collect_count) FILTER (WHERE listed), 0)::integer AS "collectCount",
                    EXISTS (SELECT FROM blocks WHERE user_id = $1 AND author_id = u.id) AS blocked
             FROM users u JOIN publications p ON p.owner_id = u.id WHERE u.id = $2 AND u.closed_at IS NULL GROUP BY u.id`,
            [readerId, authorId],
        );
        if (!author) {
            throw notFound('That author');
        }
        return author;
    }

    route({
        method: 'get',
        path: '/authors/:id',
        summary: "Read an author's page",
        description: 'Their scenes are at /discovery?authorId=.',
        response: authorSchema.extend({sceneCount: z.int(), collectCount: z.int(), blocked: z.boolean().describe('By the caller')}),
        handler: ({user, params}) => findAuthor(user.id, params.id),
    });

    route({
        method: 'get',
        path: '/blocks',
        summary: 'List the authors that the caller has blocked',
        response: z.object({authors: z.array(authorSchema)}),
        handler: async ({user}) => ({
            authors: await sql(
                `SELECT u.id, u.display_name AS "displayName" FROM blocks b JOIN users u ON u.id = b.author_id
                 WHERE b.user_id = $1 AND u.closed_at IS NULL ORDER BY lower(u.display_name)`,
                [user.id],
            ),
        }),
    });

    route({
        method: 'put',
        path: '/blocks/:authorId',
        summary: "Keep an author's scenes out of the caller's Discovery",
        async handler({user, params: {authorId}}) {
            if (authorId === user.id) {
                throw httpError(400, 'invalid', "You can't block yourself");
            }
            await findAuthor(user.id, authorId);
            await sql('INSERT INTO blocks (user_id, author_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [user.id, authorId]);
        },
    });

    route({
        method: 'delete',
        path: '/blocks/:authorId',
        summary: 'Unblock an author',
        async handler({user, params}) {
            await sql('DELETE FROM blocks WHERE user_id = $1 AND author_id = $2', [user.id, params.authorId]);
        },
    });
}
