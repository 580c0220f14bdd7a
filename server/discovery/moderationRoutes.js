import * as z from 'zod';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {REPORT_REASONS, decisionSchema, pageQuerySchema, reportSchema} from '../../src/core/discovery/schema.js';
import {LIMITS} from '../../src/core/limits.js';
import {httpError} from '../http/errors.js';
import {LISTING, listingSchema} from './listings.js';
import {PAGE_LIMIT, pageSchema, readCursor, toPage} from './paging.js';

const caseSchema = listingSchema.extend({reports: z.partialRecord(z.enum(REPORT_REASONS), z.int()).describe('Open reports, by reason')});

export function addModerationRoutes({route, sql, sequelize, limits, log}, {Publication, listings, publisher}) {
    async function report(userId, {publicationId, reason}, transaction) {
        const publication = await Publication.findByPk(publicationId, {transaction, lock: true});
        if (!publication || publication.withdrawn || publication.review === 'removed') {
            throw noLongerAvailable();
        }
        if (publication.ownerId === userId) {
            throw httpError(400, 'invalid', "You can't report your own scene");
        }
        // A report that a moderator has answered counts again only against a newer snapshot.
        await sql(
            `INSERT INTO reports (publication_id, reporter_id, reason) VALUES ($1, $2, $3)
             ON CONFLICT (publication_id, reporter_id) DO UPDATE SET reason = $3, reviewed_at = NULL
             WHERE reports.reviewed_at IS NULL OR reports.reviewed_at < (SELECT published_at FROM publications WHERE id = $1)`,
            [publicationId, userId, reason],
            transaction,
        );
        const [{open}] = await sql(
            'SELECT count(*)::integer AS open FROM reports WHERE publication_id = $1 AND reviewed_at IS NULL',
            [publicationId],
            transaction,
        );
        if (open >= LIMITS.reportsToHide) {
            await publication.update({review: 'pending'}, {transaction});
        }
    }

    async function decide(moderator, id, decision, transaction) {
        await listings.seenBy(moderator, id, {transaction, lock: 'UPDATE'});
        await Publication.update({review: decision === 'remove' ? 'removed' : null}, {where: {id}, transaction});
        await sql('UPDATE reports SET reviewed_at = now() WHERE publication_id = $1 AND reviewed_at IS NULL', [id], transaction);
        if (decision === 'remove') {
            await publisher.withdraw({id}, transaction);
        }
        log.info({moderatorId: moderator.id, decision}, 'Reviewed a publication');
    }

    route({
        method: 'post',
        path: '/reports',
        summary: 'Report a publication',
        description: `${LIMITS.reportsToHide} different reporters hide it until a moderator has reviewed it.`,
        limit: limits.define('report', {points: 60, seconds: 3600, message: 'You have sent many reports'}),
        body: reportSchema,
        errors: {404: 'No longer available'},
        handler: ({user, body}) => sequelize.transaction((transaction) => report(user.id, body, transaction)),
    });

    route({
        method: 'get',
        path: '/moderation',
        summary: 'List reported publications, hidden ones first',
        role: 'moderator',
        query: pageQuerySchema,
        response: pageSchema(caseSchema),
        async handler({user, query}) {
            const {count = 0, position = 0} = readCursor(query.cursor) ?? {};
            const rows = await sql(
                `SELECT ${LISTING}, (status = 'live')::integer AS turn,
                    (SELECT coalesce(json_object_agg(reason, total), '{}') FROM (
                        SELECT reason, count(*) AS total FROM reports WHERE publication_id = p.id AND reviewed_at IS NULL GROUP BY reason
                    ) reasons) AS reports
                 FROM (
                     SELECT id FROM (SELECT publication_id AS id FROM reports WHERE reviewed_at IS NULL UNION SELECT id FROM publications WHERE review = 'pending') open,
                         LATERAL (SELECT status, position FROM publications WHERE id = open.id LIMIT 1) found
                     WHERE status <> 'removed' AND ((status = 'live')::integer, position) > ($2, $3)
                     ORDER BY status = 'live', position LIMIT ${PAGE_LIMIT}
                 ) page JOIN publications p USING (id) ORDER BY turn, position`,
                [user.id, count, position],
            );
            const toCase = (row) => ({...listings.toJson(row), reports: row.reports});
            return toPage(rows, toCase, (row) => ({count: row.turn, position: row.position}));
        },
    });

    route({
        method: 'post',
        path: '/moderation/:id',
        summary: 'Restore or remove a publication',
        role: 'moderator',
        body: decisionSchema,
        handler: ({user, params, body}) => sequelize.transaction((transaction) => decide(user, params.id, body.decision, transaction)),
    });
}
