import {AppError} from '../../errors.js';
import {LIMITS, MB} from '../../limits.js';
import {shorten} from '../format.js';
import {CHART_LIMITS} from '../schema.js';
import {filledIn, findHeader, reachOf} from './findHeader.js';
import {isMissing, readNumber} from './numbers.js';
import {quote, readColumns} from './readColumns.js';
import {splitRows, tooManyRows} from './splitRows.js';

const TOTAL = /^((grand |sub ?)?totals?|sum|totale|totaal|summe|gesamt|suma|somme|итого|合計|合计):?$/i;
const FOOTNOTE = /^([*#©]|(sources?|notes?)\b)/i;

/** Refuses a table by its size alone, before it is read. */
export function checkTableSize(size) {
    if (size > CHART_LIMITS.bytes) {
        throw new AppError('limit', `Limit reached: a table can be ${CHART_LIMITS.bytes / MB} MB. Leave out rows or columns and try again.`);
    }
}

const notText = () => new AppError('invalid', 'That isn’t a table in UTF-8 text. Save the sheet as “CSV UTF-8”, or copy its cells and paste them.');

/** The text of a CSV or TSV file. */
export function decodeTable(bytes) {
    checkTableSize(bytes.length);
    try {
        return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
    } catch {
        throw notText();
    }
}

function withoutFootnotes(body, note) {
    const isProse = (row) => FOOTNOTE.test(filledIn(row)[0]) || (filledIn(row).length === 1 && (row.afterGap || row.cells.length < body[0].cells.length));
    let end = body.length;
    for (let at = end - 1; at > 0 && !body[at].cells.some(readNumber); at--) {
        end = isProse(body[at]) ? at : end;
    }
    if (end < body.length) {
        note(`Left out the text under the table, from row ${body[end].number}: ${quote(filledIn(body[end])[0])}.`);
    }
    return body.slice(0, end);
}

function dataRows(body, names, note) {
    const header = names?.join();
    return withoutFootnotes(body, note).filter((row, index) => {
        const label = row.cells.find(Boolean);
        // A total would dwarf the values that it adds up. As the first row it is a value like any other.
        if (index > 0 && TOTAL.test(label)) {
            note(`Left out row ${row.number}, ${quote(label)}.`);
            return false;
        }
        const saysNothing = !row.cells[0] && row.cells.every(isMissing);
        const repeatsHeader = row.cells[0] === names?.[0] && row.cells.join() === header;
        return !saysNothing && !repeatsHeader;
    });
}

function checkWidths(rows, names, note) {
    const width = (names ?? rows[0].cells).length;
    const long = rows.find((row) => row.cells.length > width && reachOf(row) > width);
    if (long) {
        const fix = 'If a cell holds a comma, put it in "quotation marks", or separate the cells with semicolons.';
        throw new AppError('invalid', `Row ${long.number} has ${reachOf(long)} cells, but the ${names ? 'header' : 'first row'} has ${width}. ${fix}`);
    }
    const reach = reachOf({cells: names ?? rows[0].cells});
    const short = rows.filter((row) => row.cells.length < reach);
    if (short.length > 0) {
        const which = short.length > 1 ? `${short.length} rows, from row ${short[0].number}, end` : `Row ${short[0].number} ends`;
        note(`${which} early. The last cells count as missing.`);
    }
}

function nameColumns(rows, names) {
    const keys = (names ?? rows[0].cells).map((_, key) => key).filter((key) => rows.some(({cells}) => cells[key]));
    if (keys.length > CHART_LIMITS.columns) {
        throw new AppError('limit', `Limit reached: a table holds ${CHART_LIMITS.columns} columns, and this one has ${keys.length}.`);
    }
    const taken = new Set();
    return keys.map((key, index) => {
        const wanted = shorten(names?.[key] || `Column ${index + 1}`, LIMITS.titleLength);
        let name = wanted;
        for (let number = 2; taken.has(name); number++) {
            name = `${wanted} ${number}`;
        }
        taken.add(name);
        return {key, name};
    });
}

/**
 * Reads pasted cells or the text of a CSV or TSV file.
 *
 * Where the text can be read in two ways it throws an AppError of code 'ambiguous', whose message is a question, with a
 * `key` and `options` (`{value, label}`). Call it again with the chosen value under that key in `answers`.
 *
 * @returns {{columns: object[], rows: Array[], title: string, notes: string[]}} `notes` say what was left out or changed
 */
export function readTable(text, answers = {}) {
    checkTableSize(text.length);
    if (text.includes('\0')) {
        throw notText();
    }
    const notes = [];
    const note = (words) => notes.push(words);
    const ask = (key, question, options) => {
        if (answers[key] === undefined) {
            throw new AppError('ambiguous', question, {key, options});
        }
        return answers[key];
    };

    const all = splitRows(text);
    if (all.length === 0) {
        throw new AppError('invalid', 'The table is empty.');
    }
    const {above, names, body} = findHeader(all, ask);
    if (above.length > 1) {
        note(`The table starts at row ${all[above.length].number}. The text above it was left out.`);
    }
    const rows = dataRows(body, names, note);
    if (rows.length === 0) {
        throw new AppError('invalid', 'The table has column names but no rows under them.');
    }
    if (rows.length > CHART_LIMITS.rows) {
        throw tooManyRows();
    }
    checkWidths(rows, names, note);
    const table = readColumns(nameColumns(rows, names), rows, {ask, note});
    if (!table.columns.some(({type}) => type === 'number')) {
        const fix = table.columns.length === 1 ? ' Separate the cells with commas, semicolons or tabs.' : '';
        throw new AppError('invalid', `A chart needs a column of numbers, and this table has none.${fix}`);
    }
    const title = above.map((row) => filledIn(row).join(', ')).find((line) => !FOOTNOTE.test(line)) ?? '';
    return {...table, title: shorten(title, LIMITS.titleLength), notes};
}
