import {Box3} from 'three';
import {axis} from './axis.js';
import {measureBounds} from './colliders.js';
import {turnOut} from './frames.js';
import {createManifold, fillManifold} from './manifold.js';
import {thinPatch} from './patches.js';
import {approach, patchReach, sweep} from './sweep.js';

const SAME_NORMAL = 0.999;
const MOST_MANIFOLDS = 8;
const MOST_SPOTS = 6;

const region = new Box3();
const arrival = new Box3();
const turned = {x: 0, y: 0, z: 0};
const alignment = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

/** Sweeps b against each nearby triangle, and pools the patches that face the same way. */
function gatherPatches({a, b, test, findPatch}, frame, travel, margin) {
    const {x, y, z} = frame;
    const groups = [];
    measureBounds(b, frame, region.min, region.max);
    region.union(arrival.copy(region).translate(travel)).expandByScalar(margin);
    a.shape.eachTriangleIn(region, (triangle) => {
        frame.x = x;
        frame.y = y;
        frame.z = z;
        const patch = sweep(test, triangle, b, frame, travel, margin) ? findPatch(triangle, b, frame, patchReach(margin)) : [];
        if (patch.length === 0) {
            return;
        }
        let group = groups.find((other) => alignment(other, axis) > SAME_NORMAL);
        if (!group) {
            group = {x: 0, y: 0, z: 0, gap: Infinity, patch: []};
            groups.push(group);
        }
        const {share, lead} = approach;
        patch.forEach((met) => {
            // Each triangle is met at its own moment, so spots are taken back to the start of the step.
            const spot = {x: met.x - travel.x * share, y: met.y - travel.y * share, z: met.z - travel.z * share, gap: met.gap + lead};
            group.patch.push(spot);
            if (spot.gap < group.gap) {
                Object.assign(group, {x: axis.x, y: axis.y, z: axis.z, gap: spot.gap});
            }
        });
    });
    return groups.sort((first, second) => first.gap - second.gap || first.x - second.x || first.z - second.z).slice(0, MOST_MANIFOLDS);
}

const AT_START = {share: 0, lead: 0};

/** The manifolds of a convex collider against a triangle mesh. */
export function meshManifolds(pair, frame, travel, margin) {
    const unclaimed = pair.manifolds.slice();
    return gatherPatches(pair, frame, travel, margin).map((group) => {
        turnOut(pair.a.frame, group.x, group.y, group.z, turned);
        const index = unclaimed.findIndex((old) => alignment(old, turned) > SAME_NORMAL);
        const manifold = index < 0 ? createManifold(pair) : unclaimed.splice(index, 1)[0];
        fillManifold(manifold, pair, group, thinPatch(group.patch, pair.b.polytope ? MOST_SPOTS : 1), AT_START);
        return manifold;
    });
}
