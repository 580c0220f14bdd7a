import {randomUUID} from 'node:crypto';
import {newObject} from '../../src/core/scene/index.js';
import {QUADRANTS, makeGlb} from '../support/fixtures.js';
import {makeVideo} from '../support/videoFixture.js';
import {SENSORS, downloadedVideo, holdClock, isFeed, point, withFakeCamera} from './support/camera.js';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

test.use({launchOptions: withFakeCamera()});

const ENCODING = {timeout: 150000};
const SCORE = {x: 30, y: 30, width: 120, height: 80};
const CAPTION = {x: 260, y: 1100, width: 200, height: 110};
const isBall = ([r, g, b]) => r < 90 && g > 130 && b > 130;
const isModel = ([r, g, b]) => r > 120 && b > 120 && g < 90;

async function sceneFor(user) {
    const placed = async (kind, bytes, fields) => newObject({id: randomUUID(), kind, name: kind, assetId: (await user.must.upload(await bytes)).id, ...fields});
    const viewpoint = {position: [0, 2.5, 4], target: [0, 0.7, 0]};
    return {
        title: 'Drop',
        viewpoint,
        counters: [{id: 'score', name: 'Score', start: 48, shown: true}],
        steps: [{id: randomUUID(), title: 'Gravity', caption: 'Everything falls at the same rate.', viewpoint}],
        objects: [
            shape('Ball', 'sphere', {color: '#00D0E0', position: [0, 1.6, 0], physics: {body: 'dynamic', bounciness: 0}}),
            await placed('model', makeGlb({size: [0.3, 0.3, 0.3]}), {position: [-0.6, 0, 0]}),
            await placed('video', makeVideo({tone: 440}), {videoProps: {sound: true}, position: [0.6, 0.6, 0], scale: [0.5, 0.5, 0.5]}),
        ],
    };
}

test('Record Video: over the camera in Play, on the backdrop while sketching, and when things go wrong', async ({server, openPhone}) => {
    const user = await server.signUp();
    await storeScene(user, await sceneFor(user));
    const phone = await openPhone({user, device: 'small', permissions: ['camera', ...SENSORS]});
    const {page, touch} = phone;
    const editor = editorOf(phone);
    const filesLeft = () => page.evaluate((id) => window.scenelark.ports.files.list(`${id}/recording`), user.id);
    const setVisibility = (value) =>
        page.evaluate((state) => {
            Object.defineProperty(document, 'visibilityState', {value: state, configurable: true});
            document.dispatchEvent(new Event('visibilitychange'));
        }, value);
    await point(phone);
    await editor.open('Drop');
    await editor.press(/Got it$/);
    await phone.goOffline();
    let clock = await holdClock(page);

    await test.step('offline, Play becomes an MP4 with the camera, the moving scene, its media and their sound, the score and the caption', async () => {
        await editor.press('Play');
        await expect(page.getByRole('heading', {name: 'Gravity'})).toBeVisible();
        await editor.press('Record a video');
        await expect(page.getByRole('timer')).toHaveText('0:00');
        await clock.step(5);
        await clock.step(1, 500);
        await expect(page.getByRole('timer')).toHaveText('0:01');
        await editor.press('Finish');
        await expect(editor.button('Save to gallery')).toBeVisible(ENCODING);
        await expect(page.getByTitle('Camera feed')).toHaveCount(0);

        const video = await downloadedVideo(page, () => editor.press('Save to gallery'));
        expect(video.facts).toEqual({codec: 'avc', width: 720, height: 1280, frames: 31, rate: 30, hasSound: true});
        const [first, last] = [await video.at(0.01), await video.at(1)];
        expect(last.find(isFeed).share).toBeGreaterThan(0.3);
        expect(last.find(isBall).y - first.find(isBall).y).toBeGreaterThan(200);
        expect(last.find(isModel).count).toBeGreaterThan(1000);
        expect(last.find(QUADRANTS[2]).count).toBeGreaterThan(500);
        expect(last.find([246, 178, 52], SCORE).share).toBeGreaterThan(0.3);
        expect(last.find([255, 255, 255], CAPTION).share).toBeGreaterThan(0.5);
        await editor.press('Back');
        await expect.poll(filesLeft).toEqual([]);
    });

    await test.step('leaving the app, and even closing it, keeps what was recorded', async () => {
        await editor.toggle('Camera view').tap();
        await editor.press('More', 'Record', 'Editing', 'Add', /^Sketch/);
        await touch.trace([100, 150, 200, 250].map((x) => ({x, y: 220})));
        await clock.step(3);
        await setVisibility('hidden');
        await expect(page.getByText('Your recording is kept')).toBeVisible();
        await page.reload();
        await editor.press('Drop');
        await expect(page.getByText('Your recording is kept')).toBeVisible();
    });

    await test.step('a full disk is explained, and leaves no half-made video', async () => {
        await page.evaluate(() => {
            const {files} = window.scenelark.ports;
            const {writeBytes} = files;
            files.writeBytes = async (path, bytes) => {
                files.writeBytes = writeBytes;
                await writeBytes(path, bytes.subarray(0, 100));
                throw new DOMException('Full', 'QuotaExceededError');
            };
        });
        await editor.press('Make the video');
        await expect(page.getByText('There’s no room for the video')).toBeVisible(ENCODING);
        expect((await filesLeft()).filter((name) => name.endsWith('.mp4'))).toEqual([]);
    });

    await test.step('the stroke is in the video, and without the gallery only Share is offered', async () => {
        await page.evaluate(() => (window.scenelark.ports.gallery.saveVideo = async () => false));
        await editor.press('Try again');
        await editor.button('Save to gallery').tap(ENCODING);
        await expect(editor.button('Save to gallery')).toHaveCount(0);
        const video = await downloadedVideo(page, () => editor.press('Share'));
        const [before, after] = [await video.at(0.01), await video.at(0.3)];
        expect([video.facts.frames, after.find(isFeed).share]).toEqual([10, expect.closeTo(0, 1)]);
        expect(after.differenceFrom(before)).toBeGreaterThan(0.001);
        await editor.press('Back');
    });

    await test.step('it stops by itself at three minutes, and making a video can be cancelled', async () => {
        clock = await holdClock(page);
        await editor.press('More', 'Record', 'Editing');
        await expect(page.getByRole('timer')).toBeVisible();
        await clock.step(1, 200000);
        await editor.press('Cancel');
        await expect(page.getByText('It is 3:00 long')).toBeVisible();
        await editor.press('Discard', 'Discard', 'More', 'Record', 'Turntable');
        await expect(page.getByRole('progressbar', {name: 'Making the video'})).not.toHaveAttribute('aria-valuenow', '0', ENCODING);
        await editor.press('Cancel');
        await expect(page.getByText('It is 0:08 long')).toBeVisible();
        await editor.press('Discard', 'Discard');
        await expect.poll(filesLeft).toEqual([]);
    });

    await test.step('a device without an encoder says so before anything is recorded', async () => {
        await page.addInitScript(() => delete window.VideoEncoder);
        await editor.press('More', 'Record');
        await expect(page.getByText('This device can’t make videos')).toBeVisible();
        await expect(editor.button('Playing')).toHaveCount(0);
    });
});
