import {C} from '../palette.js';
import {scatter, times} from '../patterns.js';
import {around, ball, box, corners, cylinder, disc, group, hoop, model, pair, rod, slab, taper} from './kit.js';

const BOOKS = [C.coral, C.teal, C.gold, C.navy, C.cream, C.rose, C.blue];

const legs = (x, z, height, radius = 0.028) =>
    corners(x, z, (across, along) => rod([across * 1.1, 0, along * 1.1], [across, height, along], radius * 0.65, C.wood, radius));

const drawer = (width, height, color) => group(box(width, height, 0.03, color, 0.01), ball(0.02, C.gold, 10).at(0, height / 2, 0.03));

function couch(seats, color, cushion, pillow) {
    const width = seats * 0.58;
    const across = (index) => (index - (seats - 1) / 2) * 0.58;
    return [
        legs(width / 2 + 0.02, 0.28, 0.16, 0.035),
        box(width + 0.2, 0.18, 0.72, color, 0.05).at(0, 0.15),
        box(width + 0.2, 0.68, 0.18, color, 0.08)
            .at(0, 0.2, -0.3)
            .turn(-6),
        pair((side) => box(0.18, 0.46, 0.76, color, 0.08).at(side * (width / 2 + 0.08), 0.16, 0.01)),
        times(seats, (index) => [
            box(0.57, 0.15, 0.6, cushion, 0.06).at(across(index), 0.32, 0.09),
            box(0.55, 0.42, 0.14, cushion, 0.06).at(across(index), 0.44, -0.17).turn(-10),
        ]),
        box(0.3, 0.3, 0.1, pillow, 0.05)
            .at(across(0) - 0.03, 0.46, 0)
            .turn(-22, 14),
    ];
}

const books = (count, seed) =>
    times(count, (index) => box(0.058, 0.2 + 0.09 * scatter(index, seed), 0.2, BOOKS[(index * 3 + seed) % BOOKS.length]).at(index * 0.064, 0));

