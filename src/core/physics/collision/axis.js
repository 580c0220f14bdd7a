export const FACE_OF_A = 0;
export const FACE_OF_B = 1;
/** Edges, corners or curves meet. */
export const NO_FACE = 2;

// A later kind of axis must win by this much, so that a resting pair doesn't flicker between two.
export const FACE_BIAS = 0.00003;
export const EDGE_BIAS = 0.0002;

/** An overlap shallower than this is a graze: a seam in a floor, not a wall. */
export const GRAZE = 0.0005;

/**
 * The answer of the last separation test `(a, b, frame, margin, guess)` of two solids, where `frame` is b's pose as a sees
 * it: the direction from a to b in which they are farthest apart, and the `gap` there, negative in an overlap. A test may
 * stop at the first gap wider than `margin`. One shared object, because a step runs thousands of tests.
 */
export const axis = {nx: 0, ny: 1, nz: 0, gap: 0, feature: FACE_OF_A};

export function setAxis(x, y, z, gap, feature) {
    axis.nx = x;
    axis.ny = y;
    axis.nz = z;
    axis.gap = gap;
    axis.feature = feature;
}

/** Where a test that searches for the axis starts. It `isFound` once it is these two solids' own last answer. */
export const createGuess = () => ({nx: 0, ny: 1, nz: 0, isFound: false});
