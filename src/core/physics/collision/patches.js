import {FACE_OF_A, FACE_OF_B, axis} from './axis.js';
import {createFrame, invertFrame, placeOut, turnIn} from './frames.js';
import {farthest} from './polytope.js';

// A patch is where two solids meet across `axis`: a list of spots on b's surface, in a's frame, each with its gap.

const inverse = createFrame();
const turned = {x: 0, y: 0, z: 0};
const spotAt = (frame, vertex) => placeOut(frame, vertex, {x: 0, y: 0, z: 0, gap: 0});

function mostAlong(candidates, x, y, z) {
    let best = candidates[0];
    let most = -Infinity;
    for (let i = 0; i < candidates.length; i++) {
        const candidate = candidates[i];
        const along = candidate.x * x + candidate.y * y + candidate.z * z;
        if (along > most) {
            most = along;
            best = candidate;
        }
    }
    return best;
}

function cutBy(polygon, {x, y, z, offset}) {
    const kept = [];
    let count = 0;
    let from = polygon[polygon.length - 1];
    let fromOut = from.x * x + from.y * y + from.z * z - offset;
    for (let i = 0; i < polygon.length; i++) {
        const to = polygon[i];
        const toOut = to.x * x + to.y * y + to.z * z - offset;
        if (fromOut * toOut < 0) {
            const share = fromOut / (fromOut - toOut);
            kept[count++] = {x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share, z: from.z + (to.z - from.z) * share, gap: 0};
        }
        if (toOut <= 0) {
            kept[count++] = to;
        }
        from = to;
        fromOut = toOut;
    }
    return kept;
}

/** The part of the other polytope's nearest face that lies over `face` and within `reach` of it. */
function overFace(face, other, frame, reach) {
    const {x, y, z} = turnIn(frame, -face.x, -face.y, -face.z, turned);
    const {corners} = mostAlong(farthest(other.start, x, y, z).faces, x, y, z);
    let polygon = [];
    for (let i = 0; i < corners.length; i++) {
        polygon[i] = spotAt(frame, corners[i]);
    }
    for (let i = 0; i < face.sides.length && polygon.length > 0; i++) {
        polygon = cutBy(polygon, face.sides[i]);
    }
    const patch = [];
    for (let i = 0; i < polygon.length; i++) {
        const spot = polygon[i];
        spot.gap = spot.x * face.x + spot.y * face.y + spot.z * face.z - face.offset;
        if (spot.gap < reach) {
            patch.push(spot);
        }
    }
    return patch;
}

function whereEdgesCross(a, b, frame) {
    const fromA = farthest(a.start, axis.x, axis.y, axis.z);
    const toA = mostAlong(fromA.neighbours, axis.x, axis.y, axis.z);
    const {x, y, z} = turnIn(frame, -axis.x, -axis.y, -axis.z, turned);
    const tip = farthest(b.start, x, y, z);
    const from = spotAt(frame, tip);
    const to = spotAt(frame, mostAlong(tip.neighbours, x, y, z));
    // b's edge is cut by the plane that holds a's edge and the axis.
    const px = (toA.y - fromA.y) * axis.z - (toA.z - fromA.z) * axis.y;
    const py = (toA.z - fromA.z) * axis.x - (toA.x - fromA.x) * axis.z;
    const pz = (toA.x - fromA.x) * axis.y - (toA.y - fromA.y) * axis.x;
    const span = (to.x - from.x) * px + (to.y - from.y) * py + (to.z - from.z) * pz;
    const share = Math.min(1, Math.max(0, ((fromA.x - from.x) * px + (fromA.y - from.y) * py + (fromA.z - from.z) * pz) / span || 0));
    return {x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share, z: from.z + (to.z - from.z) * share, gap: axis.gap};
}

export function hullPatch({polytope: a}, {polytope: b}, frame, reach) {
    if (axis.feature === FACE_OF_A) {
        return overFace(mostAlong(a.faces, axis.x, axis.y, axis.z), b, frame, reach);
    }
    if (axis.feature !== FACE_OF_B) {
        return [whereEdgesCross(a, b, frame)];
    }
    const {x, y, z} = turnIn(frame, -axis.x, -axis.y, -axis.z, turned);
    const patch = overFace(mostAlong(b.faces, x, y, z), a, invertFrame(frame, inverse), reach);
    for (let i = 0; i < patch.length; i++) {
        const spot = placeOut(frame, patch[i], patch[i]);
        spot.x += axis.x * spot.gap;
        spot.y += axis.y * spot.gap;
        spot.z += axis.z * spot.gap;
    }
    return patch;
}

export function planePatch(a, {polytope: {vertices}}, frame, reach) {
    const {z, xz, yz, zz} = frame;
    const patch = [];
    for (let i = 0; i < vertices.length; i++) {
        const vertex = vertices[i];
        if (z + xz * vertex.x + yz * vertex.y + zz * vertex.z < reach) {
            const spot = spotAt(frame, vertex);
            spot.gap = spot.z;
            patch.push(spot);
        }
    }
    return patch;
}

const onlySpot = [{x: 0, y: 0, z: 0, gap: 0}];

/** Good until the next call: balls are many, and this spares the garbage collector. */
export function spherePatch(a, {radius}, {x, y, z}) {
    const spot = onlySpot[0];
    spot.x = x - axis.x * radius;
    spot.y = y - axis.y * radius;
    spot.z = z - axis.z * radius;
    spot.gap = axis.gap;
    return onlySpot;
}

// How much width a spot must add to be chosen over one that is a metre closer to touching.
const GAP_COST = 10;

/** At most `count` spots that stand for a patch: its deepest, then each time the one farthest from those chosen. */
export function thinPatch(patch, count) {
    if (patch.length <= count) {
        return patch;
    }
    const chosen = [patch.reduce((deepest, spot) => (spot.gap < deepest.gap - 1e-5 ? spot : deepest))];
    const distances = patch.map(() => Infinity);
    while (chosen.length < count) {
        const {x, y, z} = chosen[chosen.length - 1];
        let best = null;
        let most = -Infinity;
        for (let i = 0; i < patch.length; i++) {
            const spot = patch[i];
            const distance = Math.sqrt((spot.x - x) * (spot.x - x) + (spot.y - y) * (spot.y - y) + (spot.z - z) * (spot.z - z));
            const nearest = distance < distances[i] ? distance : distances[i];
            distances[i] = nearest;
            if (nearest > 1e-5 && nearest - GAP_COST * spot.gap > most) {
                most = nearest - GAP_COST * spot.gap;
                best = spot;
            }
        }
        if (!best) {
            break;
        }
        chosen.push(best);
    }
    return chosen;
}
