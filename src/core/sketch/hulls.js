import {Box3, Vector3} from 'three';
import {brushNamed} from './brushes.js';
import {packNormal} from './mesh/pieces.js';

/**
 * The space that a stroke takes up, as a chain of capsules. Rays test this instead of the triangles.
 * @typedef {{line: Float32Array, box: Box3, center: Vector3, radius: number, facings: ?Int32Array}} Hull
 * `line` holds x, y, z and radius for each knot. A flat stroke's `facings` holds each knot's packed normal.
 */

/** @returns {Hull} */
export function hullOf(knots, brushName) {
    const brush = brushNamed(brushName);
    const reach = brush.scatter ? 2 * brush.scatter.reach : 1;
    const line = new Float32Array(4 * knots.length);
    const box = new Box3();
    const {min, max} = box;
    for (let index = 0; index < knots.length; index++) {
        const {x, y, z} = knots[index];
        const radius = knots[index].radius * reach;
        line[4 * index] = x;
        line[4 * index + 1] = y;
        line[4 * index + 2] = z;
        line[4 * index + 3] = radius;
        min.x = x - radius < min.x ? x - radius : min.x;
        min.y = y - radius < min.y ? y - radius : min.y;
        min.z = z - radius < min.z ? z - radius : min.z;
        max.x = x + radius > max.x ? x + radius : max.x;
        max.y = y + radius > max.y ? y + radius : max.y;
        max.z = z + radius > max.z ? z + radius : max.z;
    }
    const facings = brush.thickness ? Int32Array.from(knots.map(({nx, ny, nz}) => packNormal(127 * nx, 127 * ny, 127 * nz))) : null;
    return {line, box, center: box.getCenter(new Vector3()), radius: box.getSize(new Vector3()).length() / 2, facings};
}

/** Whether a ray, widened by `slack`, touches a sphere. */
export function passesNear({center, radius}, {origin, direction}, slack) {
    const x = center.x - origin.x;
    const y = center.y - origin.y;
    const z = center.z - origin.z;
    const depth = x * direction.x + y * direction.y + z * direction.z;
    const reach = radius + slack * (depth + radius);
    return depth > -radius && x * x + y * y + z * z - depth * depth <= reach * reach;
}

/** Whether one hit is a better answer than another: the first that the ray really meets, else the closest miss. */
export const isBetterHit = (hit, other) => !other || hit.miss < other.miss || (hit.miss === other.miss && hit.distance < other.distance);

/**
 * Where a ray meets a hull. `slack` widens the ray into a cone, in metres for each metre that it travels.
 * @returns {?{distance: number, miss: number, core: Vector3, facing: ?Vector3}} `core` is on the stroke's centre line; `miss` is the slack used
 */
export function hitHull(hull, ray, slack = 0) {
    if (!passesNear(hull, ray, slack)) {
        return null;
    }
    const {line, facings} = hull;
    const {x: ox, y: oy, z: oz} = ray.origin;
    const {x: dx, y: dy, z: dz} = ray.direction;
    let best = null;
    let ax = line[0] - ox;
    let ay = line[1] - oy;
    let az = line[2] - oz;
    let startRadius = line[3];
    for (let at = 0, end = line.length; at < end; at += 4) {
        const ex = line[at] - ox - ax;
        const ey = line[at + 1] - oy - ay;
        const ez = line[at + 2] - oz - az;
        const endRadius = line[at + 3];
        const startDepth = ax * dx + ay * dy + az * dz;
        const rise = ex * dx + ey * dy + ez * dz;
        const across = ex * ex + ey * ey + ez * ez - rise * rise;
        const nearest = across > 1e-12 ? (startDepth * rise - ax * ex - ay * ey - az * ez) / across : Number(rise < 0);
        const share = nearest < 0 ? 0 : nearest > 1 ? 1 : nearest;
        const x = ax + ex * share;
        const y = ay + ey * share;
        const z = az + ez * share;
        const depth = startDepth + rise * share;
        const radius = startRadius + (endRadius - startRadius) * share;
        const gapSquared = x * x + y * y + z * z - depth * depth;
        const reach = radius + slack * depth;
        if (depth > 0 && gapSquared <= reach * reach) {
            const inside = radius * radius - gapSquared;
            const hit = {
                distance: inside > 0 && !facings ? depth - Math.sqrt(inside) : depth,
                miss: inside > 0 ? 0 : (Math.sqrt(Math.abs(gapSquared)) - radius) / depth,
            };
            if (isBetterHit(hit, best)) {
                best = {...hit, core: new Vector3(x + ox, y + oy, z + oz), facing: facings && new Vector3().fromArray(new Int8Array(facings.buffer), at)};
            }
        }
        ax += ex;
        ay += ey;
        az += ez;
        startRadius = endRadius;
    }
    return best;
}
