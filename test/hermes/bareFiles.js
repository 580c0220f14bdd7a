/** As much of the Files port as an export needs, for a VM that has no files or hashes. Each file holds `capacity` bytes. */
export function createBareFiles(capacity) {
    const contents = new Map();
    return {
        size: async (path) => contents.get(path).length,
        sha256: async () => '',
        readBytes: async (path, {offset = 0, length = Infinity} = {}) => contents.get(path).slice(offset, offset + length),
        async writeBytes(path, bytes, {offset = 0} = {}) {
            const content = new Uint8Array(contents.get(path)?.buffer ?? new ArrayBuffer(capacity), 0, offset + bytes.length);
            content.set(bytes, offset);
            contents.set(path, content);
        },
    };
}
