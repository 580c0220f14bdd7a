import * as z from 'zod';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {pageQuerySchema} from '../../src/core/discovery/schema.js';
import {LISTING, listingSchema} from './listings.js';
import {pageSchema, readCursor, toPage} from './paging.js';

// Devices mirror the whole list.
const COLLECTION_PAGE = 250;

const countSchema = z.object({collectCount: z.int()});
const addedAt = z.iso.datetime();
const goneSchema = z.object({id: z.uuid(), status: z.literal('removed'), title: z.string().optional(), addedAt}).describe('No longer available');

const toGone = (row) => ({id: row.publication_id, status: 'removed', title: row.title ?? undefined});

export function addCollectionRoutes({route, sql, limits}, {listings}) {
    const limit = limits.define('collect', {points: 600, seconds: 600, message: 'You are collecting very fast'});
    const liveCountOf = async (id) => (await sql(`SELECT collect_count AS "collectCount" FROM publications WHERE id = $1 AND status = 'live'`, [id]))[0];

    route({
        method: 'post',
        path: '/collect/:id',
        summary: 'Collect a publication',
        description: 'It counts once for each user.',
        limit,
        response: countSchema,
        async handler({user, params: {id}}) {
            await sql(
                `INSERT INTO collections (user_id, publication_id) SELECT $1, id FROM publications WHERE id = $2 AND status = 'live' ON CONFLICT DO NOTHING`,
                [user.id, id],
            );
            return (await liveCountOf(id)) ?? Promise.reject(noLongerAvailable());
        },
    });

    route({
        method: 'delete',
        path: '/collect/:id',
        summary: 'Take a publication out of the collection',
        description: 'The count of one that is no longer available is 0.',
        response: countSchema,
        async handler({user, params: {id}}) {
            await sql('DELETE FROM collections WHERE user_id = $1 AND publication_id = $2', [user.id, id]);
            return (await liveCountOf(id)) ?? {collectCount: 0};
        },
    });

    route({
        method: 'get',
        path: '/collection',
        summary: "List the caller's collection, newest first",
        query: pageQuerySchema,
        response: pageSchema(z.union([listingSchema.extend({addedAt}), goneSchema])),
        async handler({user, query}) {
            const rows = await sql(
                `SELECT ${LISTING}, c.publication_id, c.position AS place, c.added_at
                 FROM collections c LEFT JOIN publications p ON p.id = c.publication_id
                 WHERE c.user_id = $1 AND ($2::bigint IS NULL OR c.position < $2) ORDER BY c.position DESC LIMIT ${COLLECTION_PAGE + 1}`,
                [user.id, readCursor(query.cursor)?.position ?? null],
            );
            const toItem = (row) => ({...(row.status === 'live' ? listings.toJson(row) : toGone(row)), addedAt: row.added_at});
            return toPage(rows, toItem, ({place}) => ({position: place}), COLLECTION_PAGE);
        },
    });
}
