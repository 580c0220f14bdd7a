import {invoke} from '../runtime/calls.js';
import {toInteger, toNumber, toText} from '../runtime/coercion.js';
import {pay, scan} from '../runtime/meter.js';
import {joinTexts, ownText} from '../runtime/text.js';
import {createArray, isKind} from '../runtime/values.js';
import {mapPaid} from './define.js';

// The host's search can take the product of the two lengths and can't be interrupted, so it only gets this much of what is sought.
const HEAD = 4;

function find(text, sought, from) {
    const head = sought.slice(0, HEAD);
    for (let start = Math.min(Math.max(0, from), text.length); ;) {
        const found = text.indexOf(head, start);
        pay(4 + ((found < 0 ? text.length : found) - start) / 4);
        if (found < 0 || text.startsWith(scan(sought), found)) {
            return found;
        }
        start = found + 1;
    }
}

/** Where `sought` occurs without overlapping, at most `most` times. */
function findAll(text, sought, most) {
    const places = [];
    for (let from = 0; from <= text.length && places.length < most;) {
        const place = find(text, sought, from);
        if (place < 0) {
            break;
        }
        places.push(place);
        from = place + Math.max(1, sought.length);
    }
    return places;
}

/** The text before, between and after the places. */
const piecesAround = (text, sought, places) =>
    mapPaid(places.concat(text.length), (place, index) => ownText(text.slice(index > 0 ? places[index - 1] + sought.length : 0, place)));

function expand(template, text, sought, place) {
    const meanings = {$: () => '$', '&': () => sought, '`': () => text.slice(0, place), "'": () => text.slice(place + sought.length)};
    const parts = [];
    let done = 0;
    for (const at of findAll(template, '$', Infinity)) {
        const meaning = at >= done && meanings[template.charAt(at + 1)];
        if (meaning) {
            parts.push(template.slice(done, at), ownText(meaning()));
            done = at + 2;
        }
    }
    return joinTexts(parts.concat(template.slice(done)));
}

const replacing = (most) => (text, args) => {
    const sought = toText(args[0]);
    const replacement = isKind(args[1], 'function') ? args[1] : toText(args[1]);
    const replace = (place) =>
        typeof replacement === 'string' ? expand(replacement, text, sought, place) : toText(invoke(replacement, undefined, [sought, place, text]));
    const places = findAll(text, sought, most);
    return ownText(joinTexts(piecesAround(text, sought, places).flatMap((piece, index) => (index < places.length ? [piece, replace(places[index])] : piece))));
};

export const searchMethods = {
    indexOf: (text, [sought, from]) => find(text, toText(sought), toInteger(from)),
    includes: (text, [sought, from]) => find(text, toText(sought), toInteger(from)) >= 0,
    startsWith: (text, [sought, from]) => text.startsWith(toText(sought), toInteger(from)),
    endsWith: (text, [sought, end]) => text.endsWith(toText(sought), toInteger(end, text.length)),
    lastIndexOf(text, args) {
        const sought = toText(args[0]);
        const from = Math.trunc(toNumber(args[1]));
        let place = Math.min(Number.isNaN(from) ? Infinity : Math.max(0, from), text.length - sought.length);
        while (place >= 0 && !text.startsWith(scan(sought), place)) {
            pay(4);
            place--;
        }
        return Math.max(-1, place);
    },
    split(text, [separator, limit]) {
        const most = limit === undefined ? Infinity : toNumber(limit) >>> 0;
        const sought = toText(separator);
        const places = separator === undefined ? [] : findAll(text, sought, Infinity);
        const pieces = piecesAround(text, sought, places);
        return createArray((sought === '' ? pieces.slice(1, -1) : pieces).slice(0, most));
    },
    replace: replacing(1),
    replaceAll: replacing(Infinity),
};
