import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {pageQuerySchema, publishSchema} from '../../src/core/discovery/schema.js';
import {MB} from '../../src/core/limits.js';
import {notFound} from '../http/errors.js';
import {LISTING, detailSchema, listingSchema} from './listings.js';
import {PAGE_LIMIT, pageSchema, readCursor, toPage} from './paging.js';

export function addPublishingRoutes({route, sql, sequelize, limits}, {listings, publisher}) {
    route({
        method: 'post',
        path: '/publications',
        summary: 'Publish a scene as the server has it now',
        description: 'Publishing a scene again replaces its snapshot and listing, and keeps its id, link, collect count and reports.',
        limit: limits.define('publish', {points: 300, seconds: 600, message: 'You are publishing very fast'}),
        body: publishSchema,
        bodyLimit: 2 * MB,
        costly: true,
        status: 201,
        response: detailSchema,
        errors: {
            403: 'A moderator removed it',
            404: "The scene isn't the caller's",
            413: "The caller's storage is full",
            415: "The cover isn't a picture",
            422: 'The object in `objectId` has no usable file',
        },
        async handler({user, body}) {
            await publisher.publish(user.id, body);
            return listings.toDetail(await listings.ofScene(user.id, body.sceneId));
        },
    });

    route({
        method: 'get',
        path: '/publications',
        summary: "List the caller's own publications, link-only and hidden ones included",
        query: pageQuerySchema,
        response: pageSchema(listingSchema),
        async handler({user, query}) {
            const rows = await sql(
                `SELECT ${LISTING} FROM publications p WHERE owner_id = $1 AND status <> 'removed' AND ($2::bigint IS NULL OR position < $2)
                 ORDER BY position DESC LIMIT ${PAGE_LIMIT}`,
                [user.id, readCursor(query.cursor)?.position ?? null],
            );
            return toPage(rows, listings.toJson);
        },
    });

    route({
        method: 'get',
        path: '/scenes/:id/publication',
        summary: "Read the publication of one of the caller's scenes, even once it is unpublished",
        response: detailSchema,
        async handler({user, params}) {
            const row = await listings.ofScene(user.id, params.id);
            return row ? listings.toDetail(row) : Promise.reject(notFound('A publication'));
        },
    });

    route({
        method: 'delete',
        path: '/publications/:id',
        summary: 'Unpublish',
        async handler({user, params}) {
            if ((await sequelize.transaction((transaction) => publisher.withdraw({id: params.id, ownerId: user.id}, transaction))) === 0) {
                throw noLongerAvailable();
            }
        },
    });
}
