import {DISPLAY} from './limits.js';

/** The grid that shows an animation's frames largest on one sheet, never larger than they were. */
export function layOutSheet({width, height, frames}) {
    let best = {scale: 0};
    for (let columns = 1; columns <= frames; columns++) {
        const rows = Math.ceil(frames / columns);
        const scale = Math.min(1, Math.floor(DISPLAY.sheetWidth / columns) / width, Math.floor(DISPLAY.sheetHeight / rows) / height);
        if (scale > best.scale || (scale === best.scale && columns * rows < best.columns * best.rows)) {
            best = {scale, columns, rows};
        }
    }
    const scaled = (side) => Math.max(1, Math.round(side * best.scale));
    return {columns: best.columns, rows: best.rows, frameWidth: scaled(width), frameHeight: scaled(height)};
}

// Browsers show a frame of 10 ms or less for 100 ms, and GIFs are made to look right in browsers.
const shownFor = (delay) => (delay <= 10 ? 100 : delay);

/** Returns the function from milliseconds since the start to `{frame, isOver}`. A finished animation rests on its last frame. */
export function createFrameClock({delays, plays}) {
    let length = 0;
    const ends = delays.map((delay) => (length += shownFor(delay)));
    return (time) => {
        const isOver = plays > 0 && time >= plays * length;
        return {frame: isOver ? ends.length - 1 : ends.findIndex((end) => time % length < end), isOver};
    };
}
