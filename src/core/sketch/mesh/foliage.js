import {Color, Vector3} from 'three';
import {BLOCK, newPiece, packNormal} from './pieces.js';
import {squareTo} from './rings.js';

const PETALS = 5;
const WHITE = new Color('#FFFFFF');
const POLLEN = new Color('#F6C453');

const corner = ([along, across, lift, tint, leanAlong, leanAcross]) => ({along, across, lift, tint, leanAlong, leanAcross});
const mirrored = ([along, across, lift, tint, leanAlong, leanAcross]) => [along, -across, lift, tint, leanAlong, -leanAcross];

/** A blade is its middle, its stalk, and three corners of each edge. `tint` goes from its inner colour to its outer. */
const blade = (middle, stalk, ...edge) => [middle, stalk, ...edge.map(mirrored), ...edge.reverse()].map(corner);

const LEAF = blade(
    [0.45, 0, 0, 0.1, 0, 0],
    [0, 0, 0, 0, -0.3, 0],
    [0.24, 0.21, 0.1, 0.8, -0.2, -0.5],
    [0.6, 0.22, 0.09, 1, 0.1, -0.5],
    [1, 0.01, -0.08, 1, 0.5, 0],
);
const PETAL = blade(
    [0.55, 0, 0.1, 0.8, -0.25, 0],
    [0, 0, 0, 0, -0.2, 0],
    [0.42, 0.29, 0.18, 0.7, -0.3, -0.4],
    [0.78, 0.31, 0.28, 1, -0.2, -0.4],
    [1, 0.11, 0.3, 1, 0, -0.1],
);
const HEART = blade(
    [0, 0, 0.18, 1, 0, 0],
    [-0.15, 0, 0.06, 0, -0.6, 0],
    [-0.09, 0.12, 0.06, 0, -0.4, 0.5],
    [0.03, 0.15, 0.06, 0, 0.1, 0.6],
    [0.14, 0.07, 0.06, 0, 0.5, 0.3],
);

function createBladeWriter({positions, normals, colors}) {
    const side = new Vector3();
    let vertex = 0;
    return (shape, root, forward, facing, length, inner, outer) => {
        const {x: sx, y: sy, z: sz} = side.crossVectors(facing, forward);
        const {x: fx, y: fy, z: fz} = forward;
        const {x: nx, y: ny, z: nz} = facing;
        for (let index = 0; index < BLOCK; index++, vertex++) {
            const {along, across, lift, tint, leanAlong, leanAcross} = shape[index];
            positions[3 * vertex] = root.x + (fx * along + sx * across + nx * lift) * length;
            positions[3 * vertex + 1] = root.y + (fy * along + sy * across + ny * lift) * length;
            positions[3 * vertex + 2] = root.z + (fz * along + sz * across + nz * lift) * length;
            normals[vertex] = packNormal(
                100 * (nx + fx * leanAlong + sx * leanAcross),
                100 * (ny + fy * leanAlong + sy * leanAcross),
                100 * (nz + fz * leanAlong + sz * leanAcross),
            );
            colors[4 * vertex] = 65535 * (inner.r + (outer.r - inner.r) * tint);
            colors[4 * vertex + 1] = 65535 * (inner.g + (outer.g - inner.g) * tint);
            colors[4 * vertex + 2] = 65535 * (inner.b + (outer.b - inner.b) * tint);
            colors[4 * vertex + 3] = 65535;
        }
    };
}

/** A random direction at right angles to the line. */
function outwardFrom({dx, dy, dz}, random) {
    const direction = dx || dy || dz ? new Vector3(dx, dy, dz) : new Vector3(0, 1, 0);
    return squareTo(direction).applyAxisAngle(direction, 2 * Math.PI * random());
}

const skyward = (random) => new Vector3(random() - 0.5, 0.55, random() - 0.5);

/** A leaf at each spot, sprouting forwards and outwards from the line, and turned to the sky. */
export function growLeaves(spots, color, random) {
    const piece = newPiece('leaf', spots.length);
    const writeBlade = createBladeWriter(piece);
    for (const spot of spots) {
        const outward = outwardFrom(spot, random);
        const root = new Vector3().copy(spot).addScaledVector(outward, 0.5 * spot.radius * random());
        const forward = new Vector3(spot.dx, spot.dy, spot.dz)
            .multiplyScalar(0.2 + random())
            .add(outward)
            .normalize();
        const facing = skyward(random)
            .projectOnPlane(forward)
            .normalize()
            .applyAxisAngle(forward, 2 * random() - 1);
        const outer = color
            .clone()
            .offsetHSL(0.07 * (random() - 0.6), 0, 0)
            .multiplyScalar(0.6 + 0.4 * random());
        writeBlade(LEAF, root, forward, facing, spot.radius * (1.5 + random()), outer.clone().multiplyScalar(0.55), outer);
    }
    return piece;
}

/** A five-petalled flower near each spot, from the full colour to nearly white. Most open towards the artist, and the first is exactly on its spot. */
export function growBlossom(spots, color, random) {
    const piece = newPiece('leaf', spots.length * (PETALS + 1));
    const writeBlade = createBladeWriter(piece);
    const deep = color.clone().multiply(color).lerp(color, 0.1);
    spots.forEach((spot, index) => {
        const outward = outwardFrom(spot, random);
        const root = new Vector3().copy(spot).addScaledVector(outward, index && spot.radius * (0.5 + 1.5 * random()));
        const front = new Vector3(spot.nx, spot.ny, spot.nz).multiplyScalar(index % 3 === 2 ? -1 : 1);
        const facing = skyward(random)
            .multiplyScalar(0.7)
            .add(front)
            .addScaledVector(outward, index ? 0.9 : 0.2)
            .normalize();
        const forward = squareTo(facing).applyAxisAngle(facing, 2 * Math.PI * random());
        const length = spot.radius * (0.75 + 0.45 * random());
        const paleness = 1.35 * random() - 0.5;
        const outer = color.clone().lerp(paleness > 0 ? WHITE : deep, Math.abs(paleness));
        for (let petal = 0; petal < PETALS; petal++) {
            writeBlade(PETAL, root, forward.applyAxisAngle(facing, (2 * Math.PI) / PETALS), facing, length, deep, outer);
        }
        writeBlade(HEART, root, forward, facing, length, POLLEN, POLLEN);
    });
    return piece;
}
