import {construct, invoke} from '../runtime/calls.js';
import {toNumber} from '../runtime/coercion.js';
import {collect} from '../runtime/iteration.js';
import {meter} from '../runtime/meter.js';
import {shorten} from '../runtime/text.js';
import {isNothing} from '../runtime/values.js';
import {OWN_CLASS, builtInMember, compileAccess} from './members.js';
import {leftOut, lineOf} from './parse.js';
import {compileRead} from './variables.js';

/** Arguments or an array's items, as a function that gives a new host array. */
export function compileList(nodes, context) {
    const spreads = nodes.map((node) => node?.type === 'SpreadElement');
    const parts = nodes.map((node, index) => context.compile(spreads[index] ? node.argument : node));
    if (parts.length <= 3 && !spreads.includes(true)) {
        const [a, b, c] = parts;
        return [() => [], (scope) => [a(scope)], (scope) => [a(scope), b(scope)], (scope) => [a(scope), b(scope), c(scope)]][parts.length];
    }
    return (scope) => {
        const list = [];
        for (let index = 0; index < parts.length; index++) {
            if (spreads[index]) {
                collect(parts[index](scope), list);
            } else {
                list.push(parts[index](scope));
            }
        }
        return list;
    };
}

const labelOf = ({start, end}, {source}) => shorten(source.slice(start, Math.min(end, start + 60)).replace(/\s+/g, ' '), 50);

function methodCall({callee}, args, context) {
    const object = context.compile(callee.object);
    const {key, get} = compileAccess(callee, context);
    const label = labelOf(callee, context);
    const line = lineOf(callee.property);
    return (scope) => {
        const self = object(scope);
        const fn = get(self, key(scope));
        const values = args(scope);
        meter.line = line;
        return invoke(fn, self, values, label);
    };
}

function superCall(node, args, context) {
    const ownClass = compileRead(OWN_CLASS, node, context);
    const self = compileRead('this', node, context);
    return (scope) => ownClass(scope).prepare(self(scope), args(scope));
}

function numberCall(compute, node, context) {
    const argument = context.compile(node);
    if (node.isNumber) {
        return (scope) => compute(argument(scope));
    }
    return (scope) => {
        const value = argument(scope);
        return compute(typeof value === 'number' ? value : toNumber(value));
    };
}

function CallExpression(node, context) {
    const {callee} = node;
    const ofNumber = callee.type === 'MemberExpression' && builtInMember(callee, context)?.ofNumber;
    if (ofNumber && node.arguments.length === 1 && node.arguments[0].type !== 'SpreadElement') {
        node.isNumber = true;
        return numberCall(ofNumber, node.arguments[0], context);
    }
    const args = compileList(node.arguments, context);
    if (callee.type === 'Super') {
        return superCall(node, args, context);
    }
    const isInherited = callee.object?.type === 'Super';
    if (callee.type === 'MemberExpression' && !isInherited && builtInMember(callee, context) === undefined) {
        return methodCall(node, args, context);
    }
    const target = context.compile(callee);
    const self = isInherited ? compileRead('this', node, context) : node.receiver && context.compile(node.receiver);
    const label = labelOf(callee, context);
    const line = lineOf(node);
    return (scope) => {
        const fn = target(scope);
        const values = args(scope);
        meter.line = line;
        return invoke(fn, self && self(scope), values, label);
    };
}

function NewExpression(node, context) {
    const target = context.compile(node.callee);
    const args = compileList(node.arguments, context);
    const label = labelOf(node.callee, context);
    return (scope) => construct(target(scope), args(scope), label);
}

/** Each value before a `?.` is worked out first and held in a spare slot, so the rest compiles as a plain chain. `finish` wraps that rest. */
export function compileChain({expression}, context, finish = (node) => node, skipped = undefined) {
    const steps = [];
    function hold(node, isOptional) {
        const slot = context.names.layout.size++;
        steps.push({slot, isOptional, value: context.compile(node)});
        return {...node, type: 'HeldValue', slot};
    }
    function unchain(node) {
        if (node.type === 'MemberExpression') {
            const object = unchain(node.object);
            return {...node, object: node.optional ? hold(object, true) : object};
        }
        if (node.type !== 'CallExpression') {
            return node;
        }
        const callee = unchain(node.callee);
        const receiver = node.optional && callee.type === 'MemberExpression' && callee.object.type !== 'Super' ? hold(callee.object, false) : undefined;
        return {...node, receiver, callee: node.optional ? hold(receiver ? {...callee, object: receiver} : callee, true) : callee};
    }
    const rest = context.compile(finish(unchain(expression)));
    return (scope) => {
        for (let index = 0; index < steps.length; index++) {
            const {slot, isOptional, value} = steps[index];
            scope[slot] = value(scope);
            if (isOptional && isNothing(scope[slot])) {
                return skipped;
            }
        }
        return rest(scope);
    };
}

export const calls = {
    CallExpression,
    NewExpression,
    ChainExpression: (node, context) => compileChain(node, context),
    HeldValue({slot}) {
        return (scope) => scope[slot];
    },
    Super(node) {
        throw leftOut('super to change a property', lineOf(node), 'this');
    },
};
