import {pushEachOther} from './motion.js';

/**
 * Awake dynamic bodies that touch, solved and put to sleep as one. Its lists are linked by `next`, since they are made
 * in every step and filling an array is slow on Hermes. `drivers` are the kinematic bodies that push it.
 */
const createIsland = () => ({next: null, firstMotion: null, firstManifold: null, firstBall: null, bodies: 0, contacts: 0, drivers: null});

function leaderOf(motion) {
    let found = motion;
    while (found.leader !== found) {
        found = found.leader = found.leader.leader;
    }
    return found;
}

function wake({body}, {dt, gravity}) {
    const {bedfellows} = body;
    body.wakeUp();
    bedfellows.forEach((fellow) => fellow.beginStep(dt, gravity));
}

/** Links the contacts whose bodies push each other, from last to first. Whatever sleeps in the way of a moving body is woken. */
function linkPushing(world) {
    const {pairs} = world.broadphase;
    let last = null;
    let hasWoken = false;
    for (let i = 0, count = pairs.length; i < count; i++) {
        const {first, second, contacts} = pairs[i];
        const {isMoving} = first;
        if (contacts.length > 0 && (isMoving || second.isMoving) && pushEachOther(first, second)) {
            const other = isMoving ? second : first;
            if (!other.isMoving && other.invMass > 0) {
                wake(other, world);
                hasWoken = true;
            }
            for (let j = 0; j < contacts.length; j++) {
                const contact = contacts[j];
                contact.next = last;
                last = contact;
            }
        }
    }
    return hasWoken ? linkPushing(world) : last;
}

function addContact(contact) {
    const {a, b} = contact;
    const {island} = a.leader ?? b.leader;
    const other = a.leader === null ? a : b;
    island.contacts += 1;
    if (contact.isOfBall) {
        contact.next = island.firstBall;
        island.firstBall = contact;
    } else {
        contact.next = island.firstManifold;
        island.firstManifold = contact;
    }
    if (other.leader === null && other.isMoving) {
        (island.drivers ??= new Set()).add(other);
    }
}

/** Splits the awake dynamic bodies into islands. Gives the `first`, and how many `contacts` they have in all. */
export function findIslands(world) {
    const last = linkPushing(world);
    const {bodies} = world;
    let awake = null;
    for (let i = 0, count = bodies.length; i < count; i++) {
        const {motion} = bodies[i];
        if (motion.isMoving && motion.invMass > 0) {
            motion.next = awake;
            motion.leader = awake = motion;
        } else {
            motion.leader = null;
        }
    }
    for (let contact = last; contact !== null; contact = contact.next) {
        const one = contact.a.leader;
        const other = contact.b.leader;
        if (one !== null && other !== null && one !== other) {
            leaderOf(other).leader = leaderOf(one);
        }
    }
    let first = null;
    for (let motion = awake; motion !== null; motion = motion.next) {
        if (motion.leader === motion) {
            const island = (motion.island = createIsland());
            island.next = first;
            first = island;
        }
    }
    for (let motion = awake, next; motion !== null; motion = next) {
        const {island} = (motion.leader = leaderOf(motion));
        next = motion.next;
        motion.next = island.firstMotion;
        island.firstMotion = motion;
        island.bodies += 1;
    }
    let contacts = 0;
    for (let contact = last, next; contact !== null; contact = next, contacts++) {
        next = contact.next;
        addContact(contact);
    }
    return {first, contacts};
}
