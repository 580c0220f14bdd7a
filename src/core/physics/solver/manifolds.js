import {prepareFriction} from './friction.js';
import {BOUNCE_SPEED, WEDGED_DEPTH, reboundOf} from './pressing.js';
import {aimRow, pushAlong, speedAlong} from './rows.js';
import {solveManifold} from './solveManifold.js';

// Each exported function takes the first of a list of manifolds.

// The points of a face that lands flat must agree at once, or it spins away.
const IMPACT_ROUNDS = 6;

function aimRows(manifold) {
    const {a, b, nx, ny, nz, points, count} = manifold;
    manifold.onA = a.invMass;
    manifold.onB = b.invMass;
    let next = null;
    for (let i = count - 1; i >= 0; i--) {
        const point = points[i];
        const {row} = point;
        aimRow(row, a, b, nx, ny, nz, point);
        row.next = next;
        next = row;
    }
    manifold.firstRow = next;
}

/** Sets up the rows and notes how fast each should rebound. Comes before any impulse of the step. Returns whether any is struck. */
export function prepareManifolds(first) {
    let isAnyStruck = false;
    for (let manifold = first; manifold !== null; manifold = manifold.next) {
        const {a, b} = manifold;
        const isFast = a.pace + b.pace > BOUNCE_SPEED;
        let isStruck = false;
        if (manifold.onA !== a.invMass || manifold.onB !== b.invMass) {
            aimRows(manifold);
            manifold.hasGrip = false;
        }
        for (let row = manifold.firstRow; row !== null; row = row.next) {
            const speed = isFast ? speedAlong(row, a, b) : 0;
            row.rebound = 0;
            if (row.gap < -WEDGED_DEPTH) {
                a.isWedged = b.isWedged = true;
            } else if (speed < -BOUNCE_SPEED) {
                row.rebound = reboundOf(manifold, speed, row.gap);
                row.wasHit = false;
                isStruck = isAnyStruck = true;
            }
        }
        manifold.pushed = false;
        manifold.isSettled = !isStruck || manifold.count === 1;
    }
    return isAnyStruck;
}

/** Applies the impulses that held in the last step, which in a resting pile are already the answer. */
export function warmManifolds(first, substep) {
    for (let manifold = first; manifold !== null; manifold = manifold.next) {
        const {a, b} = manifold;
        const carry = substep / manifold.substep;
        let isLoaded = false;
        for (let row = manifold.firstRow; row !== null; row = row.next) {
            if (row.impulse > 0) {
                row.impulse *= carry;
                isLoaded = true;
            }
        }
        manifold.substep = substep;
        if (isLoaded) {
            pushAlong(manifold.firstRow, null, a, b);
            prepareFriction(manifold, carry);
        } else {
            manifold.hasGrip = false;
        }
    }
}

export function solveManifolds(first, firmness, substep) {
    for (let manifold = first; manifold !== null; manifold = manifold.next) {
        solveManifold(manifold, firmness, substep);
    }
}

/** More passes over each manifold of several points, in the substep in which it is struck. */
export function settleImpacts(first, firmness, substep) {
    for (let manifold = first; manifold !== null; manifold = manifold.next) {
        if (!manifold.isSettled && manifold.pushed) {
            manifold.isSettled = true;
            for (let round = 0; round < IMPACT_ROUNDS; round++) {
                solveManifold(manifold, firmness, substep);
            }
        }
    }
}

/** Returns whether another round could change anything. */
function bounceRows({a, b, firstRow}) {
    let count = 0;
    let error = 0;
    for (let row = firstRow; row !== null; row = row.next) {
        if (row.rebound > 0 && row.wasHit) {
            const wanted = row.mass * (row.rebound - speedAlong(row, a, b));
            const held = row.impulse;
            const added = (row.impulse = wanted > -held ? wanted : -held);
            pushAlong(row, row.next, a, b);
            row.impulse += held;
            count += 1;
            error += (added < 0 ? -added : added) / row.mass;
        }
    }
    return count > 1 && error > 1e-5;
}

/** Sends the points that were hit apart at their rebound speed. */
export function bounceManifolds(first) {
    for (let manifold = first; manifold !== null; manifold = manifold.next) {
        if (manifold.pushed) {
            for (let round = 0; round < 2 * IMPACT_ROUNDS && bounceRows(manifold); round++) {}
            // A blow says nothing about the load in the next step.
            for (let row = manifold.firstRow; row !== null; row = row.next) {
                row.impulse = row.rebound > 0 ? 0 : row.impulse;
            }
        }
    }
}
