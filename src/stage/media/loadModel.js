import {Group, LoadingManager, Vector3} from 'three';
import {GLTFLoader} from 'three/examples/jsm/loaders/GLTFLoader.js';
import {disposeTree} from '../dispose';
import {measureAtRest} from './modelBounds';
import {glassAsOpacity} from './glass';

// glTF's own default is rough metal, which looks nearly black.
const PLAIN_MATERIAL = {pbrMetallicRoughness: {metallicFactor: 0, roughnessFactor: 0.7}};

function fitToStage(json) {
    for (const node of json.nodes ?? []) {
        delete node.camera;
        delete node.extensions?.KHR_lights_punctual;
    }
    json.materials = [...(json.materials ?? []), PLAIN_MATERIAL];
    for (const primitive of (json.meshes ?? []).flatMap((mesh) => mesh.primitives)) {
        primitive.material ??= json.materials.length - 1;
    }
}

// three would decode images through the DOM, and fetch any that the file only names.
function takeOverImages(parser, textureFrom) {
    const textures = new Map();
    parser.loadImageSource = async (index) => {
        if (textures.has(index)) {
            return (await textures.get(index)).clone();
        }
        const {bufferView} = parser.json.images[index];
        if (bufferView === undefined) {
            throw new Error('The model is drawn without a texture that it does not contain');
        }
        const bytes = parser.getDependency('bufferView', bufferView).then((buffer) => new Uint8Array(buffer));
        textures.set(
            index,
            bytes.then((image) => textureFrom(image, index)),
        );
        return textures.get(index);
    };
}

function refuseAddress() {
    throw new Error('A model may not name other files');
}

function parse({bytes, textureFrom}) {
    const loader = new GLTFLoader(new LoadingManager().setURLModifier(refuseAddress)).register((parser) => {
        fitToStage(parser.json);
        takeOverImages(parser, textureFrom);
        return {name: 'scenelark'};
    });
    const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
    return loader.parseAsync((isWholeBuffer ? bytes : new Uint8Array(bytes)).buffer, '');
}

// three never stops blending a rotation whose keys and values don't match in number.
const isWhole = (track) => track.values.length > 0 && track.getValueSize() % (track.ValueTypeName === 'quaternion' ? 4 : 1) === 0;

// A copy of such a model would have no bone there, and throw in every frame.
function checkBones(scene) {
    const parts = new Set();
    scene.traverse((part) => parts.add(part));
    if ([...parts].some(({skeleton}) => skeleton?.bones.some((bone) => !parts.has(bone)))) {
        throw new Error('A skin has a bone outside the model');
    }
}

function namedApart(clips) {
    const byName = new Map();
    for (const clip of clips) {
        const stem = clip.name.replace(/^animation_\d+$/, 'Animation').slice(0, 200);
        let name = stem;
        for (let number = 2; byName.has(name); number++) {
            name = `${stem} ${number}`;
        }
        byName.set(name, clip);
    }
    return byName;
}

/** A model's value is the `template` that copies are cloned from, with the middle of its base at the origin. */
export const MODEL = {
    name: 'model',
    async load(loader, assetId) {
        const {scene, animations} = await parse(await loader.model(assetId));
        animations.forEach((clip) => (clip.tracks = clip.tracks.filter(isWhole)));
        checkBones(scene);
        const materials = new Set();
        scene.traverse((part) => {
            if (part.material) {
                const isGlass = part.material.transmission > 0;
                materials.add(part.material);
                // A skinned mesh can move far from where its bounds were measured.
                Object.assign(part, {castShadow: !isGlass, receiveShadow: true, frustumCulled: !part.isSkinnedMesh});
            }
        });
        materials.forEach(glassAsOpacity);
        // Unlit parts keep their exact colours, as our own pictures and charts do.
        materials.forEach((material) => (material.toneMapped = !material.isMeshBasicMaterial));

        const box = measureAtRest(scene);
        if (box.isEmpty() || !Number.isFinite(box.getSize(new Vector3()).length())) {
            throw new Error('The model has no extent');
        }
        const template = new Group().add(scene);
        box.translate(box.getCenter(template.position).setY(box.min.y).negate());

        function dispose() {
            materials.forEach((material) => Object.values(material).forEach((value) => value?.isTexture && value.dispose()));
            disposeTree(template);
        }
        return {template, box, clips: namedApart(animations), dispose};
    },
};
