import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {COVER_SIZE} from '../../src/core/discovery/schema.js';

const REMOVE_JOB = 'discovery-remove-cover';
const BLANK_COLOR = '#D9EAEA';

/** Covers in MEDIA_DIR. Each snapshot has its own, named by `{ownerId, snapshotKey}`. */
export function createCovers({settings, jobs, assets, scenes}) {
    const folderOf = (ownerId) => join(settings.mediaDir, 'covers', ownerId);
    const pathOf = ({ownerId, snapshotKey}) => join(folderOf(ownerId), `${snapshotKey}.jpg`);
    const remove = (cover) => rm(pathOf(cover), {force: true});
    jobs.define(REMOVE_JOB, remove);

    return {
        /** The picture that was sent, or else the scene's thumbnail, or else a plain one. */
        async choose(ownerId, {sceneId, cover}) {
            if (cover) {
                return assets.cleanPicture(Buffer.from(cover, 'base64'), {maxSide: COVER_SIZE.width});
            }
            const blank = sharp({create: {...COVER_SIZE, channels: 3, background: BLANK_COLOR}});
            return (await scenes.readThumbnail(ownerId, sceneId)) ?? blank.jpeg().toBuffer();
        },

        async write(cover, picture) {
            await mkdir(folderOf(cover.ownerId), {recursive: true});
            await writeFile(pathOf(cover), picture);
        },

        read: (row) => readFile(pathOf({ownerId: row.owner_id, snapshotKey: row.snapshot_key})),
        /** The pause lets a request that has already read the old snapshot's key finish. */
        removeAfter: (transaction, {ownerId, snapshotKey}) => jobs.send(REMOVE_JOB, {ownerId, snapshotKey}, {transaction, startAfter: 5}),
        removeAll: (ownerId) => rm(folderOf(ownerId), {recursive: true, force: true}),
    };
}
