import fc from 'fast-check';
import sharp from 'sharp';
import {makeGlb, makeJpeg, makePng} from '../../../../test/support/fixtures.js';
import {makeAnimation, makeDracoGlb, makeGlbNaming, withJson} from '../../../../test/support/mediaFixtures.js';
import {makeVideo} from '../../../../test/support/videoFixture.js';
import {LIMITS} from '../../limits.js';
import {inspectBytes} from '../inspect/index.js';

const MAKERS = {
    png: () => makePng(),
    jpg: () => makeJpeg(),
    gif: () => makeAnimation(),
    webp: () => makeAnimation({format: 'webp'}),
    glb: () => makeGlb({textured: true}),
    mp4: () => makeVideo({frames: 2}),
};

const refusalOf = (bytes) => inspectBytes(bytes).catch(({message, status, reason}) => ({message, status, reason}));
const refused = (status, reason) => ({message: 'Unsupported or too large', status, reason: expect.stringContaining(reason)});

describe.each(Object.entries(MAKERS))('a %s', (type, make) => {
    test('is known by its content', async () => {
        expect(await inspectBytes(await make())).toMatchObject({type});
    });

    test('is refused when it is cut off', async () => {
        const bytes = await make();
        for (const length of [40, Math.floor(bytes.length * 0.6), bytes.length - 9]) {
            expect(await refusalOf(bytes.subarray(0, length))).toEqual(refused(415, 'damaged or cut off'));
        }
    });

    test('is accepted or refused, never a crash, whichever bytes are wrong', async () => {
        const bytes = await make();
        const nearAnEnd = fc.integer({min: -700, max: 700}).map((at) => (at + 700 * bytes.length) % bytes.length);
        const property = fc.asyncProperty(fc.array(fc.tuple(nearAnEnd, fc.nat(255)), {maxLength: 4}), async (faults) => {
            const faulty = Buffer.from(bytes);
            faults.forEach(([at, value]) => (faulty[at] = value));
            const outcome = await refusalOf(faulty);
            expect(outcome.type ?? outcome.message).toMatch(/^(\w{3,4}|Unsupported or too large)$/);
        });
        await fc.assert(property, {seed: 4, numRuns: 150});
    });
});

test('an animation is a gif object whatever its format, and a single frame is a picture', async () => {
    expect(await inspectBytes(await MAKERS.webp())).toMatchObject({kind: 'gif', frames: 4, width: 96, height: 80});
    expect(await inspectBytes(await makeAnimation({colors: [[1, 2, 3]]}))).toMatchObject({type: 'gif', kind: 'image'});
});

test('a turned QuickTime file is an upright mp4', async () => {
    expect(await inspectBytes(await makeVideo({quickTime: true, rotation: 90}))).toMatchObject({type: 'mp4', width: 64, height: 96, codec: 'h264'});
});

test.each(['jpg', 'png', 'mp4'])('what a phone appends to a %s is no damage', async (type) => {
    expect(await inspectBytes(Buffer.concat([await MAKERS[type](), Buffer.from('MotionPhoto_Data and more')]))).toMatchObject({type});
});

test('other types are refused with what would be accepted', async () => {
    const tiff = await sharp(await makePng())
        .tiff()
        .toBuffer();
    expect(await refusalOf(tiff)).toEqual(refused(415, "This file's type is TIF. Save it as PNG or JPG."));
    expect(await refusalOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toEqual(refused(415, 'Use PNG, JPG, GIF, WebP, GLB or MP4'));
    expect(await refusalOf(Buffer.alloc(0))).toEqual(refused(415, 'empty'));
});

test('a picture of exactly the limit is accepted, and one byte more is not', async () => {
    const padded = async (length) => Buffer.concat([await makePng()], length);
    expect(await inspectBytes(await padded(LIMITS.imageBytes))).toMatchObject({type: 'png'});
    expect(await refusalOf(await padded(LIMITS.imageBytes + 1))).toEqual(refused(413, 'This picture is just over 20 MB. The limit is 20 MB.'));
});

test('a small file that would decode to something vast is refused', async () => {
    const png = await makePng();
    png.writeUInt32BE(30000, 16);
    png.writeUInt32BE(30000, 20);
    expect(await refusalOf(png)).toEqual(refused(413, '900 megapixels. The limit is 128 megapixels'));

    const frame = '2c0000000001000100000202440100';
    expect(await refusalOf(Buffer.from(`47494638396101000100800000000000ffffff${frame.repeat(2001)}3b`, 'hex'))).toEqual(refused(413, '2,001 frames'));

    const crowd = withJson(await makeGlb(), ({nodes, accessors}) => {
        nodes[0].extensions = {EXT_mesh_gpu_instancing: {attributes: {TRANSLATION: accessors.length}}};
        accessors.push({type: 'VEC3', componentType: 5126, count: 1000000});
    });
    expect(await refusalOf(crowd)).toEqual(refused(413, '12,000,000 triangles. The limit is 3,000,000 triangles'));

    const hollow = withJson(await makeGlb(), ({accessors}) => accessors.push({type: 'MAT4', componentType: 5126, count: 2 ** 30}));
    expect(await refusalOf(hollow)).toEqual(refused(413, 'The limit is 400 MB'));
});

test("a model says what it lacks and whether a phone can draw it without the server's help", async () => {
    expect(await inspectBytes(await makeGlb({size: [1, 2, 3]}))).toMatchObject({triangles: 12, roughSize: [1, 2, 3], isPlain: true, suitsPhone: true});
    expect(await inspectBytes(await makeDracoGlb())).toMatchObject({triangles: 12, isPlain: false});
    expect(await inspectBytes(await makeGlbNaming('wood.png'))).toMatchObject({missingTextures: ['wood.png'], isPlain: true});
});

test.each([
    ['separate file', (gltf) => (gltf.buffers[0].uri = 'shapes.bin')],
    ['nothing in it', (gltf) => (gltf.scenes[0].nodes = [])],
    ['damaged', (gltf) => (gltf.nodes[0].children = [0])],
    ['damaged', (gltf) => (gltf.bufferViews[0].byteOffset = 1e6)],
])('a model that cannot be drawn is refused: %s', async (reason, change) => {
    expect(await refusalOf(withJson(await makeGlb(), change))).toEqual(refused(415, reason));
});
