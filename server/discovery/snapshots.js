import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {assetIdsOf, entriesToWire} from '../../src/core/scene/index.js';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const STORED_BYTES = 'octet_length(gzipped) + cover_bytes AS bytes';

/** Frozen scenes. Each is stored as it is sent, and holds on to its assets. `write` gives the bytes that it adds, and `remove` those it frees. */
export function createSnapshots({sql, assets}) {
    assets.keepWhileIn('SELECT owner_id, asset_id FROM publication_assets');

    async function remove(id, transaction) {
        const [removed] = await sql(`DELETE FROM publication_snapshots WHERE publication_id = $1 RETURNING ${STORED_BYTES}`, [id], transaction);
        return removed?.bytes ?? 0;
    }

    async function readGzipped(id, transaction) {
        const [snapshot] = await sql('SELECT gzipped FROM publication_snapshots WHERE publication_id = $1', [id], transaction);
        return snapshot?.gzipped ?? Promise.reject(noLongerAvailable());
    }

    async function assetsOf(row) {
        const used = await sql('SELECT asset_id FROM publication_assets WHERE publication_id = $1', [row.id]);
        const ids = used.map((use) => use.asset_id);
        return assets.describe(row.owner_id, ids);
    }

    return {
        remove,
        readGzipped,
        assetsOf,
        readJson: async (id, transaction) => gunzip(await readGzipped(id, transaction)),

        async write({id, ownerId, sceneId}, {version, entries, coverBytes}, transaction) {
            const gzipped = await gzip(JSON.stringify({id: sceneId, version, full: true, ...entriesToWire(entries, {whole: true})}));
            const freed = await remove(id, transaction);
            const [{bytes}] = await sql(
                `INSERT INTO publication_snapshots (publication_id, gzipped, cover_bytes) VALUES ($1, $2, $3) RETURNING ${STORED_BYTES}`,
                [id, gzipped, coverBytes],
                transaction,
            );
            await sql(
                'INSERT INTO publication_assets (publication_id, owner_id, asset_id) SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING',
                [id, ownerId, assetIdsOf(entries)],
                transaction,
            );
            return bytes - freed;
        },

        uses: async (id, assetId) => (await sql('SELECT 1 FROM publication_assets WHERE publication_id = $1 AND asset_id = $2', [id, assetId])).length > 0,

        async downloadBytes(row) {
            const [snapshot] = await sql('SELECT octet_length(gzipped) AS bytes FROM publication_snapshots WHERE publication_id = $1', [row.id]);
            return (await assetsOf(row)).reduce((sum, asset) => sum + asset.displayBytes, snapshot?.bytes ?? 0);
        },
    };
}
