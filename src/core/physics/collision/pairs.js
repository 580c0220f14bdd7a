import {SHAPE_TYPES} from 'cannon-es';
import {boxToBox} from './boxTest.js';
import {hullToHull, planeToHull} from './hullTests.js';
import {hullPatch, planePatch, spherePatch} from './patches.js';
import {hullToSphere, planeToSphere, sphereToSphere} from './sphereTests.js';

const {PLANE, TRIMESH, CONVEXPOLYHEDRON, BOX, SPHERE} = SHAPE_TYPES;
const ORDER = [PLANE, TRIMESH, CONVEXPOLYHEDRON, BOX, SPHERE];

export const NO_MANIFOLDS = [];

function methodFor(first, second) {
    if (second === SPHERE) {
        return {test: {[PLANE]: planeToSphere, [SPHERE]: sphereToSphere}[first] ?? hullToSphere, findPatch: spherePatch};
    }
    if (first === PLANE) {
        return {test: planeToHull, findPatch: planePatch};
    }
    return {test: first === BOX ? boxToBox : hullToHull, findPatch: hullPatch};
}

const isSolid = (collider) => collider.radius > 0 || collider.polytope !== null;

/** Floors and meshes are only surfaces, and two of them never meet. */
export const canMeet = (a, b) => a.body !== b.body && (a.body.canMove || b.body.canMove) && (isSolid(a) || isSolid(b));

/** Two colliders that are near each other. They are looked at again only when their `drift` since the last look could use up their `slack`. */
export function createPair(key, first, second) {
    const isInOrder = ORDER.indexOf(first.shape.type) <= ORDER.indexOf(second.shape.type);
    const a = isInOrder ? first : second;
    const b = isInOrder ? second : first;
    const {test, findPatch} = methodFor(a.shape.type, b.shape.type);
    return {a, b, slack: 0, drift: 0, manifolds: NO_MANIFOLDS, isTouching: false, key, test, findPatch, isMesh: a.shape.type === TRIMESH};
}
