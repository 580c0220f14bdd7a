import {BYTES} from './values.js';

/** About how many bytes are kept alive by `roots`, a host array of script values. It stops counting once past `most`. */
export function bytesHeldBy(roots, most) {
    const seen = new Set();
    const waiting = [roots];
    let bytes = 0;

    function count(value) {
        bytes += BYTES.slot;
        if (typeof value === 'string') {
            bytes += value.length * BYTES.character;
        } else if (typeof value === 'object' && value !== null && !value.isBuiltIn && !seen.has(value)) {
            seen.add(value);
            waiting.push(value);
            bytes += Array.isArray(value) ? BYTES.entry : BYTES.object;
        }
    }

    function countEntry(value, key) {
        bytes += BYTES.entry - 2 * BYTES.slot;
        count(key);
        count(value);
    }

    while (waiting.length > 0 && bytes <= most) {
        const next = waiting.pop();
        // Scopes are host arrays.
        const list = Array.isArray(next) ? next : (next.items ?? []);
        for (let index = 0; index < list.length && bytes <= most; index++) {
            count(list[index]);
        }
        if (list !== next) {
            bytes += Math.max(0, (next.room ?? 0) - list.length) * BYTES.slot;
            next.props?.forEach(countEntry);
            next.entries?.forEach(countEntry);
            [next.proto, next.scope, next.prototype, next.name, next.get, next.set].forEach((link) => link && count(link));
        }
    }
    return bytes;
}
