/**
 * Makes every cursor that devices hold recognisably old, for one account or else for all. The time in microseconds is
 * past any tick of the lost database, even one that was itself restored.
 */
export async function restartClocks(sql, ownerId, transaction) {
    const values = [Date.now() * 1000, ownerId];
    await sql(
        `UPDATE scenes SET tick = $1::bigint + place FROM (
             SELECT id, row_number() OVER (PARTITION BY owner_id ORDER BY tick) AS place FROM scenes WHERE $2::uuid IS NULL OR owner_id = $2
         ) ranked WHERE ranked.id = scenes.id`,
        values,
        transaction,
    );
    await sql(
        `INSERT INTO scene_clocks (owner_id, first_tick, tick)
         SELECT id, $1::bigint, $1::bigint + (SELECT count(*) FROM scenes WHERE owner_id = users.id) FROM users WHERE $2::uuid IS NULL OR id = $2
         ON CONFLICT (owner_id) DO UPDATE SET first_tick = excluded.first_tick, tick = excluded.tick`,
        values,
        transaction,
    );
}
