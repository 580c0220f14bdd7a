import {C} from '../palette.js';
import {scatter, times} from '../patterns.js';
import {face, flame, sparkle} from './figures.js';
import {circle, cycle, line, oval, placed, rect, shape, starShape, swell, wave} from './svg.js';

const PARTY = [C.coral, C.gold, C.aqua, C.purple, C.rose, C.blue];

const burst = (t, color) =>
    times(12, (ray) =>
        placed(
            {turn: ray * 30},
            line(`M0 ${2 + 22 * cycle(t) ** 2}V${5 + 21 * cycle(t)}`, color, 3.4 * swell(t)),
            circle(0, 8 + 23 * cycle(t), 1.9 * swell(t), C.yellow),
        ),
    );

const balloon = (color) => [
    line('M0 0Q3-12 0-34', C.stone, 1.2),
    shape('M0-40-4-32H4Z', color),
    oval(0, -56, 16, 20, color),
    line('M-10-60Q-9-68-3-70', C.white, 2.5),
];

export const SIGNS = [
    [
        'Twinkling Star',
        'night sky gold happy',
        (t) => [
            placed({y: 4, turn: 8 * wave(t), size: 1 + 0.05 * wave(2 * t)}, starShape(36, C.gold, {waist: 0.55}), face(t)),
            [
                [-33, -32],
                [35, -28],
                [0, 42],
            ].map(([x, y], index) => sparkle(x, y, 0.8 * swell(t + 0.4 + index / 4))),
        ],
    ],
    [
        'Beating Heart',
        'love like valentine',
        (t) =>
            placed(
                {size: 0.92 + 0.14 * Math.max(0, wave(2 * t)) * (1 - t)},
                shape('M0 38C-62-2-34-56 0-22C34-56 62-2 0 38', C.red),
                line('M-28-10Q-28-22-17-23', C.blush, 4),
            ),
    ],
    [
        'Sparkles',
        'stars magic shine glitter',
        (t) =>
            [
                [-8, 6, 3, C.gold],
                [27, -26, 1.6, C.aqua],
                [29, 29, 1.2, C.rose],
                [-32, -31, 1.1, C.yellow],
            ].map(([x, y, size, color], index) => sparkle(x, y, size * (0.75 + 0.25 * wave(t, 0.25 + index * 0.3)), color)),
    ],
    [
        'Rocket Flight',
        'space launch spaceship',
        (t) => [
            times(5, (index) => placed({turn: 45}, sparkle([-30, 28, -22, 34, 22][index], 70 * cycle(t + index / 5) - 35, 0.55 * swell(t + index / 5)))),
            placed(
                {turn: 45, x: 5 + wave(2 * t), y: -5},
                placed({y: 20, turn: 180, size: 0.42, wide: 0.8}, flame(2 * t)),
                line('M-12 4-23 24-9 19H9L23 24 12 4Z', C.red, 3, C.red),
                shape('M0-44C20-26 18 6 11 22H-11C-18 6-20-26 0-44', C.silver),
                shape('M0-44Q9-36 12.5-23H-12.5Q-9-36 0-44', C.red),
                circle(0, -7, 8.5, C.navy),
                circle(0, -7, 5.5, C.sky),
            ),
        ],
    ],
    [
        'Confetti',
        'party celebrate birthday win',
        (t) =>
            times(34, (index) => {
                const fall = cycle(t + index / 34);
                const place = {
                    x: 86 * scatter(index) - 43 + 3 * wave(t, index / 5),
                    y: 92 * fall - 46,
                    turn: 360 * (t + scatter(index, 1)),
                    size: Math.min(1, 4 * swell(fall)),
                };
                return placed(place, index % 3 ? rect(-4, -2, 8, 4, PARTY[index % 6], 1) : circle(0, 0, 2.8, PARTY[index % 5]));
            }),
    ],
    [
        'Fireworks',
        'party celebrate new-year night',
        (t) =>
            [
                [-14, -14, 1.05, C.rose],
                [24, 8, 0.75, C.aqua],
                [-10, 29, 0.6, C.purple],
            ].map(([x, y, size, color], index) => placed({x, y, size}, burst(t + 0.72 - index * 0.17, color))),
    ],
    [
        'Balloons',
        'party birthday celebrate',
        (t) =>
            [
                [-23, C.aqua],
                [23, C.gold],
                [0, C.coral],
            ].map(([turn, color], index) => placed({y: 44 + 2 * wave(t), turn: turn + 3 * wave(t, index / 3), size: turn ? 1 : 1.16}, balloon(color))),
    ],
    [
        'Birthday Cake',
        'party candles celebrate food',
        (t) => [
            rect(-42, 37, 84, 6, C.teal, 3),
            rect(-34, 2, 68, 36, C.oak, 6),
            rect(-34, 24, 68, 5, C.cream),
            rect(-36, 0, 72, 12, C.rose, 6),
            times(6, (index) => circle(index * 12 - 30, 11, 6, C.rose)),
            [-18, 0, 18].map((x, index) => [rect(x - 2.5, -20, 5, 21, C.aqua, 2), placed({x, y: -21, size: 0.23}, flame(t + index / 3))]),
        ],
    ],
    [
        'Pointing Arrow',
        'down here look direction sign',
        (t) => placed({y: 7 * wave(t), tall: 1 - 0.04 * wave(t)}, line('M-11-32H11V0H28L0 32-28 0H-11Z', C.coral, 8, C.coral)),
    ],
    [
        'Map Pin',
        'place location here marker',
        (t) => [
            oval(0, 40, 20 - 7 * swell(t), 5 - 2 * swell(t), C.aqua),
            placed({y: 38 - 13 * swell(t)}, shape('M0 0C-12-16-26-30-26-46A26 26 0 0 1 26-46C26-30 12-16 0 0', C.red), circle(0, -46, 10, C.white)),
        ],
    ],
    [
        'Spinning Coin',
        'gold money game reward',
        (t) => {
            const wide = Math.max(0.06, Math.abs(Math.cos(Math.PI * t)));
            const edge = 4 * swell(t) * Math.sign(0.5 - t);
            return [
                times(5, (layer) => oval(edge * (1 - layer / 2), 0, 38 * wide, 38, C.orange)),
                placed({x: -edge, wide}, circle(0, 0, 38, C.yellow), circle(0, 0, 30, C.gold), starShape(18, C.yellow)),
            ];
        },
    ],
    [
        'Check Mark',
        'tick correct done yes quiz',
        (t) => [
            placed({size: 1 + 0.06 * wave(t), turn: 5 * wave(t, 0.5)}, circle(0, 0, 33, C.green), line('M-15 1-4 12 16-11', C.white, 8)),
            times(8, (dot) => placed({turn: dot * 45}, circle(0, 38 + 8 * t, 3 * swell(t), C.gold))),
        ],
    ],
    [
        'Question Mark',
        'quiz help ask puzzle',
        (t) =>
            placed(
                {y: 40, turn: 7 * wave(t)},
                line('M-8-16 0-2 8-16Z', C.purple, 4, C.purple),
                rect(-33, -80, 66, 66, C.purple, 20),
                line('M-11-57C-10-72 14-71 12-56C11-49 0-49 0-41', C.white, 7),
                circle(0, -28, 4.4, C.white),
            ),
    ],
    [
        'Music Notes',
        'song sound dance melody',
        (t) => [
            placed(
                {x: -14, y: 6 + 5 * wave(t), turn: 7 * wave(t)},
                line('M-12 20V-20L18-27V13M-12-13 18-20', C.purple, 5),
                oval(-19, 21, 9.5, 7.5, C.purple),
                oval(11, 14, 9.5, 7.5, C.purple),
            ),
            placed({x: 29, y: -12 - 5 * wave(t), turn: -9 * wave(t)}, line('M0 12V-20Q3-11 11-9', C.coral, 4.5), oval(-6, 13, 8, 6.5, C.coral)),
        ],
    ],
];
