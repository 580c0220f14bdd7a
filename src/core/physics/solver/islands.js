import {pushEachOther} from './motion.js';

/** A body slower than this (m/s, at its surface) for this long (s) may sleep. */
export const SLEEP = {speed: 0.03, seconds: 0.5};

// However small a body is, it isn't still while it tips faster than this, in radians a second.
const TIPPING_SPEED = 0.25;

const NO_DRIVERS = [];

function leaderOf(motion) {
    let found = motion;
    while (found.leader !== found) {
        found.leader = found.leader.leader;
        found = found.leader;
    }
    return found;
}

/** The pairs whose bodies push each other. Whatever sleeps in the way of a moving body is woken. */
function findPushing({broadphase: {pairs}, dt, gravity}) {
    const pushing = [];
    for (let i = 0; i < pairs.length; i++) {
        const {manifolds} = pairs[i];
        for (let j = 0; j < manifolds.length; j++) {
            const manifold = manifolds[j];
            const {a, b} = manifold;
            if (pushEachOther(a, b)) {
                pushing.push(manifold);
                const other = a.isMoving ? b : a;
                if (a.isMoving !== b.isMoving && other.invMass > 0) {
                    const {bedfellows} = other.body;
                    other.body.wakeUp();
                    bedfellows.forEach((body) => body.beginStep(dt, gravity));
                }
            }
        }
    }
    return pushing;
}

/**
 * Splits the awake dynamic bodies into groups that touch, each solved and put to sleep as one.
 * @returns {{motions: object[], manifolds: object[], drivers: object[]}[]} `drivers` are the kinematic bodies that push the group
 */
export function findIslands(world) {
    const manifolds = findPushing(world);
    const motions = [];
    const islands = [];
    world.bodies.forEach(({motion}) => {
        motion.island = null;
        motion.leader = motion.isMoving && motion.invMass > 0 ? motion : null;
        if (motion.leader) {
            motions.push(motion);
        }
    });
    for (let i = 0; i < manifolds.length; i++) {
        const {a, b} = manifolds[i];
        if (a.leader && b.leader && a.leader !== b.leader) {
            leaderOf(b).leader = leaderOf(a);
        }
    }
    motions.forEach((motion) => {
        const leader = leaderOf(motion);
        if (!leader.island) {
            leader.island = {motions: [], manifolds: [], drivers: NO_DRIVERS};
            islands.push(leader.island);
        }
        motion.island = leader.island;
        motion.island.motions.push(motion);
    });
    for (let i = 0; i < manifolds.length; i++) {
        const manifold = manifolds[i];
        const {a, b} = manifold;
        const island = a.island ?? b.island;
        const other = a.island ? b : a;
        island?.manifolds.push(manifold);
        if (island && !other.island && other.isMoving && !island.drivers.includes(other)) {
            island.drivers = [...island.drivers, other];
        }
    }
    return islands;
}

/** Puts an island to sleep once all of it has been still for a while. */
export function sleepIfStill({motions, manifolds, drivers}, dt) {
    let stillFor = drivers.length > 0 ? 0 : Infinity;
    // A body that drifts in space never slows, so it sleeps only at a standstill.
    const limit = manifolds.length > 0 ? SLEEP.speed * dt : 1e-9;
    for (let i = 0; i < motions.length; i++) {
        const motion = motions[i];
        const {dx, dy, dz, rx, ry, rz} = motion;
        const radius = Math.max(motion.body.boundingRadius, SLEEP.speed / TIPPING_SPEED);
        const isStill = dx * dx + dy * dy + dz * dz + (rx * rx + ry * ry + rz * rz) * radius * radius < limit * limit;
        motion.stillFor = isStill ? motion.stillFor + dt : 0;
        stillFor = motion.stillFor < stillFor ? motion.stillFor : stillFor;
    }
    if (stillFor > SLEEP.seconds) {
        const bodies = motions.map((motion) => motion.body);
        bodies.forEach((body) => body.sleep(bodies));
    }
}
