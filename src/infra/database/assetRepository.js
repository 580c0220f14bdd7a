async function read(db, id) {
    const [row] = await db.query('SELECT fields FROM assets WHERE id = ?', [id]);
    return row && JSON.parse(row.fields);
}

/** The rows of the assets on this device. Their bytes are files; see core/media/library. */
export const createAssetRepository = (db) => ({
    get: (id) => read(db, id),
    /** Adds a row or changes some of its fields, and returns it. */
    merge: (id, fields, {deviceBytes, usedAt}) =>
        db.transaction(async (tx) => {
            const row = {...(await read(tx, id)), ...fields, id};
            await tx.query('INSERT OR REPLACE INTO assets (id, fields, pending, deviceBytes, usedAt) VALUES (?, ?, ?, ?, ?)', [
                id,
                JSON.stringify(row),
                row.pending ? 1 : 0,
                deviceBytes,
                usedAt,
            ]);
            return row;
        }),
    markUsed: (id, usedAt) => db.query('UPDATE assets SET usedAt = ? WHERE id = ?', [usedAt, id]),
    async list() {
        const rows = await db.query('SELECT id, deviceBytes AS bytes, usedAt AS usedAt, pending FROM assets ORDER BY usedAt', []);
        return rows.map((row) => ({...row, pending: Boolean(row.pending)}));
    },
    remove: (id) => db.query('DELETE FROM assets WHERE id = ?', [id]),
});
