import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {layOutSheet} from '../../../src/core/media/frames.js';
import {DECODED_LIMITS, DISPLAY} from '../../../src/core/media/limits.js';
import {clearLikeBrowsers} from './gifClearing.js';

const RGBA = 4;
const LOSSLESS_PIXELS = 1024 * 1024;

// Browsers show a picture whose decoder only warned, so we do too.
const STILL = {autoOrient: true, failOn: 'error', limitInputPixels: DECODED_LIMITS.pixels};
const ANIMATED = {animated: true, failOn: 'error', limitInputPixels: 2 * DECODED_LIMITS.animationPixels};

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

async function sheetOf({bytes, pages}, {columns, rows, frameWidth, frameHeight}) {
    const strip = await pixelsOf(sharp(bytes, ANIMATED).resize(frameWidth, frameHeight, {fit: 'fill'}));
    const [width, height, lineBytes] = [columns * frameWidth, rows * frameHeight, frameWidth * RGBA];
    const data = Buffer.alloc(width * height * RGBA, 255);
    pages.forEach((page, frame) => {
        for (let line = 0; line < frameHeight; line++) {
            const from = (page * frameHeight + line) * lineBytes;
            const top = Math.floor(frame / columns) * frameHeight + line;
            strip.data.copy(data, (top * columns + (frame % columns)) * lineBytes, from, from + lineBytes);
        }
    });
    return {data, width, height};
}

// Without a profile sharp would assume a printing press's inks, and come out duller than browsers do.
async function pixelsOfPlainInks(image) {
    const {data, info} = await image.pipelineColourspace('cmyk').toColourspace('cmyk').raw().toBuffer({resolveWithObject: true});
    for (let at = 0; at < data.length; at++) {
        const black = at | 3;
        data[at] = at === black ? 255 : ((255 - data[at]) * (255 - data[black])) / 255;
    }
    return {data, width: info.width, height: info.height};
}

export async function writePictureCopy(type, source, target) {
    const {width, height, pages = 1, delay, loop, space, hasProfile} = await sharp(source, STILL).metadata();
    if (pages === 1 || type === 'png') {
        const decode = space === 'cmyk' && !hasProfile ? pixelsOfPlainInks : pixelsOf;
        return write(type, await decode(fitDisplay(sharp(source, STILL))), target);
    }
    const layout = layOutSheet({width, height, frames: pages});
    const bytes = await readFile(source);
    const frames = type === 'gif' ? clearLikeBrowsers(bytes) : {bytes, pages: [...Array(pages).keys()]};
    const facts = await write(type, await sheetOf(frames, layout), target);
    return {...facts, animation: {columns: layout.columns, rows: layout.rows, delays: delay, plays: loop}};
}

/** A GIF or WebP again, frames and all. sharp writes no metadata unless asked to. */
export async function writeWithoutMetadata(type, source, target) {
    const {pages = 1} = await sharp(source, STILL).metadata();
    const image = sharp(source, pages > 1 ? ANIMATED : STILL);
    await (type === 'gif' ? image.gif({effort: 1, dither: 0, keepDuplicateFrames: true}) : image.webp({effort: 1, quality: 92})).toFile(target);
}
