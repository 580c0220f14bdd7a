import {Box2, ShapeUtils, Vector2} from 'three';
import {glyphShapes} from './glyphShapes.js';

/**
 * One glyph, an em large and, if it is solid, one deep.
 * @typedef {{positions: number[], normals: Float32Array, index: number[], box: Box2}} GlyphMesh
 */

// The cosine of the sharpest turn in an outline that is shaded as a curve.
const SMOOTH = 0.8;

const made = {flat: new WeakMap(), solid: new WeakMap()};

function addFace({positions, normals, index}, points, triangles, z, facing) {
    const first = positions.length / 3;
    points.forEach(({x, y}) => {
        positions.push(x, y, z);
        normals.push(0, 0, facing);
    });
    triangles.forEach((corners) => index.push(first + corners[1 - facing], first + corners[1], first + corners[1 + facing]));
}

function addWall({positions, normals, index}, contour) {
    const outward = contour.map(({x, y}, at) => {
        const next = contour[(at + 1) % contour.length];
        return new Vector2(next.y - y, x - next.x).normalize();
    });
    function addEdge({x, y}, normal) {
        normals.push(normal.x, normal.y, 0, normal.x, normal.y, 0);
        return positions.push(x, y, 0.5, x, y, -0.5) / 3 - 2;
    }
    const edges = contour.map((point, at) => {
        const before = outward[(at || contour.length) - 1];
        const smooth = before.dot(outward[at]) > SMOOTH;
        const ending = addEdge(point, smooth ? before.clone().add(outward[at]).normalize() : before);
        return {ending, starting: smooth ? ending : addEdge(point, outward[at])};
    });
    edges.forEach(({starting}, at) => {
        const {ending} = edges[(at + 1) % edges.length];
        index.push(starting, starting + 1, ending + 1, starting, ending + 1, ending);
    });
}

function meshGlyph(placed, solid) {
    const mesh = {positions: [], normals: [], index: [], box: new Box2()};
    for (const shape of glyphShapes(placed)) {
        const contours = shape.map((contour) => contour.map(({x, y}) => new Vector2(x, y).divideScalar(placed.font.unitsPerEm)));
        const triangles = ShapeUtils.triangulateShape(contours[0], contours.slice(1));
        const points = contours.flat();
        points.forEach((point) => mesh.box.expandByPoint(point));
        addFace(mesh, points, triangles, solid ? 0.5 : 0, 1);
        if (solid) {
            addFace(mesh, points, triangles, -0.5, -1);
            contours.forEach((contour) => addWall(mesh, contour));
        }
    }
    return {...mesh, normals: new Float32Array(mesh.normals)};
}

/** @returns {GlyphMesh} for a `{glyph, font}`. It is made once, so never change it. */
export function glyphMeshOf(placed, solid) {
    const meshes = solid ? made.solid : made.flat;
    if (!meshes.has(placed.glyph)) {
        meshes.set(placed.glyph, meshGlyph(placed, solid));
    }
    return meshes.get(placed.glyph);
}
