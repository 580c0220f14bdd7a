import {isOverFace} from '../solids/faces.js';
import {EDGE_BIAS, FACE_BIAS, FACE_OF_A, FACE_OF_B, GRAZE, NO_FACE, axis, setAxis} from './axis.js';
import {turnIn, turnOut} from './frames.js';
import {findNearest, gapAlong, meeting} from './nearest.js';

const {sqrt} = Math;
// Solids that overlap are drawn this far apart, in metres, so that there is a shortest way between them to find.
const CLEARANCE = 0.0001;
const MOST_TURNS = 5;

const turned = {x: 0, y: 0, z: 0};
const tips = {dx: 0, dy: 0, dz: 0, bx: 0, by: 0, bz: 0, weight: 0};

/** Takes a direction as the axis if its gap is over `toBeat`. */
function offer(a, b, frame, x, y, z, toBeat, feature) {
    const gap = gapAlong(a, b, frame, x, y, z, tips) - a.padding - b.padding;
    if (gap > toBeat) {
        setAxis(x, y, z, gap, feature);
    }
    return gap > toBeat;
}

/** The usual case, which needs no search: the face of a that the guess points through has b's lowest point over it, or all of b well clear. */
function isDecidedByFace(a, b, frame, margin) {
    const face = a.faceToward(axis.nx, axis.ny, axis.nz);
    const toBeat = axis.gap > EDGE_BIAS - GRAZE / 2 ? axis.gap - EDGE_BIAS : -GRAZE / 2;
    return face !== null && offer(a, b, frame, face.x, face.y, face.z, toBeat, FACE_OF_A) && (axis.gap > margin || isOverFace(face, tips.bx, tips.by, tips.bz));
}

/** Turns the axis for as long as that widens the gap. */
function settleAxis(a, b, frame, margin) {
    for (let turns = 0; turns < MOST_TURNS; turns++) {
        const {nx, ny, nz} = axis;
        const shift = CLEARANCE - axis.gap - a.padding - b.padding;
        findNearest(a, b, frame, margin, shift > 0 ? shift : 0);
        if (shift * (1 - nx * axis.nx - ny * axis.ny - nz * axis.nz) < CLEARANCE / 50 || axis.gap > margin) {
            return;
        }
    }
}

/** A face can be no farther from the other solid than from any one point of it, so only the faces around `meeting` need a look. */
function offerFaces(a, b, frame, feature) {
    const isOfA = feature === FACE_OF_A;
    const {faces} = isOfA ? a : b;
    const {padding} = isOfA ? b : a;
    let {bx: x, by: y, bz: z} = meeting;
    if (!isOfA) {
        ({x, y, z} = turnIn(frame, meeting.ax - frame.px, meeting.ay - frame.py, meeting.az - frame.pz, turned));
    }
    let toBeat = axis.gap + (axis.feature === NO_FACE ? -EDGE_BIAS : FACE_BIAS);
    for (let i = 0, count = faces.length; i < count; i++) {
        const face = faces[i];
        if (face.x * x + face.y * y + face.z * z - face.offset - padding > toBeat) {
            const way = isOfA ? face : turnOut(frame, -face.x, -face.y, -face.z, turned);
            toBeat = offer(a, b, frame, way.x, way.y, way.z, toBeat, feature) ? axis.gap : toBeat;
        }
    }
}

function search(a, b, frame, margin, isGuessNear) {
    if (isGuessNear) {
        settleAxis(a, b, frame, margin);
    } else if (!findNearest(a, b, frame, margin, 0)) {
        const {px, py, pz} = frame;
        const length = sqrt(px * px + py * py + pz * pz);
        if (length > 0) {
            offer(a, b, frame, px / length, py / length, pz / length, axis.gap, NO_FACE);
        }
        settleAxis(a, b, frame, margin);
    }
    const {gap} = axis;
    axis.feature = NO_FACE;
    if (gap <= margin) {
        offerFaces(a, b, frame, FACE_OF_A);
        offerFaces(a, b, frame, FACE_OF_B);
    }
    return axis.gap - gap;
}

/** The separation test for any two solids. */
export function convexTest(a, b, frame, margin, guess) {
    offer(a, b, frame, guess.nx, guess.ny, guess.nz, -Infinity, NO_FACE);
    // Turning finds the best axis nearby. A face that beats it by far points to a better place to look.
    if (axis.gap <= margin && !isDecidedByFace(a, b, frame, margin) && search(a, b, frame, margin, guess.isFound) > 2 * GRAZE && axis.gap <= margin) {
        search(a, b, frame, margin, true);
    }
    guess.nx = axis.nx;
    guess.ny = axis.ny;
    guess.nz = axis.nz;
    guess.isFound = true;
}
