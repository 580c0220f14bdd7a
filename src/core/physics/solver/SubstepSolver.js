import {Solver} from 'cannon-es';
import {bounceContact, prepareContact, settleImpact, warmContact} from './contacts.js';
import {findIslands, sleepIfStill} from './islands.js';
import {isBetweenLivelyBalls, passKnocks} from './knocks.js';
import {fly, weighDown} from './motion.js';
import {FIRMNESS, RELAXED, solveContact} from './solveContact.js';
import {advance, beginSubstep, resistRolling, wouldStray} from './substeps.js';
import {calmIfWedged, isJolted, startCold} from './wedges.js';

// More substeps make contacts stiffer. A scene with few contacts can afford more; a tower, or heavy on light, needs more.
const SUBSTEPS = {least: 4, spare: 12, most: 24};
const SPARE_PASSES = 360;
// No body acts lighter than this share of the heaviest one that presses on it.
const LIGHTEST_SHARE = 1 / 150;

/** Evens out masses too far apart to solve, and returns the widest ratio that is left. */
function evenMasses({motions, manifolds}) {
    let least = Infinity;
    let most = 0;
    motions.forEach(({invMass}) => {
        least = invMass < least ? invMass : least;
        most = invMass > most ? invMass : most;
    });
    const limit = least / LIGHTEST_SHARE;
    if (most > limit && manifolds.length > 1) {
        motions.forEach((motion) => motion.invMass > limit && weighDown(motion, limit));
    }
    return Math.min(most, limit) / least;
}

function each(items, work, argument) {
    for (let i = 0, count = items.length; i < count; i++) {
        work(items[i], argument);
    }
}

const isImpact = (manifold) => manifold.isImpact;

function countSubsteps({motions, manifolds}, massRatio, affordable) {
    if (motions.length === 1) {
        return SUBSTEPS.least;
    }
    const forTower = Math.min(motions.length, SUBSTEPS.spare, SPARE_PASSES / manifolds.length);
    const forMasses = 2 * Math.sqrt(massRatio);
    return Math.floor(Math.min(SUBSTEPS.most, Math.max(affordable, forTower, forMasses)));
}

function solveIsland(island, dt, affordable) {
    const {motions, manifolds, drivers} = island;
    const massRatio = motions.length > 1 ? evenMasses(island) : 1;
    // A driver may have pushed another island already, so it goes back to the start of the step.
    each(drivers, fly, 0);
    each(manifolds, prepareContact);
    const impacts = manifolds.filter(isImpact);
    const lively = impacts.some(isBetweenLivelyBalls) && manifolds.filter(isBetweenLivelyBalls);
    // One point under one body, as for a rolling ball, has an exact answer.
    const isPlain = motions.length === 1 && manifolds.length === 1 && manifolds[0].count === 1 && impacts.length === 0;
    const substeps = isPlain ? 1 : countSubsteps(island, massRatio, affordable);
    const firmness = isPlain ? FIRMNESS.rigid : FIRMNESS.springy;
    const substep = dt / substeps;
    for (let i = 0; i < motions.length; i++) {
        const motion = motions[i];
        resistRolling(motion, dt);
        beginSubstep(motion, 0);
        motion.vy += motion.gravity * substep;
    }
    each(manifolds, warmContact, substep);
    if (motions.some(isJolted)) {
        startCold(island, substep);
    }
    for (let done = 0; done < substeps; done++) {
        if (done > 0) {
            each(motions, beginSubstep, 1);
        }
        if (lively) {
            passKnocks(lively);
        }
        each(manifolds, solveContact, firmness);
        each(impacts, settleImpact, firmness);
        // Waiting out the step loses a few milliseconds; going on could pass through a wall.
        if (drivers.length === 0 && wouldStray(motions, substep)) {
            break;
        }
        advance(motions, substep);
        advance(drivers, substep);
    }
    each(manifolds, solveContact, RELAXED);
    each(impacts, bounceContact);
    each(motions, calmIfWedged, dt);
}

/** Solves each island's contacts in small steps, and leaves in each body's `motion` how it moved. */
export class SubstepSolver extends Solver {
    solve(dt, world) {
        const islands = findIslands(world);
        const contacts = islands.reduce((sum, island) => sum + island.manifolds.length, 0);
        const affordable = Math.min(SUBSTEPS.spare, Math.max(SUBSTEPS.least, Math.floor(SPARE_PASSES / contacts)));
        islands.forEach((island) => {
            if (island.manifolds.length > 0) {
                solveIsland(island, dt, affordable);
            } else {
                fly(island.motions[0], dt);
            }
            sleepIfStill(island, dt);
        });
        return affordable;
    }
}
