import {typeError} from '../runtime/errors.js';
import {DONE, iterate} from '../runtime/iteration.js';
import {copyMembers, getMember} from '../runtime/members.js';
import {pay} from '../runtime/meter.js';
import {createArray, createObject, isNothing} from '../runtime/values.js';
import {compileAccess, compileKey} from './members.js';
import {compileWrite} from './variables.js';

/** Compiles a value that is about to be given a name, which a nameless function or class takes as its own. */
export const compileNamed = (node, target, context) => context.compile(node && Object.assign(node, {givenName: target.name}));

function restOf(next) {
    const items = [];
    for (let item = next(); item !== DONE; item = next()) {
        pay(1);
        items.push(item);
    }
    return createArray(items);
}

const PATTERNS = {
    Identifier: compileWrite,
    RestElement: ({argument}, context, isDeclaration) => compilePattern(argument, context, isDeclaration),

    MemberExpression(node, context) {
        const object = context.compile(node.object);
        const {key, set} = compileAccess(node, context);
        return (scope, value) => set(object(scope), key(scope), value);
    },

    AssignmentPattern({left, right}, context, isDeclaration) {
        const write = compilePattern(left, context, isDeclaration);
        const otherwise = compileNamed(right, left, context);
        return (scope, value) => write(scope, value === undefined ? otherwise(scope) : value);
    },

    ArrayPattern({elements}, context, isDeclaration) {
        const parts = elements.map((node) => ({write: node && compilePattern(node, context, isDeclaration), isRest: node?.type === 'RestElement'}));
        return (scope, value) => {
            const next = iterate(value);
            for (const {write, isRest} of parts) {
                const item = isRest ? restOf(next) : next();
                write?.(scope, item === DONE ? undefined : item);
            }
        };
    },

    ObjectPattern({properties}, context, isDeclaration) {
        const parts = properties.map((node) => ({
            key: node.key && compileKey(node, context),
            write: compilePattern(node.value ?? node, context, isDeclaration),
        }));
        const hasRest = parts.some(({key}) => !key);
        return (scope, value) => {
            if (isNothing(value)) {
                throw typeError(`Can’t take properties out of ${value}`);
            }
            const taken = hasRest ? new Set() : null;
            for (const {key, write} of parts) {
                const name = key?.(scope);
                taken?.add(name);
                write(scope, key ? getMember(value, name) : copyMembers(createObject(), value, taken));
            }
        };
    },
};

/** Gives `write(scope, value)` for whatever can stand left of an `=`. */
export const compilePattern = (node, context, isDeclaration = false) => PATTERNS[node.type](node, context, isDeclaration);
