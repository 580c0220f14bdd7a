import {createHash} from 'node:crypto';

/** The Files port, in memory. `paths()` lists every file, for asserting that nothing was left behind. */
export function createMemoryFiles() {
    const contents = new Map();
    const under = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

    function contentOf(path) {
        if (!contents.has(path)) {
            throw new Error(`No file at ${path}`);
        }
        return contents.get(path);
    }

    return {
        paths: () => [...contents.keys()].sort(),
        readBytes: async (path, {offset = 0, length = Infinity} = {}) => contentOf(path).slice(offset, offset + length),
        async writeBytes(path, bytes, {offset} = {}) {
            const before = (offset !== undefined && contents.get(path)) || [];
            const after = new Uint8Array(Math.max(before.length, (offset ?? 0) + bytes.length));
            after.set(before);
            after.set(bytes, offset);
            contents.set(path, after);
        },
        size: async (path) => contents.get(path)?.length ?? 0,
        exists: async (path) => contents.has(path),
        async move(from, to) {
            contents.set(to, contentOf(from));
            contents.delete(from);
        },
        remove: async (path) => [path, ...under(path)].forEach((gone) => contents.delete(gone)),
        list: async (folder) => [...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
        sha256: async (path) => createHash('sha256').update(contentOf(path)).digest('hex'),
        uriOf: async (path) => `file:///app/${path}`,
    };
}
