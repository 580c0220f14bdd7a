import {invoke} from './calls.js';
import {mention, typeError} from './errors.js';
import {pay} from './meter.js';
import {PROTOTYPES, defineProperty, isKind, isNothing, isObject} from './values.js';

// A key is a string, or for a private member a one-item list that only its class's code has.
const quote = (key) => mention(String(key));

function prototypeOfPrimitive(value, key) {
    if (isNothing(value)) {
        throw typeError(`Can’t read ${quote(key)} of ${value}`);
    }
    return PROTOTYPES[typeof value];
}

/** Reads a named property. Items of arrays and strings are in members.js. */
export function getProperty(target, key) {
    let holder = typeof target === 'object' && target !== null ? target : prototypeOfPrimitive(target, key);
    do {
        const {props} = holder;
        if (props !== null) {
            const value = props.get(key);
            if (typeof value === 'object' && value !== null && value.kind === 'accessor') {
                return value.get && invoke(value.get, target, []);
            }
            if (value !== undefined || props.has(key)) {
                return value;
            }
        }
        holder = holder.proto;
    } while (holder !== null);
    return undefined;
}

/** The object itself, or the nearest that it inherits from, that has the property. */
export function holderOf(object, key) {
    let holder = object;
    while (holder !== null && !holder.props?.has(key)) {
        holder = holder.proto;
    }
    return holder;
}

export function checkChangeable(target, key) {
    if (!isObject(target)) {
        throw typeError(`Can’t set ${quote(key)} of ${mention(target)}`);
    }
    if (target.frozen) {
        throw typeError(`Can’t change ${quote(key)}: ${target.frozen === true ? 'the object is frozen' : target.frozen}`);
    }
}

export function setProperty(target, key, value) {
    const isRecord = typeof target === 'object' && target !== null;
    const own = isRecord && target.props !== null ? target.props.get(key) : undefined;
    if (own !== undefined && typeof own !== 'object' && target.frozen === false) {
        target.props.set(key, value);
        return;
    }
    const old = isRecord ? (own ?? holderOf(target, key)?.props.get(key)) : undefined;
    if (!isKind(old, 'accessor')) {
        checkChangeable(target, key);
        defineProperty(target, key, value);
    } else if (old.set) {
        invoke(old.set, target, [value]);
    } else {
        throw typeError(`${quote(key)} can only be read`);
    }
}

export const isIndexKey = (key) => key.length <= 10 && String(key >>> 0) === key;

/** What `Object.keys` lists, in the language's order: whole numbers first. */
export function ownKeys(value) {
    const indexed = typeof value === 'string' ? value : (isObject(value) && value.items) || [];
    const numbered = [];
    const named = [];
    for (let index = 0; index < indexed.length; index++) {
        pay(4);
        named.push(String(index));
    }
    if (isObject(value) && !value.isUnlisted) {
        value.props?.forEach((_value, key) => {
            pay(8);
            if (typeof key === 'string' && !(value.kind === 'error' && key === 'message')) {
                (isIndexKey(key) ? numbered : named).push(key);
            }
        });
    }
    const ascending = (a, b) => {
        pay(4);
        return a - b;
    };
    return numbered.sort(ascending).concat(named);
}
