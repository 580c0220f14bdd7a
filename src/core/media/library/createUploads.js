import pLimit from 'p-limit';
import {AppError} from '../../errors.js';
import {POSTER, originalName} from './createAssetStore.js';

/** Sends originals to the server, one at a time. */
export function createUploads({store, api, files, downloads}) {
    const inTurn = pLimit(1);

    async function send(row, {onProgress, signal}) {
        const file = store.pathOf(row.id, originalName(row));
        const fields = {sha256: row.sha256 ?? (await files.sha256(file)), ...(row.sourceUrl && {sourceUrl: row.sourceUrl})};
        await api.upload('/assets', {method: 'POST', file, fields, onProgress, signal});
        if (await files.exists(store.pathOf(row.id, POSTER))) {
            await api.upload(`/assets/${row.id}/poster`, {method: 'PUT', file: store.pathOf(row.id, POSTER), signal});
        }
        await store.save(row.id, {pending: false});
    }

    async function sendAll(rows, {onProgress, signal, improve = true} = {}) {
        const total = rows.reduce((sum, {bytes}) => sum + bytes, 0);
        let sent = 0;
        for (const row of rows) {
            const report = (fraction) => onProgress?.((sent + fraction * row.bytes) / total);
            // Whoever was ahead in the queue may have sent it already.
            await inTurn(async () => (await store.get(row.id))?.pending && send(row, {onProgress: report, signal})).catch((error) =>
                Promise.reject(Object.assign(error, {assetId: row.id})),
            );
            report(1);
            sent += row.bytes;
            if (improve && !row.isFinal) {
                downloads.improve(row.id).then((improved) => improved || row.file || store.announce(row.id));
            }
        }
    }

    async function uploadPending(ids, options) {
        const rows = await Promise.all(ids.map(store.get));
        await sendAll(
            rows.filter((row) => row?.pending),
            options,
        );
    }

    return {
        uploadPending,
        async upload(ids, options) {
            for (const id of ids) {
                if (!(await store.get(id))?.hasOriginal) {
                    throw new AppError(
                        'missing_file',
                        'A file in this scene is neither on this device nor on the server. Delete its object, or import it again.',
                        {assetId: id},
                    );
                }
                await store.save(id, {pending: true});
            }
            await uploadPending(ids, options);
        },
    };
}
