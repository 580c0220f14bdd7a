import {invoke, isConstructor, prototypeFor} from '../runtime/calls.js';
import {toText} from '../runtime/coercion.js';
import {typeError, wrongValue} from '../runtime/errors.js';
import {collect} from '../runtime/iteration.js';
import {getMember, hasOwnMember, setMember} from '../runtime/members.js';
import {scan} from '../runtime/meter.js';
import {checkChangeable, ownKeys} from '../runtime/properties.js';
import {joinTexts} from '../runtime/text.js';
import {PROTOTYPES, checkAncestry, createArray, createFunction, createObject, defineProperty, isNothing, isObject} from '../runtime/values.js';
import {defineAccessors, defineConstructor, defineFunctions, defineMethods, expectFunction, mapPaid} from './define.js';

function expectSomething(value, name) {
    if (isNothing(value)) {
        throw wrongValue(name, 'an object', value);
    }
    return value;
}

function expectParent(value, name) {
    if (!isObject(value)) {
        throw wrongValue(name, 'an object', value);
    }
    return checkAncestry(value);
}

defineMethods(
    PROTOTYPES.object,
    {hasOwnProperty: (self, [key]) => hasOwnMember(self, key), toString: () => '[object Object]', valueOf: (self) => self},
    expectSomething,
);

const listing = (name, describe) => (object) => createArray(mapPaid(ownKeys(expectSomething(object, name)), (key) => describe(object, key)));

const constructor = defineConstructor('Object', PROTOTYPES.object, {instantiate: createObject, initialize: (_self, [value]) => value});
defineFunctions(constructor, {
    keys: listing('Object.keys', (_object, key) => key),
    values: listing('Object.values', getMember),
    entries: listing('Object.entries', (object, key) => createArray([key, getMember(object, key)])),
    fromEntries: (pairs) => collect(pairs).reduce((object, pair) => defineProperty(object, toText(getMember(pair, 0)), getMember(pair, 1)), createObject()),
    hasOwn: (object, key) => hasOwnMember(expectSomething(object, 'Object.hasOwn'), key),
    is: (a, b) => Object.is(scan(a), b),
    create: (proto) => createObject(proto === null ? null : expectParent(proto, 'Object.create')),
    freeze: (value) => (isObject(value) && !value.frozen ? Object.assign(value, {frozen: true}) : value),
    isFrozen: (value) => !isObject(value) || Boolean(value.frozen),
});
defineMethods(constructor, {
    assign(_self, args) {
        const target = expectSomething(args[0], 'Object.assign');
        mapPaid(args.slice(1), (source) => ownKeys(source).forEach((key) => setMember(target, key, getMember(source, key))));
        return target;
    },
});

// Going through an array pays for a list of arguments and holds it to the limit.
const paidList = (list) => createArray(list).items;

const runBound = (_self, args, {scope: [fn, self, first]}) => invoke(fn, self, paidList(first.concat(args)));

defineMethods(
    PROTOTYPES.function,
    {
        call: (fn, args) => invoke(fn, args[0], paidList(args.slice(1))),
        apply: (fn, [self, args]) => invoke(fn, self, isNothing(args) ? [] : collect(args)),
        bind: (fn, args) => createFunction(fn.name, runBound, [fn, args[0], paidList(args.slice(1))]),
        toString: ({name}) => joinTexts(['function ', name, '() {}']),
    },
    expectFunction,
);

function replacePrototype(fn, prototype) {
    checkChangeable(fn, 'prototype');
    if (!isConstructor(fn) || fn.prepare) {
        throw typeError('Only a plain function’s prototype can be replaced');
    }
    fn.prototype = expectParent(prototype, 'prototype');
}

defineAccessors(PROTOTYPES.function, {name: {get: (fn) => fn.name}, prototype: {get: prototypeFor, set: replacePrototype}}, expectFunction);

export const objectGlobals = {Object: constructor};
