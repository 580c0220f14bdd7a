import {createHash} from 'node:crypto';
import {open, rm} from 'node:fs/promises';
import {AppError} from '../../src/core/errors.js';
import {MB} from '../../src/core/limits.js';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {inspectAsset} from '../../src/core/media/inspect/index.js';
import {orIfMissing} from '../mediaFolder.js';
import {DISPLAY_COPY, ORIGINAL, POSTER, fileOf, newFolder} from './fileKeys.js';

async function readInto(buffer, handle, offset) {
    const {bytesRead} = await handle.read(buffer, 0, buffer.length, offset);
    return buffer.subarray(0, bytesRead);
}

async function withFile(path, read) {
    const handle = await open(path);
    try {
        return await read(handle, (await handle.stat()).size);
    } finally {
        await handle.close();
    }
}

async function hashOf(handle, size) {
    const hash = createHash('sha256');
    // One buffer for the whole file, where a stream would leave a trail of them for the collector.
    const chunk = Buffer.alloc(MB);
    for (let offset = 0; offset < size; offset += chunk.length) {
        hash.update(await readInto(chunk, handle, offset));
    }
    return hash.digest('hex');
}

async function examine(handle, size) {
    const {type} = await inspectAsset({size, read: (offset, length) => readInto(Buffer.alloc(length), handle, offset)});
    return {type, bytes: size, sha256: await hashOf(handle, size)};
}

/** Returns the function that turns an uploaded file into its owner's asset, or finds the one with that hash. The file is moved or deleted. */
export function createIntake({sequelize, media}, {Asset, usage, displays}) {
    // An asset from a remix or a guest has its original's id and sha256, but a reduced file. One from a backup may have lost its files.
    const lacksOriginal = async (asset, {bytes, sha256}) =>
        asset.bytes !== bytes || (await orIfMissing(withFile(media.pathOf(fileOf(asset, ORIGINAL)), hashOf))) !== sha256;

    // The old folder may be being read, so it is left to the sweep.
    async function giveOriginal(asset, {ownerId, bytes, sourceUrl}, path, transaction) {
        await usage.makeRoom(ownerId, bytes - asset.bytes, transaction);
        const folder = await newFolder(media, ownerId);
        const keep = async (from, to) => (await orIfMissing(media.copy(fileOf(asset, from), fileOf(folder, to)), false)) !== false;
        const hasCopy = Boolean(asset.displayFile) && (await keep(asset.displayFile, DISPLAY_COPY));
        const hasPoster = asset.hasPoster && (await keep(POSTER, POSTER));
        await media.moveIn(path, fileOf(folder, ORIGINAL));
        if (!hasCopy) {
            await displays.request(asset, transaction);
        }
        const copy = hasCopy ? {displayFile: DISPLAY_COPY} : {displayFile: null, state: 'pending', attempts: 0};
        return asset.update({...folder, ...copy, bytes, sourceUrl, hasPoster}, {transaction});
    }

    async function store(fields, path, transaction) {
        const {ownerId, id} = fields;
        await usage.lockOwner(ownerId, transaction);
        const [, [existing]] = await Asset.update({wantedAt: new Date()}, {where: {ownerId, id}, returning: true, transaction});
        if (existing) {
            return (await lacksOriginal(existing, fields)) ? giveOriginal(existing, fields, path, transaction) : existing;
        }
        await usage.makeRoom(ownerId, fields.bytes, transaction);
        const asset = await Asset.create({...fields, ...(await newFolder(media, ownerId)), state: 'pending'}, {transaction});
        await media.moveIn(path, fileOf(asset, ORIGINAL));
        await displays.request(asset, transaction);
        return asset;
    }

    return async function takeIn(ownerId, path, {sha256, sourceUrl = null}) {
        try {
            const facts = await withFile(path, examine);
            if (facts.sha256 !== sha256) {
                throw new AppError('invalid', "The file doesn't match its sha256. Send it again.", {field: 'sha256'});
            }
            return await sequelize.transaction((transaction) => store({...facts, ownerId, id: assetIdOf(sha256), sourceUrl}, path, transaction));
        } finally {
            await rm(path, {force: true});
        }
    };
}
