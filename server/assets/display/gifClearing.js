import {gifFrames} from '../../../src/core/media/inspect/pictures.js';

const TRANSPARENT_THEN_CLEARED = Buffer.from('21f90409000000002c', 'hex');
const ONE_TRANSPARENT_PIXEL = Buffer.from('800000000000000202440100', 'hex');

const hides = (next, {left, top, width, height}) =>
    !next.hasAlpha && next.left <= left && next.top <= top && next.left + next.width >= left + width && next.top + next.height >= top + height;

/**
 * Where a GIF says to clear a frame away, browsers leave transparency. sharp's decoder does so only after a frame that
 * has some, and otherwise paints the background colour. So such frames get an empty, transparent one after them.
 * @returns {{bytes: Buffer, pages: number[]}} the new GIF, and where in it the real frames are
 */
export function clearLikeBrowsers(gif) {
    const frames = gifFrames(gif);
    const parts = [];
    const pages = [];
    frames.forEach((frame, index) => {
        pages.push(parts.length);
        parts.push(gif.subarray(frames[index - 1]?.end, frame.end));
        const next = frames[index + 1];
        // One at the end also makes the decoder keep transparency where no frame has drawn yet.
        if (!frame.hasAlpha && (!next || (frame.isCleared && !hides(next, frame)))) {
            parts.push(Buffer.concat([TRANSPARENT_THEN_CLEARED, gif.subarray(frame.start + 1, frame.start + 9), ONE_TRANSPARENT_PIXEL]));
        }
    });
    return {bytes: Buffer.concat([...parts, Buffer.from(';')]), pages};
}
