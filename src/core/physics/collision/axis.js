export const FACE_OF_A = 0;
export const FACE_OF_B = 1;
export const TWO_EDGES = 2;

// A later kind of axis must win by this much, so that a resting pair doesn't flicker between two.
export const FACE_BIAS = 0.00003;
export const EDGE_BIAS = 0.0002;

/**
 * The answer of the last separation test `(a, b, frame, margin)`, where `frame` is b's pose as a sees it: the direction
 * from a to b in which they are farthest apart, and the `gap` there, negative in an overlap. A test may stop at the
 * first gap wider than `margin`. One shared object, because a step runs thousands of tests.
 */
export const axis = {x: 0, y: 1, z: 0, gap: 0, feature: FACE_OF_A};

export function setAxis(x, y, z, gap, feature) {
    axis.x = x;
    axis.y = y;
    axis.z = z;
    axis.gap = gap;
    axis.feature = feature;
}
