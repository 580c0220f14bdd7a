import {formatCount} from '../../numbers.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {invoke} from '../runtime/calls.js';
import {Halt, pay} from '../runtime/meter.js';

// Times are sums of sixtieths, which don't add up exactly.
const ON_TIME = 1e-6;
const NONE = [];

function tell(listeners, args) {
    for (let index = 0, count = listeners.length; index < count; index++) {
        const {isCancelled, callback} = listeners[index];
        if (!isCancelled) {
            invoke(callback, undefined, args);
        }
    }
}

/** One script's listeners and timers. Lists are replaced, never changed, so a callback may add or cancel others. */
export function createAgenda(play) {
    let lists = Object.create(null);
    let isClosed = false;
    const all = () => Object.values(lists).flat();

    function add(type, entry) {
        const count = all().length;
        pay(count);
        if (count >= SCRIPT_LIMITS.listeners) {
            throw new Halt(`A script can have at most ${formatCount(SCRIPT_LIMITS.listeners)} listeners and timers`);
        }
        // A script runs on after `self.remove()`, but its memory no longer counts, so it may keep nothing.
        lists[type] = isClosed ? NONE : (lists[type] ?? NONE).concat(entry);
        entry.cancel = () => {
            entry.isCancelled = true;
            lists[type] = (lists[type] ?? NONE).filter((other) => other !== entry);
            pay(lists[type].length);
        };
        return entry.cancel;
    }

    /** A repeating timer rings at most once a frame. */
    function ring(timer) {
        if (!timer.isCancelled && timer.due <= play.time + ON_TIME) {
            timer.due = Math.max(timer.due + timer.seconds, play.time);
            if (!timer.repeats) {
                timer.cancel();
            }
            invoke(timer.callback, undefined, []);
        }
    }

    return {
        listen: (type, callback) => add(type, {callback, isCancelled: false}),
        setTimer: (seconds, repeats, callback) => add('timer', {callback, isCancelled: false, seconds, repeats, due: play.time + seconds}),
        hears: (type) => (lists[type] ?? NONE).length > 0,
        callbacks: () => all().map(({callback}) => callback),
        forget: (type) => delete lists[type],
        tell: (type, args) => tell(lists[type] ?? NONE, args),

        /** Rings the timers that are due, and then tells of the frame. */
        passTime(seconds, time) {
            lists.timer?.forEach(ring);
            tell(lists.frame ?? NONE, [seconds, time]);
        },

        close() {
            isClosed = true;
            all().forEach((entry) => (entry.isCancelled = true));
            lists = Object.create(null);
        },
    };
}
