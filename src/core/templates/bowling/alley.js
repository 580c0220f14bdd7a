import {DECORATION} from '../createKit.js';
import {times} from '../placing.js';

export const LANE_TOP = 0.12;

const TEAL = '#0E7A72';
const NIGHT = '#0A1420';
const GOLD = '#FFCB57';
const LENGTH = 7;

function addSide(kit, lane, side, sign) {
    kit.cube(`${side} gutter`, {on: lane, at: [0.86 * sign, -0.02, 0], size: [0.22, 0.08, LENGTH], color: '#17394A', physics: {friction: 0.1}});
    const rail = kit.cube(`${side} rail`, {on: lane, at: [1.02 * sign, 0.1, 0], size: [0.1, 0.32, LENGTH], color: TEAL, physics: {friction: 0}});
    const {draw} = kit.sketch(`${side} lights`, {on: rail, physics: DECORATION});
    times(11, (index) => draw('glow', GOLD, 0.085, [[0, 0.18, 0.55 * index - 2.4]]));
}

function addHood(kit, lane) {
    const hood = kit.cube('Hood', {on: lane, at: [0, 1.26, -3.3], size: [2.24, 0.48, 1], color: TEAL});
    kit.text('Sign', {content: 'LUCKY LANE', size: 0.25, color: GOLD, depth: 0.03}, {on: hood, at: [0, 0, 0.51], physics: DECORATION});
    kit.cube('Left wall', {on: hood, at: [-1.03, -0.78, 0], size: [0.14, 1.08, 0.94], color: TEAL});
    kit.cube('Right wall', {on: hood, at: [1.03, -0.78, 0], size: [0.14, 1.08, 0.94], color: TEAL});
    kit.cube('Cushion', {on: hood, at: [0, -0.78, -0.34], size: [1.92, 1.08, 0.28], color: NIGHT, physics: {bounciness: 0}});
}

/** The lane and all that is fixed to it. Gives the zone around the pins. */
export function addAlley(kit) {
    const lane = kit.cube('Lane', {at: [0, LANE_TOP / 2, -0.5], size: [1.5, LANE_TOP, LENGTH], texture: 'boards.jpg', physics: {friction: 0.2}, locked: true});
    const {draw} = kit.sketch('Arrows', {on: lane, at: [0, LANE_TOP / 2 + 0.003, 0], physics: DECORATION, locked: true});
    times(7, (index) => {
        const [x, z] = [0.17 * (index - 3), 0.14 * Math.abs(index - 3) - 0.1];
        draw(
            'marker',
            '#8A4A24',
            0.07,
            [z, z - 0.16].map((along) => [x, 0, along]),
            {widths: [1, 0], normal: [0, 1, 0]},
        );
    });
    addSide(kit, lane, 'Left', -1);
    addSide(kit, lane, 'Right', 1);
    addHood(kit, lane);
    return kit.cube('Pin deck', {
        on: lane,
        at: [0, 0.1, -2.6],
        size: [1.92, 0.12, 1.8],
        color: GOLD,
        opacity: 0.05,
        physics: {zone: true, invisible: true},
        locked: true,
    });
}
