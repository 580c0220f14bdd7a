import {C} from '../../server/catalog/starter/palette.js';
import {scatter, times} from '../../server/catalog/starter/patterns.js';
import {cloud, fish, flame} from '../../server/catalog/starter/stickers/figures.js';
import {circle, cycle, join, line, oval, placed, rect, shape, swell, wave} from '../../server/catalog/starter/stickers/svg.js';

export const FILM = {width: 640, height: 360, seconds: 6, framesPerSecond: 24};

const stops = (colors) => join(colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`));
const fade = (id, colors) => `<linearGradient id="${id}" x2="0" y2="1">${stops(colors)}</linearGradient>`;
const sky = (colors, height = 360) => [fade('sky', colors), rect(0, 0, 640, height, 'url(#sky)')];
const glow = (x, y, radius, color) => [
    `<radialGradient id="glow${x}">${stops([`${color}AA`, `${color}00`])}</radialGradient>`,
    circle(x, y, radius, `url(#glow${x})`),
];
const ground = (heightAt, color, steps = 64) =>
    shape(`M0 360L${times(steps + 1, (step) => [(step * 640) / steps, heightAt(step / steps)]).join(' ')} 640 360`, color);
const fir = (x, y, size, color) => placed({x, y, size}, shape('M0-60 14-34H8L20-14H12L25 6H3V14H-3V6H-25L-12-14H-20L-8-34H-14Z', color));

/** The starter pack's videos by title, each a loop drawn as SVG. */
export const FILMS = {
    'Ocean Sunset': (t) => [
        sky(['#3B3F7A', '#C9688A', '#FFB877'], 230),
        glow(320, 190, 190, '#FFD98A'),
        circle(320, 185, 52, '#FFE9A8'),
        [
            [110, 80, 1.1],
            [500, 60, 0.8],
            [560, 135, 0.6],
        ].map(([x, y, size]) => placed({x: x + 10 * wave(t, size), y, size, wide: 1.8, tall: 0.7, opacity: 0.45}, cloud(C.blush))),
        ['#E08F86', '#8F7499', '#4A6C96', '#27597F', '#174566'].map((color, row) => [
            ground((x) => 212 + row * 30 + (2 + row * 1.8) * wave(x * (7 - row), (row % 2 ? t : -t) * 2 + row / 3), color),
            times(3, (glint) =>
                placed(
                    {opacity: 0.75 - row * 0.13},
                    oval(320 + 26 * wave(t, scatter(row, glint)), 221 + row * 32 + glint * 6, 30 + 16 * wave(2 * t, scatter(glint, row)), 1.4, '#FFE9A8'),
                ),
            ),
            row === 1
                ? placed(
                      {x: 440, y: 262 + 3 * wave(2 * t), turn: 4 * wave(2 * t, 0.2)},
                      shape('M-32-6H34L22 10H-24Z', C.ink),
                      shape('M-2-10V-78L-32-10ZM3-10V-66L30-10Z', C.cream),
                  )
                : [],
        ]),
    ],
    Fireplace: (t) => [
        rect(0, 0, 640, 360, '#1D1210'),
        times(9, (row) => times(9, (column) => rect(column * 80 - (row % 2) * 40, row * 40, 75, 35, scatter(row, column) > 0.5 ? '#45231B' : '#391D18', 4))),
        glow(320, 250, 290 + 12 * wave(7 * t), '#F0782C'),
        [
            [225, 1.5],
            [415, 1.6],
            [275, 2.3],
            [368, 2.2],
            [320, 3],
        ].map(([x, size], index) => placed({x, y: 305, size, wide: index % 2 ? -0.8 : 0.8}, flame((4 + (index % 3)) * t + index / 5))),
        times(22, (spark) =>
            circle(220 + 200 * scatter(spark) + 14 * wave(3 * t, spark / 7), 260 - 260 * cycle(2 * t + spark / 22), 2.4 * swell(2 * t + spark / 22), C.yellow),
        ),
        rect(0, 332, 640, 28, '#2A1C19'),
        [-7, 7].map((turn) => placed({x: 320, y: 312, turn}, rect(-145, -17, 290, 36, turn > 0 ? C.bark : '#5E3B29', 18), oval(turn * 18.5, 1, 14, 17, C.oak))),
    ],
    Aquarium: (t) => [
        sky(['#46C2CE', '#1B7FA6', '#134A78']),
        times(4, (ray) => placed({x: 90 + ray * 160 + 14 * wave(t, ray / 4), opacity: 0.08}, shape('M0 0H50L10 360H-110Z', C.white))),
        times(13, (weed) => {
            const [x, height, sway] = [20 + weed * 50, 60 + 90 * scatter(weed), 16 * wave(2 * t, weed / 5)];
            return line(`M${x} 350q${sway} ${-height / 4} 0 ${-height / 2}t${sway / 2} ${-height / 2}`, weed % 2 ? C.green : C.pine, 11);
        }),
        ground((x) => 332 + 8 * wave(x * 2), C.sand),
        [
            [90, 34],
            [135, 20],
            [520, 40],
        ].map(([x, radius]) => oval(x, 338, radius, radius * 0.65, C.slate)),
        [
            [C.yellow, C.gold],
            [C.rose, C.purple],
            [C.sky, C.blue],
            [C.gold, C.red],
            [C.orange, C.coral],
        ].map(([color, fins], index) => {
            const heading = index % 2 ? -1 : 1;
            const x = 320 + heading * (780 * cycle(t + [0.3, 0.25, 0.8, 0.68, 0.5][index]) - 390);
            return placed(
                {x, y: [70, 110, 240, 260, 170][index] + 8 * wave(2 * t, index / 3), size: 0.7 + index * 0.17, wide: heading},
                fish(4 * t, color, fins),
            );
        }),
        times(16, (bubble) =>
            placed(
                {opacity: 0.35},
                circle(640 * scatter(bubble, 2) + 6 * wave(3 * t, bubble / 3), 370 - 390 * cycle(t + bubble / 16), 3 + 5 * scatter(bubble), C.white),
            ),
        ),
    ],
    'Northern Lights': (t) => [
        sky(['#070D24', '#12294A', '#1E4F63']),
        times(90, (star) => circle(640 * scatter(star), 260 * scatter(star, 1), 0.9 + 0.5 * wave(2 * t, scatter(star, 2)), C.white)),
        ['#9B7BEA', '#4FE3B0'].map((color, band) => [
            fade(`band${band}`, [`${color}00`, `${color}33`, `${color}77`, `${color}DD`, `${color}00`]),
            times(160, (ray) => {
                const height = 130 + 26 * wave(ray / 37, -t) + 8 * wave(ray / 9, 2 * t);
                return rect(ray * 4, 150 + band * 55 + 30 * wave(ray / 120, t + band / 3) + 9 * wave(ray / 41, -t) - height, 4, height, `url(#band${band})`);
            }),
        ]),
        ground((x) => 300 - 75 * scatter(x, 4), '#1B3350', 12),
        ground((x) => 325 + 8 * wave(x * 1.5), '#0A1626'),
        times(14, (tree) => fir(640 * scatter(tree, 7), 325, 0.6 + 0.6 * scatter(tree), '#0A1626')),
    ],
    Snowfall: (t) => [
        sky(['#2C4778', '#7F9CC6', '#E9D3DA']),
        glow(470, 80, 90, '#FFFFFF'),
        circle(470, 80, 26, C.white),
        ground((x) => 240 + 20 * wave(x * 1.2, 0.3), '#BCCDE6'),
        times(12, (tree) => fir(20 + tree * 55, 262 + 10 * scatter(tree), 0.7 + 0.4 * scatter(tree, 1), '#5C7FA0')),
        ground((x) => 290 + 10 * wave(x, 0.6), '#EEF3FB'),
        placed(
            {x: 320, y: 305},
            rect(22, -104, 16, 40, C.bark),
            shape('M-55 0V-52L0-95 55-52V0Z', C.brick),
            line('M-66-46 0-98 66-46', C.white, 13),
            rect(-36, -42, 26, 24, C.yellow, 3),
            rect(8, -42, 26, 42, C.ink, 3),
        ),
        times(4, (puff) =>
            placed(
                {opacity: 0.5 * swell(t + puff / 4)},
                circle(350 + 30 * cycle(t + puff / 4) ** 2, 195 - 80 * cycle(t + puff / 4), 6 + 12 * cycle(t + puff / 4), C.white),
            ),
        ),
        [
            [70, 2.2],
            [170, 1.5],
            [490, 1.6],
            [585, 2.3],
        ].map(([x, size]) => fir(x, 305, size, '#24594F')),
        times(130, (flake) =>
            circle(640 * scatter(flake) + 12 * wave(2 * t, scatter(flake, 3)), 380 * cycle(t + scatter(flake, 1)) - 10, 1 + 2.2 * scatter(flake, 2), '#FFFFFF'),
        ),
    ],
    'Star Voyage': (t) => [
        sky(['#070A1E', '#141238', '#070A1E']),
        glow(230, 150, 230, '#5B3FB0'),
        glow(430, 220, 190, '#17708C'),
        times(240, (star) => {
            const along = cycle(t * (1 + (star % 2)) + scatter(star, 1));
            const reach = 14 + 380 * along ** 2.5;
            return placed(
                {x: 320, y: 180, turn: 360 * scatter(star)},
                line(`M${reach} 0h${reach * 0.14 * along}`, [C.white, C.sky, C.yellow][star % 3], 3.2 * along),
            );
        }),
    ],
};
