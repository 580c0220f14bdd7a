import {linesOf} from '../../text/fonts.js';
import {layOutLine} from '../../text/layout.js';
import {layoutChart} from '../layout/layoutChart.js';
import {FRAME_COLORS} from '../palette.js';
import {frameParts} from './frameParts.js';
import {markParts} from './markParts.js';

/**
 * One mesh of a chart, in one colour, seen from its front side only.
 * @typedef {object} ChartPart
 * @property {string} name
 * @property {import('three').BufferGeometry} geometry It has normals unless the part is unlit.
 * @property {string} color
 * @property {boolean} [unlit]
 * @property {number} [glow] The share of its colour that a lit part gives off by itself.
 * @property {Float32Array} [matrices] When given, the geometry is drawn once for each 4 × 4 matrix.
 */

/** Every character outside ASCII that a chart could write, for choosing its fonts. */
export function chartCharacters(chart, {columns, rows}) {
    const texts = columns.flatMap(({name, prefix, suffix, type}, index) => [
        name,
        prefix,
        suffix,
        type === 'text' ? rows.map((row) => row[index]).join('') : '',
    ]);
    return [...new Set([chart.title, ...texts].join('').replace(/[ -~]+/g, ''))].join('');
}

/** @returns {{layout: import('../layout/layoutChart.js').ChartLayout, parts: ChartPart[]}} */
export function buildChart(chart, table, {fonts, dark = false}) {
    const layout = layoutChart(chart, table, (text) => layOutLine(fonts, linesOf(text).flat()).width);
    return {layout, parts: [...frameParts(layout, fonts, FRAME_COLORS[dark ? 'dark' : 'light']), ...markParts(layout)]};
}
