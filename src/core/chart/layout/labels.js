import {NO_VALUE, formatShort, shorten} from '../format.js';
import {FLOOR, LINE, PLOT_WIDTH, TEXT} from './sizes.js';

const SMALLEST = TEXT * 0.8;
const GAP = TEXT * 0.45;
const MOST_EMS = 7.5;
const FEWEST_EMS = 2.8;
const MOST_LINES = 3;
const MOST_MEASURED = 200;

// Words on the plate lean back like place cards, to be read both from the front and from above.
const LEAN = 0.8;
const PLATE_LINE = TEXT * 2.4;

export const label = (text, at, more) => ({text, at, size: TEXT, align: 'left', ink: 'ink', ...more});

export const plateLabel = (text, x, z, more) => label(text, [x, FLOOR + TEXT * 0.45, z], {lean: LEAN, ...more});

/** Cuts text short, with an ellipsis, until it is no wider than `ems`. */
function fitText(text, ems, measure) {
    let fitted = text;
    for (let length = Math.min(text.length - 1, Math.ceil(ems * 4)); length > 1 && measure(fitted) > ems; length--) {
        fitted = shorten(text, length);
    }
    return fitted;
}

/** The labels along the plate's front. Crowded ones take turns on up to three lines, then are cut short, and past that only every nth shows. */
export function acrossLabels({ticks, ordered, name}, front, measure) {
    const room = ticks.length > 1 ? Math.abs(ticks[ticks.length - 1].at - ticks[0].at) / (ticks.length - 1) : PLOT_WIDTH;
    const stride = Math.ceil(ticks.length / MOST_MEASURED);
    const whenAllShow = (MOST_LINES * room - GAP * 1.01) / SMALLEST;
    const allowed = Math.max(room / TEXT - 1, ordered || whenAllShow < FEWEST_EMS ? MOST_EMS : Math.min(MOST_EMS, whenAllShow));
    const widest = Math.min(allowed, Math.max(0, ...ticks.filter((_, index) => index % stride === 0).map(({text}) => measure(text))));
    const slots = Math.ceil((widest * SMALLEST + GAP) / room);
    const lineCount = ordered ? 1 : Math.min(slots, MOST_LINES);
    const every = Math.ceil(slots / lineCount);
    const size = Math.min(TEXT, (room * every * lineCount - GAP) / widest);
    const lineAt = (line) => front + (line + 0.55) * PLATE_LINE;
    const labels = ticks
        .filter((_, index) => index % every === 0)
        .map(({text, at}, index) => plateLabel(fitText(text, widest, measure), at, lineAt(index % lineCount), {size, align: 'center'}));
    // A thread leads from a label on a farther line to its mark.
    const threads = lineCount > 1 || every > 1 ? labels.map(({at: [x, , z]}) => ({from: [x, FLOOR, front], to: [x, FLOOR, z - TEXT * 0.5], ink: 'rule'})) : [];
    if (name) {
        labels.push(plateLabel(fitText(name, PLOT_WIDTH / TEXT, measure), 0, lineAt(lineCount), {align: 'center', ink: 'muted'}));
    }
    return {labels, rules: threads, front: lineAt(lineCount - (name ? 0 : 1)) + TEXT};
}

/** Figures over a row of marks, if all of them have room. Over a bar that hangs down, the figure stands on zero. */
export function figureLabels(marks, least, measure) {
    if (marks.length > PLOT_WIDTH / TEXT) {
        return [];
    }
    const shown = marks.filter(({value}) => value !== null).sort((a, b) => a.x - b.x);
    const texts = shown.map(({value}) => formatShort(value, {digits: 3}));
    const fits = shown.slice(1).map(({x}, index) => (x - shown[index].x) / ((measure(texts[index]) + measure(texts[index + 1])) / 2 + 0.5));
    const size = Math.min(TEXT, ...fits);
    return size < SMALLEST * 0.9
        ? []
        : shown.map(({x, y, z}, index) => label(texts[index], [x, Math.max(y, least) + TEXT * 1.3, z], {size, align: 'center', backed: true}));
}

function titleLines(title, ems, measure) {
    const words = title.split(' ');
    let count = words.length;
    while (count > 1 && measure(words.slice(0, count).join(' ')) > ems) {
        count -= 1;
    }
    return [words.slice(0, count), words.slice(count)].map((line) => fitText(line.join(' '), ems, measure)).filter(Boolean);
}

function legendLines(entries, width, measure) {
    const lines = [];
    let x = Infinity;
    for (const entry of entries) {
        const text = fitText(entry.name, (entries.length > 2 ? width / 2 : width) / TEXT - 2, measure);
        const span = (measure(text) + 1.1) * TEXT;
        if (x + span > width) {
            lines.push([]);
            x = 0;
        }
        lines[lines.length - 1].push({...entry, text, x});
        x += span + TEXT * 0.9;
    }
    return lines;
}

/** The title, any remarks and the legend, stacked upwards from `bottom` on the board. */
export function headingLabels({title, remarks, series, anyMissing}, {left, width, bottom, z}, measure) {
    const entries = [...series.map(({name, color}) => ({name, color})), ...(anyMissing ? [{name: NO_VALUE, ring: true}] : [])];
    const labels = [];
    const swatches = [];
    let y = bottom;
    for (const line of legendLines(entries, width, measure).reverse()) {
        for (const {text, x, color, ring} of line) {
            swatches.push({at: [left + x + TEXT * 0.4, y + LINE / 2, z], size: TEXT * 0.8, color, ring});
            labels.push(label(text, [left + x + TEXT * 1.1, y + LINE / 2, z]));
        }
        y += LINE;
    }
    for (const remark of [...remarks].reverse()) {
        labels.push(label(fitText(remark, width / TEXT, measure), [left, y + LINE / 2, z], {ink: 'muted'}));
        y += LINE;
    }
    const size = TEXT * 1.3;
    for (const line of titleLines(title, width / size, measure).reverse()) {
        labels.push(label(line, [left, y + size * 0.75, z], {size}));
        y += size * 1.35;
    }
    return {labels, swatches, top: y};
}
