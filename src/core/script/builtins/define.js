import {construct} from '../runtime/calls.js';
import {wrongValue} from '../runtime/errors.js';
import {pay} from '../runtime/meter.js';
import {createFunction, defineAccessor, defineProperty, isKind, isObject, setPrototype} from '../runtime/values.js';

/** Adds functions written as `(self, args)`. `receive(self, name)` checks or converts `self` first. */
export function defineMethods(object, methods, receive) {
    Object.entries(methods).forEach(([name, run]) => {
        defineProperty(object, name, createFunction(name, receive ? (self, args) => run(receive(self, name), args) : run));
    });
    return object;
}

/** Adds functions that have no `this`, written with up to three plain parameters. */
export function defineFunctions(object, functions) {
    Object.entries(functions).forEach(([name, run]) => defineMethods(object, {[name]: (_self, args) => run(args[0], args[1], args[2])}));
    return object;
}

/** Adds properties written as `{get(self), set?(self, value)}`. */
export function defineAccessors(object, accessors, receive = (self) => self) {
    Object.entries(accessors).forEach(([name, {get, set}]) => {
        const write = (self, args) => {
            set(receive(self, name), args[0]);
        };
        defineAccessor(object, name, {get: createFunction(name, (self) => get(receive(self, name))), set: set && createFunction(name, write)});
    });
    return object;
}

export const defineValues = (object, values) => Object.entries(values).reduce((_object, [name, value]) => defineProperty(object, name, value), object);

/** Without `run`, calling it is the same as `new`. */
export function defineConstructor(name, prototype, {run = (_self, args, fn) => construct(fn, args, name), ...making}) {
    const fn = Object.assign(createFunction(name, run), making);
    setPrototype(fn, prototype);
    return fn;
}

/** Makes a check that a value is of one kind: `(value, name of what needs it)`. */
export const expecting = (kind, wanted) => (value, name) => {
    if (!isKind(value, kind)) {
        throw wrongValue(name, wanted, value);
    }
    return value;
};

export const expectFunction = expecting('function', 'a function');

/** Freezes an object and all that it leads to, so that scripts can share it without reaching each other through it. */
export function share(value) {
    if (isObject(value) && !value.isBuiltIn) {
        Object.assign(value, {isBuiltIn: true, isUnlisted: true, frozen: 'built-in objects are frozen'});
        [value.proto, value.prototype, value.get, value.set].forEach(share);
        value.props?.forEach(share);
    }
    return value;
}

/** `list.map(convert)`, paid for item by item. */
export const mapPaid = (list, convert) =>
    list.map((item, index) => {
        pay(2);
        return convert(item, index);
    });
