import {createHash} from 'node:crypto';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

export function createThumbnails(context, {rows}) {
    const folderOf = (ownerId) => join(context.settings.mediaDir, 'thumbnails', ownerId);
    const pathOf = ({id, ownerId}) => join(folderOf(ownerId), `${id}.jpg`);

    return {
        /** `picture` is a JPEG that the server made. The scene moves up its owner's list, but gets no new version. */
        set: (ownerId, sceneId, picture, options = {}) =>
            rows.within(options.transaction, async (transaction) => {
                const scene = await rows.find(ownerId, sceneId, {transaction, lock: true});
                const thumbnailKey = createHash('sha256').update(picture).digest('hex').slice(0, 32);
                await rows.announce(scene, {thumbnailKey, thumbnailBytes: picture.length}, {bytes: picture.length - scene.thumbnailBytes, transaction});
                await mkdir(folderOf(ownerId), {recursive: true});
                await writeFile(`${pathOf(scene)}.new`, picture);
                await rename(`${pathOf(scene)}.new`, pathOf(scene));
                return {thumbnailKey};
            }),

        async read(ownerId, sceneId, {transaction} = {}) {
            const scene = await rows.find(ownerId, sceneId, {transaction});
            return scene.thumbnailKey && readFile(pathOf(scene)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
        },

        remove: (scene) => rm(pathOf(scene), {force: true}),

        removeAll: (ownerId) => rm(folderOf(ownerId), {recursive: true, force: true}),
    };
}
