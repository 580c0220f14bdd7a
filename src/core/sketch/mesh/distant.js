import {BAND, BLADE, TUBE} from './pieces.js';
import {neededPoints} from './thin.js';

// How far the line may stray, as a share of the stroke's size.
const LEEWAY = 0.12;

// The sides that are left of a ring, as pairs of its vertices in a row.
const SIDES = new Map([
    [TUBE, [0, 2, 2, 4, 4, 6, 6, 0]],
    [BAND, [1, 2, 3, 0]],
]);

// A blade's outline from its stalk, without its middle and its notched tip.
const PLAIN_BLADE = [1, 2, 3, 1, 3, 5, 1, 5, 7];

function plainBlades({blocks}) {
    const index = [];
    for (let vertex = 0, end = blocks * BLADE.vertices, at = 0; vertex < end; vertex += BLADE.vertices) {
        for (let corner = 0; corner < PLAIN_BLADE.length; corner++) {
            index[at++] = vertex + PLAIN_BLADE[corner];
        }
    }
    return index;
}

/** The middle and the radius of each of a piece's rings. */
function ringsOf({form: {vertices}, blocks, positions: corners}) {
    const {sqrt} = Math;
    const positions = new Array(3 * blocks);
    const widths = new Array(blocks);
    for (let ring = 0; ring < blocks; ring++) {
        let squared = 0;
        for (let axis = 0, at = 3 * ring * vertices; axis < 3; axis++, at++) {
            const spoke = (corners[at + 1.5 * vertices] - corners[at]) / 2;
            positions[3 * ring + axis] = corners[at] + spoke;
            squared += spoke * spoke;
        }
        widths[ring] = sqrt(squared);
    }
    return {positions, widths};
}

function plainTubes(piece, tolerance) {
    const {form, blocks} = piece;
    const sides = SIDES.get(form);
    const rings = ringsOf(piece);
    const index = [];
    function join(from, to) {
        for (let side = 0; side < sides.length; side += 2) {
            const a = sides[side];
            const b = sides[side + 1];
            index.push(from + a, from + b, to + b, from + a, to + b, to + a);
        }
    }
    // A ring with no width ends a tube, and two in a row are the gap before the next.
    for (let first = 0, last = 1; last < blocks; last++) {
        if (rings.widths[last] === 0 || last === blocks - 1) {
            const needed = rings.widths[last] + rings.widths[last - 1] > 0 ? neededPoints(rings, {radius: 1, tolerance, first, last}) : [];
            needed.forEach((ring, at) => at > 0 && join(needed[at - 1] * form.vertices, ring * form.vertices));
            first = last;
        }
    }
    return index;
}

/**
 * A few triangles over a piece's own vertices, which look the same while the stroke is only a few points wide on screen.
 * @returns {Uint16Array} indexes that count from the piece's first vertex
 */
export const distantIndexOf = (piece, size) => new Uint16Array(piece.form === BLADE ? plainBlades(piece) : plainTubes(piece, LEEWAY * size));
