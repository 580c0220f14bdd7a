function direction(x, y, z) {
    const length = Math.sqrt(x * x + y * y + z * z) || 1;
    return {x: x / length, y: y / length, z: z / length};
}

const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

export function normalOf(corners) {
    let [x, y, z] = [0, 0, 0];
    corners.forEach((from, index) => {
        const to = corners[(index + 1) % corners.length];
        x += (from.y - to.y) * (from.z + to.z);
        y += (from.z - to.z) * (from.x + to.x);
        z += (from.x - to.x) * (from.y + to.y);
    });
    return direction(x, y, z);
}

/**
 * A convex solid, linked for contact finding. A face is its outward normal and `offset`; its `sides` are the planes
 * that fence it in. An edge is its direction, and the sides that its two faces have there.
 * @param {number[][]} loops each face's point indexes, anticlockwise from outside
 */
export function createPolytope(points, loops) {
    const vertices = points.map(({x, y, z}) => ({x, y, z, neighbours: [], faces: []}));
    const edges = new Map();
    const faces = loops.map((loop) => {
        const corners = loop.map((index) => vertices[index]);
        const normal = normalOf(corners);
        // A sliver's normal is unsure, so each plane is pushed out until the whole solid is behind it.
        const offset = vertices.reduce((most, vertex) => Math.max(most, dot(normal, vertex)), -Infinity);
        const face = {x: normal.x, y: normal.y, z: normal.z, offset, corners, sides: []};
        loop.forEach((start, index) => {
            const end = loop[(index + 1) % loop.length];
            const from = vertices[start];
            const to = vertices[end];
            const {x, y, z} = direction(to.x - from.x, to.y - from.y, to.z - from.z);
            const side = {x: y * face.z - z * face.y, y: z * face.x - x * face.z, z: x * face.y - y * face.x, offset: 0};
            side.offset = dot(side, from);
            face.sides.push(side);
            from.neighbours.push(to);
            from.faces.push(face);
            const twin = edges.get(end * points.length + start);
            if (twin) {
                twin.right = side;
            } else {
                edges.set(start * points.length + end, {x, y, z, from, to, left: side, right: side});
            }
        });
        return face;
    });
    return {vertices, faces, edges: Array.from(edges.values()), start: faces[0].corners[0]};
}

/** The vertex farthest in a direction, found by walking uphill from `start`. */
export function farthest(start, x, y, z) {
    let best = start;
    let height = best.x * x + best.y * y + best.z * z;
    for (let from; from !== best;) {
        from = best;
        const {neighbours} = from;
        for (let i = 0; i < neighbours.length; i++) {
            const next = neighbours[i];
            const nextHeight = next.x * x + next.y * y + next.z * z;
            if (nextHeight > height) {
                height = nextHeight;
                best = next;
            }
        }
    }
    return best;
}
