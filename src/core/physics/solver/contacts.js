import {prepareFriction} from './friction.js';
import {aimRow, pushAlong, speedAlong} from './rows.js';
import {solveContact} from './solveContact.js';
import {WEDGED_DEPTH} from './wedges.js';

// Nothing slower than this bounces, in metres a second.
export const BOUNCE_SPEED = 0.35;

// The points of a face that lands flat must agree at once, or it spins away.
const IMPACT_ROUNDS = 6;

/** Sets up a manifold's rows and notes how fast each point should rebound. Comes before any impulse of the step. */
export function prepareContact(manifold) {
    const {a, b, x, y, z, points, count, bounciness} = manifold;
    manifold.isImpact = false;
    manifold.pushed = false;
    manifold.isSettled = count === 1;
    manifold.firstRow = points[0].row;
    for (let i = 0; i < count; i++) {
        const point = points[i];
        const {row} = point;
        aimRow(row, a, b, x, y, z, point);
        const speed = speedAlong(row, a, b);
        row.rebound = 0;
        row.wasHit = false;
        row.next = i + 1 < count ? points[i + 1].row : null;
        if (row.gap < -WEDGED_DEPTH) {
            a.isWedged = true;
            b.isWedged = true;
        } else if (speed < -BOUNCE_SPEED) {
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

/** More passes over a manifold of several points, in the substep in which it is struck. */
export function settleImpact(manifold, firmness) {
    if (manifold.pushed && !manifold.isSettled) {
        manifold.isSettled = true;
        for (let round = 0; round < IMPACT_ROUNDS; round++) {
            solveContact(manifold, firmness);
        }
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
