import {httpError, notFound} from '../http/errors.js';

const LIST_PAGE = 500;

const CHANGING = {
    title: 'title',
    version: 'version',
    oldestVersion: 'oldest_version',
    deleted: 'deleted',
    objectCount: 'object_count',
    pointCount: 'point_count',
    recordBytes: 'record_bytes',
    thumbnailKey: 'thumbnail_key',
    thumbnailBytes: 'thumbnail_bytes',
    updatedBy: 'updated_by',
    updatedAt: 'updated_at',
};
const COLUMNS = Object.entries({id: 'id', ownerId: 'owner_id', tick: 'tick', createdAt: 'created_at', ...CHANGING});

const OWNED = `SELECT ${COLUMNS.map(([name, column]) => `${column} AS "${name}"`)} FROM scenes WHERE owner_id = $1`;

const ANNOUNCE = `
    WITH clock AS (
        INSERT INTO scene_clocks AS c (owner_id, tick, stored_bytes) VALUES ($1, 1, $3)
        ON CONFLICT (owner_id) DO UPDATE SET tick = c.tick + 1, stored_bytes = c.stored_bytes + $3 RETURNING tick, stored_bytes
    )
    UPDATE scenes SET tick = clock.tick, ${Object.values(CHANGING).map((column, index) => `${column} = $${index + 4}`)}
    FROM clock WHERE id = $2 RETURNING stored_bytes::float8 AS total`;

export function summaryOf({id, ownerId, title, thumbnailKey, version, deleted, createdAt, updatedAt, updatedBy}) {
    return {id, ownerId, title, thumbnailKey, version, deleted, createdAt, updatedAt, updatedBy};
}

export const conflictWith = ({version, deleted}) => httpError(409, 'conflict', 'This scene was changed on another device', {body: {version, deleted}});

export function createSceneRows({sql, sequelize}, {quota}) {
    return {
        /** Runs `work` in the caller's transaction, or in one of its own. */
        within: (transaction, work) => (transaction ? work(transaction) : sequelize.transaction(work)),

        add: (ownerId, id, transaction) => sql('INSERT INTO scenes (owner_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [ownerId, id], transaction),

        exists: async (ownerId, id, transaction) => (await sql(`${OWNED} AND id = $2`, [ownerId, id], transaction)).length > 0,

        /** The owner's scene, or a 404. A `lock` leaves its key free, so rows that refer to it can still be written. */
        async find(ownerId, id, {transaction, lock = false, includeDeleted = false} = {}) {
            const [scene] = await sql(`${OWNED} AND id = $2 ${lock ? 'FOR NO KEY UPDATE' : ''}`, [ownerId, id], transaction);
            if (!scene || (scene.deleted && !includeDeleted)) {
                throw notFound('Scene');
            }
            return scene;
        },

        /**
         * Changes a locked row, moves it to the end of its owner's list, and counts `bytes` towards their quota. The owner's
         * clock stays locked until the commit, so ticks become visible in order and a cursor can't pass a slow transaction. Call it last.
         */
        async announce(scene, values, {bytes, evenIfFull, transaction}) {
            const changed = {...scene, ...values};
            const [{total}] = await sql(ANNOUNCE, [scene.ownerId, scene.id, bytes, ...Object.keys(CHANGING).map((name) => changed[name])], transaction);
            if (!evenIfFull) {
                quota.check({bytes, total});
            }
        },

        /** A cursor that this database can't have given lists everything again, with `restored`. */
        async changedSince(ownerId, cursor) {
            const [clock = {first: '0', tick: '0'}] = await sql('SELECT first_tick AS first, tick FROM scene_clocks WHERE owner_id = $1', [ownerId]);
            const restored = Boolean(cursor) && (BigInt(cursor) < BigInt(clock.first) || BigInt(cursor) > BigInt(clock.tick));
            const since = cursor && !restored ? cursor : clock.first;
            const rows = since === clock.tick ? [] : await sql(`${OWNED} AND tick > $2 ORDER BY tick LIMIT ${LIST_PAGE + 1}`, [ownerId, since]);
            const page = rows.slice(0, LIST_PAGE);
            return {scenes: page.map(summaryOf), cursor: page.at(-1)?.tick ?? since, hasMore: rows.length > LIST_PAGE, ...(restored && {restored})};
        },

        /** The deleted scenes of which History still holds something. */
        async restorable(ownerId) {
            const hasHistory = 'oldest_version <= version OR EXISTS (SELECT FROM scene_sides WHERE scene_id = scenes.id)';
            return {scenes: (await sql(`${OWNED} AND deleted AND (${hasHistory}) ORDER BY updated_at DESC`, [ownerId])).map(summaryOf)};
        },
    };
}
