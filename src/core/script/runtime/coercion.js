import {invoke} from './calls.js';
import {typeError} from './errors.js';
import {pay, scan} from './meter.js';
import {getProperty} from './properties.js';
import {isKind, isObject} from './values.js';

const AS_NUMBER = ['valueOf', 'toString'];
const AS_TEXT = ['toString', 'valueOf'];

/** The host converts only primitives. An object is converted by its own metered methods. */
export function toPrimitive(value, methods = AS_NUMBER) {
    if (!isObject(value)) {
        return scan(value);
    }
    for (const name of methods) {
        const method = getProperty(value, name);
        const result = isKind(method, 'function') ? invoke(method, value, []) : value;
        if (!isObject(result)) {
            return scan(result);
        }
    }
    throw typeError('This object can’t be turned into text or a number');
}

export const toNumber = (value) => (typeof value === 'number' ? value : Number(toPrimitive(value)));

export function toText(value) {
    pay(4);
    return String(typeof value === 'number' ? value : toPrimitive(value, AS_TEXT));
}

/** A whole number or an infinity, never NaN. */
export const toInteger = (value, otherwise = 0) => (value === undefined ? otherwise : Math.trunc(toNumber(value)) || 0);

/** A place from 0 to `length`, where a negative one counts from the end. */
export function toPlace(value, length, otherwise = 0) {
    const place = toInteger(value, otherwise);
    return place < 0 ? Math.max(0, length + place) : Math.min(place, length);
}
