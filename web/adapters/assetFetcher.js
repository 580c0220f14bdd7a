import {AppError} from 'core/errors';
import {whenPrepared} from 'core/media/whenPrepared';

async function readBlob(response, onBytes) {
    const counter = new TransformStream({
        transform(chunk, controller) {
            onBytes?.(chunk.length);
            controller.enqueue(chunk);
        },
    });
    return new Response(response.body.pipeThrough(counter)).blob();
}

const offline = () => Promise.reject(new AppError('offline', 'No connection'));

/**
 * Fetches display copies over plain HTTP. It imports neither three nor React, so a page can start its downloads
 * before it has loaded them.
 * @param {(assetId: string) => string} urlOf
 */
export function createAssetFetcher(urlOf) {
    const early = new Map();

    async function request(assetId, part) {
        const response = await whenPrepared(() => fetch(part ? `${urlOf(assetId)}?part=${part}` : urlOf(assetId)).catch(offline));
        if (!response.ok) {
            throw new AppError('unavailable', "This file couldn't be loaded", {status: response.status});
        }
        return response;
    }

    const fetchBlob = async (assetId, {part, onBytes} = {}) => readBlob(await request(assetId, part), onBytes).catch(offline);

    return {
        urlOf,
        info: async (assetId) => (await request(assetId, 'info')).json(),
        poster: (assetId) => fetchBlob(assetId, {part: 'poster'}),
        file(assetId) {
            const blob = early.get(assetId) ?? fetchBlob(assetId);
            early.delete(assetId);
            return blob;
        },
        /** Starts on models and pictures; videos are streamed instead. `onBytes` hears each chunk's length. It never rejects. */
        prefetch(assetIds, {onBytes} = {}) {
            assetIds.forEach((assetId) => early.set(assetId, fetchBlob(assetId, {onBytes})));
            return Promise.allSettled(assetIds.map((assetId) => early.get(assetId)));
        },
    };
}
