import {BYTES} from './values.js';

/** About how many bytes are kept alive by `roots`, a host array of script values. It stops counting once past `most`. */
export function bytesHeldBy(roots, most) {
    const seen = new Set();
    const waiting = [roots];
    let bytes = 0;

    function count(value) {
        if (typeof value === 'string') {
            bytes += value.length * BYTES.character;
        } else if (typeof value === 'object' && value !== null && !value.isBuiltIn && !seen.has(value)) {
            seen.add(value);
            waiting.push(value);
            bytes += Array.isArray(value) ? BYTES.entry : BYTES.object;
        }
    }

    function countEntry(value, key) {
        bytes += BYTES.entry;
        count(key);
        count(value);
    }

    while (waiting.length > 0 && bytes <= most) {
        const next = waiting.pop();
        // Scopes are host arrays.
        const list = Array.isArray(next) ? next : (next.items ?? []);
        bytes += list.length * BYTES.slot;
        for (let index = 0, end = bytes <= most ? list.length : 0; index < end; index++) {
            const item = list[index];
            if (item && typeof item !== 'number') {
                count(item);
            }
        }
        if (list !== next) {
            bytes += Math.max(0, (next.room ?? 0) - list.length) * BYTES.slot;
            next.props?.forEach(countEntry);
            next.entries?.forEach(countEntry);
            count(next.proto);
            if (next.kind === 'function' || next.kind === 'accessor') {
                [next.scope, next.prototype, next.name, next.get, next.set].forEach(count);
            }
        }
    }
    return bytes;
}
