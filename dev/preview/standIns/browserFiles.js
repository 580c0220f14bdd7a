import {bytesToHex} from '@noble/hashes/utils.js';

const ROOT = 'files';

async function folderOf(names, create = false) {
    let folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(ROOT, {create: true});
    for (const name of names.filter(Boolean)) {
        folder = await folder.getDirectoryHandle(name, {create});
    }
    return folder;
}

async function placeOf(path, create) {
    const names = path.split('/').filter(Boolean);
    const name = names.pop();
    return {folder: await folderOf(names, create), name};
}

async function handleOf(path, create = false) {
    const {folder, name} = await placeOf(path, create);
    return folder.getFileHandle(name, {create});
}

const orIfMissing = (promise, fallback) => promise.catch((error) => (error.name === 'NotFoundError' ? fallback : Promise.reject(error)));

export const blobAt = async (path) => (await handleOf(path)).getFile();

/** `data` is a Blob or bytes. */
export async function writeData(path, data, {offset} = {}) {
    const stream = await (await handleOf(path, true)).createWritable({keepExistingData: offset !== undefined});
    await stream.write({type: 'write', position: offset ?? 0, data});
    await stream.close();
}

/** The Files port, in the origin's private file system. */
export function createBrowserFiles() {
    const addresses = new Map();

    function forget(path) {
        [...addresses.keys()].filter((known) => known === path || known.startsWith(`${path}/`)).forEach((known) => addresses.delete(known));
    }

    return {
        readBytes: async (path, {offset = 0, length} = {}) =>
            new Uint8Array(await (await blobAt(path)).slice(offset, length === undefined ? undefined : offset + length).arrayBuffer()),
        async writeBytes(path, bytes, at) {
            await writeData(path, bytes, at);
            forget(path);
        },
        size: async (path) => (await orIfMissing(blobAt(path), {size: 0})).size,
        exists: async (path) => Boolean(await orIfMissing(handleOf(path), null)),
        async move(from, to) {
            const {folder, name} = await placeOf(to, true);
            await (await handleOf(from)).move(folder, name);
            [from, to].forEach(forget);
        },
        async remove(path) {
            await orIfMissing(placeOf(path).then(({folder, name}) => folder.removeEntry(name, {recursive: true})));
            forget(path);
        },
        list: (path) =>
            orIfMissing(
                folderOf(path.split('/')).then((folder) => Array.fromAsync(folder.keys())),
                [],
            ),
        sha256: async (path) => bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await (await blobAt(path)).arrayBuffer()))),
        async uriOf(path) {
            if (!addresses.has(path)) {
                addresses.set(path, URL.createObjectURL(await blobAt(path)));
            }
            return addresses.get(path);
        },
    };
}
