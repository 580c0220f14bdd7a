import sharp from 'sharp';
import {createFrameClock} from '../../../src/core/media/frames.js';
import {inspectBytes} from '../../../src/core/media/inspect/index.js';
import {DISPLAY, fitInside} from '../../../src/core/media/limits.js';
import {colorDistance, frameRegion, quadrantMeans} from '../../../test/support/mediaFixtures.js';
import {hasSamples, testEachSample} from '../../../test/support/samples.js';
import {startTestServer} from '../../../test/support/server.js';
import {prepare} from '../../../test/support/displayCopies.js';

const LEVELS_ALLOWED = 3;

let server, ann;

beforeAll(async () => {
    server = hasSamples && (await startTestServer());
    ann = server && (await server.signUp());
});
afterAll(() => server && server.stop());

const inFolder = (folder) => (sample) => sample.path.startsWith(folder);

testEachSample('is refused', inFolder('refused'), async (_sample, bytes) => {
    expect(await ann.upload(bytes)).toMatchObject({status: 415, body: {error: {message: 'Unsupported or too large'}}});
});

testEachSample('is upright, in its own colours', inFolder('images'), async ({type, sha256, expected}, bytes) => {
    const {asset, copy, info} = await prepare(ann, bytes);
    expect(asset).toMatchObject({type, sha256});
    expect(info).toMatchObject({...fitInside(expected, DISPLAY.side), hasAlpha: expected.hasAlpha});
    expect(colorDistance(await quadrantMeans(copy), expected.quadrantMeans)).toBeLessThanOrEqual(LEVELS_ALLOWED);
});

testEachSample('has its frames and timing', inFolder('gifs'), async ({type, expected}, bytes) => {
    const {asset, copy, info} = await prepare(ann, bytes);
    const {delays = [0]} = info.animation ?? {};
    const timeline = (of) => Array.from({length: 500}, (_, step) => createFrameClock({delays: of, plays: 0})(step * 10).frame);
    expect([asset.type, info.hasAlpha, delays.length]).toEqual([type, expected.hasAlpha, expected.frameCount]);
    expect(timeline(delays)).toEqual(timeline(expected.delaysMs));
    for (const {index, quadrantMeans: means, pixelsRgba} of expected.sampledFrames) {
        const region = frameRegion(info, index);
        expect(region.width / region.height).toBeCloseTo(expected.width / expected.height, 2);
        expect(colorDistance(await quadrantMeans(copy, region), means)).toBeLessThanOrEqual(LEVELS_ALLOWED);
        if (pixelsRgba) {
            expect([...(await sharp(copy).extract(region).ensureAlpha().raw().toBuffer())]).toEqual(pixelsRgba.flat());
        }
    }
});

testEachSample('is the same video, without its location', inFolder('videos'), async ({expected}, bytes) => {
    const {copy, info} = await prepare(ann, bytes);
    const facts = {type: 'mp4', width: expected.displayWidth, height: expected.displayHeight, hasSound: Boolean(expected.audioCodec)};
    expect(await inspectBytes(copy)).toMatchObject({...facts, codec: expected.codec});
    expect(info).toMatchObject(facts);
    expect(Math.abs(info.seconds - expected.durationSeconds)).toBeLessThan(0.1);
    expect(copy.toString('latin1')).not.toMatch(/ISO6709|©xyz|[-+]\d\d\.\d{4}[-+]\d{3}\.\d{4}|iPhone/);
});
