import {formatBytes, formatCount} from '../../numbers.js';
import {DECODED_LIMITS, DISPLAY, checkLimit, formatMegapixels} from '../limits.js';
import {unsupported} from '../refusals.js';
import {expect, tagAt, viewOf} from './bytes.js';
import {measureModel} from './modelMeasures.js';
import {readPicture} from './pictures.js';

const JSON_START = 20;
const COMPONENTS = {SCALAR: 1, VEC2: 2, VEC3: 3, VEC4: 4, MAT2: 4, MAT3: 9, MAT4: 16};

// A phone can't decode these, or three no longer reads them.
export const SERVER_ONLY_EXTENSIONS = [
    'KHR_draco_mesh_compression',
    'EXT_meshopt_compression',
    'KHR_meshopt_compression',
    'KHR_texture_basisu',
    'EXT_texture_webp',
    'EXT_texture_avif',
    'KHR_materials_pbrSpecularGlossiness',
];

const isInline = ({uri}) => uri?.startsWith('data:');

/** Whether a glTF image or buffer names a file that the GLB doesn't contain. */
const isOutside = (resource) => resource.uri !== undefined && resource.bufferView === undefined && !isInline(resource);

/** A GLB's JSON and its binary chunk. */
export function splitGlb(bytes) {
    const view = viewOf(bytes);
    if (view.getUint32(4, true) !== 2) {
        throw unsupported('This model is in the old glTF 1 format. Export it as a glTF 2 GLB.');
    }
    const jsonEnd = JSON_START + view.getUint32(12, true);
    expect(view.getUint32(8, true) <= bytes.length && tagAt(bytes, 16) === 'JSON', 'a whole GLB');
    const gltf = JSON.parse(new TextDecoder().decode(bytes.subarray(JSON_START, jsonEnd)));
    const binaryLength = tagAt(bytes, jsonEnd + 4) === 'BIN\0' ? view.getUint32(jsonEnd, true) : 0;
    return {gltf, binary: bytes.subarray(jsonEnd + 8, jsonEnd + 8 + binaryLength)};
}

function checkGeometry({buffers = [], bufferViews = [], accessors = []}, binary) {
    if (buffers.some((buffer) => isOutside(buffer) && !buffer.extensions)) {
        throw unsupported('This model keeps its shapes in a separate file. Export it as a single GLB.');
    }
    const inBinary = bufferViews.filter(({buffer}) => buffer === 0 && buffers[0].uri === undefined && !buffers[0].extensions);
    expect(
        inBinary.every(({byteOffset = 0, byteLength}) => byteOffset + byteLength <= binary.length) && accessors.every(({count}) => count >= 0),
        'data inside the file',
    );
    const decodedBytes = accessors.reduce((sum, {count, type}) => sum + 4 * count * (COMPONENTS[type] ?? 16), 0);
    const viewBytes = bufferViews.reduce((sum, {byteLength}) => sum + byteLength, 0);
    checkLimit("Unpacked, this model's shapes take", Math.max(decodedBytes, viewBytes), DECODED_LIMITS.geometryBytes, formatBytes);
}

function textureSize(bytes) {
    if (tagAt(bytes, 1) === 'KTX ') {
        return {width: viewOf(bytes).getUint32(20, true), height: viewOf(bytes).getUint32(24, true)};
    }
    try {
        return readPicture(bytes);
    } catch {
        return undefined;
    }
}

function inspectTextures({images = [], bufferViews}, binary) {
    const embedded = images
        .filter(({bufferView}) => bufferView !== undefined)
        .map(({bufferView}) => bufferViews[bufferView])
        .map(({byteOffset = 0, byteLength}) => binary.subarray(byteOffset, byteOffset + byteLength));
    expect(embedded.reduce((sum, {length}) => sum + length, 0) <= DECODED_LIMITS.geometryBytes, 'each texture to have its own bytes');
    const sizes = embedded.map(textureSize).filter(Boolean);
    const pixels = sizes.map(({width, height}) => width * height);
    const totalPixels = pixels.reduce((sum, count) => sum + count, 0);
    pixels.forEach((count) => checkLimit('A texture in this model has', count, DECODED_LIMITS.pixels, formatMegapixels));
    checkLimit("This model's textures have", totalPixels, DECODED_LIMITS.texturePixels, formatMegapixels);
    return {
        arePlain: sizes.length === embedded.length && embedded.every(([first]) => first === 0x89 || first === 0xff),
        areSmall: sizes.every(({width, height}) => Math.max(width, height) <= DISPLAY.side),
    };
}

/**
 * `{triangles, roughSize, missingTextures, isPlain, suitsPhone}` of a GLB.
 * A phone can draw a plain one as it is; one that also suits a phone needs no display copy there.
 */
export function inspectModel(bytes) {
    const {gltf, binary} = splitGlb(bytes);
    const {images = [], buffers = [], extensionsUsed = []} = gltf;
    checkGeometry(gltf, binary);
    const {triangles, roughSize} = measureModel(gltf);
    if (!roughSize) {
        throw unsupported('This model has nothing in it to show.');
    }
    expect([triangles, ...roughSize].every(Number.isFinite), 'finite measures');
    checkLimit('This model has', triangles, DECODED_LIMITS.triangles, (count) => `${formatCount(count)} triangles`);
    const textures = inspectTextures(gltf, binary);
    const isPlain = textures.arePlain && ![...images, ...buffers].some(isInline) && !extensionsUsed.some((name) => SERVER_ONLY_EXTENSIONS.includes(name));
    return {triangles, roughSize, missingTextures: images.filter(isOutside).map(({uri}) => uri), isPlain, suitsPhone: isPlain && textures.areSmall};
}
