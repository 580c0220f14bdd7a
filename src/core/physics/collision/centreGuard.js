import {Box3} from 'three';
import {isOverFace} from '../solids/faces.js';

// A thin body that is set spinning can dip deep into a surface, and once its centre is through, the far side pushes it on.

// In metres: no centre comes closer to a triangle than the first, and one that could come within the second is held back.
const LEAST_HEIGHT = 0.001;
const RISKY_HEIGHT = 0.015;

const around = new Box3();
const arrival = around.min.clone();

function guardAgainst({faces}, {px, py, pz}, travel) {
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

/** The plane of a triangle that the centre of `frame` could cross in this step, with a `patch` that holds it back. Null if there is none. */
export function findCentreGuard(pieces, frame, travel) {
    around.max.copy(around.min.set(frame.px, frame.py, frame.pz));
    around.expandByPoint(arrival.addVectors(around.min, travel)).expandByScalar(RISKY_HEIGHT);
    let guard = null;
    for (let i = 0; i < pieces.length && guard === null; i++) {
        guard = around.intersectsBox(pieces[i].bounds) ? guardAgainst(pieces[i].solid, frame, travel) : null;
    }
    return guard;
}

/** Whether a piece of the guarded surface would push sideways or inwards, having caught the part of the body that dipped into it. */
export function worksAgainst({nx, ny, nz, offset}, solid, normal) {
    const {x, y, z} = solid.farthest(nx, ny, nz);
    return normal.nx * nx + normal.ny * ny + normal.nz * nz < 0.7 && x * nx + y * ny + z * nz < offset + RISKY_HEIGHT;
}
