import {ACTIONS} from '../actions/index.js';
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
    let waiting = [];

    function wait(seconds, resume) {
        if (waiting.length < MOST_WAITING) {
            waiting.push({until: play.time + seconds - ON_TIME, resume});
        } else {
            play.cutOff();
        }
    }

    function runActions(actions, about) {
        const pause = actions.findIndex((action) => action.type === 'wait');
        const resolve = (id) => (id === THIS ? about.objectId : id === OTHER ? about.otherId : id);
        (pause < 0 ? actions : actions.slice(0, pause)).forEach((action) => play.act({...action, objectIds: action.objectIds?.map(resolve)}));
        if (pause >= 0) {
            wait(withInitials(ACTIONS.get('wait'), actions[pause]).seconds, () => runActions(actions.slice(pause + 1), about));
        }
    }

    function fire(rule, about) {
        const key = `${rule.id} ${about.objectId}`;
        if (!spent.has(key)) {
            if (rule.once) {
                spent.add(key);
            }
            runActions(rule.actions, about);
        }
    }

    function setTimer(rule) {
        wait(rule.when.seconds, () => {
            if (rule.when.repeat && !rule.once) {
                setTimer(rule);
            }
            fire(rule, {});
        });
    }

    return {
        start: () => byTrigger.get('timer').splice(0).forEach(setTimer),
        step() {
            const due = waiting.filter(({until}) => until <= play.time);
            waiting = due.length > 0 ? waiting.filter(({until}) => until > play.time) : waiting;
            due.forEach(({resume}) => resume());
        },
        event(event) {
            byTrigger.get(event.type)?.forEach((rule) => {
                const about = (TRIGGERS.get(event.type).match ?? byEquality)(play, rule.when, event);
                if (about) {
                    fire(rule, about);
                }
            });
        },
        isBusy: () => waiting.length > 0,
    };
}
