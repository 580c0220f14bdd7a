import {writeInBatches} from './sql';

/** The device's list of collected publications. core/discovery/shelf.js describes an item. */
export const createCollectionRepository = (db) => ({
    async list() {
        const rows = await db.query('SELECT * FROM collected');
        return rows.map((row) => ({
            publication: JSON.parse(row.publication),
            wanted: Boolean(row.wanted),
            savedKey: row.savedKey,
            keepOffline: Boolean(row.keepOffline),
            usedAt: row.usedAt,
        }));
    },

    put: (items) =>
        db.transaction((tx) =>
            writeInBatches(
                tx,
                items,
                ({publication, wanted, savedKey, keepOffline, usedAt}) => [publication.id, JSON.stringify(publication), wanted, savedKey, keepOffline, usedAt],
                (values) => `INSERT INTO collected (id, publication, wanted, savedKey, keepOffline, usedAt) VALUES ${values}
                    ON CONFLICT (id) DO UPDATE SET publication = excluded.publication, wanted = excluded.wanted, savedKey = excluded.savedKey,
                        keepOffline = excluded.keepOffline, usedAt = excluded.usedAt`,
            ),
        ),

    remove: (id) => db.query('DELETE FROM collected WHERE id = ?', [id]),

    keepAssets: (id, assetIds) =>
        db.transaction(async (tx) => {
            await tx.query('DELETE FROM collectedAssets WHERE publicationId = ?', [id]);
            await writeInBatches(
                tx,
                assetIds,
                (assetId) => [id, assetId],
                (values) => `INSERT INTO collectedAssets (publicationId, assetId) VALUES ${values}`,
            );
        }),

    assetIds: async (id) => (await db.query('SELECT assetId FROM collectedAssets WHERE publicationId = ?', [id])).map((row) => row.assetId),
});
