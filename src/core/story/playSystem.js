import {WAIT} from './schema.js';
import {castOf, stepAfter, stepShows} from './steps.js';

// Fixed steps add up to a hair under a whole number of seconds.
const SLACK = 1e-6;

/**
 * Runs a scene's story in Play. It keeps `stepId` and `canStepBack` in `play.state`, and answers the inputs
 * `nextStep`, `previousStep`, `firstStep` and `holdStep` (`{held}`: a timed step waits while it is being read aloud).
 */
export function createStorySystem(play) {
    const steps = play.scene.all('steps');
    const cast = castOf(play.scene);
    // Back retraces the player's own way through the branches.
    let trail = [];
    let current;
    let waited = 0;
    let held = false;

    // Back would bounce off a step that a rule leaves as soon as it begins.
    const isDetour = ({id}) =>
        play.scene.all('rules').some(({when, actions}) => when?.type === 'stepBegins' && when.stepId === id && actions.some(({type}) => type === 'goToStep'));

    function begin(step) {
        current = step;
        waited = 0;
        held = false;
        play.state.set({stepId: step.id, canStepBack: trail.length > 0});
        for (const type of ['show', 'hide']) {
            const objectIds = cast.filter((object) => stepShows(step, object) === (type === 'show')).map(({id}) => id);
            if (objectIds.length > 0) {
                play.act({type, objectIds});
            }
        }
        play.emit({type: 'stepBegins', stepId: step.id});
    }

    function goTo(stepId) {
        const step = steps.find(({id}) => id === stepId);
        if (step && step !== current) {
            trail = current && !isDetour(current) ? [...trail, current] : trail;
            begin(step);
        }
    }

    const following = () => stepAfter(steps, current)?.id;
    const isTimed = () => Boolean(current?.seconds && following());

    const inputs = new Map(
        Object.entries({
            nextStep: () => goTo(following()),
            previousStep: () => trail.length > 0 && begin(trail.pop()),
            firstStep() {
                trail = [];
                begin(steps[0]);
            },
            holdStep(input) {
                held = input.held === true;
            },
        }),
    );

    return {
        goTo,
        start: () => current ?? goTo(steps[0]?.id),
        event: (input) => current && inputs.get(input.type)?.(input),
        isBusy: isTimed,
        step(seconds) {
            waited += seconds;
            if (isTimed() && !held && waited >= current.seconds - SLACK) {
                goTo(following());
            }
        },
    };
}

/** What the story's card shows at a step: `{step, index, count, onward}`. `onward` is 'next', 'wait' or 'end'. */
export function progressOf(steps, stepId) {
    const index = steps.findIndex(({id}) => id === stepId);
    const step = steps[index];
    return step && {step, index, count: steps.length, onward: (step.next === WAIT && 'wait') || (stepAfter(steps, step) ? 'next' : 'end')};
}
