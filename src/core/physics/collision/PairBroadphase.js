import {Broadphase} from 'cannon-es';
import {placeCollider} from './colliders.js';
import {NO_CONTACTS, canMeet, createPair, isCrowded} from './pairs.js';
import {noteTouch} from './touches.js';

const isOver = ({a, b, isPutOff}) => isPutOff || a.minX > b.maxX || b.minX > a.maxX || a.minY > b.maxY || b.minY > a.maxY || a.minZ > b.maxZ || b.minZ > a.maxZ;

/** Sorts colliders along x, and links each to the `next`, and to the next with new bounds. */
function lineUp(colliders) {
    const count = colliders.length;
    // An insertion sort: the list is nearly in order already, and ties must fall the same way on every engine.
    for (let i = 1; i < count; i++) {
        const collider = colliders[i];
        const {minX} = collider;
        let j = i;
        for (; j > 0 && colliders[j - 1].minX > minX; j--) {
            colliders[j] = colliders[j - 1];
        }
        if (j < i) {
            colliders[j] = collider;
        }
    }
    for (let i = count - 1, next = null, nextNew = null; i >= 0; i--) {
        const collider = colliders[i];
        collider.next = next;
        collider.nextNew = nextNew;
        next = collider;
        nextNew = collider.hasNewBounds ? collider : nextNew;
    }
}

/** Counts two colliders as overlapping if their centres alone show it. */
function countIfNested({frame: from, motion: first}, {frame: to, motion: second}) {
    const x = to.px - from.px;
    const y = to.py - from.py;
    const z = to.pz - from.pz;
    if (x * x + y * y + z * z < 2 * first.leeway * second.leeway && first.invMass > 0 && second.invMass > 0) {
        first.overlaps += 1;
        second.overlaps += 1;
    }
}

/** Sweep and prune over single shapes. Its `pairs` last from step to step, and the narrowphase reads them from here. */
export class PairBroadphase extends Broadphase {
    /** With `reportsAll`, two bodies of which neither is dynamic are paired too. */
    constructor(reportsAll) {
        super();
        this.reportsAll = reportsAll;
        this.colliders = [];
        this.pairs = [];
        this.keys = new Set();
        this.nextId = 0;
        this.hasLeavers = false;
    }

    setWorld(world) {
        world.addEventListener('addBody', ({body}) => {
            body.colliders.forEach((collider) => this.colliders.push(Object.assign(collider, {id: this.nextId++, hasNewBounds: true})));
        });
        world.addEventListener('removeBody', () => (this.hasLeavers = true));
    }

    /** Wakes whatever rested on or against the bodies that have jumped or vanished, and forgets the latter. */
    seeOffLeavers() {
        const isGone = ({body}) => body.world === null;
        const hasLeft = (collider) => collider.body.wasPlaced || isGone(collider);
        this.dropPairs(({a, b, contacts}) => {
            if (contacts !== NO_CONTACTS && (hasLeft(a) || hasLeft(b))) {
                a.body.wakeUp();
                b.body.wakeUp();
            }
            return isGone(a) || isGone(b);
        });
        this.colliders = this.colliders.filter((collider) => !isGone(collider));
        this.hasLeavers = false;
    }

    collisionPairs({bodies, gravity, dt}) {
        const count = bodies.length;
        let changed = false;
        if (this.hasLeavers) {
            this.seeOffLeavers();
        }
        for (let i = 0; i < count; i++) {
            const body = bodies[i];
            if (body.beginStep(dt, gravity)) {
                const {colliders} = body;
                for (let j = 0; j < colliders.length; j++) {
                    changed = placeCollider(colliders[j]) || changed;
                }
            }
        }
        if (changed) {
            this.dropPairs(isOver);
            this.addPairs();
        }
        for (let i = 0; i < count; i++) {
            bodies[i].motion.overlaps = 0;
        }
    }

    dropPairs(shouldDrop) {
        const {pairs, keys} = this;
        let kept = 0;
        for (let i = 0, count = pairs.length; i < count; i++) {
            const pair = pairs[i];
            if (shouldDrop(pair)) {
                keys.delete(pair.key);
                noteTouch(pair, false);
            } else {
                pairs[kept++] = pair;
            }
        }
        pairs.length = kept;
    }

    addPairs() {
        const {colliders, pairs, keys, reportsAll} = this;
        lineUp(colliders);
        for (let a = colliders[0]; a !== null; a = a.next) {
            const {id, motion, maxX, minY, maxY, minZ, maxZ, hasNewBounds} = a;
            a.hasNewBounds = false;
            for (let b = hasNewBounds ? a.next : a.nextNew; b !== null && b.minX <= maxX; b = hasNewBounds ? b.next : b.nextNew) {
                if (b.minZ > maxZ || minZ > b.maxZ || b.minY > maxY || minY > b.maxY) {
                    continue;
                }
                if (isCrowded(motion, b.motion)) {
                    a.hasNewBounds = true;
                    continue;
                }
                const key = id < b.id ? id * 0x4000000 + b.id : b.id * 0x4000000 + id;
                if (!keys.has(key) && canMeet(a, b, reportsAll)) {
                    keys.add(key);
                    pairs[pairs.length] = createPair(key, a, b);
                    countIfNested(a, b);
                }
            }
        }
    }
}
