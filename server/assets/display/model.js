import {readFile, writeFile} from 'node:fs/promises';
import {Logger, NodeIO, VertexLayout} from '@gltf-transform/core';
import {ALL_EXTENSIONS} from '@gltf-transform/extensions';
import {metalRough, unpartition} from '@gltf-transform/functions';
import draco from 'draco3dgltf';
import {MeshoptDecoder} from 'meshoptimizer';
import {SERVER_ONLY_EXTENSIONS, inspectModel, splitGlb} from '../../../src/core/media/inspect/model.js';
import {ASSET_TYPES} from '../../../src/core/media/limits.js';
import {plainTexture} from './modelTextures.js';

const GLB_BUFFER = '@glb.bin';
const DROPPED_EXTENSIONS = [...SERVER_ONLY_EXTENSIONS, 'KHR_lights_punctual', 'KHR_xmp_json_ld', 'EXT_structural_metadata', 'EXT_mesh_features'];

// Reading from JSON and bytes, never from a path, means that no outside file is ever opened.
async function read(io, bytes) {
    const {gltf, binary} = splitGlb(bytes);
    // The Khronos version of meshopt differs only in what the same decoder already reads.
    const json = JSON.parse(JSON.stringify(gltf).replaceAll('"KHR_meshopt_compression"', '"EXT_meshopt_compression"'));
    return io.readJSON({json: {...json, extensionsRequired: []}, resources: {[GLB_BUFFER]: binary}});
}

function dropMetadata(root, graph) {
    const asset = root.getAsset();
    Object.keys(asset)
        .filter((key) => !['version', 'copyright'].includes(key))
        .forEach((key) => delete asset[key]);
    [root, ...graph.listEdges().map((edge) => edge.getChild())].forEach((property) => property.setExtras({}));
    root.listCameras().forEach((camera) => camera.dispose());
}

export async function writeCopy(source, target) {
    await MeshoptDecoder.ready;
    const io = new NodeIO()
        .setLogger(new Logger(Logger.Verbosity.SILENT))
        .setVertexLayout(VertexLayout.SEPARATE)
        .registerExtensions(ALL_EXTENSIONS)
        .registerDependencies({'draco3d.decoder': await draco.createDecoderModule(), 'meshopt.decoder': MeshoptDecoder});
    const model = await read(io, await readFile(source));
    const root = model.getRoot();

    for (const texture of root.listTextures()) {
        // A texture that is missing or unreadable costs the model that texture, not its place in the scene.
        await plainTexture(texture.getImage()).then(
            ({type, bytes}) => texture.setImage(bytes).setMimeType(ASSET_TYPES[type].mime).setURI('').setName(''),
            () => texture.dispose(),
        );
    }
    await model.transform(metalRough(), unpartition());
    root.listExtensionsUsed()
        .filter(({extensionName}) => DROPPED_EXTENSIONS.includes(extensionName))
        .forEach((extension) => extension.dispose());
    root.listExtensionsUsed()
        .find(({extensionName}) => extensionName === 'KHR_mesh_quantization')
        ?.setRequired(true);
    dropMetadata(root, model.getGraph());

    const bytes = await io.writeBinary(model);
    // Compressed data can hold more than its header said.
    const {triangles} = inspectModel(bytes);
    await writeFile(target, bytes);
    return {type: 'glb', triangles};
}
