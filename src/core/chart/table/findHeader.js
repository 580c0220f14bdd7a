import {readDate} from './dates.js';
import {isMissing, readNumber} from './numbers.js';
import {quote} from './readColumns.js';

const SAMPLE_ROWS = 60;
const UNIT = /^([([].*[)\]]|[^A-Z]{0,8}|.{0,3}[%°$€£/].{0,4}|[A-Z]{1,3}|[a-z]+[A-Z][a-z]?|units?)$/;

export const filledIn = (row) => row.cells.filter(Boolean);

/** How far a row reaches: the place after its last filled cell. */
export const reachOf = (row) => row.cells.reduce((reach, cell, index) => (cell ? index + 1 : reach), 0);

const hasValue = (row) => row.cells.some((cell) => readNumber(cell) || readDate(cell));
const isYear = (cell) => /^(1[6-9]|2[01])\d\d$/.test(cell);
const median = (numbers) => numbers.sort((a, b) => a - b)[Math.floor(numbers.length / 2)];

/** The first row of the table proper, past any title and lines such as "Exported by, Ana". */
function findStart(rows) {
    const sample = rows.slice(0, SAMPLE_ROWS);
    const data = sample.some(hasValue) ? sample.filter(hasValue) : sample;
    const reach = median(data.map(reachOf));
    const width = median(data.map((row) => filledIn(row).length));
    if (sample.every((row) => filledIn(row).length === 1)) {
        return Math.max(0, sample.findIndex(hasValue) - 1);
    }
    const spans = (row) => reachOf(row) >= reach && (filledIn(row).length > 1 || (!row.cells[0] && width <= 2));
    const names = (row) => filledIn(row).length > 1 && !hasValue(row);
    const afterNotes = sample.findIndex(
        (row, at) =>
            row.afterGap &&
            spans(row) &&
            names(row) &&
            !filledIn(row).some(isMissing) &&
            sample.slice(0, at).every((above) => filledIn(above).length <= 2) &&
            sample.slice(at).filter(hasValue).length > sample.slice(0, at).filter(hasValue).length,
    );
    const start = afterNotes >= 0 ? afterNotes : Math.max(0, sample.findIndex(spans));
    let top = start;
    while (top > 0 && !sample[top].afterGap && filledIn(sample[top - 1]).length > 1) {
        top -= 1;
    }
    // A header is shorter than its rows when their decimal commas have split them.
    if (hasValue(sample[start]) && sample[start].cells.filter(isYear).length < 2 && names(sample[top])) {
        return top;
    }
    // A row of group names starts further in than the names under it, where a title starts level with them.
    const indentOf = (row) => row.cells.findIndex(Boolean);
    return start > 0 && !sample[start].afterGap && names(sample[start]) && indentOf(sample[start - 1]) > indentOf(sample[start]) ? start - 1 : start;
}

const askIfNames = (row, ask) =>
    ask(`names:${row.number}`, `Does row ${row.number} (${quote(filledIn(row).join(', '))}) name the columns?`, [
        {value: true, label: 'Yes, they are names'},
        {value: false, label: 'No, it is data'},
    ]);

function isHeader(row, below, ask) {
    const overNumbers = row.cells
        .map((cell, at) => ({cell, under: below.map(({cells}) => cells[at] ?? '').filter(readNumber)}))
        .filter(({under}) => under.length > 0);
    const isName = ({cell}) => !isMissing(cell) && !readNumber(cell);
    if (overNumbers.length === 0 ? !hasValue(row) : overNumbers.some(isName)) {
        return true;
    }
    if (overNumbers.length > 1 && overNumbers.every(({cell, under}) => isYear(cell) && !under.some(isYear))) {
        return true;
    }
    return askIfNames(row, ask);
}

function continuesHeader([row, next], ask) {
    const words = next && !hasValue(row) ? row.cells.filter((cell, at) => !isMissing(cell) && readNumber(next.cells[at] ?? '')) : [];
    if (words.length !== 1) {
        return words.length > 1;
    }
    // One word beside a label may as well be a slip in the first row of data.
    return !row.cells[0] || /^[([]/.test(words[0]) || (!/\d/.test(words[0]) && askIfNames(row, ask));
}

/** Joins a header of two rows: names over their units, or groups over their names. */
function joinNames(upper, lower) {
    const areUnits = lower.cells.every((cell, at) => UNIT.test(cell) && (!cell || upper.cells[at]));
    let group = '';
    return Array.from({length: Math.max(upper.cells.length, lower.cells.length)}, (_, at) => {
        const [above = '', below = ''] = [upper.cells[at], lower.cells[at]];
        group = above || group;
        if (isMissing(below) || above.endsWith(`(${below})`)) {
            return above;
        }
        return areUnits ? `${above} (${below.replace(/^[([]|[)\]]$/g, '')})` : `${group} ${below}`.trim();
    });
}

/** Splits rows into those `above` the table, its column `names` (null without a header) and its `body`. */
export function findHeader(rows, ask) {
    const start = findStart(rows);
    const above = rows.slice(0, start);
    const [first, ...rest] = rows.slice(start);
    const below = rest.slice(0, SAMPLE_ROWS);
    if (!isHeader(first, below, ask)) {
        return {above, names: null, body: [first, ...rest]};
    }
    return continuesHeader(rest, ask) ? {above, names: joinNames(first, rest[0]), body: rest.slice(1)} : {above, names: first.cells, body: rest};
}
