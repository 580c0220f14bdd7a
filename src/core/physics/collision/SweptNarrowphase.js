import {Body, Narrowphase} from 'cannon-es';
import {createBallContact} from '../solver/ballContacts.js';
import {pushEachOther} from '../solver/motion.js';
import {axis} from './axis.js';
import {withCentreGuard} from './centreGuard.js';
import {CONTACT_MARGIN} from './colliders.js';
import {createFrame, relateAxes, turnIn, turnOut} from './frames.js';
import {clearManifold, createManifold, fillManifold} from './manifold.js';
import {meshManifolds} from './meshContacts.js';
import {NO_CONTACTS, isCrowded} from './pairs.js';
import {approach, patchReach, sweep} from './sweep.js';
import {thinPatch} from './thinPatch.js';
import {noteTouch} from './touches.js';

// An overlap is deep when it passes this share of the thinner body's half thickness.
const DEEP_SHARE = 0.3;
const TOUCHING_GAP = 0.0002;
// How far touching bodies may move on the same contact points: in metres, and as a share of their thickness.
const MOST_DRIFT = 0.001;
const DRIFT_SHARE = 0.03;

const frame = createFrame();
const travel = {x: 0, y: 0, z: 0};
const turned = {x: 0, y: 0, z: 0};

/** Sets `frame` and `travel` to b's pose and movement as a sees them. */
function relate({a, b, first, second}) {
    const from = a.frame;
    const to = b.frame;
    let x = to.px - from.px;
    let y = to.py - from.py;
    let z = to.pz - from.pz;
    travel.x = second.travelX - first.travelX;
    travel.y = second.travelY - first.travelY;
    travel.z = second.travelZ - first.travelZ;
    if (a.turns) {
        ({x, y, z} = turnIn(from, x, y, z, turned));
        turnIn(from, travel.x, travel.y, travel.z, travel);
    }
    frame.px = x;
    frame.py = y;
    frame.pz = z;
    if (b.turns) {
        relateAxes(from, to, frame);
    }
}

function ballContactOf(pair) {
    const contacts = (pair.spare ??= [createBallContact(pair)]);
    const contact = contacts[0];
    let {nx: x, ny: y, nz: z} = axis;
    if (pair.a.turns) {
        ({x, y, z} = turnOut(pair.a.frame, x, y, z, turned));
    }
    if (pair.contacts !== contacts) {
        contact.impulse = contact.gripX = contact.gripY = contact.gripZ = 0;
    }
    contact.nx = x;
    contact.ny = y;
    contact.nz = z;
    contact.gap = axis.gap + approach.lead;
    return contacts;
}

function manifoldOf(pair, margin) {
    const reach = patchReach(margin);
    const patch = pair.findPatch(pair.a.solid, pair.b.solid, frame, reach);
    if (patch.length === 0) {
        return NO_CONTACTS;
    }
    // A ball's contact gives way to a manifold when what it lies on first moves.
    if (pair.spare === null || pair.spare[0].isOfBall) {
        pair.spare = [createManifold(pair)];
    } else if (pair.contacts === NO_CONTACTS) {
        clearManifold(pair.spare[0]);
    }
    fillManifold(pair.spare[0], pair, axis, withCentreGuard(thinPatch(patch, axis, reach), pair, frame, travel), approach);
    return pair.spare;
}

function findContacts(pair, margin, drift) {
    const {first, second} = pair;
    relate(pair);
    if (pair.isMesh) {
        return meshManifolds(pair, frame, travel, margin, drift);
    }
    if (!sweep(pair.test, pair.a.solid, pair.b.solid, frame, travel, margin, pair.guess)) {
        pair.slack = approach.share === 0 ? axis.gap : 0;
        return NO_CONTACTS;
    }
    if (axis.gap < -DEEP_SHARE * (first.leeway < second.leeway ? first.leeway : second.leeway) && pushEachOther(first, second)) {
        first.overlaps += 1;
        second.overlaps += 1;
    }
    return second.ballRadius > 0 && (first.ballRadius > 0 || first.isFixed) ? ballContactOf(pair) : manifoldOf(pair, margin);
}

function wasPushed(contacts) {
    for (let i = 0; i < contacts.length; i++) {
        if (contacts[i].pushed) {
            return true;
        }
    }
    return false;
}

/** Nothing stops a body at a zone, so it touches if it gets there at any moment of the step. */
function touches({first, second, contacts}) {
    const passes = !pushEachOther(first, second);
    for (let i = 0; i < contacts.length; i++) {
        const {nx, ny, nz, gap} = contacts[i];
        const closes = passes ? (first.travelX - second.travelX) * nx + (first.travelY - second.travelY) * ny + (first.travelZ - second.travelZ) * nz : 0;
        if (gap < TOUCHING_GAP + (closes > 0 ? closes : 0)) {
            return true;
        }
    }
    return false;
}

/** Finds a pair's contacts afresh. Returns true if its bodies have begun to touch. */
function refresh(pair, margin, drift) {
    const {first, second, isTouching, contacts: old} = pair;
    const bounced = !isTouching && old !== NO_CONTACTS && wasPushed(old);
    pair.drift = pair.slack = 0;
    if (isCrowded(first, second)) {
        pair.isPutOff = pair.a.hasNewBounds = true;
    }
    const contacts = (pair.contacts = pair.isPutOff ? NO_CONTACTS : findContacts(pair, margin, drift));
    const isNew = (bounced || (!isTouching && contacts !== NO_CONTACTS && touches(pair))) && noteTouch(pair, true);
    if (pair.isTouching && contacts === NO_CONTACTS) {
        noteTouch(pair, false);
    } else if (pair.isTouching && pushEachOther(first, second)) {
        // The solver keeps these gaps up to date, and the points hardly move.
        const allowed = DRIFT_SHARE * (first.leeway < second.leeway ? first.leeway : second.leeway);
        pair.slack = CONTACT_MARGIN + (allowed < MOST_DRIFT ? allowed : MOST_DRIFT);
    }
    return isNew;
}

const isHeard = ({body}) => body.hasAnyEventListener(Body.COLLIDE_EVENT_NAME);

/**
 * Keeps the contacts of the broadphase's pairs up to date. The solver reads those. cannon-es is handed one equation
 * for each two bodies that begin to touch, from which it sends its `collide` event.
 */
export class SweptNarrowphase extends Narrowphase {
    getContacts(_firsts, _seconds, world, equations, spentEquations) {
        this.contactPointPool = spentEquations;
        this.currentContactMaterial = world.defaultContactMaterial;
        const {pairs} = world.broadphase;
        for (let i = 0, count = pairs.length; i < count; i++) {
            const pair = pairs[i];
            const {first, second} = pair;
            if (first.isMoving || second.isMoving) {
                const {a, b} = pair;
                const firstSwing = a.swing;
                const secondSwing = b.swing;
                const margin = CONTACT_MARGIN + first.turn * firstSwing + second.turn * secondSwing;
                const drift = pair.drift + first.lastTravel + second.lastTravel + first.lastTurn * firstSwing + second.lastTurn * secondSwing;
                if (drift + margin + first.travel + second.travel < pair.slack) {
                    pair.drift = drift;
                } else if (refresh(pair, margin, drift) && (isHeard(a) || isHeard(b))) {
                    equations.push(this.createContactEquation(a.body, b.body, a.shape, b.shape));
                }
            }
        }
    }
}
