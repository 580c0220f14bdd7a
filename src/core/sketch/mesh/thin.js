// Each further knot in a run is checked against all before it, so runs are kept short.
const LONGEST_RUN = 10;

function isStraight(knots, first, last, toleranceSquared) {
    const from = knots[first];
    const to = knots[last];
    for (let index = last - 1; index > first; index--) {
        const knot = knots[index];
        const share = (knot.along - from.along) / (to.along - from.along);
        const x = from.x + (to.x - from.x) * share - knot.x;
        const y = from.y + (to.y - from.y) * share - knot.y;
        const z = from.z + (to.z - from.z) * share - knot.z;
        const radius = from.radius + (to.radius - from.radius) * share - knot.radius;
        if (x * x + y * y + z * z + radius * radius > toleranceSquared) {
            return false;
        }
    }
    // A line that has come back to the same place would have no direction.
    return from.x !== to.x || from.y !== to.y || from.z !== to.z;
}

/** The knots (`{x, y, z, radius, along}`) that a line needs for its surface to stay within about `tolerance` of where it is. */
export function thinned(knots, tolerance) {
    const kept = knots.slice(0, 1);
    for (let anchor = 0, index = 1, count = knots.length; index < count; index++) {
        if (index === count - 1 || index - anchor === LONGEST_RUN || !isStraight(knots, anchor, index + 1, tolerance * tolerance)) {
            kept[kept.length] = knots[index];
            anchor = index;
        }
    }
    return kept;
}
