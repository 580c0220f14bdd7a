import {C} from '../palette.js';
import {times} from '../patterns.js';
import {around, ball, box, cone, corners, cylinder, disc, fan, group, hoop, lump, model, pair, rod, slab, taper} from './kit.js';

const pane = (width, height, color = C.sky) =>
    group(
        box(width + 0.06, height + 0.06, 0.03, C.white).at(0, -0.03),
        box(width, height, 0.04, color).finish(color === C.gold ? 'glow' : 'gloss'),
        box(0.02, height, 0.05, C.white),
        box(width, 0.02, 0.05, C.white).at(0, height / 2),
    );

const archway = (width, height, color) => group(box(width, height - width / 2, 0.06, color), disc(width / 2, 0.06, color).at(0, height - width / 2));

const door = (color) => group(archway(0.28, 0.52, color), ball(0.02, C.gold, 8).at(0.08, 0.24, 0.04));

/** Walls with a gable to the front, under a roof. */
function gabled({width, depth, eaves, ridge, wall, roof}) {
    const half = width / 2;
    const [edge, drop] = [half + 0.13, eaves - (0.13 * (ridge - eaves)) / half];
    return group(
        slab(`${-half},0 ${half},0 ${half},${eaves} 0,${ridge} ${-half},${eaves}`, depth, wall),
        slab(`${-edge},${drop} 0,${ridge} ${edge},${drop} ${edge},${drop + 0.07} 0,${ridge + 0.08} ${-edge},${drop + 0.07}`, depth + 0.18, roof, 0.012),
    );
}

export const awning = (width, color) =>
    group(
        times(7, (stripe) =>
            group(
                box(width / 7, 0.03, 0.5, stripe % 2 ? C.white : color),
                disc(width / 14, 0.03, stripe % 2 ? C.white : color)
                    .at(0, -0.03, 0.25)
                    .turn(-22),
            ).at(((stripe - 3) * width) / 7, 0),
        ),
    ).turn(22);

const pennant = (color) => group(cylinder(0.01, 0.3, C.ink, 6), slab('0,0.16 0.24,0.23 0,0.3', 0.012, color));

const turret = (radius, height) =>
    group(
        cylinder(radius, height, C.cream, 12),
        taper(radius, radius * 1.2, 0.1, C.sand, 12).at(0, height - 0.1),
        cone(radius * 1.35, radius * 2.4, C.blue, 12)
            .at(0, height)
            .faceted(),
        around(4, () => archway(0.08, 0.17, C.navy).at(0, height - 0.36, radius - 0.02)),
    );

const block = (width, floors, color) =>
    group(
        box(width, floors * 0.2, width, color).finish('gloss'),
        times(floors + 1, (floor) => box(width + 0.04, 0.055, width + 0.04, C.white).at(0, floor * 0.2)),
        around(4, () => times(4, (index) => box(0.03, floors * 0.2, 0.03, C.white).at((index / 4 - 0.5) * width, 0, width / 2))),
    );

