import {toByteArray} from 'base64-js';
import {layOutSheet} from '../../../src/core/media/frames.js';
import {inspectBytes} from '../../../src/core/media/inspect/index.js';
import {factorProjection} from '../../../src/core/media/panelTransform.js';

const ONE_PIXEL_GIF = toByteArray('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAkQBADs=');

export async function run() {
    const files = [ONE_PIXEL_GIF, ONE_PIXEL_GIF.subarray(0, 30), ONE_PIXEL_GIF.subarray(3)];
    return {
        inspected: await Promise.all(files.map((bytes) => inspectBytes(bytes).catch(({reason}) => reason))),
        sheet: layOutSheet({width: 480, height: 270, frames: 150}),
        pose: factorProjection([2.1, 0.3, 40, -0.2, 1.8, -90, 0.002, -0.001, 4]),
    };
}
