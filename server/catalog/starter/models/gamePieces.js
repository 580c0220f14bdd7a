import {C} from '../palette.js';
import {TURN, starPoints, times} from '../patterns.js';
import {around, ball, box, curved, cylinder, disc, group, hoop, lathe, lump, model, pair, rod, slab, slices} from './kit.js';

// Each face's turn, and its pips on a grid of three by three.
const DIE = [
    [
        [0, 0],
        [0, 2, 4, 6, 8],
    ],
    [
        [0, 180],
        [0, 8],
    ],
    [
        [0, 90],
        [0, 4, 8],
    ],
    [
        [0, -90],
        [0, 2, 6, 8],
    ],
    [[-90, 0], [4]],
    [
        [90, 0],
        [0, 2, 3, 5, 6, 8],
    ],
];

const HEART = times(28, (step) => {
    const angle = (TURN * (step + 0.5)) / 28;
    return [
        Math.sin(angle) * (2.5 + 13.5 * Math.sin(angle) ** 2),
        13 * Math.cos(angle) - 4.4 * Math.cos(2 * angle) - 1.6 * Math.cos(3 * angle) - 0.5 * Math.cos(4 * angle),
    ];
});

const vault = (radius, length, color) =>
    slab(
        times(9, (step) => [radius * Math.cos((step * TURN) / 16), radius * 0.75 * Math.sin((step * TURN) / 16)]),
        length,
        color,
    ).turn(0, 90);

const glossy = (...pieces) => group(pieces).finish('gloss');