export const BUILDINGS = [
    model('Cottage', 1.8, 'house home village', () => [
        box(1.4, 0.1, 1.3, C.stone, 0.02),
        gabled({width: 1.3, depth: 1.2, eaves: 0.85, ridge: 1.42, wall: C.cream, roof: C.red}),
        group(box(0.2, 0.55, 0.2, C.brick), box(0.26, 0.06, 0.26, C.stone).at(0, 0.55)).at(0.36, 1, -0.2),
        door(C.teal).at(0, 0.1, 0.6),
        box(0.44, 0.06, 0.2, C.stone, 0.02).at(0, 0, 0.72),
        pair((side) => [
            pane(0.22, 0.26, C.gold).at(side * 0.41, 0.4, 0.6),
            box(0.3, 0.07, 0.1, C.wood).at(side * 0.41, 0.29, 0.65),
            times(3, (index) => lump(0.05, index % 2 ? C.rose : C.green, 0).at(side * 0.41 + (index - 1) * 0.09, 0.38, 0.67)),
        ]),
        corners(0.65, 0.27, (x, z) => pane(0.24, 0.26, C.gold).at(x, 0.36, z).turn(0, 90)),
        group(disc(0.09, 0.04, C.sky), hoop(0.1, 0.022, C.white)).at(0, 1.02, 0.61),
    ]),
    model('Town House', 2.2, 'home city street apartment', () => [
        gabled({width: 1, depth: 0.95, eaves: 1.75, ridge: 2.25, wall: C.coral, roof: C.navy}),
        box(1.03, 0.66, 0.98, C.cream),
        door(C.navy).at(-0.24, 0, 0.49),
        pane(0.32, 0.28).at(0.2, 0.22, 0.49),
        [0.84, 1.32].map((y) => [
            times(3, (index) => pane(0.17, 0.28).at((index - 1) * 0.3, y, 0.475)),
            corners(0.5, 0.2, (x, z) => pane(0.17, 0.26).at(x, y, z).turn(0, 90)),
        ]),
        pane(0.14, 0.16).at(0, 1.82, 0.475),
        box(0.14, 0.4, 0.2, C.brick).at(0.28, 1.95, -0.15),
    ]),
    model('Lighthouse', 2.4, 'sea coast tower light beacon', () => [
        taper(0.68, 0.6, 0.16, C.stone, 9).faceted(),
        taper(0.6, 0.52, 0.06, C.lime, 9).at(0, 0.16).faceted(),
        around(6, (index) => lump(0.1 + (index % 3) * 0.03, C.slate, 0).at(0.2, 0.11, 0.62)),
        times(5, (band) => taper(0.38 - band * 0.03, 0.35 - band * 0.03, 0.3, band % 2 ? C.red : C.white, 20).at(0, 0.2 + band * 0.3)),
        archway(0.14, 0.24, C.navy).at(0, 0.22, 0.35),
        [0.88, 1.46].map((y) => archway(0.08, 0.14, C.navy).at(0, y, 0.375 - y * 0.1)),
        taper(0.25, 0.37, 0.08, C.ink).at(0, 1.68),
        around(12, () => cylinder(0.008, 0.14, C.ink, 5).at(0, 1.76, 0.35)),
        hoop(0.35, 0.011, C.ink).turn(90).at(0, 1.9),
        cylinder(0.19, 0.32, C.yellow).at(0, 1.76).finish('glow'),
        around(6, () => cylinder(0.012, 0.32, C.ink, 5).at(0, 1.76, 0.195)),
        cone(0.3, 0.25, C.red).at(0, 2.08),
        ball(0.04, C.ink, 10).at(0, 2.35),
    ]),
    model('Windmill', 2.4, 'farm mill village animated', () => [
        taper(0.62, 0.58, 0.22, C.stone, 8).turn(0, 22.5),
        taper(0.55, 0.36, 1.25, C.cream, 8).at(0, 0.2).turn(0, 22.5),
        cone(0.48, 0.52, C.red, 8).at(0, 1.45).turn(0, 22.5),
        door(C.teal).at(0, 0, 0.56).turn(-6),
        pair((side) =>
            pane(0.12, 0.18)
                .at(side * 0.43, 0.75)
                .turn(-8, side * 90),
        ),
        disc(0.06, 0.4, C.bark).at(0, 1.5, 0.42),
        group(
            ball(0.09, C.red),
            fan(4, () => [
                box(0.04, 0.98, 0.04, C.bark),
                box(0.24, 0.7, 0.012, C.white).at(0.13, 0.26),
                times(5, (rung) => box(0.27, 0.018, 0.026, C.wood).at(0.13, 0.26 + rung * 0.172)),
            ]).turn(0, 0, 40),
        )
            .at(0, 1.5, 0.62)
            .spinning([0, 0, 1], 1),
    ]),
    model('Castle', 2.4, 'fortress fairy tale medieval tower palace', () => [
        around(4, () => [box(1.4, 0.62, 0.14, C.sand).at(0, 0, 0.7), times(5, (index) => box(0.11, 0.1, 0.14, C.sand).at((index - 2) * 0.2, 0.62, 0.7))]),
        box(1.3, 0.04, 1.3, C.lime),
        corners(0.7, 0.7, (x, z) => turret(0.2, 0.95).at(x, 0, z)),
        box(0.75, 0.95, 0.7, C.sand),
        turret(0.28, 1.5),
        pennant(C.red).at(0, 2.12),
        archway(0.46, 0.54, C.stone).at(0, 0, 0.76),
        archway(0.34, 0.47, C.bark).at(0, 0, 0.775),
    ]),
    model('Barn', 2.2, 'farm silo stable', () => [
        slab('-0.65,0 0.65,0 0.65,0.75 0.42,1.18 0,1.4 -0.42,1.18 -0.65,0.75', 1.4, C.red),
        slab('0.7,0.66 0.76,0.7 0.46,1.24 0,1.48 -0.46,1.24 -0.76,0.7 -0.7,0.66 -0.42,1.17 0,1.39 0.42,1.17', 1.56, C.slate),
        box(0.74, 0.67, 0.03, C.white).at(0, 0, 0.7),
        pair((side) => [box(0.3, 0.57, 0.04, C.wine).at(side * 0.17, 0.05, 0.7), rod([side * 0.32, 0.05, 0.72], [side * -0.32, 0.62, 0.72], 0.02, C.white)]),
        pane(0.22, 0.22, C.gold).at(0, 0.87, 0.7),
        group(
            cylinder(0.3, 1.35, C.silver),
            ball(0.3, C.teal, 16).at(0, 1.35),
            times(4, (ring) => cylinder(0.308, 0.03, C.stone).at(0, 0.3 + ring * 0.34)),
        ).at(1.05, 0, -0.25),
    ]),
    model('Corner Shop', 1.7, 'store cafe bakery city street', () => [
        box(1.4, 1.2, 1, C.aqua),
        box(1.5, 0.09, 1.1, C.white, 0.02).at(0, 1.2),
        box(1.34, 0.01, 0.94, C.slate).at(0, 1.29),
        box(1.6, 0.05, 1.4, C.silver, 0.02).at(0, 0, 0.12),
        box(0.8, 0.17, 0.05, C.navy, 0.02).at(0, 0.98, 0.51),
        times(3, (index) => disc(0.045, 0.06, C.gold).at((index - 1) * 0.18, 1.065, 0.515)),
        awning(1.4, C.coral).at(0, 0.81, 0.63),
        pane(0.66, 0.42, C.gold).at(-0.24, 0.24, 0.5),
        door(C.navy).at(0.42, 0.05, 0.5),
        pair((side) =>
            pane(0.45, 0.4)
                .at(side * 0.7, 0.42)
                .turn(0, 90),
        ),
        group(
            box(0.6, 0.1, 0.14, C.wood),
            times(4, (index) => lump(0.075, C.green, 0).at((index - 1.5) * 0.14, 0.13)),
        ).at(-0.24, 0.05, 0.62),
    ]),
    model('Skyscraper', 2.9, 'city tower office downtown', () => [
        box(1.15, 0.05, 1.15, C.stone, 0.02),
        block(0.92, 5, C.blue).at(0, 0.05),
        block(0.7, 5, C.blue).at(0, 1.05),
        block(0.44, 2, C.blue).at(0, 2.05),
        taper(0.04, 0.008, 0.45, C.silver, 8).at(0, 2.5),
        ball(0.025, C.red, 8).at(0, 2.95),
    ]),
];
