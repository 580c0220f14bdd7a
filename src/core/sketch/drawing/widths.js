import {MathUtils} from 'three';

// A finger at this speed, in points a millisecond, draws halfway between the full width and the thinnest.
const BRISK = 1.4;
const THINNEST = {finger: 0.3, stylus: 0.1};

// The width closes most of the gap to its target over this many points of travel.
const EASING = {finger: 45, stylus: 10};

const pressed = (pressure) => MathUtils.lerp(THINNEST.stylus, 1, MathUtils.clamp(pressure, 0, 1) ** 0.7);

const hurried = (speed) => MathUtils.lerp(THINNEST.finger, 1, 1 / (1 + (speed / BRISK) ** 2));

/** How far apart two touches are, in points on the screen. Turning the device under a still finger counts too. */
export const travelBetween = (from, to) => from.ray.direction.angleTo(to.ray.direction) / to.pointAngle;

/** Gives each touch of a stroke its width, from 0 to 1: by a stylus's pressure, or thinner as a finger speeds up. */
export function createWidthTracker() {
    let last = null;
    let width = 1;
    return (touch) => {
        const stylus = touch.pressure !== undefined;
        if (!last) {
            width = stylus ? pressed(touch.pressure) : 1;
        } else if (stylus || touch.time > last.time) {
            const travel = travelBetween(last, touch);
            const target = stylus ? pressed(touch.pressure) : hurried(travel / (touch.time - last.time));
            width = MathUtils.lerp(target, width, Math.exp(-travel / EASING[stylus ? 'stylus' : 'finger']));
        } else {
            return width;
        }
        last = touch;
        return width;
    };
}
