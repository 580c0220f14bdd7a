import {C} from '../palette.js';
import {scatter, times} from '../patterns.js';
import {around, ball, cone, cylinder, fan, group, lathe, lump, model, pair, pipe, rod, slab, taper} from './kit.js';
import {star} from './space.js';

const CROWN = [
    [0, 1.72, 0, 0.52],
    [-0.52, 1.36, 0.1, 0.42],
    [0.52, 1.42, 0.05, 0.44],
    [0.1, 1.32, 0.48, 0.36],
    [-0.05, 1.4, -0.48, 0.42],
];

const leafyTree = (colors) => [
    taper(0.2, 0.11, 0.2, C.bark, 7),
    taper(0.115, 0.085, 0.62, C.bark, 7).at(0, 0.18),
    CROWN.map(([x, y, z, radius], index) => [
        rod([0, 0.7, 0], [x, y, z], 0.07, C.bark, 0.03),
        lump(radius, colors[index % colors.length])
            .size(1, 0.85, 1)
            .at(x, y, z),
    ]),
];

const onCrown = (count, make) =>
    CROWN.map(([x, y, z, radius], tuft) =>
        around(count, (index) => group(make(index + tuft).at(0, 0, radius * 0.95)).turn(35 - 105 * scatter(index, tuft)))
            .size(1, 0.88, 1)
            .at(x, y, z),
    );

const TIERS = [
    [0.66, 0.3],
    [0.54, 0.68],
    [0.41, 1.04],
    [0.28, 1.38],
];

export const fir = () =>
    group(
        taper(0.13, 0.09, 0.6, C.bark, 7).at(0, -0.18),
        TIERS.map(([radius, y], tier) =>
            cone(radius, 0.75 - tier * 0.06, tier % 2 ? '#3A9468' : C.pine, 8)
                .at(0, y)
                .turn(0, tier * 22),
        ),
    );

const pot = (color) => group(taper(0.13, 0.18, 0.24, color), cylinder(0.2, 0.06, color).at(0, 0.22), cylinder(0.17, 0.005, C.bark).at(0, 0.28));

/** Two halves that meet along the rib, pointing up. */
const leaf = (length, width, color) =>
    group(
        pair((side) =>
            slab(`0,0 ${width * 0.8},${length * 0.25} ${width},${length * 0.5} ${width * 0.6},${length * 0.8} 0,${length}`, length / 70, color).turn(
                0,
                90 + side * 72,
            ),
        ),
    );

const frond = (color) => group(leaf(0.55, 0.13, color).turn(55), leaf(0.72, 0.17, color).at(0, 0.23, 0.28).turn(112));

const toadstool = () =>
    group(
        lathe('0,0 0.15,0 0.17,0.08 0.13,0.3 0.11,0.46', C.cream),
        lathe('0,0.44 0.38,0.4 0.43,0.44 0.39,0.56 0.28,0.68 0.13,0.745 0,0.76', ({y}) => (y < 0.43 ? C.sand : C.red)),
        around(7, () => ball(0.06, C.white, 10).size(1, 0.3, 1).at(0, 0.575, 0.372).turn(55)),
        around(3, () => ball(0.065, C.white, 10).size(1, 0.3, 1).at(0, 0.715, 0.19).turn(22)),
    );

const tulip = (color) => [rod([0, 0, 0], [0, 0.5, 0], 0.008, C.green), around(4, () => ball(0.036, color, 10).size(1, 1.9, 0.8).at(0, 0.54, 0.02).turn(6))];

