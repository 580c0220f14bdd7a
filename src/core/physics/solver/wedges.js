// A body that is wedged deep inside others carries impulses that are huge and almost cancel. These guards keep them from throwing it.

const {sqrt} = Math;

// In metres. No collision sinks this deep, so the bodies must have been put inside each other.
export const WEDGED_DEPTH = 0.02;

// In metres a second.
const JOLT = 2;
const WEDGED_SPEED = 2;

/** Whether the impulses carried over from the last step no longer balance on a body. */
export function isJolted(motion) {
    const x = motion.vx - motion.vx0;
    const y = motion.vy - motion.vy0;
    const z = motion.vz - motion.vz0;
    return x * x + y * y + z * z > JOLT * JOLT;
}

/** Takes those impulses back, so that the island is solved from nothing. */
export function startCold({motions, manifolds}, substep) {
    motions.forEach((motion) => {
        const {vx0, vy0, vz0, wx0, wy0, wz0, gravity} = motion;
        Object.assign(motion, {vx: vx0, vy: vy0 + gravity * substep, vz: vz0, wx: wx0, wy: wy0, wz: wz0});
    });
    manifolds.forEach(({firstRow}) => {
        for (let row = firstRow; row !== null; row = row.next) {
            row.impulse = 0;
        }
    });
}

/** A wedged body leaves a step no faster than it came, or than a brisk walk. */
export function calmIfWedged(motion, dt) {
    if (motion.isWedged) {
        const {vx, vy, vz, wx, wy, wz, body} = motion;
        const slowing = Math.min(1, Math.max(WEDGED_SPEED, motion.travel / dt) / sqrt(vx * vx + vy * vy + vz * vz));
        const steadying = Math.min(1, Math.max(WEDGED_SPEED / body.boundingRadius, motion.turn / dt) / sqrt(wx * wx + wy * wy + wz * wz));
        Object.assign(motion, {
            vx: vx * slowing,
            vy: vy * slowing,
            vz: vz * slowing,
            wx: wx * steadying,
            wy: wy * steadying,
            wz: wz * steadying,
            isWedged: false,
        });
    }
}
