import {readFile} from 'node:fs/promises';
import {BufferSource, Input, MP4} from 'mediabunny';
import {chromiumOptions} from '../../support/chromium.js';
import {readPixels} from '../../support/pixels.js';

export const SENSORS = ['accelerometer', 'gyroscope', 'magnetometer'];

/** Launch options for a Chromium that has its fake camera. */
export function withFakeCamera({fps = 5} = {}) {
    const options = chromiumOptions();
    return {...options, args: [...options.args, `--use-fake-device-for-media-stream=fps=${fps}`]};
}

/** The fake camera's picture is mostly this green. */
export const isFeed = ([r, g, b]) => g > 100 && r < 40 && b < 40;

/** Holds a phone upright, turned `left` and tipped `down` by these degrees. */
export const point = ({cdp}, {left = 0, down = 25} = {}) =>
    cdp.send('DeviceOrientation.setDeviceOrientationOverride', {alpha: (100 + left) % 360, beta: 90 - down, gamma: 0});

/** The same for a phone on its side, with its top to the left. Playwright's screenshots undo the screen's angle. */
export async function pointSideways({cdp, page}, {left = 0, down = 25} = {}) {
    const size = {width: 844, height: 390};
    await page.setViewportSize(size);
    await cdp.send('Emulation.setSafeAreaInsetsOverride', {insets: {top: 0, left: 47, right: 47, bottom: 21}});
    await cdp.send('Emulation.setDeviceMetricsOverride', {
        ...size,
        deviceScaleFactor: 1,
        mobile: false,
        screenOrientation: {type: 'landscapePrimary', angle: 90},
    });
    await cdp.send('DeviceOrientation.setDeviceOrientationOverride', {alpha: (190 + left) % 360, beta: 0, gamma: down - 90});
}

/** Stops a page's clock, so that a recording has the same length on any machine. Each step moves it on a tenth of a second and is drawn. */
export async function holdClock(page) {
    await page.evaluate(() => {
        window.heldTime = Math.ceil(performance.now());
        performance.now = () => window.heldTime;
    });
    return {
        step: (steps, ms = 100) =>
            page.evaluate(
                async ([count, length]) => {
                    for (let step = 0; step < count; step++) {
                        window.heldTime += length;
                        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
                    }
                },
                [steps, ms],
            ),
        release: () => page.evaluate(() => delete performance.now),
    };
}

/** Decodes the MP4 that `action` makes a page download. `at(seconds)` gives that frame's pixels. */
export async function downloadedVideo(page, action) {
    const [download] = await Promise.all([page.waitForEvent('download'), action()]);
    const bytes = await readFile(await download.path());
    const track = await new Input({formats: [MP4], source: new BufferSource(bytes)}).getPrimaryVideoTrack();
    const {packetCount, averagePacketRate} = await track.computePacketStats();

    async function pictureAt(seconds) {
        const address = await page.evaluate(
            async ([src, currentTime]) => {
                const video = Object.assign(document.createElement('video'), {src, currentTime});
                await new Promise((onseeked, onerror) => Object.assign(video, {onseeked, onerror}));
                const canvas = Object.assign(document.createElement('canvas'), {width: video.videoWidth, height: video.videoHeight});
                canvas.getContext('2d').drawImage(video, 0, 0);
                return canvas.toDataURL();
            },
            [`data:video/mp4;base64,${bytes.toString('base64')}`, seconds],
        );
        return Buffer.from(address.split(',')[1], 'base64');
    }

    return {
        bytes,
        facts: {
            codec: await track.getCodec(),
            width: await track.getDisplayWidth(),
            height: await track.getDisplayHeight(),
            frames: packetCount,
            rate: Math.round(averagePacketRate),
        },
        pictureAt,
        at: async (seconds) => readPixels(await pictureAt(seconds)),
    };
}
