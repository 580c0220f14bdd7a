import {AROUND} from '../solids/RoundSolid.js';
import {solidOf} from './solidOf.js';

const PROFILE_STEPS = 10;

const loopThrough = (points) => points.flatMap((point, index) => [point, points[(index + 1) % points.length]]);

function linesAround(solid) {
    const rings = solid.profile(PROFILE_STEPS).map(({x, y, z}) => AROUND.map((way) => ({x: x * way.x, y, z: z * way.z})));
    const ribs = rings.slice(1).flatMap((ring, below) => ring.flatMap((point, index) => (index % 2 ? [] : [rings[below][index], point])));
    return rings.flatMap(loopThrough).concat(ribs);
}

/** The lines that picture a shape, as a list of their ends. */
export function outlineOf(shape) {
    const solid = solidOf(shape);
    if (!solid) {
        return shape.piecesIn(shape.bounds).flatMap(({solid: {corners, bottom, top}}) => (corners ? loopThrough(corners) : [bottom, top]));
    }
    return solid.vertices ? solid.faces.flatMap(({corners}) => loopThrough(corners)) : linesAround(solid);
}
