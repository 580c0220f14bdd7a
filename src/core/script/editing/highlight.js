import {keywordTypes} from 'acorn';
import {API_NAMES} from '../api/index.js';
import {BUILT_INS} from '../builtins/index.js';

// Code being typed is mostly unfinished, which acorn's tokenizer refuses. This takes an open string or comment as it stands.
const COMMENT = /\/\/.*|\/\*[^]*?(?:\*\/|$)/;
const STRING = /'(?:[^'\\\n]|\\[^])*'?|"(?:[^"\\\n]|\\[^])*"?|`(?:[^`\\]|\\[^])*`?/;
const NUMBER = /\.?\d[\w.]*/;
const WORD = /[\w$]+/;
const TOKEN = [COMMENT, STRING, NUMBER, WORD].map(({source}) => `(${source})`).join('|');

const KEYWORDS = new Set([...Object.keys(keywordTypes), 'let', 'of', 'static']);
const CONSTANTS = new Set(['true', 'false', 'null', 'undefined', 'NaN', 'Infinity']);

function kindOf(match) {
    const [text, comment, string, number] = match;
    if (comment || string) {
        return comment ? 'comment' : 'string';
    }
    const isProperty = /[^.]\.$/.test(match.input.slice(Math.max(0, match.index - 2), match.index));
    if (number || (!isProperty && CONSTANTS.has(text))) {
        return 'constant';
    }
    if (!isProperty && KEYWORDS.has(text)) {
        return 'keyword';
    }
    return !isProperty && (API_NAMES.includes(text) || BUILT_INS.has(text)) ? 'global' : null;
}

/** Splits code into `{text, kind}` pieces. A kind is 'comment', 'string', 'constant', 'keyword', 'global' or 'plain'. */
export function piecesOf(source) {
    const pattern = new RegExp(TOKEN, 'g');
    const pieces = [];
    let done = 0;
    for (let match = pattern.exec(source); match; match = pattern.exec(source)) {
        const kind = kindOf(match);
        if (kind) {
            pieces.push({text: source.slice(done, match.index), kind: 'plain'}, {text: match[0], kind});
            done = pattern.lastIndex;
        }
    }
    return [...pieces, {text: source.slice(done), kind: 'plain'}];
}

/** The pieces of each line. */
export function highlight(source) {
    const lines = [[]];
    piecesOf(source).forEach(({text, kind}) =>
        text.split('\n').forEach((part, index) => {
            if (index > 0) {
                lines.push([]);
            }
            if (part) {
                lines[lines.length - 1].push({text: part, kind});
            }
        }),
    );
    return lines;
}
