import {invoke} from '../runtime/calls.js';
import {typeError} from '../runtime/errors.js';
import {createArray} from '../runtime/values.js';
import {expectFunction} from './define.js';

/** Calls back for each item until `isLast(answer, item)` says so. Gives that `{index, item}`, if there is one. */
function visit(name, array, [callback, self], isLast, step = 1) {
    expectFunction(callback, name);
    const {items} = array;
    const count = items.length;
    for (let index = step > 0 ? 0 : count - 1; index >= 0 && index < count && index < items.length; index += step) {
        const item = items[index];
        if (isLast(invoke(callback, self, [item, index, array]), item)) {
            return {index, item};
        }
    }
    return undefined;
}

const gathering = (name, take) => (array, args) => {
    const gathered = [];
    visit(name, array, args, (answer, item) => {
        take(gathered, answer, item);
    });
    return createArray(gathered);
};

const reducing = (name, step) => (array, args) => {
    const callback = expectFunction(args[0], name);
    const {items} = array;
    const count = items.length;
    const first = step > 0 ? 0 : count - 1;
    const hasStart = args.length > 1;
    if (count === 0 && !hasStart) {
        throw typeError(`${name} needs a starting value when the array is empty`);
    }
    let total = hasStart ? args[1] : items[first];
    for (let index = hasStart ? first : first + step; index >= 0 && index < count && index < items.length; index += step) {
        total = invoke(callback, undefined, [total, items[index], index, array]);
    }
    return total;
};

export const callbackMethods = {
    forEach: (array, args) => visit('forEach', array, args, () => false),
    map: gathering('map', (list, answer) => list.push(answer)),
    filter: gathering('filter', (list, answer, item) => answer && list.push(item)),
    find: (array, args) => visit('find', array, args, Boolean)?.item,
    findIndex: (array, args) => visit('findIndex', array, args, Boolean)?.index ?? -1,
    findLast: (array, args) => visit('findLast', array, args, Boolean, -1)?.item,
    findLastIndex: (array, args) => visit('findLastIndex', array, args, Boolean, -1)?.index ?? -1,
    some: (array, args) => Boolean(visit('some', array, args, Boolean)),
    every: (array, args) => !visit('every', array, args, (answer) => !answer),
    reduce: reducing('reduce', 1),
    reduceRight: reducing('reduceRight', -1),
};
