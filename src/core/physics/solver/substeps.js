// Rolling resistance as a share of friction, so that a ball comes to rest.
const ROLLING = 0.015;

export function resistRolling(motion, dt) {
    const {body, turn} = motion;
    if (body.isBall && turn > 0) {
        const braking = (-2.5 * ROLLING * body.material.friction * motion.gravity * dt * dt) / body.boundingRadius;
        const kept = turn > braking ? 1 - braking / turn : 0;
        motion.wx *= kept;
        motion.wy *= kept;
        motion.wz *= kept;
    }
}

/** Notes the velocity, and adds `repeat` times what the last substep added: its gravity and all its impulses in one go. */
export function beginSubstep(motion, repeat) {
    const {vx, vy, vz, wx, wy, wz} = motion;
    motion.vx += (vx - motion.vx0) * repeat;
    motion.vy += (vy - motion.vy0) * repeat;
    motion.vz += (vz - motion.vz0) * repeat;
    motion.wx += (wx - motion.wx0) * repeat;
    motion.wy += (wy - motion.wy0) * repeat;
    motion.wz += (wz - motion.wz0) * repeat;
    motion.vx0 = vx;
    motion.vy0 = vy;
    motion.vz0 = vz;
    motion.wx0 = wx;
    motion.wy0 = wy;
    motion.wz0 = wz;
}

export function advance(motions, substep) {
    for (let i = 0; i < motions.length; i++) {
        const motion = motions[i];
        motion.dx += motion.vx * substep;
        motion.dy += motion.vy * substep;
        motion.dz += motion.vz * substep;
        motion.rx += motion.wx * substep;
        motion.ry += motion.wy * substep;
        motion.rz += motion.wz * substep;
    }
}

/** Whether a blow is about to send a body off the path on which its contacts were looked for. */
export function wouldStray(motions, substep) {
    for (let i = 0; i < motions.length; i++) {
        const motion = motions[i];
        const x = motion.dx + motion.vx * substep;
        const y = motion.dy + motion.vy * substep;
        const z = motion.dz + motion.vz * substep;
        const {leeway} = motion;
        if (x * x + y * y + z * z > leeway * leeway) {
            const {travelX, travelY, travelZ, travel} = motion;
            const share = Math.min(1, Math.max(0, (x * travelX + y * travelY + z * travelZ) / (travel * travel) || 0));
            if (Math.hypot(x - travelX * share, y - travelY * share, z - travelZ * share) > leeway) {
                return true;
            }
        }
    }
    return false;
}
