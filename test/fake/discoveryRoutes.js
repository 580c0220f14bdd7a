import {randomUUID} from 'node:crypto';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {webLinkOf} from '../../src/core/discovery/links.js';
import {PAGE_SIZE, feedQuerySchema, pageQuerySchema, publishSchema, reportSchema} from '../../src/core/discovery/schema.js';
import {searchListings} from '../../src/core/discovery/search.js';
import {LIMITS, MB} from '../../src/core/limits.js';
import {assetIdsOf, entriesToWire} from '../../src/core/scene/index.js';
import {makeJpeg} from '../support/fixtures.js';
import {assetKey} from './assetRoutes.js';
import {findScene, latestOf} from './fakeScenes.js';

function pageOf(items, cursor) {
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    return {items: items.slice(end - PAGE_SIZE, end), cursor: end < items.length ? String(end) : null};
}

export function addRoutes({route, state}) {
    const publications = new Map();

    function statusOf({sceneId, sceneVersion, withdrawn, reporters}) {
        const later = state.scenes.get(sceneId)?.versions.slice(sceneVersion);
        if (withdrawn || !later || later.some(({deleted}) => deleted)) {
            return 'removed';
        }
        return reporters.size >= LIMITS.reportsToHide ? 'hidden' : 'live';
    }

    function toJson(publication, user) {
        const {entries, collectors, reporters, withdrawn, ...listing} = publication;
        return {...listing, status: statusOf(publication), collectCount: collectors.size, collected: collectors.has(user?.id)};
    }

    function find(id, user) {
        const publication = publications.get(id);
        const status = publication && statusOf(publication);
        if (status !== 'live' && !(status === 'hidden' && publication.author.id === user?.id)) {
            throw noLongerAvailable();
        }
        return publication;
    }

    function publish({user, body: {cover, viewpoint, ...listing}, req}) {
        const scene = findScene(state, user.id, listing.sceneId);
        const id = randomUUID();
        const first = {id, url: webLinkOf(`http://${req.host}`, id), allowRemix: true, createdAt: new Date(), collectors: new Map(), reporters: new Set()};
        const publication = [...publications.values()].find(({sceneId}) => sceneId === scene.id) ?? first;
        const snapshot = {entries: latestOf(scene).entries, sceneVersion: scene.versions.length, snapshotKey: randomUUID(), publishedAt: new Date()};
        Object.assign(publication, listing, snapshot, {author: {id: user.id, displayName: user.displayName}, withdrawn: false});
        publications.set(publication.id, publication);
        return toJson(publication, user);
    }

    function unpublish({user, params}) {
        const publication = publications.get(params.id);
        if (publication?.author.id !== user.id) {
            throw noLongerAvailable();
        }
        publication.withdrawn = true;
    }

    function sendAsset({author, entries}, {params: {assetId}, res}) {
        if (!assetIdsOf(entries).includes(assetId)) {
            throw noLongerAvailable();
        }
        res.send(state.assets.get(assetKey(author.id, assetId)).file);
    }

    function browse({user, query: {sort, q, tag, authorId, cursor}}) {
        const wanted = (item) => (!tag || item.tags.includes(tag)) && (!authorId || item.author.id === authorId);
        const listed = [...publications.values()]
            .reverse()
            .map((publication) => toJson(publication, user))
            .filter((item) => item.status === 'live' && item.visibility === 'public' && wanted(item))
            .sort((a, b) => (sort === 'collected' ? b.collectCount - a.collectCount : 0));
        return pageOf(searchListings(listed, q), cursor);
    }

    function collect({user, params}) {
        const {collectors} = find(params.id);
        return {collectCount: collectors.set(user.id, collectors.get(user.id) ?? new Date()).size};
    }

    function uncollect({user, params}) {
        const collectors = publications.get(params.id)?.collectors ?? new Map();
        collectors.delete(user.id);
        return {collectCount: collectors.size};
    }

    function listCollection({user, query}) {
        const items = [...publications.values()]
            .filter(({collectors}) => collectors.has(user.id))
            .map((publication) => ({...toJson(publication, user), addedAt: publication.collectors.get(user.id)}))
            .map((item) => (item.status === 'live' ? item : {id: item.id, title: item.title, status: 'removed', addedAt: item.addedAt}))
            .sort((a, b) => b.addedAt - a.addedAt);
        return pageOf(items, query.cursor);
    }

    function report({user, body}) {
        find(body.publicationId).reporters.add(user.id);
    }

    const read = (part, answer) =>
        route({method: 'get', path: `/publications/:id${part}`, auth: 'optional', handler: (call) => answer(find(call.params.id, call.user), call)});

    read('', (publication, {user}) => toJson(publication, user));
    read('/snapshot', ({sceneId, sceneVersion, title, entries}) => ({
        ...entriesToWire(entries, {whole: true}),
        id: sceneId,
        version: sceneVersion,
        title,
        full: true,
    }));
    read('/cover', async (_, {res}) => res.type('jpeg').send(await makeJpeg()));
    read('/assets/:assetId', sendAsset);
    route({method: 'post', path: '/publications', body: publishSchema, bodyLimit: 2 * MB, status: 201, handler: publish});
    route({method: 'delete', path: '/publications/:id', handler: unpublish});
    route({method: 'get', path: '/discovery', query: feedQuerySchema, handler: browse});
    route({method: 'post', path: '/collect/:id', handler: collect});
    route({method: 'delete', path: '/collect/:id', handler: uncollect});
    route({method: 'get', path: '/collection', query: pageQuerySchema, handler: listCollection});
    route({method: 'post', path: '/reports', body: reportSchema, handler: report});
}
