import {randomUUID} from 'node:crypto';
import {mkdir, open, readdir, rename, rm, stat} from 'node:fs/promises';
import {dirname, join} from 'node:path';

export const ORIGINAL = 'original';
export const DISPLAY_COPY = 'display';
export const POSTER = 'poster';

const ASSETS = 'assets';
const INCOMING = 'incoming';

export const orIfMissing = (promise, fallback) => promise.catch((error) => (error.code === 'ENOENT' ? fallback : Promise.reject(error)));

async function flush(path) {
    const handle = await open(path);
    await handle.sync().finally(() => handle.close());
}

/**
 * Assets' files in MEDIA_DIR. A storage key names one asset's folder. Keys are random, so a sweep that removes an
 * asset can never take the files of the same asset uploaded again.
 */
export function createStorage(root) {
    const pathOf = (key, name = '') => join(root, key, name);
    const remove = (key) => rm(pathOf(key), {recursive: true, force: true});
    const keysIn = async (key) => (await orIfMissing(readdir(pathOf(key)), [])).map((name) => `${key}/${name}`);

    /** Resolves once a power cut can't take the file back, since the device that sent it may then drop its own. */
    async function moveIn(path, key, name) {
        await flush(path);
        await rename(path, pathOf(key, name));
        await Promise.all([pathOf(key), dirname(pathOf(key)), pathOf(ASSETS)].map(flush));
    }

    return {
        pathOf,
        moveIn,
        remove,
        keysIn,
        incomingFolder: () => pathOf(INCOMING),
        open: () => mkdir(pathOf(INCOMING), {recursive: true}),
        /** The folders that hold uploads in progress and owners' assets. */
        parentKeys: async () => [INCOMING, ...(await keysIn(ASSETS))],
        ageOf: async (key) => Date.now() - (await orIfMissing(stat(pathOf(key)), {mtimeMs: Date.now()})).mtimeMs,
        removeOwner: (ownerId) => remove(`${ASSETS}/${ownerId}`),

        async newKey(ownerId) {
            const key = `${ASSETS}/${ownerId}/${randomUUID()}`;
            await mkdir(pathOf(key), {recursive: true});
            return key;
        },

        /** Has `write` make a file elsewhere and then moves it into place, so that nobody reads half of one. */
        async writeWhole(key, name, write) {
            const temporary = pathOf(INCOMING, randomUUID());
            try {
                const result = await write(temporary);
                await moveIn(temporary, key, name);
                return result;
            } finally {
                await rm(temporary, {force: true});
            }
        },
    };
}
