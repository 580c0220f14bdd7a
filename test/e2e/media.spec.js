import {randomUUID} from 'node:crypto';
import {newObject} from '../../src/core/scene/index.js';
import {QUADRANTS, makeGlb, makeJpeg, makePng} from '../support/fixtures.js';
import {colorDistance, makeAnimatedGlb, makeAnimation, makeDracoGlb, makeGlbNaming} from '../support/mediaFixtures.js';
import {readPixels} from '../support/pixels.js';
import {makeVideo} from '../support/videoFixture.js';
import {editorOf, shape, storeScene} from './support/editor.js';
import {chooseFiles, importFiles} from './support/importing.js';
import {expect, test} from './support/index.js';

const [RED, GREEN, BLUE, YELLOW] = QUADRANTS;
const MAGENTA = [230, 20, 230];

const isMagenta = ([red, green, blue]) => Math.min(red, blue) > green + 120;

const contentOf = (phone, object, read) => phone.page.evaluate(`(${read})(window.scenelark.stage.viewOf('${object.id}').content())`);
const storedAssets = (phone) => phone.page.evaluate((id) => window.scenelark.ports.files.list(`${id}/assets`), phone.user.id);

/** The colours on screen in the middle of each quarter of a picture or video. */
async function quartersOf(phone, {id}) {
    const points = await phone.page.evaluate((objectId) => {
        const {stage} = window.scenelark;
        const plane = stage.viewOf(objectId).content().object3d;
        return [0.3, -0.3].flatMap((y) => [-0.3, 0.3].map((x) => stage.project(plane.localToWorld(stage.view.target().set(x, y, 0)))));
    }, id);
    const pixels = await phone.pixels();
    return points.map((point) => pixels.at(point).slice(0, 3));
}

const expectQuarters = (phone, object, colors) => expect.poll(async () => colorDistance(await quartersOf(phone, object), colors)).toBeLessThan(32);

async function faceAlone(phone, {id}) {
    await phone.page.evaluate((objectId) => {
        const {stage} = window.scenelark;
        const node = stage.node(objectId);
        stage.scene.all('objects').forEach((object) => (stage.node(object.id).visible = object.id === objectId));
        stage.overlay.visible = false;
        stage.view.goTo({target: [...node.position], position: [...node.localToWorld(stage.view.target().set(0, 0.3, 5))]}, {seconds: 0});
    }, id);
}

test('models and photos arrive on the floor, upright and well sized, and bad files leave nothing', async ({phone}) => {
    const {page} = phone;
    const editor = editorOf(phone);
    await editor.create('Shelf');

    const photo = await makeJpeg();
    await importFiles(phone, {'IMG_0042.png': photo, 'half.jpg': photo.subarray(0, -200), 'logo.png': Buffer.from('<svg/>')}, {added: 1});
    await expect(page.getByRole('alert')).toHaveText([/^Unsupported or too large.*half.jpg.*cut off/, /^Unsupported or too large.*logo.png.*another type/]);
    expect(await storedAssets(phone)).toHaveLength(1);

    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await importFiles(phone, {'crate.glb': await makeGlbNaming('wood.png'), 'tower.glb': await makeAnimatedGlb({size: [10, 40, 10]})});
    await expect(page.getByText('crate came without 1 texture')).toBeVisible();
    expect(requests.filter((url) => url.includes('wood.png'))).toEqual([]);
    const standing = (height) => ({
        min: [expect.anything(), expect.closeTo(0), expect.anything()],
        size: [expect.anything(), expect.closeTo(height), expect.anything()],
    });
    expect(await Promise.all(['IMG 0042', 'crate', 'tower'].map(editor.bounds))).toMatchObject([0.8, 1, 2].map(standing));

    await editor.press('Edit tower');
    await page.getByRole('region', {name: 'Edit'}).getByRole('button', {name: 'Real size'}).tap();
    expect(await editor.bounds('tower')).toMatchObject(standing(40));
    await editor.press('Fit the room');
    await editor.radio('Hop').tap();
    const tower = await editor.object('tower');
    await expect.poll(() => contentOf(phone, tower, ({object3d}) => object3d.getObjectByName('Box').position.y)).toBeGreaterThan(0);
    await editor.radio('None').tap();

    await editor.press('Close', 'Select', 'Select all', 'Select none');
    await expect(page.getByRole('group', {name: 'Scene size'})).toHaveText(/3 of 300.*0.1 of 500 MB.*Triangles26/);
    await editor.press('Close');

    const picture = await editor.object('IMG 0042');
    await faceAlone(phone, picture);
    await expectQuarters(phone, picture, QUADRANTS);
});

