import {formatCount} from '../../numbers.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {Halt, allocate, pay} from './meter.js';
import {BYTES} from './values.js';

// From this length on, engines let a slice or a sum share the memory of a far longer string. `join` always copies.
const SHARED_FROM = 13;

/** Pays for a string before it is made. */
export function reserveText(length) {
    if (length > SCRIPT_LIMITS.textLength) {
        throw new Halt(`A string can have at most ${formatCount(SCRIPT_LIMITS.textLength)} characters`);
    }
    allocate(BYTES.slot + length * BYTES.character);
}

export function addTexts(first, second) {
    const length = first.length + second.length;
    reserveText(length);
    return length < SHARED_FROM ? first + second : [first, second].join('');
}

export function joinTexts(parts, separator = '') {
    pay(parts.length);
    let length = separator.length * Math.max(0, parts.length - 1);
    for (let index = 0; index < parts.length; index++) {
        length += parts[index].length;
    }
    reserveText(length);
    return parts.join(separator);
}

/** Pays for a string that the host made, and gives a copy that keeps nothing else alive. */
export const ownText = (text) => addTexts(text.slice(0, 1), text.slice(1));

/** Cuts text for a message, never through an emoji. */
export const shorten = (text, length) => (text.length > length ? [text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, ''), '…'].join('') : text);
