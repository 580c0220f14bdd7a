import {restoreVelocity} from './motion.js';

// A body that is wedged deep inside others carries impulses that are huge and almost cancel. These guards keep them from throwing it.

const {sqrt} = Math;

// In metres a second.
const JOLT = 2;
const WEDGED_SPEED = 2;

/** Whether the impulses carried over from the last step no longer balance on a body of an island. */
export function isJolted({firstMotion}) {
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        const x = motion.vx - motion.vx0;
        const y = motion.vy - motion.vy0;
        const z = motion.vz - motion.vz0;
        if (x * x + y * y + z * z > JOLT * JOLT) {
            return true;
        }
    }
    return false;
}

/** Takes those impulses back, so that the island is solved from nothing. */
export function startCold({firstMotion, firstManifold, firstBall}, substep) {
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        restoreVelocity(motion);
        motion.vy += motion.gravity * substep;
    }
    for (let manifold = firstManifold; manifold !== null; manifold = manifold.next) {
        manifold.hasGrip = false;
        for (let row = manifold.firstRow; row !== null; row = row.next) {
            row.impulse = 0;
        }
    }
    for (let contact = firstBall; contact !== null; contact = contact.next) {
        contact.impulse = contact.gripX = contact.gripY = contact.gripZ = 0;
    }
}

/** A wedged body leaves a step no faster than it came, or than a brisk walk. */
export function calmWedged({firstMotion}, dt) {
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        if (motion.isWedged) {
            const {vx, vy, vz, wx, wy, wz} = motion;
            const slowing = Math.min(1, Math.max(WEDGED_SPEED, motion.travel / dt) / sqrt(vx * vx + vy * vy + vz * vz));
            const steadying = Math.min(1, Math.max(WEDGED_SPEED / motion.reach, motion.turn / dt) / sqrt(wx * wx + wy * wy + wz * wz));
            motion.vx *= slowing;
            motion.vy *= slowing;
            motion.vz *= slowing;
            motion.wx *= steadying;
            motion.wy *= steadying;
            motion.wz *= steadying;
            motion.isWedged = false;
        }
    }
}
