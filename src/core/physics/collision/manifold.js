import {bouncinessBetween, frictionBetween} from '../solver/motion.js';
import {createRow} from '../solver/rows.js';
import {placeOut, turnOut} from './frames.js';

const world = {x: 0, y: 0, z: 0};

/** `ax…` and `bx…` lead from each body's centre of mass to the contact. */
const createPoint = () => ({ax: 0, ay: 0, az: 0, bx: 0, by: 0, bz: 0, row: createRow()});

/** The contact points of two colliders that share one normal, with the impulses that they carried in the last step. */
export function createManifold({first, second}) {
    return {
        isOfBall: false,
        next: null,
        nx: 0,
        ny: 0,
        nz: 0,
        // The least of its points' gaps, when they were found.
        gap: 0,
        count: 0,
        firstRow: null,
        grip: null,
        spread: 0,
        hasGrip: false,
        // The inverse masses for which its rows were aimed.
        onA: -1,
        onB: -1,
        substep: 1,
        isSettled: false,
        pushed: false,
        a: first,
        b: second,
        points: [createPoint()],
        friction: frictionBetween(first, second),
        bounciness: bouncinessBetween(first, second),
    };
}

/** Forgets a manifold's impulses. */
export function clearManifold(manifold) {
    manifold.count = manifold.points[0].row.impulse = 0;
}

/** How far a body's `lead` has turned the end of an arm along a manifold's normal. */
function ledAlong({nx, ny, nz}, {lead, wx, wy, wz}, x, y, z) {
    return lead * (nx * (wy * z - wz * y) + ny * (wz * x - wx * z) + nz * (wx * y - wy * x));
}

/** Sets a point from a spot in a's frame, measured when `share` of the step had passed. */
function placePoint(point, manifold, {a, first, second}, spot, share, lead) {
    const {x, y, z} = placeOut(a.frame, spot, world);
    let {gap} = spot;
    const ax = (point.ax = x - manifold.nx * gap - first.px);
    const ay = (point.ay = y - manifold.ny * gap - first.py);
    const az = (point.az = z - manifold.nz * gap - first.pz);
    const bx = (point.bx = x - second.px - (second.travelX - first.travelX) * share);
    const by = (point.by = y - second.py - (second.travelY - first.travelY) * share);
    const bz = (point.bz = z - second.pz - (second.travelZ - first.travelZ) * share);
    gap += lead + (first.lead > 0 ? ledAlong(manifold, first, ax, ay, az) : 0) - (second.lead > 0 ? ledAlong(manifold, second, bx, by, bz) : 0);
    point.row.gap = gap;
    manifold.gap = gap < manifold.gap ? gap : manifold.gap;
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
    turnOut(pair.a.frame, normal.nx, normal.ny, normal.nz, world);
    manifold.nx = world.x;
    manifold.ny = world.y;
    manifold.nz = world.z;
    manifold.count = count;
    manifold.gap = Infinity;
    manifold.onA = -1;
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
