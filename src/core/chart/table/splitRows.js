import Papa from 'papaparse';
import {AppError} from '../../errors.js';
import {CHART_LIMITS} from '../schema.js';
import {readNumber} from './numbers.js';

// In order of preference: where two fit alike, the comma is the one that is inside the numbers.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 60;
const SAMPLE_LENGTH = 100000;
const ROWS_AROUND_DATA = 50;
const RULED = /^(:?[-=_]{2,}:?|```\w*)?$/;

export const tooManyRows = () => new AppError('limit', 'Limit reached: a chart holds 5,000 rows. Leave some out and try again.');

export const tidyCell = (cell) =>
    /^[!-~]*$/.test(cell)
        ? cell
        : cell
              .normalize('NFC')
              .replace(/[\u200B\u200E\u200F]/g, '')
              .replace(/\s+/g, ' ')
              .trim();

// Typed tables put a space after the separator, which would hide the quote that follows it.
const parse = (text, delimiter, options) => Papa.parse(text.split(`${delimiter} "`).join(`${delimiter}"`), {delimiter, newline: '\n', ...options});

/** Papa's own guess goes by row lengths alone, which decimal commas and titles mislead. This takes the one that yields the most numbers. */
function findSeparator(text) {
    const fits = SEPARATORS.map((separator) => {
        const rows = parse(text.slice(0, SAMPLE_LENGTH), separator, {skipEmptyLines: 'greedy'}).data.slice(0, SAMPLE_ROWS);
        const split = rows.filter((row) => row.length > 1);
        const oneColumnOfDecimals = separator === ',' && split.length < rows.length && split.every((row) => readNumber(row.join()));
        const numbers = split.flat().map(tidyCell).filter(readNumber);
        return {separator, score: split.length * 3 < rows.length || oneColumnOfDecimals ? -1 : numbers.join('').length};
    });
    return fits.reduce((best, fit) => (fit.score > best.score ? fit : best)).separator;
}

/**
 * Splits text into its rows that hold something.
 * @returns {{number: number, cells: string[], afterGap: boolean}[]} `number` counts from 1, as a spreadsheet does
 */
export function splitRows(source) {
    const whole = source.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
    const declared = /^"?sep=([\t;|,])"?\n/i.exec(whole);
    const text = whole.slice(declared?.[0].length ?? 0);
    const separator = declared?.[1] ?? findSeparator(text);
    const rows = [];
    let number = 0;
    let afterGap = false;
    const step = ({data, errors}) => {
        number += 1;
        if (errors.length > 0) {
            throw new AppError('invalid', `Row ${number} has a quotation mark (") that doesn’t close at the end of its cell.`);
        }
        const cells = data.map(tidyCell);
        if (cells.every((cell) => RULED.test(cell))) {
            afterGap ||= !cells.some(Boolean);
        } else if (rows.push({number, cells, afterGap}) > CHART_LIMITS.rows + ROWS_AROUND_DATA) {
            throw tooManyRows();
        } else {
            afterGap = false;
        }
    };
    parse(text, separator, {step});
    return rows;
}
