/**
 * Runs before each frame, and returns once the last one is drawn. A browser does this by itself and has no such port.
 * @typedef {(gl: object) => void} PaceFrames
 */
export {};
