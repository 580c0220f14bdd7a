import {BufferAttribute, BufferGeometry, ExtrudeGeometry, ShapeGeometry} from 'three';
import {linesOf} from './fonts.js';
import {glyphShapes} from './glyphShapes.js';
import {layOutLine, layOutText} from './layout.js';

const flatGlyphs = new WeakMap();
const solidGlyphs = new WeakMap();

// Each glyph is triangulated once, one em large and one deep, and copied from then on.
function trianglesOf(placed, solid) {
    const made = solid ? solidGlyphs : flatGlyphs;
    if (!made.has(placed.glyph)) {
        const shapes = glyphShapes(placed.glyph);
        const geometry = solid ? new ExtrudeGeometry(shapes, {depth: 1, bevelEnabled: false}).translate(0, 0, -0.5) : new ShapeGeometry(shapes).toNonIndexed();
        made.set(placed.glyph, geometry.scale(1 / placed.font.unitsPerEm, 1 / placed.font.unitsPerEm, 1).attributes);
    }
    return made.get(placed.glyph);
}

function joinGlyphs(glyphs, solid) {
    const parts = glyphs.map((placed) => trianglesOf(placed, solid));
    const positions = new Float32Array(parts.reduce((sum, {position}) => sum + position.array.length, 0));
    const normals = new Float32Array(positions.length);
    let at = 0;
    parts.forEach(({position, normal}, index) => {
        positions.set(position.array, at);
        normals.set(normal.array, at);
        for (const end = at + position.array.length; at < end; at += 3) {
            positions[at] += glyphs[index].x;
            positions[at + 1] += glyphs[index].y;
        }
    });
    return {positions, normals};
}

/** One line as flat triangles (x, y, 0 for each corner), in ems from the left end of its baseline, and its width. */
export function flatText(fonts, text) {
    const {glyphs, width} = layOutLine(fonts, linesOf(text.replace(/\s+/g, ' '))[0]);
    return {positions: joinGlyphs(glyphs, false).positions, width};
}

/** The geometry of a text object: centred, and facing +z. `fonts` is the chosen font, then those to fall back on. */
export function textGeometry(fonts, {content, size, depth, align}) {
    const {positions, normals} = joinGlyphs(layOutText(fonts, content, align), depth > 0);
    const geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3)).scale(size, size, depth || 1);
    return geometry.setAttribute('normal', new BufferAttribute(normals, 3));
}
