import * as z from 'zod';
import {textField} from '../../fields.js';
import {LIMITS} from '../../limits.js';
import {formatCell, shorten} from '../format.js';
import {CHART_LIMITS} from '../schema.js';
import {readDate, storedDate} from './dates.js';
import {isMissing, readNumber} from './numbers.js';
import {tidyCell} from './splitRows.js';

// The grid writes decimals with a point, so a typed point is one. A comma is read only where it has one meaning.
function typedNumber(text, {prefix = '', suffix = ''}) {
    const reading = readNumber(text);
    if (!reading) {
        return {problem: 'Type a number, or nothing for a missing value'};
    }
    const {point = reading.comma, comma = point} = reading;
    if (![prefix + suffix, ''].includes(reading.prefix + reading.suffix)) {
        return {problem: `Type the number without “${reading.prefix}${reading.suffix}”`};
    }
    return point !== comma && text.includes(',') ? {problem: `That can be read in two ways. Type ${point} or ${comma}`} : {cell: point};
}

function typedDate(text) {
    const {dayFirst, monthFirst} = readDate(text) ?? {};
    const times = [...new Set([dayFirst, monthFirst])].filter(Number.isFinite);
    return times.length === 1 ? {cell: storedDate(times[0])} : {problem: 'Type the date as year-month-day, like 2024-03-21'};
}

const typedText = (text) => (text.length > CHART_LIMITS.cellLength ? {problem: `A cell can have at most ${CHART_LIMITS.cellLength} characters`} : {cell: text});

const TYPED = {number: typedNumber, date: typedDate, text: typedText};

/** Reads what was typed into one cell of a column, as `{cell}`. */
export const cellSchema = (column) =>
    z.string().transform((typed, context) => {
        const text = tidyCell(typed);
        const {cell, problem} = (column.type === 'text' ? !text : isMissing(text)) ? {cell: null} : TYPED[column.type](text, column);
        if (problem) {
            context.addIssue({code: 'custom', message: problem});
        }
        return {cell};
    });

/** The name of the column at `index`, or of a new one. */
export const columnNameSchema = ({columns}, index) =>
    textField('The name', {min: 1, max: LIMITS.titleLength}).refine(
        (name) => columns.every((column, at) => at === index || column.name !== name),
        'Another column has that name',
    );

const replaced = (list, index, ...items) => [...list.slice(0, index), ...items, ...list.slice(index + 1)];

export const withCell = ({columns, rows}, row, column, cell) => ({columns, rows: replaced(rows, row, replaced(rows[row], column, cell))});

export const withRowAt = ({columns, rows}, index) => ({columns, rows: [...rows.slice(0, index), columns.map(() => null), ...rows.slice(index)]});

export const withoutRow = ({columns, rows}, index) => ({columns, rows: replaced(rows, index)});

export const withColumn = ({columns, rows}, name) => ({columns: [...columns, {name, type: 'number'}], rows: rows.map((row) => [...row, null])});

export const withoutColumn = ({columns, rows}, index) => ({columns: replaced(columns, index), rows: rows.map((row) => replaced(row, index))});

export const withColumnName = ({columns, rows}, index, name) => ({columns: replaced(columns, index, {...columns[index], name}), rows});

/** Whether a table is labels down its side and numbers of one unit beside them, with few enough rows to become columns. */
export function canSwap({columns: [, first, ...others], rows}) {
    const likeFirst = ({type, prefix, suffix}) => type === 'number' && prefix === first.prefix && suffix === first.suffix;
    return first?.type === 'number' && others.every(likeFirst) && rows.length < CHART_LIMITS.columns;
}

/** Turns rows into columns, for a sheet that has its months or years along the top. */
export function swapped({columns: [side, ...measures], rows}) {
    return {
        columns: [{name: 'Label', type: 'text'}, ...rows.map(([cell]) => ({...measures[0], name: shorten(formatCell(cell, side), LIMITS.titleLength)}))],
        rows: measures.map(({name}, index) => [name, ...rows.map((row) => row[index + 1] ?? null)]),
    };
}
