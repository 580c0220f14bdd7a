import {BAND, BLADE, TUBE} from './pieces.js';
import {thinned} from './thin.js';

// How far the line may stray, as a share of the stroke's size.
const LEEWAY = 0.12;

// The sides that are left of a ring, as pairs of its vertices in a row.
const SIDES = new Map([
    [TUBE, [0, 2, 2, 4, 4, 6, 6, 0]],
    [BAND, [1, 2, 3, 0]],
]);

// A blade's outline from its stalk, without its middle and its notched tip.
const PLAIN_BLADE = [1, 2, 3, 1, 3, 5, 1, 5, 7];

function writeBlades(index, blocks) {
    for (let vertex = 0, end = blocks * BLADE.vertices, at = 0; vertex < end; vertex += BLADE.vertices) {
        for (let corner = 0; corner < PLAIN_BLADE.length; corner++) {
            index[at++] = vertex + PLAIN_BLADE[corner];
        }
    }
}

/** The rings of each tube in a piece, as knots with their first `vertex`. A ring with no width starts or ends a tube. */
function tubesOf({form: {vertices}, blocks, positions}) {
    const {sqrt} = Math;
    const tubes = [];
    let rings = [];
    let last = null;
    for (let vertex = 0, end = blocks * vertices; vertex < end; vertex += vertices) {
        const at = 3 * vertex;
        const across = at + 1.5 * vertices;
        const x = positions[at];
        const y = positions[at + 1];
        const z = positions[at + 2];
        const ox = (positions[across] - x) / 2;
        const oy = (positions[across + 1] - y) / 2;
        const oz = (positions[across + 2] - z) / 2;
        const ring = {x: x + ox, y: y + oy, z: z + oz, radius: sqrt(ox * ox + oy * oy + oz * oz), along: 0, vertex};
        if (last) {
            const dx = ring.x - last.x;
            const dy = ring.y - last.y;
            const dz = ring.z - last.z;
            ring.along = last.along + sqrt(dx * dx + dy * dy + dz * dz);
        }
        last = ring;
        rings[rings.length] = ring;
        if (ring.radius === 0 && rings.length > 1) {
            tubes.push(rings);
            rings = [ring];
        }
    }
    return [...tubes, rings].filter((tube) => tube.some(({radius}) => radius > 0));
}

function writeTube(index, rings, sides) {
    for (let ring = 1; ring < rings.length; ring++) {
        const from = rings[ring - 1].vertex;
        const to = rings[ring].vertex;
        for (let side = 0; side < sides.length; side += 2) {
            const a = sides[side];
            const b = sides[side + 1];
            index.push(from + a, from + b, to + b, from + a, to + b, to + a);
        }
    }
}

/**
 * A few triangles over a piece's own vertices, which look the same while the stroke is only a few points wide on screen.
 * @returns {Uint16Array} indexes that count from the piece's first vertex
 */
export function distantIndexOf(piece, size) {
    const index = [];
    if (piece.form === BLADE) {
        writeBlades(index, piece.blocks);
    } else {
        tubesOf(piece).forEach((rings) => writeTube(index, thinned(rings, LEEWAY * size), SIDES.get(piece.form)));
    }
    return new Uint16Array(index);
}
