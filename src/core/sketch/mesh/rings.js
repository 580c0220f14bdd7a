import {Vector3} from 'three';
import {packNormal} from './pieces.js';

// A ribbon is shaded as if it were a little rounded, which shows its curves in any light.
const FLAT_EDGE_SHADING = 0.28;

/** Some unit vector at right angles to a direction. */
export const squareTo = ({x, y, z}, into = new Vector3()) => (Math.abs(y) < 0.9 ? into.set(z, 0, -x) : into.set(0, -z, y)).normalize();

/**
 * Fills a piece with rings. Each ring takes its "up" from the one before, so a tube never twists; a flat ring turns
 * to its knot's normal instead. This is the inner loop of all drawing, so it uses bare numbers and no calls.
 */
export function createRingWriter(piece, {thickness, scale, facing}) {
    const {sqrt} = Math;
    const up = facing.clone();
    const half = piece.form.vertices / 2;
    // A tube's vertices start at 22.5° from "up" and are 45° apart. A band has only the four of them at its edges.
    const [firstCos, firstSin] = thickness ? [0.3826834, 0.9238795] : [0.9238795, 0.3826834];
    let written = 0;

    /** A ring around the unit direction t, `out` metres along it from the knot, with normals that `lean` along it. */
    function write(knot, tx, ty, tz, radius, out, lean) {
        const {positions, normals} = piece;
        let {x: ux, y: uy, z: uz} = up;
        if (thickness) {
            const {nx, ny, nz} = knot;
            const headOn = nx * tx + ny * ty + nz * tz;
            if (nx * nx + ny * ny + nz * nz - headOn * headOn > 0.1) {
                const side = nx * ux + ny * uy + nz * uz < 0 ? -1 : 1;
                ux = nx * side;
                uy = ny * side;
                uz = nz * side;
            }
        }
        const slant = ux * tx + uy * ty + uz * tz;
        ux -= slant * tx;
        uy -= slant * ty;
        uz -= slant * tz;
        let length = sqrt(ux * ux + uy * uy + uz * uz);
        if (length < 0.001) {
            ({x: ux, y: uy, z: uz} = squareTo({x: tx, y: ty, z: tz}));
            length = 1;
        }
        up.x = ux /= length;
        up.y = uy /= length;
        up.z = uz /= length;
        const vx = ty * uz - tz * uy;
        const vy = tz * ux - tx * uz;
        const vz = tx * uy - ty * ux;

        const wide = radius * scale;
        const high = thickness && thickness < 2 * wide ? thickness / 2 : wide;
        const x = +knot.x + tx * out * scale;
        const y = +knot.y + ty * out * scale;
        const z = +knot.z + tz * out * scale;
        const tilt = thickness ? 0 : 126 * lean;
        const upward = tilt === 0 ? 126 : +sqrt(126 * 126 - tilt * tilt);
        const sideways = thickness ? upward * FLAT_EDGE_SHADING : upward;

        // Each turn writes a vertex and the one opposite it.
        for (
            let vertex = +written, end = vertex + half, at = 3 * vertex, across = 3 * end, cos = +firstCos, sin = +firstSin;
            vertex < end;
            vertex++, at += 3, across += 3
        ) {
            const rise = cos * high;
            const spread = sin * wide;
            const ox = ux * rise + vx * spread;
            const oy = uy * rise + vy * spread;
            const oz = uz * rise + vz * spread;
            positions[at] = x + ox;
            positions[at + 1] = y + oy;
            positions[at + 2] = z + oz;
            positions[across] = x - ox;
            positions[across + 1] = y - oy;
            positions[across + 2] = z - oz;

            const a = cos * upward;
            const b = sin * sideways;
            const nx = ux * a + vx * b;
            const ny = uy * a + vy * b;
            const nz = uz * a + vz * b;
            if (tilt === 0) {
                const normal = (nx & 255) | ((ny & 255) << 8) | (nz << 16);
                normals[vertex] = normal;
                normals[vertex + half] = ~normal;
            } else {
                normals[vertex] = packNormal(tx * tilt + nx, ty * tilt + ny, tz * tilt + nz);
                normals[vertex + half] = packNormal(tx * tilt - nx, ty * tilt - ny, tz * tilt - nz);
            }

            const turned = (cos - sin) * 0.70710678;
            sin = (cos + sin) * 0.70710678;
            cos = turned;
        }
        written += 2 * half;
    }

    return {write, facing: () => up.clone()};
}
