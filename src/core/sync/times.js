import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

/** "Today", "Yesterday", "Monday" or "4 Jan". */
export function dayOf(time, now = Date.now()) {
    const days = differenceInCalendarDays(now, time);
    if (days >= 0 && days < 7) {
        return ['Today', 'Yesterday'][days] ?? format(time, 'EEEE');
    }
    return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

export const clockOf = (time) => format(time, 'HH:mm');

/** "09:12", with its day unless that is today. */
export const momentOf = (time, now = Date.now()) => (differenceInCalendarDays(now, time) === 0 ? clockOf(time) : `${dayOf(time, now)}, ${clockOf(time)}`);

/** To follow "Edited". Another device's clock may be ahead, which counts as just now. */
export function agoOf(time, now = Date.now()) {
    const minutes = differenceInMinutes(now, time);
    if (minutes < 60) {
        return minutes < 1 ? 'just now' : `${minutes} min ago`;
    }
    return [`${Math.floor(minutes / 60)} h ago`, 'yesterday'][differenceInCalendarDays(now, time)] ?? dayOf(time, now);
}
