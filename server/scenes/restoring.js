/**
 * Makes every cursor that devices hold recognisably old. The time in microseconds is past any tick of the lost
 * database, even one that was itself restored.
 * @returns {Promise<number>} the number of accounts
 */
export const restartClocks = ({sql, sequelize}) =>
    sequelize.transaction(async (transaction) => {
        const firstTick = Date.now() * 1000;
        await sql(
            `UPDATE scenes SET tick = $1::bigint + place
             FROM (SELECT id, row_number() OVER (PARTITION BY owner_id ORDER BY tick) AS place FROM scenes) ranked WHERE ranked.id = scenes.id`,
            [firstTick],
            transaction,
        );
        const clocks = await sql(
            `INSERT INTO scene_clocks (owner_id, first_tick, tick) SELECT id, $1::bigint, $1::bigint + (SELECT count(*) FROM scenes WHERE owner_id = users.id) FROM users
             ON CONFLICT (owner_id) DO UPDATE SET first_tick = excluded.first_tick, tick = excluded.tick RETURNING 1`,
            [firstTick],
            transaction,
        );
        return clocks.length;
    });
