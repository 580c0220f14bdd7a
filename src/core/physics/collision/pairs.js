import {SHAPE_TYPES} from 'cannon-es';
import {createGuess} from './axis.js';
import {boxToBox} from './boxTest.js';
import {convexTest} from './convexTest.js';
import {ballPatch, boxPatch, convexPatch, floorPatch} from './patches.js';
import {ballToBall, boxToBall, floorToBall, floorToSolid} from './plainTests.js';

const {PLANE, TRIMESH, BOX, CONVEXPOLYHEDRON, CYLINDER, SPHERE} = SHAPE_TYPES;
// The flatter of two shapes comes first, since tests try its faces first.
const RANKS = {[PLANE]: 0, [TRIMESH]: 1, [BOX]: 2, [CONVEXPOLYHEDRON]: 3, [CYLINDER]: 4, [SPHERE]: 5};
const BALL_TESTS = {[PLANE]: floorToBall, [BOX]: boxToBall, [SPHERE]: ballToBall};

const MOST_OVERLAPS = 4;

export const NO_CONTACTS = [];

/** Floors and meshes are only surfaces, and two of them never meet. Two bodies that can't push each other meet only to be reported. */
export function canMeet(a, b, reportsAll) {
    const {body: first, motion: one} = a;
    const {body: second, motion: other} = b;
    const matters = first.mass + second.mass > 0 || one.isZone || other.isZone || reportsAll;
    return matters && first !== second && !(one.isFixed && other.isFixed) && (a.solid !== null || b.solid !== null);
}

/** 300 copies in one spot would make 45,000 pairs. Each body gets clear of a few at a time, so that a step stays short. */
export const isCrowded = (first, second) => first.overlaps + second.overlaps >= MOST_OVERLAPS && first.invMass > 0 && second.invMass > 0;

/** Two colliders that are near each other. They are looked at again only when their `drift` since the last look could use up their `slack`. */
export function createPair(key, one, other) {
    const a = RANKS[one.shape.type] <= RANKS[other.shape.type] ? one : other;
    const b = a === one ? other : one;
    const isWithBall = b.shape.type === SPHERE;
    const isOfBoxes = a.shape.type === BOX && b.shape.type === BOX;
    return {
        slack: 0,
        drift: 0,
        isTouching: false,
        isPutOff: false,
        // What a mesh has near the other collider, or else the pair's one contact, kept while it is out of use.
        nearby: null,
        spare: null,
        a,
        b,
        first: a.motion,
        second: b.motion,
        contacts: NO_CONTACTS,
        key,
        test: isWithBall ? (BALL_TESTS[a.shape.type] ?? convexTest) : a.isFloor ? floorToSolid : isOfBoxes ? boxToBox : convexTest,
        findPatch: isWithBall ? ballPatch : a.isFloor ? floorPatch : isOfBoxes ? boxPatch : convexPatch,
        guess: a.turns ? createGuess() : null,
        isMesh: a.shape.type === TRIMESH,
    };
}
