import {isExists} from 'date-fns/isExists';
import {MONTHS} from '../format.js';

const TIME = /(?:T|,? )(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)? ?(Z|UTC|[-+]\d\d:?\d\d)?$/i;
const MINUTE = 60000;
const SERIAL_OF_1970 = 25569;

/** Each spelling with the order of its parts, or two orders where the day and the month could change places. */
const SPELLINGS = [
    [/^\d{4} \d\d? \d\d?$/, 'ymd'],
    [/^\d\d? \d\d? (\d\d){1,2}$/, 'dmy', 'mdy'],
    [/^\d\d? [a-z]{3,} (\d\d){1,2}$/, 'dmy'],
    [/^[a-z]{3,} \d\d? \d{4}$/, 'mdy'],
];

// date-fns's own `parse` throws on Hermes, where it takes an arrow function for a constructor.
function dayOf(words, order) {
    const [y, m, d] = ['y', 'm', 'd'].map((part) => words.split(' ')[order.indexOf(part)]);
    // Two digits are a year from 1950 to 2049.
    const year = y.length === 2 ? 1950 + ((Number(y) + 50) % 100) : Number(y);
    const month = /\d/.test(m) ? m - 1 : MONTHS.findIndex((name) => name.startsWith(m));
    return isExists(year, month, Number(d)) ? Date.UTC(year, month, d) : NaN;
}

function offsetOf(zone) {
    const [, sign, hours, minutes] = /([-+])(\d\d):?(\d\d)/.exec(zone) ?? [];
    return sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE : 0;
}

/**
 * Reads a date, with or without a time, as the milliseconds at which a clock in UTC shows it. An impossible reading is NaN.
 * @returns {{dayFirst: number, monthFirst: number, offset: number} | null}
 */
export function readDate(cell) {
    const [time = '', hour = 0, minute = 0, second = 0, half, zone = ''] = TIME.exec(cell) ?? [];
    const day = cell.slice(0, cell.length - time.length);
    const words = day.toLowerCase().replace(/[-/., ]+/g, ' ');
    const [, order, swapped] = SPELLINGS.find(([shape]) => shape.test(words)) ?? [];
    if (!order || hour > 24 || minute > 59 || second > 59) {
        return null;
    }
    const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
    const clock = (hours * 60 + Number(minute)) * MINUTE + second * 1000;
    const dayFirst = dayOf(words, order) + clock;
    // Nobody writes the month first with full stops.
    const monthFirst = swapped && !day.includes('.') ? dayOf(words, swapped) + clock : dayFirst;
    return Number.isNaN(dayFirst) && Number.isNaN(monthFirst) ? null : {dayFirst, monthFirst, offset: offsetOf(zone)};
}

/** Reads a spreadsheet's count of days, which a date becomes when it loses its format. It takes those from 1954 to 2064. */
export function readSerialDate(cell) {
    const time = Math.round((Number(cell.replace(',', '.')) - SERIAL_OF_1970) * 86400) * 1000;
    return /^[2-5]\d{4}([.,]\d+)?$/.test(cell) ? {dayFirst: time, monthFirst: time, offset: 0} : null;
}

/** How a table holds a date: "2024-03-01", or "2024-03-01 14:30" with a time. */
export const storedDate = (time) =>
    new Date(time)
        .toISOString()
        .slice(0, 19)
        .replace('T', ' ')
        .replace(/( 00:00)?:00$/, '');
