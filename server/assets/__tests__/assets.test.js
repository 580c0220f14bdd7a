import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {validateBytes} from 'gltf-validator';
import sharp from 'sharp';
import {LIMITS, MB} from '../../../src/core/limits.js';
import {inspectBytes} from '../../../src/core/media/inspect/index.js';
import {newObject} from '../../../src/core/scene/index.js';
import {QUADRANTS, makeGlb, makeJpeg, makePng} from '../../../test/support/fixtures.js';
import {colorDistance, frameRegion, makeAnimation, makeDracoGlb, makeGlbNaming, quadrantMeans, withDocument} from '../../../test/support/mediaFixtures.js';
import {startTestServer} from '../../../test/support/server.js';
import {VIDEO_LOCATION, makeVideo} from '../../../test/support/videoFixture.js';
import {waitFor} from '../../../test/support/waitFor.js';
import {displayOf, filesOf, prepare} from '../../../test/support/displayCopies.js';

const CAMERA = 'Fixture Camera';

let server, ann;

beforeAll(async () => {
    server = await startTestServer({env: {STORAGE_QUOTA_MB: '3'}});
});
beforeEach(async () => {
    ann = await server.signUp();
});
afterAll(() => server.stop());

async function saveSceneOf(user, assets) {
    const sceneId = randomUUID();
    const objects = assets.map(({id, type}) => newObject({id: randomUUID(), kind: type === 'mp4' ? 'video' : 'image', assetId: id}));
    await user.must.put(`/scenes/${sceneId}`, {baseVersion: 0, saveId: randomUUID(), title: 'Wall', objects});
    return sceneId;
}

describe('uploads', () => {
    test('that race are stored once', async () => {
        const png = await makePng();
        const answers = await Promise.all([1, 2, 3, 4, 5].map(() => ann.must.upload(png)));
        await displayOf(ann, answers[0].id);
        expect(new Set(answers.map(({storageKey}) => storageKey)).size).toBe(1);
        expect(filesOf(server, ann)).toEqual(['display', 'original']);
    });

    test('mend an asset whose files are gone', async () => {
        const png = await makePng();
        const {asset, copy} = await prepare(ann, png);
        await rm(join(server.mediaDir, asset.storageKey), {recursive: true});
        expect([(await prepare(ann, png)).copy, await ann.must.get(`/assets/${asset.id}`)]).toEqual([copy, png]);
    });

    test('count for their display copy when that is larger', async () => {
        await prepare(ann, await makePng());
        await server.sql(`UPDATE assets SET display = display || $2 WHERE owner_id = $1`, [ann.id, {bytes: 3 * MB}]);
        expect((await ann.upload(await makeJpeg())).body.error.code).toBe('storage_full');
    });

    test('that are refused leave nothing', async () => {
        const png = await makePng();
        const answers = [
            await ann.upload(png.subarray(0, 90)),
            await ann.upload(Buffer.concat([png], LIMITS.imageBytes + 1)),
            await ann.upload(png, {fields: {sourceUrl: 'file:///home/ann/a.png'}}),
            await ann.post('/assets', {sha256: 'no file'}),
            await ann.post('/assets', '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf', {
                headers: {'content-type': 'multipart/form-data; boundary=cut'},
            }),
        ];
        expect(answers.map(({status}) => status)).toEqual([415, 413, 400, 400, 400]);
        expect(answers[1].body.error).toMatchObject({message: 'Unsupported or too large', reason: expect.stringContaining('The limit is 20 MB')});
        await waitFor(() => filesOf(server, ann).length === 0);
    });

    test("stop at the account's quota, even when they race", async () => {
        const photos = await Promise.all([1, 2].map(async (shade) => Buffer.concat([await makeJpeg({color: [shade * 99, 0, 0]})], 2 * MB)));
        const answers = await Promise.all(photos.map((photo) => ann.upload(photo)));
        expect(answers.map(({status}) => status).sort()).toEqual([200, 413]);
        expect(answers.find(({ok}) => !ok).body.error).toMatchObject({code: 'storage_full', reason: expect.stringContaining('2 MB of 3 MB')});
        expect(await ann.must.get('/account/storage')).toMatchObject({usedBytes: 2 * MB, quotaBytes: 3 * MB});
    });
});

