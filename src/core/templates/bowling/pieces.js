import {DECORATION} from '../createKit.js';
import {around, times} from '../placing.js';
import {LANE_TOP} from './alley.js';

const IVORY = {color: '#FBF7EF', finish: 'gloss'};
const BALL_WIDTH = 0.36;

export function addBall(kit) {
    const physics = {body: 'dynamic', mass: 7, friction: 0.05, bounciness: 0.4, touch: 'flick'};
    const ball = kit.sphere('Ball', {at: [0, LANE_TOP + BALL_WIDTH / 2, 1.3], size: BALL_WIDTH, finish: 'gloss', texture: 'marble.jpg', physics});
    const hole = (name, side, tip) => {
        const [out, up] = [Math.sin, Math.cos].map((part) => (BALL_WIDTH / 2 - 0.004) * part((tip * Math.PI) / 180));
        kit.cylinder(name, {on: ball, at: around(side, out, up), turn: [tip, side, 0], size: [0.042, 0.01, 0.042], color: '#050B14', physics: DECORATION});
    };
    hole('First finger hole', 2, 38);
    hole('Second finger hole', 38, 42);
    hole('Thumb hole', 14, 66);
    return ball;
}

/** Only the belly and the head collide, which keeps ten pins cheap to simulate. */
function addPin(kit, name, [x, z]) {
    const physics = {body: 'dynamic', mass: 0.9, friction: 0.25, bounciness: 0.7, collider: 'cylinder'};
    const pin = kit.sphere(name, {at: [x, LANE_TOP + 0.18, z], size: [0.17, 0.36, 0.17], ...IVORY, physics});
    const trim = (part, height, size, more) => kit.cylinder(`${name} ${part}`, {on: pin, at: [0, height, 0], size, ...IVORY, physics: DECORATION, ...more});
    trim('foot', -0.14, [0.141, 0.08, 0.141], {turn: [180, 0, 0], taper: 0.36});
    trim('shoulder', 0.155, [0.141, 0.11, 0.141], {taper: 0.54});
    trim('neck', 0.25, [0.065, 0.08, 0.065], {taper: 0.08});
    trim('lower stripe', 0.218, [0.07, 0.018, 0.07], {color: '#DC3F2B'});
    trim('upper stripe', 0.254, [0.066, 0.018, 0.066], {color: '#DC3F2B'});
    kit.sphere(`${name} head`, {on: pin, at: [0, 0.315, 0], size: [0.088, 0.116, 0.088], ...IVORY, physics: {collider: 'sphere'}});
    return pin;
}

export function addPins(kit) {
    const spots = times(4, (row) => times(row + 1, (seat) => [0.3 * (seat - row / 2), -2.35 - 0.26 * row])).flat();
    return spots.map((spot, index) => addPin(kit, `Pin ${index + 1}`, spot));
}
