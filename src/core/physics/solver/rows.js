/**
 * One direction in which a contact can push two bodies. `ax…` and `bx…` are the levers about each centre of mass,
 * `sax…` and `sbx…` the spin that a unit of impulse gives each body, and `mass` what the impulse has to move.
 */
export const createRow = (isTwist = false) => ({
    next: null,
    impulse: 0,
    gap: 0,
    mass: 0,
    x: 0,
    y: 0,
    z: 0,
    ax: 0,
    ay: 0,
    az: 0,
    bx: 0,
    by: 0,
    bz: 0,
    sax: 0,
    say: 0,
    saz: 0,
    sbx: 0,
    sby: 0,
    sbz: 0,
    rebound: 0,
    wasHit: false,
    isTwist,
});

/** Sets a row that pushes along `x, y, z` with these levers. With no direction it only twists. */
export function setRow(row, a, b, x, y, z, ax, ay, az, bx, by, bz) {
    let {ixx, ixy, ixz, iyy, iyz, izz} = a;
    const sax = ixx * ax + ixy * ay + ixz * az;
    const say = ixy * ax + iyy * ay + iyz * az;
    const saz = ixz * ax + iyz * ay + izz * az;
    ({ixx, ixy, ixz, iyy, iyz, izz} = b);
    const sbx = ixx * bx + ixy * by + ixz * bz;
    const sby = ixy * bx + iyy * by + iyz * bz;
    const sbz = ixz * bx + iyz * by + izz * bz;
    row.x = x;
    row.y = y;
    row.z = z;
    row.ax = ax;
    row.ay = ay;
    row.az = az;
    row.bx = bx;
    row.by = by;
    row.bz = bz;
    row.sax = sax;
    row.say = say;
    row.saz = saz;
    row.sbx = sbx;
    row.sby = sby;
    row.sbz = sbz;
    row.mass = 1 / ((a.invMass + b.invMass) * (x * x + y * y + z * z) + ax * sax + ay * say + az * saz + bx * sbx + by * sby + bz * sbz);
}

/** Sets a row that pushes along a unit direction at a contact point. */
export function aimRow(row, a, b, x, y, z, {ax, ay, az, bx, by, bz}) {
    setRow(row, a, b, x, y, z, ay * z - az * y, az * x - ax * z, ax * y - ay * x, by * z - bz * y, bz * x - bx * z, bx * y - by * x);
}

/** How fast the bodies part along a row. */
export const speedAlong = (row, a, b) =>
    (b.vx - a.vx) * row.x +
    (b.vy - a.vy) * row.y +
    (b.vz - a.vz) * row.z +
    b.wx * row.bx +
    b.wy * row.by +
    b.wz * row.bz -
    a.wx * row.ax -
    a.wy * row.ay -
    a.wz * row.az;

/** Applies the impulse of each row from `first` up to `end`. */
export function pushAlong(first, end, a, b) {
    let {wx: awx, wy: awy, wz: awz} = a;
    let {wx: bwx, wy: bwy, wz: bwz} = b;
    let x = 0;
    let y = 0;
    let z = 0;
    for (let row = first; row !== end; row = row.next) {
        const {impulse} = row;
        if (impulse !== 0) {
            x += row.x * impulse;
            y += row.y * impulse;
            z += row.z * impulse;
            awx -= row.sax * impulse;
            awy -= row.say * impulse;
            awz -= row.saz * impulse;
            bwx += row.sbx * impulse;
            bwy += row.sby * impulse;
            bwz += row.sbz * impulse;
        }
    }
    takeImpulse(a, -x, -y, -z, awx, awy, awz);
    takeImpulse(b, x, y, z, bwx, bwy, bwz);
}

/** Gives a body an impulse, and the spin that it leaves it with. */
export function takeImpulse(motion, x, y, z, wx, wy, wz) {
    const {invMass} = motion;
    if (invMass > 0) {
        motion.vx += x * invMass;
        motion.vy += y * invMass;
        motion.vz += z * invMass;
        motion.wx = wx;
        motion.wy = wy;
        motion.wz = wz;
    }
}
