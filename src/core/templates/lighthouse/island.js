import {around, between, curveThrough, plus, times} from '../placing.js';

export const SEA_LEVEL = 0.2;
export const LAWN = 0.6;

const STONES = ['#8B8A94', '#77767F', '#9B99A1'];

export function addSea(kit) {
    const sea = kit.cylinder('Sea', {at: [0, SEA_LEVEL / 2, 0], size: [4.2, SEA_LEVEL, 4.2], color: '#1C8598', locked: true});
    kit.cylinder('Shallows', {on: sea, at: [-0.1, 0.1, -0.2], size: [3, 0.012, 2.7], sides: 16, color: '#4BB2BC', locked: true});
    const {draw} = kit.sketch('Waves', {on: sea, at: [0, 0.104, 0], locked: true, motion: {type: 'spin', period: 120}});
    times(26, (index) => {
        const spot = around(index * 14 + between(-5, 5), between(1.6, 1.95));
        const crest = times(3, (point) => plus(spot, [0.1 * (point - 1), 0, point === 1 ? 0.025 : 0]));
        draw('ribbon', '#B5E6EC', 0.028, curveThrough(crest, 6), {normal: [0, 1, 0]});
    });
}

function addRocks(kit, island) {
    const cliff = kit.cylinder('Cliff', {on: island, at: [0, 0.26, 0], size: [2.15, 0.42, 1.85], sides: 11, taper: 0.2, color: STONES[0]});
    const rock = (name, index, at, size) =>
        kit.sphere(name, {on: cliff, at, size, sides: 6, turn: [between(-25, 25), between(0, 90), between(-25, 25)], color: STONES[index % 3]});
    times(9, (index) => {
        const [x, , z] = around(40 * index + 12, 0.8);
        rock(`Crag ${index + 1}`, index, [x, -0.1, 0.85 * z], [between(0.52, 0.66), between(0.5, 0.62), between(0.5, 0.6)]);
    });
    [-68, -57, -8, 52, 61, 130, -140].forEach((degrees, index) => {
        const [x, , z] = around(degrees, 1.22);
        rock(`Boulder ${index + 1}`, index, [x, -0.17, 0.87 * z], between(0.14, 0.23));
    });
}

function addPine(kit, name, {on, at, height}) {
    const trunk = kit.cylinder(name, {on, at, size: [0.06, 0.24, 0.06], sides: 6, color: '#6B4226'});
    ['#1B7A52', '#238C5C', '#35A06A'].forEach((color, tier) => {
        const width = height * (0.56 - 0.13 * tier);
        const size = [width, 0.46 * height, width];
        kit.cone(`${name} boughs ${tier + 1}`, {on: trunk, at: [0, height * (0.33 + 0.23 * tier), 0], turn: [0, 25 * tier, 0], size, sides: 7, color});
    });
}

function addJetty(kit, island) {
    const jetty = kit.cube('Jetty', {on: island, at: [-0.62, 0.07, 1.2], turn: [0, -28, 0], size: [0.24, 0.03, 0.7], color: '#6B4226'});
    times(7, (index) =>
        kit.cube(`Plank ${index + 1}`, {on: jetty, at: [0, 0.025, 0.1 * index - 0.3], size: [0.32, 0.02, 0.088], color: index % 2 ? '#B9814E' : '#C8925C'}),
    );
    const {draw} = kit.sketch('Jetty posts', {on: jetty});
    for (const x of [-0.17, 0.17]) {
        for (const z of [-0.25, 0.03, 0.31]) {
            draw(
                'tube',
                '#7A4A28',
                0.042,
                [-0.16, 0.09].map((y) => [x, y, z]),
            );
        }
    }
}

/** The beach and all that grows or lies on it. Buildings stand at the height `LAWN` on it. */
export function addIsland(kit) {
    const island = kit.cylinder('Island', {at: [-0.1, SEA_LEVEL + 0.05, -0.2], size: [2.72, 0.1, 2.4], sides: 14, taper: 0.1, color: '#EBD3A0'});
    addRocks(kit, island);
    kit.cylinder('Lawn', {on: island, at: [0, LAWN - 0.07, 0], size: [1.84, 0.14, 1.6], sides: 11, taper: 0.2, color: '#6DB35F'});
    addPine(kit, 'West pine', {on: island, at: [-0.64, LAWN, 0.24], height: 0.58});
    addPine(kit, 'Tall pine', {on: island, at: [0.5, LAWN + 0.04, -0.36], height: 0.76});
    addPine(kit, 'East pine', {on: island, at: [0.74, LAWN, -0.06], height: 0.46});
    addJetty(kit, island);
    return island;
}
