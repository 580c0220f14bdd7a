import {SCRIPT_LIMITS} from '../limits.js';
import {problemOf} from '../runtime/inspect.js';
import {metered, pay} from '../runtime/meter.js';
import {sourceField} from '../schema.js';
import {assignments} from './assignments.js';
import {calls} from './calls.js';
import {classes} from './classes.js';
import {compileCode, functions} from './functions.js';
import {jumps} from './jumps.js';
import {literals} from './literals.js';
import {loops} from './loops.js';
import {members} from './members.js';
import {operators} from './operators.js';
import {parse} from './parse.js';
import {statements} from './statements.js';
import {survey} from './survey.js';

const NODE_BYTES = 300;

/** By the type of a node: `(node, context)` gives the closure that runs it in a scope. */
const COMPILERS = {...literals, ...operators, ...members, ...calls, ...assignments, ...statements, ...loops, ...jumps, ...functions, ...classes};

const nothing = () => undefined;

/** What a node is compiled in. Blocks, loops and classes copy it with their own `names`, jump `target` and `privateKeys`. */
const createContext = (source) => ({
    source,
    names: null,
    compile(node) {
        pay(20);
        return node ? COMPILERS[node.type](node, this) : nothing;
    },
});

function* build(source, globals) {
    const tree = yield* parse(source);
    yield survey(tree);
    const params = globals.map((name) => ({type: 'Identifier', name}));
    const code = compileCode({...tree, params, body: {...tree, type: 'BlockStatement'}}, createContext(source));
    return {bytes: tree.cost * NODE_BYTES, run: (values) => code(undefined, values, {scope: null})};
}

/**
 * Checks a script and turns it into closures. None of it runs. It pauses now and then, and ends with its answer.
 * @param {string[]} globals the names that it is given, besides the built-ins
 * @returns {{program?: {bytes: number, run: Function}, problem?: {line: ?number, message: string}}} `run` takes the globals'
 *   values, and must be `metered`
 */
export function* compileInPieces(source, globals, now) {
    const refusal = sourceField.safeParse(source).error;
    if (refusal) {
        return {problem: {line: null, message: refusal.issues[0].message}};
    }
    try {
        const building = build(source, globals);
        const goOn = () => building.next();
        for (;;) {
            const {done, value} = metered(now, now() + SCRIPT_LIMITS.compileMs, goOn);
            if (done) {
                return {program: value};
            }
            yield;
        }
    } catch (error) {
        const {line, message, isOverrun} = problemOf(error);
        return {problem: isOverrun ? {line: null, message: 'This script takes too long to read. Make it shorter'} : {line, message}};
    }
}

/** The same, all at once. */
export function compileScript(source, globals, now) {
    const compiling = compileInPieces(source, globals, now);
    let piece = compiling.next();
    while (!piece.done) {
        piece = compiling.next();
    }
    return piece.value;
}
