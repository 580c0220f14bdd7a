import {NO_FACE, axis, setAxis} from './axis.js';

// Gilbert, Johnson and Keerthi's search. It looks at all differences between a point of b and a point of a, through
// at most four of them at a time, for the one nearest to zero.

const {sqrt} = Math;
const MOST_ROUNDS = 24;
// In metres.
const CLOSE_ENOUGH = 0.000002;

/** A difference, the point of b that it came from, and its weight in the nearest one so far. */
const createCorner = () => ({dx: 0, dy: 0, dz: 0, bx: 0, by: 0, bz: 0, weight: 0});
const corners = [createCorner(), createCorner(), createCorner(), createCorner()];
const best = {vx: 0, vy: 0, vz: 0, squared: 0, first: null, second: null, third: null};

/** Where the last search found the solids nearest, without their padding, in a's frame. */
export const meeting = {ax: 0, ay: 0, az: 0, bx: 0, by: 0, bz: 0};

/** The gap between two solids along a direction from a to b, without their padding. */
export function gapAlong(a, b, frame, x, y, z, corner = corners[0]) {
    const {xx, xy, xz, yx, yy, yz, zx, zy, zz} = frame;
    const {x: ax, y: ay, z: az} = a.farthest(x, y, z);
    const {x: u, y: v, z: w} = b.farthest(-(xx * x + xy * y + xz * z), -(yx * x + yy * y + yz * z), -(zx * x + zy * y + zz * z));
    const dx = (corner.dx = (corner.bx = frame.px + xx * u + yx * v + zx * w) - ax);
    const dy = (corner.dy = (corner.by = frame.py + xy * u + yy * v + zy * w) - ay);
    const dz = (corner.dz = (corner.bz = frame.pz + xz * u + yz * v + zz * w) - az);
    return dx * x + dy * y + dz * z;
}

function offer(x, y, z, first, second, secondWeight, third, thirdWeight) {
    const squared = x * x + y * y + z * z;
    if (squared < best.squared) {
        best.vx = x;
        best.vy = y;
        best.vz = z;
        best.squared = squared;
        best.first = first;
        best.second = second;
        best.third = third;
        first.weight = 1 - secondWeight - thirdWeight;
        if (second !== null) {
            second.weight = secondWeight;
        }
        if (third !== null) {
            third.weight = thirdWeight;
        }
    }
}

function offerLine(newest, other) {
    const {dx, dy, dz} = newest;
    const x = other.dx - dx;
    const y = other.dy - dy;
    const z = other.dz - dz;
    const share = -(dx * x + dy * y + dz * z) / (x * x + y * y + z * z);
    if (!(share > 0)) {
        offer(dx, dy, dz, newest, null, 0, null, 0);
    } else if (share < 1) {
        offer(dx + x * share, dy + y * share, dz + z * share, newest, other, share, null, 0);
    }
}

/** Returns false, and offers nothing, if zero is on the same side of the triangle as the corner `behind`. */
function offerTriangle(newest, second, third, behind) {
    const {dx, dy, dz} = newest;
    const ux = second.dx - dx;
    const uy = second.dy - dy;
    const uz = second.dz - dz;
    const vx = third.dx - dx;
    const vy = third.dy - dy;
    const vz = third.dz - dz;
    const x = uy * vz - uz * vy;
    const y = uz * vx - ux * vz;
    const z = ux * vy - uy * vx;
    const height = dx * x + dy * y + dz * z;
    if (behind !== null && height * ((behind.dx - dx) * x + (behind.dy - dy) * y + (behind.dz - dz) * z) < 0) {
        return false;
    }
    const squared = x * x + y * y + z * z;
    const sx = dy * z - dz * y;
    const sy = dz * x - dx * z;
    const sz = dx * y - dy * x;
    const secondWeight = (vx * sx + vy * sy + vz * sz) / squared;
    const thirdWeight = -(ux * sx + uy * sy + uz * sz) / squared;
    if (secondWeight > 0 && thirdWeight > 0 && secondWeight + thirdWeight < 1) {
        const scale = height / squared;
        offer(x * scale, y * scale, z * scale, newest, second, secondWeight, third, thirdWeight);
    } else {
        offerLine(newest, second);
        offerLine(newest, third);
    }
    return true;
}

/** Takes in one more corner. Returns false if the four then enclose zero. */
function addCorner(newest) {
    const {first, second, third} = best;
    if (first === null) {
        offer(newest.dx, newest.dy, newest.dz, newest, null, 0, null, 0);
    } else if (second === null) {
        offerLine(newest, first);
    } else if (third === null) {
        offerTriangle(newest, first, second, null);
    } else {
        return offerTriangle(newest, first, second, third) + offerTriangle(newest, second, third, first) + offerTriangle(newest, third, first, second) > 0;
    }
    return true;
}

function noteMeeting(shiftX, shiftY, shiftZ) {
    const {first} = best;
    const second = best.second ?? first;
    const third = best.third ?? first;
    const secondWeight = second === first ? 0 : second.weight;
    const thirdWeight = third === first ? 0 : third.weight;
    meeting.ax = (meeting.bx = first.bx * first.weight + second.bx * secondWeight + third.bx * thirdWeight) + shiftX - best.vx;
    meeting.ay = (meeting.by = first.by * first.weight + second.by * secondWeight + third.by * thirdWeight) + shiftY - best.vy;
    meeting.az = (meeting.bz = first.bz * first.weight + second.bz * secondWeight + third.bz * thirdWeight) + shiftZ - best.vz;
}

/**
 * Turns `axis` towards the shortest way between two solids, once b has been drawn back along it by `shift`, and sets `meeting`.
 * @returns {boolean} false if they overlap there, and so have no shortest way
 */
export function findNearest(a, b, frame, margin, shift) {
    let {nx: x, ny: y, nz: z} = axis;
    const padding = a.padding + b.padding;
    const shiftX = x * shift;
    const shiftY = y * shift;
    const shiftZ = z * shift;
    let distance = Infinity;
    let isApart = true;
    best.squared = Infinity;
    best.first = best.second = best.third = null;
    for (let round = 0, free = 0; round < MOST_ROUNDS && isApart; round++) {
        const {first, second, third, squared} = best;
        let corner = corners[free];
        while (corner === first || corner === second || corner === third) {
            corner = corners[(free = (free + 1) & 3)];
        }
        const bareGap = gapAlong(a, b, frame, x, y, z, corner);
        const isDone = distance - bareGap - shiftX * x - shiftY * y - shiftZ * z < CLOSE_ENOUGH;
        if (bareGap - padding > axis.gap) {
            setAxis(x, y, z, bareGap - padding, NO_FACE);
        }
        if (round > 0 && (isDone || bareGap - padding > margin)) {
            break;
        }
        corner.dx += shiftX;
        corner.dy += shiftY;
        corner.dz += shiftZ;
        isApart = addCorner(corner) && best.squared > CLOSE_ENOUGH * CLOSE_ENOUGH;
        if (best.squared === squared) {
            break;
        }
        distance = sqrt(best.squared);
        x = best.vx / distance;
        y = best.vy / distance;
        z = best.vz / distance;
    }
    noteMeeting(shiftX, shiftY, shiftZ);
    return isApart;
}
