import {fileTypeFromBuffer, reasonableDetectionSizeInBytes} from 'file-type/core';
import {AppError} from '../../errors.js';
import {formatBytes, formatCount} from '../../numbers.js';
import {ASSET_TYPES, DECODED_LIMITS, checkLimit, formatMegapixels} from '../limits.js';
import {damaged, unsupported} from '../refusals.js';
import {bytesSource} from '../sources.js';
import {inspectModel} from './model.js';
import {readPicture} from './pictures.js';
import {inspectVideo} from './video.js';

const SAME_FAMILY = {apng: 'png', mov: 'mp4', m4v: 'mp4'};

const NEAREST_TYPES = {image: 'PNG or JPG', video: 'MP4', model: 'GLB'};

function adviceFor(found) {
    const nearest = NEAREST_TYPES[found?.mime.split('/')[0]];
    return nearest
        ? `This file's type is ${found.ext.toUpperCase()}. Save it as ${nearest}.`
        : 'This file is of another type. Use PNG, JPG, GIF, WebP, GLB or MP4.';
}

async function typeOf(source) {
    if (source.size === 0) {
        throw unsupported('This file is empty.');
    }
    const found = await fileTypeFromBuffer(await source.read(0, reasonableDetectionSizeInBytes)).catch(() => undefined);
    const type = SAME_FAMILY[found?.ext] ?? found?.ext;
    if (!ASSET_TYPES[type]) {
        throw unsupported(adviceFor(found));
    }
    return type;
}

function inspectPicture(bytes) {
    const facts = readPicture(bytes);
    const pixels = facts.width * facts.height;
    checkLimit('This picture has', pixels, DECODED_LIMITS.pixels, formatMegapixels);
    checkLimit('This animation has', facts.frames, DECODED_LIMITS.frames, (count) => `${formatCount(count)} frames`);
    checkLimit("This animation's frames add up to", pixels * facts.frames, DECODED_LIMITS.animationPixels, formatMegapixels);
    return {kind: facts.frames > 1 ? 'gif' : 'image', ...facts};
}

async function inspectContent(type, source) {
    if (type === 'mp4') {
        return {kind: 'video', ...(await inspectVideo(source))};
    }
    const bytes = await source.read(0, source.size);
    return type === 'glb' ? {kind: 'model', ...inspectModel(bytes)} : inspectPicture(bytes);
}

/**
 * Finds out what a file is from its content, on the phone and on the server alike, or refuses it.
 * @param {import('../sources.js').Source} source
 * @returns {Promise<{type: string, kind: string}>} the asset's type, the kind of object that shows it, and that kind's facts
 */
export async function inspectAsset(source) {
    const type = await typeOf(source);
    const {noun, maxBytes} = ASSET_TYPES[type];
    checkLimit(`This ${noun} is`, source.size, maxBytes, formatBytes);
    try {
        return {type, ...(await inspectContent(type, source))};
    } catch (error) {
        throw error instanceof AppError ? error : damaged(noun);
    }
}

export const inspectBytes = (bytes) => inspectAsset(bytesSource(bytes));
