import {httpError} from '../../server/http/errors.js';
import {decisionSchema, pageQuerySchema, reportSchema} from '../../src/core/discovery/schema.js';
import {LIMITS} from '../../src/core/limits.js';
import {findPublication, listingOf, pageOf} from './fakePublications.js';

// A report is `{reason, answeredAt}`, with the snapshot at which a moderator answered it.
const openReportsOf = ({reports}) => [...reports.values()].filter(({answeredAt}) => !answeredAt);

export function addRoutes({route, state}) {
    function report({user, body: {publicationId, reason}}) {
        const publication = findPublication(state, publicationId, {role: 'moderator'});
        if (publication.author.id === user.id) {
            throw httpError(400, 'invalid', 'You can’t report your own scene');
        }
        if (publication.reports.get(user.id)?.answeredAt !== publication.snapshotKey) {
            publication.reports.set(user.id, {reason});
        }
        if (openReportsOf(publication).length >= LIMITS.reportsToHide) {
            publication.review = 'pending';
        }
    }

    function listCases({user, query}) {
        const count = (counts, {reason}) => ({...counts, [reason]: (counts[reason] ?? 0) + 1});
        const cases = [...state.publications.values()]
            .filter((publication) => openReportsOf(publication).length > 0)
            .map((publication) => ({...listingOf(state, publication, user), reports: openReportsOf(publication).reduce(count, {})}));
        const hiddenFirst = ['hidden', 'live'].flatMap((wanted) => cases.filter(({status}) => status === wanted));
        return pageOf(hiddenFirst, query);
    }

    function decide({user, params, body}) {
        const publication = findPublication(state, params.id, user);
        publication.review = body.decision === 'remove' ? 'removed' : null;
        openReportsOf(publication).forEach((open) => (open.answeredAt = publication.snapshotKey));
    }

    route({method: 'post', path: '/reports', body: reportSchema, handler: report});
    route({method: 'get', path: '/moderation', role: 'moderator', query: pageQuerySchema, handler: listCases});
    route({method: 'post', path: '/moderation/:id', role: 'moderator', body: decisionSchema, handler: decide});
}
