import {Solver} from 'cannon-es';
import {bounceBalls, prepareBalls, solveBalls, warmBalls} from './ballContacts.js';
import {findIslands} from './islands.js';
import {hasLivelyBalls, passKnocks} from './knocks.js';
import {bounceManifolds, prepareManifolds, settleImpacts, solveManifolds, warmManifolds} from './manifolds.js';
import {fly} from './motion.js';
import {FIRMNESS, RELAXED} from './pressing.js';
import {calmRattling} from './rattling.js';
import {sleepIfStill} from './sleep.js';
import {affordableSubsteps, planSubsteps} from './stiffness.js';
import {advance, beginSubsteps, holdAtFences, retreat} from './substeps.js';
import {calmWedged, isJolted, startCold} from './wedges.js';

const flyAll = (drivers, seconds) => drivers?.forEach((driver) => fly(driver, seconds));

function solveIsland(island, dt, affordable) {
    const {firstMotion: motions, firstManifold: manifolds, firstBall: balls, bodies, drivers} = island;
    // One point under one body, as for a rolling ball, has an exact answer.
    const isSimple = bodies === 1 && island.contacts === 1 && (balls !== null || (manifolds.count === 1 && motions.ballRadius > 0));
    const wanted = planSubsteps(island, affordable);
    const isBallStruck = prepareBalls(balls);
    const isManifoldStruck = prepareManifolds(manifolds);
    const isPlain = isSimple && !isBallStruck && !isManifoldStruck;
    const isLively = isBallStruck && hasLivelyBalls(balls);
    const substeps = isPlain ? 1 : wanted;
    const firmness = isPlain ? FIRMNESS.rigid : FIRMNESS.springy;
    const substep = dt / substeps;
    // A driver may have pushed another island already, so it goes back to the start of the step.
    flyAll(drivers, 0);
    beginSubsteps(motions, substep, dt);
    warmManifolds(manifolds, substep);
    warmBalls(balls, substep);
    if (isJolted(island)) {
        startCold(island, substep);
    }
    for (let done = 1; done <= substeps; done++) {
        if (isLively) {
            passKnocks(balls, substep);
        }
        solveManifolds(manifolds, firmness, substep);
        solveBalls(balls, firmness, substep);
        if (isManifoldStruck) {
            settleImpacts(manifolds, firmness, substep);
        }
        if (advance(motions, substep, done < substeps) && drivers === null) {
            // Waiting out the step loses a few milliseconds; going on could pass through a wall.
            retreat(motions, substep, done < substeps);
            break;
        }
        flyAll(drivers, done * substep);
    }
    holdAtFences(motions);
    solveManifolds(manifolds, RELAXED, substep);
    solveBalls(balls, RELAXED, substep);
    if (isManifoldStruck) {
        bounceManifolds(manifolds);
    }
    if (isBallStruck) {
        bounceBalls(balls);
    }
    calmWedged(island, dt);
    calmRattling(island);
}

/** Solves each island's contacts in small steps, and leaves in each body's `motion` how it moved. */
export class SubstepSolver extends Solver {
    solve(dt, world) {
        const {first, contacts} = findIslands(world);
        const affordable = affordableSubsteps(contacts);
        for (let island = first; island !== null; island = island.next) {
            if (island.contacts > 0) {
                solveIsland(island, dt, affordable);
            } else {
                fly(island.firstMotion, dt);
            }
            sleepIfStill(island, dt);
        }
        return affordable;
    }
}
