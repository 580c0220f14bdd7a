/**
 * Turns what was drawn into a three.js render target into a picture file.
 * @typedef {object} Snapshots
 * @property {(drawn: {renderer: object, target: object, width: number, height: number}) => Promise<Uint8Array>} toJpeg
 *   Scales the target down to that size. Rejects when it can't be read or stored.
 */
export {};
