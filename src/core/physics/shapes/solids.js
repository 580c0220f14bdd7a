import {Box, Sphere, Vec3} from 'cannon-es';
import {Vector3} from 'three';
import {LEAST_THICKNESS, hullAround} from './hullShape.js';

const ROUND_SIDES = 24;

const half = (length) => Math.max(length, LEAST_THICKNESS) / 2;

/** The points of a level ellipse that fills `size`, at a height. */
export const rimOf = (size, height) =>
    Array.from({length: ROUND_SIDES}, (_, index) => {
        const angle = (2 * Math.PI * index) / ROUND_SIDES;
        // Rounded, because sines differ in their last digit from one JavaScript engine to the next.
        return new Vector3(half(size.x) * Math.fround(Math.cos(angle)), height, half(size.z) * Math.fround(Math.sin(angle)));
    });

/** Centred shapes that fill a size (a Vector3). */
export const SOLIDS = {
    box: ({x, y, z}) => new Box(new Vec3(half(x), half(y), half(z))),
    sphere: ({x, y, z}) => new Sphere(half(Math.max(x, y, z))),
    cylinder: (size) => hullAround([...rimOf(size, -half(size.y)), ...rimOf(size, half(size.y))]).shape,
};
