import {Vector3} from 'three';
import {travelBetween} from 'core/sketch/drawing/widths';

// The fingers of a pinch never land together. A touch that is this short, or this young, when the second comes is dropped.
const SURE_POINTS = 30;
const SURE_MS = 150;

const SHARE_EVERY_MS = 80;

const AHEAD = new Vector3(0, 0, -1);

/**
 * Feeds one finger or stylus to a tool's gesture, as rays. It also does so when the camera moves under a finger that
 * is still, which is how sweeping the device draws.
 * @returns {import('../../touchRouter').Drag & {shown: Function, ray: Function}}
 */
export function followHand({stage, gesture, start, onChange, onOver}) {
    const {view} = stage;
    const held = [];
    let point = start;
    let last = null;
    let travel = 0;
    let sharedAt = start.t;
    let over = false;

    const isSure = (time) => travel >= SURE_POINTS && time - start.t >= SURE_MS;
    const release = () => held.splice(0).forEach((touch) => gesture.move(touch));

    function feed({x, y, t}, pressure) {
        const pointAngle = view.metresPerPoint(view.camera.localToWorld(AHEAD.clone()));
        const touch = {ray: stage.rayAt({x, y}), pointAngle, time: t, pressure};
        travel += last ? travelBetween(last, touch) : 0;
        last = touch;
        held.push(touch);
        if (!gesture.waits || isSure(t)) {
            release();
        }
        if (isSure(t) && t - sharedAt >= SHARE_EVERY_MS && stage.scene.isRelayed()) {
            sharedAt = t;
            gesture.share?.();
        }
        onChange();
    }

    function finish(error) {
        over = true;
        stopFollowing();
        onOver(error);
    }

    function attempt(work) {
        try {
            return over || work();
        } catch (error) {
            return finish(error);
        }
    }

    function move(next) {
        point = next;
        // A stylus's pressure is first known when it moves.
        if (!last) {
            feed(start, next.pressure);
        }
        feed(next, next.pressure);
    }

    function end() {
        if (!last) {
            feed(start);
        }
        release();
        gesture.end?.(last);
        finish();
    }

    const stopFollowing = view.onMove(() => attempt(() => move({...point, t: performance.now()})));
    if (!start.stylus) {
        attempt(() => feed(start));
    }

    return {
        move: (next) => attempt(() => move(next)),
        end: () => attempt(end),
        cancel: () => attempt(isSure(performance.now()) ? end : finish),
        shown: () => (over ? null : gesture.shown?.()),
        ray: () => (over ? null : last?.ray),
    };
}
