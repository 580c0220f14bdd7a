import {FACE_OF_A, GRAZE, NO_FACE, axis} from './axis.js';
import {createFrame, invertFrame, placeOut, turnIn} from './frames.js';
import {meeting} from './nearest.js';

// A patch is where two solids meet across `axis`: a list of spots on b's surface, in a's frame, each with its gap.
// Each way to find one takes `(a, b, frame, reach)`, and leaves out the spots that are farther than `reach` from touching.

// The squared cosine of the 3° within which two edges lie along each other.
const PARALLEL = 0.997;

const inverse = createFrame();
const turned = {x: 0, y: 0, z: 0};
const spotAt = (frame, vertex) => placeOut(frame, vertex, {x: 0, y: 0, z: 0, gap: 0});
const spotBetween = (from, to, share) => ({
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    z: from.z + (to.z - from.z) * share,
    gap: 0,
});

/** What is behind a plane, of a polygon, a line or a point. */
function cutBy(outline, x, y, z, offset) {
    const count = outline.length;
    let isWhole = true;
    for (let i = 0; i < count; i++) {
        const spot = outline[i];
        isWhole = (spot.gap = spot.x * x + spot.y * y + spot.z * z - offset) <= 0 && isWhole;
    }
    if (isWhole) {
        return outline;
    }
    const kept = [];
    for (let i = 0, size = 0, from = outline[count > 2 ? count - 1 : 0]; i < count; i++) {
        const to = outline[i];
        if (from.gap * to.gap < 0) {
            kept[size++] = spotBetween(from, to, from.gap / (from.gap - to.gap));
        }
        if (to.gap <= 0) {
            kept[size++] = to;
        }
        from = to;
    }
    return kept;
}

/** The part of the other solid's nearest side that lies over a face. */
function overFace({x, y, z, offset, sides}, other, frame, reach) {
    turnIn(frame, -x, -y, -z, turned);
    const corners = other.cornersToward(turned.x, turned.y, turned.z);
    let outline = [];
    for (let i = 0; i < corners.length; i++) {
        outline[i] = spotAt(frame, corners[i]);
    }
    for (let i = 0; i < sides.length && outline.length > 0; i++) {
        const side = sides[i];
        outline = cutBy(outline, side.x, side.y, side.z, side.offset);
    }
    const patch = [];
    for (let i = 0, size = 0; i < outline.length; i++) {
        const spot = outline[i];
        if ((spot.gap = spot.x * x + spot.y * y + spot.z * z - offset) < reach) {
            patch[size++] = spot;
        }
    }
    return patch;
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
    return cutBy(cutBy([from, to], x, y, z, first + squared), -x, -y, -z, -first).filter((spot) => {
        const share = (spot.x * x + spot.y * y + spot.z * z - first) / squared;
        spot.gap = (spot.x - start.x - x * share) * axis.nx + (spot.y - start.y - y * share) * axis.ny + (spot.z - start.z - z * share) * axis.nz;
        return spot.gap < reach;
    });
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
