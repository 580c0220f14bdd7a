import {CatmullRomCurve3, Euler, MathUtils, Quaternion, Vector3} from 'three';
import {tidy} from '../scene/index.js';

const {degToRad} = MathUtils;

export const times = (count, make) => Array.from({length: count}, (_, index) => make(index));

/** A number in a range. The kit seeds the sequence, so a template comes out the same each time. */
export const between = (low, high) => MathUtils.lerp(low, high, MathUtils.seededRandom());

export const plus = (point, offset) => point.map((value, axis) => value + offset[axis]);

/** A point on a level circle about the origin: 0° is towards the viewer and 90° to the right. */
export const around = (degrees, radius, height = 0) => [radius * Math.sin(degToRad(degrees)), height, radius * Math.cos(degToRad(degrees))];

/** The stored rotation for `[x, y, z]` degrees. The turn about y comes last. */
export const rotationOf = (degrees) =>
    new Quaternion()
        .setFromEuler(new Euler(...degrees.map(degToRad), 'YXZ'))
        .toArray()
        .map(tidy);

/** Evenly spaced points along a smooth line through `points`. */
export const curveThrough = (points, steps = 16) =>
    new CatmullRomCurve3(points.map((point) => new Vector3(...point))).getSpacedPoints(steps).map((point) => point.toArray());

/** The viewpoint `away` metres from `target`, `side` degrees round to its right and `above` degrees up. */
export function viewOf(target, {away, side = 0, above}) {
    const offset = around(side, away * Math.cos(degToRad(above)), away * Math.sin(degToRad(above)));
    return {position: plus(target, offset).map(tidy), target: target.map(tidy)};
}
