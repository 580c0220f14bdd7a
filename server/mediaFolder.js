import {randomUUID} from 'node:crypto';
import {access, constants, copyFile, mkdir, open, readFile, readdir, rename, rm, stat, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {AppError} from '../src/core/errors.js';
import {ASSET_TYPES} from '../src/core/media/limits.js';

/** Where files lie until they are whole. */
export const INCOMING = 'incoming';

export const orIfMissing = (promise, fallback) => promise.catch((error) => (error.code === 'ENOENT' ? fallback : Promise.reject(error)));

async function flush(path) {
    const handle = await open(path);
    await handle.sync().finally(() => handle.close());
}

const foldersAbove = (key) => (dirname(key) === '.' ? [] : [dirname(key), ...foldersAbove(dirname(key))]);

/** The files in MEDIA_DIR. A key is a path inside it. */
export function createMediaFolder(root) {
    const pathOf = (key) => join(root, key);
    const makeFolder = (key) => mkdir(pathOf(key), {recursive: true});

    /** Resolves once a power cut can't take the file back, since the device that sent it may then drop its own. */
    async function moveIn(path, key) {
        await flush(path);
        await rename(path, pathOf(key));
        await Promise.all(foldersAbove(key).map(pathOf).map(flush));
    }

    /** Has `write` make a file elsewhere and then moves it into its folder, so that nobody reads half of one. */
    async function writeWhole(key, write) {
        const temporary = pathOf(`${INCOMING}/${randomUUID()}`);
        try {
            const result = await write(temporary);
            await moveIn(temporary, key);
            return result;
        } finally {
            await rm(temporary, {force: true});
        }
    }

    return {
        pathOf,
        makeFolder,
        moveIn,
        writeWhole,
        write: (key, bytes) => writeWhole(key, (path) => writeFile(path, bytes)),
        copy: (from, to) => writeWhole(to, (path) => copyFile(pathOf(from), path, constants.COPYFILE_FICLONE)),
        read: (key) => orIfMissing(readFile(pathOf(key)), null),
        remove: (key) => rm(pathOf(key), {recursive: true, force: true}),
        keysIn: async (key) => (await orIfMissing(readdir(pathOf(key)), [])).map((name) => `${key}/${name}`),
        sizeOf: async (key) => (await stat(pathOf(key))).size,
        ageOf: async (key) => Date.now() - (await orIfMissing(stat(pathOf(key)), {mtimeMs: Date.now()})).mtimeMs,

        async open() {
            try {
                await makeFolder(INCOMING);
                await access(root, constants.W_OK);
            } catch (error) {
                throw new AppError('settings', `The server can't write to ${root} (${error.code}): correct MEDIA_DIR or its permissions.`);
            }
        },

        /** Unless `cache` says otherwise, a file is asked for again each time, since access can end. It is never compressed, which would break ranges. */
        async send(res, key, {type, cache = 'private, no-cache'}) {
            try {
                await promisify(res.sendFile).call(res, key, {
                    root,
                    headers: {'Content-Type': ASSET_TYPES[type].mime, 'Cache-Control': `${cache}, no-transform`},
                });
            } catch (error) {
                // Players hang up whenever they seek.
                if (!res.headersSent && error.code !== 'ECONNABORTED') {
                    throw error;
                }
                res.destroy();
            }
        },
    };
}
