import {DONE, iterate} from '../runtime/iteration.js';
import {hasOwnMember} from '../runtime/members.js';
import {meter, refuel} from '../runtime/meter.js';
import {ownKeys} from '../runtime/properties.js';
import {createArray} from '../runtime/values.js';
import {jumpTarget} from './jumps.js';
import {compilePattern} from './patterns.js';
import {copyScope, isLexical, openBlock} from './scopes.js';
import {slotOf} from './variables.js';

/** What all loops share. Each round pays the loop's cost and runs `body`. `leave` turns any outcome but going on, or `next`, into the loop's. */
function openLoop(node, head, outer) {
    const {context, enter} = openBlock(node, [head], outer);
    const target = jumpTarget(node, context);
    const body = {...context, target}.compile(node.body);
    const {exit, next} = target;
    // Borrowed slots need no clearing here: a loop's variables are set before anything reads them.
    return {context, enter: node.hasClosure ? enter : null, body, next, leave: (outcome) => (outcome === exit ? undefined : outcome)};
}

function conditionalLoop(node, outer) {
    const {context, enter, body, next, leave} = openLoop(node, node.init, outer);
    const {cost, line} = node;
    const init = context.compile(node.init);
    const test = node.test ? context.compile(node.test) : () => true;
    const update = context.compile(node.update);
    const testsFirst = node.type !== 'DoWhileStatement';
    return (around) => {
        const accounts = meter;
        let scope = enter ? enter(around) : around;
        init(scope);
        // Each round's closures keep that round's own variables.
        scope = enter ? copyScope(scope) : scope;
        for (let goesOn = !testsFirst || test(scope); goesOn; goesOn = test(scope)) {
            accounts.line = line;
            if ((accounts.fuel -= cost) < 0) {
                refuel();
            }
            const outcome = body(scope);
            if (outcome !== undefined && outcome !== next) {
                return leave(outcome);
            }
            scope = enter ? copyScope(scope) : scope;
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
    const {context, enter, body, next, leave} = openLoop(node, node.left, outer);
    const {cost, line} = node;
    const source = outer.compile(node.right);
    const target = node.left.declarations?.[0].id ?? node.left;
    const write = compilePattern(target, context, isLexical(node.left));
    const slot = isLexical(node.left) && slotOf(target, context);
    return (around) => {
        const accounts = meter;
        const done = DONE;
        const nextItem = begin(source(around));
        for (let item = nextItem(); item !== done; item = nextItem()) {
            const scope = enter ? enter(around) : around;
            if (slot) {
                scope[slot] = item;
            } else {
                write(scope, item);
            }
            accounts.line = line;
            if ((accounts.fuel -= cost) < 0) {
                refuel();
            }
            const outcome = body(scope);
            if (outcome !== undefined && outcome !== next) {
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
