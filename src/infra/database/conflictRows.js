/** The other side of each conflict, and the sides that weren't chosen until History has them. */
export const conflictRows = (tx) => ({
    async otherSide(sceneId) {
        const [row] = await tx.query('SELECT other FROM conflicts WHERE sceneId = ?', [sceneId]);
        return row && JSON.parse(row.other);
    },

    setOtherSide: (sceneId, other) =>
        other
            ? tx.query('INSERT OR REPLACE INTO conflicts VALUES (?, ?)', [sceneId, JSON.stringify(other)])
            : tx.query('DELETE FROM conflicts WHERE sceneId = ?', [sceneId]),

    addSetAside: (sceneId, {id, body}) => tx.query('INSERT INTO sidesSetAside VALUES (?, ?, ?)', [id, sceneId, JSON.stringify(body)]),

    async firstSetAside(sceneId) {
        const [row] = await tx.query('SELECT id, body FROM sidesSetAside WHERE sceneId = ? ORDER BY rowid LIMIT 1', [sceneId]);
        return row && {id: row.id, body: JSON.parse(row.body)};
    },

    async setAsideAssetIds() {
        const rows = await tx.query(
            "SELECT DISTINCT value ->> 'assetId' AS assetId FROM sidesSetAside, json_each(body, '$.objects') WHERE assetId IS NOT NULL",
        );
        return rows.map((row) => row.assetId);
    },

    removeSetAside: (id) => tx.query('DELETE FROM sidesSetAside WHERE id = ?', [id]),
});
