import {randomUUID} from 'node:crypto';
import {detailSchema} from '../../server/discovery/listings.js';
import {makePng} from '../support/fixtures.js';
import {publishScene, reportAsEach, signUpMany} from '../support/publication.js';
import {cube} from '../support/sceneParts.js';

export const describeContract = (server) =>
    describe('discovery', () => {
        const titlesFound = async (reader, query) => (await reader.must.get('/discovery', {query})).items.map(({title}) => title);
        const makeModerator = ({id, email}) =>
            server.state ? (server.state.users.get(email).user.role = 'moderator') : server.sql("UPDATE users SET role = 'moderator' WHERE id = $1", [id]);

        test('a published scene is found and collected, and counts once for each user', async () => {
            const [ann, bob] = await signUpMany(server, 2);
            const lamp = await publishScene(ann, {title: 'Café Lighthouse', tags: ['#Art', 'art', ' ART ']});
            await publishScene(ann, {title: 'Newer'});
            await publishScene(ann, {title: 'Secret lighthouse', visibility: 'link'});
            expect(lamp).toMatchObject({tags: ['art'], status: 'live', collectCount: 0, allowRemix: true, url: `${server.url}/p/${lamp.id}`});
            expect(await titlesFound(bob, {q: 'CAFE ligthhouse'})).toEqual(['Café Lighthouse']);

            expect(await bob.must.post(`/collect/${lamp.id}`)).toEqual({collectCount: 1});
            expect(await bob.must.post(`/collect/${lamp.id}`)).toEqual({collectCount: 1});
            expect(await bob.must.get('/collection')).toMatchObject({items: [{id: lamp.id, collectCount: 1, collected: true}], cursor: null});
            expect(await titlesFound(bob, {authorId: ann.id})).toEqual(['Newer', 'Café Lighthouse']);
            expect(await titlesFound(bob, {authorId: ann.id, sort: 'collected'})).toEqual(['Café Lighthouse', 'Newer']);

            expect(await bob.must.delete(`/collect/${lamp.id}`)).toEqual({collectCount: 0});
            expect((await bob.must.get('/collection')).items).toEqual([]);
        });

        test('a snapshot stays frozen with its assets until the scene is published again', async () => {
            const [ann, bob] = await signUpMany(server, 2);
            const picture = cube(1, {assetId: (await ann.must.upload(await makePng())).id});
            const {id, url, path, scene, again} = await publishScene(ann, {}, {objects: [picture]});
            await bob.must.post(`/collect/${id}`);

            await scene.save({removed: [picture.id], objects: [cube(2)]});
            expect((await server.anonymous.must.get(`${path}/snapshot`)).objects).toEqual([picture]);
            expect((await server.anonymous.get(`${path}/assets/${picture.assetId}`)).ok).toBe(true);

            expect((await again()).body).toMatchObject({id, url, collectCount: 1});
            expect((await server.anonymous.must.get(`${path}/snapshot`)).objects).toEqual([cube(2)]);
            expect((await server.anonymous.get(`${path}/assets/${picture.assetId}`)).status).toBe(404);
        });

        test.each([
            ['unpublishing', (ann, {path}) => ann.must.delete(path)],
            ['deleting the scene, even once it is brought back,', (ann, {scene}) => scene.remove().then(() => scene.save({}))],
            ['deleting the account', (ann) => ann.must.delete('/account', {password: ann.password})],
        ])('%s takes the listing, snapshot, cover and assets out of reach', async (_way, withdraw) => {
            const [ann, bob] = await signUpMany(server, 2);
            const {id: assetId} = await ann.must.upload(await makePng());
            const publication = await publishScene(ann, {}, {objects: [cube(1, {assetId})]});
            await bob.must.post(`/collect/${publication.id}`);

            await withdraw(ann, publication);
            const answers = await Promise.all(['', '/snapshot', '/cover', `/assets/${assetId}`].map((part) => bob.get(publication.path + part)));
            expect(answers.map(({status}) => status)).toEqual([404, 404, 404, 404]);
            expect(await titlesFound(bob, {authorId: ann.id})).toEqual([]);
            expect((await bob.must.get('/collection')).items).toMatchObject([{id: publication.id, status: 'removed'}]);
        });

        test('five different reporters hide a publication, whatever its author then does, until a moderator decides', async () => {
            const [ann, last, ...others] = await signUpMany(server, 6);
            const publication = await publishScene(ann);
            await reportAsEach([...others, ...others], publication);
            expect((await last.get(publication.path)).status).toBe(200);

            await reportAsEach([last], publication);
            expect((await publication.again()).body.status).toBe('hidden');
            await ann.must.delete(publication.path);
            expect((await publication.again()).body.status).toBe('hidden');
            expect((await last.get(publication.path)).status).toBe(404);
            expect(await titlesFound(ann, {authorId: ann.id})).toEqual([]);
            expect((await ann.must.get('/publications')).items).toMatchObject([{status: 'hidden'}]);

            expect((await last.get('/moderation')).status).toBe(404);
            await makeModerator(last);
            expect((await last.must.get('/moderation')).items).toMatchObject([{id: publication.id, reports: {spam: 5}}]);
            await last.must.post(`/moderation/${publication.id}`, {decision: 'restore'});
            await reportAsEach(others, publication);
            expect([(await last.must.get('/moderation')).items, await titlesFound(ann, {authorId: ann.id})]).toEqual([[], ['Desk']]);

            await last.must.post(`/moderation/${publication.id}`, {decision: 'remove'});
            expect(await ann.must.get(`${publication.scene.path}/publication`)).toMatchObject({status: 'removed', review: 'removed'});
            expect((await publication.again()).status).toBe(403);
        });

        test('a remix is the caller’s own copy, with its assets and a credit, unless the author forbids it', async () => {
            const [ann, bob] = await signUpMany(server, 2);
            const picture = cube(1, {assetId: (await ann.must.upload(await makePng())).id});
            const source = await publishScene(ann, {title: 'Source'}, {objects: [picture]});
            const sceneId = randomUUID();
            await bob.must.post(`${source.path}/remix`, {sceneId});
            await bob.must.post(`${source.path}/remix`, {sceneId});
            expect(await bob.must.get(`/scenes/${sceneId}`)).toMatchObject({title: 'Source', version: 1, objects: [picture]});
            expect((await bob.get(`/assets/${picture.assetId}`)).status).toBe(200);
            const published = detailSchema.parse(await bob.must.post('/publications', {sceneId, title: 'Mine', visibility: 'link'}));
            expect(published.remixedFrom).toEqual({title: 'Source', authorName: ann.displayName, publicationId: source.id});

            await source.again({allowRemix: false});
            expect((await bob.post(`${source.path}/remix`, {sceneId: randomUUID()})).status).toBe(403);
        });

        test('blocking an author takes their scenes and tags out of the caller’s Discovery', async () => {
            const [ann, bob] = await signUpMany(server, 2);
            await publishScene(ann, {tags: ['a-tag']});
            const seen = async () => [
                (await bob.must.get(`/authors/${ann.id}`)).blocked,
                (await bob.must.get('/blocks')).authors,
                (await bob.must.get('/discovery/tags')).tags.includes('a-tag'),
                await titlesFound(bob, {tag: 'a-tag'}),
            ];
            await bob.must.put(`/blocks/${ann.id}`);
            expect(await seen()).toEqual([true, [{id: ann.id, displayName: ann.displayName}], false, []]);
            await bob.must.delete(`/blocks/${ann.id}`);
            expect(await seen()).toEqual([false, [], true, ['Desk']]);
            expect([(await ann.put(`/blocks/${ann.id}`)).status, (await ann.get(`/authors/${bob.id}`)).status]).toEqual([400, 404]);
        });
    });
