import {aimRow, createRow, pushAlong, setRow, speedAlong} from './rows.js';

const {sqrt} = Math;

// A point this much farther from touching than the deepest has half its say in where friction acts.
const HALF_SAY_GAP = 0.0005;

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

/**
 * Friction acts once for a whole manifold: two rows against sliding and one against twisting. Sets them up, and
 * applies the last step's impulses times `carry`.
 */
export function prepareFriction(manifold, carry) {
    const {a, b, x, y, z, count} = manifold;
    manifold.grip ??= {along: createRow(), across: createRow(), twist: createRow(), spread: 0};
    const {grip} = manifold;
    const {along, across, twist} = grip;
    const heldX = (along.x * along.impulse + across.x * across.impulse) * carry;
    const heldY = (along.y * along.impulse + across.y * across.impulse) * carry;
    const heldZ = (along.z * along.impulse + across.z * across.impulse) * carry;

    const isLevel = y > 0.7 || y < -0.7;
    const scale = 1 / sqrt(isLevel ? x * x + y * y : x * x + z * z);
    const ux = (isLevel ? y : z) * scale;
    const uy = isLevel ? -x * scale : 0;
    const uz = isLevel ? 0 : -x * scale;
    grip.spread = count > 1 ? findCentre(manifold) : 0;
    const point = count > 1 ? centre : manifold.points[0];
    aimRow(along, a, b, ux, uy, uz, point);
    aimRow(across, a, b, y * uz - z * uy, z * ux - x * uz, x * uy - y * ux, point);
    along.impulse = heldX * ux + heldY * uy + heldZ * uz;
    across.impulse = heldX * across.x + heldY * across.y + heldZ * across.z;
    pushAlong(along, a, b, along.impulse);
    pushAlong(across, a, b, across.impulse);
    twist.impulse *= grip.spread > 0 ? carry : 0;
    if (grip.spread > 0) {
        setRow(twist, a, b, 0, 0, 0, x, y, z, x, y, z);
        pushAlong(twist, a, b, twist.impulse);
    }
    manifold.hasGrip = true;
}

/** Coulomb's law: resists sliding with at most the friction times the `load` that presses the bodies together. */
export function solveFriction({a, b, friction, grip: {along, across, twist, spread}}, load) {
    const limit = friction * load;
    const slipAlong = speedAlong(along, a, b);
    const slipAcross = speedAlong(across, a, b);
    // One mass for both rows, so that a sliding body is braked straight against its movement.
    const mass = along.mass < across.mass ? along.mass : across.mass;
    let first = along.impulse - mass * slipAlong;
    let second = across.impulse - mass * slipAcross;
    const squared = first * first + second * second;
    if (squared > limit * limit) {
        const scale = limit / sqrt(squared);
        first *= scale;
        second *= scale;
    }
    pushAlong(along, a, b, first - along.impulse);
    pushAlong(across, a, b, second - across.impulse);
    along.impulse = first;
    across.impulse = second;
    if (spread > 0) {
        const most = limit * spread;
        const wanted = twist.impulse - twist.mass * speedAlong(twist, a, b);
        const impulse = wanted > most ? most : wanted < -most ? -most : wanted;
        pushAlong(twist, a, b, impulse - twist.impulse);
        twist.impulse = impulse;
    }
}
