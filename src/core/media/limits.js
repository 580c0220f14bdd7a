import {LIMITS, MB} from '../limits.js';
import {formatBytes, formatCount} from '../numbers.js';
import {tooLarge} from './refusals.js';

const MEGAPIXEL = 1000000;

/** What a file may decode to. Each is well above what people really bring. */
export const DECODED_LIMITS = {
    pixels: 128 * MEGAPIXEL,
    frames: 2000,
    animationPixels: 1000 * MEGAPIXEL,
    triangles: 3000000,
    nodes: 20000,
    geometryBytes: 400 * MB,
    texturePixels: 1000 * MEGAPIXEL,
    videoSide: 8192,
};

/** The sizes of display copies, in pixels. */
export const DISPLAY = {side: 2048, posterSide: 1024, sheetWidth: 4096, sheetHeight: 2048};

/** A poster is taken a little way in, because many videos fade in from black. A phone may not know the duration yet. */
export const posterSeconds = (duration) => (duration > 0 ? Math.min(2, duration * 0.8) : 0.3);

const picture = (mime) => ({mime, noun: 'picture', maxBytes: LIMITS.imageBytes});

export const ASSET_TYPES = {
    png: picture('image/png'),
    jpg: picture('image/jpeg'),
    gif: picture('image/gif'),
    webp: picture('image/webp'),
    glb: {mime: 'model/gltf-binary', noun: 'model', maxBytes: LIMITS.modelBytes},
    mp4: {mime: 'video/mp4', noun: 'video', maxBytes: LIMITS.videoBytes},
};

export const WHAT_IS_ACCEPTED =
    `The limit is ${formatBytes(LIMITS.imageBytes)} for a picture, ${formatBytes(LIMITS.modelBytes)} for a model ` +
    `and ${formatBytes(LIMITS.videoBytes)} for a video.`;

export const formatMegapixels = (pixels) => `${formatCount(Math.ceil(pixels / MEGAPIXEL))} megapixels`;

/** Refuses an amount past its limit, as in "This model is 61 MB. The limit is 50 MB." */
export function checkLimit(opening, amount, limit, format) {
    if (amount > limit) {
        const shown = format(amount) === format(limit) ? `just over ${format(limit)}` : format(amount);
        throw tooLarge(`${opening} ${shown}. The limit is ${format(limit)}.`);
    }
}

/** The size that fits inside a square of `side`, never larger than it was. */
export function fitInside({width, height}, side) {
    const scale = Math.min(1, side / Math.max(width, height));
    return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}
