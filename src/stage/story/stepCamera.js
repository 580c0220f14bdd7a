import {MathUtils} from 'three';
import {tidy} from 'core/scene';
import {viewpointFor} from 'core/story/framing';

const GLIDE_SECONDS = 1.2;

/** The tangent of half the angle that the middle square of the screen's uncovered part takes in. */
function spreadOf({camera, clearArea}) {
    return tidy(Math.tan(MathUtils.degToRad(camera.fov / 2)) * Math.min(camera.aspect * clearArea().width, clearArea().height));
}

/** The fields that give a step the present view. What the author framed is taken to be in the middle square. */
export const stepViewOf = (view) => ({viewpoint: view.viewpoint(), spread: spreadOf(view)});

/** Glides to a step's view. The rig cuts instead under reduce-motion. */
export function goToStepView(view, step, seconds = GLIDE_SECONDS) {
    if (step.viewpoint) {
        view.goTo(viewpointFor(step, spreadOf(view)), {seconds});
    }
}

/** Goes to a step's view, and again whenever more or less room calls for another distance. Returns the function that stops. */
export function holdStepView(view, step, seconds) {
    const neededSpread = () => Math.min(step.spread ?? 0, spreadOf(view));
    let spread = neededSpread();
    goToStepView(view, step, seconds);
    return view.onClearArea(() => {
        if (spread !== neededSpread()) {
            spread = neededSpread();
            goToStepView(view, step, view.isGliding() ? GLIDE_SECONDS : 0);
        }
    });
}
