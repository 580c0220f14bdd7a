import {TOUCH_SLACK} from './brushGesture.js';
import {travelBetween} from './widths.js';

/**
 * One touch that rubs over the sketch's strokes, as the eraser does. `onStrokes(ids, gesture)` gets the foremost at
 * each step of the way, so a fast swipe skips none and a trembling tap doesn't dig.
 */
export function startRubGesture({pad, probe, onStrokes}) {
    const gesture = pad.newId();
    let last = null;

    return {
        move(touch) {
            const steps = last ? Math.floor(travelBetween(last, touch) / TOUCH_SLACK) : 1;
            const ids = new Set();
            for (let step = 0; step < steps; step++) {
                const ray = touch.ray.clone();
                ray.direction.lerp((last ?? touch).ray.direction, step / steps).normalize();
                ids.add(probe.stroke(ray, TOUCH_SLACK * touch.pointAngle, {sketchId: pad.objectId})?.id);
            }
            last = steps > 0 ? touch : last;
            onStrokes([...ids].filter(Boolean), gesture);
        },
    };
}
