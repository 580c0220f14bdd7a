import {Box, SHAPE_TYPES, Sphere, Vec3} from 'cannon-es';
import {Box3} from 'three';
import {feetOf} from '../solids/feet.js';
import {RoundSolid} from '../solids/RoundSolid.js';
import {BoundedShape} from './BoundedShape.js';
import {LEAST_THICKNESS} from './hullShape.js';

const halfOf = (size) => size.clone().clampScalar(LEAST_THICKNESS, Infinity).divideScalar(2);

/** `rim` and `straight` are the shares of its width and height that aren't rounded off. */
function roundShape(size, {rim, straight, topShare}) {
    const half = halfOf(size);
    const solid = new RoundSolid({
        bottom: {x: 0, y: -half.y * straight, z: 0},
        top: {x: 0, y: half.y * straight, z: 0},
        rim: {x: half.x * rim, z: half.z * rim},
        topShare,
        bulge: {x: half.x * (1 - rim), y: half.y * (1 - straight), z: half.z * (1 - rim)},
    });
    solid.footToward = feetOf(solid, half);
    return new BoundedShape(SHAPE_TYPES.CYLINDER, new Box3(half.clone().negate(), half), solid);
}

/** The hulls of the smooth round shapes, by type, for a size (a Vector3) and the shape's props. */
export const ROUND_HULLS = {
    sphere: (size) => roundShape(size, {rim: 0, straight: 0}),
    cylinder: (size, {taper = 0} = {}) => roundShape(size, {rim: 1, straight: 1, topShare: 1 - taper}),
    cone: (size) => roundShape(size, {rim: 1, straight: 1, topShare: 0}),
    capsule: (size) => roundShape(size, {rim: 0, straight: 0.5}),
    ring: (size, {hole}) => roundShape(size, {rim: (1 + hole) / 2, straight: 0}),
};

/** Centred shapes that fill a size, by collider. */
export const FITTED_SHAPES = {
    box: (size) => new Box(new Vec3().copy(halfOf(size))),
    sphere: (size) => new Sphere(Math.max(...halfOf(size).toArray())),
    cylinder: ROUND_HULLS.cylinder,
};
