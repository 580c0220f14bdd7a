import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';

const TIME = /(?:T|,? )(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)? ?(Z|UTC|[-+]\d\d:?\d\d)?$/i;
const MINUTE = 60000;
// Years of two digits fall within fifty years of this one.
const REFERENCE = new Date(2000, 0, 1);

/** Each spelling with its date-fns pattern, or two where the day and the month could change places. */
const SPELLINGS = [
    [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
    [/^\d\d? \d\d? \d{4}$/, 'd M yyyy', 'M d yyyy'],
    [/^\d\d? \d\d? \d\d$/, 'd M yy', 'M d yy'],
    [/^\d\d? [a-z]+ \d{4}$/i, 'd MMMM yyyy'],
    [/^\d\d? [a-z]+ \d\d$/i, 'd MMMM yy'],
    [/^[a-z]+ \d\d? \d{4}$/i, 'MMMM d yyyy'],
];

function dayOf(words, pattern) {
    const date = parse(words, pattern, REFERENCE);
    return isValid(date) ? Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) : NaN;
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
    const words = day.replace(/[-/., ]+/g, ' ');
    const [, pattern, swapped] = SPELLINGS.find(([shape]) => shape.test(words)) ?? [];
    if (!pattern || hour > 24 || minute > 59 || second > 59) {
        return null;
    }
    const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
    const clock = (hours * 60 + Number(minute)) * MINUTE + second * 1000;
    const dayFirst = dayOf(words, pattern) + clock;
    // Nobody writes the month first with full stops.
    const monthFirst = swapped && !day.includes('.') ? dayOf(words, swapped) + clock : dayFirst;
    return Number.isNaN(dayFirst) && Number.isNaN(monthFirst) ? null : {dayFirst, monthFirst, offset: offsetOf(zone)};
}

/** How a table holds a date: "2024-03-01", or "2024-03-01 14:30" with a time. */
export const storedDate = (time) =>
    new Date(time)
        .toISOString()
        .slice(0, 19)
        .replace('T', ' ')
        .replace(/( 00:00)?:00$/, '');
