import {Box3} from 'three';
import {WEDGED_DEPTH} from '../solver/pressing.js';
import {GRAZE, axis, createGuess} from './axis.js';
import {findCentreGuard, worksAgainst} from './centreGuard.js';
import {turnIn, turnOut} from './frames.js';
import {createManifold, fillManifold} from './manifold.js';
import {NO_CONTACTS} from './pairs.js';
import {approach, patchReach, sweep} from './sweep.js';
import {deepestOf, thinPatch} from './thinPatch.js';

const SAME_NORMAL = 0.999;
const MOST_MANIFOLDS = 8;
// A body that was put inside a thicket gets clear of a few pieces at a time.
const MOST_TANGLES = 3;
// Pieces are fetched from this much farther around, in metres, so that the list lasts for some steps.
const ROOM = 0.02;
const AT_START = {share: 0, lead: 0};

const region = new Box3();
const arrival = new Box3();
const turned = {x: 0, y: 0, z: 0};

/** How far along a direction a solid, posed by `frame`, begins. */
function lowestAlong(solid, frame, nx, ny, nz) {
    const {x, y, z} = turnIn(frame, -nx, -ny, -nz, turned);
    const tip = solid.farthest(x, y, z);
    return frame.px * nx + frame.py * ny + frame.pz * nz - tip.x * x - tip.y * y - tip.z * z - solid.padding;
}

/** The pieces around b's way in this step, as `{solid, bounds, guess, slack}`. A piece is at least `slack` away. */
function piecesNear(pair, frame, travel, margin) {
    const {solid} = pair.b;
    region.min.set(lowestAlong(solid, frame, 1, 0, 0), lowestAlong(solid, frame, 0, 1, 0), lowestAlong(solid, frame, 0, 0, 1));
    region.max.set(-lowestAlong(solid, frame, -1, 0, 0), -lowestAlong(solid, frame, 0, -1, 0), -lowestAlong(solid, frame, 0, 0, -1));
    region.union(arrival.copy(region).translate(travel)).expandByScalar(margin);
    if (!pair.nearby?.region.containsBox(region)) {
        const known = new Map();
        pair.nearby?.pieces.forEach((piece) => known.set(piece.solid, piece));
        const roomy = region.clone().expandByScalar(ROOM);
        const follow = ({solid: own, bounds}) => known.get(own) ?? {solid: own, bounds, guess: createGuess(), slack: 0};
        pair.nearby = {region: roomy, pieces: pair.a.shape.piecesIn(roomy).map(follow)};
    }
    return pair.nearby.pieces;
}

/** Whether a spot within `spacing` of all of a piece already holds b off as firmly as the piece could. On a fine mesh that spares most of them. */
function isCovered({solid, bounds: {min, max}}, groups, spacing) {
    const {x: minX, y: minY, z: minZ} = min;
    const {x: maxX, y: maxY, z: maxZ} = max;
    for (let i = groups.length - 1, last = groups.length - MOST_MANIFOLDS; i >= 0 && i >= last; i--) {
        const {nx, ny, nz, lowest, gap, patch} = groups[i];
        const tip = solid.farthest(nx, ny, nz);
        const leastGap = lowest - tip.x * nx - tip.y * ny - tip.z * nz - solid.padding + GRAZE / 2;
        for (let j = leastGap > gap ? patch.length - 1 : -1; j >= 0; j--) {
            const spot = patch[j];
            const {x, y, z} = spot;
            if (
                spot.gap < leastGap &&
                maxX - x < spacing &&
                x - minX < spacing &&
                maxZ - z < spacing &&
                z - minZ < spacing &&
                maxY - y < spacing &&
                y - minY < spacing
            ) {
                return true;
            }
        }
    }
    return false;
}

function groupFacing(groups, nx, ny, nz) {
    for (let i = groups.length - 1; i >= 0; i--) {
        const group = groups[i];
        if (group.nx * nx + group.ny * ny + group.nz * nz > SAME_NORMAL) {
            return group;
        }
    }
    return (groups[groups.length] = {nx, ny, nz, gap: Infinity, lowest: 0, patch: []});
}

