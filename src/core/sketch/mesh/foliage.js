import {Color, Vector3} from 'three';
import {BLADE, newPiece} from './pieces.js';
import {squareTo} from './rings.js';

const PETALS = 5;
const SHADES = 9;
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

/** The colours of a blade's corners. */
function tinted(shape, inner, outer) {
    const colors = new Uint16Array(4 * shape.length);
    shape.forEach(({tint}, index) => {
        colors[4 * index] = 65535 * (inner.r + (outer.r - inner.r) * tint);
        colors[4 * index + 1] = 65535 * (inner.g + (outer.g - inner.g) * tint);
        colors[4 * index + 2] = 65535 * (inner.b + (outer.b - inner.b) * tint);
        colors[4 * index + 3] = 65535;
    });
    return colors;
}

const HEART_COLORS = tinted(HEART, POLLEN, POLLEN);

/** Picks among a few shades, each made by `mix(share)` when first needed. Mixing one for every leaf took longer than shaping it. */
function createShades(random, mix) {
    const shades = [];
    return () => {
        const index = Math.floor(SHADES * random());
        return (shades[index] ??= mix(index / (SHADES - 1)));
    };
}

function createBladeWriter({positions, normals, colors}) {
    let written = 0;
    return (shape, {x, y, z}, {x: fx, y: fy, z: fz}, {x: nx, y: ny, z: nz}, length, shade) => {
        const sx = ny * fz - nz * fy;
        const sy = nz * fx - nx * fz;
        const sz = nx * fy - ny * fx;
        colors.set(shade, 4 * written);
        for (let index = 0, count = shape.length, vertex = +written, at = 3 * vertex; index < count; index++, vertex++, at += 3) {
            const {along, across, lift, leanAlong, leanAcross} = shape[index];
            positions[at] = x + (fx * along + sx * across + nx * lift) * length;
            positions[at + 1] = y + (fy * along + sy * across + ny * lift) * length;
            positions[at + 2] = z + (fz * along + sz * across + nz * lift) * length;
            normals[vertex] =
                ((100 * (nx + fx * leanAlong + sx * leanAcross)) & 255) |
                (((100 * (ny + fy * leanAlong + sy * leanAcross)) & 255) << 8) |
                ((100 * (nz + fz * leanAlong + sz * leanAcross)) << 16);
        }
        written += shape.length;
    };
}

/** Turns a vector about a unit axis that is square to it. three's general way is too slow for thousands of petals. */
function swing(vector, axis, angle) {
    const {x, y, z} = vector;
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    vector.x = x * cos + (axis.y * z - axis.z * y) * sin;
    vector.y = y * cos + (axis.z * x - axis.x * z) * sin;
    vector.z = z * cos + (axis.x * y - axis.y * x) * sin;
    return vector;
}

/** Sets `outward` to a random direction at right angles to the line, and `heading` to the line's own. */
function branchOff({dx, dy, dz}, random, heading, outward) {
    heading.set(dx, dx || dy || dz ? dy : 1, dz);
    swing(squareTo(heading, outward), heading, 2 * Math.PI * random());
}

const skyward = (vector, random) => vector.set(random() - 0.5, 0.55, random() - 0.5);

const scratchVectors = () => [0, 1, 2, 3].map(() => new Vector3());

/** A leaf at each spot, sprouting forwards and outwards from the line, and turned to the sky. */
export function growLeaves(spots, color, random) {
    const piece = newPiece('leaf', BLADE, spots.length);
    const writeBlade = createBladeWriter(piece);
    const [outward, root, forward, facing] = scratchVectors();
    const pickShade = createShades(random, (share) => {
        const outer = color.clone().offsetHSL(0.07 * (random() - 0.6), 0, 0);
        outer.multiplyScalar(0.6 + 0.4 * share);
        return tinted(LEAF, outer.clone().multiplyScalar(0.55), outer);
    });
    spots.forEach((spot) => {
        branchOff(spot, random, forward, outward);
        root.copy(spot).addScaledVector(outward, 0.5 * spot.radius * random());
        forward.multiplyScalar(0.2 + random());
        forward.add(outward).normalize();
        skyward(facing, random).addScaledVector(forward, -facing.dot(forward));
        swing(facing.normalize(), forward, 2 * random() - 1);
        writeBlade(LEAF, root, forward, facing, spot.radius * (1.5 + random()), pickShade());
    });
    return piece;
}

/** A five-petalled flower near each spot, from the full colour to nearly white. Most open towards the artist, and the first is exactly on its spot. */
export function growBlossom(spots, color, random) {
    const piece = newPiece('leaf', BLADE, spots.length * (PETALS + 1));
    const writeBlade = createBladeWriter(piece);
    const [outward, root, forward, facing] = scratchVectors();
    const deep = color.clone().multiply(color).lerp(color, 0.1);
    const pickShade = createShades(random, (share) => {
        const paleness = 1.25 * share - 0.45;
        return tinted(PETAL, deep, color.clone().lerp(paleness > 0 ? WHITE : deep, Math.abs(paleness)));
    });
    spots.forEach((spot, index) => {
        branchOff(spot, random, forward, outward);
        root.copy(spot).addScaledVector(outward, index && spot.radius * (0.5 + 1.5 * random()));
        skyward(facing, random).multiplyScalar(0.7);
        facing.addScaledVector(forward.set(spot.nx, spot.ny, spot.nz), index % 3 === 2 ? -1 : 1);
        facing.addScaledVector(outward, index ? 0.9 : 0.2).normalize();
        swing(squareTo(facing, forward), facing, 2 * Math.PI * random());
        const length = spot.radius * (0.75 + 0.45 * random());
        const shade = pickShade();
        for (let petal = 0; petal < PETALS; petal++) {
            writeBlade(PETAL, root, swing(forward, facing, (2 * Math.PI) / PETALS), facing, length, shade);
        }
        writeBlade(HEART, root, forward, facing, length, HEART_COLORS);
    });
    return piece;
}
