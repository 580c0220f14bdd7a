import {MB} from '../../limits.js';
import {formatCount} from '../../numbers.js';
import {DECODED_LIMITS, checkLimit} from '../limits.js';
import {unsupported} from '../refusals.js';
import {expect, tagAt, viewOf} from './bytes.js';

const CODECS = {avc1: 'h264', avc3: 'h264', hvc1: 'hevc', hev1: 'hevc', vp09: 'vp9', av01: 'av1'};
const LONGEST_HEADER = 16;
const INDEX_BYTES = 32 * MB;
const MOST_BOXES = 50000;

function readHeader(bytes, at, room) {
    const view = viewOf(bytes);
    const isLong = view.getUint32(at) === 1;
    const length = isLong ? view.getUint32(at + 8) * 2 ** 32 + view.getUint32(at + 12) : view.getUint32(at) || room;
    const headerLength = isLong ? 16 : 8;
    return {tag: tagAt(bytes, at + 4), headerLength, length, isWhole: length >= headerLength && length <= room};
}

function boxesIn(bytes, tag) {
    const found = [];
    for (let at = 0; at + 8 <= bytes.length;) {
        const box = readHeader(bytes, at, bytes.length - at);
        if (!box.isWhole) {
            break;
        }
        if (box.tag === tag) {
            found.push(bytes.subarray(at + box.headerLength, at + box.length));
        }
        at += box.length;
    }
    return found;
}

const boxAt = (bytes, path) => path.split('/').reduce((parent, tag) => boxesIn(parent, tag)[0], bytes);

// Reads only the headers and the index, so a 200 MB file costs a few small reads.
async function readIndex(source) {
    let index;
    let hasMedia = false;
    for (let at = 0, count = 0; at + 8 <= source.size; count++) {
        expect(count < MOST_BOXES, 'fewer boxes');
        const box = readHeader(await source.read(at, LONGEST_HEADER), 0, source.size - at);
        if (!box.isWhole) {
            // Some cameras append data of their own that is no box.
            expect(!['moov', 'moof', 'mdat'].includes(box.tag), 'a whole box');
            break;
        }
        hasMedia ||= box.tag === 'mdat';
        if (box.tag === 'moov' && box.length <= INDEX_BYTES) {
            index ??= await source.read(at + box.headerLength, box.length - box.headerLength);
        }
        at += box.length;
    }
    expect(index && hasMedia, 'an index and media');
    return index;
}

function uprightSize(track, entry) {
    const [aspect] = boxesIn(entry.subarray(86), 'pasp').map(viewOf);
    const stretch = aspect?.getUint32(0) && aspect.getUint32(4) ? aspect.getUint32(0) / aspect.getUint32(4) : 1;
    const [width, height] = [Math.round(viewOf(entry).getUint16(32) * stretch), viewOf(entry).getUint16(34)];
    const header = boxAt(track, 'tkhd');
    const matrix = viewOf(header.subarray(header[0] === 1 ? 52 : 40));
    const isOnItsSide = Math.abs(matrix.getInt32(4)) > Math.abs(matrix.getInt32(0));
    return isOnItsSide ? {width: height, height: width} : {width, height};
}

/** `{width, height, codec, hasSound}` of an MP4 or QuickTime file, as it is shown. */
export async function inspectVideo(source) {
    const tracks = boxesIn(await readIndex(source), 'trak');
    const trackOf = (handler) => tracks.find((track) => tagAt(boxAt(track, 'mdia/hdlr'), 8) === handler);
    const track = trackOf('vide');
    if (!track) {
        throw unsupported('This file has no video in it.');
    }
    const entry = boxAt(track, 'mdia/minf/stbl/stsd').subarray(8);
    const codec = CODECS[tagAt(entry, 4)];
    if (!codec) {
        throw unsupported("Phones can't play this video's format. Save it as an MP4 with H.264.");
    }
    const size = uprightSize(track, entry);
    expect(size.width > 0 && size.height > 0, 'a picture size');
    checkLimit("This video's longer side is", Math.max(size.width, size.height), DECODED_LIMITS.videoSide, (side) => `${formatCount(side)} pixels`);
    return {...size, codec, hasSound: Boolean(trackOf('soun'))};
}
