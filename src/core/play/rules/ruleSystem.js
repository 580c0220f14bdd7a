import {ACTIONS} from '../actions/index.js';
import {createChores} from './chores.js';
import {withInitials} from './params.js';
import {OTHER, THIS} from './targets.js';
import {TRIGGERS} from './triggers.js';

const MOST_WAITING = 1000;
// Times are sums of sixtieths, which don't add up exactly.
const ON_TIME = 1e-6;

const byEquality = (_play, when, event) => (TRIGGERS.get(when.type).params.every(({key}) => when[key] === event[key]) ? {} : null);

/** Runs the scene's rules. */
export function createRuleSystem(play) {
    const rules = play.scene
        .all('rules')
        .filter((rule) => TRIGGERS.has(rule.when?.type))
        .map((rule) => ({...rule, when: withInitials(TRIGGERS.get(rule.when.type), rule.when)}));
    const byTrigger = new Map(Array.from(TRIGGERS.keys(), (type) => [type, rules.filter((rule) => rule.when.type === type)]));
    const spent = new Set();
    const chores = createChores(play);
    let waiting = [];

    function wait(seconds, chore) {
        if (waiting.length < MOST_WAITING) {
            waiting.push({until: play.time + seconds - ON_TIME, chore});
        } else {
            play.cutOff();
        }
    }

    function* runActions(actions, about) {
        const resolve = (id) => (id === THIS ? about.objectId : id === OTHER ? about.otherId : id);
        for (let index = 0; index < actions.length; index++) {
            const action = actions[index];
            if (action.type === 'wait') {
                wait(withInitials(ACTIONS.get('wait'), action).seconds, runActions(actions.slice(index + 1), about));
                return;
            }
            yield play.act({...action, objectIds: action.objectIds?.map(resolve)});
        }
    }

    function* fire(rule, about) {
        const key = `${rule.id} ${about.objectId}`;
        if (!spent.has(key)) {
            if (rule.once) {
                spent.add(key);
            }
            yield* runActions(rule.actions, about);
        }
    }

    function* hear(event) {
        const {match = byEquality} = TRIGGERS.get(event.type);
        for (const rule of byTrigger.get(event.type)) {
            const about = match(play, rule.when, event);
            if (about) {
                yield* fire(rule, about);
            }
            yield;
        }
    }

    function* ring(rule) {
        if (rule.when.repeat && !rule.once) {
            setTimer(rule);
        }
        yield* fire(rule, {});
    }

    const setTimer = (rule) => wait(rule.when.seconds, ring(rule));

    return {
        start: () => byTrigger.get('timer').splice(0).forEach(setTimer),
        step() {
            const due = waiting.filter(({until}) => until <= play.time);
            waiting = due.length > 0 ? waiting.filter(({until}) => until > play.time) : waiting;
            chores.beginStep();
            due.forEach(({chore}) => chores.add(chore));
        },
        event: (event) => byTrigger.get(event.type)?.length > 0 && chores.add(hear(event)),
        isBusy: () => waiting.length > 0 || !chores.isEmpty(),
    };
}
