import {randomUUID} from 'node:crypto';
import escapeHtml from 'escape-html';
import {withSceneFields} from '../../server/discovery/publisher.js';
import {httpError, notFound} from '../../server/http/errors.js';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {webLinkOf} from '../../src/core/discovery/links.js';
import {pageQuerySchema, publishSchema, remixSchema} from '../../src/core/discovery/schema.js';
import {MB} from '../../src/core/limits.js';
import {displayQuery} from '../../src/core/media/wire.js';
import {assetIdsOf, entriesToWire} from '../../src/core/scene/index.js';
import {makeJpeg} from '../support/fixtures.js';
import {assetKey, sendAsset} from './assetRoutes.js';
import {findPublication, isListed, listingOf, listingsFor, pageOf} from './fakePublications.js';
import {addVersion, findScene, latestOf, newFakeScene} from './fakeScenes.js';

export function addRoutes({route, state}) {
    const {publications, scenes, assets} = state;
    const ofScene = (id) => [...publications.values()].find(({sceneId}) => sceneId === id);

    function detailOf(publication, user) {
        const {sceneId, ...credit} = entriesToWire(publication.entries).remixedFrom ?? {};
        const source = listingsFor(state).find((listing) => listing.sceneId === sceneId && isListed(listing));
        const remixedFrom = sceneId ? {...credit, publicationId: source?.id ?? null} : null;
        return {...listingOf(state, publication, user), remixedFrom, downloadBytes: JSON.stringify(publication.entries).length};
    }

    function publish({user, body: {cover, viewpoint, ...listing}, req}) {
        const scene = findScene(state, user.id, listing.sceneId);
        const id = randomUUID();
        const first = {id, url: webLinkOf(`http://${req.host}`, id), allowRemix: true, review: null, createdAt: new Date()};
        const publication = ofScene(scene.id) ?? {...first, collectors: new Map(), reports: new Map()};
        if (publication.review === 'removed') {
            throw httpError(403, 'removed', 'A moderator removed this scene, so it can’t be published again');
        }
        const entries = withSceneFields(latestOf(scene).entries, {title: listing.title, ...(viewpoint && {viewpoint})});
        const objectCount = entries.filter(({collection}) => collection === 'objects').length;
        const snapshot = {entries, objectCount, sceneVersion: scene.versions.length, snapshotKey: randomUUID(), publishedAt: new Date()};
        Object.assign(publication, listing, snapshot, {author: {id: user.id, displayName: user.displayName}, withdrawn: false});
        publications.set(publication.id, publication);
        return detailOf(publication, user);
    }

    function own(user, publication) {
        if (publication?.author.id !== user.id) {
            throw notFound('A publication');
        }
        return publication;
    }

    function unpublish({user, params}) {
        own(user, publications.get(params.id)).withdrawn = true;
    }

    function listOwn({user, query}) {
        const items = listingsFor(state, user).filter(({author, status}) => author.id === user.id && status !== 'removed');
        return pageOf(items, query);
    }

    function remix({user, device, params, body}) {
        const {sceneId, title, author, allowRemix, entries} = findPublication(state, params.id);
        if (!allowRemix) {
            throw httpError(403, 'remix_off', 'Remixing is turned off for this scene');
        }
        if (!scenes.has(body.sceneId)) {
            assetIdsOf(entries).forEach((id) => assets.set(assetKey(user.id, id), {...assets.get(assetKey(author.id, id)), ownerId: user.id}));
            const copy = newFakeScene(user.id, body.sceneId);
            addVersion(copy, {device, entries: withSceneFields(entries, {remixedFrom: {sceneId, title, authorName: author.displayName}})});
            scenes.set(copy.id, copy);
        }
        return body;
    }

    const snapshotOf = ({sceneId, sceneVersion, entries}) => ({...entriesToWire(entries, {whole: true}), id: sceneId, version: sceneVersion, full: true});

    function sendUsedAsset({author, entries}, call) {
        if (!assetIdsOf(entries).includes(call.params.assetId)) {
            throw noLongerAvailable();
        }
        return sendAsset(state, author.id, call.params.assetId, call);
    }

    const read = (path, answer, query) =>
        route({method: 'get', path, query, auth: 'optional', handler: (call) => answer(findPublication(state, call.params.id, call.user), call)});

    read('/p/:id', ({title}, {res}) => res.send(`<title>${escapeHtml(title)}</title>`));
    read('/publications/:id', (publication, {user}) => detailOf(publication, user));
    read('/publications/:id/snapshot', snapshotOf);
    read('/publications/:id/cover', async (_, {res}) => res.type('jpeg').send(await makeJpeg()));
    read('/publications/:id/assets/:assetId', sendUsedAsset, displayQuery);
    route({method: 'post', path: '/publications', body: publishSchema, bodyLimit: 2 * MB, status: 201, handler: publish});
    route({method: 'get', path: '/publications', query: pageQuerySchema, handler: listOwn});
    route({method: 'delete', path: '/publications/:id', handler: unpublish});
    route({method: 'get', path: '/scenes/:id/publication', handler: ({user, params}) => detailOf(own(user, ofScene(params.id)), user)});
    route({method: 'post', path: '/publications/:id/remix', body: remixSchema, status: 201, handler: remix});
}
