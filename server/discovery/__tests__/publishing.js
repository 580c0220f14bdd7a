import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {runAdmin} from '../../../test/support/admin.js';
import {makeGlb, makeJpeg} from '../../../test/support/fixtures.js';
import {publishScene, signUpMany} from '../../../test/support/publication.js';
import {cube} from '../../../test/support/sceneParts.js';
import {waitFor} from '../../../test/support/waitFor.js';

export function describePublishing(server) {
    const whenServed = (client, path) => waitFor(async () => (await client.get(path)).status === 200).then(() => client.get(path));

    async function deleteAccount(user) {
        await user.must.delete('/account', {password: user.password});
        await waitFor(async () => (await server.sql('SELECT 1 FROM users WHERE id = $1', [user.id])).length === 0);
    }

    test('a publication shows its cover and opening view, and nothing private', async () => {
        const ann = await server.signUp({displayName: 'Ann', device: {kind: 'phone', name: 'Kitchen phone'}});
        const photo = await makeJpeg({orientation: 8});
        const asset = await ann.must.upload(photo, {fields: {sourceUrl: 'https://example.test/private-album'}});
        const viewpoint = {position: [1, 2, 3], target: [0, 1, 0]};
        const {path} = await publishScene(ann, {title: 'Listed title', viewpoint, cover: photo.toString('base64')}, {objects: [cube(1, {assetId: asset.id})]});

        const display = await whenServed(server.anonymous, `${path}/assets/${asset.id}`);
        const [detail, snapshot, cover] = await Promise.all(['', '/snapshot', '/cover'].map((part) => server.anonymous.get(path + part)));
        expect(snapshot.body).toMatchObject({title: 'Listed title', viewpoint});
        expect(detail.body).toMatchObject({author: {displayName: 'Ann'}, objectCount: 1});
        expect(detail.body.downloadBytes).toBe(display.body.length + Number(snapshot.headers['content-length']));
        expect(JSON.stringify([detail.body, snapshot.body])).not.toMatch(/@|private-album|Kitchen/);
        expect((await sharp(cover.body).metadata()).exif).toBeUndefined();
        [snapshot, cover, display].forEach(({headers}) => expect(headers['cache-control']).toContain('no-cache'));
    });

    test('a refusal names its field or its object, and leaves the publication as it was', async () => {
        const ann = await server.signUp();
        const {path, scene, again, snapshotKey} = await publishScene(ann);
        const wrong = [{title: ' '}, {description: 'x'.repeat(501)}, {tags: [...'abcdef']}, {visibility: 'friends'}];
        const answers = await Promise.all(wrong.map(again));
        expect(answers.map(({status, body}) => [status, body.error.field])).toEqual(wrong.map((fields) => [400, Object.keys(fields)[0]]));
        expect((await again({cover: btoa('<svg/>')})).status).toBe(415);

        const asset = await ann.must.upload(await makeGlb());
        await whenServed(ann, `/assets/${asset.id}/display`);
        await scene.save({objects: [cube(1), cube(2, {kind: 'model', name: 'Old truck', assetId: asset.id})]});
        await server.sql(`UPDATE assets SET state = 'failed' WHERE owner_id = $1`, [ann.id]);
        expect(await again()).toMatchObject({status: 422, body: {error: {message: expect.stringContaining('Old truck')}}});
        expect((await ann.must.get(path)).snapshotKey).toBe(snapshotKey);
    });

    test('a full-length listing in wide characters fits in the search indexes', async () => {
        // Each of the title's characters unfolds into several, and the dashes have every part indexed twice.
        const text = (length, from) => Array.from({length}, (_, at) => (at === 9 ? '-' : String.fromCodePoint(0x3300 + ((from + 7 * at) % 88)))).join('');
        const {status} = await publishScene(await server.signUp(), {
            title: text(60, 0),
            tags: [1, 2, 3, 4, 5].map((from) => `𠀀𠁀𠂀𠃀𠄀𠅀𠆀𠇀𠈀-${from}𠉀𠊀𠋀𠌀𠍀𠎀𠏀𠐀𠑀`),
        });
        expect(status).toBe('live');
    });

    test('a snapshot alone keeps an asset from the sweep, until it is unpublished', async () => {
        const ann = await server.signUp();
        const asset = await ann.must.upload(await makeJpeg());
        const {path, scene} = await publishScene(ann, {}, {objects: [cube(1, {assetId: asset.id})]});
        await scene.save({removed: [cube(1).id]});
        // As if History had expired, long after the asset was last wanted.
        await server.sql('DELETE FROM scene_records WHERE scene_id = $1 AND until_version IS NOT NULL', [scene.id]);
        await server.sql(`UPDATE assets SET wanted_at = now() - interval '1 year' WHERE owner_id = $1`, [ann.id]);
        const statusAfterSweep = () => runAdmin(server, 'sweep-assets').then(async () => (await ann.get(`/assets/${asset.id}`)).status);

        expect(await statusAfterSweep()).toBe(200);
        await ann.must.delete(path);
        expect(await statusAfterSweep()).toBe(404);
    });

    test('a remix has its own assets and its credit, and outlives the original and its author', async () => {
        const [ann, bob] = await Promise.all([server.signUp({displayName: 'Ann'}), server.signUp()]);
        const asset = await ann.must.upload(await makeJpeg({orientation: 8}));
        const objects = [cube(1, {assetId: asset.id})];
        const original = await publishScene(ann, {title: 'Island', allowRemix: false}, {objects});
        const sceneId = randomUUID();
        const remix = () => bob.post(`${original.path}/remix`, {sceneId});
        expect((await remix()).status).toBe(403);

        await original.again({allowRemix: true});
        await Promise.all([remix(), remix()]);
        expect((await bob.must.get('/scenes')).scenes).toMatchObject([{id: sceneId, title: 'Island', version: 1, thumbnailKey: expect.any(String)}]);
        const {id, remixedFrom} = await bob.must.post('/publications', {sceneId, title: 'My island', visibility: 'public'});
        expect(remixedFrom).toEqual({title: 'Island', authorName: 'Ann', publicationId: original.id});

        const credit = async () => (await server.anonymous.must.get(`/publications/${id}`)).remixedFrom;
        await original.again({visibility: 'link'});
        expect(JSON.stringify([await credit(), await bob.must.get(`/publications/${id}/snapshot`)])).not.toContain(original.id);

        await deleteAccount(ann);
        expect(existsSync(join(server.mediaDir, 'covers', ann.id))).toBe(false);
        expect(await credit()).toEqual({title: 'Island', authorName: 'Ann', publicationId: null});
        expect((await bob.must.get(`/scenes/${sceneId}`)).objects).toEqual(objects);
        expect((await sharp(await bob.must.get(`/assets/${asset.id}`)).metadata()).exif).toBeUndefined();
        expect((await server.anonymous.get(`/publications/${id}/assets/${asset.id}`)).status).toBe(200);
    });

    test('remixes that wait for a display copy leave the database free', async () => {
        const [ann, bob] = await signUpMany(server, 2);
        const asset = await ann.must.upload(await makeJpeg());
        const {path} = await publishScene(ann, {}, {objects: [cube(1, {assetId: asset.id})]});
        await whenServed(ann, `${path}/assets/${asset.id}`);
        const setState = (state) => server.sql('UPDATE assets SET state = $2 WHERE owner_id = $1', [ann.id, state]);

        await setState('pending');
        const remixes = Promise.all(Array.from({length: 12}, () => bob.post(`${path}/remix`, {sceneId: randomUUID()})));
        await waitFor(async () => (await server.sql(`SELECT FROM rate_limits WHERE key LIKE 'remix%' AND points = 12`)).length);
        expect((await server.anonymous.get('/health')).status).toBe(200);
        await setState('ready');
        expect((await remixes).map(({status}) => status)).toEqual(Array(12).fill(201));
    });

    test("a deleted account's collects stop counting", async () => {
        const [ann, bob] = await signUpMany(server, 2);
        const {id, path} = await publishScene(ann);
        await bob.must.post(`/collect/${id}`);
        await deleteAccount(bob);
        expect((await ann.must.get(path)).collectCount).toBe(0);
    });
}
