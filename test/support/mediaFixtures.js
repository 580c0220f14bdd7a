import {WebIO} from '@gltf-transform/core';
import {ALL_EXTENSIONS, KHRDracoMeshCompression} from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import sharp from 'sharp';
import {splitGlb} from '../../src/core/media/inspect/model.js';
import {QUADRANTS, makeGlb} from './fixtures.js';

/** A GIF or WebP whose frames are each one of `colors`. */
export function makeAnimation({format = 'gif', colors = QUADRANTS, delay = colors.map(() => 200), loop = 0, width = 96, height = 80} = {}) {
    const pixels = Buffer.concat(colors.map((color) => Buffer.alloc(width * height * 3, Buffer.from(color))));
    const raw = {width, height: height * colors.length, pageHeight: height, channels: 3};
    return sharp(pixels, {raw}).toFormat(format, {delay, loop, lossless: true}).toBuffer();
}

/** A GLB whose JSON `change` has altered in place, valid or not. */
export function withJson(glb, change) {
    const {gltf} = splitGlb(glb);
    change(gltf);
    const text = JSON.stringify(gltf);
    const json = Buffer.from(text.padEnd(4 * Math.ceil(text.length / 4)));
    const changed = Buffer.concat([glb.subarray(0, 20), json, glb.subarray(20 + glb.readUInt32LE(12))]);
    changed.writeUInt32LE(changed.length, 8);
    changed.writeUInt32LE(json.length, 12);
    return changed;
}

/** A GLB after `change(document, {node, accessor})`, where `node` is its first and `accessor(type, array)` makes one. */
export async function withDocument(glb, change, dependencies = {}) {
    const io = new WebIO().registerExtensions(ALL_EXTENSIONS).registerDependencies(dependencies);
    const gltf = await io.readBinary(new Uint8Array(glb));
    const accessor = (type, array) => gltf.createAccessor().setType(type).setArray(array).setBuffer(gltf.getRoot().listBuffers()[0]);
    await change(gltf, {node: gltf.getRoot().listNodes()[0], accessor});
    return Buffer.from(await io.writeBinary(gltf));
}

export const makeDracoGlb = async (options) =>
    withDocument(await makeGlb(options), (gltf) => gltf.createExtension(KHRDracoMeshCompression).setRequired(true), {
        'draco3d.encoder': await draco.createEncoderModule(),
    });

/** A box with two clips of one second: "Hop" lifts it a metre and "Slide" moves it a metre along x. */
export const makeAnimatedGlb = async (options) =>
    withDocument(await makeGlb(options), (gltf, {node, accessor}) => {
        for (const [name, end] of Object.entries({Hop: [0, 1, 0], Slide: [1, 0, 0]})) {
            const sampler = gltf
                .createAnimationSampler()
                .setInput(accessor('SCALAR', new Float32Array([0, 1])))
                .setOutput(accessor('VEC3', new Float32Array([0, 0, 0, ...end])));
            const channel = gltf.createAnimationChannel().setSampler(sampler).setTargetNode(node).setTargetPath('translation');
            gltf.createAnimation(name).addSampler(sampler).addChannel(channel);
        }
    });

/** A GLB that names a texture file, `uri`, and doesn't contain it. */
export const makeGlbNaming = async (uri) => withJson(await makeGlb({textured: true}), (gltf) => (gltf.images = [{uri}]));

/** The mean colour of each quarter of a picture, or of a `region` of it, laid over white. */
export async function quadrantMeans(picture, region) {
    const image = region ? sharp(picture).extract(region) : sharp(picture);
    const {data, info} = await image.flatten({background: 'white'}).toColourspace('srgb').raw().toBuffer({resolveWithObject: true});
    const halves = (length) => [
        [0, Math.max(1, length >> 1)],
        [length >> 1, length],
    ];
    return halves(info.height).flatMap(([top, bottom]) =>
        halves(info.width).map(([left, right]) => {
            const sums = [0, 0, 0];
            for (let y = top; y < bottom; y++) {
                for (let at = (y * info.width + left) * 3; at < (y * info.width + right) * 3; at++) {
                    sums[at % 3] += data[at];
                }
            }
            return sums.map((sum) => Math.round(sum / ((bottom - top) * (right - left))));
        }),
    );
}

/** The largest difference between two lists of colours, in levels. */
export const colorDistance = (colors, expected) => Math.max(...colors.flat().map((level, index) => Math.abs(level - expected.flat()[index])));

/** Where a frame lies on a display copy's sheet. */
export function frameRegion({width, height, animation: {columns, rows} = {columns: 1, rows: 1}}, frame) {
    const size = {width: width / columns, height: height / rows};
    return {...size, left: (frame % columns) * size.width, top: Math.floor(frame / columns) * size.height};
}
