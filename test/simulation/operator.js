const OWNED = 'scene_id IN (SELECT id FROM scenes WHERE owner_id = $1)';
const TABLES = {scenes: 'owner_id = $1', scene_records: OWNED, scene_versions: OWNED, scene_sides: OWNED};

const NAMED_ASSETS = `SELECT asset_id FROM scene_records WHERE ${OWNED} AND asset_id IS NOT NULL UNION SELECT unnest(asset_ids) FROM scene_sides WHERE ${OWNED}`;

const rowsOfScene = (backup, id) => [...backup.scene_records, ...backup.scene_sides].filter((row) => row.scene_id === id);

/** What the server's jobs and its operator do to all accounts, done to one, since other runs share the database. */
export function createOperator(server, ownerId) {
    const sql = (text, ...values) => server.sql(text, [ownerId, ...values]);

    async function backUp() {
        const lists = Object.entries(TABLES).map(([table, owned]) => `(SELECT coalesce(json_agg(t), '[]') FROM ${table} t WHERE ${owned}) AS ${table}`);
        return (await sql(`SELECT ${lists}`))[0];
    }

    return {
        backUp,

        /** Goes back to a backup, as the after-restore command leaves it. Gives each scene's rows, `before` and `after`. */
        async restore(backup) {
            const before = await backUp();
            const [{first}] = await sql(
                `WITH emptied AS (DELETE FROM scenes WHERE owner_id = $1)
                 UPDATE scene_clocks SET first_tick = tick + 1, tick = tick + 1 + $2 WHERE owner_id = $1 RETURNING first_tick::integer AS first`,
                backup.scenes.length,
            );
            const rows = {
                ...backup,
                scenes: backup.scenes.map((scene) => ({...scene, tick: first + backup.scenes.filter(({tick}) => tick <= scene.tick).length})),
            };
            const inserts = Object.keys(TABLES).map(
                (table) => `new_${table} AS (INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1::json -> '${table}'))`,
            );
            await server.sql(`WITH ${inserts} SELECT`, [rows]);
            return before.scenes.map(({id}) => ({id, before: rowsOfScene(before, id), after: rowsOfScene(backup, id)}));
        },

        /** A day passes, and the files that no save has named are dropped. */
        sweepAssets: () => sql(`DELETE FROM assets WHERE owner_id = $1 AND id NOT IN (${NAMED_ASSETS})`),

        /** The files that a scene or its History names and the server lacks. */
        findLostAssets: async () => (await sql(`${NAMED_ASSETS} EXCEPT SELECT id FROM assets WHERE owner_id = $1`)).map((row) => row.asset_id),

        emptyAccount: () =>
            sql('WITH emptied AS (DELETE FROM scenes WHERE owner_id = $1), forgotten AS (DELETE FROM rate_limits) DELETE FROM assets WHERE owner_id = $1'),
    };
}
