import {meter, pay, refuel} from '../runtime/meter.js';
import {createArray, createFunction, createObject} from '../runtime/values.js';
import {lineOf} from './parse.js';
import {compilePattern} from './patterns.js';
import {createNames, createScope, declare, declareLexicals, namesIn} from './scopes.js';
import {NO_RESULT, compileBinding, compileSequence} from './statements.js';

const LONG_CODE = 300;

/** Steps of `(scope, self, args, fn)` that fill in all but the plain parameters at the front. */
function compileParameters(params, plainCount, context) {
    return params.slice(plainCount).map((node, offset) => {
        const write = compilePattern(node, context, true);
        const index = plainCount + offset;
        return node.type === 'RestElement'
            ? (scope, _self, args) => write(scope, createArray(args.slice(index)))
            : (scope, _self, args) => write(scope, args[index]);
    });
}

const filling = (slot, valueOf) => (scope, self, _args, fn) => (scope[slot] = valueOf(self, fn));

/** A call pays on the way in, so what follows a recursive call would run at every level with no reading of the clock. */
const payingOnReturn = (execute, cost) => (scope) => {
    try {
        return execute(scope);
    } finally {
        pay(cost);
    }
};

/** The `run` of a function. `node` has `params`, a `body`, and the survey's notes. */
export function compileCode(node, outer) {
    const {params, body, cost, hasClosure} = node;
    const head = createNames(outer.names);
    const {layout} = head;
    const names = createNames(head, layout);
    const isFree = (name) => !head.variables.has(name);
    const plainCount = [...params, {}].findIndex(({type}) => type !== 'Identifier');
    const preparations = [];

    params.flatMap(namesIn).forEach((name) => declare(head, name));
    new Set(node.vars?.flatMap(namesIn).filter(isFree)).forEach((name) => preparations.push(filling(declare(names, name), () => undefined)));
    if (node.usesThis) {
        preparations.push(filling(declare(head, 'this'), (self) => self));
    }
    if (node.id && isFree(node.id.name)) {
        preparations.push(filling(declare(head, node.id.name, true), (_self, fn) => fn));
    }
    preparations.push(...compileParameters(params, plainCount, {...outer, names: head}));

    const isBlock = body?.type === 'BlockStatement';
    declareLexicals(names, isBlock ? body.body : []);
    const code = isBlock ? compileSequence(body.body, {...outer, names}) : {...outer, names}.compile(body);
    const execute = cost > LONG_CODE ? payingOnReturn(code, cost) : code;
    const line = lineOf(body ?? node);
    const preparationCount = preparations.length;

    return (self, args, fn) => {
        const accounts = meter;
        accounts.line = line;
        if ((accounts.fuel -= cost) < 0) {
            refuel();
        }
        const scope = createScope(fn.scope, layout.size, hasClosure);
        for (let index = 0; index < plainCount; index++) {
            scope[index + 1] = args[index];
        }
        for (let index = 0; index < preparationCount; index++) {
            preparations[index](scope, self, args, fn);
        }
        const outcome = execute(scope);
        return outcome === NO_RESULT ? undefined : outcome;
    };
}

function compileFunction(node, context) {
    const run = compileCode(node, context);
    const name = node.id?.name ?? node.givenName ?? '';
    if (node.type === 'ArrowFunctionExpression') {
        return (scope) => createFunction(name, run, scope);
    }
    return (scope) => Object.assign(createFunction(name, run, scope), {instantiate: createObject, initialize: run});
}

export const functions = {
    FunctionExpression: compileFunction,
    ArrowFunctionExpression: compileFunction,
    FunctionDeclaration: (node, context) => compileBinding(node.id, {...node, type: 'FunctionExpression', id: null}, context),
};
