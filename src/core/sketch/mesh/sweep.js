import {Vector3} from 'three';
import {BAND, TUBE, newPiece} from './pieces.js';
import {createRingWriter, squareTo} from './rings.js';

// The cosine of the sharpest turn that one ring can take without pinching the tube.
const GENTLE = 0.75;
const CORNER_RINGS = 5;

// From the tip inwards: how far each ring stands out, its share of the radius, and how far its normals lean outwards.
const ROUND_END = [
    {out: 1, radius: 0, lean: 1},
    {out: 0.88, radius: 0.48, lean: 0.88},
    {out: 0.5, radius: 0.87, lean: 0.5},
];
const SQUARE_END = [{out: 0, radius: 0, lean: 1}];

const STREAKS = [0, 0.75, 0.15, 1, 0.05, 0.6, 0.25, 0.9];

const directionOf = ({dx, dy, dz}) => new Vector3(dx, dy, dz);

/** The way that a flat stroke faces at its start: as stored, or else square to the plane that it mostly lies in. */
function facingOf(knots) {
    const [first] = knots;
    const facing = new Vector3(first.nx, first.ny, first.nz);
    if (facing.lengthSq() === 0) {
        knots.forEach((knot) => facing.add(new Vector3().subVectors(knot, first).cross(directionOf(knot))));
    }
    return facing.lengthSq() > 1e-8 ? facing.normalize() : facing.set(0, 0, 1);
}

function countCorners(knots) {
    let corners = 0;
    for (let index = 2, count = knots.length, knot = knots[1]; index < count; index++) {
        const next = knots[index];
        corners += knot.dx * next.dx + knot.dy * next.dy + knot.dz * next.dz < GENTLE ? 1 : 0;
        knot = next;
    }
    return corners;
}

/** Rounds a sharp corner by swinging the ring about it. */
function writeCorner(rings, knot, next) {
    const from = directionOf(knot);
    const to = directionOf(next);
    const axis = new Vector3().crossVectors(from, to);
    const hinge = axis.lengthSq() > 1e-4 ? axis.normalize() : rings.facing().projectOnPlane(from).normalize();
    const step = from.angleTo(to) / (CORNER_RINGS - 1);
    for (let ring = 0; ring < CORNER_RINGS; ring++) {
        rings.write(knot, from.x, from.y, from.z, knot.radius, 0, 0);
        from.applyAxisAngle(hinge, step);
    }
}

function writeBody(rings, knots) {
    const {sqrt} = Math;
    const {write} = rings;
    for (let index = 2, count = knots.length, knot = knots[1]; index < count; index++) {
        const next = knots[index];
        const turn = knot.dx * next.dx + knot.dy * next.dy + knot.dz * next.dz;
        if (turn < GENTLE) {
            writeCorner(rings, knot, next);
        } else {
            const unit = 1 / sqrt(2 + 2 * turn);
            write(knot, (knot.dx + next.dx) * unit, (knot.dy + next.dy) * unit, (knot.dz + next.dz) * unit, knot.radius, 0, 0);
        }
        knot = next;
    }
}

function writeTube(rings, knots, end) {
    const first = knots[0];
    const last = knots[knots.length - 1];
    const start = knots.length > 1 ? directionOf(knots[1]) : squareTo(rings.facing());
    const finish = knots.length > 1 ? directionOf(last) : start;
    end.forEach(({out, radius, lean}) => rings.write(first, start.x, start.y, start.z, first.radius * radius, -first.radius * out, -lean));
    rings.write(first, start.x, start.y, start.z, first.radius, 0, 0);
    if (knots.length > 1) {
        writeBody(rings, knots);
        rings.write(last, finish.x, finish.y, finish.z, last.radius, 0, 0);
    }
    for (let ring = end.length - 1; ring >= 0; ring--) {
        const {out, radius, lean} = end[ring];
        rings.write(last, finish.x, finish.y, finish.z, last.radius * radius, last.radius * out, lean);
    }
}

function paint({colors, form}, {r, g, b}, {grain = 0, whiten = 0}) {
    for (let side = 0; side < form.vertices; side++) {
        const shade = (1 - grain * STREAKS[side]) * 65535;
        colors[4 * side] = (r + (1 - r) * whiten) * shade;
        colors[4 * side + 1] = (g + (1 - g) * whiten) * shade;
        colors[4 * side + 2] = (b + (1 - b) * whiten) * shade;
        colors[4 * side + 3] = 65535;
    }
    for (let filled = 4 * form.vertices; filled < colors.length; filled *= 2) {
        colors.set(colors.subarray(0, Math.min(filled, colors.length - filled)), filled);
    }
}

/**
 * One layer of a brush as closed tubes, one along each list of knots. A single knot makes a ball, or a disc.
 * @returns {import('./pieces.js').Piece}
 */
export function sweep(lines, {thickness, squareEnds}, layer, color) {
    const endOf = (knots) => (squareEnds && knots.length > 1 ? SQUARE_END : ROUND_END);
    const blocks = lines.reduce((sum, knots) => sum + knots.length + 2 * endOf(knots).length + (CORNER_RINGS - 1) * countCorners(knots), 0);
    const piece = newPiece(layer.finish, thickness ? BAND : TUBE, blocks);
    const rings = createRingWriter(piece, {thickness, scale: layer.scale ?? 1, facing: thickness ? facingOf(lines[0]) : new Vector3(0, 0, 1)});
    lines.forEach((knots) => writeTube(rings, knots, endOf(knots)));
    paint(piece, color, layer);
    return piece;
}
