import {Box3, BufferAttribute, BufferGeometry, Vector3} from 'three';
import {brushNamed} from './brushes.js';
import {hullOf} from './hulls.js';
import {knotsEvery, knotsOf} from './mesh/knots.js';
import {meshPath} from './mesh/meshPath.js';
import {indexCount, indexOf, joinPieces} from './mesh/pieces.js';
import {STROKE_SIZE} from './schema.js';
import {pathOf} from './strokes.js';

const SPOTS_A_SPHERE = 16;

function firstThreeOfFour(values, unit) {
    const triples = new Float32Array((values.length / 4) * 3);
    for (let from = 0, to = 0; from < values.length; from += 4, to += 3) {
        triples[to] = values[from] / unit;
        triples[to + 1] = values[from + 1] / unit;
        triples[to + 2] = values[from + 2] / unit;
    }
    return new BufferAttribute(triples, 3);
}

function plainGeometry(pieces) {
    const {positions, normals, colors} = joinPieces(pieces);
    const index = new Uint32Array(pieces.reduce((sum, {form, blocks}) => sum + indexCount(form, blocks), 0));
    let written = 0;
    let firstVertex = 0;
    for (const piece of pieces) {
        const own = indexOf(piece);
        for (let at = 0; at < own.length; at++) {
            index[written++] = own[at] + firstVertex;
        }
        firstVertex += piece.normals.length;
    }
    const geometry = new BufferGeometry()
        .setIndex(new BufferAttribute(index, 1))
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setAttribute('normal', firstThreeOfFour(new Int8Array(normals.buffer), 127))
        .setAttribute('color', firstThreeOfFour(colors, 65535));
    geometry.normalizeNormals();
    return geometry;
}

/** A sketch as `[{finish, geometry}]`, with float positions, normals and linear colours, for other programs to read. */
export function sketchGeometries(strokes) {
    const pieces = strokes.flatMap((stroke) => meshPath(pathOf(stroke), stroke).pieces);
    const kindOf = ({finish, form}) => `${finish} ${form.vertices}`;
    return [...new Set(pieces.map(kindOf))]
        .map((kind) => pieces.filter((piece) => kindOf(piece) === kind))
        .map((alike) => ({finish: alike[0].finish, geometry: plainGeometry(alike)}));
}

const knotsOfStroke = (stroke) => knotsOf(pathOf(stroke), brushNamed(stroke.brush), stroke.size);

/** The box around some strokes, in their sketch's space. */
export const sketchBounds = (strokes) => strokes.reduce((box, stroke) => box.union(hullOf(knotsOfStroke(stroke), stroke.brush).box), new Box3());

function clusterOf(knots) {
    const box = new Box3().setFromPoints(knots);
    const center = box.getCenter(new Vector3());
    const size = box.getSize(new Vector3());
    const radius = knots.reduce((widest, knot) => Math.max(widest, center.distanceTo(knot) + knot.radius), STROKE_SIZE.min);
    return {knots, center, size, radius, looseness: size.length() - radius / 2};
}

/** At most `most` spheres of `{center: [x, y, z], radius}` that cover some strokes, for a collider. */
export function sketchSpheres(strokes, most) {
    const lines = strokes.map(knotsOfStroke).filter((knots) => knots.length > 0);
    const step = lines.reduce((sum, knots) => sum + knots[knots.length - 1].along, 0) / (SPOTS_A_SPHERE * most);
    const spots = lines.flatMap((knots) => [...knotsEvery(knots, step), knots[knots.length - 1]]);
    const clusters = spots.length > 0 ? [clusterOf(spots)] : [];
    while (clusters.length < most && clusters[0]?.looseness > 0) {
        const {knots, center, size} = clusters.shift();
        const [axis] = ['x', 'y', 'z'].sort((a, b) => size[b] - size[a]);
        clusters.push(clusterOf(knots.filter((knot) => knot[axis] < center[axis])), clusterOf(knots.filter((knot) => knot[axis] >= center[axis])));
        clusters.sort((a, b) => b.looseness - a.looseness);
    }
    return clusters.map(({center, radius}) => ({center: center.toArray(), radius}));
}
