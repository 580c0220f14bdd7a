/**
 * Keeps the screen from locking, until the returned function is called. Several holders may overlap.
 * @typedef {() => () => void} KeepAwake
 */

/**
 * Hears of errors thrown in a handler, timer or frame, which would otherwise close a phone's app, until the returned
 * function is called. A browser outlives them and has no such port.
 * @typedef {(listener: (error: Error) => void) => () => void} OnUncaughtError
 */
export {};
