import {SCRIPT_LIMITS} from '../limits.js';
import {Halt, pay} from '../runtime/meter.js';
import {TOO_NESTED, leftOut, lineOf} from './parse.js';

const WAITING = ['async and await', 'after() or every()'];

function missingFeature(node) {
    if (node.async || node.await || node.type === 'AwaitExpression') {
        return WAITING;
    }
    const feature =
        (node.generator && 'generators') ||
        (node.bigint !== undefined && 'BigInt') ||
        ((node.type.startsWith('Import') || node.type.startsWith('Export')) && 'import and export') ||
        (node.type === 'TaggedTemplateExpression' && 'tagged templates') ||
        (node.type === 'MetaProperty' && `${node.meta.name}.${node.property.name}`) ||
        (node.type === 'StaticBlock' && 'static blocks') ||
        (node.type === 'PropertyDefinition' && node.computed && 'computed field names') ||
        (node.left?.type === 'PrivateIdentifier' && '"#name in"');
    return feature && [feature];
}

const OWN_THIS = new Set(['Program', 'FunctionDeclaration', 'FunctionExpression', 'PropertyDefinition']);
const CLOSURES = new Set([...OWN_THIS, 'ArrowFunctionExpression', 'ClassBody']);

/**
 * Refuses what the language leaves out, and notes on each node what compiling needs to know beforehand: its `cost` in fuel
 * (loops and calls aside), whether it `hasClosure` inside, and for a function its `vars` and whether it `usesThis` and `callsSuper`.
 */
export function survey(node, depth = 0, varOwner = node, thisOwner = node) {
    const missing = missingFeature(node);
    if (missing) {
        throw leftOut(missing[0], lineOf(node), missing[1]);
    }
    if (depth > SCRIPT_LIMITS.nesting) {
        throw new Halt(TOO_NESTED, {line: lineOf(node)});
    }
    if (node.type === 'ThisExpression' || node.type === 'Super') {
        thisOwner.usesThis = true;
    } else if (node.callee?.type === 'Super') {
        thisOwner.callsSuper = true;
    } else if (node.kind === 'var') {
        (varOwner.vars ??= []).push(node);
    }
    pay(20);
    const children = Object.values(node).flat();
    // A long name takes longer to look up, and the gaps in an array are work without being nodes.
    node.cost = 1 + ((node.name?.length ?? 0) >> 4) + (node.elements?.length ?? 0);
    for (const child of children) {
        if (child?.type) {
            survey(child, depth + 1, CLOSURES.has(node.type) ? node : varOwner, OWN_THIS.has(node.type) ? node : thisOwner);
            node.cost += child.cost;
            node.hasClosure ||= child.hasClosure || CLOSURES.has(child.type);
        }
    }
}
