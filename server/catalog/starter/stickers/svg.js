import {TURN, starPoints} from '../patterns.js';

// Drawings are functions of `t`, which runs from 0 to 1 in one loop.

export const join = (...shapes) => shapes.flat(Infinity).join('');

export const wave = (t, offset = 0) => Math.sin(TURN * (t + offset));

export const cycle = (t) => t - Math.floor(t);

/** Rises from 0 to 1 and back, in each loop. */
export const swell = (t) => Math.sin(Math.PI * cycle(t));

export const circle = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${Math.max(0, radius)}" fill="${fill}"/>`;

export const oval = (x, y, across, down, fill) => `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const rect = (x, y, width, height, fill, radius = 0) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, color, width, fill = 'none') =>
    `<path d="${path}" fill="${fill}" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const starShape = (radius, color, {points = 5, waist = 0.5} = {}) =>
    line(`M${starPoints(-radius, -radius * waist, points).join(' ')}Z`, color, radius * 0.2, color);

export const placed = ({x = 0, y = 0, turn = 0, size = 1, wide = 1, tall = 1, opacity = 1}, ...shapes) =>
    `<g opacity="${opacity}" transform="translate(${x} ${y}) rotate(${turn}) scale(${size * wide || 0.001} ${size * tall || 0.001})">${join(shapes)}</g>`;
