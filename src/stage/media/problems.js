import {createSignal} from 'core/signal';
import {perStage} from './perStage';

/** The objects that show a placeholder, and why: `[{id, message, retry?}]`. */
export const problemsOf = perStage(() => {
    const changed = createSignal();
    let problems = [];
    return {
        list: () => problems,
        subscribe: changed.on,
        set(id, problem) {
            const others = problems.filter((other) => other.id !== id);
            if (problem || others.length < problems.length) {
                problems = problem ? [...others, {id, ...problem}] : others;
                changed.emit();
            }
        },
    };
});
