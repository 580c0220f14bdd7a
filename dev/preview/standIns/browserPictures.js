import {ASSET_TYPES} from 'core/media/limits';
import {decodePicture, drawFitted, drawPoster, textureFromBlob, textureFromBytes} from '../../../web/adapters/textures';
import {blobAt, writeData} from './browserFiles';

async function saveCanvas(canvas, path, type) {
    await writeData(path, await new Promise((resolve) => canvas.toBlob(resolve, ASSET_TYPES[type].mime, 0.9)));
    return {width: canvas.width, height: canvas.height};
}

export const createBrowserPictures = (files) => ({
    async makeStill(from, to, {type, side}) {
        const picture = await decodePicture(await blobAt(from));
        return saveCanvas(drawFitted(picture, picture, side), to, type).finally(() => picture.close());
    },
    async makePoster(from, to, {side}) {
        await saveCanvas(await drawPoster(await files.uriOf(from), side), to, 'jpg');
    },
    textureFromFile: async (path) => textureFromBlob(await blobAt(path)),
    textureFromBytes,
});
