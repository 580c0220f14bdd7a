import {C} from '../palette.js';
import {times} from '../patterns.js';
import {cloud, face, fish, flame, sparkle} from './figures.js';
import {circle, cycle, line, oval, placed, shape, starShape, swell, wave} from './svg.js';

const wing = [
    shape('M0 2C30-2 40 22 26 32C14 38 2 22 0 2', C.rose),
    shape('M0 2C4-36 44-42 43-18C42 0 20 6 0 2', C.purple),
    circle(27, -17, 6.5, C.yellow),
    circle(20, 20, 4, C.white),
];

export const NATURE = [
    ['Flame', 'fire hot burn campfire', (t) => placed({y: 43, size: 1.05}, flame(t))],
    [
        'Smiling Sun',
        'weather summer day sky happy',
        (t) => [
            times(12, (ray) => placed({turn: ray * 30 + 60 * t}, line(`M0 34V${ray % 2 ? 40 : 45}`, C.orange, 5.5))),
            circle(0, 0, 27, C.yellow),
            placed({size: 1.15}, face(t)),
        ],
    ],
    [
        'Rain Cloud',
        'weather storm sky water',
        (t) => [
            times(8, (drop) =>
                placed(
                    {x: (drop % 4) * 16 - 23, y: 4 + 40 * cycle(t + drop * 0.37), size: Math.min(1, 3 * swell(t + drop * 0.37))},
                    shape('M0-7C7 2 4 5 0 5S-7 2 0-7', C.blue),
                ),
            ),
            placed({y: -14 + 1.5 * wave(t), size: 1.12}, cloud(C.sky), placed({y: 3, size: 0.9}, face(t))),
        ],
    ],
    [
        'Rainbow',
        'weather sky colours clouds',
        (t) => [
            [C.red, C.orange, C.yellow, C.green, C.blue].map((color, band) => line(`M${band * 5 - 37} 18V8A1 1 0 0 1 ${37 - band * 5} 8V18`, color, 5.4)),
            [-1, 1].map((side) => [
                placed({x: side * 27 + 2 * wave(t, side / 4), y: 21, size: 0.58}, cloud(C.ice)),
                sparkle(side * 38, -30, 0.75 * swell(t + 0.5 + side / 5)),
            ]),
        ],
    ],
    [
        'Snowflake',
        'winter snow ice cold christmas',
        (t) => times(6, (arm) => placed({turn: 60 * (arm + t), size: 1 + 0.04 * wave(t)}, line('M0 0V42M-10 36 0 27 10 36M-9 15.6H9', C.sky, 4.6))),
    ],
    [
        'Sleepy Moon',
        'night sky stars dream crescent',
        (t) => [
            placed(
                {turn: 7 * wave(t)},
                shape('M4-38A38 38 0 1 0 36 14A31 31 0 0 1 4-38', C.yellow),
                line('M-27 2Q-22 7-17 2M-13 20Q-8 24-3 21', C.ink, 2),
                oval(-25, 13, 4, 3, C.coral),
            ),
            [
                [22, -14, 9],
                [38, -33, 6],
            ].map(([x, y, radius], index) => placed({x, y, size: 0.85 + 0.25 * wave(t, index / 2)}, starShape(radius, C.gold))),
        ],
    ],
    [
        'Butterfly',
        'insect animal spring garden',
        (t) =>
            placed(
                {y: 3 * wave(t), turn: -12},
                [-1, 1].map((side) => [
                    placed({wide: side * (0.68 + 0.32 * wave(2 * t, 0.25))}, wing),
                    line(`M0-14Q${side * 2}-26 ${side * 8}-30`, C.slate, 1.8),
                ]),
                oval(0, 5, 4, 18, C.slate),
                circle(0, -14, 5, C.slate),
            ),
    ],
    [
        'Swimming Fish',
        'animal sea ocean aquarium',
        (t) => [
            placed({x: -2, y: 8 + 3 * wave(t), size: 1.1}, fish(t)),
            times(3, (bubble) => circle(37 + 3 * wave(t, bubble / 2), -44 * cycle(t + bubble / 3), 4.5 * swell(t + bubble / 3), C.sky)),
        ],
    ],
    [
        'Dancing Flower',
        'plant spring garden daisy happy',
        (t) => [
            line(`M0 46Q0 20 ${8 * wave(t)}-8`, C.green, 4.5),
            [-1, 1].map((side) => placed({y: 42, wide: side, turn: 8 * wave(t)}, shape('M0 0Q4-20 26-18Q22 0 0 0', C.green))),
            placed(
                {x: 8 * wave(t), y: -14, turn: 14 * wave(t)},
                times(8, (petal) => placed({turn: petal * 45}, oval(0, 21, 9, 12, petal % 2 ? C.pink : C.rose))),
                circle(0, 0, 15, C.yellow),
                placed({size: 0.72}, face(t)),
            ),
        ],
    ],
];
