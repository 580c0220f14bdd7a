import {MathUtils} from 'three';
import {STEPS_PER_METRE} from '../packing.js';
import {growBlossom, growLeaves} from './foliage.js';
import {knotsEvery} from './knots.js';
import {sweep} from './sweep.js';

// A stroke gets about one shape a point at most, so the limit on points also limits the geometry.
const SPARE_SPOTS = 6;

const stringDots = (spots, color) =>
    sweep(
        spots.map((spot) => [spot]),
        {},
        {finish: 'lit'},
        color,
    );

const GROWERS = {dots: stringDots, leaves: growLeaves, blossom: growBlossom};

/** Strews a brush's shapes along a line. The height of its start seeds them, so every device grows the same ones. */
export function scatter(knots, brush, size, color) {
    const gap = Math.max(brush.scatter.spacing * size, knots[knots.length - 1].along / (knots.length + SPARE_SPOTS));
    MathUtils.seededRandom(Math.round(knots[0].y * STEPS_PER_METRE));
    return GROWERS[brush.name](knotsEvery(knots, gap), color, () => MathUtils.seededRandom());
}
