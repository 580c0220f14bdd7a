import {createHash} from 'node:crypto';

const folderOf = (ownerId) => `thumbnails/${ownerId}`;
const fileOf = ({id, ownerId}) => `${folderOf(ownerId)}/${id}.jpg`;

export function createThumbnails({media}, {rows}) {
    return {
        /** `picture` is a JPEG that the server made. The scene moves up its owner's list, but gets no new version. */
        set: (ownerId, sceneId, picture, options = {}) =>
            rows.within(options.transaction, async (transaction) => {
                const scene = await rows.find(ownerId, sceneId, {transaction, lock: true});
                const thumbnailKey = createHash('sha256').update(picture).digest('hex').slice(0, 32);
                await rows.announce(scene, {thumbnailKey, thumbnailBytes: picture.length}, {bytes: picture.length - scene.thumbnailBytes, transaction});
                await media.makeFolder(folderOf(ownerId));
                await media.write(fileOf(scene), picture);
                return {thumbnailKey};
            }),

        async read(ownerId, sceneId, {transaction} = {}) {
            const scene = await rows.find(ownerId, sceneId, {transaction});
            return scene.thumbnailKey && media.read(fileOf(scene));
        },

        remove: (scene) => media.remove(fileOf(scene)),

        removeAll: (ownerId) => media.remove(folderOf(ownerId)),
    };
}
