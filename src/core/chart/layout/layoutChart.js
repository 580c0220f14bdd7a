import {countOf} from '../../numbers.js';
import {ALIGN_SHARES} from '../../text/layout.js';
import {seriesOf, usableChoices} from '../series.js';
import {numberAxis} from './axes.js';
import {acrossLabels, figureLabels, headingLabels, label, plateLabel} from './labels.js';
import {PLOTS} from './plots.js';
import {FLOOR, MARGIN, PLOT_HEIGHT, PLOT_WIDTH, TEXT} from './sizes.js';

const HALF = PLOT_WIDTH / 2;
const NO_PLOT = {across: {ticks: [], ordered: true}, depth: 0.3, marks: [], figured: []};

/**
 * A chart as plain data, in its object's own space: metres, standing on y = 0 and facing +z.
 * @typedef {object} ChartLayout
 * @property {{left, right, back, front, top}} frame The plate, and the board that stands on its back edge.
 * @property {{shape: 'bar' | 'dot' | 'bend' | 'ring', x, y, z, size, color, row, column, value}[]} marks One for each value. A bar
 *     runs from `bar.base` to `y`, a bend is a point of a line too dense for dots, and a ring is a missing value.
 * @property {{width, depth, base}} [bar]
 * @property {{from, to, size, color}[]} links The pieces of lines, and the stems of dots.
 * @property {{from: number[], to: number[], ink: string}[]} rules
 * @property {{text, at: number[], size, align, ink, lean?, backed?}[]} labels `at` is level with the middle of a capital.
 * @property {{at: number[], size, color?, ring?}[]} swatches
 */

function heightAxis(chart, table, choices, series) {
    const [unit, ...others] = choices.values.map((index) => table.columns[index]);
    const oneUnit = others.every(({prefix, suffix}) => prefix === unit.prefix && suffix === unit.suffix);
    const fromZero = chart.type === 'bars';
    const values = series.flatMap(({points}) => points.map(({value}) => value));
    return numberAxis(values, [FLOOR + (fromZero ? 0 : TEXT), FLOOR + PLOT_HEIGHT], {unit: oneUnit ? unit : undefined, fromZero});
}

/** A scatter's grid on the plate, with the depth's figures down its right side. */
function depthGuides({across, away, depth}) {
    if (!away) {
        return {labels: [], rules: []};
    }
    return {
        labels: away.ticks.map(({text, at}) => plateLabel(text, HALF + TEXT / 2, at)),
        rules: [
            ...away.ticks.map(({at}) => ({from: [-HALF, FLOOR, at], to: [HALF, FLOOR, at], ink: 'rule'})),
            ...(across.step ? [] : across.ticks).map(({at}) => ({from: [at, FLOOR, -depth / 2], to: [at, FLOOR, depth / 2], ink: 'rule'})),
        ],
    };
}

function sidesOf(labels, measure) {
    const edges = labels.flatMap(({text, at: [x], size, align}) => {
        const width = measure(text) * size;
        const start = x - width * ALIGN_SHARES[align];
        return [start, start + width];
    });
    return {left: Math.min(-HALF, ...edges) - MARGIN, right: Math.max(HALF, ...edges) + MARGIN};
}

/**
 * @param {object} chart an object's `chartProps`
 * @param {(text: string) => number} measure the width of a text at size 1
 * @returns {ChartLayout}
 */
export function layoutChart(chart, table, measure) {
    const choices = usableChoices(chart, table);
    const series = table.rows.length > 0 ? seriesOf(choices, table) : [];
    const height = heightAxis(chart, table, choices, series);
    const plot = series.length > 0 ? PLOTS[chart.type]({table, choices, series, height}) : NO_PLOT;
    const {marks, links = [], bar} = plot;
    const back = -plot.depth / 2 - 0.03;

    const across = acrossLabels(plot.across, plot.depth / 2, measure);
    const away = depthGuides(plot);
    const figures = chart.showValues ? figureLabels(plot.figured, bar?.base ?? FLOOR, measure) : [];
    const ticks = height.ticks.map(({text, at}) => label(text, [-HALF - TEXT / 2, Math.max(at, FLOOR + TEXT * 0.6), back], {align: 'right', ink: 'muted'}));
    const grid = height.ticks.map(({value, at}) => ({from: [-HALF, at, back], to: [HALF, at, back], ink: value === 0 ? 'muted' : 'rule'}));
    const labels = [...ticks, ...across.labels, ...away.labels, ...figures];
    const {left, right} = sidesOf(labels, measure);

    const unplaced = series.reduce((count, {points}) => count + points.length, 0) - marks.length;
    const remarks = [
        series.length === 0 && 'No numbers to show yet',
        series.length > 0 && choices.group !== null && `Height: ${table.columns[choices.values[0]].name}`,
        plot.away && `Depth: ${plot.away.name}`,
        unplaced > 0 && `Left out: ${countOf(unplaced, 'incomplete point')}`,
    ].filter(Boolean);
    const bottom = Math.max(FLOOR + PLOT_HEIGHT + TEXT, ...figures.map(({at}) => at[1] + TEXT * 0.7));
    const heading = headingLabels(
        {title: chart.title, remarks, series, anyMissing: marks.some(({shape}) => shape === 'ring')},
        {left: left + MARGIN, width: right - left - 2 * MARGIN, bottom, z: back},
        measure,
    );
    return {
        frame: {left, right, back, front: across.front, top: heading.top + MARGIN * 0.7},
        marks,
        bar,
        links,
        rules: [...grid, ...across.rules, ...away.rules],
        labels: [...labels, ...heading.labels],
        swatches: heading.swatches,
    };
}
