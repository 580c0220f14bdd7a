import {MathUtils} from 'three';
import {tidy} from 'core/scene';
import {viewpointFor} from 'core/story/framing';

const GLIDE_SECONDS = 1.2;

/** The tangents of half the angles that the uncovered part of the screen takes in. */
function spreadsOf({camera, clearArea}) {
    const slope = Math.tan(MathUtils.degToRad(camera.fov / 2));
    return {across: tidy(slope * camera.aspect * clearArea().width), upright: tidy(slope * clearArea().height)};
}

/** The fields that give a step the present view. On a wide screen, what the author framed is taken to be in the middle square. */
export function stepViewOf(view) {
    const {across, upright} = spreadsOf(view);
    return {viewpoint: view.viewpoint(), spread: Math.min(across, upright)};
}

/** Glides to a step's view. The rig cuts instead under reduce-motion. */
export function goToStepView(view, step, seconds = GLIDE_SECONDS) {
    if (step.viewpoint) {
        view.goTo(viewpointFor(step, spreadsOf(view).across), {seconds});
    }
}
