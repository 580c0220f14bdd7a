import {Narrowphase} from 'cannon-es';
import {pushEachOther} from '../solver/motion.js';
import {axis} from './axis.js';
import {CONTACT_MARGIN} from './colliders.js';
import {createFrame, relateAxes, turnIn} from './frames.js';
import {createManifold, fillManifold} from './manifold.js';
import {meshManifolds} from './meshContacts.js';
import {NO_MANIFOLDS} from './pairs.js';
import {thinPatch} from './patches.js';
import {approach, patchReach, sweep} from './sweep.js';

const MOST_SPOTS = 4;
// An overlap is deep when it passes this share of the thinner body's half thickness.
const DEEP_SHARE = 0.3;
const MOST_OVERLAPS = 4;
const TOUCHING_GAP = 0.0002;
// How far touching bodies may move on the same contact points: in metres, and as a share of their thickness.
const MOST_DRIFT = 0.001;
const DRIFT_SHARE = 0.03;

const frame = createFrame();
const travel = {x: 0, y: 0, z: 0};
const centre = {x: 0, y: 0, z: 0};

function findManifolds(pair, margin) {
    const {a, b} = pair;
    const {frame: from, motion: first} = a;
    const {frame: to, motion: second} = b;
    turnIn(from, to.x - from.x, to.y - from.y, to.z - from.z, centre);
    turnIn(from, second.travelX - first.travelX, second.travelY - first.travelY, second.travelZ - first.travelZ, travel);
    frame.x = centre.x;
    frame.y = centre.y;
    frame.z = centre.z;
    if (b.polytope) {
        relateAxes(from, to, frame);
    }
    if (pair.isMesh) {
        return meshManifolds(pair, frame, travel, margin);
    }
    if (!sweep(pair.test, a, b, frame, travel, margin)) {
        pair.slack = approach.share === 0 ? axis.gap : 0;
        return NO_MANIFOLDS;
    }
    if (axis.gap < -DEEP_SHARE * (first.leeway < second.leeway ? first.leeway : second.leeway) && pushEachOther(first, second)) {
        first.overlaps += 1;
        second.overlaps += 1;
    }
    const patch = pair.findPatch(a, b, frame, patchReach(margin));
    if (patch.length === 0) {
        return NO_MANIFOLDS;
    }
    const manifolds = pair.manifolds === NO_MANIFOLDS ? [createManifold(pair)] : pair.manifolds;
    fillManifold(manifolds[0], pair, axis, thinPatch(patch, MOST_SPOTS), approach);
    return manifolds;
}

/** 300 copies in one spot make 45,000 pairs. Each body gets clear of a few at a time, so that a step stays short. */
function isCrowded({a: {motion: first}, b: {motion: second}}) {
    return first.overlaps + second.overlaps >= MOST_OVERLAPS && first.invMass > 0 && second.invMass > 0;
}

const wasPushed = (manifold) => manifold.pushed;

/** Nothing stops a body at a zone, so it touches if it gets there at any moment of the step. */
function touches({a, b, x, y, z, points, count}) {
    const passes = !pushEachOther(a, b);
    const closes = passes ? (a.travelX - b.travelX) * x + (a.travelY - b.travelY) * y + (a.travelZ - b.travelZ) * z : 0;
    for (let i = 0; i < count; i++) {
        if (points[i].row.gap < TOUCHING_GAP + (closes > 0 ? closes : 0)) {
            return true;
        }
    }
    return false;
}

/**
 * Keeps the manifolds of the broadphase's pairs up to date. The solver reads those. cannon-es is handed one contact
 * for each two bodies that begin to touch, from which it sends its `collide` event.
 */
export class SweptNarrowphase extends Narrowphase {
    getContacts(_firsts, _seconds, world, contacts, spentContacts) {
        this.contactPointPool = spentContacts;
        this.currentContactMaterial = world.defaultContactMaterial;
        const {pairs} = world.broadphase;
        for (let i = 0; i < pairs.length; i++) {
            const pair = pairs[i];
            const {a, b} = pair;
            const first = a.motion;
            const second = b.motion;
            if (!first.isMoving && !second.isMoving) {
                continue;
            }
            const margin = CONTACT_MARGIN + first.turn * a.swing + second.turn * b.swing;
            pair.drift += first.lastTravel + second.lastTravel + first.lastTurn * a.swing + second.lastTurn * b.swing;
            if (pair.drift + margin + first.travel + second.travel < pair.slack) {
                continue;
            }
            pair.drift = 0;
            pair.slack = 0;
            const bounced = !pair.isTouching && pair.manifolds.some(wasPushed);
            pair.manifolds = isCrowded(pair) ? NO_MANIFOLDS : findManifolds(pair, margin);
            if (!pair.isTouching && (bounced || pair.manifolds.some(touches)) && a.body.noteTouch(pair, true)) {
                contacts.push(this.createContactEquation(a.body, b.body, a.shape, b.shape));
            }
            if (pair.manifolds.length === 0) {
                a.body.noteTouch(pair, false);
            } else if (pair.isTouching && pushEachOther(first, second)) {
                // The solver keeps these gaps up to date, and the points hardly move.
                pair.slack = CONTACT_MARGIN + Math.min(MOST_DRIFT, DRIFT_SHARE * first.leeway, DRIFT_SHARE * second.leeway);
            }
        }
    }
}
