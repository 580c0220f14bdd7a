import {formatCount} from '../../numbers.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {Halt, allocate} from './meter.js';

/**
 * A script's value is undefined, null, a boolean, a number, a string, or one of these records. A script sees only what is in
 * `props` and `items`, and `proto` leads only to more records, so no name that it writes is ever looked up on a host object.
 * @typedef {object} ScriptObject
 * @property {'object'|'array'|'function'|'map'|'set'|'error'|'thing'} kind
 * @property {?ScriptObject} proto
 * @property {?Map} props made when first needed
 * @property {boolean|string} frozen a string says what to do instead of changing it
 */

/** Estimates of what the host spends, in bytes. */
export const BYTES = {object: 256, entry: 48, slot: 16, character: 2};

export const isObject = (value) => typeof value === 'object' && value !== null;

export const isKind = (value, kind) => typeof value === 'object' && value !== null && value.kind === kind;

export const isNothing = (value) => value === undefined || value === null;

export function createObject(proto = PROTOTYPES.object, kind = 'object') {
    allocate(BYTES.object);
    // Arrays have the same fields, because Hermes is fast only while a line of code meets one shape.
    return {kind, proto, props: null, frozen: false, items: undefined, room: 0, isUnlisted: false};
}

const root = createObject(null);

export const ERROR_NAMES = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'];

/** Shared by all scripts. The built-ins fill and freeze them. */
export const PROTOTYPES = {object: root};
['array', 'function', 'string', 'number', 'boolean', 'map', 'set', 'Error'].forEach((name) => (PROTOTYPES[name] = createObject(root)));
ERROR_NAMES.forEach((name) => (PROTOTYPES[name] = createObject(PROTOTYPES.Error)));

/** Lookups aren't metered, so the chain that they walk is kept short. */
export function checkAncestry(proto) {
    for (let count = 1, holder = proto; holder !== null; holder = holder.proto) {
        if (count++ > SCRIPT_LIMITS.ancestors) {
            throw new Halt(`An object can inherit through at most ${SCRIPT_LIMITS.ancestors} others`);
        }
    }
    return proto;
}

/** Pays for `added` more items in a list that will then have `length`. */
export function reserveItems(length, added = length) {
    if (length > SCRIPT_LIMITS.listLength) {
        throw new Halt(`An array, Map or Set can hold at most ${formatCount(SCRIPT_LIMITS.listLength)} items`);
    }
    allocate(added * BYTES.slot);
}

/** Call before taking from a collection: the host may keep the room, so it still counts as held. */
export function keepRoom(object, size) {
    object.room = Math.max(object.room ?? 0, size);
}

/** Takes over `items`, a host array of script values. */
export function createArray(items, proto = PROTOTYPES.array) {
    reserveItems(items.length, items.length + BYTES.object / BYTES.slot);
    return {kind: 'array', proto, props: null, frozen: false, items, room: 0, isUnlisted: false};
}

/**
 * `run(self, args, fn)` is its code. `scope` must lead to every script value that it keeps alive.
 * A constructor also gets `prototype`, `instantiate(prototype)` and `initialize(self, args, fn)`.
 */
export function createFunction(name, run, scope = null) {
    allocate(BYTES.object);
    return {kind: 'function', proto: PROTOTYPES.function, props: null, frozen: false, name, run, scope, instantiate: undefined, initialize: undefined};
}

/** Sets an own property, whatever the object inherits. */
export function defineProperty(object, key, value) {
    const props = (object.props ??= new Map());
    allocate(BYTES.entry + key.length * BYTES.character);
    props.set(key, value);
    return object;
}

/** `halves` has a `get` function, a `set` function or both. */
export function defineAccessor(object, key, halves) {
    const old = object.props?.get(key);
    defineProperty(object, key, {...(isKind(old, 'accessor') && old), kind: 'accessor', ...halves});
}

/** A script's object with the same fields as a host object of script values. */
export const objectOf = (fields) => Object.keys(fields).reduce((object, key) => defineProperty(object, key, fields[key]), createObject());

/** Ties a constructor to the prototype of what it makes. */
export function setPrototype(fn, prototype) {
    prototype.isUnlisted = true;
    fn.prototype = defineProperty(prototype, 'constructor', fn);
    return prototype;
}
