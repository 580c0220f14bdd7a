import {Box3, Vector3} from 'three';
import {brushNamed} from './brushes.js';
import {packNormal} from './mesh/pieces.js';

/**
 * The space that a stroke takes up, as a chain of capsules. Rays test this instead of the triangles.
 * @typedef {{line: Float32Array, box: Box3, center: Vector3, radius: number, stretches: Stretch[], facings: ?Int32Array}} Hull
 * `line` holds x, y, z and radius for each knot. A flat stroke's `facings` holds each knot's packed normal.
 * @typedef {{center: {x, y, z}, radius: number, first: number, last: number}} Stretch a sphere around some knots, so that a ray can pass them by
 */

const STRETCH_KNOTS = 32;

/** Writes some knots into `line`, and takes them into `box`. */
function writeStretch(knots, first, last, reach, line, box) {
    let [left, bottom, back, right, top, front] = [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
    for (let index = first; index <= last; index++) {
        const knot = knots[index];
        const x = (line[4 * index] = knot.x);
        const y = (line[4 * index + 1] = knot.y);
        const z = (line[4 * index + 2] = knot.z);
        const radius = (line[4 * index + 3] = knot.radius * reach);
        left = x - radius < left ? x - radius : left;
        bottom = y - radius < bottom ? y - radius : bottom;
        back = z - radius < back ? z - radius : back;
        right = x + radius > right ? x + radius : right;
        top = y + radius > top ? y + radius : top;
        front = z + radius > front ? z + radius : front;
    }
    box.min.min({x: left, y: bottom, z: back});
    box.max.max({x: right, y: top, z: front});
    const center = {x: (left + right) / 2, y: (bottom + top) / 2, z: (back + front) / 2};
    return {center, radius: Math.hypot(right - left, top - bottom, front - back) / 2, first, last};
}

/** @returns {Hull} */
export function hullOf(knots, brushName) {
    const brush = brushNamed(brushName);
    const reach = brush.scatter ? 2 * brush.scatter.reach : 1;
    const line = new Float32Array(4 * knots.length);
    const box = new Box3();
    const stretches = [];
    for (let first = 0; first < knots.length; first += STRETCH_KNOTS) {
        stretches.push(writeStretch(knots, first, Math.min(first + STRETCH_KNOTS, knots.length - 1), reach, line, box));
    }
    const facings = brush.thickness ? new Int32Array(knots.map(({nx, ny, nz}) => packNormal(127 * nx, 127 * ny, 127 * nz))) : null;
    return {line, box, center: box.getCenter(new Vector3()), radius: knots.length > 0 ? box.min.distanceTo(box.max) / 2 : 0, stretches, facings};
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

function hitStretch({line, facings}, {first, last}, ray, slack, earlier) {
    const {x: ox, y: oy, z: oz} = ray.origin;
    const {x: dx, y: dy, z: dz} = ray.direction;
    let best = earlier;
    let ax = line[4 * first] - ox;
    let ay = line[4 * first + 1] - oy;
    let az = line[4 * first + 2] - oz;
    let startRadius = line[4 * first + 3];
    for (let at = 4 * first, end = 4 * last; at <= end; at += 4) {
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

/**
 * Where a ray meets a hull. `slack` widens the ray into a cone, in metres for each metre that it travels.
 * @returns {?{distance: number, miss: number, core: Vector3, facing: ?Vector3}} `core` is on the stroke's centre line; `miss` is the slack used
 */
export function hitHull(hull, ray, slack = 0) {
    const {stretches} = hull;
    let best = null;
    for (let index = 0, count = passesNear(hull, ray, slack) ? stretches.length : 0; index < count; index++) {
        best = passesNear(stretches[index], ray, slack) ? hitStretch(hull, stretches[index], ray, slack, best) : best;
    }
    return best;
}
