import {C} from '../palette.js';
import {times} from '../patterns.js';
import {around, ball, box, cone, corners, cylinder, disc, group, hoop, lump, model, pair, pipe, rod} from './kit.js';

const eyes = (x, y, z, radius = 0.028) =>
    pair((side) =>
        ball(radius, C.ink, 10)
            .at(side * x, y, z)
            .finish('gloss'),
    );

const limb = (from, to, radius, color, end) => [ball(radius, color, 10).at(...from), rod(from, to, radius, color), ball(radius * 1.25, end, 12).at(...to)];

export const CHARACTERS = [
    model('Robot', 1, 'toy machine android', () => [
        pair((side) => [
            box(0.18, 0.09, 0.26, C.navy, 0.04).at(side * 0.13, 0, 0.03),
            cylinder(0.05, 0.2, C.silver).at(side * 0.13, 0.07),
            disc(0.07, 0.06, C.gold)
                .turn(0, 90)
                .at(side * 0.28, 0.86),
        ]),
        box(0.46, 0.4, 0.32, C.teal, 0.08).at(0, 0.24),
        box(0.28, 0.16, 0.03, C.cream, 0.014).at(0, 0.37, 0.155),
        [C.red, C.gold, C.blue].map((color, index) => disc(0.028, 0.03, color, 12).at((index - 1) * 0.08, 0.45, 0.17)),
        cylinder(0.07, 0.06, C.silver).at(0, 0.63),
        box(0.52, 0.37, 0.38, C.aqua, 0.1).at(0, 0.67),
        box(0.4, 0.23, 0.1, C.ink, 0.05).at(0, 0.74, 0.15),
        group(
            pair((side) => disc(0.04, 0.02, C.yellow).at(side * 0.09, 0.88)),
            hoop(0.04, 0.009, C.yellow, 180).turn(0, 0, 180).at(0, 0.82),
        )
            .at(0, 0, 0.2)
            .finish('glow'),
        cylinder(0.012, 0.12, C.silver, 8).at(0, 1.03),
        ball(0.04, C.coral).at(0, 1.17),
        limb([-0.25, 0.56, 0], [-0.44, 0.74, 0.06], 0.045, C.silver, C.gold),
        limb([0.25, 0.56, 0], [0.36, 0.32, 0.04], 0.045, C.silver, C.gold),
    ]),
    model('Astronaut', 1.1, 'space person spacesuit explorer', () => [
        pair((side) => [
            box(0.18, 0.11, 0.25, C.slate, 0.05).at(side * 0.11, 0, 0.025),
            cylinder(0.085, 0.28, C.white).at(side * 0.11, 0.08),
            cylinder(0.089, 0.035, C.orange).at(side * 0.11, 0.17),
        ]),
        box(0.44, 0.42, 0.32, C.white, 0.12).at(0, 0.3),
        box(0.38, 0.42, 0.18, C.silver, 0.05).at(0, 0.36, -0.21),
        box(0.2, 0.13, 0.05, C.silver, 0.02).at(0, 0.46, 0.16),
        pair((side) => disc(0.025, 0.03, side > 0 ? C.red : C.blue, 12).at(side * 0.045, 0.525, 0.185)),
        hoop(0.16, 0.035, C.orange).turn(90).at(0, 0.72),
        ball(0.26, C.white, 22).at(0, 0.92),
        ball(0.2, C.navy, 22).size(1.05, 0.85, 0.85).at(0, 0.92, 0.115).finish('gloss'),
        limb([-0.22, 0.61, 0], [-0.42, 0.78, 0.05], 0.068, C.white, C.orange),
        limb([0.22, 0.61, 0], [0.34, 0.38, 0.04], 0.068, C.white, C.orange),
    ]),
    model('Snowman', 1.3, 'winter snow christmas', () => [
        [
            [0.36, 0.34],
            [0.27, 0.8],
            [0.2, 1.17],
        ].map(([radius, y]) => ball(radius, '#FFFFFF', 20).at(0, y)),
        eyes(0.07, 1.23, 0.175, 0.024),
        cone(0.035, 0.2, C.orange, 10).turn(90).at(0, 1.17, 0.18),
        [
            [0.88, 0.255],
            [0.76, 0.265],
            [0.48, 0.33],
        ].map(([y, z]) => ball(0.028, C.ink, 10).at(0, y, z)),
        hoop(0.17, 0.05, C.red).turn(90).at(0, 1.02),
        box(0.1, 0.28, 0.04, C.red, 0.018).at(0.15, 0.76, 0.25).turn(-16, 25),
        group(cylinder(0.22, 0.025, C.ink, 20), cylinder(0.135, 0.22, C.ink), cylinder(0.139, 0.075, C.teal))
            .at(0, 1.32)
            .turn(-6, 0, 6),
        pair((side) => [rod([side * 0.24, 0.85, 0], [side * 0.6, 1.05, 0], 0.016, C.bark), rod([side * 0.5, 0.99, 0], [side * 0.52, 1.13, 0], 0.011, C.bark)]),
    ]),
    model('Cat', 0.45, 'animal pet kitten', () => [
        ball(0.26, C.orange, 18).size(1, 1.2, 1).at(0, 0.3),
        ball(0.17, C.cream).size(1, 1.3, 0.7).at(0, 0.33, 0.16),
        ball(0.23, C.orange, 18).size(1.12, 0.95, 1).at(0, 0.72, 0.05),
        pair((side) => [
            group(cone(0.095, 0.18, C.orange, 10), cone(0.06, 0.12, C.pink, 10).at(0, 0.015, 0.035))
                .at(side * 0.14, 0.86, 0.05)
                .turn(0, 0, side * -20),
            ball(0.075, C.cream)
                .size(1, 0.7, 1.3)
                .at(side * 0.11, 0.04, 0.21),
            ball(0.052, C.cream).at(side * 0.04, 0.66, 0.245),
            [0.02, -0.02].map((rise) => rod([side * 0.07, 0.66, 0.27], [side * 0.27, 0.66 + rise * 2, 0.27], 0.004, C.white)),
        ]),
        eyes(0.1, 0.76, 0.25),
        ball(0.022, C.rose, 10).at(0, 0.7, 0.285),
        hoop(0.16, 0.025, C.teal).turn(100).at(0, 0.55, 0.03),
        pipe(
            [
                [0, 0.08, -0.2],
                [0.28, 0.08, -0.2],
                [0.4, 0.25, -0.14],
                [0.38, 0.46, -0.12],
            ],
            0.045,
            C.orange,
        ),
        ball(0.05, C.cream).at(0.38, 0.46, -0.12),
    ]),
    model('Penguin', 0.7, 'animal bird winter ice', () => [
        ball(0.3, C.navy, 20).size(1, 1.25, 0.95).at(0, 0.39),
        ball(0.24, C.white, 20).size(1, 1.25, 0.85).at(0, 0.37, 0.105),
        ball(0.22, C.navy, 20).at(0, 0.78),
        pair((side) => [
            ball(0.1, C.white).at(side * 0.065, 0.78, 0.118),
            ball(0.06, C.navy)
                .size(0.8, 3.4, 1.8)
                .at(side * 0.32, 0.44)
                .turn(0, 0, side * 25),
            ball(0.09, C.orange)
                .size(1, 0.4, 1.4)
                .at(side * 0.12, 0.035, 0.14),
        ]),
        eyes(0.075, 0.8, 0.208, 0.023),
        cone(0.045, 0.11, C.orange, 10).turn(90).at(0, 0.745, 0.2),
    ]),
    model('Sheep', 0.8, 'animal farm lamb wool', () => [
        corners(0.14, 0.18, (x, z) => cylinder(0.045, 0.28, C.ink, 10).at(x, 0, z)),
        times(3, (ring) =>
            around(7, () => lump(0.16, C.white).at(0, 0, 0.17))
                .turn(90, 0)
                .at(0, 0.48, (ring - 1) * 0.19),
        ),
        lump(0.1, C.white).at(0, 0.52, -0.36),
        ball(0.15, C.ink).size(0.9, 1, 1.15).at(0, 0.62, 0.4),
        lump(0.11, C.white).at(0, 0.77, 0.37),
        pair((side) => [
            ball(0.04, C.ink, 10)
                .size(2.2, 0.9, 1)
                .at(side * 0.18, 0.66, 0.38)
                .turn(0, 0, side * -20),
            ball(0.034, C.white, 10).at(side * 0.062, 0.66, 0.53),
        ]),
        eyes(0.064, 0.66, 0.556, 0.016),
    ]),
    model('Rubber Duck', 0.3, 'animal bird toy bath', () =>
        group(
            ball(0.3, C.yellow, 20).size(1, 0.78, 1.25).at(0, 0.23),
            cone(0.15, 0.26, C.yellow).at(0, 0.28, -0.26).turn(-48),
            ball(0.2, C.yellow, 20).at(0, 0.57, 0.16),
            ball(0.1, C.orange).size(1.1, 0.42, 1.1).at(0, 0.53, 0.36),
            eyes(0.1, 0.63, 0.315),
            pair((side) =>
                ball(0.13, C.gold)
                    .size(0.4, 0.85, 1.45)
                    .at(side * 0.275, 0.27, -0.02)
                    .turn(15),
            ),
        )
            .turn(0, -15)
            .finish('gloss'),
    ),
];
