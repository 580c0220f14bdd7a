import {BUILT_INS} from '../builtins/index.js';
import {scriptError, typeError} from '../runtime/errors.js';
import {meter} from '../runtime/meter.js';
import {leftOut, lineOf} from './parse.js';
import {UNSET, resolve} from './scopes.js';

/** Globals that a JavaScript author may reach for: what to call each, and what to use instead. */
const LEFT_OUT = new Map([
    ...['BigInt', 'Symbol', 'Proxy', 'Reflect', 'WeakMap', 'WeakSet', 'eval', 'Function'].map((name) => [name, [name]]),
    ['RegExp', ['regular expressions']],
    ['Promise', ['promises', 'after() or every()']],
    ['setTimeout', ['setTimeout', 'after(seconds, callback)']],
    ['setInterval', ['setInterval', 'every(seconds, callback)']],
    ['requestAnimationFrame', ['requestAnimationFrame', "on('frame', callback)"]],
    ['alert', ['alert', 'scene.say(text)']],
    ...['clearTimeout', 'clearInterval'].map((name) => [name, [name, 'the function that after() or every() returns']]),
    ['performance', ['performance', 'scene.time']],
    ['structuredClone', ['structuredClone', 'JSON.parse(JSON.stringify(value))']],
    ['Date', ['Date', 'scene.time']],
    ['arguments', ['"arguments"', '(...args)']],
]);

/** What a name that isn't defined was probably meant to be, by its lower case. */
const MEANT = new Map([
    ...['self', 'scene', 'on', 'after', 'every', 'console', 'true', 'false', 'null', ...BUILT_INS.keys()].map((name) => [name.toLowerCase(), name]),
    ...['say', 'find', 'time'].map((name) => [name, `scene.${name}`]),
    ...['position', 'rotation', 'move', 'turn', 'hide', 'show'].map((name) => [name, `self.${name}`]),
    ...['random', 'sin', 'cos', 'sqrt', 'abs', 'floor', 'round'].map((name) => [name, `Math.${name}`]),
    ...['wait', 'sleep'].map((name) => [name, 'after(seconds, callback)']),
    ['print', 'console.log'],
]);

function wordUndefined(name) {
    const meant = MEANT.get(name.toLowerCase());
    return `${name} is not defined${meant ? `. Did you mean ${meant}?` : ''}`;
}

function unavailable(node, message) {
    meter.line = lineOf(node);
    throw scriptError('ReferenceError', message);
}

const tooEarly = (name, node) => unavailable(node, `${name} is used before its declaration`);

function climb(scope, hops) {
    let found = scope;
    for (let hop = 0; hop < hops; hop++) {
        found = found[0];
    }
    return found;
}

export const isDefined = (name, {names}) => Boolean(resolve(names, name)) || BUILT_INS.has(name);

/** The built-in that a node names, unless the script has taken that name for itself. */
export const builtInNamedBy = (node, {names}) => (node.type === 'Identifier' && !resolve(names, node.name) ? BUILT_INS.get(node.name) : undefined);

/**
 * The slot of a variable that is `hops` scopes up, or 0 for any other node. Hermes inlines nothing, so hot closures use the
 * slot themselves, and leave only an unset variable to the node's own closure.
 */
export function slotOf(node, {names}, hops = 0) {
    const variable = (node.type === 'Identifier' || node.type === 'ThisExpression') && resolve(names, node.name ?? 'this');
    return variable && variable.hops === hops ? variable.slot : 0;
}

/** The same, for a variable that may be assigned to. */
export const writableSlotOf = (node, context, hops) => (resolve(context.names, node.name)?.isConstant ? 0 : slotOf(node, context, hops));

/** Code is compiled in the order in which it runs, so this finds the blocks where a variable could be met before it is set. */
function noteUse(block, name, isDeclaration) {
    const variable = block.variables.get(name);
    variable.isDeclared ||= isDeclaration;
    block.isUsedEarly ||= !variable.isDeclared;
}

function readGlobal(name, node) {
    if (LEFT_OUT.has(name)) {
        const [feature, advice] = LEFT_OUT.get(name);
        throw leftOut(feature, lineOf(node), advice);
    }
    const value = BUILT_INS.get(name);
    return BUILT_INS.has(name) ? () => value : () => unavailable(node, wordUndefined(name));
}

export function compileRead(name, node, {names}) {
    const variable = resolve(names, name);
    if (!variable) {
        return readGlobal(name, node);
    }
    const {slot, hops, block} = variable;
    noteUse(block, name, false);
    if (hops === 0) {
        return (scope) => {
            const value = scope[slot];
            return value === UNSET ? tooEarly(name, node) : value;
        };
    }
    return (scope) => {
        const value = (hops === 1 ? scope[0] : climb(scope, hops))[slot];
        return value === UNSET ? tooEarly(name, node) : value;
    };
}

/** Gives `write(scope, value)`. Only a declaration may write a constant, or a variable that is still unset. */
export function compileWrite(node, {names}, isDeclaration) {
    const {name} = node;
    const {slot, hops, block, isConstant} = resolve(names, name) ?? {isConstant: BUILT_INS.has(name)};
    if (isConstant && !isDeclaration) {
        return () => {
            throw typeError(`${name} is a constant, so it can’t be given another value`);
        };
    }
    if (slot === undefined) {
        return () => unavailable(node, `${name} is not defined. Declare it with let`);
    }
    noteUse(block, name, isDeclaration);
    return (scope, value) => {
        const home = hops === 0 ? scope : hops === 1 ? scope[0] : climb(scope, hops);
        home[slot] = isDeclaration || home[slot] !== UNSET ? value : tooEarly(name, node);
    };
}
