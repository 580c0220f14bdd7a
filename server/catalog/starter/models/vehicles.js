import {C} from '../palette.js';
import {times} from '../patterns.js';
import {around, ball, box, corners, curved, cylinder, disc, fan, group, hoop, lathe, model, pair, pipe, rod, slab, slices, taper} from './kit.js';

// Vehicles head along +x, so that their side is seen from the front.

const wheel = (radius, hub = C.silver) => group(hoop(radius * 0.68, radius * 0.32, C.ink).size(1, 1, 1.4), disc(radius * 0.55, radius * 0.75, hub, 14));

const axle = (x, track, radius, hub) => pair((side) => wheel(radius, hub).at(x, radius, side * track));

const lamps = (x, y, z) =>
    pair((side) =>
        ball(0.055, C.yellow, 10)
            .size(0.5, 1, 1)
            .at(x, y, side * z)
            .finish('glow'),
    );

const glass = (width, height, depth) => box(width, height, depth, C.sky, 0.02).finish('gloss');

/** A lathe that lies along x. */
const hull = (outline, color) => lathe(curved(outline, 16), color, 16).turn(0, 0, -90);

const porthole = (radius, depth) => group(disc(radius, depth, C.white), disc(radius * 0.72, depth + 0.015, C.blue).finish('gloss'));

