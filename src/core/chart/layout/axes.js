import {scaleLinear, scaleUtc} from 'd3-scale';
import {MONTHS, NO_VALUE, dateLabels, formatCell, formatShort, timeOf} from '../format.js';

const MOST_TICKS = 7;
const MONTH_OR_DAY = new RegExp(`^(${MONTHS.join('|')}|(mon|tues|wednes|thurs|fri|satur|sun)day)$`, 'i');

function extentOf(numbers) {
    let [low, high] = [Infinity, -Infinity];
    for (const number of numbers) {
        if (number !== null) {
            low = Math.min(low, number);
            high = Math.max(high, number);
        }
    }
    return low <= high ? [low, high] : [0, 0];
}

/**
 * An axis with round ticks, which also ends on them unless it is `tight`.
 * @returns {{place: (value: number) => number, ticks: {value: number, at: number, text: string}[]}}
 */
export function numberAxis(numbers, range, {unit, fromZero, tight, count = 5}) {
    let [low, high] = extentOf(numbers);
    if (fromZero || low === high) {
        [low, high] = [Math.min(low, 0), low === 0 && high === 0 ? 1 : Math.max(high, 0)];
    }
    // Whole numbers, such as years or head counts, get no tick between two of them.
    const wanted = numbers.every((number) => number === null || Number.isInteger(number)) ? Math.min(count, high - low) : count;
    const scaleFor = (ticks) => (tight ? scaleLinear([low, high], range) : scaleLinear([low, high], range).nice(ticks));
    const spanOf = (scale) => scale.domain()[1] - scale.domain()[0];
    const place = scaleFor(wanted);
    // Rounding up can tip the step to a larger one, and 146 would then get an axis up to 200.
    const fewerFitBetter = count > 4 && wanted === count && spanOf(scaleFor(count - 1)) < spanOf(place);
    if (fewerFitBetter || place.ticks(wanted).length > MOST_TICKS) {
        return numberAxis(numbers, range, {unit, fromZero, tight, count: count - 1});
    }
    const reach = Math.max(...place.domain().map(Math.abs));
    return {place, ticks: place.ticks(wanted).map((value) => ({value, at: place(value), text: formatShort(value, {unit, reach})}))};
}

function timeAxis(times, range) {
    const [first, last] = extentOf(times);
    const place = scaleUtc([first, last], range);
    const wholeDays = (time) => time % 86400000 === 0;
    const round = place.ticks(5).map(Number);
    const values = times.every(wholeDays) ? round.filter(wholeDays) : round;
    return {place, ticks: dateLabels(values).map((text, index) => ({at: place(values[index]), text}))};
}

/** An axis along which a column of numbers or dates is measured. `placeOf(point)` is null where its row has none. */
export function measuredAxis(table, index, range, {tight} = {}) {
    const column = table.columns[index];
    const read = (cell) => (typeof cell === 'string' && column.type === 'date' ? timeOf(cell) : cell);
    const numbers = table.rows.map((row) => read(row[index])).map((number) => (Number.isFinite(number) ? number : null));
    const {place, ticks} = column.type === 'date' ? timeAxis(numbers, range) : numberAxis(numbers, range, {unit: column, tight});
    return {ticks, ordered: true, name: column.type === 'date' ? '' : column.name, placeOf: ({row}) => (numbers[row] === null ? null : place(numbers[row]))};
}

function slotLabels(cells, column = {}) {
    if (column.type !== 'date') {
        return cells.every((cell) => MONTH_OR_DAY.test(cell)) ? cells.map((cell) => cell.slice(0, 3)) : cells.map((cell) => formatCell(cell, column));
    }
    const times = cells.map((cell) => timeOf(String(cell)));
    return dateLabels(times).map((text, index) => (Number.isNaN(times[index]) ? NO_VALUE : text));
}

/**
 * An axis of equal slots, one for each label in the table's order. Unless `shared`, a label that a series repeats gets
 * another slot, so that no bar hides inside another and nothing is added up unasked.
 */
export function slotAxis(table, index, series, [start, end], {shared} = {}) {
    const cellOf = (row) => (index === null ? row + 1 : (table.rows[row][index] ?? null));
    const keys = [];
    const eachHasEveryRow = series[0].points.length === table.rows.length;
    for (const {points} of eachHasEveryRow ? series.slice(0, 1) : series) {
        const seen = new Map();
        for (const {row} of points) {
            const cell = cellOf(row);
            seen.set(cell, shared ? 0 : (seen.get(cell) ?? 0) + 1);
            keys[row] = `${seen.get(cell)} ${cell}`;
        }
    }
    const cells = new Map(keys.map((key, row) => [key, cellOf(row)]));
    const step = (end - start) / cells.size;
    const places = new Map([...cells.keys()].map((key, slot) => [key, start + (slot + 0.5) * step]));
    const column = table.columns[index];
    return {
        step,
        ticks: slotLabels([...cells.values()], column).map((text, slot) => ({at: start + (slot + 0.5) * step, text})),
        ordered: column?.type !== 'text',
        name: column?.type === 'number' ? column.name : '',
        placeOf: ({row}) => places.get(keys[row]),
    };
}
