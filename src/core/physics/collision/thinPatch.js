const {sqrt} = Math;

// Spots within this many metres of each other's gap are level.
const LEVEL = 0.0002;
// How many metres of width a spot at the end of the reach must add, to be chosen over one that touches.
const WORTH_OF_TOUCHING = 0.05;

function farthestFrom(patch, {x, y, z}, gapCost) {
    let best = patch[0];
    for (let i = 0, count = patch.length, most = -Infinity; i < count; i++) {
        const spot = patch[i];
        const dx = spot.x - x;
        const dy = spot.y - y;
        const dz = spot.z - z;
        const worth = sqrt(dx * dx + dy * dy + dz * dz) - gapCost * spot.gap;
        if (worth > most) {
            most = worth;
            best = spot;
        }
    }
    return best;
}

function farthestAlong(patch, x, y, z, gapCost) {
    let best = patch[0];
    for (let i = 0, count = patch.length, most = -Infinity; i < count; i++) {
        const spot = patch[i];
        const worth = spot.x * x + spot.y * y + spot.z * z - gapCost * spot.gap;
        if (worth > most) {
            most = worth;
            best = spot;
        }
    }
    return best;
}

export const deepestOf = (patch) => farthestAlong(patch, 0, 0, 0, 1);

/** The spot that lies farthest to one side of a line. */
function farthestBeside(patch, from, to, {nx, ny, nz}, gapCost) {
    const x = (to.y - from.y) * nz - (to.z - from.z) * ny;
    const y = (to.z - from.z) * nx - (to.x - from.x) * nz;
    const z = (to.x - from.x) * ny - (to.y - from.y) * nx;
    const length = sqrt(x * x + y * y + z * z) || 1;
    return farthestAlong(patch, x / length, y / length, z / length, gapCost);
}

/** A few spots that stand for a patch across a normal: its two ends, its two sides, and any that is deeper than those. */
export function thinPatch(patch, normal, reach) {
    if (patch.length <= 4) {
        return patch;
    }
    const gapCost = WORTH_OF_TOUCHING / reach;
    const from = farthestFrom(patch, patch[0], gapCost);
    const to = farthestFrom(patch, from, gapCost);
    const beside = (start, end) => farthestBeside(patch, start, end, normal, gapCost / 4);
    let left = beside(from, to);
    let right = beside(to, from);
    // If the ends lie along one edge, both other corners are on the same side.
    if (left === from || left === to) {
        left = farthestFrom([from, to], right, 0) === to ? beside(to, right) : beside(right, from);
    } else if (right === from || right === to) {
        right = farthestFrom([from, to], left, 0) === to ? beside(left, to) : beside(from, left);
    }
    const deepest = deepestOf(patch);
    const isDeeper = deepest.gap + LEVEL < Math.min(from.gap, to.gap, left.gap, right.gap);
    return [from, to, left, right, isDeeper ? deepest : from].filter((spot, index, all) => all.indexOf(spot) === index);
}
