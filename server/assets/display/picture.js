import sharp from 'sharp';
import {layOutSheet} from '../../../src/core/media/frames.js';
import {DECODED_LIMITS, DISPLAY} from '../../../src/core/media/limits.js';

const RGBA = 4;
const LOSSLESS_PIXELS = 1024 * 1024;

// Browsers show a picture whose decoder only warned, so we do too.
const STILL = {autoOrient: true, failOn: 'error', limitInputPixels: DECODED_LIMITS.pixels};
const ANIMATED = {animated: true, failOn: 'error', limitInputPixels: DECODED_LIMITS.animationPixels};

// Each file is read once, and the cache would hold deleted ones open.
sharp.cache(false);

export const encodeAs = (type, image) => (type === 'png' ? image.png({adaptiveFiltering: true}) : image.jpeg({quality: 90, chromaSubsampling: '4:4:4'}));

export const fitDisplay = (image) => image.resize(DISPLAY.side, DISPLAY.side, {fit: 'inside', withoutEnlargement: true});

export async function pixelsOf(image) {
    const {data, info} = await image.toColourspace('srgb').ensureAlpha().raw().toBuffer({resolveWithObject: true});
    return {data, width: info.width, height: info.height};
}

/** A picture made of nothing but these RGBA pixels, with an alpha channel only if they use it. */
export function fromPixels({data, width, height}) {
    let hasAlpha = false;
    for (let at = 3; at < data.length && !hasAlpha; at += RGBA) {
        hasAlpha = data[at] < 255;
    }
    const image = sharp(data, {raw: {width, height, channels: RGBA}});
    return {image: hasAlpha ? image : image.removeAlpha(), hasAlpha};
}

async function write(originalType, pixels, target) {
    const {width, height} = pixels;
    const {image, hasAlpha} = fromPixels(pixels);
    const bestType = hasAlpha || width * height <= LOSSLESS_PIXELS ? 'png' : 'jpg';
    const type = ['png', 'jpg'].includes(originalType) ? originalType : bestType;
    await encodeAs(type, image).toFile(target);
    return {type, width, height, hasAlpha};
}

async function sheetOf(source, {columns, rows, frameWidth, frameHeight}) {
    const strip = await pixelsOf(sharp(source, ANIMATED).resize(frameWidth, frameHeight, {fit: 'fill'}));
    const [width, height, lineBytes] = [columns * frameWidth, rows * frameHeight, frameWidth * RGBA];
    const data = Buffer.alloc(width * height * RGBA, 255);
    for (let line = 0; line < strip.height; line++) {
        const frame = Math.floor(line / frameHeight);
        const top = Math.floor(frame / columns) * frameHeight + (line % frameHeight);
        strip.data.copy(data, (top * columns + (frame % columns)) * lineBytes, line * lineBytes, (line + 1) * lineBytes);
    }
    return {data, width, height};
}

export async function writePictureCopy(type, source, target) {
    const {width, height, pages = 1, delay, loop} = await sharp(source, STILL).metadata();
    if (pages === 1 || type === 'png') {
        return write(type, await pixelsOf(fitDisplay(sharp(source, STILL))), target);
    }
    const layout = layOutSheet({width, height, frames: pages});
    const facts = await write(type, await sheetOf(source, layout), target);
    return {...facts, animation: {columns: layout.columns, rows: layout.rows, delays: delay, plays: loop}};
}

/** A GIF or WebP again, frames and all. sharp writes no metadata unless asked to. */
export async function writeWithoutMetadata(type, source, target) {
    const {pages = 1} = await sharp(source, STILL).metadata();
    const image = sharp(source, pages > 1 ? ANIMATED : STILL);
    await (type === 'gif' ? image.gif({effort: 1, dither: 0, keepDuplicateFrames: true}) : image.webp({effort: 1, quality: 92})).toFile(target);
}
