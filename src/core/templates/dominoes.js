import {Color} from 'three';
import {DECORATION} from './createKit.js';
import {around, viewOf} from './placing.js';

const COUNT = 40;
const SIZE = [0.22, 0.44, 0.064];
const GAP = 0.235;
const SPIRAL = {outerRadius: 1.35, narrowingPerTurn: 0.5};
const RAINBOW = ['#F6A91E', '#EE6A2C', '#DC3F6A', '#8A55B0', '#2F7FD0', '#149C9A', '#62B356'];

const CORNERS = [
    [-1, -1],
    [1, 1],
    [-1, 1],
    [1, -1],
    [-1, 0],
    [1, 0],
];

/** Pips come in opposite pairs, and an odd one sits in the middle. */
const pipsOf = (number) => [...CORNERS.slice(0, number - (number % 2)), ...(number % 2 ? [[0, 0]] : [])];

function colorAt(share) {
    const place = share * (RAINBOW.length - 1);
    return `#${new Color(RAINBOW[Math.floor(place)]).lerp(new Color(RAINBOW[Math.ceil(place)]), place % 1).getHexString()}`;
}

function addDomino(kit, index, degrees, radius) {
    const id = kit.cube(`Domino ${index + 1}`, {
        at: around(degrees, radius, SIZE[1] / 2),
        turn: [0, degrees + 94, 0],
        size: SIZE,
        color: colorAt(index / (COUNT - 1)),
        physics: {body: 'dynamic', mass: 0.3, friction: 0.3, bounciness: 0},
    });
    // Each pip is a peg through the domino. Squashing the sketch flattens its round ends onto both faces.
    const {draw} = kit.sketch(`Pips ${index + 1}`, {on: id, size: [1, 1, 0.2], physics: DECORATION});
    [1 + (index % 6), 1 + ((2 * index + Math.floor(index / 6)) % 6)].forEach((number, half) => {
        for (const [x, y] of pipsOf(number)) {
            draw(
                'tube',
                '#FFFFFF',
                0.036,
                [-0.16, 0.16].map((z) => [0.052 * x, 0.052 * y + 0.21 * (half - 0.5), z]),
            );
        }
    });
    return id;
}

function addSpiral(kit) {
    const ids = [];
    for (let degrees = 0; ids.length < COUNT;) {
        const radius = SPIRAL.outerRadius - (SPIRAL.narrowingPerTurn * degrees) / 360;
        ids.push(addDomino(kit, ids.length, degrees, radius));
        degrees += (180 * GAP) / (Math.PI * radius);
    }
    return ids;
}

function build(kit) {
    const lane = SPIRAL.outerRadius;
    const ball = kit.sphere('Ball', {
        at: [-1.15, 0.554, lane],
        size: 0.38,
        color: '#E5572F',
        finish: 'gloss',
        physics: {body: 'dynamic', mass: 0.25, friction: 0.1},
    });
    const ramp = kit.ramp('Ramp', {at: [-0.8, 0.29, lane], size: [1.1, 0.22, 0.5], color: '#D2A466'});
    kit.cube('Ramp base', {on: ramp, at: [0, -0.2, 0], size: [1.1, 0.18, 0.5], color: '#B98648'});
    const gate = kit.cube('Gate', {on: ramp, at: [-0.19, 0.09, 0], turn: [0, 0, -11.3], size: [0.04, 0.11, 0.5], color: '#0B6E69'});
    const dominoIds = addSpiral(kit);

    kit.rule({type: 'tap', objectIds: [ball, ramp]}, {type: 'hide', objectIds: [gate]});
    kit.rule({type: 'fall', objectIds: dominoIds}, {type: 'addToCounter', counterId: 'fallen', value: 1});
    kit.rule({type: 'counter', counterId: 'fallen', value: COUNT}, {type: 'wait', seconds: 1.5}, {type: 'end', text: 'Every domino is down!'});
}

export const dominoes = {
    key: 'dominoes',
    title: 'Domino Run',
    kind: 'Physics toy',
    textures: [],
    settings: {
        backdrop: 'day',
        ambient: 1.2,
        hint: 'Tap the ball to let it roll',
        counters: [{id: 'fallen', name: 'Fallen'}],
        viewpoint: viewOf([0, 0.2, 0.3], {away: 8, side: -26, above: 40}),
    },
    build,
};
