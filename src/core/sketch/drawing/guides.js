import {Plane, Sphere, Vector3} from 'three';

/**
 * A guide is a surface to draw on, as plain data in the world's space:
 * - `{shape: 'plane', center, rotation}` faces along its rotation's z;
 * - `{shape: 'sphere', center, size}` and the upright `{shape: 'cylinder', center, size}` are `size` across;
 * - `{shape: 'sheet', center, size, line, axis}` is a line (offsets from the centre) stretched `size` along an axis.
 */

export const GUIDE_SIZE = {label: 'Guide size', min: 0.05, max: 10, unit: 'm'};

const CYLINDER_SIDES = 96;
const CYLINDER_HEIGHT = 2;

// Nearly edge on, a plane would throw the line to the horizon.
const EDGE_ON = 0.06;

export const normalOfPlane = ({rotation}) => new Vector3(0, 0, 1).applyQuaternion(rotation);

/** A sheet through the points of a drawn line, stretching away from the viewer along `axis`. */
export function sheetThrough(points, axis) {
    const {center, radius} = new Sphere().setFromPoints(points);
    const size = Math.min(GUIDE_SIZE.max, Math.max(GUIDE_SIZE.min, 2 * radius));
    return {shape: 'sheet', center, size, axis, line: points.map((point) => point.clone().sub(center))};
}

const CIRCLE = Array.from({length: CYLINDER_SIDES + 1}, (_, side) => new Vector3().setFromCylindricalCoords(0.5, (2 * Math.PI * side) / CYLINDER_SIDES, 0));

/** A sheet as it is, or a cylinder as the sheet that a circle makes. */
export function asSheet(guide) {
    if (guide.shape === 'sheet') {
        return guide;
    }
    const line = CIRCLE.map((point) => point.clone().multiplyScalar(guide.size));
    return {center: guide.center, size: CYLINDER_HEIGHT * guide.size, axis: new Vector3(0, 1, 0), line};
}

function hitPlane(guide, ray) {
    const normal = normalOfPlane(guide);
    const point =
        Math.abs(normal.dot(ray.direction)) > EDGE_ON && ray.intersectPlane(new Plane().setFromNormalAndCoplanarPoint(normal, guide.center), new Vector3());
    return point ? {point, normal} : null;
}

function hitSphere({center, size}, ray) {
    const point = ray.intersectSphere(new Sphere(center, size / 2), new Vector3());
    return point && {point, normal: point.clone().sub(center).normalize()};
}

/** The ray and the axis span a plane, and the ray can meet the sheet only where its line crosses that plane. */
function hitSheet(guide, ray) {
    const {center, size, axis, line} = asSheet(guide);
    const eye = ray.origin.clone().sub(center);
    const across = new Vector3().crossVectors(axis, ray.direction);
    const forward = ray.direction.clone().projectOnPlane(axis);
    const sides = line.map((point) => point.dot(across) - eye.dot(across));
    let nearest = null;
    for (let index = 1; index < line.length; index++) {
        if (sides[index - 1] * sides[index] <= 1e-18 && sides[index - 1] !== sides[index]) {
            const crossing = new Vector3().lerpVectors(line[index - 1], line[index], sides[index - 1] / (sides[index - 1] - sides[index]));
            const distance = crossing.clone().sub(eye).dot(forward) / forward.lengthSq();
            const point = ray.at(distance, new Vector3());
            if (distance > 0 && Math.abs(point.clone().sub(center).dot(axis)) <= size / 2 && !(nearest?.distance < distance)) {
                nearest = {
                    distance,
                    point,
                    normal: new Vector3()
                        .subVectors(line[index], line[index - 1])
                        .cross(axis)
                        .normalize(),
                };
            }
        }
    }
    return nearest;
}

const HITS = {plane: hitPlane, sphere: hitSphere, cylinder: hitSheet, sheet: hitSheet};

/** Where a ray first meets a guide, as `{point, normal}` with the normal towards the viewer, or null. */
export function hitGuide(guide, ray) {
    const hit = HITS[guide.shape](guide, ray);
    return hit && {point: hit.point, normal: hit.normal.dot(ray.direction) > 0 ? hit.normal.negate() : hit.normal};
}
