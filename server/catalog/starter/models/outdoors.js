import {C} from '../palette.js';
import {times} from '../patterns.js';
import {awning} from './buildings.js';
import {around, ball, box, cone, corners, cylinder, group, lathe, lump, model, pair, pipe, rod, slab, taper} from './kit.js';
import {fir} from './plants.js';

const peak = (radius, height) =>
    group(taper(radius, radius * 0.34, height * 0.66, C.slate, 7), cone(radius * 0.34, height * 0.34, C.white, 7).at(0, height * 0.66));

const flame = (color) => lathe('0,0 0.13,0.05 0.17,0.17 0.1,0.36 0,0.58', color, 6).faceted().finish('glow');

const archHeight = (x) => 0.3 * (1 - x * x);

export const OUTDOORS = [
    model('Island', 2.8, 'sea beach land terrain water nature', () => [
        cylinder(1.4, 0.1, C.teal, 40).finish('gloss'),
        cylinder(1.16, 0.105, C.aqua, 13),
        taper(1.08, 0.92, 0.08, C.sand, 13).at(0, 0.1).faceted(),
        group(taper(0.8, 0.68, 0.24, C.stone, 9).faceted(), taper(0.72, 0.58, 0.08, C.lime, 9).at(0, 0.24).faceted()).at(-0.08, 0.17, -0.1),
        fir().size(0.33).at(-0.45, 0.47, -0.25),
        fir().size(0.24).at(-0.15, 0.47, -0.5),
        around(5, (index) => lump(0.08 + (index % 2) * 0.05, C.slate, 0).at(0.2, 0.2, 0.82)),
    ]),
    model('Mountains', 2.8, 'hill peak snow landscape terrain nature', () => [
        taper(1.5, 1.4, 0.08, C.lime, 11).size(1, 1, 0.8).faceted(),
        [
            [0, -0.2, 0.9, 1.7],
            [-0.7, 0.1, 0.62, 1.05],
            [0.72, 0, 0.62, 1.2],
        ].map(([x, z, radius, height]) =>
            peak(radius, height)
                .faceted()
                .at(x, 0.07, z)
                .turn(0, x * 40),
        ),
        [
            [-0.3, 0.8],
            [0.15, 0.88],
            [0.5, 0.72],
            [-0.7, 0.78],
        ].map(([x, z]) => fir().size(0.2).at(x, 0.07, z)),
    ]),
    model('Rocks', 0.9, 'stone boulder nature', () => [
        lump(0.42, C.stone).size(1, 0.8, 0.85).at(0, 0.3),
        lump(0.26, C.slate, 0).at(0.48, 0.18, 0.2),
        lump(0.17, C.silver, 0).at(-0.3, 0.11, 0.4),
    ]),
    model('Cloud', 1.2, 'sky weather nature', () =>
        [
            [0, 0.42, 0, 0.42],
            [-0.45, 0.3, 0.05, 0.3],
            [0.46, 0.32, 0, 0.32],
            [0.16, 0.25, 0.28, 0.25],
            [-0.76, 0.2, 0, 0.19],
            [0.8, 0.2, 0.03, 0.19],
        ].map(([x, y, z, radius]) => ball(radius, '#E4F3FF', 18).at(x, y, z)),
    ),
    model('Campfire', 0.8, 'fire camping flame logs', () => [
        around(10, (index) => lump(0.1, index % 2 ? C.stone : C.slate, 0).at(0, 0.08, 0.42)),
        around(5, () => rod([0, 0.05, 0.32], [0.04, 0.17, 0], 0.05, C.bark)),
        flame(C.orange).size(1.1).at(0, 0.1),
        around(3, (index) =>
            flame(index ? C.coral : C.gold)
                .size(0.68)
                .at(0.03, 0.12, 0.1)
                .turn(10),
        ),
    ]),
    model('Tent', 1.7, 'camping shelter adventure', () => [
        slab('-0.7,0 0.7,0 0,0.95', 1.3, C.gold),
        slab('-0.78,0 -0.72,0 0,0.96 0.72,0 0.78,0 0,1.03', 1.4, C.orange),
        slab('-0.28,0 0.28,0 0,0.78', 0.02, C.ink).at(0, 0, 0.65),
        pair((side) => [
            rod([0, 0.78, 0.67], [side * 0.33, 0.02, 0.68], 0.012, C.cream, 0.045),
            cylinder(0.015, 1.12, C.bark, 8).at(0, 0, side * 0.71),
            rod([0, 1.06, side * 0.71], [0, 0.02, side * 1.1], 0.006, C.cream),
        ]),
    ]),
    model('Footbridge', 2, 'bridge river wooden garden', () => [
        times(13, (index) => (index - 6) / 6.3).map((x, index) =>
            box(0.155, 0.045, 0.75, index % 2 ? C.oak : '#D19E64', 0.01)
                .at(x, archHeight(x))
                .turn(0, 0, -x * 32),
        ),
        pair((side) => [
            [0, 0.22, 0.42].map((rise) =>
                pipe(
                    [-0.95, -0.5, 0, 0.5, 0.95].map((x) => [x, archHeight(x) + rise, side * 0.35]),
                    rise === 0.22 ? 0.016 : 0.03,
                    C.red,
                ),
            ),
            [-0.95, -0.48, 0, 0.48, 0.95].map((x) =>
                group(box(0.07, 0.54, 0.07, C.red), ball(0.045, C.gold, 10).at(0, 0.57)).at(x, archHeight(x) - 0.04, side * 0.35),
            ),
        ]),
    ]),
    model('Picket Fence', 1.5, 'garden farm wall', () => [
        times(7, (index) => slab('-0.06,0 0.06,0 0.06,0.62 0,0.72 -0.06,0.62', 0.02, C.white, 0.008).at((index - 3) * 0.21, 0.008)),
        [0.16, 0.46].map((y) => box(1.5, 0.07, 0.035, C.oak).at(0, y, -0.035)),
        [-0.55, -0.42, 0.3].map((x, index) => lump(0.1 - (index % 2) * 0.03, C.green, 0).at(x, 0.09, 0.08)),
    ]),
    model('Park Bench', 1.5, 'seat chair garden furniture', () => [
        times(3, (slat) => [
            box(1.5, 0.04, 0.13, C.oak, 0.012).at(0, 0.42, slat * 0.15 - 0.12),
            box(1.5, 0.11, 0.035, C.oak, 0.012)
                .at(0, 0.52 + slat * 0.13, -0.21 - slat * 0.025)
                .turn(-11),
        ]),
        pair((side) =>
            group(
                pipe(
                    [
                        [0, 0, -0.3],
                        [0, 0.4, -0.22],
                        [0, 0.88, -0.31],
                    ],
                    0.025,
                    C.pine,
                ),
                pipe(
                    [
                        [0, 0, 0.25],
                        [0, 0.5, 0.25],
                        [0, 0.64, 0.15],
                        [0, 0.63, -0.25],
                    ],
                    0.025,
                    C.pine,
                ),
                rod([0, 0.4, -0.22], [0, 0.4, 0.25], 0.022, C.pine),
            ).at(side * 0.66, 0),
        ),
    ]),
    model('Street Lamp', 2, 'light lantern city park', () => [
        lathe('0,0 0.17,0 0.17,0.06 0.1,0.12 0.075,0.42 0.04,0.48 0.032,1.36 0.07,1.4 0.04,1.44 0.13,1.5 0,1.5', C.navy, 12),
        taper(0.12, 0.2, 0.3, C.yellow, 6).at(0, 1.5).finish('glow'),
        around(6, () => rod([0, 1.5, 0.12], [0, 1.8, 0.2], 0.012, C.navy)),
        cone(0.27, 0.17, C.navy, 6).at(0, 1.8).faceted(),
        ball(0.035, C.gold, 10).at(0, 1.99),
    ]),
    model('Market Stall', 1.6, 'shop fruit food village', () => [
        box(1.3, 0.55, 0.6, C.oak, 0.02),
        times(3, (plank) => box(1.32, 0.015, 0.62, C.wood).at(0, 0.12 + plank * 0.14)),
        corners(0.62, 0.27, (x, z) => cylinder(0.025, 1.42 - z * 0.4, C.wood, 8).at(x, 0, z)),
        awning(1.45, C.teal).size(1, 1, 1.7).at(0, 1.41, 0.02),
        [C.red, C.lime, C.orange].map((color, crate) =>
            group(
                box(0.36, 0.08, 0.42, C.wood),
                times(9, (index) => ball(0.058, color, 9).at(((index % 3) - 1) * 0.11, 0.11, (Math.floor(index / 3) - 1) * 0.12)),
            )
                .at((crate - 1) * 0.39, 0.57, 0.04)
                .turn(10),
        ),
    ]),
];
