export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** The four-letter name that PNG, RIFF, GLB and MP4 give their chunks. */
export const tagAt = (bytes, offset) => String.fromCharCode(...bytes.subarray(offset, offset + 4));

/** Thrown like a read past the end, so that both mean "damaged". */
export function expect(isSo, what) {
    if (!isSo) {
        throw new RangeError(`Expected ${what}`);
    }
}
