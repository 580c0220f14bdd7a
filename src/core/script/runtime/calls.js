import {SCRIPT_LIMITS} from '../limits.js';
import {mention, typeError} from './errors.js';
import {Halt, TOO_DEEP, meter, refuel} from './meter.js';
import {createObject, isKind, isObject, setPrototype} from './values.js';

const {callDepth} = SCRIPT_LIMITS;
const CALL_COST = 8;

/** Every call goes through here, to a script's function or a built-in. `label` is how the source names it. */
export function invoke(fn, self, args, label) {
    if (typeof fn !== 'object' || fn === null || fn.kind !== 'function') {
        throw typeError(`${label ?? mention(fn)} is not a function`);
    }
    const accounts = meter;
    const {line, depth} = accounts;
    if (depth >= callDepth) {
        throw new Halt(TOO_DEEP);
    }
    if ((accounts.fuel -= CALL_COST) < 0) {
        refuel();
    }
    accounts.depth = depth + 1;
    const result = fn.run(self, args, fn);
    accounts.depth = depth;
    accounts.line = line;
    return result;
}

export const isConstructor = (value) => isKind(value, 'function') && value.initialize !== undefined;

/** A plain function gets its prototype only when something asks for it. */
export const prototypeFor = (fn) => fn.prototype ?? (isConstructor(fn) ? setPrototype(fn, createObject()) : undefined);

/** Runs a constructor on an object that is already made, as `super()` does. */
export const initialize = (fn, self, args) => invoke({kind: 'function', run: () => fn.initialize(self, args, fn)}, self, args);

export function construct(fn, args, label) {
    if (!isConstructor(fn)) {
        throw typeError(`${label} is not a constructor`);
    }
    const self = fn.instantiate(prototypeFor(fn));
    const result = initialize(fn, self, args);
    return isObject(result) ? result : self;
}
