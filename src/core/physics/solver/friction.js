import {SLIDING, SWERVING, TWISTING, aimRow, createRow, pushAlong, setRow} from './rows.js';

const {sqrt} = Math;

// A point this much farther from touching than the deepest has half its say in where friction acts.
const HALF_SAY_GAP = 0.0005;
// What friction held back counts for this many substeps, so that its direction stays steady on the verge of sliding.
const HOLD_WEIGHT = 4;

const centre = {ax: 0, ay: 0, az: 0, bx: 0, by: 0, bz: 0, row: null};

/** Sets `centre` to the middle of the points that touch, and returns their spread around it. */
function findCentre({points, count}) {
    let deepest = Infinity;
    for (let i = 0; i < count; i++) {
        const {gap} = points[i].row;
        deepest = gap < deepest ? gap : deepest;
    }
    let total = 0;
    let squares = 0;
    centre.ax = centre.ay = centre.az = centre.bx = centre.by = centre.bz = 0;
    for (let i = 0; i < count; i++) {
        const {ax, ay, az, bx, by, bz, row} = points[i];
        const lift = (row.gap - deepest) / HALF_SAY_GAP;
        const say = 1 / (1 + lift * lift * lift * lift);
        total += say;
        const share = say / total;
        centre.ax += (ax - centre.ax) * share;
        centre.ay += (ay - centre.ay) * share;
        centre.az += (az - centre.az) * share;
        centre.bx += (bx - centre.bx) * share;
        centre.by += (by - centre.by) * share;
        centre.bz += (bz - centre.bz) * share;
        squares += (bx * bx + by * by + bz * bz - squares) * share;
    }
    const variance = squares - centre.bx * centre.bx - centre.by * centre.by - centre.bz * centre.bz;
    return variance > 0 ? sqrt(variance) : 0;
}

const slip = {x: 0, y: 0, z: 0};

/** The direction in which the surfaces would slide at a point without the impulse that held them, or else any direction along them. */
function findSlip({a, b, x, y, z}, {ax, ay, az, bx, by, bz}, heldX, heldY, heldZ) {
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
    slip.x = sx / length;
    slip.y = sy / length;
    slip.z = sz / length;
    return slip;
}

/**
 * Friction acts once for a whole manifold: one row against sliding, one across that, and one against twisting.
 * Adds them to its rows, and applies the last step's impulses times `carry`.
 */
export function prepareFriction(manifold, carry) {
    manifold.grip ??= {along: createRow(SLIDING), across: createRow(SWERVING), twist: createRow(TWISTING)};
    const {a, b, x, y, z, count, points} = manifold;
    const {along, across, twist} = manifold.grip;
    const first = along.impulse * carry;
    const second = across.impulse * carry;
    const heldX = along.x * first + across.x * second;
    const heldY = along.y * first + across.y * second;
    const heldZ = along.z * first + across.z * second;
    const spread = count > 1 ? findCentre(manifold) : 0;
    const point = count > 1 ? centre : points[0];
    const {x: ux, y: uy, z: uz} = findSlip(manifold, point, heldX, heldY, heldZ);

    aimRow(along, a, b, ux, uy, uz, point);
    aimRow(across, a, b, y * uz - z * uy, z * ux - x * uz, x * uy - y * ux, point);
    pushAlong(along, a, b, (along.impulse = heldX * ux + heldY * uy + heldZ * uz));
    pushAlong(across, a, b, (across.impulse = heldX * across.x + heldY * across.y + heldZ * across.z));
    twist.impulse *= spread > 0 ? carry : 0;
    if (spread > 0) {
        setRow(twist, a, b, 0, 0, 0, x, y, z, x, y, z);
        pushAlong(twist, a, b, twist.impulse);
    }
    points[count - 1].row.next = along;
    along.next = across;
    across.next = spread > 0 ? twist : null;
    manifold.spread = spread;
    manifold.hasGrip = true;
}
