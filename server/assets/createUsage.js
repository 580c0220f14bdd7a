import {KB} from '../../src/core/limits.js';
import {tooLarge} from '../../src/core/media/refusals.js';
import {formatBytes} from '../../src/core/numbers.js';
import {notFound} from '../http/errors.js';
import {INCOMING} from '../mediaFolder.js';
import {ASSETS} from './fileKeys.js';

const DAY_MS = 24 * 60 * 60 * 1000;

// An asset is uploaded before the save that uses it, so an unused one is kept for a while.
const GRACE = '1 day';
const GRACE_WHEN_FULL = '1 hour';

// A tiny file can unpack to a large display copy, and has a folder and maybe a poster too.
const COUNTED_BYTES = `greatest(bytes, (display -> 'bytes')::bigint, CASE WHEN has_poster THEN ${256 * KB} ELSE ${16 * KB} END)`;

/** Which assets are still wanted, and how much an account may store. */
export function createUsage({sql, settings, media}) {
    const uses = [];

    async function deleteUnused({grace, ownerId = null, transaction}) {
        // EXCEPT reads each use once. With NOT EXISTS, a wrong guess by the planner reads them all again for each asset.
        const unused = ['SELECT owner_id, id AS asset_id FROM assets WHERE wanted_at < now() - $1::interval', ...uses]
            .map((select) => `SELECT owner_id, asset_id FROM (${select}) listed WHERE $2::uuid IS NULL OR owner_id = $2`)
            .join(' EXCEPT ');
        const rows = await sql(
            `DELETE FROM assets WHERE wanted_at < now() - $1::interval AND storage_key = ANY (ARRAY(
                 SELECT (SELECT storage_key FROM assets WHERE owner_id = unused.owner_id AND id = unused.asset_id) FROM (${unused}) unused
             )) RETURNING storage_key`,
            [grace, ownerId],
            transaction,
        );
        return rows.map((row) => row.storage_key);
    }

    async function removeFiles(keys) {
        for (const key of keys) {
            await media.remove(key);
        }
    }

    // What a crash or a rolled-back transaction left on disk.
    async function removeStrays() {
        for (const parent of [INCOMING, ...(await media.keysIn(ASSETS))]) {
            const strays = await sql('SELECT key FROM unnest($1::text[]) key WHERE NOT EXISTS (SELECT 1 FROM assets WHERE storage_key = key)', [
                await media.keysIn(parent),
            ]);
            for (const {key} of strays) {
                if ((await media.ageOf(key)) > DAY_MS) {
                    await media.remove(key);
                }
            }
        }
    }

    async function usedBytes(ownerId, transaction) {
        const [{used}] = await sql(`SELECT coalesce(sum(${COUNTED_BYTES}), 0) AS used FROM assets WHERE owner_id = $1`, [ownerId], transaction);
        return Number(used);
    }

    return {
        usedBytes,

        /** Display copies are made after their files were let in, so they can take an account past its quota. */
        isFarPastQuota: async (ownerId) => (await usedBytes(ownerId)) > 2 * settings.storageQuotaBytes,

        /** Takes a SELECT of `owner_id, asset_id` that names every asset that a subject still uses. */
        keepWhileIn(select) {
            uses.push(select);
        },

        /** Which of `ids` the owner lacks, and the bytes of the rest. The sweep then leaves those alone while they are put to use. */
        async check(ownerId, ids, {transaction} = {}) {
            if (ids.length === 0) {
                return {missing: [], bytes: 0};
            }
            await sql(
                `UPDATE assets SET wanted_at = now() WHERE owner_id = $1 AND id IN (
                    SELECT id FROM assets WHERE owner_id = $1 AND id = ANY($2::uuid[]) AND wanted_at < now() - interval '10 minutes' ORDER BY id FOR UPDATE
                )`,
                [ownerId, ids],
                transaction,
            );
            const rows = await sql('SELECT id, bytes FROM assets WHERE owner_id = $1 AND id = ANY($2::uuid[])', [ownerId, ids], transaction);
            const held = new Set(rows.map((row) => row.id));
            return {missing: ids.filter((id) => !held.has(id.toLowerCase())), bytes: rows.reduce((sum, row) => sum + row.bytes, 0)};
        },

        /** Makes the transaction the only one that is adding to this owner's assets, and holds off the purge of their files. */
        async lockOwner(ownerId, transaction) {
            if ((await sql('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [ownerId], transaction)).length === 0) {
                throw notFound('That account');
            }
            await sql('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`assets ${ownerId}`], transaction);
        },

        async makeRoom(ownerId, bytes, transaction) {
            const quota = settings.storageQuotaBytes;
            if ((await usedBytes(ownerId, transaction)) + bytes <= quota) {
                return;
            }
            const keys = await deleteUnused({grace: GRACE_WHEN_FULL, ownerId, transaction});
            transaction.afterCommit(() => removeFiles(keys));
            const used = await usedBytes(ownerId, transaction);
            if (used + bytes > quota) {
                const reason = `Your account's storage is full: ${formatBytes(used)} of ${formatBytes(quota)} is used, and this needs ${formatBytes(bytes)}.`;
                throw Object.assign(tooLarge(`${reason} Delete scenes that you no longer need, then clear History in Settings → Storage.`), {
                    code: 'storage_full',
                });
            }
        },

        dropUnused: async (ownerId) => removeFiles(await deleteUnused({grace: GRACE_WHEN_FULL, ownerId})),

        async sweep() {
            const keys = await deleteUnused({grace: GRACE});
            await removeFiles(keys);
            await removeStrays();
            return keys.length;
        },
    };
}
