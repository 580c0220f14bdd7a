import {AROUND} from './RoundSolid.js';

// A gently curved side closer to the centre than this, in metres, rocks faster than a step can follow if it stands on one point.
const THIN = 0.025;
const LEAST_STRETCH = 1.3;
// As a share of the side's width.
const FOOT = 0.1;

/** Puts a point in place of the corner of a foot that is nearest to it. */
function moveNearest(foot, point) {
    const distances = foot.map(({x, y, z}) => Math.abs(x - point.x) + Math.abs(y - point.y) + Math.abs(z - point.z));
    foot[distances.indexOf(Math.min(...distances))] = point;
    return foot;
}

const pointToward = (solid, {x, y, z}) => solid.reachOut(x, y, z, y > 0, solid.padding, {x: 0, y: 0, z: 0});

/** A small ring on each broad side. */
function lensFeet(solid, half, [thin, wide, long]) {
    const lean = FOOT * half[thin];
    const ringOn = (side) =>
        AROUND.filter((_, index) => index % 3 === 1).map(({x, z}) =>
            pointToward(solid, {[thin]: side, [wide]: (lean * x) / half[wide], [long]: (lean * z) / half[long]}),
        );
    const [ahead, behind] = [1, -1].map(ringOn);
    return ({[thin]: facing}) => (facing * facing < 0.5 ? null : (facing > 0 ? ahead : behind).slice());
}

/** A short line, which goes round as it rolls. */
function needleFeet(solid, half, [thin, , long]) {
    const lean = (FOOT * half[thin]) / half[long];
    return (direction) => (direction[long] * direction[long] > 0.5 ? null : [lean, -lean].map((along) => pointToward(solid, {...direction, [long]: along})));
}

/**
 * Gives a thin RoundSolid's `footToward(direction, line)`: the corners that it stands on, drawn out to the line that leads, or
 * null if no broad side faces that way. Null for a solid that needs no feet.
 */
export function feetOf(solid, half) {
    const axes = ['x', 'y', 'z'].sort((one, other) => half[one] - half[other] || (one < other ? -1 : 1));
    const [thin, wide, long] = axes;
    const isLens = half[wide] > LEAST_STRETCH * half[thin] && (thin !== 'y' || solid.rimX === 0);
    const isNeedle = half[long] > LEAST_STRETCH * half[wide] && solid.rimX === 0 && (long !== 'y' || solid.top.y === 0);
    if (half[thin] > THIN || !(isLens || isNeedle)) {
        return null;
    }
    const footToward = (isLens ? lensFeet : needleFeet)(solid, half, axes);
    return (direction, line) => {
        const foot = footToward(direction);
        return foot && line.reduce(moveNearest, foot);
    };
}
