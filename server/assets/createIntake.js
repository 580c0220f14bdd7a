import {createHash} from 'node:crypto';
import {open, rm} from 'node:fs/promises';
import {AppError} from '../../src/core/errors.js';
import {MB} from '../../src/core/limits.js';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {inspectAsset} from '../../src/core/media/inspect/index.js';
import {ORIGINAL} from './createStorage.js';

async function readInto(buffer, handle, offset) {
    const {bytesRead} = await handle.read(buffer, 0, buffer.length, offset);
    return buffer.subarray(0, bytesRead);
}

async function examine(path) {
    const handle = await open(path);
    try {
        const {size} = await handle.stat();
        const {type} = await inspectAsset({size, read: (offset, length) => readInto(Buffer.alloc(length), handle, offset)});
        const hash = createHash('sha256');
        // One buffer for the whole file, where a stream would leave a trail of them for the collector.
        const chunk = Buffer.alloc(MB);
        for (let offset = 0; offset < size; offset += chunk.length) {
            hash.update(await readInto(chunk, handle, offset));
        }
        return {type, bytes: size, sha256: hash.digest('hex')};
    } finally {
        await handle.close();
    }
}

/** Returns the function that turns an uploaded file into its owner's asset, or finds the one with that hash. The file is moved or deleted. */
export function createIntake({sequelize}, {Asset, storage, usage, displays}) {
    async function store(fields, path, transaction) {
        const {ownerId, id} = fields;
        await usage.lockOwner(ownerId, transaction);
        const [, [existing]] = await Asset.update({wantedAt: new Date()}, {where: {ownerId, id}, returning: true, transaction});
        if (existing) {
            return existing;
        }
        await usage.makeRoom(ownerId, fields.bytes, transaction);
        const storageKey = await storage.newKey(ownerId);
        const asset = await Asset.create({...fields, storageKey, state: 'pending'}, {transaction});
        await storage.moveIn(path, storageKey, ORIGINAL);
        await displays.request(asset, transaction);
        return asset;
    }

    return async function takeIn(ownerId, path, {sha256, sourceUrl = null}) {
        try {
            const facts = await examine(path);
            if (facts.sha256 !== sha256) {
                throw new AppError('invalid', "The file doesn't match its sha256. Send it again.", {field: 'sha256'});
            }
            return await sequelize.transaction((transaction) => store({...facts, ownerId, id: assetIdOf(sha256), sourceUrl}, path, transaction));
        } finally {
            await rm(path, {force: true});
        }
    };
}
