import {Font, Glyph, Path} from 'opentype.js/dist/opentype.mjs';
import {addChart} from '../../../src/core/chart/charts.js';
import {readArchive} from '../../../src/core/export/archive/readArchive.js';
import {writeArchive} from '../../../src/core/export/archive/writeArchive.js';
import {writeGlb} from '../../../src/core/export/glb/writeGlb.js';
import {MB} from '../../../src/core/limits.js';
import {splitGlb} from '../../../src/core/media/inspect/model.js';
import {fileSource} from '../../../src/core/media/sources.js';
import {addRecord, blankEntries, createScene, newObject} from '../../../src/core/scene/index.js';
import {templateEntries} from '../../../src/core/templates/index.js';
import {lighthouse} from '../../../src/core/templates/lighthouse/index.js';
import {parseFont} from '../../../src/core/text/fonts.js';
import {createRandom} from '../../support/random.js';
import {createBareFiles} from '../bareFiles.js';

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

const files = createBareFiles(20 * MB);

async function glbOf(scene, sources) {
    await writeGlb({scene, to: 'glb'}, {files, ...sources});
    return files.readBytes('glb');
}

async function throughArchive(entries) {
    await files.writeBytes('original.jpg', PICTURE);
    await writeArchive({entries, to: 'archive'}, {files, assets: {originalPath: async () => 'original.jpg'}});
    const read = await readArchive(await fileSource(files, 'archive'));
    return {records: read.entries.map(({record}) => record.name ?? record.caption ?? record.id), sizes: read.assets.map(({size}) => size)};
}

/** The island, with a light and a chart added, becomes a GLB and an archive. That GLB is then exported as a model. */
export async function run() {
    const {uuid} = createRandom(4);
    const font = triangleFont();
    const sources = {fonts: async () => [font], picture: async () => ({bytes: PICTURE, info: {}})};
    const scene = createScene(templateEntries(lighthouse, {newId: uuid, assetIds: {'stripes.jpg': uuid()}}));
    const table = {columns: [{name: 'Gulls', type: 'number'}], rows: [[3], [5]]};
    scene.apply([addRecord('objects', newObject({id: uuid(), kind: 'light'})), ...addChart(table, {id: uuid(), tableId: uuid()})]);
    const bytes = await glbOf(scene, sources);

    const holder = createScene(blankEntries('Model'));
    holder.apply([addRecord('objects', newObject({id: uuid(), kind: 'model', assetId: uuid()}))]);
    const {gltf, binary} = splitGlb(await glbOf(holder, {model: async () => ({bytes, origin: [0, 0, 0]})}));
    return {gltf, binaryBytes: binary.length, archive: await throughArchive(scene.entries())};
}
