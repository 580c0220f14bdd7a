/**
 * Which way the device points.
 *
 * @typedef {object} Attitude
 * @property {number[]} rotation The quaternion from the device's axes to a world whose z is up. Its heading is arbitrary, and may differ in each `watch`.
 * @property {0|90|180|270} screenAngle How far the device is turned counter-clockwise for the layout that it shows.
 *
 * @typedef {object} Motion
 * @property {() => Promise<boolean>} isAvailable
 * @property {(listener: (attitude: Attitude) => void) => () => void} watch The sensors run until the returned function is called.
 */
