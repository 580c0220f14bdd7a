import {around, times} from '../placing.js';
import {LAWN} from './island.js';

const WHITE = '#F4EDE0';
const RED = '#D8472B';
const IRON = '#1F3042';
const LAMPLIGHT = '#FFC94D';

const BANDS = 5;
const BAND_HEIGHT = 0.28;
const GALLERY = 0.04 + BANDS * BAND_HEIGHT;

const towerWidth = (band) => 0.58 - 0.044 * band;

function addIronwork(kit, gallery) {
    const {draw} = kit.sketch('Railing', {on: gallery});
    const upright = (degrees, radius, height) => draw('tube', IRON, 0.013, [around(degrees, radius), around(degrees, radius, height)]);
    draw(
        'tube',
        IRON,
        0.015,
        times(25, (index) => around(15 * index, 0.26, 0.13)),
    );
    times(12, (index) => upright(30 * index, 0.26, 0.13));
    times(6, (index) => upright(60 * index + 30, 0.152, 0.3));
}

function addLamp(kit, lantern) {
    const lamp = kit.cylinder('Lamp', {on: lantern, size: [0.29, 0.27, 0.29], color: LAMPLIGHT, finish: 'glow', motion: {type: 'spin', period: 8}});
    kit.cylinder('Beam', {
        on: lamp,
        at: [-1.25, 0, 0],
        turn: [0, 0, -90],
        size: [0.95, 2.3, 0.95],
        taper: 0.84,
        finish: 'glow',
        opacity: 0.42,
        color: LAMPLIGHT,
        texture: 'beam.png',
    });
    kit.sketch('Halo', {on: lamp, size: 4.5}).draw('glow', LAMPLIGHT, 0.1, [[0, 0, 0]]);
    return lamp;
}

export function addLighthouse(kit, island) {
    const tower = kit.cylinder('Lighthouse', {on: island, at: [-0.18, LAWN + 0.03, -0.16], size: [0.66, 0.08, 0.66], color: '#CFC6B8'});
    times(BANDS, (band) =>
        kit.cylinder(`Tower band ${band + 1}`, {
            on: tower,
            at: [0, 0.04 + BAND_HEIGHT * (band + 0.5), 0],
            size: [towerWidth(band), BAND_HEIGHT, towerWidth(band)],
            taper: Number((1 - towerWidth(band + 1) / towerWidth(band)).toFixed(3)),
            color: band % 2 ? RED : WHITE,
        }),
    );
    const opening = (name, band, size) =>
        kit.capsule(name, {on: tower, at: around(-12, towerWidth(band) / 2, 0.04 + BAND_HEIGHT * band), turn: [-4, -12, 0], size, color: IRON});
    opening('Tower door', 0.25, [0.13, 0.28, 0.04]);
    opening('Lower window', 2.5, [0.07, 0.13, 0.025]);
    opening('Upper window', 4.5, [0.07, 0.13, 0.025]);

    const gallery = kit.cylinder('Gallery', {on: tower, at: [0, GALLERY, 0], size: [0.56, 0.04, 0.56], color: IRON});
    addIronwork(kit, gallery);
    const lantern = kit.cylinder('Lantern', {on: gallery, at: [0, 0.16, 0], size: [0.27, 0.28, 0.27], color: '#6F8CA3', finish: 'gloss'});
    const roof = kit.cone('Lantern roof', {on: gallery, at: [0, 0.41, 0], size: [0.46, 0.23, 0.46], color: RED});
    kit.sphere('Finial', {on: roof, at: [0, 0.13, 0], size: 0.06, color: IRON});
    return {tower, lamp: addLamp(kit, lantern)};
}

export function addCottage(kit, island) {
    const cottage = kit.cube('Cottage', {on: island, at: [0.33, LAWN + 0.14, 0.24], turn: [0, -14, 0], size: [0.52, 0.3, 0.38], color: WHITE});
    kit.cylinder('Gables', {on: cottage, at: [0, 0.21, 0], turn: [-90, 90, 0], size: [0.44, 0.52, 0.25], sides: 3, color: WHITE});
    for (const [name, side] of [
        ['Front roof', 1],
        ['Back roof', -1],
    ]) {
        kit.cube(name, {on: cottage, at: [0, 0.24, 0.113 * side], turn: [45 * side, 0, 0], size: [0.6, 0.028, 0.345], color: '#27607F'});
    }
    kit.cube('Chimney', {on: cottage, at: [0.16, 0.35, -0.06], size: [0.07, 0.2, 0.07], color: '#A8502F'});
    kit.cube('Cottage door', {on: cottage, at: [0, -0.055, 0.19], size: [0.1, 0.19, 0.02], color: '#7A4A28'});
    const candles = [
        ['Left', -0.16],
        ['Right', 0.16],
    ].map(([side, x]) => {
        const pane = kit.cube(`${side} window`, {on: cottage, at: [x, 0, 0.19], size: [0.11, 0.11, 0.012], color: IRON});
        return kit.cube(`${side} candlelight`, {on: pane, size: [0.09, 0.09, 0.024], color: LAMPLIGHT, finish: 'glow'});
    });
    return {cottage, candles};
}
