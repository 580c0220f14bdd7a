import {Document} from '@gltf-transform/core';
import {AppError} from '../../errors.js';
import {nameOf} from '../../scene/index.js';
import {createFileWriter} from '../fileWriter.js';
import {explainMissingFile} from '../missingFile.js';
import {createReporter} from '../reporter.js';
import {fillerOf} from './contents.js';
import {createParts} from './createParts.js';
import {addMotionClips} from './motionClips.js';
import {packGlb} from './packGlb.js';

// The rest of the work is storing the file.
const MAKING_SHARE = 0.9;

/**
 * What a GLB needs besides the scene's records.
 * @typedef {object} GlbSources
 * @property {boolean} dark whether charts stand on a dark backdrop
 * @property {(text: {font?: string, content: string}) => Promise<object[]>} fonts
 * @property {(assetId: string) => Promise<{bytes: Uint8Array, info: object}>} picture a PNG or JPEG; of a video, its poster
 * @property {(assetId: string) => Promise<{bytes: Uint8Array, origin: number[]}>} model a plain GLB, and the offset that stands it on its base
 */

/** Adds a node for each of `objects` that isn't hidden, and for all that is attached to it. Gives `[{object, node}]`. */
function placeObjects(context, holder, objects) {
    return objects
        .filter(({hidden}) => !hidden)
        .flatMap((object) => {
            const rotation = object.rotation.map((part) => part / Math.hypot(...object.rotation));
            const node = context.parts.gltf.createNode(nameOf(object)).setTranslation(object.position).setRotation(rotation);
            holder.addChild(node);
            return [{object, node}, ...placeObjects(context, node, context.scene.childrenOf(object.id))];
        });
}

/** In glTF a child takes its parent's scale, and ours doesn't. So a scaled parent's content gets a node of its own. */
function contentNodeOf(gltf, {object, node}) {
    if (node.listChildren().length === 0 || object.scale.every((factor) => factor === 1)) {
        return node.setScale(object.scale);
    }
    const content = gltf.createNode(`${node.getName()} body`).setScale(object.scale);
    node.addChild(content);
    return content;
}

async function documentOf(scene, sources, report) {
    const gltf = new Document();
    const steps = scene.count('objects') + scene.count('strokes');
    let done = 0;
    const context = {scene, sources, parts: createParts(gltf), advance: () => report(++done / steps)};
    const stage = gltf.createScene(scene.settings().title);
    gltf.getRoot().setDefaultScene(stage).getAsset().generator = 'Scenelark';

    const unattached = scene.all('objects').filter(({parentId}) => !parentId);
    const placed = placeObjects(context, stage, unattached);
    await addMotionClips(context, placed, () => report(0));
    for (const one of placed.filter(({object}) => fillerOf(object) && !object.physics?.invisible)) {
        await context.advance();
        try {
            await fillerOf(one.object)(context, contentNodeOf(gltf, one), one.object);
        } catch (error) {
            throw explainMissingFile(error, one.object);
        }
    }
    if (gltf.getRoot().listMeshes().length === 0) {
        throw new AppError('empty', 'There is nothing to put in a GLB', {reason: 'Add or show a shape, sketch, text, chart, picture or model first.'});
    }
    return gltf;
}

/**
 * Writes a scene to the path `to` as a GLB file. `options` are `{onProgress, signal}`.
 * @param {GlbSources & {files: import('../../ports/files.js').Files}} sources
 */
export async function writeGlb({scene, to}, sources, options) {
    const report = createReporter(options);
    const gltf = await documentOf(scene, sources, (share) => report(MAKING_SHARE * share));
    const pieces = await packGlb(gltf, () => report(MAKING_SHARE));
    const total = pieces.reduce((sum, {length}) => sum + length, 0);
    const file = createFileWriter(sources.files, to, (written) => report(MAKING_SHARE + ((1 - MAKING_SHARE) * written) / total));
    for (const piece of pieces) {
        await file.write(piece);
    }
    await file.end();
}
