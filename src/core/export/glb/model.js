import {GLB_BUFFER, PropertyType} from '@gltf-transform/core';
import {splitGlb} from '../../media/inspect/model.js';
import {createGltfIo} from './io.js';

const {ANIMATION, ANIMATION_CHANNEL, ANIMATION_SAMPLER, BUFFER, NODE, SKIN, TEXTURE_INFO} = PropertyType;

// Each copy of a model moves by itself, and shares everything else with the other copies.
const OWN_TO_A_COPY = [NODE, SKIN, ANIMATION, ANIMATION_CHANNEL, ANIMATION_SAMPLER];

/** Reads a model, and leaves it as the stage draws it: no cameras, lights or missing textures, and no part without a material. */
async function openModel({parts, sources}, assetId) {
    const {bytes, origin} = await sources.model(assetId);
    const {gltf: json, binary} = splitGlb(bytes);
    const model = await createGltfIo().readJSON({json, resources: {[GLB_BUFFER]: binary}});
    const root = model.getRoot();
    const plain = model.createMaterial('Plain').setMetallicFactor(0).setRoughnessFactor(0.7);
    root.listNodes().forEach((node) => node.setCamera(null).setExtension('KHR_lights_punctual', null));
    root.listTextures().forEach((texture) => texture.getImage() || texture.dispose());
    root.listMeshes().forEach((mesh) => mesh.listPrimitives().forEach((primitive) => primitive.setMaterial(primitive.getMaterial() ?? plain)));
    for (const extension of root.listExtensionsUsed()) {
        const ours = parts.gltf.createExtension(extension.constructor);
        ours.setRequired(ours.isRequired() || extension.isRequired());
    }
    return {root, origin, shared: new Map()};
}

// gltf-transform's own mergeDocuments is in a package that needs sharp or a canvas.
function createCopier(parts, shared) {
    const own = new Map();
    return function copy(property) {
        const {propertyType} = property;
        if (propertyType === BUFFER || propertyType === TEXTURE_INFO) {
            return propertyType === BUFFER ? parts.buffer : property;
        }
        const copies = OWN_TO_A_COPY.includes(propertyType) ? own : shared;
        if (!copies.has(property)) {
            copies.set(property, new property.constructor(parts.gltf.getGraph()));
            copies.get(property).copy(property, copy);
        }
        return copies.get(property);
    };
}

/** An imported model goes in whole, with its materials, skins and clips. */
export async function fillModel(context, node, {assetId}) {
    const {root, origin, shared} = await context.parts.once(`model ${assetId}`, () => openModel(context, assetId));
    const copy = createCopier(context.parts, shared);
    const base = context.parts.gltf.createNode(`${node.getName()} base`).setTranslation(origin);
    (root.getDefaultScene() ?? root.listScenes()[0]).listChildren().forEach((child) => base.addChild(copy(child)));
    root.listAnimations().forEach((clip) => copy(clip).setName(`${node.getName()}: ${clip.getName() || 'Animation'}`));
    node.addChild(base);
}
