import {invoke} from '../runtime/calls.js';
import {toInteger, toNumber, toPlace, toText} from '../runtime/coercion.js';
import {collect, isIterable} from '../runtime/iteration.js';
import {getMember, resize} from '../runtime/members.js';
import {deeper, pay} from '../runtime/meter.js';
import {strictlyEqual} from '../runtime/operators.js';
import {joinTexts} from '../runtime/text.js';
import {PROTOTYPES, createArray, isKind, isNothing, reserveItems} from '../runtime/values.js';
import {callbackMethods} from './arrayCallbacks.js';
import {changingMethods, expectChangeable} from './arrayChanges.js';
import {defineAccessors, defineConstructor, defineFunctions, defineMethods, expecting, mapPaid} from './define.js';

const expectArray = expecting('array', 'an array');

function search(items, from, step, matches) {
    for (let index = from; index >= 0 && index < items.length; index += step) {
        pay(2);
        if (matches(items[index])) {
            return index;
        }
    }
    return -1;
}

function flatten(items, depth, flat = []) {
    for (const item of items) {
        if (depth > 0 && isKind(item, 'array')) {
            deeper(() => flatten(item.items, depth - 1, flat));
        } else {
            reserveItems(flat.length + 1, 1);
            flat.push(item);
        }
    }
    return flat;
}

/** `at`, for an array's items or a string. */
export function itemAt(items, place) {
    const offset = toInteger(place);
    const index = offset < 0 ? items.length + offset : offset;
    return index >= 0 && index < items.length ? items[index] : undefined;
}

function join({items}, [separator = ',']) {
    const between = toText(separator);
    const parts = mapPaid(items, (item) => (isNothing(item) ? '' : toText(item)));
    return joinTexts(parts, between);
}

const copyOf = ({items}) => createArray(items.slice());

const readingMethods = {
    at: ({items}, [place]) => itemAt(items, place),
    slice: ({items}, [start, end]) => createArray(items.slice(toInteger(start), toInteger(end, Infinity))),
    concat: (array, args) => createArray(flatten([array].concat(args), 1)),
    flat: ({items}, [depth]) => createArray(flatten(items, toInteger(depth, 1))),
    flatMap: (array, args) => createArray(flatten(callbackMethods.map(array, args).items, 1)),
    join: (array, args) => join(copyOf(array), args),
    toString: (array) => join(copyOf(array), []),
    includes: ({items}, [wanted, from]) => search(items, toPlace(from, items.length), 1, (item) => strictlyEqual(item, wanted) || Object.is(item, wanted)) >= 0,
    indexOf: ({items}, [wanted, from]) => search(items, toPlace(from, items.length), 1, (item) => strictlyEqual(item, wanted)),
    lastIndexOf({items}, [wanted, from]) {
        const place = toInteger(from, -1);
        return search(items, place < 0 ? items.length + place : Math.min(place, items.length - 1), -1, (item) => strictlyEqual(item, wanted));
    },
    keys: ({items}) => createArray(mapPaid(items, (_item, index) => index)),
    values: copyOf,
    entries: ({items}) => createArray(mapPaid(items, (item, index) => createArray([index, item]))),
    toSorted: (array, args) => changingMethods.sort(copyOf(array), args),
    toSpliced(array, args) {
        const copy = copyOf(array);
        changingMethods.splice(copy, args);
        return copy;
    },
    toReversed: (array) => changingMethods.reverse(copyOf(array)),
};

function arrayFrom(source, convert) {
    const array = createArray(isIterable(source) ? collect(source) : []);
    if (!isIterable(source)) {
        resize(array, Math.max(0, toInteger(getMember(source, 'length'))));
        array.items = array.items.map((_item, index) => getMember(source, index));
    }
    return convert === undefined ? array : createArray(array.items.map((item, index) => invoke(convert, undefined, [item, index])));
}

defineMethods(PROTOTYPES.array, {...readingMethods, ...callbackMethods}, expectArray);
defineMethods(PROTOTYPES.array, changingMethods, (self, name) => expectChangeable(expectArray(self, name)));
defineAccessors(PROTOTYPES.array, {length: {get: ({items}) => items.length, set: (array, length) => resize(array, toNumber(length))}}, expectArray);

const constructor = defineConstructor('Array', PROTOTYPES.array, {
    instantiate: (prototype) => createArray([], prototype),
    initialize: (array, args) => (args.length === 1 && typeof args[0] === 'number' ? resize(array, args[0]) : changingMethods.push(array, args)),
});
defineFunctions(constructor, {from: arrayFrom, isArray: (value) => isKind(value, 'array')});
defineMethods(constructor, {of: (_self, args) => createArray(args.slice())});

export const arrayGlobals = {Array: constructor};
