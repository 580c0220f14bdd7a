import {AppError} from '../../errors.js';
import {formatDate, shorten} from '../format.js';
import {CHART_LIMITS} from '../schema.js';
import {readDate, readSerialDate, storedDate} from './dates.js';
import {isMissing, markProvenBy, readNumber} from './numbers.js';

export const quote = (cell) => `“${shorten(cell, 40)}”`;

const unitOf = ({prefix, suffix}) => prefix + suffix;

function commonest(items, keyOf) {
    const counts = new Map();
    items.forEach((item) => counts.set(keyOf(item), (counts.get(keyOf(item)) ?? 0) + 1));
    const [key] = [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best), [undefined, 0]);
    return items.find((item) => keyOf(item) === key);
}

/** A column's unit, and its cells that aren't numbers in that unit. A bare 6 fits beside $5, but 900 doesn't beside 1.2k, nor 0.5 beside 40%. */
function checkUnits(cells) {
    const readings = cells.map(({reading}) => reading).filter(Boolean);
    const isMoney = (reading) => (reading.prefix ? !reading.suffix : /^[$£¥\u20A0-\u20BF]$/.test(reading.suffix));
    const usual = commonest(readings, unitOf);
    const unit = unitOf(usual) ? usual : (commonest(readings.filter(isMoney), unitOf) ?? usual);
    const fits = (reading) => unitOf(reading) === unitOf(unit) || (!unitOf(reading) && (isMoney(unit) || reading.point === 0));
    return {unit, odd: cells.filter(({reading}) => !reading || !fits(reading))};
}

function askAboutOddCells({key, name}, type, odd, ask) {
    const [{row, text, reading}] = odd;
    const cause = reading ? 'isn’t in the same unit as the rest' : `isn’t a ${type}`;
    const more = odd.length > 1 ? ` The column has ${odd.length} such cells.` : '';
    return ask(`odd:${key}`, `Row ${row.number}: ${quote(text)} in ${quote(name)} ${cause}.${more}`, [
        {value: 'missing', label: odd.length > 1 ? 'Show them as missing' : 'Show it as missing'},
        {value: 'text', label: 'Use the column as labels'},
    ]);
}

function readAll(cells, read) {
    // Most text has no digit, and needs no closer look.
    const tried = cells.map(({row, text}) => ({row, text, reading: /[\d０-９]/.test(text) ? read(text) : null}));
    const readable = tried.filter(({reading}) => reading).length;
    return readable > 0 && readable * 2 >= cells.length ? tried : null;
}

function holdsSerialDates({key, name}, cells, ask) {
    if (!/\b(dates?|day|datum|fecha)\b/i.test(name) || cells.length === 0 || !cells.every(({text}) => readSerialDate(text))) {
        return false;
    }
    const [{row, text}] = cells;
    return ask(`serial:${key}`, `Row ${row.number}: is ${quote(text)} in ${quote(name)} a spreadsheet’s way of writing a date?`, [
        {value: true, label: `Yes, it is ${formatDate(readSerialDate(text).dayFirst)}`},
        {value: false, label: 'No, it is a number'},
    ]);
}

function classify(column, rows, mayBeLabels, ask) {
    const all = rows.map((row) => ({row, text: row.cells[column.key] ?? ''}));
    const asText = {...column, type: 'text', cells: all.filter(({text}) => text)};
    const filled = all.filter(({text}) => !isMissing(text));
    if (holdsSerialDates(column, filled, ask)) {
        return {...column, type: 'date', cells: readAll(filled, readSerialDate)};
    }
    const numbers = readAll(filled, readNumber);
    const cells = numbers ?? readAll(filled, readDate);
    if (!cells || (mayBeLabels && filled.some(({text}) => /^0\d+$/.test(text)))) {
        return asText;
    }
    const type = numbers ? 'number' : 'date';
    const {unit, odd} = numbers ? checkUnits(cells) : {odd: cells.filter(({reading}) => !reading)};
    // Labels such as "None, 1, 2, 3+" or "7A, 7B" only look like numbers.
    if (numbers && mayBeLabels && (odd.length > 0 || asText.cells.some(({text}) => /^none$/i.test(text)))) {
        return asText;
    }
    if (odd.length > 0 && askAboutOddCells(column, type, odd, ask) === 'text') {
        return asText;
    }
    const dropped = new Set(odd);
    return {...column, type, unit, cells: cells.filter((cell) => !dropped.has(cell))};
}

