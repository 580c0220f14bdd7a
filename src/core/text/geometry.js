import {Box2, Box3, BufferAttribute, BufferGeometry, Sphere, Vector3} from 'three';
import {linesOf} from './fonts.js';
import {glyphMeshOf} from './glyphMeshes.js';
import {layOutLine, layOutText} from './layout.js';

const totalLength = (meshes, list) => meshes.reduce((sum, mesh) => sum + mesh[list].length, 0);

/** One line as flat triangles (x, y, 0 for each corner), in ems from the left end of its baseline, and its width. */
export function flatText(fonts, text) {
    const {glyphs, width} = layOutLine(fonts, linesOf(text.replace(/\s+/g, ' '))[0]);
    const meshes = glyphs.map((placed) => glyphMeshOf(placed, false));
    const positions = new Float32Array(3 * totalLength(meshes, 'index'));
    for (let glyph = 0, at = 0; glyph < glyphs.length; glyph++) {
        const {positions: own, index} = meshes[glyph];
        for (let corner = 0; corner < index.length; corner++, at += 3) {
            positions[at] = own[3 * index[corner]] + glyphs[glyph].x;
            positions[at + 1] = own[3 * index[corner] + 1];
        }
    }
    return {positions, width};
}

// Measured from the glyphs' own boxes: three would visit every vertex, which takes longer than placing them.
function boxOf(glyphs, meshes, size, depth) {
    const {min, max} = meshes.reduce((whole, {box}, at) => whole.union(box.clone().translate(glyphs[at])), new Box2());
    return min.x > max.x ? new Box3() : new Box3(new Vector3(min.x * size, min.y * size, -depth / 2), new Vector3(max.x * size, max.y * size, depth / 2));
}

/** The geometry of a text object: centred, and facing +z. `fonts` is the chosen font, then those to fall back on. */
export function textGeometry(fonts, {content, size, depth, align}) {
    const glyphs = layOutText(fonts, content, align);
    const meshes = glyphs.map((placed) => glyphMeshOf(placed, depth > 0));
    const positions = new Float32Array(totalLength(meshes, 'positions'));
    const normals = new Float32Array(positions.length);
    const index = new (positions.length / 3 < 65535 ? Uint16Array : Uint32Array)(totalLength(meshes, 'index'));
    for (let glyph = 0, at = 0, corner = 0; glyph < glyphs.length; glyph++) {
        const {x, y} = glyphs[glyph];
        const {positions: own, index: corners} = meshes[glyph];
        normals.set(meshes[glyph].normals, at);
        for (let from = 0, count = corners.length, first = at / 3; from < count; from++, corner++) {
            index[corner] = corners[from] + first;
        }
        for (let from = 0, count = own.length; from < count; from += 3, at += 3) {
            positions[at] = (own[from] + x) * size;
            positions[at + 1] = (own[from + 1] + y) * size;
            positions[at + 2] = own[from + 2] * depth;
        }
    }
    const boundingBox = boxOf(glyphs, meshes, size, depth);
    return Object.assign(new BufferGeometry(), {boundingBox, boundingSphere: boundingBox.getBoundingSphere(new Sphere())})
        .setIndex(new BufferAttribute(index, 1))
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setAttribute('normal', new BufferAttribute(normals, 3));
}
