import sharp from 'sharp';
import {COVER_SIZE} from '../../src/core/discovery/schema.js';

const REMOVE_JOB = 'discovery-remove-cover';
const PLAIN_COVER = `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_SIZE.width}" height="${COVER_SIZE.height}" viewBox="0 0 120 90">
<path d="M0 0h120v90H0z" fill="#D9EAEA"/>
<path d="M60 25l17 10-17 10-17-10z" fill="#F7F5F0"/><path d="M43 35l17 10v20L43 55z" fill="#9CCBC5"/><path d="M77 35L60 45v20l17-10z" fill="#6FB0A9"/>
</svg>`;

const folderOf = (ownerId) => `covers/${ownerId}`;
const fileOf = ({ownerId, snapshotKey}) => `${folderOf(ownerId)}/${snapshotKey}.jpg`;

let drawn;
const blank = () => (drawn ??= sharp(Buffer.from(PLAIN_COVER)).jpeg().toBuffer());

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
