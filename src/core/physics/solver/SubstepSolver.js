import {Solver} from 'cannon-es';
import {bounceContact, prepareContact, solveContact, warmContact} from './contacts.js';
import {findIslands, sleepIfStill} from './islands.js';
import {fly, weighDown} from './motion.js';

// More substeps make contacts stiffer. A scene with few contacts can afford more; a tower, or heavy on light, needs more.
const SUBSTEPS = {least: 4, spare: 12, most: 24};
const SPARE_PASSES = 360;
// No body acts lighter than this share of the heaviest one that presses on it.
const LIGHTEST_SHARE = 1 / 150;
// Rolling resistance as a share of friction, so that a ball comes to rest.
const ROLLING = 0.015;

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

function resistRolling(motion, dt) {
    const {body, turn} = motion;
    if (body.isBall && turn > 0) {
        const braking = (-2.5 * ROLLING * body.material.friction * motion.gravity * dt * dt) / body.boundingRadius;
        const kept = turn > braking ? 1 - braking / turn : 0;
        motion.wx *= kept;
        motion.wy *= kept;
        motion.wz *= kept;
    }
}

/** Notes the velocity, and adds `repeat` times what the last substep added: its gravity and all its impulses in one go. */
function beginSubstep(motion, repeat) {
    const {vx, vy, vz, wx, wy, wz} = motion;
    motion.vx += (vx - motion.vx0) * repeat;
    motion.vy += (vy - motion.vy0) * repeat;
    motion.vz += (vz - motion.vz0) * repeat;
    motion.wx += (wx - motion.wx0) * repeat;
    motion.wy += (wy - motion.wy0) * repeat;
    motion.wz += (wz - motion.wz0) * repeat;
    motion.vx0 = vx;
    motion.vy0 = vy;
    motion.vz0 = vz;
    motion.wx0 = wx;
    motion.wy0 = wy;
    motion.wz0 = wz;
}

function advance(motions, substep) {
    for (let i = 0; i < motions.length; i++) {
        const motion = motions[i];
        motion.dx += motion.vx * substep;
        motion.dy += motion.vy * substep;
        motion.dz += motion.vz * substep;
        motion.rx += motion.wx * substep;
        motion.ry += motion.wy * substep;
        motion.rz += motion.wz * substep;
    }
}

/** Whether a blow is about to send a body off the path on which its contacts were looked for. */
function wouldStray(motions, substep) {
    for (let i = 0; i < motions.length; i++) {
        const motion = motions[i];
        const x = motion.dx + motion.vx * substep;
        const y = motion.dy + motion.vy * substep;
        const z = motion.dz + motion.vz * substep;
        const {leeway} = motion;
        if (x * x + y * y + z * z > leeway * leeway) {
            const {travelX, travelY, travelZ, travel} = motion;
            const share = Math.min(1, Math.max(0, (x * travelX + y * travelY + z * travelZ) / (travel * travel) || 0));
            if (Math.hypot(x - travelX * share, y - travelY * share, z - travelZ * share) > leeway) {
                return true;
            }
        }
    }
    return false;
}

function each(items, work, argument) {
    for (let i = 0, count = items.length; i < count; i++) {
        work(items[i], argument);
    }
}

function solveIsland(island, dt, affordable) {
    const {motions, manifolds, drivers} = island;
    const forTower = Math.min(motions.length, SUBSTEPS.spare, SPARE_PASSES / manifolds.length);
    const forMasses = 2 * Math.sqrt(evenMasses(island));
    const substeps = Math.floor(Math.min(SUBSTEPS.most, Math.max(affordable, forTower, forMasses)));
    const substep = dt / substeps;
    each(drivers, fly, 0);
    each(manifolds, prepareContact);
    motions.forEach((motion) => {
        resistRolling(motion, dt);
        beginSubstep(motion, 0);
        motion.vy += motion.gravity * substep;
    });
    each(manifolds, warmContact, substep);
    for (let done = 0; done < substeps; done++) {
        if (done > 0) {
            each(motions, beginSubstep, 1);
        }
        each(manifolds, solveContact, true);
        // Waiting out the step loses a few milliseconds; going on could pass through a wall.
        if (drivers.length === 0 && wouldStray(motions, substep)) {
            break;
        }
        advance(motions, substep);
        advance(drivers, substep);
    }
    each(manifolds, solveContact, false);
    manifolds.forEach((manifold) => manifold.isImpact && manifold.pushed && bounceContact(manifold));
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
