import {FACE_OF_A, setAxis} from './axis.js';

const {sqrt} = Math;

function fromNearestPoint(x, y, z, radius) {
    const distance = sqrt(x * x + y * y + z * z);
    if (distance > 1e-9) {
        setAxis(x / distance, y / distance, z / distance, distance - radius, FACE_OF_A);
    } else {
        setAxis(0, 1, 0, -radius, FACE_OF_A);
    }
}

export const sphereToSphere = (a, b, frame) => fromNearestPoint(frame.x, frame.y, frame.z, a.radius + b.radius);

export const planeToSphere = (a, b, frame) => setAxis(0, 0, 1, frame.z - b.radius, FACE_OF_A);

function isOverFace({sides}, x, y, z) {
    for (let i = 0; i < sides.length; i++) {
        const side = sides[i];
        if (side.x * x + side.y * y + side.z * z > side.offset) {
            return false;
        }
    }
    return true;
}

function fromNearestEdge(edges, x, y, z, radius) {
    let least = Infinity;
    for (let i = 0; i < edges.length; i++) {
        const {from, to} = edges[i];
        const ex = to.x - from.x;
        const ey = to.y - from.y;
        const ez = to.z - from.z;
        const along = ((x - from.x) * ex + (y - from.y) * ey + (z - from.z) * ez) / (ex * ex + ey * ey + ez * ez);
        const share = along < 0 ? 0 : along > 1 ? 1 : along;
        const dx = x - from.x - ex * share;
        const dy = y - from.y - ey * share;
        const dz = z - from.z - ez * share;
        const squared = dx * dx + dy * dy + dz * dz;
        if (squared < least) {
            least = squared;
            fromNearestPoint(dx, dy, dz, radius);
        }
    }
}

export function hullToSphere({polytope}, {radius}, {x, y, z}, margin) {
    const {faces} = polytope;
    let nearest = faces[0];
    let height = -Infinity;
    for (let i = 0; i < faces.length; i++) {
        const face = faces[i];
        const over = face.x * x + face.y * y + face.z * z - face.offset;
        if (over > height) {
            height = over;
            nearest = face;
        }
    }
    if (height < -1e-9 || height - radius > margin || isOverFace(nearest, x, y, z)) {
        setAxis(nearest.x, nearest.y, nearest.z, height - radius, FACE_OF_A);
    } else {
        fromNearestEdge(polytope.edges, x, y, z, radius);
    }
}
