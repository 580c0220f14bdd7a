import {deleteMember} from '../runtime/members.js';
import {BINARY, UNARY} from '../runtime/operators.js';
import {compileChain} from './calls.js';
import {compileAccess} from './members.js';
import {UNSET} from './scopes.js';
import {isDefined, slotOf} from './variables.js';

const ON_NUMBERS = ['+', '-', '*', '/', '<', '>', '<=', '>=', '%', '==='];

/** For two operands that can only be numbers. */
const ARITHMETIC = {
    '+': (left, right) => (scope) => left(scope) + right(scope),
    '-': (left, right) => (scope) => left(scope) - right(scope),
    '*': (left, right) => (scope) => left(scope) * right(scope),
    '/': (left, right) => (scope) => left(scope) / right(scope),
};

/** Holds for a node that has been compiled. */
const isNumber = (node) => node.isNumber || (node.type === 'Literal' && typeof node.value === 'number');

function BinaryExpression(node, context) {
    const left = context.compile(node.left);
    const right = context.compile(node.right);
    const isLeftNumber = isNumber(node.left);
    const isRightNumber = isNumber(node.right);
    const arithmetic = ARITHMETIC[node.operator];
    node.isNumber = Boolean(arithmetic) && (node.operator !== '+' || (isLeftNumber && isRightNumber));
    if (arithmetic && isLeftNumber && isRightNumber) {
        return arithmetic(left, right);
    }
    const operate = BINARY[node.operator];
    const shortcut = ON_NUMBERS.indexOf(node.operator);
    const constant = node.right.type === 'Literal' ? node.right.value : undefined;
    const leftSlot = slotOf(node.left, context);
    const leftOuterSlot = slotOf(node.left, context, 1);
    const rightSlot = slotOf(node.right, context);
    return (scope) => {
        const a = leftSlot ? scope[leftSlot] : leftOuterSlot ? scope[0][leftOuterSlot] : left(scope);
        const b = rightSlot ? scope[rightSlot] : (constant ?? right(scope));
        if ((isLeftNumber || typeof a === 'number') && (isRightNumber || typeof b === 'number')) {
            switch (shortcut) {
                case 0:
                    return a + b;
                case 1:
                    return a - b;
                case 2:
                    return a * b;
                case 3:
                    return a / b;
                case 4:
                    return a < b;
                case 5:
                    return a > b;
                case 6:
                    return a <= b;
                case 7:
                    return a >= b;
                case 8:
                    return a % b;
                case 9:
                    return a === b;
            }
        }
        return operate(a === UNSET ? left(scope) : a, b === UNSET ? right(scope) : b);
    };
}

const LOGICAL = {
    '&&': (left, right) => (scope) => left(scope) && right(scope),
    '||': (left, right) => (scope) => left(scope) || right(scope),
    '??': (left, right) => (scope) => left(scope) ?? right(scope),
};

function compileDelete(node, context) {
    const {argument} = node;
    if (argument.type === 'ChainExpression') {
        return compileChain(argument, context, (rest) => ({...node, argument: rest}), true);
    }
    const object = context.compile(argument.type === 'MemberExpression' ? argument.object : argument);
    const key = argument.type === 'MemberExpression' && compileAccess(argument, context).key;
    return (scope) => {
        const target = object(scope);
        return !key || deleteMember(target, key(scope));
    };
}

function UnaryExpression(node, context) {
    const {operator, argument} = node;
    if (operator === 'delete') {
        return compileDelete(node, context);
    }
    if (operator === 'typeof' && argument.type === 'Identifier' && !isDefined(argument.name, context)) {
        return () => 'undefined';
    }
    const operand = context.compile(argument);
    const operate = UNARY[operator];
    return (scope) => operate(operand(scope));
}

export const operators = {
    BinaryExpression,
    UnaryExpression,
    LogicalExpression: ({operator, left, right}, context) => LOGICAL[operator](context.compile(left), context.compile(right)),
    ConditionalExpression(node, context) {
        const [test, consequent, alternate] = [node.test, node.consequent, node.alternate].map((part) => context.compile(part));
        return (scope) => (test(scope) ? consequent(scope) : alternate(scope));
    },
    SequenceExpression({expressions}, context) {
        const parts = expressions.map((part) => context.compile(part));
        return (scope) => parts.reduce((_last, part) => part(scope), undefined);
    },
};
