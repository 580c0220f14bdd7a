import {whenPrepared} from '../../src/core/media/whenPrepared.js';
import {writeWithoutMetadata} from './display/picture.js';
import {DISPLAY_COPY, ORIGINAL, POSTER, fileOf, newFolder} from './fileKeys.js';

/** Gives another owner assets of their own, with the same ids and types and none of the originals' metadata. */
export function createCopies({sequelize, media}, {Asset, usage}) {
    async function copyFiles(source, folder) {
        const copy = (from, to) => media.copy(fileOf(source, from), fileOf(folder, to));
        const original = fileOf(folder, ORIGINAL);
        if (source.hasPoster) {
            await copy(POSTER, POSTER);
        }
        if (source.state === 'failed') {
            // Nothing of it can be shared, but a scene that names it must still save.
            await media.write(original, '');
            return null;
        }
        if (source.display.type === source.type) {
            await copy(source.displayFile, ORIGINAL);
            return ORIGINAL;
        }
        await media.writeWhole(original, (target) => writeWithoutMetadata(source.type, media.pathOf(fileOf(source, ORIGINAL)), target));
        await copy(source.displayFile, DISPLAY_COPY);
        return DISPLAY_COPY;
    }

    async function preparedSources(ownerId, ids, transaction) {
        const {sources} = await whenPrepared(async () => {
            const found = await Asset.findAll({where: {ownerId, id: ids}, transaction});
            return {sources: found, status: found.some(({state}) => state === 'pending') ? 202 : 200};
        });
        return sources;
    }

    async function copyAll(fromOwnerId, ownerId, ids, {transaction, putToUse}) {
        await usage.lockOwner(ownerId, transaction);
        const {missing} = await usage.check(ownerId, ids, {transaction});
        const keys = [];
        try {
            for (const source of await preparedSources(fromOwnerId, missing, transaction)) {
                const {id, type, sha256, state, display, hasPoster} = source;
                const folder = await newFolder(media, ownerId);
                keys.push(folder.storageKey);
                const displayFile = await copyFiles(source, folder);
                const bytes = await media.sizeOf(fileOf(folder, ORIGINAL));
                await usage.makeRoom(ownerId, bytes, transaction);
                await Asset.create({ownerId, id, type, ...folder, bytes, sha256, state, displayFile, display, hasPoster}, {transaction});
            }
            await putToUse?.();
        } catch (error) {
            await Promise.all(keys.map(media.remove));
            throw error;
        }
    }

    return {
        /** Call it before a transaction that copies. Enough copies waiting inside theirs would hold the connections that preparing needs. */
        waitUntilPrepared: (ownerId, ids) => preparedSources(ownerId, ids),

        /** Skips the assets that the other owner has, and those that the first one lacks. If `putToUse` then fails, the files go again. */
        async copyTo(fromOwnerId, toOwnerId, ids, {transaction, putToUse} = {}) {
            const run = (within) => copyAll(fromOwnerId, toOwnerId, ids, {transaction: within, putToUse});
            return transaction ? run(transaction) : preparedSources(fromOwnerId, ids).then(() => sequelize.transaction(run));
        },
    };
}
