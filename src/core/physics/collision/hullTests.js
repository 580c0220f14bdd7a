import {EDGE_BIAS, FACE_BIAS, FACE_OF_A, FACE_OF_B, TWO_EDGES, axis, setAxis} from './axis.js';
import {createFrame, invertFrame, placeOut, turnIn, turnOut} from './frames.js';
import {farthest} from './polytope.js';

const {sqrt} = Math;
const inverse = createFrame();
const [turned, start, left, right] = [0, 1, 2, 3].map(() => ({x: 0, y: 0, z: 0}));
const widest = {face: null, gap: 0};

export function planeToHull(a, b, {z, xz, yz, zz}) {
    const lowest = farthest(b.polytope.start, -xz, -yz, -zz);
    setAxis(0, 0, 1, z + xz * lowest.x + yz * lowest.y + zz * lowest.z, FACE_OF_A);
}

/** Finds the face that the other polytope, posed by `frame`, is farthest in front of. */
function findWidestFace({faces}, other, frame, margin) {
    let deepest = other.start;
    widest.gap = -Infinity;
    for (let i = 0; i < faces.length && widest.gap <= margin; i++) {
        const face = faces[i];
        const {x, y, z} = turnIn(frame, face.x, face.y, face.z, turned);
        deepest = farthest(deepest, -x, -y, -z);
        const gap = x * deepest.x + y * deepest.y + z * deepest.z + face.x * frame.x + face.y * frame.y + face.z * frame.z - face.offset;
        if (gap > widest.gap) {
            widest.gap = gap;
            widest.face = face;
        }
    }
}

/** The edges that come within `depth` of a polytope's far end in a direction. Only those can touch. */
function leadingEdges(polytope, {x, y, z}, depth) {
    const tip = farthest(polytope.start, x, y, z);
    const level = tip.x * x + tip.y * y + tip.z * z - depth;
    return polytope.edges.filter(({from, to}) => from.x * x + from.y * y + from.z * z >= level || to.x * x + to.y * y + to.z * z >= level);
}

function testEdges(a, b, frame, margin) {
    const edgesOfA = leadingEdges(a, axis, margin - axis.gap);
    const edgesOfB = leadingEdges(b, turnIn(frame, -axis.x, -axis.y, -axis.z, turned), margin - axis.gap);
    let toBeat = axis.gap + EDGE_BIAS;
    for (let j = 0; j < edgesOfB.length; j++) {
        const other = edgesOfB[j];
        const {x: ox, y: oy, z: oz} = turnOut(frame, other.x, other.y, other.z, turned);
        const {x: lx, y: ly, z: lz} = turnOut(frame, other.left.x, other.left.y, other.left.z, left);
        const {x: rx, y: ry, z: rz} = turnOut(frame, other.right.x, other.right.y, other.right.z, right);
        placeOut(frame, other.from, start);
        for (let i = 0; i < edgesOfA.length; i++) {
            const edge = edgesOfA[i];
            const x = edge.y * oz - edge.z * oy;
            const y = edge.z * ox - edge.x * oz;
            const z = edge.x * oy - edge.y * ox;
            // The axis counts only if each edge is the outermost part of its solid along it.
            const facing = x * lx + y * ly + z * lz;
            if (
                facing * (x * rx + y * ry + z * rz) > 0 &&
                facing * (x * edge.left.x + y * edge.left.y + z * edge.left.z) < 0 &&
                facing * (x * edge.right.x + y * edge.right.y + z * edge.right.z) < 0
            ) {
                const squared = x * x + y * y + z * z;
                const scale = (facing < 0 ? 1 : -1) / sqrt(squared);
                const gap = scale * (x * (start.x - edge.from.x) + y * (start.y - edge.from.y) + z * (start.z - edge.from.z));
                if (squared > 1e-6 && gap > toBeat) {
                    toBeat = gap;
                    setAxis(x * scale, y * scale, z * scale, gap, TWO_EDGES);
                }
            }
        }
    }
}

export function hullToHull(a, b, frame, margin) {
    findWidestFace(a.polytope, b.polytope, frame, margin);
    setAxis(widest.face.x, widest.face.y, widest.face.z, widest.gap, FACE_OF_A);
    if (axis.gap > margin) {
        return;
    }
    findWidestFace(b.polytope, a.polytope, invertFrame(frame, inverse), margin);
    if (widest.gap > axis.gap + FACE_BIAS) {
        const {x, y, z} = turnOut(frame, widest.face.x, widest.face.y, widest.face.z, turned);
        setAxis(-x, -y, -z, widest.gap, FACE_OF_B);
    }
    if (axis.gap <= margin) {
        testEdges(a.polytope, b.polytope, frame, margin);
    }
}
