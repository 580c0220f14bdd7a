import {invoke} from '../runtime/calls.js';
import {collect} from '../runtime/iteration.js';
import {getMember} from '../runtime/members.js';
import {pay, scan} from '../runtime/meter.js';
import {BYTES, PROTOTYPES, createArray, createObject, isNothing, keepRoom, reserveItems} from '../runtime/values.js';
import {defineAccessors, defineConstructor, defineMethods, expectFunction, expecting} from './define.js';

/** The host's Map or Set, once there is room in it for `key`. */
function withRoomFor(key, {entries}) {
    pay(8);
    if (!entries.has(scan(key))) {
        reserveItems(entries.size + 1, BYTES.entry / BYTES.slot);
    }
    return entries;
}

function shrinking(collection) {
    keepRoom(collection, collection.entries.size);
    return collection.entries;
}

const listing = (describe) => (collection) => {
    const items = [];
    collection.entries.forEach((value, key) => {
        pay(4);
        items.push(describe(key, value));
    });
    return createArray(items);
};

const sharedMethods = {
    has: ({entries}, args) => entries.has(scan(args[0])),
    delete: (collection, args) => shrinking(collection).delete(scan(args[0])),
    clear(collection) {
        shrinking(collection).clear();
        pay(collection.room);
    },
    forEach(collection, [callback, self]) {
        expectFunction(callback, 'forEach');
        collection.entries.forEach((value, key) => invoke(callback, self, [value, key, collection]));
    },
    keys: listing((key) => key),
    values: listing((_key, value) => value),
    entries: listing((key, value) => createArray([key, value])),
};

function defineCollection(name, createEntries, methods, addItem) {
    const kind = name.toLowerCase();
    const expectKind = expecting(kind, `a ${name}`);
    defineMethods(PROTOTYPES[kind], {...sharedMethods, ...methods}, expectKind);
    defineAccessors(PROTOTYPES[kind], {size: {get: ({entries}) => entries.size}}, expectKind);
    return defineConstructor(name, PROTOTYPES[kind], {
        instantiate: (prototype) => Object.assign(createObject(prototype, kind), {entries: createEntries()}),
        initialize: (collection, [items]) => isNothing(items) || collect(items).forEach((item) => addItem(collection, item)),
    });
}

function set(map, args) {
    withRoomFor(args[0], map).set(args[0], args[1]);
    return map;
}

function add(collection, args) {
    withRoomFor(args[0], collection).add(args[0]);
    return collection;
}

const get = ({entries}, args) => entries.get(scan(args[0]));
const setPair = (map, pair) => set(map, [getMember(pair, 0), getMember(pair, 1)]);
const addOne = (collection, item) => add(collection, [item]);

export const collectionGlobals = {
    Map: defineCollection('Map', () => new Map(), {get, set}, setPair),
    Set: defineCollection('Set', () => new Set(), {add}, addOne),
};
