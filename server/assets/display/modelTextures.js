import sharp from 'sharp';
import {tagAt} from '../../../src/core/media/inspect/bytes.js';
import {DECODED_LIMITS, DISPLAY} from '../../../src/core/media/limits.js';
import {decodeKtx2} from './ktx2.js';
import {encodeAs, fitDisplay, fromPixels, pixelsOf} from './picture.js';

const PNG_PIXEL_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const JPEG = {scan: 0xffda, firstNote: 0xffe0, colourModel: 0xffee, end: Buffer.from([0xff, 0xd9])};

function pngPixelParts(bytes) {
    const parts = [bytes.subarray(0, 8)];
    for (let at = 8, tag; tag !== 'IEND';) {
        const end = at + 12 + bytes.readUInt32BE(at);
        tag = tagAt(bytes, at + 4);
        parts.push(...(PNG_PIXEL_CHUNKS.includes(tag) ? [bytes.subarray(at, end)] : []));
        at = end;
    }
    return parts;
}

function jpegPixelParts(bytes) {
    const parts = [bytes.subarray(0, 2)];
    let at = 2;
    for (let marker; (marker = bytes.readUInt16BE(at)) !== JPEG.scan;) {
        const isSegment = marker > 0xff00 && marker < 0xffff;
        const end = at + (isSegment ? 2 + bytes.readUInt16BE(at + 2) : 1);
        parts.push(...(isSegment && (marker < JPEG.firstNote || marker === JPEG.colourModel) ? [bytes.subarray(at, end)] : []));
        at = end;
    }
    const end = bytes.indexOf(JPEG.end, at);
    return [...parts, bytes.subarray(at, end < 0 ? undefined : end), JPEG.end];
}

async function open(bytes) {
    if (tagAt(bytes, 1) === 'KTX ') {
        return fromPixels(await decodeKtx2(bytes)).image;
    }
    // glTF says to ignore a texture's colour profile and orientation.
    const image = sharp(bytes, {ignoreIcc: true, failOn: 'error', limitInputPixels: DECODED_LIMITS.pixels});
    const {format} = await image.metadata();
    if (!['png', 'jpeg', 'webp', 'gif', 'heif'].includes(format)) {
        throw new Error(`A texture can't be ${format}`);
    }
    return image;
}

/**
 * A model's texture as a PNG or JPEG of at most the display size, without metadata: scans are textured with photos.
 * One that is small enough keeps its own compressed pixels, since encoding again would cost quality or size.
 */
export async function plainTexture(image) {
    const bytes = Buffer.from(image.buffer, image.byteOffset, image.byteLength);
    const opened = await open(bytes);
    const {format, width, height} = await opened.metadata();
    const pixelParts = {png: pngPixelParts, jpeg: jpegPixelParts}[format];
    if (pixelParts && Math.max(width, height) <= DISPLAY.side) {
        return {type: format === 'png' ? 'png' : 'jpg', bytes: Buffer.concat(pixelParts(bytes))};
    }
    const fitted = fromPixels(await pixelsOf(fitDisplay(opened)));
    const type = fitted.hasAlpha || format === 'png' ? 'png' : 'jpg';
    return {type, bytes: await encodeAs(type, fitted.image).toBuffer()};
}
