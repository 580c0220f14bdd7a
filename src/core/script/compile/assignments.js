import {toNumber} from '../runtime/coercion.js';
import {meter} from '../runtime/meter.js';
import {BINARY} from '../runtime/operators.js';
import {isNothing} from '../runtime/values.js';
import {compileAccess, compileChanged} from './members.js';
import {lineOf} from './parse.js';
import {compileNamed, compilePattern} from './patterns.js';
import {UNSET} from './scopes.js';
import {writableSlotOf} from './variables.js';

/** For `&&=`, `||=` and `??=`: whether the old value is to be replaced. */
const REPLACES = {'&&': Boolean, '||': (old) => !old, '??': isNothing};

function assignMember({left, right}, operator, context) {
    const object = compileChanged(left.object, context);
    const {key, get, set} = compileAccess(left, context);
    const operand = context.compile(right);
    const [operate, replaces, line] = [BINARY[operator], REPLACES[operator], lineOf(left)];
    const fixedName = left.computed ? null : key();
    return (scope) => {
        const target = object(scope);
        const name = fixedName ?? key(scope);
        const old = operator ? get(target, name) : undefined;
        if (replaces && !replaces(old)) {
            return old;
        }
        const value = operate ? operate(old, operand(scope)) : operand(scope);
        meter.line = line;
        set(target, name, value);
        return value;
    };
}

function AssignmentExpression(node, context) {
    const {left, right} = node;
    const operator = node.operator.slice(0, -1);
    if (left.type === 'MemberExpression') {
        return assignMember(node, operator, context);
    }
    if (REPLACES[operator]) {
        return context.compile({...node, type: 'LogicalExpression', operator, right: {...node, operator: '='}});
    }
    const compute = operator ? context.compile({...node, type: 'BinaryExpression', operator}) : compileNamed(right, left, context);
    const write = compilePattern(left, context);
    const ownSlot = writableSlotOf(left, context, 0);
    const slot = ownSlot || writableSlotOf(left, context, 1);
    return (scope) => {
        const value = compute(scope);
        const home = ownSlot ? scope : scope[0];
        if (slot && home[slot] !== UNSET) {
            home[slot] = value;
        } else {
            write(scope, value);
        }
        return value;
    };
}

function UpdateExpression({argument, operator, prefix}, context) {
    const change = operator === '++' ? 1 : -1;
    if (argument.type === 'MemberExpression') {
        const object = compileChanged(argument.object, context);
        const {key, get, set} = compileAccess(argument, context);
        return (scope) => {
            const target = object(scope);
            const name = key(scope);
            const old = toNumber(get(target, name));
            set(target, name, old + change);
            return prefix ? old + change : old;
        };
    }
    const read = context.compile(argument);
    const write = compilePattern(argument, context);
    const slot = writableSlotOf(argument, context, 0);
    return (scope) => {
        let old = scope[slot];
        if (typeof old === 'number') {
            scope[slot] = old + change;
        } else {
            old = toNumber(read(scope));
            write(scope, old + change);
        }
        return prefix ? old + change : old;
    };
}

export const assignments = {AssignmentExpression, UpdateExpression};
