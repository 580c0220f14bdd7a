import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {countOf} from '../numbers.js';

export const timesCollected = (count) => (count === 0 ? 'not collected yet' : `collected ${countOf(count, 'time')}`);

/** 864, 2.4k, 31k, 1.2M. It rounds down, so a count is never overstated. */
export function shortCount(count) {
    const [size, suffix] = count < 1e3 ? [1, ''] : count < 1e6 ? [1e3, 'k'] : [1e6, 'M'];
    return `${count < 10 * size ? Math.floor((10 * count) / size) / 10 : Math.floor(count / size)}${suffix}`;
}

/** "4 Jan", with the year when it isn't this one. */
export const shortDate = (date, now = Date.now()) => format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
