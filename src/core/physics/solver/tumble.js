import {halfTangentShare, turnIn, turnOut} from '../collision/frames.js';

const ROUNDS = 4;
const spin = {x: 0, y: 0, z: 0};

/**
 * Euler's equations: an uneven body keeps its angular momentum, not its spin, which is why a rolling coin curves and a thrown
 * book wobbles. `inertia` and `inverse` are in the body's `axes`. Solved for the middle of the step, which adds no energy.
 */
export function tumble(motion, inertia, inverse, axes, dt) {
    const {x: fromX, y: fromY, z: fromZ} = turnIn(axes, motion.wx, motion.wy, motion.wz, spin);
    const {ixx, ixy, ixz, iyy, iyz, izz} = inertia;
    const {ixx: xx, ixy: xy, ixz: xz, iyy: yy, iyz: yz, izz: zz} = inverse;
    const half = dt * halfTangentShare(motion.turn * motion.turn);
    let x = fromX;
    let y = fromY;
    let z = fromZ;
    for (let round = 0; round < ROUNDS; round++) {
        const momentumX = ixx * x + ixy * y + ixz * z;
        const momentumY = ixy * x + iyy * y + iyz * z;
        const momentumZ = ixz * x + iyz * y + izz * z;
        const twistX = (momentumY * z - momentumZ * y) * half;
        const twistY = (momentumZ * x - momentumX * z) * half;
        const twistZ = (momentumX * y - momentumY * x) * half;
        x = fromX + xx * twistX + xy * twistY + xz * twistZ;
        y = fromY + xy * twistX + yy * twistY + yz * twistZ;
        z = fromZ + xz * twistX + yz * twistY + zz * twistZ;
    }
    turnOut(axes, 2 * x - fromX, 2 * y - fromY, 2 * z - fromZ, spin);
    motion.wx = spin.x;
    motion.wy = spin.y;
    motion.wz = spin.z;
}
