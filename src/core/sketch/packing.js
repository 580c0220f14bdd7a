import base64 from 'base64-js';
import {createBitReader, createBitWriter, orderFor} from './bits.js';

/**
 * A stroke's line, in its sketch's own space, as flat lists. docs/strokes.md describes the packed form.
 * @typedef {object} Path
 * @property {number[]} positions x, y and z of each point, in metres
 * @property {number[]} widths each point's share of the stroke's size, from 0 to 1
 * @property {number[]} normals x, y and z of the way that a flat brush faces at each point, or zeros for "any way"
 */

const VERSION = 1;
const CONSTANT = 31;

export const STEPS_PER_METRE = 10000;

const channelsOf = (list, stride, steps, momentum) => Array.from({length: stride}, (_, offset) => ({list, stride, offset, steps, momentum}));

// A hand keeps its speed from one point to the next, so positions are predicted with momentum.
const CHANNELS = [...channelsOf('positions', 3, STEPS_PER_METRE, 1), ...channelsOf('widths', 1, 100, 0), ...channelsOf('normals', 3, 100, 0)];

export const emptyPath = () => ({positions: [], widths: [], normals: []});

/** @param {Path} path */
export function packPath(path) {
    const count = path.widths.length;
    const writer = createBitWriter();
    writer.write(VERSION, 8);
    writer.write(count, 16);
    for (const {list, stride, offset, steps, momentum} of CHANNELS) {
        const values = path[list];
        const first = Math.round(values[offset] * steps);
        const misses = [];
        let last = first;
        let speed = 0;
        for (let index = 1; index < count; index++) {
            const value = Math.round(values[index * stride + offset] * steps);
            misses.push(value - last - speed);
            speed = (value - last) * momentum;
            last = value;
        }
        const order = misses.some(Boolean) ? orderFor(misses) : CONSTANT;
        writer.write(order, 5);
        writer.writeSigned(first, 0);
        if (order !== CONSTANT) {
            misses.forEach((miss) => writer.writeSigned(miss, order));
        }
    }
    return base64.fromByteArray(writer.bytes());
}

/** How many points a packed path holds, without unpacking it. */
export function packedPointCount(packed) {
    const [version, high, low] = base64.toByteArray(packed.slice(0, 4).padEnd(4, 'A'));
    return version === VERSION ? (high << 8) | low : 0;
}

/**
 * Throws unless the text is exactly one packed path.
 * @returns {Path}
 */
export function unpackPath(packed) {
    const {read, readSigned, bitsLeft} = createBitReader(base64.toByteArray(packed));
    if (read(8) !== VERSION) {
        throw new RangeError('Unknown packing');
    }
    const count = read(16);
    const path = {positions: new Array(3 * count), widths: new Array(count), normals: new Array(3 * count)};
    for (const {list, stride, offset, steps, momentum} of CHANNELS) {
        const values = path[list];
        const order = read(5);
        let value = readSigned(0);
        for (let at = offset, end = values.length, speed = 0; at < end; at += stride) {
            if (order !== CONSTANT && at !== offset) {
                speed = speed * momentum + readSigned(order);
                value += speed;
            }
            values[at] = value / steps;
        }
    }
    if (bitsLeft() >= 8) {
        throw new RangeError('Bytes are left over');
    }
    return path;
}
