import {randomUUID} from 'node:crypto';
import {newObject} from '../../src/core/scene/index.js';
import {publishScene} from '../support/publication.js';
import {SENSORS, isFeed, point, pointSideways, withFakeCamera} from './support/camera.js';
import {editorOf, shape} from './support/editor.js';
import {expect, test} from './support/index.js';

test.use({launchOptions: withFakeCamera()});

const DEGREE = Math.PI / 180;
const ROOM = {x: 10, y: 580, width: 60, height: 60};
// How far 10° moves a point of the room across a screen whose 844 points take in 67°, tipped down by 25°.
const TEN_DEGREES = (422 * Math.tan(10 * DEGREE) * Math.cos(25 * DEGREE)) / Math.tan(33.5 * DEGREE);
const isRed = ([r, g, b]) => r > 120 && g < 70 && b < 70;

test('acceptance 12: the camera view is denied, allowed, turned, placed, drawn in, and played', async ({server, openPhone}) => {
    const user = await server.signUp();
    const viewpoint = {position: [1, 2, 4], target: [0, 0.25, 0]};
    const lamp = newObject({id: randomUUID(), kind: 'light', position: [-0.7, 0.25, 0.5], lightProps: {color: '#0000FF', intensity: 6, range: 0.6}});
    const publication = await publishScene(user, {}, {viewpoint, objects: [shape('Cube', 'cube', {color: '#E01010'}), lamp]});
    await user.must.post(`/collect/${publication.id}`);
    const phone = await openPhone({user, permissions: SENSORS});
    const {page, context, touch} = phone;
    const editor = editorOf(phone);
    const feed = page.getByTitle('Camera feed');
    const feedShare = async () => (await phone.pixels()).find(isFeed, ROOM).share;
    const cubeX = async () => (await editor.onScreen('Cube')).x;
    const middleX = async () => (await editor.onScreen([0, 0.25, 0])).x;
    async function turnTo(left) {
        const before = await middleX();
        await point(phone, {left});
        await expect.poll(middleX).not.toBe(before);
    }
    await point(phone);

    await test.step('with the camera denied, a scene opens on the backdrop with a banner', async () => {
        await editor.open('Desk');
        await expect(page.getByText('Camera access is off')).toBeVisible();
        expect((await phone.pixels()).find(isRed).count).toBeGreaterThan(1000);
        expect(await feedShare()).toBe(0);
        await editor.press(/Allow it in Settings$/);
        await expect(page.getByText('A phone opens its Settings here')).toBeVisible();
    });

    await test.step('once allowed, the scene lies over the feed, and its limit is said once', async () => {
        await context.grantPermissions(['camera']);
        await page.reload();
        await editor.open('Desk');
        await expect(page.getByText('It follows turning, not walking')).toBeVisible();
        await editor.press(/Got it$/, 'Dismiss');
        await expect.poll(feedShare).toBeGreaterThan(0.5);
    });

    await test.step('a coloured light falls on the real floor', async () => {
        const [, , blue] = (await phone.pixels()).at(await editor.onScreen([-0.7, 0, 0.65]));
        expect(blue).toBeGreaterThan(80);
    });

    await test.step('the scene stays put as the device turns, and Recentre fetches it', async () => {
        expect(await cubeX()).toBeCloseTo(195, 0);
        await turnTo(10);
        const cube = (await phone.pixels()).find(isRed);
        expect(Math.abs(cube.x - 195 - TEN_DEGREES)).toBeLessThan(8);
        await turnTo(90);
        await editor.press(/Recentre$/);
        await expect.poll(cubeX).toBeCloseTo(195, 0);
    });

    await test.step('life size puts the eye at standing height, and the distance is in real metres', async () => {
        const eye = () => page.evaluate(() => window.scenelark.stage.camera.position.toArray());
        await editor.press('Place the scene');
        await editor.radio('Life size').tap();
        await editor.type('Distance', '3');
        const [x, y, z] = await eye();
        expect([y, Math.hypot(x, y - 0.25, z)]).toEqual([expect.closeTo(1.4, 3), expect.closeTo(3, 0)]);
        await editor.radio('Table-top').tap();
        await editor.type('Distance', '2');
        await editor.press('Close');
    });

    await test.step('holding a finger down and sweeping the device draws, and records motion', async () => {
        await editor.press('Add', /^Sketch/);
        await touch.down({x: 195, y: 280});
        for (const left of [95, 100, 105]) {
            await turnTo(left);
        }
        await touch.up();
        await editor.press('Done');
        expect(Math.hypot(...(await editor.bounds('Sketch')).size)).toBeGreaterThan(0.7);

        await turnTo(90);
        await editor.select('Cube');
        await editor.press('Motion', 'Record');
        await expect(page.getByText('Hold the screen and move the device')).toBeVisible();
        await touch.down({x: 60, y: 200});
        await turnTo(85);
        await expect(page.getByText('Recording. Lift to finish.')).toBeVisible();
        await turnTo(75);
        await touch.up();
        await expect(editor.button('Record again')).toBeVisible();
        const [{samples}] = await page.evaluate(() => window.scenelark.stage.scene.all('tracks'));
        expect(samples.at(-1).position[0]).toBeGreaterThan(0.2);
        await editor.press('Close');
    });

    await test.step('less ambient light dims the room', async () => {
        const green = async () => (await phone.pixels()).mean({...ROOM, y: 130})[1];
        await editor.press('Lighting');
        await editor.type('Ambient', '0.3');
        await expect.poll(green).toBeLessThan(70);
        await editor.press('Close', 'Undo');
        await expect.poll(green).toBeGreaterThan(110);
    });

    await test.step('the switch goes back to the backdrop, stops the camera, and is remembered', async () => {
        const stream = await feed.evaluateHandle((video) => video.srcObject);
        await editor.toggle('Camera view').tap();
        await expect.poll(() => stream.evaluate(({active}) => active)).toBe(false);
        await expect.poll(feedShare).toBe(0);
        await page.reload();
        await page.getByRole('tab', {name: 'Collected'}).tap();
        await editor.press('Desk');
        await expect(editor.button('Pause')).toBeVisible();
        await expect(editor.toggle('Camera view')).not.toBeChecked();
        await expect(feed).toHaveCount(0);
    });

    await test.step('a collected scene plays over the feed, and holds its direction in landscape', async () => {
        await point(phone);
        await editor.toggle('Camera view').tap();
        await expect.poll(feedShare).toBeGreaterThan(0.5);
        await expect(page.getByText('It follows turning, not walking')).toHaveCount(0);
        await pointSideways(phone, {left: 10});
        await expect.poll(async () => Math.abs((await cubeX()) - 422 - TEN_DEGREES)).toBeLessThan(8);
        const [foot, head] = [await editor.onScreen([0, 0, 0]), await editor.onScreen([0, 0.5, 0])];
        expect(foot.y - head.y).toBeGreaterThan(5 * Math.abs(foot.x - head.x));
    });

    await test.step('a device without a camera has the backdrop, with no banner and no switch', async () => {
        await page.evaluate(() => (navigator.mediaDevices.enumerateDevices = async () => []));
        await editor.press('Stop', 'Desk');
        await expect(editor.button('Pause')).toBeVisible();
        await expect(feed.or(editor.toggle('Camera view')).or(page.getByText('Camera access is off'))).toHaveCount(0);
    });
});
