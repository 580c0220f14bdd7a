import {bouncinessBetween, frictionBetween} from './motion.js';
import {BOUNCE_SPEED, RELAXED, WEDGED_DEPTH, press, reboundOf} from './pressing.js';

// A ball against another, or against something fixed, needs no rows: the push goes through its centre, and friction is
// alike in every direction. Each function takes the first of a list of such contacts.

const {sqrt} = Math;

/** `impulse` presses along the normal, and `grip…` is the friction's impulse. */
export const createBallContact = ({first, second}) => ({
    isOfBall: true,
    next: null,
    nx: 0,
    ny: 0,
    nz: 0,
    gap: 0,
    impulse: 0,
    gripX: 0,
    gripY: 0,
    gripZ: 0,
    mass: 0,
    gripMass: 0,
    rebound: 0,
    substep: 1,
    pushed: false,
    a: first,
    b: second,
    friction: frictionBetween(first, second),
    bounciness: bouncinessBetween(first, second),
});

/** Applies an impulse along the normal, and one across it. */
function push(a, b, nx, ny, nz, pressed, gripX, gripY, gripZ) {
    const x = nx * pressed + gripX;
    const y = ny * pressed + gripY;
    const z = nz * pressed + gripZ;
    const twistX = ny * gripZ - nz * gripY;
    const twistY = nz * gripX - nx * gripZ;
    const twistZ = nx * gripY - ny * gripX;
    let {invMass} = a;
    if (invMass > 0) {
        const spin = a.ixx * a.ballRadius;
        a.vx -= x * invMass;
        a.vy -= y * invMass;
        a.vz -= z * invMass;
        a.wx -= twistX * spin;
        a.wy -= twistY * spin;
        a.wz -= twistZ * spin;
    }
    invMass = b.invMass;
    const spin = b.ixx * b.ballRadius;
    b.vx += x * invMass;
    b.vy += y * invMass;
    b.vz += z * invMass;
    b.wx -= twistX * spin;
    b.wy -= twistY * spin;
    b.wz -= twistZ * spin;
}

const speedOf = ({a, b, nx, ny, nz}) => (b.vx - a.vx) * nx + (b.vy - a.vy) * ny + (b.vz - a.vz) * nz;

/** Comes before any impulse of the step. Returns whether any contact is struck. */
export function prepareBalls(first) {
    let isStruck = false;
    for (let contact = first; contact !== null; contact = contact.next) {
        const {a, b, gap} = contact;
        const invMass = a.invMass + b.invMass;
        const speed = speedOf(contact);
        contact.mass = 1 / invMass;
        contact.gripMass = 1 / (invMass + a.ixx * a.ballRadius * a.ballRadius + b.ixx * b.ballRadius * b.ballRadius);
        contact.pushed = false;
        contact.rebound = 0;
        if (gap < -WEDGED_DEPTH) {
            a.isWedged = b.isWedged = true;
        } else if (speed < -BOUNCE_SPEED) {
            contact.rebound = reboundOf(contact, speed, gap);
            isStruck = true;
        }
    }
    return isStruck;
}

/** Applies the impulses that held in the last step. */
export function warmBalls(first, substep) {
    for (let contact = first; contact !== null; contact = contact.next) {
        if (contact.impulse > 0) {
            const {nx, ny, nz, gripX, gripY, gripZ} = contact;
            const carry = substep / contact.substep;
            const tilt = gripX * nx + gripY * ny + gripZ * nz;
            const x = (contact.gripX = (gripX - nx * tilt) * carry);
            const y = (contact.gripY = (gripY - ny * tilt) * carry);
            const z = (contact.gripZ = (gripZ - nz * tilt) * carry);
            push(contact.a, contact.b, nx, ny, nz, (contact.impulse *= carry), x, y, z);
        }
        contact.substep = substep;
    }
}

export function solveBalls(first, firmness, substep) {
    const isLast = firmness === RELAXED;
    for (let contact = first; contact !== null; contact = contact.next) {
        const {a, b, nx, ny, nz, impulse: held} = contact;
        const gap = contact.gap + (b.dx - a.dx) * nx + (b.dy - a.dy) * ny + (b.dz - a.dz) * nz;
        const vx = b.vx - a.vx;
        const vy = b.vy - a.vy;
        const vz = b.vz - a.vz;
        const speed = vx * nx + vy * ny + vz * nz;
        const impulse = press(held, contact.mass, speed, gap, firmness, substep);
        if (isLast) {
            contact.gap = gap;
        }
        if (impulse + held === 0) {
            continue;
        }
        const {gripX, gripY, gripZ, gripMass} = contact;
        const armA = a.ballRadius;
        const armB = b.ballRadius;
        const wx = a.wx * armA + b.wx * armB;
        const wy = a.wy * armA + b.wy * armB;
        const wz = a.wz * armA + b.wz * armB;
        const x = gripX - gripMass * (vx - nx * speed - wy * nz + wz * ny);
        const y = gripY - gripMass * (vy - ny * speed - wz * nx + wx * nz);
        const z = gripZ - gripMass * (vz - nz * speed - wx * ny + wy * nx);
        const squared = x * x + y * y + z * z;
        const most = contact.friction * impulse;
        const kept = squared > most * most ? most / sqrt(squared) : 1;
        contact.impulse = impulse;
        contact.pushed = true;
        push(a, b, nx, ny, nz, impulse - held, (contact.gripX = x * kept) - gripX, (contact.gripY = y * kept) - gripY, (contact.gripZ = z * kept) - gripZ);
    }
}

/** Sends the balls that were hit apart at their rebound speed. */
export function bounceBalls(first) {
    for (let contact = first; contact !== null; contact = contact.next) {
        if (contact.rebound > 0 && contact.pushed) {
            const {a, b, nx, ny, nz, impulse} = contact;
            const added = contact.mass * (contact.rebound - speedOf(contact));
            push(a, b, nx, ny, nz, added > -impulse ? added : -impulse, 0, 0, 0);
            // A blow says nothing about the load in the next step.
            contact.impulse = contact.gripX = contact.gripY = contact.gripZ = 0;
        }
    }
}