function provenMark({name, cells}) {
    const [point, comma] = ['point', 'comma'].map((mark) => cells.find(({reading}) => markProvenBy(reading) === mark));
    if (point && comma) {
        const both = `${quote(point.text)} in row ${point.row.number} and ${quote(comma.text)} in row ${comma.row.number}`;
        throw new AppError('invalid', `${quote(name)} mixes decimal points and commas: ${both}. Write them one way.`);
    }
    return (point && 'point') || (comma && 'comma');
}

function numberReader(column, tableMarks, ask) {
    const unsure = column.cells.find(({reading}) => reading.point !== reading.comma);
    let mark = provenMark(column) ?? (tableMarks.length === 1 ? tableMarks[0] : undefined);
    if (!mark && unsure) {
        const option = (value) => {
            const number = unsure.reading[value];
            const grouped = unsure.text.includes(value === 'point' ? ',' : '.');
            return {value, label: grouped ? `Thousands: it is ${number}` : `Decimals: it is about ${Math.round(number)}`};
        };
        const sign = unsure.text.includes(',') ? 'comma' : 'point';
        const question = `Row ${unsure.row.number}: what does the ${sign} in ${quote(unsure.text)} mean?`;
        mark = ask(tableMarks.length === 0 ? `mark:${sign}` : `mark:${column.key}`, question, ['point', 'comma'].map(option));
    }
    return ({reading}) => reading[mark ?? 'point'];
}

function dateReader({key, name, cells}, {ask, note}) {
    const [notDayFirst, notMonthFirst] = ['dayFirst', 'monthFirst'].map((order) => cells.find(({reading}) => Number.isNaN(reading[order])));
    if (notDayFirst && notMonthFirst) {
        const both = `the month first in row ${notDayFirst.row.number} and the day first in row ${notMonthFirst.row.number}`;
        throw new AppError('invalid', `${quote(name)} has ${both}. Write the dates one way.`);
    }
    let order = notDayFirst ? 'monthFirst' : 'dayFirst';
    const unsure = !notDayFirst && !notMonthFirst && cells.find(({reading}) => reading.dayFirst !== reading.monthFirst);
    if (unsure) {
        const options = ['dayFirst', 'monthFirst'].map((value) => ({value, label: formatDate(unsure.reading[value])}));
        order = ask(`order:${key}`, `Row ${unsure.row.number}: which date is ${quote(unsure.text)}?`, options);
    }
    const mixedZones = cells.some(({reading}) => reading.offset !== cells[0].reading.offset);
    if (mixedZones) {
        note(`${quote(name)} has several time zones, so it is shown in UTC.`);
    }
    return ({reading}) => storedDate(reading[order] - (mixedZones ? reading.offset : 0));
}

function textReader({name, cells}, {note}) {
    if (cells.some(({text}) => text.length > CHART_LIMITS.cellLength)) {
        note(`Long text in ${quote(name)} was cut to ${CHART_LIMITS.cellLength} characters.`);
    }
    return ({text}) => shorten(text, CHART_LIMITS.cellLength);
}

/** Decides what each of `named` (`{key, name}`, `key` being its place in a row) holds, and reads its cells. */
export function readColumns(named, rows, dialogue) {
    const [first, ...others] = named;
    const rest = others.map((column) => classify(column, rows, false, dialogue.ask));
    const isNumber = ({type}) => type === 'number';
    const columns = [classify(first, rows, rest.some(isNumber), dialogue.ask), ...rest];
    const tableMarks = [...new Set(columns.filter(isNumber).map(provenMark))].filter(Boolean);
    const values = new Map(rows.map((row) => [row, columns.map(() => null)]));
    columns.forEach((column, index) => {
        const read = isNumber(column) ? numberReader(column, tableMarks, dialogue.ask) : (column.type === 'date' ? dateReader : textReader)(column, dialogue);
        column.cells.forEach((cell) => {
            values.get(cell.row)[index] = read(cell);
        });
    });
    return {
        columns: columns.map(({name, type, unit}) => ({name, type, ...(unit?.prefix && {prefix: unit.prefix}), ...(unit?.suffix && {suffix: unit.suffix})})),
        rows: [...values.values()],
    };
}
