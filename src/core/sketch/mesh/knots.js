const SAME_PLACE = 0.00005;
const PROFILE_STEPS = 16;

/**
 * A point of a stroke's line, with the way it faces, its distance `along` the line, and the unit direction
 * (`dx`, `dy`, `dz`) in which the line arrives. Hermes reads plain fields much faster than arrays.
 * @typedef {{x, y, z, radius, nx, ny, nz, along, dx, dy, dz}} Knot
 */

function distinctKnots({positions, widths, normals}, fullRadius, only) {
    const {sqrt} = Math;
    const knots = [];
    let last = null;
    for (let next = 0, count = (only ?? widths).length, kept = 0; next < count; next++) {
        const index = only ? only[next] : next;
        const at = 3 * index;
        const knot = {x: 0, y: 0, z: 0, radius: 0, nx: 0, ny: 0, nz: 0, along: 0, dx: 0, dy: 0, dz: 0};
        knot.x = positions[at];
        knot.y = positions[at + 1];
        knot.z = positions[at + 2];
        knot.radius = widths[index] * fullRadius;
        if (normals) {
            knot.nx = normals[at];
            knot.ny = normals[at + 1];
            knot.nz = normals[at + 2];
        }
        if (last) {
            const dx = knot.x - last.x;
            const dy = knot.y - last.y;
            const dz = knot.z - last.z;
            const step = sqrt(dx * dx + dy * dy + dz * dz);
            if (step < SAME_PLACE) {
                continue;
            }
            knot.along = last.along + step;
            knot.dx = dx / step;
            knot.dy = dy / step;
            knot.dz = dz / step;
        }
        knots[kept++] = last = knot;
    }
    return knots;
}

/** The knot at a share of the way from one knot to the next. */
function knotBetween(from, to, share) {
    return {
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
        z: from.z + (to.z - from.z) * share,
        radius: from.radius + (to.radius - from.radius) * share,
        nx: to.nx,
        ny: to.ny,
        nz: to.nz,
        along: from.along + (to.along - from.along) * share,
        dx: to.dx,
        dy: to.dy,
        dz: to.dz,
    };
}

/** Knots at even steps along a line, from its start. */
export function knotsEvery(knots, gap) {
    const spots = [knots[0]];
    for (let index = 1; index < knots.length; index++) {
        const from = knots[index - 1];
        const to = knots[index];
        while (spots.length * gap <= to.along) {
            spots[spots.length] = knotBetween(from, to, (spots.length * gap - from.along) / (to.along - from.along));
        }
    }
    return spots;
}

function withProfile(knots, profile, size) {
    const length = knots[knots.length - 1].along;
    const shaped = [knots[0]];
    for (let index = 1; index < knots.length; index++) {
        // Even a line of two points needs enough knots to show the profile's curve.
        const steps = Math.ceil(((knots[index].along - knots[index - 1].along) / length) * PROFILE_STEPS);
        for (let step = 1; step < steps; step++) {
            shaped.push(knotBetween(knots[index - 1], knots[index], step / steps));
        }
        shaped[shaped.length] = knots[index];
    }
    // A stroke grows out of its dot, and takes on the profile as it gets longer than it is wide.
    const strength = Math.min(1, length / size / 2);
    shaped.forEach((knot) => (knot.radius *= 1 + (profile(knot.along / length, length / size) - 1) * strength));
    return shaped;
}

/** @returns {Knot[]} a path, or `only` the points with these numbers, without repeats and with the brush's widths */
export function knotsOf(path, brush, size, only) {
    const knots = distinctKnots(brush.faces ? path : {...path, normals: null}, size / 2, only);
    return brush.profile && knots.length > 1 ? withProfile(knots, brush.profile, size) : knots;
}
