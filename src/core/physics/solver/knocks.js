import {BOUNCE_SPEED} from './contacts.js';

const LIVELY = 0.5;
const MOST_ROUNDS = 16;

export const isBetweenLivelyBalls = ({a, b, bounciness}) => bounciness >= LIVELY && a.body.isBall && b.body.isBall;

/** Changes the velocity that the substep began with too, so that the next substep doesn't repeat the knock. */
function knock(motion, {x, y, z}, impulse) {
    const speed = impulse * motion.invMass;
    motion.vx += x * speed;
    motion.vy += y * speed;
    motion.vz += z * speed;
    motion.vx0 += x * speed;
    motion.vy0 += y * speed;
    motion.vz0 += z * speed;
}

function knockIfClosing(manifold) {
    const {a, b, x, y, z, bounciness, substep} = manifold;
    const {row} = manifold.points[0];
    const speed = (b.vx0 - a.vx0) * x + (b.vy0 - a.vy0) * y + (b.vz0 - a.vz0) * z;
    const gap = row.gap + (b.dx - a.dx) * x + (b.dy - a.dy) * y + (b.dz - a.dz) * z;
    if (speed > -BOUNCE_SPEED || gap + speed * substep > 0) {
        return false;
    }
    const impulse = -(1 + bounciness) * speed * row.mass;
    knock(a, manifold, -impulse);
    knock(b, manifold, impulse);
    row.rebound = 0;
    manifold.pushed = true;
    return true;
}

/** Passes a blow from ball to ball, one pair at a time, as in Newton's cradle. Solved all at once, the row would move off together. */
export function passKnocks(manifolds) {
    let rounds = 0;
    while (rounds < MOST_ROUNDS && manifolds.filter(knockIfClosing).length > 0) {
        rounds += 1;
    }
}
