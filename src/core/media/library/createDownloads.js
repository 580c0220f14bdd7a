import pLimit from 'p-limit';
import {isCancelled, stopIfCancelled} from '../../cancel.js';
import {AppError} from '../../errors.js';
import {inspectAsset} from '../inspect/index.js';
import {fileSource} from '../sources.js';
import {whenPrepared} from '../whenPrepared.js';
import {displayInfoSchema} from '../wire.js';
import {POSTER, originalName} from './createAssetStore.js';

export const OWN = {type: 'own'};

const AT_ONCE = 4;

const DISPLAY_ROUTES = {
    own: (_origin, assetId) => `/assets/${assetId}/display`,
    publication: ({id}, assetId) => `/publications/${id}/assets/${assetId}`,
    session: ({code}, assetId) => `/sessions/${code}/assets/${assetId}`,
};

const isLasting = (error) => error instanceof AppError && [404, 422].includes(error.status);

/** Brings display copies, and originals when asked, onto the device. */
export function createDownloads({store, api, files}) {
    const running = new Map();
    const inTurn = pLimit(AT_ONCE);

    async function fetchInfo(route, signal) {
        const ask = async () => {
            const body = await api.get(route, {query: {part: 'info'}, signal});
            return {status: body.state === 'pending' ? 202 : 200, body};
        };
        return displayInfoSchema.parse((await whenPrepared(() => inTurn(ask), signal)).body);
    }

    async function fetchDisplay(id, {origin = OWN, onProgress, signal}) {
        const route = DISPLAY_ROUTES[origin.type](origin, id);
        const {original, ...info} = await fetchInfo(route, signal);
        const file = `display.${info.type}`;
        await inTurn(async () => {
            await api.download(route, {to: store.pathOf(id, file), onProgress, signal});
            if (info.hasPoster) {
                await api.download(`${route}?part=poster`, {to: store.pathOf(id, POSTER), signal});
            }
        });
        const before = await store.get(id);
        const row = await store.save(id, {...original, file, info, isFinal: true});
        if (before) {
            store.announce(id);
        }
        return row;
    }

    /** Resolves with the asset's row. Callers share one download, and one's cancelling doesn't fail the others. */
    async function displayCopy(id, options = {}) {
        if (!running.has(id)) {
            running.set(
                id,
                fetchDisplay(id, options).finally(() => running.delete(id)),
            );
        }
        try {
            return await running.get(id);
        } catch (error) {
            stopIfCancelled(options.signal);
            return isCancelled(error) ? displayCopy(id, options) : Promise.reject(error);
        }
    }

    return {
        displayCopy,

        /** Swaps in the server's copy behind the scenes. If that fails, the next use tries again. */
        improve: (id, origin) => displayCopy(id, {origin}).catch(() => {}),

        async download(ids, {origin, onProgress, signal} = {}) {
            const rows = await Promise.all(ids.map(store.get));
            const wanted = ids.filter((_id, index) => !rows[index]?.isFinal && !rows[index]?.pending);
            const fractions = wanted.map(() => 0);
            const report = (index, fraction) => {
                fractions[index] = fraction;
                onProgress?.(fractions.reduce((sum, part) => sum + part) / wanted.length);
            };
            await Promise.all(
                wanted.map(async (id, index) => {
                    const options = {origin, signal, onProgress: (fraction) => report(index, fraction)};
                    const canDoWithout = (error) => isLasting(error) || (rows[index]?.file && !isCancelled(error));
                    await displayCopy(id, options).catch((error) => canDoWithout(error) || Promise.reject(error));
                    report(index, 1);
                }),
            );
        },

        async originalPath(id, {onProgress, signal} = {}) {
            let row = await store.get(id);
            if (!row?.hasOriginal) {
                const incoming = `${store.incoming}/${id}`;
                await api.download(`/assets/${id}`, {to: incoming, onProgress, signal});
                const source = await fileSource(files, incoming);
                const {type} = await inspectAsset(source);
                await files.move(incoming, store.pathOf(id, originalName({type})));
                row = await store.save(id, {type, bytes: source.size, hasOriginal: true});
            }
            return store.pathOf(id, originalName(row));
        },
    };
}
