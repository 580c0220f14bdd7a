import {FACE_OF_A, NO_FACE, setAxis} from './axis.js';
import {convexTest} from './convexTest.js';

// The separation tests that are one formula.

const {sqrt} = Math;

/** Returns false if the way has no length. */
function setAxisAlong(x, y, z, padding) {
    const distance = sqrt(x * x + y * y + z * z);
    setAxis(x / distance, y / distance, z / distance, distance - padding, NO_FACE);
    return distance > 1e-9;
}

export function ballToBall(a, b, frame) {
    if (!setAxisAlong(frame.px, frame.py, frame.pz, a.padding + b.padding)) {
        setAxis(0, 1, 0, -a.padding - b.padding, NO_FACE);
    }
}

const beyond = (place, half) => (place > half ? place - half : place < -half ? place + half : 0);

export function boxToBall(a, b, frame, margin, guess) {
    const {x, y, z} = a.farthest(1, 1, 1);
    if (!setAxisAlong(beyond(frame.px, x), beyond(frame.py, y), beyond(frame.pz, z), b.padding)) {
        convexTest(a, b, frame, margin, guess);
    }
}

export const floorToBall = (a, b, frame) => setAxis(0, 1, 0, frame.py - b.padding, FACE_OF_A);

export function floorToSolid(a, b, {py, xy, yy, zy}) {
    const {x, y, z} = b.farthest(-xy, -yy, -zy);
    setAxis(0, 1, 0, py + xy * x + yy * y + zy * z - b.padding, FACE_OF_A);
}
