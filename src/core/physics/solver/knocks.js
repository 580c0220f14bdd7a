import {BOUNCE_SPEED} from './pressing.js';

const LIVELY = 0.5;
const MOST_ROUNDS = 16;

const isLively = (contact) => contact.bounciness >= LIVELY && contact.a.ballRadius > 0;

export function hasLivelyBalls(first) {
    let contact = first;
    while (contact !== null && !isLively(contact)) {
        contact = contact.next;
    }
    return contact !== null;
}

/** Changes the velocity that the substep began with too, so that the next substep doesn't repeat the knock. */
function knock(motion, {nx: x, ny: y, nz: z}, impulse) {
    const speed = impulse * motion.invMass;
    motion.vx += x * speed;
    motion.vy += y * speed;
    motion.vz += z * speed;
    motion.vx0 += x * speed;
    motion.vy0 += y * speed;
    motion.vz0 += z * speed;
}

function knockIfClosing(contact, substep) {
    const {a, b, nx: x, ny: y, nz: z, bounciness} = contact;
    const speed = (b.vx0 - a.vx0) * x + (b.vy0 - a.vy0) * y + (b.vz0 - a.vz0) * z;
    const gap = contact.gap + (b.dx - a.dx) * x + (b.dy - a.dy) * y + (b.dz - a.dz) * z;
    if (speed > -BOUNCE_SPEED || gap + speed * substep > 0) {
        return false;
    }
    const impulse = -(1 + bounciness) * speed * contact.mass;
    knock(a, contact, -impulse);
    knock(b, contact, impulse);
    contact.rebound = 0;
    contact.pushed = true;
    return true;
}

/** Passes a blow from ball to ball, one pair at a time, as in Newton's cradle. Solved all at once, the row would move off together. */
export function passKnocks(first, substep) {
    for (let round = 0, hasKnocked = true; round < MOST_ROUNDS && hasKnocked; round++) {
        hasKnocked = false;
        for (let contact = first; contact !== null; contact = contact.next) {
            hasKnocked = (isLively(contact) && knockIfClosing(contact, substep)) || hasKnocked;
        }
    }
}
