import {SCRIPT_LIMITS} from '../limits.js';
import {Halt, pay} from '../runtime/meter.js';
import {TOO_NESTED, leftOut, lineOf} from './parse.js';

const WAITING = ['async and await', 'after() or every()'];

const MODULES = () => ['import and export'];
const ofFunction = (node) => (node.async ? WAITING : node.generator && ['generators']);

/** By the type of a node: what it uses that is left out, and what to use instead. */
const MISSING = new Map(
    Object.entries({
        FunctionDeclaration: ofFunction,
        FunctionExpression: ofFunction,
        ArrowFunctionExpression: ofFunction,
        AwaitExpression: () => WAITING,
        ForOfStatement: (node) => node.await && WAITING,
        Literal: (node) => node.bigint !== undefined && ['BigInt'],
        ImportDeclaration: MODULES,
        ImportExpression: MODULES,
        ExportAllDeclaration: MODULES,
        ExportDefaultDeclaration: MODULES,
        ExportNamedDeclaration: MODULES,
        TaggedTemplateExpression: () => ['tagged templates'],
        MetaProperty: ({meta, property}) => [`${meta.name}.${property.name}`],
        StaticBlock: () => ['static blocks'],
        PropertyDefinition: (node) => node.computed && ['computed field names'],
        BinaryExpression: ({left}) => left.type === 'PrivateIdentifier' && ['"#name in"'],
    }),
);

const CLOSURES = new Set(['Program', 'FunctionDeclaration', 'FunctionExpression', 'PropertyDefinition', 'ArrowFunctionExpression', 'ClassBody']);

let closuresSeen = 0;

/**
 * Refuses what the language leaves out, and notes on each node what compiling needs to know beforehand: its `cost` in fuel
 * (loops and calls aside), whether it `hasClosure` inside, and for a function its `vars` and whether it `usesThis` and `callsSuper`.
 * Gives that cost.
 */
export function survey(node, depth = 0, varOwner = node, thisOwner = node) {
    const {type} = node;
    if (depth > SCRIPT_LIMITS.nesting) {
        throw new Halt(TOO_NESTED, {line: lineOf(node)});
    }
    if (type === 'Identifier' || type === 'PrivateIdentifier') {
        // A long name takes longer to look up.
        return 1 + (node.name.length >> 4);
    }
    const missing = MISSING.get(type)?.(node);
    if (missing) {
        throw leftOut(missing[0], lineOf(node), missing[1]);
    }
    if (type === 'ThisExpression' || type === 'Super') {
        thisOwner.usesThis = true;
    } else if (type === 'CallExpression' && node.callee.type === 'Super') {
        thisOwner.callsSuper = true;
    } else if (type === 'VariableDeclaration' && node.kind === 'var') {
        (varOwner.vars ??= []).push(node);
    } else if (type === 'Literal') {
        return 1;
    }
    const isClosure = CLOSURES.has(type);
    const ofVars = isClosure ? node : varOwner;
    const ofThis = isClosure && type !== 'ArrowFunctionExpression' && type !== 'ClassBody' ? node : thisOwner;
    const closuresBefore = (closuresSeen += isClosure ? 1 : 0);
    // The gaps in an array are work without being nodes.
    let cost = 1 + (node.elements?.length ?? 0);
    pay(40);
    for (const key in node) {
        const value = node[key];
        if (typeof value === 'object' && value !== null) {
            const children = value.type ? [value] : value;
            for (let index = 0; index < children.length; index++) {
                cost += children[index] ? survey(children[index], depth + 1, ofVars, ofThis) : 0;
            }
        }
    }
    if (closuresSeen > closuresBefore) {
        node.hasClosure = true;
    }
    return (node.cost = cost);
}
