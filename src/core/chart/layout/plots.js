import {measuredAxis, slotAxis} from './axes.js';
import {FLOOR, PLOT_WIDTH} from './sizes.js';

const FULL = [-PLOT_WIDTH / 2, PLOT_WIDTH / 2];
const INSET = [0.06 - PLOT_WIDTH / 2, PLOT_WIDTH / 2 - 0.06];
const MOST_DOTS_ON_A_LINE = 40;
const MOST_STEMS = 120;
const RING = 0.07;

const isMeasurable = (table, index) => index !== null && table.columns[index].type !== 'text';

const markAt = ({row, column, value}, color, shape, x, y, z, size) => ({row, column, value, color, shape, x, y, z, size});

/** The series from back to front: tall ones behind, so that they hide nothing, but years and the like in their order. */
function backToFront(series) {
    const heights = new Map(series.map((one) => [one, one.points.reduce((sum, {value}) => sum + Math.abs(value), 0) / one.points.length]));
    if (series.every(({name}) => /\d/.test(name))) {
        return heights.get(series[0]) >= heights.get(series[series.length - 1]) ? series : [...series].reverse();
    }
    return [...series].sort((a, b) => heights.get(b) - heights.get(a) || series.indexOf(a) - series.indexOf(b));
}

function bars({table, choices, series, height}) {
    const across = slotAxis(table, choices.across, series, FULL);
    // Groups that never share a slot need no rows of their own.
    const oneRow = across.ticks.length === series.reduce((count, {points}) => count + points.length, 0);
    const rowCount = oneRow ? 1 : series.length;
    const rowDepth = Math.min(Math.max(across.step, oneRow ? 0.1 : 0.16), 0.28, 1.2 / rowCount);
    const depth = rowDepth * rowCount;
    const size = Math.min(across.step * 0.68, 0.24);
    const rows = backToFront(series).map(({points, color}, index) => {
        const z = ((oneRow ? 0 : index) + 0.5) * rowDepth - depth / 2;
        return points.map((point) => {
            const missing = point.value === null;
            return markAt(
                point,
                color,
                missing ? 'ring' : 'bar',
                across.placeOf(point),
                height.place(point.value ?? 0),
                z,
                missing ? Math.min(size, rowDepth * 0.68) : size,
            );
        });
    });
    const marks = rows.flat();
    return {across, depth, marks, bar: {width: size, depth: rowDepth * 0.68, base: height.place(0)}, figured: oneRow ? marks : rows[0]};
}

function lines({table, choices, series, height}) {
    const across = isMeasurable(table, choices.across)
        ? measuredAxis(table, choices.across, INSET, {tight: true})
        : slotAxis(table, choices.across, series, FULL);
    const depth = 0.1 + 0.08 * series.length;
    const links = [];
    const marks = backToFront(series).flatMap(({points, color}, index) => {
        const z = 0.09 + 0.08 * index - depth / 2;
        const dense = points.length > MOST_DOTS_ON_A_LINE;
        const run = points
            .map((point) =>
                point.value === null
                    ? markAt(point, color, 'ring', across.placeOf(point), FLOOR, z, dense ? RING / 2 : RING)
                    : markAt(point, color, 'dot', across.placeOf(point), height.place(point.value), z, dense ? 0.02 : 0.056),
            )
            .filter(({x}) => x !== null)
            .sort((a, b) => a.x - b.x || a.row - b.row);
        for (let at = 1; at < run.length; at++) {
            const [from, to] = [run[at - 1], run[at]];
            if (from.value !== null && to.value !== null) {
                links.push({from, to, color, size: dense ? 0.011 : 0.026});
                from.shape = to.shape = dense ? 'bend' : 'dot';
            }
        }
        return run;
    });
    return {across, depth, marks, links, figured: series.length === 1 ? marks : []};
}

function scatter({table, choices, series, height}) {
    const depth = choices.depth === null ? 0.2 : 1.1;
    const across = isMeasurable(table, choices.across)
        ? measuredAxis(table, choices.across, INSET)
        : slotAxis(table, choices.across, series, FULL, {shared: true});
    const away = choices.depth === null ? undefined : measuredAxis(table, choices.depth, [depth / 2 - 0.08, 0.06 - depth / 2]);
    const size = Math.max(0.018, Math.min(0.075, 0.2 / Math.cbrt(table.rows.length * choices.values.length)));
    const marks = series
        .flatMap(({points, color}) =>
            points.map((point) => {
                const missing = point.value === null;
                return markAt(
                    point,
                    color,
                    missing ? 'ring' : 'dot',
                    across.placeOf(point),
                    missing ? FLOOR : height.place(point.value),
                    away ? away.placeOf(point) : 0,
                    size,
                );
            }),
        )
        .filter(({x, z}) => x !== null && z !== null);
    // A stem shows where on the plate a dot is, which a still picture otherwise hides.
    const stemmed = away && marks.length <= MOST_STEMS ? marks.filter(({shape}) => shape === 'dot') : [];
    return {across, away, depth, marks, links: stemmed.map((to) => ({from: {x: to.x, y: FLOOR, z: to.z}, to, color: to.color, size: 0.005})), figured: []};
}

export const PLOTS = {bars, lines, scatter};
