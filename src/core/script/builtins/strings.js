import {toInteger, toNumber, toText} from '../runtime/coercion.js';
import {rangeError, wrongValue} from '../runtime/errors.js';
import {pay, scan} from '../runtime/meter.js';
import {joinTexts, ownText, reserveText} from '../runtime/text.js';
import {PROTOTYPES, isNothing} from '../runtime/values.js';
import {itemAt} from './arrays.js';
import {defineAccessors, defineConstructor, defineMethods, mapPaid} from './define.js';
import {searchMethods} from './stringSearch.js';

function expectText(value, name) {
    if (isNothing(value)) {
        throw wrongValue(name, 'a string', value);
    }
    return typeof value === 'string' ? value : toText(value);
}

const rewriting = (name) => (text) => {
    pay(text.length);
    return ownText(text[name]());
};

const padding = (name) => (text, args) => {
    const length = Math.max(0, toInteger(args[0]));
    reserveText(length);
    return ownText(text[name](length, args[1] === undefined ? ' ' : toText(args[1])));
};

const order = (a, b) => (a < b ? -1 : Number(a > b));

const methods = {
    ...searchMethods,
    ...Object.fromEntries(['toUpperCase', 'toLowerCase', 'trim', 'trimStart', 'trimEnd'].map((name) => [name, rewriting(name)])),
    padStart: padding('padStart'),
    padEnd: padding('padEnd'),
    at: (text, [place]) => itemAt(text, place),
    charAt: (text, [place]) => text.charAt(toInteger(place)),
    charCodeAt: (text, [place]) => text.charCodeAt(toInteger(place)),
    codePointAt: (text, [place]) => text.codePointAt(toInteger(place)),
    slice: (text, [start, end]) => ownText(text.slice(toInteger(start), toInteger(end, Infinity))),
    substring: (text, [start, end]) => ownText(text.substring(toInteger(start), toInteger(end, Infinity))),
    substr: (text, [start, length]) => ownText(text.slice(toInteger(start)).slice(0, Math.max(0, toInteger(length, Infinity)))),
    concat: (text, args) => joinTexts([text].concat(mapPaid(args, toText))),
    toString: (text) => text,
    valueOf: (text) => text,
    repeat(text, [times]) {
        const count = toInteger(times);
        if (count < 0 || count === Infinity) {
            throw rangeError(`A string can’t be repeated ${count} times`);
        }
        reserveText(text.length * count);
        return text && ownText(text.repeat(count));
    },
    // Phones differ in their locales, and a scene should play alike on all.
    localeCompare(text, args) {
        const other = toText(args[0]);
        return order(methods.toLowerCase(text), methods.toLowerCase(other)) || order(other, scan(text));
    },
};

function fromCodePoint(value) {
    const code = toNumber(value);
    if (!Number.isInteger(code) || code < 0 || code > 0x10ffff) {
        throw rangeError(`${code} is not a code point`);
    }
    return String.fromCodePoint(code);
}

defineMethods(PROTOTYPES.string, methods, expectText);
defineAccessors(PROTOTYPES.string, {length: {get: (text) => text.length}}, expectText);

export const stringGlobals = {
    String: defineMethods(defineConstructor('String', PROTOTYPES.string, {run: (_self, args) => (args.length > 0 ? toText(args[0]) : '')}), {
        fromCharCode: (_self, codes) => joinTexts(mapPaid(codes, (code) => String.fromCharCode(toNumber(code)))),
        fromCodePoint: (_self, codes) => joinTexts(mapPaid(codes, fromCodePoint)),
    }),
};
