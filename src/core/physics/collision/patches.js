import {FACE_OF_A, GRAZE, NO_FACE, axis} from './axis.js';
import {createFrame, invertFrame, placeOut, turnIn} from './frames.js';
import {meeting} from './nearest.js';

// A patch is where two solids meet across `axis`: a list of spots on b's surface, in a's frame, each with its gap.
// Each way to find one takes `(a, b, frame, reach)`, and leaves out the spots that are farther than `reach` from touching.

// The squared cosine of the 3° within which two edges lie along each other.
const PARALLEL = 0.997;

const inverse = createFrame();
const turned = {x: 0, y: 0, z: 0};

function spotAt({px, py, pz, xx, xy, xz, yx, yy, yz, zx, zy, zz}, {x, y, z}, next = null) {
    return {x: px + xx * x + yx * y + zx * z, y: py + xy * x + yy * y + zy * z, z: pz + xz * x + yz * y + zz * z, gap: 0, next};
}

function spotBetween({x, y, z}, to, share) {
    return {x: x + (to.x - x) * share, y: y + (to.y - y) * share, z: z + (to.z - z) * share, gap: 0, next: null};
}

/** What is behind a plane, of a ring of spots linked by `next`. Null if nothing is. */
function cutBy(ring, x, y, z, offset) {
    const isLine = ring.next.next === ring;
    const firstOut = ring.x * x + ring.y * y + ring.z * z - offset;
    let first = null;
    let last = null;
    for (let from = ring, fromOut = firstOut, to = null; to !== ring; from = to) {
        to = from.next;
        const toOut = to === ring ? firstOut : to.x * x + to.y * y + to.z * z - offset;
        if (fromOut <= 0) {
            last = last === null ? (first = from) : (last.next = from);
        }
        if (fromOut * toOut < 0 && !(isLine && to === ring)) {
            const spot = spotBetween(from, to, fromOut / (fromOut - toOut));
            last = last === null ? (first = spot) : (last.next = spot);
        }
        fromOut = toOut;
    }
    return last && (last.next = first);
}

/** The spots of a ring that are less than `reach` in front of a plane, with that height as their gap. */
function spotsWithin(ring, x, y, z, offset, reach) {
    const patch = [];
    for (let spot = ring, size = 0; spot !== null; spot = spot.next === ring ? null : spot.next) {
        const gap = spot.x * x + spot.y * y + spot.z * z - offset;
        if (gap < reach) {
            (patch[size++] = spot).gap = gap;
        }
    }
    return patch;
}

/** The part of the other solid's nearest side that lies over a face. */
function overFace({x, y, z, offset, sides}, other, frame, reach) {
    const {xx, xy, xz, yx, yy, yz, zx, zy, zz} = frame;
    const corners = other.cornersToward(-(xx * x + xy * y + xz * z), -(yx * x + yy * y + yz * z), -(zx * x + zy * y + zz * z));
    const last = spotAt(frame, corners[corners.length - 1]);
    let ring = last;
    for (let i = corners.length - 2; i >= 0; i--) {
        ring = spotAt(frame, corners[i], ring);
    }
    last.next = ring;
    for (let i = 0, count = sides.length; i < count && ring !== null; i++) {
        const side = sides[i];
        ring = cutBy(ring, side.x, side.y, side.z, side.offset);
    }
    return spotsWithin(ring, x, y, z, offset, reach);
}

function facePatch(a, b, frame, reach) {
    const {nx, ny, nz} = axis;
    if (axis.feature === FACE_OF_A) {
        return overFace(a.faceToward(nx, ny, nz), b, frame, reach);
    }
    const {x, y, z} = turnIn(frame, -nx, -ny, -nz, turned);
    const patch = overFace(b.faceToward(x, y, z), a, invertFrame(frame, inverse), reach);
    for (let i = 0; i < patch.length; i++) {
        const spot = placeOut(frame, patch[i], patch[i]);
        spot.x += nx * spot.gap;
        spot.y += ny * spot.gap;
        spot.z += nz * spot.gap;
    }
    return patch;
}

