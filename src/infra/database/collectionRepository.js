import {writeInBatches} from './sql';

/** The device's list of collected publications. core/discovery/shelf.js describes an item. */
export const createCollectionRepository = (db) => ({
    async list() {
        const rows = await db.query('SELECT * FROM collected');
        return rows.map((row) => ({
            publication: JSON.parse(row.publication),
            wanted: Boolean(row.wanted),
            savedKey: row.saved_key,
            keepOffline: Boolean(row.keep_offline),
            usedAt: row.used_at,
        }));
    },

    put: (items) =>
        db.transaction((tx) =>
            writeInBatches(
                tx,
                items,
                ({publication, wanted, savedKey, keepOffline, usedAt}) => [publication.id, JSON.stringify(publication), wanted, savedKey, keepOffline, usedAt],
                (values) => `INSERT INTO collected (id, publication, wanted, saved_key, keep_offline, used_at) VALUES ${values}
                    ON CONFLICT (id) DO UPDATE SET publication = excluded.publication, wanted = excluded.wanted, saved_key = excluded.saved_key,
                        keep_offline = excluded.keep_offline, used_at = excluded.used_at`,
            ),
        ),

    remove: (id) => db.query('DELETE FROM collected WHERE id = ?', [id]),

    keepAssets: (id, assetIds) =>
        db.transaction(async (tx) => {
            await tx.query('DELETE FROM collected_assets WHERE publication_id = ?', [id]);
            await writeInBatches(
                tx,
                assetIds,
                (assetId) => [id, assetId],
                (values) => `INSERT INTO collected_assets (publication_id, asset_id) VALUES ${values}`,
            );
        }),

    assetIds: async (id) => (await db.query('SELECT asset_id FROM collected_assets WHERE publication_id = ?', [id])).map((row) => row.asset_id),
});
