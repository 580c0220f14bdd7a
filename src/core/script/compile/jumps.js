import {strictlyEqual} from '../runtime/operators.js';
import {openBlock} from './scopes.js';
import {compileSequence, isHoisted} from './statements.js';

/** A loop, switch or label, with the tokens that a break (`exit`) and a continue (`next`) give as their outcome. */
export const jumpTarget = (node, context) => ({node, outer: context.target, exit: Symbol('break'), next: Symbol('continue')});

const unlabelled = (node) => (node.type === 'LabeledStatement' ? unlabelled(node.body) : node);

// Acorn has checked that there is one.
const nearest = (target, fits) => (fits(target.node) ? target : nearest(target.outer, fits));

const labelled = (target, {name}) => nearest(target, (node) => node.label?.name === name);

export const jumps = {
    BreakStatement({label}, {target}) {
        const {exit} = label ? labelled(target, label) : nearest(target, (node) => !node.label);
        return () => exit;
    },

    ContinueStatement({label}, {target}) {
        const loop = label && unlabelled(labelled(target, label).node);
        const {next} = nearest(target, (node) => (loop ? node === loop : !node.label && !node.cases));
        return () => next;
    },

    LabeledStatement(node, context) {
        const target = jumpTarget(node, context);
        const body = {...context, target}.compile(node.body);
        const {exit} = target;
        return (scope) => {
            const outcome = body(scope);
            return outcome === exit ? undefined : outcome;
        };
    },

    SwitchStatement(node, outer) {
        const all = node.cases.flatMap(({consequent}) => consequent);
        const {context, enter} = openBlock(node, all, {...outer, target: jumpTarget(node, outer)});
        const discriminant = outer.compile(node.discriminant);
        const hoist = compileSequence(all.filter(isHoisted), context);
        const tests = node.cases.map(({test}) => test && context.compile(test));
        const unhoisted = node.cases.map(({consequent}) => consequent.filter((statement) => !isHoisted(statement)));
        const bodies = unhoisted.map((body) => compileSequence(body, context));
        const {exit} = context.target;
        const fallback = tests.includes(null) ? tests.indexOf(null) : tests.length;
        return (around) => {
            const value = discriminant(around);
            const scope = enter ? enter(around) : around;
            hoist(scope);
            let match = 0;
            while (match < tests.length && !(tests[match] && strictlyEqual(value, tests[match](scope)))) {
                match++;
            }
            let outcome;
            for (let index = match < tests.length ? match : fallback; index < bodies.length && outcome === undefined; index++) {
                outcome = bodies[index](scope);
            }
            return outcome === exit ? undefined : outcome;
        };
    },
};