/** The edges that lead across the axis: a's from `start` along `x, y, z`, and b's from `from` to `to`. */
function leadingEdges(a, b, frame) {
    const {nx, ny, nz} = axis;
    const ofA = a.lineToward(nx, ny, nz);
    turnIn(frame, -nx, -ny, -nz, turned);
    const ofB = b.lineToward(turned.x, turned.y, turned.z);
    const start = ofA[0];
    return {start, x: ofA[1].x - start.x, y: ofA[1].y - start.y, z: ofA[1].z - start.z, from: spotAt(frame, ofB[0]), to: spotAt(frame, ofB[1])};
}

function whereEdgesCross({start, x, y, z, from, to}) {
    // b's edge is cut by the plane that holds a's edge and the axis.
    const px = y * axis.nz - z * axis.ny;
    const py = z * axis.nx - x * axis.nz;
    const pz = x * axis.ny - y * axis.nx;
    const span = (to.x - from.x) * px + (to.y - from.y) * py + (to.z - from.z) * pz;
    const share = ((start.x - from.x) * px + (start.y - from.y) * py + (start.z - from.z) * pz) / span;
    const spot = spotBetween(from, to, share > 1 ? 1 : share > 0 ? share : 0);
    spot.gap = axis.gap;
    return [spot];
}

/** The ends of the stretch in which two edges run side by side, as stacked logs do. */
function whereEdgesRunTogether({start, x, y, z, from, to}, reach) {
    const squared = x * x + y * y + z * z;
    const otherX = to.x - from.x;
    const otherY = to.y - from.y;
    const otherZ = to.z - from.z;
    const along = otherX * x + otherY * y + otherZ * z;
    if (along * along <= PARALLEL * squared * (otherX * otherX + otherY * otherY + otherZ * otherZ)) {
        return [];
    }
    const first = start.x * x + start.y * y + start.z * z;
    from.next = to;
    to.next = from;
    const shortened = cutBy(from, x, y, z, first + squared);
    // Gaps are measured from the plane through a's edge that is most nearly square to the axis.
    const slope = (axis.nx * x + axis.ny * y + axis.nz * z) / squared;
    const upX = axis.nx - x * slope;
    const upY = axis.ny - y * slope;
    const upZ = axis.nz - z * slope;
    return spotsWithin(shortened && cutBy(shortened, -x, -y, -z, -first), upX, upY, upZ, start.x * upX + start.y * upY + start.z * upZ, reach);
}

export const boxPatch = (a, b, frame, reach) => (axis.feature === NO_FACE ? whereEdgesCross(leadingEdges(a, b, frame)) : facePatch(a, b, frame, reach));

const onlySpot = (x, y, z, padding) => [{x: x - axis.nx * padding, y: y - axis.ny * padding, z: z - axis.nz * padding, gap: axis.gap}];

/** Follows convexTest. */
export function convexPatch(a, b, frame, reach) {
    const isOfFace = axis.feature !== NO_FACE;
    const patch = isOfFace ? facePatch(a, b, frame, reach) : whereEdgesRunTogether(leadingEdges(a, b, frame), reach);
    let deepest = Infinity;
    for (let i = 0; i < patch.length; i++) {
        deepest = patch[i].gap < deepest ? patch[i].gap : deepest;
    }
    // An outline only comes close to a curve, and can miss the very spot that touches.
    return deepest > axis.gap + GRAZE ? patch.concat(onlySpot(meeting.bx, meeting.by, meeting.bz, b.padding)) : patch;
}

export const ballPatch = (a, b, {px, py, pz}) => onlySpot(px, py, pz, b.padding);

export function floorPatch(a, b, frame, reach) {
    const {py, xy, yy, zy} = frame;
    const corners = b.vertices ?? b.cornersToward(-xy, -yy, -zy);
    const patch = [];
    for (let i = 0, size = 0; i < corners.length; i++) {
        const corner = corners[i];
        const gap = py + xy * corner.x + yy * corner.y + zy * corner.z;
        if (gap < reach) {
            (patch[size++] = spotAt(frame, corner)).gap = gap;
        }
    }
    return patch;
}
