import {expect, tagAt, viewOf} from './bytes.js';

// Each reader walks its format's structure to the end without decoding it, which finds a cut-off file.

function readPng(bytes, view) {
    let hasAlpha = (bytes[25] & 4) > 0;
    for (let at = 8; tagAt(bytes, at + 4) !== 'IEND'; at += 12 + view.getUint32(at)) {
        hasAlpha ||= tagAt(bytes, at + 4) === 'tRNS';
    }
    return {width: view.getUint32(16), height: view.getUint32(20), hasAlpha, frames: 1};
}

const JPEG = {marker: 0xff, scan: 0xda, end: 0xd9};

const isFrameHeader = (marker) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

function readJpeg(bytes, view) {
    let size;
    let at = 2;
    while (view.getUint16(at) !== ((JPEG.marker << 8) | JPEG.scan)) {
        const isSegment = bytes[at] === JPEG.marker && bytes[at + 1] !== JPEG.marker;
        if (isSegment && isFrameHeader(bytes[at + 1])) {
            size = {width: view.getUint16(at + 7), height: view.getUint16(at + 5)};
        }
        at += isSegment ? 2 + view.getUint16(at + 2) : 1;
    }
    // Phones append more after the end marker, such as a motion photo's video.
    let end = bytes.length - 1;
    while (end > at && !(bytes[end] === JPEG.end && bytes[end - 1] === JPEG.marker)) {
        end--;
    }
    expect(end > at, 'an end marker');
    return {...size, hasAlpha: false, frames: 1};
}

const GIF = {extension: 0x21, control: 0xf9, image: 0x2c};

const paletteBytes = (flags) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/** Each frame's place in the picture, where it starts and ends in the file, and whether it `hasAlpha` and `isCleared` afterwards. */
export function gifFrames(bytes) {
    const view = viewOf(bytes);
    const frames = [];
    let at = 13 + paletteBytes(bytes[10]);
    let control = 0;
    while (bytes[at] === GIF.extension || bytes[at] === GIF.image) {
        const start = at;
        at += bytes[start] === GIF.image ? 11 + paletteBytes(bytes[start + 9]) : 2;
        while (view.getUint8(at) > 0) {
            at += bytes[at] + 1;
        }
        at += 1;
        if (bytes[start] === GIF.image) {
            const [left, top, width, height] = [1, 3, 5, 7].map((offset) => view.getUint16(start + offset, true));
            frames.push({left, top, width, height, start, end: at, hasAlpha: (control & 1) > 0, isCleared: ((control >> 2) & 7) === 2});
            control = 0;
        } else if (bytes[start + 1] === GIF.control) {
            control = bytes[start + 3];
        }
    }
    return frames;
}

function readGif(bytes, view) {
    const frames = gifFrames(bytes);
    return {
        width: frames.reduce((most, {left, width}) => Math.max(most, left + width), view.getUint16(6, true)),
        height: frames.reduce((most, {top, height}) => Math.max(most, top + height), view.getUint16(8, true)),
        hasAlpha: frames.some(({hasAlpha}) => hasAlpha),
        frames: frames.length,
    };
}

const WEBP_HEADERS = {
    VP8X: (view) => ({width: 1 + (view.getUint32(23, true) >>> 8), height: 1 + (view.getUint32(26, true) >>> 8), hasAlpha: (view.getUint8(20) & 0x10) > 0}),
    'VP8 ': (view) => ({width: view.getUint16(26, true) & 0x3fff, height: view.getUint16(28, true) & 0x3fff, hasAlpha: false}),
    VP8L(view) {
        const bits = view.getUint32(21, true);
        return {width: 1 + (bits & 0x3fff), height: 1 + ((bits >> 14) & 0x3fff), hasAlpha: ((bits >> 28) & 1) > 0};
    },
};

function readWebp(bytes, view) {
    const end = 8 + view.getUint32(4, true);
    expect(end <= bytes.length, 'the length that the header gives');
    let frames = 0;
    for (let at = 12; at + 8 <= end; at += 8 + 2 * Math.ceil(view.getUint32(at + 4, true) / 2)) {
        frames += tagAt(bytes, at) === 'ANMF' ? 1 : 0;
    }
    return {...WEBP_HEADERS[tagAt(bytes, 12)](view), frames: Math.max(1, frames)};
}

const READERS_BY_FIRST_BYTE = {0x89: readPng, 0xff: readJpeg, 0x47: readGif, 0x52: readWebp};

/** `{width, height, hasAlpha, frames}` of a PNG, JPEG, GIF or WebP as stored, before any EXIF turn. Throws if it is none, or not whole. */
export function readPicture(bytes) {
    const facts = READERS_BY_FIRST_BYTE[bytes[0]]?.(bytes, viewOf(bytes));
    expect(facts?.width > 0 && facts.height > 0 && facts.frames > 0, 'a picture');
    return facts;
}
