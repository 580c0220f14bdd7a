import {Thrown} from '../runtime/errors.js';
import {meter, pay} from '../runtime/meter.js';
import {lineOf} from './parse.js';
import {compileNamed, compilePattern} from './patterns.js';
import {openBlock} from './scopes.js';

/*
 * A compiled statement gives undefined to go on. Anything else ends the statements around it: a value being returned,
 * NO_RESULT for a returned undefined, or the token of the loop or label that a break or continue is bound for.
 */
export const NO_RESULT = Symbol('no result');

const CATCH_COST = 200;

export const isHoisted = (node) => node.type === 'FunctionDeclaration';

export function compileSequence(statements, context) {
    const ordered = [...statements.filter(isHoisted), ...statements.filter((node) => !isHoisted(node))];
    const mayEnd = ordered.map((node) => node.type !== 'ExpressionStatement');
    const steps = ordered.map((node, index) => context.compile(mayEnd[index] ? node : node.expression));
    const lines = ordered.map(lineOf);
    const count = steps.length;
    return (scope) => {
        for (let index = 0; index < count; index++) {
            meter.line = lines[index];
            const outcome = steps[index](scope);
            if (outcome !== undefined && mayEnd[index]) {
                return outcome;
            }
        }
        return undefined;
    };
}

/** A statement that gives `target` the value of `node`. */
export function compileBinding(target, node, context, isDeclaration = true) {
    const value = compileNamed(node, target, context);
    const write = compilePattern(target, context, isDeclaration);
    return (scope) => {
        write(scope, value(scope));
    };
}

/** Gives a statement's outcome, or the Thrown that ended it. Halts and host errors pass through. */
function attempt(statement, scope, argument) {
    const {depth} = meter;
    try {
        return statement(scope, argument);
    } catch (error) {
        if (!(error instanceof Thrown)) {
            throw error;
        }
        meter.depth = depth;
        pay(CATCH_COST);
        return error;
    }
}

export const statements = {
    EmptyStatement: () => () => undefined,
    DebuggerStatement: () => () => undefined,
    ExpressionStatement: (node, context) => compileSequence([node], context),

    BlockStatement(node, outer) {
        const {context, enter} = openBlock(node, node.body, outer);
        const body = compileSequence(node.body, context);
        return enter ? (scope) => body(enter(scope)) : body;
    },

    VariableDeclaration({kind, declarations}, context) {
        const steps = declarations.filter(({init}) => init || kind !== 'var').map(({id, init}) => compileBinding(id, init, context, kind !== 'var'));
        return steps.length === 1 ? steps[0] : (scope) => steps.forEach((step) => step(scope));
    },

    IfStatement(node, context) {
        const test = context.compile(node.test);
        const consequent = context.compile(node.consequent);
        const alternate = node.alternate ? compileSequence([node.alternate], context) : undefined;
        return (scope) => (test(scope) ? consequent(scope) : alternate && alternate(scope));
    },

    ReturnStatement({argument}, context) {
        const result = context.compile(argument);
        return (scope) => {
            const value = result(scope);
            return value === undefined ? NO_RESULT : value;
        };
    },

    ThrowStatement(node, context) {
        const thrown = context.compile(node.argument);
        const line = lineOf(node);
        return (scope) => {
            const value = thrown(scope);
            meter.line = line;
            throw new Thrown(value);
        };
    },

    CatchClause(node, outer) {
        const {context, enter} = openBlock(node, [{type: 'VariableDeclaration', declarations: [{id: node.param}]}], outer);
        const write = node.param && compilePattern(node.param, context, true);
        const body = context.compile(node.body);
        return (around, value) => {
            const scope = enter(around);
            write?.(scope, value);
            return body(scope);
        };
    },

    TryStatement(node, context) {
        const block = context.compile(node.block);
        const handler = node.handler && context.compile(node.handler);
        const finalizer = context.compile(node.finalizer);
        return (scope) => {
            const first = attempt(block, scope);
            const outcome = handler && first instanceof Thrown ? attempt(handler, scope, first.value) : first;
            const last = finalizer(scope);
            if (last === undefined && outcome instanceof Thrown) {
                throw outcome;
            }
            return last === undefined ? outcome : last;
        };
    },
};
