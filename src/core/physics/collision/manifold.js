import {createRow} from '../solver/rows.js';
import {placeOut, turnOut} from './frames.js';

const world = {x: 0, y: 0, z: 0};

/** `ax…` and `bx…` lead from each body's centre of mass to the contact. */
const createPoint = () => ({ax: 0, ay: 0, az: 0, bx: 0, by: 0, bz: 0, row: createRow()});

/** The contact points of two colliders that share one normal, with the impulses that they carried in the last step. */
export function createManifold({a, b}) {
    // The floor has no material, so an object's own numbers hold on it.
    const first = a.body.material ?? b.body.material;
    const second = b.body.material ?? first;
    return {
        a: a.motion,
        b: b.motion,
        x: 0,
        y: 0,
        z: 0,
        count: 0,
        points: [createPoint()],
        friction: Math.sqrt(first.friction * second.friction),
        bounciness: Math.max(first.restitution, second.restitution),
        firstRow: null,
        grip: null,
        spread: 0,
        hasGrip: false,
        substep: 1,
        isImpact: false,
        isSettled: false,
        pushed: false,
    };
}

/** Sets a point from a spot in a's frame, measured when `share` of the step had passed. */
function placePoint(point, manifold, {a, b}, spot, share, lead) {
    const {x, y, z} = placeOut(a.frame, spot, world);
    const first = a.motion;
    const second = b.motion;
    const {gap} = spot;
    point.ax = x - manifold.x * gap - first.x;
    point.ay = y - manifold.y * gap - first.y;
    point.az = z - manifold.z * gap - first.z;
    point.bx = x - second.x - (second.travelX - first.travelX) * share;
    point.by = y - second.y - (second.travelY - first.travelY) * share;
    point.bz = z - second.z - (second.travelZ - first.travelZ) * share;
    point.row.gap = gap + lead;
}

function nearestPoint({points, count}, {ax, ay, az, bx, by, bz}) {
    let nearest = points[0];
    let least = Infinity;
    for (let i = 0; i < count; i++) {
        const point = points[i];
        // A sliding contact stays put on one of its two bodies.
        const onA = (point.ax - ax) * (point.ax - ax) + (point.ay - ay) * (point.ay - ay) + (point.az - az) * (point.az - az);
        const onB = (point.bx - bx) * (point.bx - bx) + (point.by - by) * (point.by - by) + (point.bz - bz) * (point.bz - bz);
        const squared = onA < onB ? onA : onB;
        if (squared < least) {
            least = squared;
            nearest = point;
        }
    }
    return nearest;
}

let sparePoints = [createPoint()];

/** Gives a manifold this step's normal and patch, both in a's frame. Each old point hands its impulse to the nearest new one. */
export function fillManifold(manifold, pair, normal, patch, {share, lead}) {
    const {points: oldPoints, count: oldCount} = manifold;
    const count = patch.length;
    turnOut(pair.a.frame, normal.x, normal.y, normal.z, world);
    manifold.x = world.x;
    manifold.y = world.y;
    manifold.z = world.z;
    manifold.count = count;
    if (count === 1 && oldCount <= 1) {
        placePoint(oldPoints[0], manifold, pair, patch[0], share, lead);
        return;
    }
    const points = sparePoints;
    for (let i = 0; i < count; i++) {
        points[i] ??= createPoint();
        points[i].row.impulse = 0;
        placePoint(points[i], manifold, pair, patch[i], share, lead);
    }
    manifold.points = points;
    for (let i = 0; i < oldCount; i++) {
        const {impulse} = oldPoints[i].row;
        if (impulse > 0) {
            nearestPoint(manifold, oldPoints[i]).row.impulse += impulse;
        }
    }
    sparePoints = oldPoints;
}
