import {readFile} from 'node:fs/promises';
import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';
import {chromiumOptions} from '../../support/chromium.js';
import {readPixels} from '../../support/pixels.js';

export const SENSORS = ['accelerometer', 'gyroscope', 'magnetometer'];

/** Launch options for a Chromium that has its fake camera. */
export function withFakeCamera({fps = 5} = {}) {
    const options = chromiumOptions();
    return {...options, args: [...options.args, `--use-fake-device-for-media-stream=fps=${fps}`]};
}

/** The fake camera's picture is two greens. */
export const isFeed = ([r, g, b]) => g > 100 && r < 0.4 * g && b < 40;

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

// A video element may say that it has seeked before it has the frame.
async function decodeInPage({config, chunks, seconds}) {
    const canvas = Object.assign(document.createElement('canvas'), {width: config.codedWidth, height: config.codedHeight});
    function output(frame) {
        if (frame.timestamp <= seconds * 1e6) {
            canvas.getContext('2d').drawImage(frame, 0, 0);
        }
        frame.close();
    }
    const decoder = new window.VideoDecoder({output, error: console.error});
    decoder.configure(config);
    chunks.forEach((chunk) => decoder.decode(new window.EncodedVideoChunk(chunk)));
    await decoder.flush();
    decoder.close();
    return canvas.toDataURL();
}

/** Decodes the MP4 that `action` makes a page download. `at(seconds)` gives that frame's pixels. */
export async function downloadedVideo(page, action) {
    const [download] = await Promise.all([page.waitForEvent('download'), action()]);
    const bytes = await readFile(await download.path());
    const track = await new Input({formats: [MP4], source: new BufferSource(bytes)}).getPrimaryVideoTrack();
    const {packetCount, averagePacketRate} = await track.computePacketStats();

    async function at(seconds) {
        const {description, ...config} = await track.getDecoderConfig();
        const chunks = [];
        for await (const {type, microsecondTimestamp, data} of new EncodedPacketSink(track).packets()) {
            chunks.push({type, timestamp: microsecondTimestamp, data: new Uint8Array(data)});
        }
        const address = await page.evaluate(decodeInPage, {config: {...config, description: new Uint8Array(description)}, chunks, seconds});
        return readPixels(Buffer.from(address.split(',')[1], 'base64'));
    }

    return {
        bytes,
        facts: {
            codec: await track.getCodec(),
            width: await track.getDisplayWidth(),
            height: await track.getDisplayHeight(),
            frames: packetCount,
            hasSound: Boolean(await track.input.getPrimaryAudioTrack()),
            rate: Math.round(averagePacketRate),
        },
        at,
    };
}
