import {piecesOf} from './highlight.js';

// Each edit here gives `{text, caret}`.

export const INDENT = '  ';

const CLOSERS = {'(': ')', '[': ']', '{': '}'};

const straighten = (text) =>
    text
        .replace(/[‘’‚]/g, "'")
        .replace(/[“”„«»]/g, '"')
        .replace(/—/g, '--')
        .replace(/[–−]/g, '-')
        .replace(/…/g, '...')
        .replace(/\u00a0/g, ' ')
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\t/g, INDENT);

/** A text field has only one kind of line break. */
export const withPlainBreaks = (text) => text.replace(/\r\n?|[\u2028\u2029]/g, '\n');

/** What is pasted keeps its typography inside strings and comments. */
function straightenPasted(before, pasted) {
    let start = -before.length;
    const pieces = piecesOf(before + withPlainBreaks(pasted)).map(({text, kind}) => {
        const own = text.slice(Math.max(0, -start));
        start += text.length;
        return kind === 'plain' ? straighten(own) : own;
    });
    return pieces.join('');
}

const join = (before, after) => ({text: before + after, caret: before.length});

function breakLine(before, after) {
    const line = before.slice(before.lastIndexOf('\n') + 1);
    const [margin] = /^\s*/.exec(line);
    const closer = CLOSERS[line.trimEnd().slice(-1)];
    return join(`${before}\n${margin}${closer ? INDENT : ''}`, closer && after.startsWith(closer) ? `\n${margin}${after}` : after);
}

/** Splits `next` into what stayed and what came in. Where that is ambiguous, the change is taken to be at the caret. */
function changeBetween(previous, next, caret) {
    const shortest = Math.min(previous.length, next.length);
    let start = 0;
    let kept = 0;
    const latest = next.length > previous.length && next.endsWith(previous.slice(caret)) ? caret : shortest;
    while (start < Math.min(latest, shortest) && previous[start] === next[start]) {
        start++;
    }
    while (kept < shortest - start && previous[previous.length - 1 - kept] === next[next.length - 1 - kept]) {
        kept++;
    }
    return [next.slice(0, start), next.slice(start, next.length - kept), next.slice(next.length - kept)];
}

/** What the keyboard's change should have been: no typographic quotes or dashes, and a new line indented like the last. */
export function afterTyping(previous, next, caret) {
    const [before, added, after] = changeBetween(previous, next, caret);
    if (added === '\n') {
        return breakLine(before, after);
    }
    if (added === '}' && /^ {2,}$/.test(before.slice(before.lastIndexOf('\n') + 1))) {
        return join(before.slice(0, -INDENT.length) + added, after);
    }
    return join(before + (added.length === 1 ? straighten(added) : straightenPasted(before, added)), after);
}

/** A key of the symbol row. One with a `close` goes around the selection, and leaves the caret inside. */
export const afterKey = (text, {start, end}, {open, close = ''}) =>
    join(text.slice(0, start) + open + (close && text.slice(start, end)), close + text.slice(end));

/** An arrow key, which steps over an emoji's two halves at once. */
export function afterArrow(text, {start, end}, step) {
    const caret = Math.min(text.length, Math.max(0, step < 0 ? start - 1 : end + 1));
    return {text, caret: /[\udc00-\udfff]/.test(text.charAt(caret)) ? Math.max(0, caret + step) : caret};
}

export const afterExample = (text, example) => join(text.trim() ? `${text.trimEnd()}\n\n${example}` : example, '');

/** The `{row, column}` of a place in the text, from 0. */
export function placeOf(text, offset) {
    const lines = text.slice(0, offset).split('\n');
    return {row: lines.length - 1, column: lines[lines.length - 1].length};
}