export const GAME_PIECES = [
    model('Treasure Chest', 0.8, 'pirate gold loot box', () => [
        box(0.9, 0.42, 0.56, C.wood, 0.02),
        [0.13, 0.26].map((y) => box(0.905, 0.012, 0.565, C.bark).at(0, y)),
        pair((side) => box(0.08, 0.43, 0.585, C.gold, 0.01).at(side * 0.33, 0)),
        box(0.13, 0.15, 0.04, C.gold, 0.015).at(0, 0.26, 0.285),
        disc(0.022, 0.05, C.ink, 10).at(0, 0.34, 0.285),
        lump(0.25, C.gold, 2).size(1.6, 0.55, 0.95).at(0, 0.42).finish('glow'),
        times(9, (index) =>
            cylinder(0.055, 0.016, C.yellow, 12)
                .at((index - 4) * 0.075, 0.53 - Math.abs(index - 4) * 0.014, ((index % 3) - 0.6) * 0.1)
                .turn(20, index * 50),
        ),
        [C.red, C.aqua].map((color, index) =>
            lump(0.06, color, 0)
                .at(index * 0.36 - 0.16, 0.55, 0.12)
                .finish('gloss'),
        ),
        group(
            group(
                vault(0.28, 0.9, C.wood),
                box(0.78, 0.01, 0.46, C.wine).at(0, -0.012),
                pair((side) => vault(0.295, 0.08, C.gold).at(side * 0.33, -0.001)),
            ).at(0, 0, 0.28),
        )
            .at(0, 0.42, -0.28)
            .turn(-68),
    ]),
    model('Dice', 0.2, 'die cube board luck', () =>
        glossy(
            box(1, 1, 1, C.red, 0.13).at(0, -0.5),
            DIE.map(([turn, pips]) =>
                group(pips.map((pip) => disc(0.09, 0.012, C.white, 16).at(((pip % 3) - 1) * 0.24, (Math.floor(pip / 3) - 1) * 0.24, 0.498))).turn(...turn),
            ),
        ),
    ),
    model('Domino', 0.3, 'tile topple physics', () =>
        glossy(
            box(1, 2, 0.3, C.teal, 0.06),
            box(0.76, 0.04, 0.31, C.white).at(0, 0.98),
            [
                [-1, 1.75],
                [0, 1.5],
                [1, 1.25],
                [-1, 0.75],
                [1, 0.75],
                [0, 0.5],
                [-1, 0.25],
                [1, 0.25],
            ].map(([x, y]) => disc(0.085, 0.312, C.white, 14).at(x * 0.25, y)),
        ),
    ),
    model('Bowling Pin', 0.38, 'skittle sport physics', () =>
        glossy(
            lathe([[0, 0], ...curved('0.07,0 0.13,0.15 0.155,0.32 0.12,0.5 0.065,0.66 0.07,0.78 0.088,0.89 0.06,0.975 0,1', 32)], C.white),
            [0.64, 0.72].map((y) => cylinder(0.07, 0.04, C.red, 20).at(0, y)),
        ),
    ),
    model('Bowling Ball', 0.22, 'sport physics', () =>
        glossy(
            ball(1, C.blue, 32),
            [
                [-48, 8],
                [-48, 48],
                [-14, 28],
            ].map((turn) => group(disc(0.125, 0.03, C.ink).at(0, 0, 0.985)).turn(...turn)),
        ),
    ),
    model('Beach Ball', 0.4, 'toy summer sport physics', () => {
        const stripes = slices(6, [C.red, C.white, C.blue, C.white, C.gold, C.white]);
        return glossy(ball(1, (face) => (Math.abs(face.y) > 0.97 ? C.white : stripes(face)), 36).turn(35, 0, 15));
    }),
    model('Gold Coin', 0.3, 'money collectible treasure', () =>
        glossy(disc(1, 0.16, C.gold, 24), hoop(0.96, 0.13, C.yellow), slab(starPoints(0.58, 0.27), 0.2, C.yellow, 0.03)),
    ),
    model('Gem', 0.3, 'diamond jewel crystal collectible treasure', () =>
        glossy(lathe('0,0 1,0.95 1,1.03 0.6,1.4 0,1.4', (face) => (face.y > 1.39 ? C.ice : slices(8, [C.aqua, '#3DB8C4'])(face)), 8).faceted()),
    ),
    model('Heart', 0.35, 'love life health valentine collectible', () => glossy(slab(HEART, 3, C.red, 2.6))),
    model('Key', 0.35, 'lock door gold collectible', () =>
        glossy(
            hoop(0.2, 0.06, C.gold).at(-0.45, 0),
            rod([-0.27, 0, 0], [0.6, 0, 0], 0.05, C.gold),
            ball(0.08, C.gold).at(-0.17, 0),
            [0.36, 0.52].map((x) => box(0.1, 0.22, 0.06, C.gold, 0.015).at(x, -0.22)),
        ).turn(0, 0, -25),
    ),
    model('Trophy', 0.45, 'cup award prize winner sport', () => [
        box(0.5, 0.18, 0.5, C.navy, 0.03),
        glossy(
            box(0.26, 0.08, 0.02, C.yellow).at(0, 0.05, 0.25),
            lathe('0.19,0.18 0.17,0.23 0.06,0.29 0.05,0.42 0.1,0.47 0.22,0.56 0.3,0.74 0.32,1 0.34,1.02 0.29,1.02 0.26,0.76 0,0.58', C.gold, 24),
            pair((side) =>
                hoop(0.14, 0.028, C.gold, 230)
                    .at(side * 0.34, 0.8)
                    .turn(0, 90 - side * 90, -125),
            ),
        ),
    ]),
    model('Wooden Crate', 0.6, 'box cargo physics', () => [
        box(0.92, 0.96, 0.92, C.oak).at(0, 0.02),
        around(4, () => [
            [0, 0.87].map((y) => box(0.76, 0.13, 0.12, C.wood).at(0, y, 0.44)),
            box(0.13, 1, 0.13, C.wood, 0.012).at(0.44, 0, 0.44),
            box(0.12, 1.1, 0.03, C.wood).at(-0.39, 0.11, 0.47).turn(0, 0, -45),
            [0.31, 0.5, 0.69].map((y) => box(0.8, 0.012, 0.004, C.bark).at(0, y, 0.46)),
        ]),
    ]),
    model('Barrel', 0.8, 'cask wooden pirate physics', () => [
        lathe('0,0 0.32,0 0.39,0.22 0.42,0.5 0.39,0.78 0.32,1 0.28,1 0.28,0.95', slices(14, [C.wood, '#C68E5A']), 14).faceted(),
        cylinder(0.29, 0.02, C.oak, 14).at(0, 0.94),
        ['0.36,0.16 0.385,0.16 0.408,0.25 0.38,0.25', '0.38,0.75 0.408,0.75 0.385,0.84 0.36,0.84'].map((band) => lathe(band, C.slate, 14)),
    ]),
    model('Target', 1.2, 'archery bullseye aim sport', () => [
        group(
            [C.white, C.blue, C.white, C.red, C.gold].map((color, ring) => disc(0.5 - ring * 0.1, 0.08 + ring * 0.006, color, 32)),
            hoop(0.5, 0.045, C.sand),
        )
            .at(0, 0.78, 0.12)
            .turn(-12),
        pair((side) => rod([side * 0.38, 0, 0.2], [side * 0.1, 1.1, -0.04], 0.03, C.wood)),
        rod([0, 0, -0.5], [0, 1.05, -0.04], 0.03, C.wood),
    ]),
    model('Finish Flag', 1.2, 'race goal chequered checkpoint', () => [
        lathe('0,0 0.2,0 0.18,0.06 0.03,0.09 0.02,1.2 0,1.2', C.red),
        ball(0.045, C.gold).at(0, 1.23),
        times(6, (column) => {
            const [from, to] = [column, column + 1].map((edge) => 0.05 * Math.sin(edge * 1.1));
            const square = (row) => box(Math.hypot(0.12, to - from), 0.12, 0.012, (row + column) % 2 ? C.ink : C.white);
            return times(4, (row) =>
                square(row)
                    .at(0.08 + column * 0.12, 0.68 + row * 0.12, (from + to) / 2)
                    .turn(0, (-Math.atan2(to - from, 0.12) * 360) / TURN),
            );
        }),
    ]),
    model('Gift Box', 0.4, 'present birthday party christmas', () => [
        box(0.8, 0.6, 0.8, C.teal, 0.02),
        box(0.88, 0.17, 0.88, C.aqua, 0.025).at(0, 0.55),
        [0, 90].map((turn) => group(box(0.15, 0.56, 0.815, C.gold), box(0.15, 0.185, 0.895, C.gold, 0.02).at(0, 0.545)).turn(0, turn)),
        around(4, () => hoop(0.11, 0.03, C.gold).size(1.4, 0.8, 2).at(0.17, 0.84).turn(0, 0, 25)),
        ball(0.075, C.gold).at(0, 0.78),
    ]),
];
