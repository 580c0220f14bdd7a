import {BufferGeometry, Vector3} from 'three';
import {C} from '../palette.js';
import {starPoints, times} from '../patterns.js';
import {cratered} from './cratered.js';
import {around, ball, box, cone, curved, cylinder, dome, group, hoop, lathe, model, pair, rod, slab, solid, taper} from './kit.js';

/** A five-pointed star that rises to a point on each face. */
export function star(radius, color) {
    const rim = starPoints(radius, radius * 0.5).map(([x, y]) => new Vector3(x, y, 0));
    const [front, back] = [1, -1].map((side) => new Vector3(0, 0, side * radius * 0.32));
    const faces = rim.flatMap((corner, index) => [front, rim[(index + 1) % rim.length], corner, back, corner, rim[(index + 1) % rim.length]]);
    return solid(new BufferGeometry().setFromPoints(faces), color).faceted().finish('gloss');
}

const stage = (radius, height, tip) =>
    group(taper(radius * 0.85, radius * 0.5, 0.12, C.ink), cylinder(radius, height, C.white).at(0, 0.12), cone(radius, radius * 2.4, tip).at(0, height + 0.12));

export const SPACE = [
    model('Rocket', 1.6, 'spaceship launch retro vehicle', () => [
        lathe(
            '0,0.25 0.19,0.25 0.245,0.38 0.295,0.58 0.315,0.8 0.3,1.02 0.25,1.24 0.18,1.41 0.09,1.56 0,1.66',
            ({y}) => (y > 1.24 || y < 0.38 ? C.red : C.white),
            24,
        ).finish('gloss'),
        taper(0.17, 0.11, 0.13, C.slate).at(0, 0.13),
        around(4, () => slab('0.24,0.68 0.46,0.46 0.55,0.2 0.53,0.02 0.4,0.24 0.2,0.34', 0.02, C.red, 0.018).finish('gloss')).turn(0, 60),
        group(hoop(0.125, 0.028, C.gold), ball(0.12, C.blue).size(1, 1, 0.35))
            .at(0, 0.93, 0.295)
            .turn(-4)
            .finish('gloss'),
    ]),
    model('Moon Rocket', 2.4, 'spaceship launch booster vehicle', () => [
        stage(0.2, 1.2, C.white),
        cylinder(0.204, 0.62, C.orange).at(0, 0.55),
        cylinder(0.204, 0.06, C.ink).at(0, 1.24),
        stage(0.145, 0.42, C.silver).at(0, 1.3),
        cylinder(0.149, 0.07, C.navy).at(0, 1.7),
        cylinder(0.014, 0.2, C.red, 8).at(0, 2.14),
        pair((side) =>
            group(
                stage(0.1, 0.85, C.red),
                cylinder(0.103, 0.05, C.ink).at(0, 0.8),
                slab('0.08,0.12 0.24,0.06 0.24,0.18 0.08,0.42', 0.02, C.navy).turn(0, 90 - side * 90),
            ).at(side * 0.3, 0),
        ),
    ]),
    model('Flying Saucer', 1.3, 'ufo alien spaceship rocket vehicle', () => [
        lathe('0,0.18 0.3,0.2 0.66,0.34 0.68,0.38 0.55,0.46 0.3,0.53 0,0.53', C.purple, 28).finish('gloss'),
        dome(0.3, C.aqua).at(0, 0.52).finish('gloss'),
        hoop(0.3, 0.03, C.white).turn(90).at(0, 0.53),
        around(10, () => ball(0.045, C.yellow, 10).at(0, 0.455, 0.54).finish('glow')),
        around(3, () => [rod([0, 0.24, 0.28], [0, 0.02, 0.42], 0.018, C.silver), cylinder(0.07, 0.025, C.slate).at(0, 0, 0.42)]),
    ]),
    model('Satellite', 1.5, 'orbit probe solar spacecraft', () =>
        group(
            box(0.34, 0.46, 0.34, C.gold, 0.03).at(0, -0.23).finish('gloss'),
            rod([-0.4, 0, 0], [0.4, 0, 0], 0.018, C.slate),
            pair((side) =>
                group(
                    box(0.62, 0.42, 0.016, C.silver).at(0, -0.21),
                    times(6, (cell) =>
                        box(0.18, 0.18, 0.024, C.navy)
                            .at(((cell % 3) - 1) * 0.198, cell < 3 ? 0.01 : -0.19)
                            .finish('gloss'),
                    ),
                )
                    .at(side * 0.6, 0)
                    .turn(-25),
            ),
            group(lathe('0,0 0.12,0.03 0.25,0.14 0.235,0.145 0.11,0.055 0,0.03', C.white), cylinder(0.008, 0.26, C.slate, 6), ball(0.03, C.red, 10).at(0, 0.27))
                .at(0, 0.23)
                .turn(20),
            taper(0.11, 0.06, 0.1, C.slate).at(0, -0.33),
        ).turn(0, 0, 14),
    ),
    model('Gold Star', 0.5, 'award prize collectible game night', () => star(1, C.gold)),
    model('Shooting Star', 1.1, 'comet meteor night sky wish', () => [
        star(0.36, C.gold).at(0.5, 0.6, 0.02).turn(0, 0, -15),
        [C.rose, C.yellow, C.aqua].map((color, band) => {
            const [top, tail] = [0.76 - band * 0.11, `${-0.75 + band * 0.12},${0.2 - band * 0.1}`];
            return slab(
                [...curved(`0.42,${top} -0.2,${top - 0.14} ${tail}`, 8), ...curved(`${tail} -0.18,${top - 0.23} 0.42,${top - 0.1}`, 8).slice(1)],
                0.04,
                color,
            );
        }),
    ]),
    model('Asteroid', 0.7, 'meteor rock comet', () =>
        cratered({count: 11, width: 0.4, detail: 8}, ['#5A5563', '#857D8A', '#9C94A0']).reshaped(({x, y, z}) => [
            1.3 * x,
            y * (0.88 + 0.12 * Math.sin(3 * x + 1)) + 0.2 * x,
            z * 0.9,
        ]),
    ),
];
