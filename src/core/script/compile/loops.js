import {DONE, iterate} from '../runtime/iteration.js';
import {hasOwnMember} from '../runtime/members.js';
import {meter, refuel} from '../runtime/meter.js';
import {ownKeys} from '../runtime/properties.js';
import {createArray} from '../runtime/values.js';
import {jumpTarget} from './jumps.js';
import {lineOf} from './parse.js';
import {compilePattern} from './patterns.js';
import {copyScope, isLexical, openBlock} from './scopes.js';
import {slotOf} from './variables.js';

/** What all loops share. `round(scope)` pays for one round and runs it, and gives undefined to go on. `leave` turns anything else into the loop's outcome. */
function openLoop(node, head, outer) {
    const {context, enter} = openBlock(node, [head], outer);
    const target = jumpTarget(node, context);
    const body = {...context, target}.compile(node.body);
    const {exit, next} = target;
    const {cost} = node;
    const line = lineOf(node);
    function round(scope) {
        meter.line = line;
        if ((meter.fuel -= cost) < 0) {
            refuel();
        }
        const outcome = body(scope);
        return outcome === next ? undefined : outcome;
    }
    // Borrowed slots need no clearing here: a loop's variables are set before anything reads them.
    return {context, enter: node.hasClosure ? enter : null, round, leave: (outcome) => (outcome === exit ? undefined : outcome)};
}

function conditionalLoop(node, outer) {
    const {context, enter, round, leave} = openLoop(node, node.init, outer);
    const init = context.compile(node.init);
    const test = node.test ? context.compile(node.test) : () => true;
    const update = context.compile(node.update);
    const testsFirst = node.type !== 'DoWhileStatement';
    // Each round's closures keep that round's own variables.
    const renews = Boolean(enter);
    return (around) => {
        let scope = enter ? enter(around) : around;
        init(scope);
        scope = renews ? copyScope(scope) : scope;
        for (let goesOn = !testsFirst || test(scope); goesOn; goesOn = test(scope)) {
            const outcome = round(scope);
            if (outcome !== undefined) {
                return leave(outcome);
            }
            scope = renews ? copyScope(scope) : scope;
            update(scope);
        }
        return undefined;
    };
}

function iterateKeys(object) {
    const next = iterate(createArray(ownKeys(object)));
    return () => {
        let key = next();
        while (key !== DONE && !hasOwnMember(object, key)) {
            key = next();
        }
        return key;
    };
}

const loopOver = (begin) => (node, outer) => {
    const {context, enter, round, leave} = openLoop(node, node.left, outer);
    const source = outer.compile(node.right);
    const target = node.left.declarations?.[0].id ?? node.left;
    const write = compilePattern(target, context, isLexical(node.left));
    const slot = isLexical(node.left) && slotOf(target, context);
    return (around) => {
        const next = begin(source(around));
        for (let item = next(); item !== DONE; item = next()) {
            const scope = enter ? enter(around) : around;
            if (slot) {
                scope[slot] = item;
            } else {
                write(scope, item);
            }
            const outcome = round(scope);
            if (outcome !== undefined) {
                return leave(outcome);
            }
        }
        return undefined;
    };
};

export const loops = {
    ForStatement: conditionalLoop,
    WhileStatement: conditionalLoop,
    DoWhileStatement: conditionalLoop,
    ForOfStatement: loopOver(iterate),
    ForInStatement: loopOver(iterateKeys),
};
