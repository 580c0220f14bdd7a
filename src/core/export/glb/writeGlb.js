import {Document} from '@gltf-transform/core';
import {stopIfCancelled} from '../../cancel.js';
import {AppError} from '../../errors.js';
import {nameOf} from '../../scene/index.js';
import {explainMissingFile} from '../missingFile.js';
import {fillerOf} from './contents.js';
import {createParts} from './createParts.js';
import {createGltfIo} from './io.js';
import {addMotionClips} from './motionClips.js';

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

/**
 * A scene as a GLB file's bytes. `onProgress` is awaited between objects.
 * @param {GlbSources} sources
 */
export async function writeGlb(scene, sources, {onProgress, signal} = {}) {
    const gltf = new Document();
    const context = {scene, sources, parts: createParts(gltf)};
    const stage = gltf.createScene(scene.settings().title);
    gltf.getRoot().setDefaultScene(stage).getAsset().generator = 'Scenelark';

    const placed = placeObjects(
        context,
        stage,
        scene.all('objects').filter(({parentId}) => !parentId),
    );
    addMotionClips(context, placed);
    const drawn = placed.filter(({object}) => fillerOf(object) && !object.physics?.invisible);
    for (const [index, one] of drawn.entries()) {
        await onProgress?.(index / drawn.length);
        stopIfCancelled(signal);
        try {
            await fillerOf(one.object)(context, contentNodeOf(gltf, one), one.object);
        } catch (error) {
            throw explainMissingFile(error, one.object);
        }
    }
    if (gltf.getRoot().listMeshes().length === 0) {
        throw new AppError('empty', 'There is nothing to put in a GLB', {reason: 'Add or show a shape, sketch, text, chart, picture or model first.'});
    }
    return createGltfIo().writeBinary(gltf);
}
