import {formatBytes} from '../../numbers.js';
import {SCRIPT_LIMITS} from '../limits.js';

// A unit of fuel is about one operator's work. The clock is read whenever this much has been burnt.
const TANK = 2000;
const BYTES_A_UNIT = 32;

export const TOO_DEEP = `Calls or values are nested more than ${SCRIPT_LIMITS.callDepth} deep`;

/** Ends a script's turn at a limit. No script can catch it, and no `finally` runs. After an overrun the script may go on. */
export class Halt {
    constructor(message, {isOverrun = false, line = meter.line} = {}) {
        Object.assign(this, {message, isOverrun, line});
    }
}

/** The accounts of the turn in progress. Turns never nest, so one meter serves every script. */
export const meter = {fuel: Infinity, line: 1, depth: 0, allocated: 0, deadline: Infinity, now: null};

export function refuel() {
    if (meter.now() > meter.deadline) {
        throw new Halt(`Took more than ${SCRIPT_LIMITS.frameMs} ms in one frame`, {isOverrun: true});
    }
    if (meter.allocated > SCRIPT_LIMITS.frameBytes) {
        throw new Halt(`Used more than ${formatBytes(SCRIPT_LIMITS.frameBytes)} in one frame`, {isOverrun: true});
    }
    meter.fuel = TANK;
}

export function pay(units) {
    // Written this way round, a NaN empties the tank.
    if (!((meter.fuel -= units) > 0)) {
        refuel();
    }
}

export function allocate(bytes) {
    meter.allocated += bytes;
    pay(bytes / BYTES_A_UNIT);
}

/** Pays for reading through a value, if it is text. */
export function scan(value) {
    if (typeof value === 'string') {
        pay(value.length / 16);
    }
    return value;
}

/** Runs one level of a built-in's recursion. */
export function deeper(work) {
    if (++meter.depth > SCRIPT_LIMITS.callDepth) {
        throw new Halt(TOO_DEEP);
    }
    pay(10);
    const result = work();
    meter.depth--;
    return result;
}

/** Runs `work` until, at the latest, `deadline` on the clock `now`. Afterwards `meter.allocated` says what it allocated. */
export function metered(now, deadline, work) {
    meter.now = now;
    meter.deadline = deadline;
    meter.fuel = TANK;
    meter.line = 1;
    meter.depth = 0;
    meter.allocated = 0;
    try {
        return work();
    } finally {
        meter.now = null;
        meter.fuel = Infinity;
    }
}