/** Pools a patch with the others that face the way of `axis`. A group takes the normal of its deepest spot. */
function pool(groups, patch, solid, frame, travel) {
    const {nx, ny, nz} = axis;
    const {share, lead} = approach;
    const group = groupFacing(groups, nx, ny, nz);
    let {gap} = group;
    for (let i = 0, size = group.patch.length; i < patch.length; i++) {
        // Each piece is met at its own moment, so spots are taken back to the start of the step.
        const spot = (group.patch[size++] = patch[i]);
        spot.x -= travel.x * share;
        spot.y -= travel.y * share;
        spot.z -= travel.z * share;
        spot.gap += lead;
        gap = spot.gap < gap ? spot.gap : gap;
    }
    if (gap < group.gap) {
        group.gap = gap;
        group.lowest = lowestAlong(solid, frame, (group.nx = nx), (group.ny = ny), (group.nz = nz));
    }
}

/** Sweeps b against each nearby piece, and gives the patches in groups that face one way. */
function gatherPatches(pair, frame, travel, margin, drift) {
    const {b, first, second, test, findPatch} = pair;
    const {px, py, pz} = frame;
    const pieces = piecesNear(pair, frame, travel, margin);
    const reach = margin + first.travel + second.travel;
    // A ball can't tip, so one spot speaks for all that is behind it.
    const spacing = b.turns ? Math.max(second.leeway / 2, b.radius / 8) : Infinity;
    const groups = [];
    const guard = b.turns ? findCentreGuard(pieces, pair, frame, travel) : null;
    for (let i = 0, neighbour = null, tangles = 0; i < pieces.length; i++) {
        const piece = pieces[i];
        if ((piece.slack -= drift) > reach || tangles >= MOST_TANGLES || !region.intersectsBox(piece.bounds) || isCovered(piece, groups, spacing)) {
            continue;
        }
        const {solid, guess} = piece;
        if (!guess.isFound && neighbour) {
            guess.nx = neighbour.nx;
            guess.ny = neighbour.ny;
            guess.nz = neighbour.nz;
        }
        const patch = sweep(test, solid, b.solid, frame, travel, margin, guess) && findPatch(solid, b.solid, frame, patchReach(margin));
        piece.slack = approach.share === 0 ? axis.gap : 0;
        neighbour = guess;
        tangles += axis.gap < -WEDGED_DEPTH ? 1 : 0;
        frame.px = px;
        frame.py = py;
        frame.pz = pz;
        if (patch && !(guard && worksAgainst(guard, solid, axis))) {
            pool(groups, patch, b.solid, frame, travel);
        }
    }
    return groups
        .sort((one, other) => one.gap - other.gap || one.nx - other.nx || one.nz - other.nz)
        .slice(0, MOST_MANIFOLDS)
        .concat(guard ?? []);
}

/** The manifolds of a convex collider against a shape of many pieces. `drift` is how far they can have moved since the last look. */
export function meshManifolds(pair, frame, travel, margin, drift) {
    const unclaimed = pair.contacts.slice();
    const manifolds = gatherPatches(pair, frame, travel, margin, drift).map((group) => {
        const {x, y, z} = turnOut(pair.a.frame, group.nx, group.ny, group.nz, turned);
        const index = unclaimed.findIndex(({nx, ny, nz}) => nx * x + ny * y + nz * z > SAME_NORMAL);
        const manifold = index < 0 ? createManifold(pair) : unclaimed.splice(index, 1)[0];
        fillManifold(
            manifold,
            pair,
            group,
            pair.b.turns ? thinPatch(group.patch, group, margin + pair.first.travel + pair.second.travel) : [deepestOf(group.patch)],
            AT_START,
        );
        return manifold;
    });
    return manifolds.length > 0 ? manifolds : NO_CONTACTS;
}