export const PLANTS = [
    model('Oak Tree', 2.2, 'forest park green summer', () => leafyTree([C.lime, C.green, '#6DB862'])),
    model('Pine Tree', 2.2, 'fir forest evergreen conifer', fir),
    model('Blossom Tree', 2.1, 'cherry sakura spring pink flowers', () => [
        leafyTree([C.pink, '#F49BB8', C.pink]),
        onCrown(11, (index) => lump(0.085, [C.blush, C.white, C.rose][index % 3], 0)),
    ]),
    model('Palm Tree', 2.3, 'beach tropical island coconut', () => [
        times(7, (ring) =>
            rod(
                [ring ** 2 * 0.007, ring * 0.24, 0],
                [(ring + 1) ** 2 * 0.007, ring * 0.24 + 0.26, 0],
                0.095 - ring * 0.006,
                ring % 2 ? C.wood : '#A56E44',
                0.118 - ring * 0.007,
            ),
        ),
        group(
            around(7, (index) => frond(index % 2 ? C.green : C.pine)),
            around(4, () => leaf(0.62, 0.13, C.lime).turn(35)),
            around(3, () => ball(0.08, C.bark, 10).at(0, -0.08, 0.11)),
        ).at(0.34, 1.7),
    ]),
    model('Autumn Tree', 2.1, 'fall maple forest orange', () => leafyTree([C.gold, C.orange, C.coral, C.orange])),
    model('Apple Tree', 2, 'fruit orchard farm garden', () => [leafyTree([C.green, '#6DB862']), onCrown(5, () => ball(0.065, C.red, 10))]),
    model('Christmas Tree', 1.9, 'holiday winter fir xmas', () => [
        fir(),
        TIERS.map(([radius, y], tier) =>
            around(8 - tier, (index) =>
                ball(0.055, [C.red, C.gold, C.white][(index + tier) % 3], 10)
                    .at(0, y + 0.07, radius * 0.9)
                    .finish('gloss'),
            ),
        ),
        star(0.18, C.yellow).at(0, 2.02),
    ]),
    model('Flowering Bush', 0.9, 'shrub hedge garden flowers', () =>
        [
            [0, 0.4, 0],
            [-0.38, 0.28, 0.1],
            [0.38, 0.3, 0.12],
        ].map(([x, radius, z], tuft) =>
            group(
                lump(radius, tuft ? C.green : '#6DB862'),
                around(7, (index) =>
                    group(
                        fan(5, () => lump(0.028, tuft ? C.blush : C.white, 0).at(0, 0.036, radius)),
                        lump(0.022, C.gold, 0).at(0, 0, radius + 0.015),
                    ).turn(-70 * scatter(index, tuft)),
                ),
            ).at(x, radius * 0.9, z),
        ),
    ),
    model('Cactus', 0.7, 'desert succulent pot houseplant', () => [
        pot(C.coral),
        lathe('0.085,0.27 0.1,0.5 0.1,0.8 0.07,0.88 0,0.91', C.green, 10).faceted(),
        pair((side) => {
            const y = 0.5 + side * 0.05;
            return [
                pipe(
                    [
                        [0, y, 0],
                        [side * 0.15, y, 0],
                        [side * 0.21, y + 0.07, 0],
                        [side * 0.21, y + 0.19, 0],
                    ],
                    0.055,
                    C.green,
                ),
                ball(0.055, C.green, 10).at(side * 0.21, y + 0.19),
            ];
        }),
        around(6, () => ball(0.028, C.rose, 8).at(0, 0.915, 0.035)),
        ball(0.024, C.yellow, 8).at(0, 0.935),
    ]),
    model('Potted Plant', 0.9, 'houseplant leaves pot room', () => [
        pot(C.white),
        around(9, (index) => {
            const stem = 0.42 - (index % 3) * 0.12;
            return group(
                rod([0, 0, 0], [0, stem, 0], 0.009, C.pine),
                leaf(0.36, 0.11, [C.lime, C.green, C.pine][index % 3])
                    .at(0, stem - 0.01)
                    .turn(22),
            )
                .at(0, 0.27, 0.03)
                .turn(8 + (index % 3) * 15);
        }),
    ]),
    model('Sunflower', 1, 'flower garden summer yellow pot', () => [
        pot(C.teal),
        rod([0, 0.27, 0], [0, 0.95, 0], 0.016, C.green),
        pair((side) =>
            leaf(0.28, 0.08, C.green)
                .at(0, 0.48 + side * 0.05)
                .turn(0, 0, side * 55),
        ),
        group(
            fan(14, (index) => leaf(0.19, 0.042, index % 2 ? C.gold : C.yellow).at(0, 0.08, (index % 2) * -0.01)),
            ball(0.11, C.bark).size(1, 1, 0.4),
        )
            .at(0, 0.96, 0.04)
            .turn(-18),
    ]),
    model('Tulips', 0.5, 'flowers vase bouquet spring', () => [
        lathe('0,0 0.07,0 0.115,0.08 0.11,0.17 0.06,0.26 0.07,0.31 0.055,0.31 0,0.26', C.blue).finish('gloss'),
        around(5, (index) => [
            group(tulip([C.red, C.yellow, C.rose][index % 3]))
                .at(0, 0.1)
                .turn(16),
            leaf(0.3, 0.035, C.green).at(0, 0.24).turn(36, 36),
        ]),
        group(tulip(C.pink)).at(0, 0.17),
    ]),
    model('Mushrooms', 0.45, 'toadstool forest fairy fungus', () => [toadstool(), toadstool().size(0.55).at(0.5, 0.01, 0.25).turn(0, 0, -10)]),
];
