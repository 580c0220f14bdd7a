import {scaleUtc} from 'd3-scale';
import {formatCount} from '../numbers.js';

const SHORT_SCALES = [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
];

const utcFormat = (specifier) => scaleUtc().tickFormat(undefined, specifier);
const [dayFormat, minuteFormat, secondFormat] = ['%-d %b %Y', '%-d %b %Y, %H:%M', '%-d %b %Y, %H:%M:%S'].map(utcFormat);

export const MONTHS = 'january february march april may june july august september october november december'.split(' ');

export const NO_VALUE = 'No value';

/** At most `length` UTF-16 units, never ending in half a character. */
export const shorten = (text, length) => (text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF ]$/, '')}…`);

/** The milliseconds of a date as a table holds it. */
export const timeOf = (stored) => Date.parse(stored.length > 10 ? `${stored.replace(' ', 'T')}Z` : stored);

export function formatDate(time) {
    const withTime = time % 60000 === 0 ? minuteFormat : secondFormat;
    return (time % 86400000 === 0 ? dayFormat : withTime)(new Date(time));
}

/** Labels for the dates along an axis, without the parts that all of them share. */
export function dateLabels(times) {
    const written = times.filter(Number.isFinite).map((time) => new Date(time).toISOString());
    const allEnd = (ending) => written.every((date) => date.endsWith(`${ending}00.000Z`));
    const allStartAlike = (length) => written.every((date) => date.startsWith(written[0].slice(0, length)));
    const [, specifier] = [
        [allEnd('01-01T00:00:'), '%Y'],
        [allEnd('-01T00:00:'), allStartAlike(4) ? '%b' : '%b %Y'],
        [allEnd('T00:00:'), allStartAlike(4) ? '%-d %b' : '%-d %b %Y'],
        [allStartAlike(10), allEnd(':') ? '%H:%M' : '%H:%M:%S'],
        [true, '%-d %b %H:%M'],
    ].find(([fits]) => fits);
    return times.map(utcFormat(specifier));
}

// Four digits stay together, so that a year reads as one.
const grouped = (size) => String(size).replace(/^\d{5,}/, formatCount);

function withSignAndUnit(value, digits, {prefix = '', suffix = ''} = {}) {
    return `${value < 0 ? '−' : ''}${prefix}${/[a-z.]$/i.test(prefix) ? ' ' : ''}${digits}${/^[^%‰°]/.test(suffix) ? ' ' : ''}${suffix}`;
}

/** A number for an axis or a bar's top, such as 1.25M. `reach` is the largest beside it, so that all use one scale. */
export function formatShort(value, {unit, reach = Math.abs(value), digits = 12}) {
    const size = Math.abs(value);
    if (size !== 0 && (reach >= 1e15 || reach < 1e-4)) {
        return withSignAndUnit(value, Number(size.toPrecision(digits)).toExponential().replace('+', ''), unit);
    }
    const [divisor, letter] = (size !== 0 && reach >= 1e4 && SHORT_SCALES.find(([least]) => reach >= least)) || [1, ''];
    const scaled = size / divisor;
    return withSignAndUnit(value, `${Number(scaled.toPrecision(Math.max(digits, scaled >= 1000 ? 4 : 1)))}${letter}`, unit);
}

/** Any cell in full, as a reader is shown it. */
export function formatCell(cell, column) {
    if (cell === null || cell === undefined) {
        return NO_VALUE;
    }
    if (typeof cell === 'number') {
        return withSignAndUnit(cell, grouped(Math.abs(cell)), column);
    }
    return column.type === 'date' && !Number.isNaN(timeOf(cell)) ? formatDate(timeOf(cell)) : cell;
}
