import {aimRow, createRow, pushAlong, setRow} from './rows.js';

const {sqrt} = Math;

// A point this much farther from touching than the deepest has half its say in where friction acts.
const HALF_SAY_GAP = 0.0005;
// What friction held back counts for this many substeps, so that its direction stays steady on the verge of sliding.
const HOLD_WEIGHT = 4;
const SAME_WAY = 0.99;

/** Sets `centre` to the middle of the points that touch, and returns their spread around it. */
function findCentre({points, count}, centre) {
    let deepest = Infinity;
    for (let i = 0; i < count; i++) {
        const {gap} = points[i].row;
        deepest = gap < deepest ? gap : deepest;
    }
    let total = 0;
    let squares = 0;
    let sumAX = 0;
    let sumAY = 0;
    let sumAZ = 0;
    let sumBX = 0;
    let sumBY = 0;
    let sumBZ = 0;
    for (let i = 0; i < count; i++) {
        const {ax, ay, az, bx, by, bz, row} = points[i];
        const lift = (row.gap - deepest) / HALF_SAY_GAP;
        const say = 1 / (1 + lift * lift * lift * lift);
        total += say;
        sumAX += ax * say;
        sumAY += ay * say;
        sumAZ += az * say;
        sumBX += bx * say;
        sumBY += by * say;
        sumBZ += bz * say;
        squares += (bx * bx + by * by + bz * bz) * say;
    }
    centre.ax = sumAX / total;
    centre.ay = sumAY / total;
    centre.az = sumAZ / total;
    centre.bx = sumBX / total;
    centre.by = sumBY / total;
    centre.bz = sumBZ / total;
    const variance = squares / total - centre.bx * centre.bx - centre.by * centre.by - centre.bz * centre.bz;
    return variance > 1e-12 ? sqrt(variance) : 0;
}

const slip = {ux: 0, uy: 0, uz: 0};

/** The direction in which the surfaces would slide at a point without the impulse that held them, or else any direction along them. */
function findSlip({a, b, nx: x, ny: y, nz: z}, {ax, ay, az, bx, by, bz}, heldX, heldY, heldZ) {
    const freed = HOLD_WEIGHT * (a.invMass + b.invMass);
    const vx = b.vx0 + b.wy0 * bz - b.wz0 * by - a.vx0 - a.wy0 * az + a.wz0 * ay - heldX * freed;
    const vy = b.vy0 + b.wz0 * bx - b.wx0 * bz - a.vy0 - a.wz0 * ax + a.wx0 * az - heldY * freed;
    const vz = b.vz0 + b.wx0 * by - b.wy0 * bx - a.vz0 - a.wx0 * ay + a.wy0 * ax - heldZ * freed;
    const parting = vx * x + vy * y + vz * z;
    const isSliding = vx * vx + vy * vy + vz * vz - parting * parting > 1e-6;
    const isLevel = y > 0.7 || y < -0.7;
    const sx = isSliding ? vx - x * parting : isLevel ? y : z;
    const sy = isSliding ? vy - y * parting : isLevel ? -x : 0;
    const sz = isSliding ? vz - z * parting : isLevel ? 0 : -x;
    const length = sqrt(sx * sx + sy * sy + sz * sz);
    slip.ux = sx / length;
    slip.uy = sy / length;
    slip.uz = sz / length;
    return slip;
}

const createGrip = () => ({along: createRow(), across: createRow(), twist: null, centre: {ax: 0, ay: 0, az: 0, bx: 0, by: 0, bz: 0, row: null}});

function placeGrip(manifold, grip) {
    const {a, b, nx, ny, nz} = manifold;
    manifold.spread = manifold.count > 1 ? findCentre(manifold, grip.centre) : 0;
    if (manifold.spread > 0) {
        grip.twist ??= createRow(true);
        grip.twist.impulse *= grip.across.next === null ? 0 : 1;
        setRow(grip.twist, a, b, 0, 0, 0, nx, ny, nz, nx, ny, nz);
    }
    grip.along.next = grip.across;
    grip.across.next = manifold.spread > 0 ? grip.twist : null;
}

/**
 * Friction acts once for a whole manifold: one row against sliding, one across that, and one against twisting.
 * Aims them, unless they still fit from the last step, and applies that step's impulses times `carry`.
 */
export function prepareFriction(manifold, carry) {
    const grip = (manifold.grip ??= createGrip());
    const {a, b, nx, ny, nz, hasGrip} = manifold;
    const {along, across} = grip;
    const centre = manifold.count > 1 ? grip.centre : manifold.points[0];
    const first = along.impulse * carry;
    const second = across.impulse * carry;
    const heldX = along.x * first + across.x * second;
    const heldY = along.y * first + across.y * second;
    const heldZ = along.z * first + across.z * second;
    if (!hasGrip) {
        placeGrip(manifold, grip);
    }
    const {ux, uy, uz} = findSlip(manifold, centre, heldX, heldY, heldZ);
    if (!hasGrip || ux * along.x + uy * along.y + uz * along.z < SAME_WAY) {
        aimRow(along, a, b, ux, uy, uz, centre);
        aimRow(across, a, b, ny * uz - nz * uy, nz * ux - nx * uz, nx * uy - ny * ux, centre);
    }
    along.impulse = heldX * along.x + heldY * along.y + heldZ * along.z;
    across.impulse = heldX * across.x + heldY * across.y + heldZ * across.z;
    if (across.next !== null) {
        across.next.impulse *= carry;
    }
    if (carry > 0) {
        pushAlong(along, null, a, b);
    }
    manifold.hasGrip = true;
}
