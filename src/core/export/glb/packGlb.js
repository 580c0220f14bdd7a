import {BufferUtils, ExtensionProperty, Format, GLB_BUFFER, Primitive, PrimitiveTarget} from '@gltf-transform/core';
import {createGltfIo} from './io.js';

const TAGS = {glb: 0x46546c67, json: 0x4e4f534a, binary: 0x004e4942};
const TARGETS = {vertices: 34962, indices: 34963};
const SPACE = 0x20;

const {padNumber, toView} = BufferUtils;

const wordsOf = (...numbers) => toView(new Uint32Array(numbers));

function boundsOf(array, size) {
    const [min, max] = [[], []];
    for (let axis = 0, end = array.length; axis < size; axis++) {
        let least = Infinity;
        let most = -Infinity;
        for (let at = axis; at < end; at += size) {
            const value = array[at];
            least = value < least ? value : least;
            most = value > most ? value : most;
        }
        min.push(least);
        max.push(most);
    }
    return {min, max};
}

function targetOf(accessor) {
    const user = accessor.listParents().find((parent) => parent instanceof Primitive || parent instanceof PrimitiveTarget);
    return user && (user.getIndices?.() === accessor ? TARGETS.indices : TARGETS.vertices);
}

/** The library still lays out an extension's data, sparse arrays, and vertices that need padding to four bytes. */
function isStoredAsItIs(accessor) {
    const needsPadding = targetOf(accessor) === TARGETS.vertices && (accessor.getElementSize() * accessor.getComponentSize()) % 4 > 0;
    return !needsPadding && !accessor.getSparse() && !accessor.listParents().some((parent) => parent instanceof ExtensionProperty);
}

/** Leaves an empty accessor, which is written with no bytes, in the place of each array. Its `extras` say which. */
function takeArrays(root) {
    const accessors = root.listAccessors().filter(isStoredAsItIs);
    return accessors.map((accessor, index) => {
        const taken = {array: accessor.getArray(), size: accessor.getElementSize(), target: targetOf(accessor)};
        accessor.setArray(taken.array.subarray(0, 0)).setSparse(true).setExtras({scenelarkArray: index});
        return taken;
    });
}

function takeImages(root) {
    const images = root.listTextures().map((texture) => texture.getImage());
    root.listTextures().forEach((texture) => texture.setImage(new Uint8Array()));
    return images;
}

/**
 * Uses up a glTF document, and gives the pieces of its GLB file in order. gltf-transform writes only the JSON: it would
 * copy each number by itself and the whole file four times, without a pause. `pause` is awaited between arrays.
 */
export async function packGlb(gltf, pause) {
    const [arrays, images] = [takeArrays(gltf.getRoot()), takeImages(gltf.getRoot())];
    const {json, resources} = await createGltfIo().writeJSON(gltf, {format: Format.GLB});
    const views = (json.bufferViews ??= []);
    const pieces = [];
    let byteLength = 0;

    function append(bytes) {
        const view = {buffer: 0, byteOffset: byteLength, byteLength: bytes.length};
        pieces.push(bytes, new Uint8Array(padNumber(bytes.length) - bytes.length));
        byteLength += padNumber(bytes.length);
        return view;
    }

    append(resources[GLB_BUFFER] ?? new Uint8Array());
    images.forEach((image, index) => (views[json.images[index].bufferView] = append(image)));
    for (const accessor of json.accessors) {
        const {array, size, target} = arrays[accessor.extras?.scenelarkArray] ?? {};
        if (array) {
            await pause();
            const bufferView = views.push({...append(toView(array)), target}) - 1;
            Object.assign(accessor, {bufferView, count: array.length / size, extras: undefined}, accessor.min && boundsOf(array, size));
        }
    }

    const text = BufferUtils.pad(BufferUtils.encodeText(JSON.stringify({...json, buffers: [{byteLength}]})), SPACE);
    return [wordsOf(TAGS.glb, 2, 28 + text.length + byteLength, text.length, TAGS.json), text, wordsOf(byteLength, TAGS.binary), ...pieces];
}
