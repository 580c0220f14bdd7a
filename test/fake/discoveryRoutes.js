import {httpError, notFound} from '../../server/http/errors.js';
import {feedQuerySchema, pageQuerySchema} from '../../src/core/discovery/schema.js';
import {searchListings} from '../../src/core/discovery/search.js';
import {findPublication, isListed, listingsFor, pageOf} from './fakePublications.js';

const POPULAR_TAGS = 12;

export function addRoutes({route, state}) {
    const {publications} = state;
    const blocks = new Map();
    const blockedBy = ({id}) => blocks.get(id) ?? blocks.set(id, new Set()).get(id);
    const shownTo = (user) => listingsFor(state, user).filter((item) => isListed(item) && !blockedBy(user).has(item.author.id));
    const everyone = () => [...state.users.values()].map(({user: {id, displayName}}) => ({id, displayName}));

    function browse({user, query}) {
        const {sort, q, tag, authorId} = query;
        const listed = shownTo(user)
            .filter((item) => (!tag || item.tags.includes(tag)) && (!authorId || item.author.id === authorId))
            .sort((a, b) => (sort === 'collected' ? b.collectCount - a.collectCount : 0));
        return pageOf(searchListings(listed, q), query);
    }

    function listTags({user}) {
        const shown = shownTo(user);
        const counted = [...new Set(shown.flatMap(({tags}) => tags))].sort().map((tag) => {
            const authorIds = shown.filter(({tags}) => tags.includes(tag)).map(({author}) => author.id);
            return {tag, authors: new Set(authorIds).size, uses: authorIds.length};
        });
        counted.sort((a, b) => b.authors - a.authors || b.uses - a.uses);
        return {tags: counted.slice(0, POPULAR_TAGS).map(({tag}) => tag)};
    }

    function findAuthor(user, id) {
        const author = everyone().find((other) => other.id === id);
        const theirs = listingsFor(state).filter((item) => item.author.id === id);
        if (!author || theirs.length === 0) {
            throw notFound('That author');
        }
        const listed = theirs.filter(isListed);
        return {...author, sceneCount: listed.length, collectCount: listed.reduce((sum, item) => sum + item.collectCount, 0), blocked: blockedBy(user).has(id)};
    }

    function block({user, params: {authorId}}) {
        if (authorId === user.id) {
            throw httpError(400, 'invalid', 'You can’t block yourself');
        }
        blockedBy(user).add(findAuthor(user, authorId).id);
    }

    function unblock({user, params}) {
        blockedBy(user).delete(params.authorId);
    }

    function collect({user, params}) {
        const {collectors} = findPublication(state, params.id);
        return {collectCount: collectors.set(user.id, collectors.get(user.id) ?? new Date()).size};
    }

    function uncollect({user, params}) {
        const collectors = publications.get(params.id)?.collectors ?? new Map();
        collectors.delete(user.id);
        return {collectCount: collectors.size};
    }

    function listCollection({user, query}) {
        const items = listingsFor(state, user)
            .filter(({collected}) => collected)
            .map((item) => (item.status === 'live' ? item : {id: item.id, title: item.title, status: 'removed'}))
            .map((item) => ({...item, addedAt: publications.get(item.id).collectors.get(user.id)}))
            .sort((a, b) => b.addedAt - a.addedAt);
        return pageOf(items, query);
    }

    route({method: 'get', path: '/discovery', query: feedQuerySchema, handler: browse});
    route({method: 'get', path: '/discovery/tags', handler: listTags});
    route({method: 'get', path: '/authors/:id', handler: ({user, params}) => findAuthor(user, params.id)});
    route({method: 'get', path: '/blocks', handler: ({user}) => ({authors: everyone().filter(({id}) => blockedBy(user).has(id))})});
    route({method: 'put', path: '/blocks/:authorId', handler: block});
    route({method: 'delete', path: '/blocks/:authorId', handler: unblock});
    route({method: 'post', path: '/collect/:id', handler: collect});
    route({method: 'delete', path: '/collect/:id', handler: uncollect});
    route({method: 'get', path: '/collection', query: pageQuerySchema, handler: listCollection});
}