export const VEHICLES = [
    model('Car', 1.3, 'auto automobile road city', () => [
        box(1.5, 0.34, 0.7, C.red, 0.13).at(0, 0.13).finish('gloss'),
        slab('-0.5,0.42 0.3,0.42 0.13,0.7 -0.38,0.7', 0.5, C.white, 0.05),
        ['-0.45,0.49 -0.14,0.49 -0.14,0.68 -0.36,0.68', '-0.08,0.49 0.24,0.49 0.12,0.68 -0.08,0.68'].map((outline) => slab(outline, 0.61, C.sky)),
        slab('-0.535,0.49 0.325,0.49 0.2,0.695 -0.445,0.695', 0.46, C.sky),
        [-0.45, 0.45].map((x) => axle(x, 0.32, 0.17)),
        lamps(0.735, 0.33, 0.2),
        pair((end) => box(0.08, 0.07, 0.62, C.silver, 0.03).at(end * 0.74, 0.15)),
    ]),
    model('School Bus', 2, 'coach road city yellow', () => [
        box(1.7, 0.72, 0.72, C.gold, 0.09).at(-0.12, 0.16),
        box(0.5, 0.38, 0.66, C.gold, 0.08).at(0.8, 0.16),
        box(1.55, 0.05, 0.58, C.white, 0.024).at(-0.12, 0.86),
        times(5, (index) => glass(0.24, 0.22, 0.735).at(index * 0.3 - 0.73, 0.56)),
        glass(1.715, 0.22, 0.54).at(-0.12, 0.57),
        box(1.56, 0.03, 0.73, C.ink).at(-0.12, 0.45),
        box(0.03, 0.16, 0.24, C.ink, 0.01).at(1.045, 0.28),
        [-0.55, 0.72].map((x) => axle(x, 0.33, 0.18)),
        lamps(1.045, 0.39, 0.21),
    ]),
    model('Delivery Truck', 1.8, 'lorry van road cargo', () => [
        box(1.7, 0.1, 0.6, C.slate, 0.02).at(0, 0.18),
        box(1.15, 0.78, 0.76, C.white, 0.04).at(-0.3, 0.28),
        box(1, 0.14, 0.77, C.coral).at(-0.3, 0.58),
        box(0.54, 0.64, 0.7, C.teal, 0.1).at(0.58, 0.2),
        glass(0.28, 0.22, 0.715).at(0.58, 0.53),
        glass(0.1, 0.23, 0.52).at(0.81, 0.52),
        [-0.55, 0.55].map((x) => axle(x, 0.33, 0.18)),
        lamps(0.85, 0.37, 0.21),
    ]),
    model('Tractor', 1.4, 'farm field', () => [
        box(0.85, 0.36, 0.42, C.green, 0.08).at(0.28, 0.3),
        box(0.55, 0.36, 0.52, C.green, 0.05).at(-0.32, 0.34),
        glass(0.46, 0.4, 0.44).at(-0.32, 0.68),
        corners(0.23, 0.22, (x, z) => box(0.04, 0.42, 0.04, C.ink).at(x - 0.32, 0.68, z)),
        box(0.64, 0.07, 0.6, C.white, 0.03).at(-0.32, 1.08),
        cylinder(0.03, 0.35, C.ink, 10).at(0.4, 0.64, -0.1),
        axle(-0.35, 0.4, 0.35, C.yellow),
        axle(0.48, 0.29, 0.21, C.yellow),
        lamps(0.705, 0.53, 0.1),
    ]),
    model('Steam Train', 1.7, 'locomotive engine railway', () => [
        box(1.5, 0.1, 0.56, C.ink, 0.02).at(0, 0.24),
        group(
            disc(0.25, 0.9, C.teal),
            [-0.2, 0.15].map((z) => hoop(0.25, 0.016, C.gold).at(0, 0, z)),
            disc(0.22, 0.96, C.ink),
        )
            .turn(0, 90)
            .at(0.22, 0.58),
        box(0.52, 0.68, 0.58, C.red, 0.03).at(-0.46, 0.33),
        glass(0.28, 0.24, 0.595).at(-0.46, 0.68),
        box(0.66, 0.08, 0.7, C.ink, 0.035).at(-0.46, 1),
        lathe('0.07,0 0.07,0.14 0.14,0.28 0.11,0.34 0,0.32', C.ink).at(0.5, 0.8),
        ball(0.1, C.gold).at(0.12, 0.85),
        ball(0.075, C.yellow).at(0.7, 0.6).finish('glow'),
        slab('0.7,0.06 0.98,0.06 0.75,0.3 0.7,0.3', 0.54, C.red),
        axle(-0.44, 0.3, 0.26, C.red),
        [0.08, 0.46].map((x) => axle(x, 0.29, 0.17, C.red)),
    ]),
    model('Sailboat', 1.6, 'boat ship yacht sea sailing', () => [
        lathe(
            '0,0 0.16,0.02 0.25,0.12 0.275,0.19 0.29,0.26 0.255,0.26 0.25,0.23 0,0.23',
            ({x, y, z}) => (y < 0.19 ? C.red : Math.hypot(x, z) < 0.24 ? C.oak : C.white),
            16,
        ).size(2.5, 1, 1),
        box(0.34, 0.1, 0.24, C.white, 0.03).at(-0.15, 0.22),
        cylinder(0.018, 1.4, C.bark, 10).at(0.1, 0.2),
        rod([0.1, 0.42, 0], [-0.62, 0.42, 0], 0.014, C.bark),
        slab('0.07,0.45 0.07,1.5 -0.3,1 -0.6,0.45', 0.014, C.white),
        slab('0.07,0.62 0.07,0.74 -0.442,0.74 -0.507,0.62', 0.02, C.teal),
        slab('0.14,0.38 0.7,0.33 0.46,0.9 0.14,1.42', 0.014, C.gold),
        slab('0.1,1.5 0.1,1.6 -0.1,1.56', 0.01, C.red),
    ]),
    model('Propeller Plane', 1.6, 'airplane aeroplane aircraft fly sky animated', () => [
        hull('0,-0.8 0.07,-0.72 0.17,-0.1 0.2,0.35 0.15,0.56 0,0.6', C.red).at(0, 0.45).finish('gloss'),
        [0.32, 0.76].map((y) => box(0.36, 0.045, 1.65, C.cream, 0.022).at(0.2, y)),
        corners(0.1, 0.6, (x, z) => cylinder(0.012, 0.42, C.bark, 6).at(0.2 + x, 0.35, z)),
        pair((side) => [box(0.365, 0.05, 0.14, C.red, 0.02).at(0.2, 0.759, side * 0.6), rod([0.28, 0.33, side * 0.1], [0.32, 0.1, side * 0.22], 0.014, C.ink)]),
        ball(0.12, C.sky).size(1.5, 1, 1).at(-0.1, 0.6),
        box(0.2, 0.03, 0.6, C.cream, 0.014).at(-0.68, 0.46),
        slab('-0.78,0.48 -0.52,0.5 -0.68,0.76 -0.8,0.76', 0.015, C.cream, 0.01),
        axle(0.32, 0.23, 0.1),
        group(
            ball(0.06, C.gold),
            fan(3, () => ball(0.04, C.ink, 10).size(1, 4, 0.3).at(0, 0.17)),
        )
            .turn(0, 90)
            .at(0.63, 0.45)
            .spinning([0, 0, 1], 12),
    ]),
    model('Helicopter', 1.6, 'aircraft fly sky rescue animated', () => [
        ball(0.33, ({y}) => (y < -0.14 ? C.white : C.coral), 20)
            .size(1.35, 1, 0.95)
            .at(0.15, 0.45)
            .finish('gloss'),
        ball(0.25, C.sky, 24).size(1.3, 0.92, 1.08).at(0.31, 0.52).finish('gloss'),
        porthole(0.085, 0.6).at(0, 0.5),
        rod([-0.15, 0.52, 0], [-0.95, 0.62, 0], 0.12, C.coral, 0.04),
        slab('-1,0.55 -0.88,0.6 -1,0.86 -1.08,0.86', 0.02, C.white, 0.01),
        fan(2, () => box(0.04, 0.16, 0.012, C.ink))
            .at(-0.97, 0.66, 0.06)
            .spinning([0, 0, 1], 16),
        taper(0.12, 0.03, 0.16, C.white).at(0.1, 0.74),
        group(
            ball(0.05, C.gold),
            around(4, () => box(0.09, 0.014, 0.8, C.ink).at(0, 0, 0.42)),
        )
            .at(0.1, 0.91)
            .spinning([0, 1, 0], 8),
        pair((side) =>
            pipe(
                [
                    [-0.25, 0.02, side * 0.27],
                    [0.2, 0.02, side * 0.27],
                    [0.5, 0.02, side * 0.27],
                    [0.62, 0.08, side * 0.27],
                ],
                0.02,
                C.slate,
            ),
        ),
        corners(0.18, 0.27, (x, z) => rod([x + 0.15, 0.02, z], [x + 0.15, 0.24, z / 2], 0.015, C.slate)),
    ]),
    model('Hot Air Balloon', 1.8, 'fly sky travel', () => [
        lathe(curved('0.13,0.5 0.3,0.75 0.55,1.1 0.6,1.42 0.4,1.76 0,1.88', 18), slices(12, [C.gold, C.white, C.coral, C.white]), 24),
        taper(0.12, 0.15, 0.08, C.teal).at(0, 0.45),
        around(4, () => rod([0.1, 0.18, 0.1], [0.085, 0.47, 0.085], 0.007, C.bark)),
        box(0.24, 0.18, 0.24, C.wood, 0.03),
        box(0.27, 0.04, 0.27, C.bark, 0.018).at(0, 0.16),
    ]),
    model('Submarine', 1.5, 'boat sea ocean underwater yellow', () => [
        hull('0,-0.75 0.12,-0.66 0.3,-0.25 0.33,0.2 0.24,0.55 0,0.7', C.gold).at(0, 0.33).finish('gloss'),
        box(0.42, 0.28, 0.26, C.orange, 0.08).at(0.05, 0.56),
        pipe(
            [
                [0.08, 0.8, 0],
                [0.08, 0.98, 0],
                [0.12, 1.04, 0],
                [0.22, 1.04, 0],
            ],
            0.028,
            C.slate,
        ),
        ball(0.036, C.sky, 10).at(0.22, 1.04),
        [
            [-0.2, 0.63],
            [0.06, 0.68],
            [0.32, 0.65],
        ].map(([x, depth]) => porthole(0.095, depth).at(x, 0.36)),
        fan(4, () => slab('0,0 0.2,0 0.2,0.3 0.1,0.3', 0.025, C.orange).turn(0, 90))
            .turn(0, 90)
            .at(-0.47, 0.33),
        fan(3, () => ball(0.05, C.slate, 10).size(1, 1.8, 0.3).at(0, 0.08))
            .turn(0, 90)
            .at(-0.77, 0.33),
    ]),
];
