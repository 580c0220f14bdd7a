import {textLength} from '../../fields.js';
import {mention, rangeError, scriptError, wrongValue} from '../runtime/errors.js';
import {pay} from '../runtime/meter.js';
import {getProperty} from '../runtime/properties.js';
import {isKind, isObject} from '../runtime/values.js';

// The scene takes only checked primitives, and nothing is converted on the way: a wrong type is the script's error.

export const AXES = ['x', 'y', 'z'];

export function readNumber(value, name, {min, max}) {
    if (!Number.isFinite(value)) {
        throw wrongValue(name, 'a number', value);
    }
    if (value < min || value > max) {
        throw rangeError(`${name} needs a number from ${min} to ${max}, not ${value}`);
    }
    return value;
}

/** A number passes for text, since scores are so often shown. */
export function readText(value, name, longest) {
    if (typeof value !== 'string' && !Number.isFinite(value)) {
        throw wrongValue(name, 'text', value);
    }
    const text = String(value);
    pay(text.length);
    if (text.length > 2 * longest || (text.length > longest && textLength(text) > longest)) {
        throw rangeError(`${name} takes at most ${longest} characters`);
    }
    return text;
}

export function readChoice(value, name, choices) {
    if (!choices.includes(value)) {
        throw wrongValue(name, `one of ${choices.join(', ')}`, value);
    }
    return value;
}

/** `{x, y, z}` or `[x, y, z]` as a host array. An axis that it leaves out is taken from `otherwise`, a Vector3. */
export function readVector(value, name, range, otherwise) {
    const given = isObject(value) ? AXES.map((axis, index) => (isKind(value, 'array') ? value.items[index] : getProperty(value, axis))) : [];
    if (given.every((part) => part === undefined)) {
        throw wrongValue(name, '{x, y, z}', value);
    }
    return AXES.map((axis, index) => (given[index] === undefined ? otherwise[axis] : readNumber(given[index], `${name}.${axis}`, range)));
}

/** Names match whatever their capitals, outer spaces and kind of quotes. */
export const plainName = (name) => name.trim().toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

export const missing = (what, value, advice = '') => scriptError('Error', `There is no ${what} ${mention(value)}${advice}`);
