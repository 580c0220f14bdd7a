import {BufferAttribute, BufferGeometry, ExtrudeGeometry, ShapeGeometry, ShapePath} from 'three';
import {linesOf} from './fonts.js';
import {layOutLine, layOutText} from './layout.js';

const CURVE_SEGMENTS = 4;
const flatGlyphs = new WeakMap();
const solidGlyphs = new WeakMap();

function shapesOf({glyph}) {
    const path = new ShapePath();
    for (const {type, x, y, x1, y1, x2, y2} of glyph.path.commands) {
        if (type === 'M') {
            path.moveTo(x, y);
        } else if (type === 'L') {
            path.lineTo(x, y);
        } else if (type === 'Q') {
            path.quadraticCurveTo(x1, y1, x, y);
        } else if (type === 'C') {
            path.bezierCurveTo(x1, y1, x2, y2, x, y);
        }
    }
    return path.toShapes();
}

// Each glyph is triangulated once, one em large and one deep, and copied from then on.
function trianglesOf(placed, solid) {
    const made = solid ? solidGlyphs : flatGlyphs;
    if (!made.has(placed.glyph)) {
        const shapes = shapesOf(placed);
        const geometry = solid
            ? new ExtrudeGeometry(shapes, {depth: 1, bevelEnabled: false, curveSegments: CURVE_SEGMENTS}).translate(0, 0, -0.5)
            : new ShapeGeometry(shapes, CURVE_SEGMENTS).toNonIndexed();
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
