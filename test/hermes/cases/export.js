import {Font, Glyph, Path} from 'opentype.js/dist/opentype.mjs';
import {readArchive} from '../../../src/core/export/archive/readArchive.js';
import {writeArchive} from '../../../src/core/export/archive/writeArchive.js';
import {writeGlb} from '../../../src/core/export/glb/writeGlb.js';
import {splitGlb} from '../../../src/core/media/inspect/model.js';
import {addRecord, createScene, newObject} from '../../../src/core/scene/index.js';
import {TEMPLATES, templateEntries} from '../../../src/core/templates/index.js';
import {parseFont} from '../../../src/core/text/fonts.js';
import {createRandom} from '../../support/random.js';

export const tolerance = 1e-5;

const PICTURE = Uint8Array.from({length: 300}, (_, index) => 255 - index);

/** Draws every character as a triangle. The VM has no files to read a real font from. */
function triangleFont() {
    const path = new Path();
    path.moveTo(0, 0);
    path.lineTo(300, 700);
    path.lineTo(600, 0);
    path.close();
    const glyphs = [new Glyph({name: '.notdef', advanceWidth: 650, path})];
    const font = new Font({familyName: 'Triangles', styleName: 'Regular', unitsPerEm: 1000, ascender: 800, descender: -200, glyphs});
    return parseFont(new Uint8Array(font.toArrayBuffer()));
}

async function throughArchive(entries) {
    const written = [];
    const files = {
        size: async () => PICTURE.length,
        sha256: async () => '',
        readBytes: async () => PICTURE,
        writeBytes: async (_path, bytes) => bytes.forEach((byte) => written.push(byte)),
    };
    await writeArchive({entries, to: 'archive'}, {files, assets: {originalPath: async () => 'original.jpg'}});
    const bytes = Uint8Array.from(written);
    const read = await readArchive({size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length)});
    return {records: read.entries.map(({record}) => record.name ?? record.caption ?? record.id), sizes: read.assets.map(({size}) => size)};
}

/** Builds the templates and exports each both ways. The lesson's GLB also goes into the next, as a model. */
export async function run() {
    const {uuid} = createRandom(4);
    const font = triangleFont();
    const results = [];
    let lesson;
    const sources = {
        dark: false,
        fonts: async () => [font],
        picture: async () => ({bytes: PICTURE, info: {width: 2, height: 1}}),
        model: async () => ({bytes: lesson, origin: [0, 0, 0]}),
    };
    for (const template of TEMPLATES) {
        const entries = templateEntries(template, {newId: uuid, assetIds: Object.fromEntries(template.textures.map((name) => [name, uuid()]))});
        const scene = createScene(entries);
        if (results.length === 1) {
            scene.apply([addRecord('objects', newObject({id: uuid(), kind: 'model', assetId: uuid()}))]);
        }
        const glb = await writeGlb(scene, sources);
        const {gltf, binary} = splitGlb(glb);
        lesson ??= glb;
        results.push({
            nodes: gltf.nodes.map(({name, translation}) => ({name, translation})),
            counts: gltf.accessors.map(({count}) => count).join(),
            binaryBytes: binary.length,
            archive: await throughArchive(entries),
        });
    }
    return results;
}
