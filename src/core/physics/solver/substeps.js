import {noteVelocity, restoreVelocity} from './motion.js';

// Each function takes the first of a list of motions.

// Rolling resistance as a share of friction, so that what rolls, or swings between two points, comes to rest.
const ROLLING = 0.015;
// How much farther than expected a blow may turn a body in one step, in radians.
const MOST_TWIRL = 0.3;

function resistRolling(motion, dt) {
    const {wx, wy, wz, ixx, ixy, ixz, iyy, iyz, izz} = motion;
    const spin = motion.turn / dt;
    const ease = (ixx * wx * wx + iyy * wy * wy + izz * wz * wz + 2 * (ixy * wx * wy + ixz * wx * wz + iyz * wy * wz)) / (spin * spin * motion.invMass);
    const braking = -ROLLING * motion.friction * motion.gravity * motion.rollingRadius * ease * dt;
    const kept = spin > braking ? 1 - braking / spin : 0;
    motion.wx = wx * kept;
    motion.wy = wy * kept;
    motion.wz = wz * kept;
}

/** Notes the velocities with which the first substep begins, and adds its gravity. */
export function beginSubsteps(first, substep, dt) {
    for (let motion = first; motion !== null; motion = motion.next) {
        if (motion.turn > 0) {
            resistRolling(motion, dt);
        }
        noteVelocity(motion);
        motion.vy += motion.gravity * substep;
    }
}

/** Whether a blow has sent a body off the path on which its contacts were looked for. */
function hasStrayed({dx, dy, dz, rx, ry, rz, travelX, travelY, travelZ, travel, turn, leeway, ballRadius}) {
    const along = (dx * travelX + dy * travelY + dz * travelZ) / (travel * travel);
    const share = along > 1 ? 1 : along > 0 ? along : 0;
    const x = dx - travelX * share;
    const y = dy - travelY * share;
    const z = dz - travelZ * share;
    return x * x + y * y + z * z > leeway * leeway || (ballRadius === 0 && rx * rx + ry * ry + rz * rz > (turn + MOST_TWIRL) * (turn + MOST_TWIRL));
}

/**
 * Moves bodies through a substep. If another `follows`, it begins with what this one added: its gravity and all its
 * impulses in one go. Returns whether a body strayed.
 */
export function advance(first, substep, follows) {
    let strayed = false;
    for (let motion = first; motion !== null; motion = motion.next) {
        const {vx, vy, vz, wx, wy, wz, leeway} = motion;
        const x = (motion.dx += vx * substep);
        const y = (motion.dy += vy * substep);
        const z = (motion.dz += vz * substep);
        const rx = (motion.rx += wx * substep);
        const ry = (motion.ry += wy * substep);
        const rz = (motion.rz += wz * substep);
        if (x * x + y * y + z * z > leeway * leeway || rx * rx + ry * ry + rz * rz > MOST_TWIRL * MOST_TWIRL) {
            strayed ||= hasStrayed(motion);
        }
        if (follows) {
            motion.vx = 2 * vx - motion.vx0;
            motion.vy = 2 * vy - motion.vy0;
            motion.vz = 2 * vz - motion.vz0;
            motion.wx = 2 * wx - motion.wx0;
            motion.wy = 2 * wy - motion.wy0;
            motion.wz = 2 * wz - motion.wz0;
            motion.vx0 = vx;
            motion.vy0 = vy;
            motion.vz0 = vz;
            motion.wx0 = wx;
            motion.wy0 = wy;
            motion.wz0 = wz;
        }
    }
    return strayed;
}

/** Contacts are springy, so a hard blow can carry a centre past its fence. This stops it there. */
export function holdAtFences(first) {
    for (let motion = first; motion !== null; motion = motion.next) {
        if (motion.fence !== null) {
            const {x, y, z, gap} = motion.fence;
            const past = Math.max(0, -(motion.dx * x + motion.dy * y + motion.dz * z) - gap);
            const inward = past > 0 ? Math.min(0, motion.vx * x + motion.vy * y + motion.vz * z) : 0;
            motion.dx += x * past;
            motion.dy += y * past;
            motion.dz += z * past;
            motion.vx -= x * inward;
            motion.vy -= y * inward;
            motion.vz -= z * inward;
            motion.fence = null;
        }
    }
}

/** Takes back an `advance`. */
export function retreat(first, substep, followed) {
    for (let motion = followed ? first : null; motion !== null; motion = motion.next) {
        restoreVelocity(motion);
    }
    advance(first, -substep, false);
}
