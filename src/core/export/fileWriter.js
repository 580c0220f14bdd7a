import {MB} from '../limits.js';

/** Writes a file from its start, a megabyte at a time however its bytes are cut. `onWritten(bytesSoFar)` is awaited after each. */
export function createFileWriter(files, path, onWritten) {
    const buffer = new Uint8Array(MB);
    let held = 0;
    let written = 0;

    async function flush() {
        await files.writeBytes(path, buffer.slice(0, held), written > 0 ? {offset: written} : {});
        written += held;
        held = 0;
        await onWritten?.(written);
    }

    async function write(bytes) {
        for (let at = 0; at < bytes.length;) {
            const part = bytes.subarray(at, at + MB - held);
            buffer.set(part, held);
            held += part.length;
            at += part.length;
            if (held === MB) {
                await flush();
            }
        }
    }

    return {write, end: flush};
}
