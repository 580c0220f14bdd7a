import {prepareFriction, solveFriction} from './friction.js';
import {aimRow, pushAlong, speedAlong} from './rows.js';

// A contact is a heavily damped spring that swings SWING radians a substep. From 1 up, tall or heavy stacks shake.
const SWING = 0.9;
const DAMPING = 9;
const GIVE = 1 / (1 + SWING * (2 * DAMPING + SWING));
const RECOVERY = SWING / (2 * DAMPING + SWING);

// In metres a second: overlapping bodies part no faster than the first, and nothing slower than the second bounces.
const PARTING_SPEED = 1;
const BOUNCE_SPEED = 0.35;

// The points of a face that lands flat must agree at once, or it spins away.
const IMPACT_ROUNDS = 6;

/** Sets up a manifold's rows and notes how fast each point should rebound. Comes before any impulse of the step. */
export function prepareContact(manifold) {
    const {a, b, x, y, z, points, count, bounciness} = manifold;
    manifold.isImpact = false;
    manifold.pushed = false;
    for (let i = 0; i < count; i++) {
        const point = points[i];
        const {row} = point;
        aimRow(row, a, b, x, y, z, point);
        const speed = speedAlong(row, a, b);
        row.rebound = 0;
        row.wasHit = false;
        if (speed < -BOUNCE_SPEED) {
            // It goes on falling until the gap is closed.
            const squared = speed * speed + 2 * (a.gravity - b.gravity) * y * row.gap;
            row.rebound = squared > 0 ? bounciness * Math.sqrt(squared) : 0;
            manifold.isImpact = true;
        }
    }
}

/** Applies the impulses that held in the last step, which in a resting pile are already the answer. */
export function warmContact(manifold, substep) {
    const {a, b, points, count} = manifold;
    const carry = substep / manifold.substep;
    let isLoaded = false;
    for (let i = 0; i < count; i++) {
        const {row} = points[i];
        if (row.impulse > 0) {
            row.impulse *= carry;
            pushAlong(row, a, b, row.impulse);
            isLoaded = true;
        }
    }
    manifold.substep = substep;
    manifold.hasGrip = false;
    if (isLoaded) {
        prepareFriction(manifold, carry);
    }
}

/** One pass over a manifold. Overlap is pushed out only while `isSpringy`; a last pass without it takes that speed back. */
export function solveContact(manifold, isSpringy) {
    const {a, b, points, count, substep} = manifold;
    const {rx: arx, ry: ary, rz: arz} = a;
    const {rx: brx, ry: bry, rz: brz} = b;
    const parted = (b.dx - a.dx) * manifold.x + (b.dy - a.dy) * manifold.y + (b.dz - a.dz) * manifold.z;
    let load = 0;
    for (let rounds = manifold.isImpact && count > 1 ? IMPACT_ROUNDS : 1; rounds > 0; rounds--) {
        let changes = 0;
        load = 0;
        for (let i = 0; i < count; i++) {
            const {row} = points[i];
            const held = row.impulse;
            if (held === 0 && !isSpringy) {
                continue;
            }
            const gap = row.gap + parted + brx * row.bx + bry * row.by + brz * row.bz - arx * row.ax - ary * row.ay - arz * row.az;
            let impulse = held - row.mass * speedAlong(row, a, b);
            if (gap > 0) {
                impulse -= (row.mass * gap) / substep;
            } else if (isSpringy) {
                const parting = (-gap * RECOVERY) / substep;
                impulse = (impulse + row.mass * (parting < PARTING_SPEED ? parting : PARTING_SPEED)) * (1 - GIVE);
            }
            impulse = impulse > 0 ? impulse : 0;
            if (impulse !== held) {
                pushAlong(row, a, b, impulse - held);
                row.impulse = impulse;
                row.wasHit = true;
                changes++;
            }
            load += impulse;
        }
        rounds = changes > 1 ? rounds : 0;
    }
    if (load > 0) {
        manifold.pushed = true;
        if (!manifold.hasGrip) {
            prepareFriction(manifold, 0);
        }
    }
    if (manifold.hasGrip) {
        solveFriction(manifold, load);
    }
}

/** Sends the points that were hit apart at their rebound speed. */
export function bounceContact(manifold) {
    const {a, b, points, count} = manifold;
    for (let rounds = count > 1 ? 2 * IMPACT_ROUNDS : 1; rounds > 0; rounds--) {
        for (let i = 0; i < count; i++) {
            const {row} = points[i];
            if (row.rebound > 0 && row.wasHit) {
                const impulse = Math.max(0, row.impulse + row.mass * (row.rebound - speedAlong(row, a, b)));
                pushAlong(row, a, b, impulse - row.impulse);
                row.impulse = impulse;
            }
        }
    }
    // A blow says nothing about the load in the next step.
    for (let i = 0; i < count; i++) {
        const {row} = points[i];
        row.impulse = row.rebound > 0 ? 0 : row.impulse;
    }
}
