import sharp from 'sharp';
import {times} from '../patterns.js';
import {join} from './svg.js';

const SIDE = 240;
const FRAMES = 18;
const FRAME_MS = 70;

/** A looping, see-through GIF of a drawing that reaches 50 each way from its origin. */
export async function toGif(draw) {
    const frames = times(
        FRAMES,
        (frame) => `<svg y="${frame * SIDE}" width="${SIDE}" height="${SIDE}" viewBox="-50 -50 100 100">${join(draw(frame / FRAMES))}</svg>`,
    );
    const strip = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE * FRAMES}">${join(frames)}</svg>`;
    const pixels = await sharp(Buffer.from(strip)).raw().toBuffer();
    return sharp(pixels, {raw: {width: SIDE, height: SIDE * FRAMES, channels: 4, pageHeight: SIDE}})
        .gif({delay: Array(FRAMES).fill(FRAME_MS), loop: 0, colours: 32, dither: 0, effort: 1})
        .toBuffer();
}
