import {AppError} from '../../errors.js';
import {readPicture} from '../inspect/pictures.js';
import {DISPLAY} from '../limits.js';
import {POSTER} from './createAssetStore.js';

/**
 * Draws from the device's files, and fetches from `origin` what it lacks.
 * @returns {import('../../ports/loader.js').Loader}
 */
export function createDeviceLoader({store, files, pictures, downloads}, origin) {
    async function drawable(id) {
        let row = await store.get(id);
        if (row?.file) {
            await store.markUsed(id);
            if (!row.isFinal && !row.pending) {
                downloads.improve(id, origin);
            }
        } else if (row?.pending) {
            throw new AppError('unsynced', 'Appears after syncing', {size: row.info.roughSize});
        } else {
            row = await downloads.displayCopy(id, {origin});
        }
        return {path: store.pathOf(id, row.file), info: row.info};
    }

    async function posterPath(id, video) {
        const path = store.pathOf(id, POSTER);
        if (!(await files.exists(path))) {
            await pictures.makePoster(video, path, {side: DISPLAY.posterSide});
        }
        return path;
    }

    async function posterOf(id, video) {
        const path = await posterPath(id, video);
        return pictures.textureFromFile(path, readPicture(await files.readBytes(path)));
    }

    return {
        async picture(id) {
            const {path, info} = await drawable(id);
            return {...info, texture: await pictures.textureFromFile(path, info)};
        },
        async model(id) {
            const {path} = await drawable(id);
            return {bytes: await files.readBytes(path), textureFrom: (image, index) => pictures.textureFromBytes(image, `${path}.texture-${index}`)};
        },
        async video(id) {
            const {path, info} = await drawable(id);
            return {...info, uri: await files.uriOf(path), poster: await posterOf(id, path).catch(() => undefined)};
        },
        /** For recording: `{path, info}` of the file that is drawn. */
        file: drawable,
        /** For export: `{bytes, info}` of the picture or model that is drawn, or of a video's poster. */
        async still(id) {
            const {path, info} = await drawable(id);
            return {info, bytes: await files.readBytes(info.type === 'mp4' ? await posterPath(id, path) : path)};
        },
        onChange: store.onChange,
    };
}