export const FURNITURE = [
    model('Wooden Chair', 0.92, 'seat dining kitchen', () => [
        legs(0.18, 0.18, 0.44, 0.026),
        box(0.46, 0.045, 0.46, C.oak, 0.02).at(0, 0.43),
        box(0.39, 0.04, 0.37, C.coral, 0.02).at(0, 0.47, 0.025),
        times(5, (index) => rod([(index - 2) * 0.088, 0.46, -0.2], [(index - 2) * 0.1, 0.85, -0.26], index % 4 ? 0.011 : 0.019, C.wood)),
        box(0.49, 0.1, 0.04, C.oak, 0.018).at(0, 0.82, -0.255).turn(-8),
        pair((side) => rod([side * 0.19, 0.2, -0.19], [side * 0.19, 0.2, 0.19], 0.011, C.wood)),
    ]),
    model('Armchair', 0.95, 'chair seat lounge cosy', () => couch(1, C.gold, C.yellow, C.teal)),
    model('Office Chair', 1.05, 'seat desk work swivel', () => [
        around(5, () => [rod([0, 0.13, 0], [0, 0.075, 0.3], 0.026, C.slate, 0.018), ball(0.036, C.ink, 10).at(0, 0.036, 0.3)]),
        cylinder(0.028, 0.36, C.silver).at(0, 0.1),
        box(0.5, 0.1, 0.48, C.teal, 0.045).at(0, 0.44),
        rod([0, 0.46, -0.23], [0, 0.75, -0.3], 0.025, C.ink),
        box(0.45, 0.46, 0.08, C.teal, 0.04).at(0, 0.6, -0.22).turn(-8),
        pair((side) => [rod([side * 0.23, 0.47, 0], [side * 0.28, 0.68, -0.02], 0.015, C.slate), box(0.06, 0.035, 0.28, C.ink, 0.015).at(side * 0.28, 0.67)]),
    ]),
    model('Stool', 0.66, 'chair seat bar kitchen', () => [
        around(4, () => rod([0.15, 0, 0.15], [0.085, 0.6, 0.085], 0.018, C.wood, 0.023)),
        hoop(0.178, 0.011, C.gold).turn(90).at(0, 0.22),
        cylinder(0.18, 0.04, C.oak, 24).at(0, 0.58),
        ball(0.175, C.coral, 24).size(1, 0.28, 1).at(0, 0.62),
    ]),
    model('Sofa', 2, 'couch seat lounge cosy', () => couch(3, C.teal, '#35ABA3', C.gold)),
    model('Dining Table', 1.5, 'kitchen wooden', () => [
        legs(0.6, 0.32, 0.72, 0.045),
        box(1.26, 0.08, 0.68, C.wood).at(0, 0.63),
        box(1.5, 0.055, 0.9, C.oak, 0.025).at(0, 0.7),
        box(1.4, 0.004, 0.3, C.cream).at(0, 0.755),
    ]),
    model('Coffee Table', 0.85, 'round lounge', () => [
        around(3, () => rod([0, 0, 0.36], [0, 0.38, 0.24], 0.018, C.wood, 0.03)),
        taper(0.41, 0.43, 0.04, C.oak, 32).at(0, 0.37),
        box(0.26, 0.035, 0.19, C.teal, 0.006).at(-0.12, 0.41).turn(0, 20),
        box(0.21, 0.03, 0.15, C.coral, 0.006).at(-0.12, 0.445).turn(0, -5),
        group(taper(0.04, 0.048, 0.09, C.white), cylinder(0.04, 0.092, C.bark), hoop(0.026, 0.008, C.white).at(0.055, 0.047)).at(0.18, 0.41, 0.1),
    ]),
    model('Desk', 1.3, 'table office work school', () => [
        legs(0.54, 0.24, 0.72, 0.032),
        box(1.3, 0.045, 0.64, C.oak, 0.02).at(0, 0.71),
        box(0.44, 0.34, 0.56, C.white, 0.015).at(0.38, 0.38),
        [C.teal, C.aqua].map((color, index) => drawer(0.39, 0.14, color).at(0.38, 0.4 + index * 0.155, 0.28)),
    ]),
    model('Bed', 2.1, 'bedroom sleep', () => [
        legs(0.6, 0.85, 0.16, 0.045),
        box(1.5, 0.16, 2.05, C.oak, 0.04).at(0, 0.14),
        box(1.54, 0.85, 0.09, C.oak, 0.04).at(0, 0.14, -1),
        box(1.4, 0.22, 1.94, C.white, 0.08).at(0, 0.27),
        box(1.47, 0.25, 1.35, C.blue, 0.08).at(0, 0.29, 0.33),
        box(1.49, 0.27, 0.28, C.sky, 0.08).at(0, 0.295, -0.28),
        pair((side) =>
            box(0.56, 0.15, 0.36, C.cream, 0.07)
                .at(side * 0.33, 0.5, -0.74)
                .turn(18),
        ),
    ]),
    model('Bookshelf', 1.6, 'books shelf library bookcase school', () => [
        box(0.86, 1.56, 0.02, C.wood).at(0, 0.02, -0.14),
        pair((side) => box(0.04, 1.6, 0.32, C.oak, 0.01).at(side * 0.44, 0)),
        times(5, (shelf) => box(0.86, 0.035, 0.3, C.oak).at(0, 0.06 + shelf * 0.374)),
        [
            [-0.38, 6],
            [-0.38, 12],
            [-0.06, 8],
            [-0.38, 7],
        ].map(([x, count], shelf) => group(books(count, shelf)).at(x, 0.095 + shelf * 0.374, 0.03)),
        box(0.3, 0.2, 0.24, C.teal, 0.015).at(0.22, 0.095, 0.02),
        ball(0.085, C.gold).at(-0.26, 0.925, 0.04),
        group(taper(0.05, 0.07, 0.1, C.white), ball(0.08, C.green, 8).at(0, 0.15)).at(0.26, 1.215, 0.04),
    ]),
    model('Dresser', 1, 'drawers chest cabinet bedroom', () => [
        legs(0.4, 0.16, 0.16),
        box(0.96, 0.7, 0.46, C.oak, 0.025).at(0, 0.15),
        [C.teal, C.aqua, C.cream].map((color, index) => drawer(0.86, 0.195, color).at(0, 0.19 + index * 0.212, 0.23)),
    ]),
    model('Floor Lamp', 1.55, 'light lounge', () => [
        around(3, () => rod([0, 0, 0.3], [0, 1.15, 0.02], 0.016, C.wood, 0.022)),
        cylinder(0.05, 0.08, C.gold).at(0, 1.06),
        taper(0.3, 0.19, 0.38, C.sand, 24).at(0, 1.16).finish('glow'),
        hoop(0.3, 0.012, C.coral).turn(90).at(0, 1.16),
        hoop(0.19, 0.012, C.coral).turn(90).at(0, 1.54),
    ]),
    model('Round Rug', 1.8, 'carpet floor mat', () =>
        [C.teal, C.cream, C.coral, C.gold, C.cream, C.teal].map((color, ring) => cylinder(0.9 - ring * 0.14, 0.014 + ring * 0.002, color, 40)),
    ),
    model('Television', 0.95, 'tv screen retro lounge', () => [
        legs(0.28, 0.13, 0.22),
        box(0.8, 0.54, 0.42, C.coral, 0.06).at(0, 0.2),
        box(0.72, 0.46, 0.04, C.cream, 0.02).at(0, 0.24, 0.2),
        box(0.52, 0.39, 0.12, C.navy, 0.055).at(-0.07, 0.275, 0.18).finish('gloss'),
        times(3, (index) => disc(0.035, 0.04, index ? C.ink : C.gold).at(0.275, 0.36 + index * 0.11, 0.22)),
        ball(0.055, C.ink).at(0, 0.74),
        pair((side) => [rod([0, 0.76, 0], [side * 0.17, 1, 0], 0.007, C.slate), ball(0.018, C.gold, 10).at(side * 0.17, 1)]),
    ]),
    model('Laptop', 0.36, 'computer office work desk', () => [
        box(0.36, 0.016, 0.25, C.silver, 0.007),
        times(4, (row) => times(11, (key) => box(0.024, 0.004, 0.022, C.ink).at((key - 5) * 0.029, 0.015, row * 0.027 - 0.085))),
        box(0.11, 0.002, 0.065, C.stone).at(0, 0.0155, 0.07),
        group(
            box(0.36, 0.24, 0.012, C.silver, 0.005),
            box(0.33, 0.205, 0.002, C.sky).at(0, 0.02, 0.006),
            slab('-0.165,0.02 0.165,0.02 0.165,0.06 0.08,0.12 0.02,0.075 -0.06,0.155 -0.165,0.06', 0.002, C.teal).at(0, 0, 0.008),
            disc(0.022, 0.002, C.yellow).at(0.1, 0.18, 0.008),
        )
            .at(0, 0.012, -0.12)
            .turn(-15),
    ]),
];
