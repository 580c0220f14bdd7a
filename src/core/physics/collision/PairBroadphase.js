import {Broadphase} from 'cannon-es';
import {CONTACT_MARGIN, measureBounds, placeCollider} from './colliders.js';
import {canMeet, createPair} from './pairs.js';

// Bounds are roomier than needed, so that a body that barely moves keeps them, and its pairs, for many steps.
const ROOM = 0.01;

const min = {x: 0, y: 0, z: 0};
const max = {x: 0, y: 0, z: 0};

/** Makes a collider's bounds hold all of its movement in this step. Returns whether they changed. */
function fitBounds(collider) {
    const {travelX, travelY, travelZ, turn} = collider.motion;
    const pad = CONTACT_MARGIN / 2 + (turn < 1 ? turn : 1) * collider.swing;
    measureBounds(collider, collider.frame, min, max);
    const minX = min.x - pad + (travelX < 0 ? travelX : 0);
    const minY = min.y - pad + (travelY < 0 ? travelY : 0);
    const minZ = min.z - pad + (travelZ < 0 ? travelZ : 0);
    const maxX = max.x + pad + (travelX > 0 ? travelX : 0);
    const maxY = max.y + pad + (travelY > 0 ? travelY : 0);
    const maxZ = max.z + pad + (travelZ > 0 ? travelZ : 0);
    const fits = minX > collider.minX && minY > collider.minY && minZ > collider.minZ && maxX < collider.maxX && maxY < collider.maxY && maxZ < collider.maxZ;
    if (!fits || collider.hasNewBounds) {
        collider.minX = minX - ROOM;
        collider.minY = minY - ROOM;
        collider.minZ = minZ - ROOM;
        collider.maxX = maxX + ROOM;
        collider.maxY = maxY + ROOM;
        collider.maxZ = maxZ + ROOM;
        collider.hasNewBounds = true;
    }
    return collider.hasNewBounds;
}

const overlap = (a, b) => a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY && a.minZ <= b.maxZ && b.minZ <= a.maxZ;

/** An insertion sort: the list is nearly in order already, and ties must fall the same way on every engine. */
function sortAlongX(colliders) {
    for (let i = 1; i < colliders.length; i++) {
        const collider = colliders[i];
        let j = i;
        for (; j > 0 && colliders[j - 1].minX > collider.minX; j--) {
            colliders[j] = colliders[j - 1];
        }
        colliders[j] = collider;
    }
}

/** Sweep and prune over single shapes. Its `pairs` last from step to step, and the narrowphase reads them from here. */
export class PairBroadphase extends Broadphase {
    constructor() {
        super();
        this.colliders = [];
        this.pairs = [];
        this.keys = new Set();
        this.nextId = 0;
    }

    setWorld(world) {
        world.addEventListener('addBody', ({body}) => {
            body.colliders.forEach((collider) => this.colliders.push(Object.assign(collider, {id: this.nextId++, hasNewBounds: true})));
        });
        world.addEventListener('removeBody', ({body}) => {
            this.wakeAround(body);
            this.colliders = this.colliders.filter((collider) => collider.body !== body);
            this.dropPairs(({a, b}) => a.body === body || b.body === body);
        });
    }

    /** Wakes whatever rests on or against a body that is about to jump or vanish. */
    wakeAround(body) {
        this.pairs.forEach(({a, b, manifolds}) => {
            if (manifolds.length > 0 && (a.body === body || b.body === body)) {
                a.body.wakeUp();
                b.body.wakeUp();
            }
        });
    }

    collisionPairs({bodies, gravity, dt}) {
        let changed = false;
        for (let i = 0; i < bodies.length; i++) {
            const body = bodies[i];
            if (body.beginStep(dt, gravity)) {
                const {colliders} = body;
                for (let j = 0; j < colliders.length; j++) {
                    placeCollider(colliders[j]);
                    changed = fitBounds(colliders[j]) || changed;
                }
            }
        }
        if (changed) {
            this.dropPairs(({a, b}) => (a.hasNewBounds || b.hasNewBounds) && !overlap(a, b));
            this.addPairs();
        }
    }

    dropPairs(shouldDrop) {
        const {pairs, keys} = this;
        let kept = 0;
        for (let i = 0; i < pairs.length; i++) {
            const pair = pairs[i];
            if (shouldDrop(pair)) {
                keys.delete(pair.key);
                pair.a.body.noteTouch(pair, false);
            } else {
                pairs[kept++] = pair;
            }
        }
        pairs.length = kept;
    }

    addPairs() {
        const {colliders, pairs, keys} = this;
        const count = colliders.length;
        sortAlongX(colliders);
        for (let i = 0; i < count; i++) {
            const a = colliders[i];
            const {maxX, minY, maxY, minZ, maxZ, hasNewBounds} = a;
            for (let j = i + 1; j < count; j++) {
                const b = colliders[j];
                if (b.minX > maxX) {
                    break;
                }
                if (b.minZ <= maxZ && minZ <= b.maxZ && b.minY <= maxY && minY <= b.maxY && (hasNewBounds || b.hasNewBounds)) {
                    const key = a.id < b.id ? a.id * 0x4000000 + b.id : b.id * 0x4000000 + a.id;
                    if (!keys.has(key) && canMeet(a, b)) {
                        keys.add(key);
                        pairs.push(createPair(key, a, b));
                    }
                }
            }
            a.hasNewBounds = false;
        }
    }
}
