import * as z from 'zod';
import {webLinkOf} from '../../src/core/discovery/links.js';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';

/** The columns of a publication `p`, as the user in $1 reads it. */
export const LISTING = `p.*,
    (SELECT display_name FROM users WHERE id = p.owner_id) AS author_name,
    (SELECT true FROM collections WHERE user_id = $1 AND publication_id = p.id) AS collected`;

export const authorSchema = z.object({id: z.uuid(), displayName: z.string()});

export const listingSchema = z.object({
    id: z.uuid(),
    sceneId: z.uuid(),
    snapshotKey: z.string().describe('Changes each time the scene is published'),
    url: z.url(),
    title: z.string(),
    description: z.string(),
    tags: z.array(z.string()),
    visibility: z.enum(['public', 'link']),
    status: z.enum(['live', 'hidden', 'removed']),
    allowRemix: z.boolean(),
    author: authorSchema,
    objectCount: z.int(),
    collectCount: z.int(),
    collected: z.boolean().describe('By the caller'),
    createdAt: z.iso.datetime(),
    publishedAt: z.iso.datetime().describe('When the present snapshot was made'),
});

export const detailSchema = listingSchema.extend({
    downloadBytes: z.int(),
    remixedFrom: z.object({title: z.string(), authorName: z.string(), publicationId: z.uuid().nullable().describe('While the source is public')}).nullable(),
    sceneVersion: z.int().describe('The version of the scene that the snapshot holds'),
    review: z.enum(['pending', 'removed']).nullable(),
});

/** Anyone sees a live publication; its author and the moderators also see one that is under review. */
const canSee = (row, user) => row.status === 'live' || (row.status === 'hidden' && (user?.id === row.owner_id || user?.role === 'moderator'));

export function createListings({sql, settings}, {snapshots}) {
    const toJson = (row) => ({
        id: row.id,
        sceneId: row.scene_id,
        snapshotKey: row.snapshot_key,
        url: webLinkOf(settings.publicUrl, row.id),
        title: row.title,
        description: row.description,
        tags: row.tags,
        visibility: row.visibility,
        status: row.status,
        allowRemix: row.allow_remix,
        author: {id: row.owner_id, displayName: row.author_name},
        objectCount: row.object_count,
        collectCount: row.collect_count,
        collected: Boolean(row.collected),
        createdAt: row.created_at,
        publishedAt: row.published_at,
    });

    async function creditOf({sceneId, title, authorName}) {
        const [source] = await sql('SELECT id, listed FROM publications WHERE scene_id = $1 ORDER BY created_at LIMIT 1', [sceneId]);
        return {title, authorName, publicationId: source?.listed ? source.id : null};
    }

    return {
        toJson,

        toDetail: async (row) => ({
            ...toJson(row),
            downloadBytes: await snapshots.downloadBytes(row),
            remixedFrom: row.remixed_from && (await creditOf(row.remixed_from)),
            sceneVersion: row.scene_version,
            review: row.review,
        }),

        /** The row of a publication that `user`, who may be no one, can see. */
        async seenBy(user, id, {transaction, lock} = {}) {
            const [row] = await sql(`SELECT ${LISTING} FROM publications p WHERE id = $2 ${lock ? `FOR ${lock}` : ''}`, [user?.id ?? null, id], transaction);
            if (!row || !canSee(row, user)) {
                throw noLongerAvailable();
            }
            return row;
        },

        /** The row that a scene has or once had. */
        ofScene: async (ownerId, sceneId) => (await sql(`SELECT ${LISTING} FROM publications p WHERE owner_id = $1 AND scene_id = $2`, [ownerId, sceneId]))[0],
    };
}
