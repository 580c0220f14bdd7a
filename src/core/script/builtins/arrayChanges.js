import {invoke} from '../runtime/calls.js';
import {toInteger, toNumber, toPlace, toText} from '../runtime/coercion.js';
import {pay} from '../runtime/meter.js';
import {checkChangeable} from '../runtime/properties.js';
import {createArray, keepRoom, reserveItems} from '../runtime/values.js';
import {expectFunction} from './define.js';

export function expectChangeable(array) {
    checkChangeable(array, 'length');
    keepRoom(array, array.items.length);
    return array;
}

function push({items}, added) {
    reserveItems(items.length + added.length, added.length);
    for (let index = 0; index < added.length; index++) {
        items.push(added[index]);
    }
    return items.length;
}

/** The host's own splice takes its items as arguments, and that many may not fit on its stack. */
function splice(array, start, count, added) {
    pay(array.items.length);
    const tail = array.items.splice(start);
    push(array, added.concat(tail.slice(count)));
    return tail.slice(0, count);
}

/** Stable, and the same on every engine whatever the comparison does. */
function mergeSort(items, compare) {
    if (items.length < 2) {
        return items;
    }
    const left = mergeSort(items.slice(0, items.length >> 1), compare);
    const right = mergeSort(items.slice(items.length >> 1), compare);
    const merged = [];
    for (let l = 0, r = 0; merged.length < items.length;) {
        pay(4);
        merged.push(l === left.length || (r < right.length && compare(right[r], left[l]) < 0) ? right[r++] : left[l++]);
    }
    return merged;
}

function sort(array, [comparison]) {
    const fn = comparison === undefined ? null : expectFunction(comparison, 'sort');
    const compare = fn ? (a, b) => toNumber(invoke(fn, undefined, [a, b])) : (a, b) => (toText(a) < toText(b) ? -1 : 0);
    const undefinedLast = (a, b) => (a === undefined || b === undefined ? (a === undefined) - (b === undefined) : compare(a, b));
    reserveItems(array.items.length);
    splice(array, 0, array.items.length, mergeSort(array.items.slice(), undefinedLast));
    return array;
}

/** Pays for a host method that goes through all of an array. */
function whole({items}) {
    pay(items.length);
    return items;
}

export const changingMethods = {
    push,
    sort,
    pop: ({items}) => items.pop(),
    shift: (array) => whole(array).shift(),
    unshift(array, added) {
        splice(array, 0, 0, added);
        return array.items.length;
    },
    splice(array, args) {
        const start = toPlace(args[0], array.items.length);
        return createArray(splice(array, start, args.length === 1 ? Infinity : Math.max(0, toInteger(args[1])), args.slice(2)));
    },
    reverse(array) {
        whole(array).reverse();
        return array;
    },
    fill(array, [value, start, end]) {
        whole(array).fill(value, toInteger(start), toInteger(end, Infinity));
        return array;
    },
};
