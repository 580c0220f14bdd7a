import {prototypeFor} from './calls.js';
import {toNumber, toPrimitive} from './coercion.js';
import {wrongValue} from './errors.js';
import {hasMember} from './members.js';
import {scan} from './meter.js';
import {addTexts} from './text.js';
import {isKind, isNothing, isObject} from './values.js';

function add(left, right) {
    if (typeof left === 'number' && typeof right === 'number') {
        return left + right;
    }
    const a = toPrimitive(left);
    const b = toPrimitive(right);
    return typeof a === 'string' || typeof b === 'string' ? addTexts(String(a), String(b)) : a + b;
}

export const strictlyEqual = (a, b) => (typeof a === 'string' ? scan(a) : a) === b;

function looselyEqual(left, right) {
    if (isNothing(left) || isNothing(right)) {
        return isNothing(left) && isNothing(right);
    }
    if (isObject(left) && isObject(right)) {
        return left === right;
    }
    const a = toPrimitive(left);
    const b = toPrimitive(right);
    return typeof a === typeof b ? a === b : Number(a) === Number(b);
}

function isInstance(value, fn) {
    if (!isKind(fn, 'function')) {
        throw wrongValue('instanceof', 'a class', fn);
    }
    const prototype = prototypeFor(fn);
    let ancestor = isObject(value) ? value.proto : null;
    while (ancestor !== null && ancestor !== prototype) {
        ancestor = ancestor.proto;
    }
    return ancestor !== null;
}

export const BINARY = {
    '+': add,
    '-': (a, b) => toNumber(a) - toNumber(b),
    '*': (a, b) => toNumber(a) * toNumber(b),
    '/': (a, b) => toNumber(a) / toNumber(b),
    '%': (a, b) => toNumber(a) % toNumber(b),
    '**': (a, b) => toNumber(a) ** toNumber(b),
    '&': (a, b) => toNumber(a) & toNumber(b),
    '|': (a, b) => toNumber(a) | toNumber(b),
    '^': (a, b) => toNumber(a) ^ toNumber(b),
    '<<': (a, b) => toNumber(a) << toNumber(b),
    '>>': (a, b) => toNumber(a) >> toNumber(b),
    '>>>': (a, b) => toNumber(a) >>> toNumber(b),
    '<': (a, b) => toPrimitive(a) < toPrimitive(b),
    '>': (a, b) => toPrimitive(a) > toPrimitive(b),
    '<=': (a, b) => toPrimitive(a) <= toPrimitive(b),
    '>=': (a, b) => toPrimitive(a) >= toPrimitive(b),
    '===': strictlyEqual,
    '!==': (a, b) => !strictlyEqual(a, b),
    '==': looselyEqual,
    '!=': (a, b) => !looselyEqual(a, b),
    in: hasMember,
    instanceof: isInstance,
};

export const UNARY = {
    '-': (value) => -toNumber(value),
    '+': toNumber,
    '~': (value) => ~toNumber(value),
    '!': (value) => !value,
    void: () => undefined,
    typeof: (value) => (isKind(value, 'function') ? 'function' : typeof value),
};