test('a video plays upright behind what is in front of it, and its poster stands in elsewhere', async ({openPhone, server}) => {
    const user = await server.signUp();
    const asset = await user.must.upload(await makeVideo({rotation: 90, quickTime: true}));
    await user.must.put(`/assets/${asset.id}/poster`, await makePng({color: MAGENTA}));
    const film = newObject({
        id: randomUUID(),
        kind: 'video',
        name: 'Film',
        assetId: asset.id,
        position: [0, 1, 0],
        scale: [2, 2, 2],
        videoProps: {sound: true},
    });
    const sceneId = await storeScene(user, {
        title: 'Cinema',
        viewpoint: {position: [2.5, 2, 5], target: [0, 1, 0]},
        objects: [film, shape('Block', 'cube', {color: '#000000', position: [0.25, 1.1, 0.5], scale: [0.2, 0.2, 0.2]})],
    });
    const phone = await openPhone({user});
    const editor = editorOf(phone);
    const playing = (read) => expect.poll(() => phone.page.locator('video').evaluate(read));
    await editor.open('Cinema');

    await expectQuarters(phone, film, [BLUE, RED, YELLOW, GREEN]);
    expect(Math.max(...(await phone.pixels()).at(await editor.onScreen('Block')).slice(0, 3))).toBeLessThan(90);
    await playing(({paused, loop, muted}) => ({paused, loop, muted})).toEqual({paused: false, loop: true, muted: false});
    await playing(({played}) => played.length && played.end(0)).toBeGreaterThan(0.5);

    await phone.touch.tap(await editor.onScreen([0, 1.7, 0]));
    await editor.press('Edit Film', 'Pause');
    await editor.toggle('Sound').tap();
    await editor.toggle('Loop').tap();
    await playing(({paused, loop, muted}) => ({paused, loop, muted})).toEqual({paused: true, loop: false, muted: true});

    await editor.press('Close', 'Save');
    await expect.poll(async () => (await user.get(`/scenes/${sceneId}/thumbnail`)).status).toBe(200);
    expect((await readPixels(await user.must.get(`/scenes/${sceneId}/thumbnail`))).find(isMagenta).share).toBeGreaterThan(0.1);

    await importFiles(phone, {'clip.mp4': await makeVideo()}, {tile: 'Photos'});
    const {assetId} = await editor.object('clip');
    await expect.poll(async () => (await user.get(`/assets/${assetId}/display?part=poster`)).status).toBe(200);
});

test('imports wait out a lost connection, can be cancelled, and a failed load can be retried', async ({phone}) => {
    const {page} = phone;
    const editor = editorOf(phone);
    await editor.create('Train');
    await phone.goOffline();
    const blink = await makeAnimation({colors: [RED, BLUE], loop: 1});
    await importFiles(phone, {'plain.glb': await makeGlb(), 'blink.gif': blink, 'packed.glb': await makeDracoGlb()});
    const [plain, gif, packed] = await editor.objects();
    const isLoaded = (object) => contentOf(phone, object, (content) => Boolean(content));
    await expect(page.getByText('Appears after syncing')).toBeVisible();
    expect(await Promise.all([plain, gif, packed].map(isLoaded))).toEqual([true, true, false]);

    await phone.goOnline();
    await expect.poll(() => isLoaded(packed)).toBe(true);
    await expect(page.getByText('Synced').last()).toBeVisible();
    await faceAlone(phone, gif);
    await expectQuarters(phone, gif, [BLUE, BLUE, BLUE, BLUE]);

    await page.route('**/assets', () => {});
    await Promise.all([page.waitForRequest('**/assets'), chooseFiles(phone, {'slow.glb': await makeDracoGlb({size: [1, 2, 1]}), 'next.png': await makePng()})]);
    await expect(page.getByText('1 of 2')).toBeVisible();
    await editor.press('Cancel');
    await expect.poll(() => storedAssets(phone)).toHaveLength(3);
    expect(await editor.objects()).toHaveLength(3);

    const late = await phone.user.must.upload(await makeGlb({color: GREEN}));
    const modelOf = (name, assetId, x) => newObject({id: randomUUID(), kind: 'model', name, assetId, position: [x, 0, 0]});
    const objects = [modelOf('Late', late.id, 0), modelOf('Early', plain.assetId, 1.5)];
    await storeScene(phone.user, {title: 'Yard', objects});
    phone.allowError(/500/);
    await page.route(`**/assets/${late.id}/**`, (route) => route.fulfill({status: 500, json: {error: {code: 'server_error', message: 'Oh'}}}));
    await page.reload();
    await editor.open('Yard');
    await expect(page.getByText("Couldn't load")).toBeVisible();
    expect(await Promise.all(objects.map(isLoaded))).toEqual([false, true]);
    await page.unrouteAll();
    await editor.press('Retry');
    await expect.poll(() => isLoaded(objects[0])).toBe(true);
    await expect(page.getByText("Couldn't load")).toBeHidden();
});
