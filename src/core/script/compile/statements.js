import {Thrown} from '../runtime/errors.js';
import {meter, pay} from '../runtime/meter.js';
import {lineOf} from './parse.js';
import {compileNamed, compilePattern} from './patterns.js';
import {openBlock} from './scopes.js';
import {slotOf} from './variables.js';

/*
 * A compiled statement gives undefined to go on. Anything else ends the statements around it: a value being returned,
 * NO_RESULT for a returned undefined, or the token of the loop or label that a break or continue is bound for.
 */
export const NO_RESULT = Symbol('no result');

const CATCH_COST = 200;

export const isHoisted = (node) => node.type === 'FunctionDeclaration';

function compileStep(node, context) {
    const mayEnd = node.type !== 'ExpressionStatement';
    return {run: context.compile(mayEnd ? node : node.expression), line: lineOf(node), mayEnd};
}

const NO_STEP = {run: null, line: 0, mayEnd: false};

/** Runs steps in order. Written out three at a time, they run far faster on Hermes than in a loop; more are split in thirds. */
function chainSteps(steps, start = 0, end = steps.length) {
    const size = Math.ceil((end - start) / 3);
    function partFrom(from) {
        const to = Math.min(end, from + size);
        return to - from > 1 ? {run: chainSteps(steps, from, to), line: steps[from].line, mayEnd: true} : to > from ? steps[from] : NO_STEP;
    }
    const {run: first, line: firstLine, mayEnd: firstMayEnd} = partFrom(start);
    const {run: second, line: secondLine, mayEnd: secondMayEnd} = partFrom(start + size);
    const {run: third, line: thirdLine, mayEnd: thirdMayEnd} = partFrom(start + 2 * size);
    const accounts = meter;
    return (scope) => {
        accounts.line = firstLine;
        let outcome = first(scope);
        if (firstMayEnd && outcome !== undefined) {
            return outcome;
        }
        if (!second) {
            return undefined;
        }
        accounts.line = secondLine;
        outcome = second(scope);
        if (secondMayEnd && outcome !== undefined) {
            return outcome;
        }
        if (!third) {
            return undefined;
        }
        accounts.line = thirdLine;
        outcome = third(scope);
        return thirdMayEnd ? outcome : undefined;
    };
}

export function compileSequence(statements, context) {
    const ordered = statements.filter(isHoisted).concat(statements.filter((node) => !isHoisted(node) && node.type !== 'EmptyStatement'));
    const steps = ordered.map((node) => compileStep(node, context));
    return steps.length > 0 ? chainSteps(steps) : () => undefined;
}

/** A statement that gives `target` the value of `node`. */
export function compileBinding(target, node, context, isDeclaration = true) {
    const value = compileNamed(node, target, context);
    const write = compilePattern(target, context, isDeclaration);
    const slot = isDeclaration && slotOf(target, context);
    return (scope) => {
        if (slot) {
            scope[slot] = value(scope);
        } else {
            write(scope, value(scope));
        }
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

    ExpressionStatement(node, context) {
        const {run, line} = compileStep(node, context);
        return (scope) => {
            meter.line = line;
            run(scope);
        };
    },

    BlockStatement(node, outer) {
        const {context, enter} = openBlock(node, node.body, outer);
        const body = compileSequence(node.body, context);
        return enter && (node.hasClosure || context.names.isUsedEarly) ? (scope) => body(enter(scope)) : body;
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
