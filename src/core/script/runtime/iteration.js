import {mention, typeError} from './errors.js';
import {pay} from './meter.js';
import {createArray, isKind, reserveItems} from './values.js';

export const DONE = Symbol('done');

export const isIterable = (value) => typeof value === 'string' || isKind(value, 'array') || isKind(value, 'map') || isKind(value, 'set');

/** Gives a function that returns each item in turn, and then DONE. It sees items that are added on the way. */
export function iterate(value) {
    if (isKind(value, 'array')) {
        let index = 0;
        const {items} = value;
        return () => (index < items.length ? items[index++] : DONE);
    }
    if (!isIterable(value)) {
        throw typeError(`Can’t go through ${mention(value)}: it isn’t an array, string, Map or Set`);
    }
    const isMap = isKind(value, 'map');
    const iterator = (typeof value === 'string' ? value : value.entries)[Symbol.iterator]();
    return () => {
        pay(4);
        const step = iterator.next();
        if (step.done) {
            return DONE;
        }
        return isMap ? createArray(step.value) : step.value;
    };
}

/** Adds all of an iterable's items to a host array. */
export function collect(value, list = []) {
    const next = iterate(value);
    for (let item = next(); item !== DONE; item = next()) {
        reserveItems(list.length + 1, 1);
        list.push(item);
    }
    return list;
}
