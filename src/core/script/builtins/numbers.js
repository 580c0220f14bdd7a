import {formatCount, formatNumber} from '../../numbers.js';
import {toInteger, toNumber, toText} from '../runtime/coercion.js';
import {rangeError, wrongValue} from '../runtime/errors.js';
import {pay} from '../runtime/meter.js';
import {ownText} from '../runtime/text.js';
import {PROTOTYPES, createFunction, createObject} from '../runtime/values.js';
import {defineConstructor, defineFunctions, defineMethods, defineValues} from './define.js';

const OF_ONE =
    'abs acos acosh asin asinh atan atanh cbrt ceil clz32 cos cosh exp expm1 floor fround log log10 log1p log2 round sign sin sinh sqrt tan tanh trunc';
const OF_TWO = 'atan2 imul pow';
const MATH_CONSTANTS = 'E LN10 LN2 LOG10E LOG2E PI SQRT1_2 SQRT2';
const NUMBER_CONSTANTS = 'EPSILON MAX_SAFE_INTEGER MAX_VALUE MIN_SAFE_INTEGER MIN_VALUE NaN NEGATIVE_INFINITY POSITIVE_INFINITY';
const NUMBER_TESTS = 'isFinite isInteger isNaN isSafeInteger';
const FORMAT_COST = 100;

const tableOf = (names, make) => Object.fromEntries(names.split(' ').map((name) => [name, make(name)]));

/** Compiled code hands a number straight to `ofNumber`. */
const ofOne = (name) => ({...createFunction(name, (_self, args) => Math[name](toNumber(args[0]))), ofNumber: Math[name]});

const folding = (combine, start) => (_self, args) => {
    let result = start;
    for (let index = 0; index < args.length; index++) {
        pay(2);
        result = combine(result, toNumber(args[index]));
    }
    return result;
};

const foldedHypot = folding(Math.hypot, 0);

// Folding rounds at each step, and would make the length of (6, 6, 7) a little over 11.
const hypot = (self, args) => (args.length === 3 ? Math.hypot(toNumber(args[0]), toNumber(args[1]), toNumber(args[2])) : foldedHypot(self, args));

const math = defineMethods(createObject(), {
    ...tableOf(OF_TWO, (name) => (_self, args) => Math[name](toNumber(args[0]), toNumber(args[1]))),
    min: folding(Math.min, Infinity),
    max: folding(Math.max, -Infinity),
    hypot,
    random: () => Math.random(),
});
defineValues(math, {...tableOf(OF_ONE, ofOne), ...tableOf(MATH_CONSTANTS, (name) => Math[name])});

const expectType = (type) => (value, name) => {
    if (typeof value !== type) {
        throw wrongValue(name, `a ${type}`, value);
    }
    return value;
};

const formatting = (name, least, most) => (number, args) => {
    const digits = args[0] === undefined ? undefined : toInteger(args[0]);
    if (digits < least || digits > most) {
        throw rangeError(`${name} needs a number from ${least} to ${most}`);
    }
    pay(FORMAT_COST);
    return ownText(number[name](digits));
};

// Phones differ in their locales, and a scene should play alike on all.
function toLocaleString(number) {
    pay(FORMAT_COST);
    return ownText(formatNumber(number, 3).replace(/\d+/, formatCount));
}

defineMethods(
    PROTOTYPES.number,
    {
        toFixed: formatting('toFixed', 0, 100),
        toExponential: formatting('toExponential', 0, 100),
        toPrecision: formatting('toPrecision', 1, 100),
        toString: formatting('toString', 2, 36),
        toLocaleString,
        valueOf: (value) => value,
    },
    expectType('number'),
);
defineMethods(PROTOTYPES.boolean, {toString: (value) => String(value), valueOf: (value) => value}, expectType('boolean'));

const readers = {
    parseFloat: (text) => parseFloat(toText(text)),
    parseInt: (text, radix) => parseInt(toText(text), toNumber(radix)),
};

const number = defineConstructor('Number', PROTOTYPES.number, {run: (_self, args) => (args.length > 0 ? toNumber(args[0]) : 0)});
defineFunctions(number, {...readers, ...tableOf(NUMBER_TESTS, (name) => (value) => typeof value === 'number' && Number[name](value))});
defineValues(
    number,
    tableOf(NUMBER_CONSTANTS, (name) => Number[name]),
);

const loose = defineFunctions(createObject(), {
    ...readers,
    isNaN: (value) => Number.isNaN(toNumber(value)),
    isFinite: (value) => Number.isFinite(toNumber(value)),
});

export const numberGlobals = {
    ...Object.fromEntries(loose.props),
    Math: math,
    Number: number,
    Boolean: defineConstructor('Boolean', PROTOTYPES.boolean, {run: (_self, [value]) => Boolean(value)}),
    NaN,
    Infinity,
};
