/**
 * A convex solid, as contact finding sees it. Directions are unit vectors in the solid's own frame.
 * @typedef {object} Solid
 * @property {(x, y, z) => object} farthest its outermost point in a direction, less `padding`; good until the next call
 * @property {number} padding a layer of even thickness around it, such as all of a ball
 * @property {Face[]} faces its flat sides
 * @property {(x, y, z) => ?Face} faceToward the one that looks most that way
 * @property {(x, y, z) => object[]} cornersToward the outline of what would touch a wall there: a face, a line or a point
 * @property {(x, y, z) => object[]} lineToward the ends of the edge that lies flattest against that wall
 */

/**
 * An outward normal with its `offset`, and the `sides`: the planes that fence it in.
 * @typedef {{x, y, z, offset, corners: object[], sides: object[]}} Face
 */

function planeThrough(point, x, y, z) {
    const length = Math.sqrt(x * x + y * y + z * z) || 1;
    return {x: x / length, y: y / length, z: z / length, offset: (point.x * x + point.y * y + point.z * z) / length, corners: null, sides: null};
}

/** `corners` run anticlockwise, seen from outside. */
export function createFace(corners) {
    const count = corners.length;
    let x = 0;
    let y = 0;
    let z = 0;
    for (let i = 0; i < count; i++) {
        const from = corners[i];
        const to = corners[(i + 1) % count];
        x += (from.y - to.y) * (from.z + to.z);
        y += (from.z - to.z) * (from.x + to.x);
        z += (from.x - to.x) * (from.y + to.y);
    }
    const face = planeThrough(corners[0], x, y, z);
    face.corners = corners;
    face.sides = corners.map((from, index) => {
        const to = corners[(index + 1) % count];
        const ex = to.x - from.x;
        const ey = to.y - from.y;
        const ez = to.z - from.z;
        return planeThrough(from, ey * z - ez * y, ez * x - ex * z, ex * y - ey * x);
    });
    return face;
}

export function isOverFace({sides}, x, y, z) {
    for (let i = 0, count = sides.length; i < count; i++) {
        const side = sides[i];
        if (side.x * x + side.y * y + side.z * z > side.offset) {
            return false;
        }
    }
    return true;
}

/** Of some points or normals, the one that goes farthest in a direction. */
export function mostAlong(candidates, x, y, z) {
    let best = candidates[0];
    let most = -Infinity;
    for (let i = 0, count = candidates.length; i < count; i++) {
        const candidate = candidates[i];
        const along = candidate.x * x + candidate.y * y + candidate.z * z;
        if (along > most) {
            most = along;
            best = candidate;
        }
    }
    return best;
}
