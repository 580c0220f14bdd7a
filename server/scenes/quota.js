import {httpError} from '../http/errors.js';

/** What a row counts for besides its content: about what its other columns and its indexes take. */
export const ROW_BYTES = 400;

/** SQL for what the rows of a table count for, given each one's content in a column `bytes`. */
export const bytesOfRows = (table) => `(SELECT coalesce(sum(bytes + ${ROW_BYTES}), 0)::float8 FROM ${table})`;

/** The room that an account's scenes take, with their History, thumbnails and publications. The total is on the owner's clock. */
export function createQuota({sql, settings: {sceneQuotaBytes}}) {
    /** Call it in the transaction that has added `bytes`, which a refusal undoes. */
    function check({bytes, total}) {
        if (bytes > 0 && total > sceneQuotaBytes) {
            throw httpError(413, 'storage_full', 'Your account is full. See Settings → Storage.');
        }
    }

    return {
        check,

        usedBytes: async (ownerId) => (await sql('SELECT stored_bytes::float8 AS total FROM scene_clocks WHERE owner_id = $1', [ownerId]))[0]?.total ?? 0,

        /** Counts `bytes` more, or fewer. It locks the owner's clock, so call it last. */
        async charge(ownerId, bytes, transaction) {
            const query = 'UPDATE scene_clocks SET stored_bytes = stored_bytes + $2 WHERE owner_id = $1 RETURNING stored_bytes::float8 AS total';
            const [clock] = await sql(query, [ownerId, bytes], transaction);
            check({bytes, ...clock});
        },
    };
}
