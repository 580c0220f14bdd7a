import {C} from '../palette.js';
import {circle, line, oval, placed, rect, shape, starShape, wave} from './svg.js';

const isBlinking = (t) => t > 0.7 && t < 0.82;

export const face = (t) => [
    [-8, 8].map((x) => [oval(x, -2, 2.3, isBlinking(t) ? 0.6 : 3, C.ink), oval(x * 1.7, 4, 3.2, 2.2, C.coral)]),
    line('M-4 4Q0 9 4 4', C.ink, 1.8),
];

export const sparkle = (x, y, size, color = C.yellow) => placed({x, y, size}, starShape(10, color, {points: 4, waist: 0.3}));

export const cloud = (color) => [rect(-34, -4, 68, 24, color, 12), circle(-12, -6, 15, color), circle(9, -10, 19, color)];

const tongue = (lean, color) => shape(`M0 0C-34 0-34-32-18-50Q-15-40-10-38C-14-56 ${lean - 4}-66 ${lean}-80C${lean + 8}-62 29-50 28-26C27-8 14 0 0 0`, color);

/** Stands on its origin. */
export const flame = (t) =>
    [C.red, C.orange, C.yellow].map((color, layer) =>
        placed(
            {y: -layer * 1.5, size: 1 - layer * 0.27, tall: 1 + 0.06 * wave(2 * t, layer / 3), wide: layer === 1 ? -1 : 1},
            tongue(9 * wave(t, layer / 4), color),
        ),
    );

export const fish = (t, color = C.orange, fins = C.coral) => [
    placed({x: -20, wide: 0.85 + 0.2 * wave(2 * t), turn: 8 * wave(2 * t)}, line('M0 0-18-14Q-13 0-18 14Z', fins, 4, fins)),
    shape('M-12-14Q0-32 14-15Z', fins),
    oval(2, 0, 27, 19, color),
    line('M4-16Q10 0 4 16M-11-13Q-6 0-11 13', C.white, 4.5),
    circle(18, -4, 3, C.ink),
];
