import {Box3, Vector3} from 'three';
import {Polytope} from '../solids/Polytope.js';
import {RoundSolid} from '../solids/RoundSolid.js';

const solids = new WeakMap();

function createSolid({solid = null, radius, convexPolyhedronRepresentation: box}) {
    if (box) {
        return new Polytope(box.vertices, box.faces, true);
    }
    return radius ? new RoundSolid({bulge: {x: radius, y: radius, z: radius}}) : solid;
}

/** The Solid of a shape, or null for the floor and for a shape of many pieces. */
export function solidOf(shape) {
    if (!solids.has(shape)) {
        solids.set(shape, createSolid(shape));
    }
    return solids.get(shape);
}

/** The Box3 around a Box or a BoundedShape. */
export const boundsOf = ({bounds, halfExtents}) => bounds ?? new Box3(new Vector3().copy(halfExtents).negate(), new Vector3().copy(halfExtents));

/** Half of a shape's narrowest width. */
export function innerRadiusOf(shape) {
    const solid = solidOf(shape);
    if (solid?.vertices) {
        return solid.faces.reduce((least, face) => Math.min(least, face.offset), Infinity);
    }
    const half = solid && shape.bounds?.max;
    return half ? Math.min(half.y, (Math.min(half.x, half.z) * (1 + solid.topShare)) / 2) : (shape.radius ?? 0);
}