describe('the display copy', () => {
    test('of a photo is upright, fitted and anonymous', async () => {
        const photo = await makeJpeg({width: 3000, height: 200});
        const {copy, info} = await prepare(ann, photo);
        expect(info).toMatchObject({type: 'jpg', width: 2048, height: 137, bytes: copy.length});
        expect(colorDistance(await quadrantMeans(copy), QUADRANTS)).toBeLessThan(4);
        expect([photo.includes(CAMERA), copy.includes(CAMERA), (await sharp(copy).metadata()).exif]).toEqual([true, false, undefined]);
    });

    test.each(['gif', 'webp'])('of an animated %s is a sheet of its frames', async (format) => {
        const {copy, info} = await prepare(ann, await makeAnimation({format, delay: [30, 60, 90, 500], loop: 3}));
        const frames = await Promise.all([0, 1, 2, 3].map(async (frame) => (await quadrantMeans(copy, frameRegion(info, frame)))[0]));
        expect(info.animation).toMatchObject({delays: [30, 60, 90, 500], plays: 3});
        expect(frames).toEqual(QUADRANTS);
    });

    test('of a compressed model is a plain, valid one', async () => {
        const {copy} = await prepare(ann, await makeDracoGlb({textured: true}));
        expect(await inspectBytes(copy)).toMatchObject({triangles: 12, suitsPhone: true});
        expect((await validateBytes(new Uint8Array(copy))).issues.numErrors).toBe(0);
    });

    test("of a model has small textures, and nothing of its photos' or its own metadata", async () => {
        const scan = await withDocument(await makeGlb(), async (gltf, {node}) => {
            const photo = async (width) =>
                gltf
                    .createTexture()
                    .setMimeType('image/jpeg')
                    .setImage(new Uint8Array(await makeJpeg({orientation: 1, width})));
            gltf.getRoot()
                .listMaterials()[0]
                .setBaseColorTexture(await photo(96))
                .setEmissiveTexture(await photo(2200));
            node.setExtras({scannedAt: CAMERA});
        });
        const {copy} = await prepare(ann, scan);
        expect([(await inspectBytes(scan)).suitsPhone, (await inspectBytes(copy)).suitsPhone]).toEqual([false, true]);
        expect([copy.includes(CAMERA), copy.includes('baseColorTexture'), copy.includes('emissiveTexture')]).toEqual([false, true, true]);
    });

    test('of a model leaves out a file that it names, even one that is there', async () => {
        const {storageKey} = await ann.must.upload(await makePng());
        const {copy} = await prepare(ann, await makeGlbNaming(`${server.mediaDir}/${storageKey}/original`));
        expect([copy.includes('"images"'), copy.includes('PNG'), copy.includes('"meshes"')]).toEqual([false, false, true]);
    });

    test('of a file that is whole but cannot be decoded is a 422', async () => {
        const png = (await makePng()).fill(7, 70, 110);
        expect(await displayOf(ann, (await ann.must.upload(png)).id)).toMatchObject({status: 422, body: {error: {code: 'unreadable'}}});
    });

    test('is still made after the server is killed', async () => {
        const {id} = await ann.must.upload(await makeGlb());
        await server.restart({signal: 'SIGKILL'});
        expect((await displayOf(ann, id)).status).toBe(200);
    });
});

test('others get no location, from a publication or a remix, which outlives its source and gives way to the true originals', async () => {
    const video = await makeVideo({quickTime: true, rotation: 90});
    const sticker = await sharp(await makeJpeg())
        .keepExif()
        .webp()
        .toBuffer();
    const originals = [video, await makeJpeg(), sticker, await makeAnimation()];
    const prepared = await Promise.all(originals.map((bytes) => prepare(ann, bytes)));
    const assets = prepared.map(({asset}) => asset);
    const tells = (bytes) => bytes.includes(VIDEO_LOCATION) || bytes.includes(CAMERA);
    expect(originals.map(tells)).toEqual([true, true, true, false]);
    await ann.must.put(`/assets/${assets[0].id}/poster`, await makeJpeg());

    const {id} = await ann.must.post('/publications', {
        sceneId: await saveSceneOf(ann, assets),
        title: 'Wall',
        description: '',
        tags: [],
        visibility: 'public',
    });
    const paths = [...assets.map((asset) => asset.id), `${assets[0].id}?part=poster`];
    const published = await Promise.all(paths.map((path) => server.anonymous.must.get(`/publications/${id}/assets/${path}`)));
    expect(published.some(tells)).toBe(false);
    expect(await inspectBytes(published[0])).toMatchObject({width: 64, height: 96});
    expect(published[0].indexOf('moov')).toBeLessThan(published[0].indexOf('mdat'));

    const ben = await server.signUp();
    await ben.must.post(`/publications/${id}/remix`, {sceneId: randomUUID()});
    await ann.must.delete('/account', {password: ann.password});
    await waitFor(() => filesOf(server, ann).length === 0);
    const remixed = await Promise.all(assets.map((asset) => ben.must.get(`/assets/${asset.id}`)));
    expect(remixed.some(tells)).toBe(false);
    expect(await Promise.all(remixed.map(inspectBytes))).toMatchObject([{type: 'mp4'}, {type: 'jpg'}, {type: 'webp', width: 96}, {type: 'gif', frames: 4}]);
    expect((await displayOf(ben, assets[3].id)).body).toEqual(prepared[3].copy);
    expect((await displayOf(ben, assets[0].id, {part: 'poster'})).status).toBe(200);

    for (const [index, original] of originals.entries()) {
        expect(await ben.must.upload(original)).toMatchObject({id: assets[index].id, bytes: original.length});
        expect((await ben.must.get(`/assets/${assets[index].id}`)).equals(original)).toBe(true);
        expect((await displayOf(ben, assets[index].id)).body).toEqual(prepared[index].copy);
    }
    expect((await displayOf(ben, assets[0].id, {part: 'poster'})).status).toBe(200);
});

test('a file goes once nothing has used it for a day', async () => {
    const [used, unused, fresh] = await Promise.all([0, 1, 2].map(async (index) => (await prepare(ann, await makePng({color: QUADRANTS[index]}))).asset));
    await saveSceneOf(ann, [used]);
    await server.sql(`UPDATE assets SET wanted_at = now() - interval '25 hours' WHERE owner_id = $1 AND id <> $2`, [ann.id, fresh.id]);
    await promisify(execFile)('node', ['server/admin.js', 'sweep-assets'], {env: {...process.env, ...server.env}});
    const answers = await Promise.all([used, unused, fresh].map(({id}) => ann.get(`/assets/${id}`)));
    expect(answers.map(({status}) => status)).toEqual([200, 404, 200]);
    expect(filesOf(server, ann)).toHaveLength(4);
});

test('a remix that is refused leaves no files', async () => {
    const bob = await server.signUp();
    const sceneId = await saveSceneOf(ann, [await ann.must.upload(await makePng())]);
    const {id} = await ann.must.post('/publications', {sceneId, title: 'Wall', visibility: 'link'});
    expect([(await bob.post(`/publications/${id}/remix`, {sceneId})).status, filesOf(server, bob)]).toEqual([404, []]);
});
