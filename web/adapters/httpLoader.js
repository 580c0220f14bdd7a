import {DISPLAY} from 'core/media/limits';
import {drawPoster, textureFromBlob, textureFromBytes, textureOf} from './textures';

/**
 * The stage's loader for a web page.
 * @param fetcher from createAssetFetcher
 * @returns {import('core/ports/loader').Loader}
 */
export const createHttpLoader = (fetcher) => ({
    async picture(assetId) {
        const [info, texture] = await Promise.all([fetcher.info(assetId), fetcher.file(assetId).then(textureFromBlob)]);
        return {...info, texture};
    },
    async model(assetId) {
        const blob = await fetcher.file(assetId);
        return {bytes: new Uint8Array(await blob.arrayBuffer()), textureFrom: textureFromBytes};
    },
    async video(assetId) {
        const [info, uri] = [await fetcher.info(assetId), fetcher.urlOf(assetId)];
        const poster = info.hasPoster ? fetcher.poster(assetId).then(textureFromBlob) : drawPoster(uri, DISPLAY.posterSide).then(textureOf);
        return {...info, uri, poster: await poster.catch(() => undefined)};
    },
    onChange(listener) {
        const retry = () => listener();
        window.addEventListener('online', retry);
        return () => window.removeEventListener('online', retry);
    },
});
