import {meter} from './meter.js';
import {reserveText, shorten} from './text.js';
import {PROTOTYPES, createObject, defineProperty, isObject} from './values.js';

const KIND_WORDS = {array: 'an array', function: 'a function', map: 'a Map', set: 'a Set', error: 'an error', thing: 'a scene object', object: 'an object'};

/** Carries what a script throws. It is all that a script's `catch` can catch, so a host error never becomes a script's value. */
export class Thrown {
    constructor(value) {
        this.value = value;
        this.line = meter.line;
    }
}

export function scriptError(name, message) {
    reserveText(message.length);
    return new Thrown(defineProperty(createObject(PROTOTYPES[name], 'error'), 'message', message));
}

export const typeError = (message) => scriptError('TypeError', message);

export const rangeError = (message) => scriptError('RangeError', message);

/** Names a value in a message, without running any of the script's code. */
export function mention(value) {
    if (isObject(value)) {
        return KIND_WORDS[value.kind];
    }
    return typeof value === 'string' ? `"${shorten(value, 40)}"` : String(value);
}

export const wrongValue = (name, wanted, value) => typeError(`${name} needs ${wanted}, not ${mention(value)}`);
