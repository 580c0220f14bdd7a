import {around, between, curveThrough, plus, times, viewOf} from './placing.js';

const BARKS = ['#96603C', '#7E4B2F', '#A87049'];
const PINKS = ['#F7A3BF', '#FAC2D4', '#F28DB0'];
const GREENS = ['#3F9E62', '#7CC488', '#2A8050'];

// Where each limb ends: degrees around the trunk, and metres out and up.
const LIMBS = [
    [95, 0.68, 0.92],
    [-85, 0.66, 1],
    [175, 0.58, 1.02],
    [-15, 0.52, 1.08],
    [50, 0.48, 1.26],
    [-135, 0.48, 1.28],
    [125, 0.38, 1.42],
    [-60, 0.34, 1.44],
    [10, 0.3, 1.46],
    [200, 0.1, 1.56],
];

const FORK = 0.58;

/** The middle of the trunk, which sways as it rises. */
const spine = (height) => [0.07 * Math.sin(height * 7.5), height, 0];

/** A limb winds up the trunk before it leaves it, so together the limbs make the trunk. */
function limbLine([degrees, out, up]) {
    const inTrunk = times(4, (index) => plus(spine(0.03 + (index * FORK) / 3.3), around(degrees - 35 * (3 - index), [0.075, 0.045, 0.04, 0.05][index])));
    const rise = up - FORK;
    return curveThrough(
        [...inTrunk, around(degrees + 10, 0.36 * out, FORK + 0.42 * rise), around(degrees - 8, 0.74 * out, FORK + 0.64 * rise), around(degrees, out, up)],
        36,
    );
}

function twigLine(start, degrees) {
    const [out, up] = [between(0.14, 0.25), between(0.08, 0.22)];
    return curveThrough([start, plus(start, around(degrees - 14, 0.55 * out, 0.35 * up)), plus(start, around(degrees, out, up))], 10);
}

function drawTree(kit) {
    const {id, draw} = kit.sketch('Tree', {sketchProps: {drawsItself: true, seconds: 8}});
    times(9, (index) => {
        const [degrees, reach] = [40 * index + between(-10, 10), between(0.28, 0.4)];
        const root = [
            plus(spine(0.2), around(degrees + 30, 0.03)),
            around(degrees + 10, 0.11, 0.06),
            around(degrees, 0.21, 0.015),
            around(degrees - 12, reach, 0.005),
        ];
        draw('taper', BARKS[index % 3], 0.095, curveThrough(root));
    });
    const sprays = LIMBS.flatMap((limb, index) => {
        const line = limbLine(limb);
        const twigs = [23, 26, 28, 30, 31, 33, 34, 35].map((joint, turn) => twigLine(line[joint], limb[0] + (turn % 2 ? 1 : -1) * between(35, 110)));
        draw('taper', BARKS[index % 3], 0.1, line);
        twigs.forEach((twig) => draw('taper', BARKS[1], 0.022, twig));
        return [line.slice(31), ...twigs.slice(1).map((twig) => twig.slice(3))].map((points) => ({points, normal: around(limb[0] / 4, 0.95, 0.3)}));
    });
    sprays.forEach(({points, normal}, index) => draw('blossom', PINKS[index % 3], 0.088, points, {normal}));
    return id;
}

function drawGrass(kit, tree) {
    const {draw} = kit.sketch('Grass', {on: tree, sketchProps: {drawsItself: true, seconds: 3}});
    times(24, (tuft) => {
        const foot = around(137.5 * tuft, between(0.3, 0.56));
        times(4, (blade) => {
            const [degrees, lean, height] = [between(0, 360), between(0.03, 0.08), between(0.07, 0.16)];
            const line = [foot, plus(foot, around(degrees, 0.35 * lean, 0.6 * height)), plus(foot, around(degrees, lean, height))];
            draw('taper', GREENS[(tuft + blade) % 3], 0.019, curveThrough(line, 5));
        });
    });
}

function drawPetals({draw}, count, heightOf) {
    times(count, (index) => {
        const spot = around(137.5 * index, between(0.3, 0.74), heightOf());
        const tip = plus(spot, around(between(0, 360), 0.055, Math.min(spot[1], 0.02)));
        draw('ribbon', PINKS[index % 3], 0.034, [spot, tip], {normal: around(between(-60, 60), 0.45, 0.89)});
    });
}

export const blossomTree = {
    key: 'blossomTree',
    title: 'Blossom Tree',
    kind: '3D sketch',
    textures: [],
    settings: {viewpoint: viewOf([0, 0.85, 0], {away: 5.1, side: 6, above: 14})},
    build(kit) {
        const tree = drawTree(kit);
        drawGrass(kit, tree);
        drawPetals(kit.sketch('Fallen petals', {on: tree, sketchProps: {drawsItself: true, seconds: 10}}), 40, () => 0.008);
        const drifting = kit.sketch('Drifting petals', {on: tree, sketchProps: {drawsItself: true, seconds: 10}, motion: {type: 'spin', period: 24}});
        drawPetals(drifting, 14, () => between(0.15, 0.8));
    },
};
