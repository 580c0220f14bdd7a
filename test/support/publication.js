import {createRemoteScene} from './remoteScene.js';

/** Makes a scene of `content` through the API and publishes it. Gives the publication, with its `scene` and `again(listing)`. */
export async function publishScene(author, listing, content) {
    const scene = await createRemoteScene(author, content);
    const request = {sceneId: scene.id, title: 'Desk', visibility: 'public', ...listing};
    const publication = await author.must.post('/publications', request);
    return {...publication, scene, path: `/publications/${publication.id}`, again: (changes) => author.post('/publications', {...request, ...changes})};
}

/** Every item of a paged list. `between` runs after each page. */
export async function readAllPages(client, path, query, between) {
    const items = [];
    let cursor;
    do {
        const page = await client.must.get(path, {query: {...query, cursor}});
        items.push(...page.items);
        cursor = page.cursor;
        await between?.(items);
    } while (cursor);
    return items;
}

export const reportAsEach = (reporters, {id}, reason = 'spam') =>
    Promise.all(reporters.map((reporter) => reporter.must.post('/reports', {publicationId: id, reason})));

export const signUpMany = (server, count) => Promise.all(Array.from({length: count}, () => server.signUp()));
