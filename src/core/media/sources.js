/**
 * Bytes that are read by range, so that a large file is never whole in memory.
 * @typedef {{size: number, read: (offset: number, length: number) => Promise<Uint8Array>}} Source
 */

export const fileSource = async (files, path) => ({size: await files.size(path), read: (offset, length) => files.readBytes(path, {offset, length})});

export const bytesSource = (bytes) => ({size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length)});
