import sharp from 'sharp';
import {COVER_SIZE} from '../../src/core/discovery/schema.js';

const REMOVE_JOB = 'discovery-remove-cover';
const BLANK_COLOR = '#D9EAEA';

const folderOf = (ownerId) => `covers/${ownerId}`;
const fileOf = ({ownerId, snapshotKey}) => `${folderOf(ownerId)}/${snapshotKey}.jpg`;

const blank = () =>
    sharp({create: {...COVER_SIZE, channels: 3, background: BLANK_COLOR}})
        .jpeg()
        .toBuffer();

/** Each snapshot has a cover of its own, named by `{ownerId, snapshotKey}`. */
export function createCovers({media, jobs, assets, scenes}) {
    jobs.define(REMOVE_JOB, (cover) => media.remove(fileOf(cover)));

    return {
        /** The picture that was sent, or else the scene's thumbnail, or else a plain one. */
        async choose(ownerId, {sceneId, cover}) {
            if (cover) {
                return assets.cleanPicture(Buffer.from(cover, 'base64'), {maxSide: COVER_SIZE.width});
            }
            return (await scenes.readThumbnail(ownerId, sceneId)) ?? blank();
        },

        async write(cover, picture) {
            await media.makeFolder(folderOf(cover.ownerId));
            await media.write(fileOf(cover), picture);
        },

        read: async (row) => (await media.read(fileOf({ownerId: row.owner_id, snapshotKey: row.snapshot_key}))) ?? blank(),
        /** The pause lets a request that has already read the old snapshot's key finish. */
        removeAfter: (transaction, {ownerId, snapshotKey}) => jobs.send(REMOVE_JOB, {ownerId, snapshotKey}, {transaction, startAfter: 5}),
        removeAll: (ownerId) => media.remove(folderOf(ownerId)),
    };
}
