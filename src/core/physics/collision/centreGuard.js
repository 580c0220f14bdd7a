import {Box3} from 'three';
import {isOverFace} from '../solids/faces.js';
import {pushEachOther} from '../solver/motion.js';
import {FACE_OF_A, FACE_OF_B, axis} from './axis.js';
import {createFrame, invertFrame, placeOut, turnIn, turnOut} from './frames.js';
import {approach} from './sweep.js';

// A thin body that is set spinning can dip deep into a surface, and once its centre is through, the far side pushes it on.

// In metres: no centre comes closer to a surface than the first, and one that could come within the second is held back.
const LEAST_HEIGHT = 0.001;
const RISKY_HEIGHT = 0.015;

const inverse = createFrame();
const centre = {x: 0, y: 0, z: 0};
const around = new Box3();
const arrival = around.min.clone();

function guardAgainst({faces}, {x: px, y: py, z: pz}, travel) {
    const face = faces.find(({x, y, z, offset}) => x * px + y * py + z * pz > offset);
    if (!face) {
        return null;
    }
    const {x: nx, y: ny, z: nz, offset} = face;
    const height = nx * px + ny * py + nz * pz - offset;
    const closes = -(travel.x * nx + travel.y * ny + travel.z * nz);
    const share = closes > height ? height / closes : 0;
    const isAtRisk = Math.min(height, height - closes) < RISKY_HEIGHT && isOverFace(face, px + travel.x * share, py + travel.y * share, pz + travel.z * share);
    return isAtRisk ? {nx, ny, nz, offset, patch: [{x: px, y: py, z: pz, gap: height - LEAST_HEIGHT}]} : null;
}

function raiseFence({nx, ny, nz, patch}, surface, surfaceMotion, motion) {
    // Of several parts, none has its centre where the body's is.
    if (surfaceMotion.isFixed && motion.body.shapes.length === 1 && pushEachOther(surfaceMotion, motion)) {
        motion.fence = turnOut(surface.frame, nx, ny, nz, {x: 0, y: 0, z: 0, gap: patch[0].gap});
    }
}

/** The plane of a triangle that the centre of a collider, posed by `frame`, could cross in this step, with a `patch` that holds it back. Null if there is none. */
export function findCentreGuard(pieces, {a, b, first, second}, frame, travel) {
    around.max.copy(around.min.copy(placeOut(frame, b.pivot, centre)));
    around.expandByPoint(arrival.addVectors(around.min, travel)).expandByScalar(RISKY_HEIGHT);
    let guard = null;
    for (let i = 0; i < pieces.length && guard === null; i++) {
        guard = around.intersectsBox(pieces[i].bounds) ? guardAgainst(pieces[i].solid, centre, travel) : null;
    }
    if (guard !== null) {
        raiseFence(guard, a, first, second);
    }
    return guard;
}

/** The same for two solids that a sweep has brought together: gives their patch, with a spot for the centre if that is at risk. */
export function withCentreGuard(patch, {a, b, first, second}, frame, travel) {
    const isOnA = axis.feature === FACE_OF_A && first.invMass === 0 && !a.isFloor;
    const isOnB = axis.feature === FACE_OF_B && second.invMass === 0;
    if (!(isOnA || isOnB) || Math.abs(approach.closes) + RISKY_HEIGHT < (isOnA ? second : first).leeway) {
        return patch;
    }
    const guard = isOnA
        ? guardAgainst(a.solid, placeOut(frame, b.pivot, centre), travel)
        : guardAgainst(b.solid, placeOut(invertFrame(frame, inverse), a.pivot, centre), turnIn(frame, -travel.x, -travel.y, -travel.z, arrival));
    if (guard === null) {
        return patch;
    }
    if (isOnA) {
        raiseFence(guard, a, first, second);
        return patch.concat(guard.patch);
    }
    raiseFence(guard, b, second, first);
    const {gap} = guard.patch[0];
    return patch.concat({x: a.pivot.x + axis.nx * gap, y: a.pivot.y + axis.ny * gap, z: a.pivot.z + axis.nz * gap, gap});
}

/** Whether a piece of the guarded surface would push sideways or inwards, having caught the part of the body that dipped into it. */
export function worksAgainst({nx, ny, nz, offset}, solid, normal) {
    const {x, y, z} = solid.farthest(nx, ny, nz);
    return normal.nx * nx + normal.ny * ny + normal.nz * nz < 0.7 && x * nx + y * ny + z * nz < offset + RISKY_HEIGHT;
}
