export const LEAST_LEEWAY = 0.01;

/** A body's numbers for one step, flat, because the solver reads them many times and Hermes has no JIT. Past 64 fields it reads them slowly. */
export const createMotion = (body) => ({
    // Velocity and spin.
    vx: 0,
    vy: 0,
    vz: 0,
    wx: 0,
    wy: 0,
    wz: 0,
    // How far it has moved and turned since the step began.
    dx: 0,
    dy: 0,
    dz: 0,
    rx: 0,
    ry: 0,
    rz: 0,
    // Velocity and spin when the substep began.
    vx0: 0,
    vy0: 0,
    vz0: 0,
    wx0: 0,
    wy0: 0,
    wz0: 0,
    // Inverse mass, and inverse inertia in the world's axes. All zero unless the body is dynamic.
    invMass: 0,
    ixx: 0,
    ixy: 0,
    ixz: 0,
    iyy: 0,
    iyz: 0,
    izz: 0,
    // The centre of mass, and the upward acceleration that gravity gives it.
    px: 0,
    py: 0,
    pz: 0,
    gravity: 0,
    // How far it would move and turn in this step if nothing touched it, and how far it did in the last.
    travelX: 0,
    travelY: 0,
    travelZ: 0,
    travel: 0,
    turn: 0,
    lastTravel: 0,
    lastTurn: 0,
    // How far it can stray from that path without passing through anything unseen.
    leeway: 0,
    // A fixed surface that its centre could cross in this step: `{x, y, z, gap}`, its normal and how far off it is.
    fence: null,
    // How far it reaches from its centre, and the speed of its fastest part.
    reach: 0,
    pace: 0,
    // Zero unless it is one ball.
    ballRadius: 0,
    // The lever of its resistance to rolling.
    rollingRadius: 0,
    // A round body's contacts travel over it as it rocks, so they are found as it will be turned after this many seconds.
    // Found at the start of the step they would lag, and keep it rocking for ever.
    lead: 0,
    // Until a static body is first moved.
    isFixed: false,
    isMoving: false,
    isWedged: false,
    touching: 0,
    overlaps: 0,
    // How long it has been still, and how far it has moved and turned in that time.
    stillFor: 0,
    wander: {x: 0, y: 0, z: 0, turnX: 0, turnY: 0, turnZ: 0},
    leader: null,
    island: null,
    next: null,
    isZone: body.isTrigger,
    // The floor has no material, so an object's own numbers hold on it.
    friction: body.material?.friction ?? null,
    bounciness: body.material?.restitution ?? 0,
    body,
});

export const frictionBetween = (a, b) => (a.friction === null ? b.friction : Math.sqrt(a.friction * b.friction));

export const bouncinessBetween = (a, b) => (a.bounciness > b.bounciness ? a.bounciness : b.bounciness);

export const pushEachOther = (a, b) => !a.isZone && !b.isZone && a.invMass + b.invMass > 0;

/** Sets the inverse mass and inertia. `local` is the inverse inertia of one kilogram in the body’s own axes. */
export function setInertia(motion, invMass, local, {xx, xy, xz, yx, yy, yz, zx, zy, zz}) {
    const a = local.ixx * invMass;
    const b = local.ixy * invMass;
    const c = local.ixz * invMass;
    const d = local.iyy * invMass;
    const e = local.iyz * invMass;
    const f = local.izz * invMass;
    const px = a * xx + b * yx + c * zx;
    const py = b * xx + d * yx + e * zx;
    const pz = c * xx + e * yx + f * zx;
    const qx = a * xy + b * yy + c * zy;
    const qy = b * xy + d * yy + e * zy;
    const qz = c * xy + e * yy + f * zy;
    motion.invMass = invMass;
    motion.ixx = px * xx + py * yx + pz * zx;
    motion.ixy = px * xy + py * yy + pz * zy;
    motion.ixz = px * xz + py * yz + pz * zz;
    motion.iyy = qx * xy + qy * yy + qz * zy;
    motion.iyz = qx * xz + qy * yz + qz * zz;
    motion.izz = a * xz * xz + d * yz * yz + f * zz * zz + 2 * (b * xz * yz + c * xz * zz + e * yz * zz);
}

/** Makes a body act heavier for this step. */
export function weighDown(motion, invMass) {
    const scale = invMass / motion.invMass;
    ['invMass', 'ixx', 'ixy', 'ixz', 'iyy', 'iyz', 'izz'].forEach((key) => (motion[key] *= scale));
}

export function noteVelocity(motion) {
    motion.vx0 = motion.vx;
    motion.vy0 = motion.vy;
    motion.vz0 = motion.vz;
    motion.wx0 = motion.wx;
    motion.wy0 = motion.wy;
    motion.wz0 = motion.wz;
}

export function restoreVelocity(motion) {
    motion.vx = motion.vx0;
    motion.vy = motion.vy0;
    motion.vz = motion.vz0;
    motion.wx = motion.wx0;
    motion.wy = motion.wy0;
    motion.wz = motion.wz0;
}

/** Moves a body that nothing touches. */
export function fly(motion, dt) {
    motion.dx = motion.vx * dt;
    motion.dy = (motion.vy + (motion.gravity * dt) / 2) * dt;
    motion.dz = motion.vz * dt;
    motion.rx = motion.wx * dt;
    motion.ry = motion.wy * dt;
    motion.rz = motion.wz * dt;
    motion.vy += motion.gravity * dt;
}
