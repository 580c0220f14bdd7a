/* global print */

// What React Native and Expo provide on a phone, and the bare VM lacks.
const log = (...parts) => print(parts.map((part) => (typeof part === 'string' ? part : JSON.stringify(part))).join(' '));

Object.assign(globalThis, {
    console: {log, info: log, warn: log, error: log},
    performance: {now: () => Date.now()},
    queueMicrotask: (task) => Promise.resolve().then(task),
    AbortController: class {},
    TextEncoder: class {
        encode(text = '') {
            return Uint8Array.from(unescape(encodeURIComponent(text)), (character) => character.charCodeAt(0));
        }
    },
    TextDecoder: class {
        decode(bytes = []) {
            return decodeURIComponent(escape(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('')));
        }
    },
});
