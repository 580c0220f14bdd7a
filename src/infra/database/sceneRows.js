import {foldText, termsOf} from 'core/discovery/search';
import {writeInBatches} from './sql';

const LISTED = 'NOT gone AND (NOT deleting OR conflictVersion > 0)';
const WAITING = '(unsent OR saveId IS NOT NULL OR deleting OR setAside > 0 OR thumbnailUnsent OR conflictVersion > 0)';
const LACKING_FILES = `(${LISTED} AND NOT filesReady AND (keepOffline OR (downloaded AND usedAt > 0)))`;
const STALE_THUMBNAIL = `iif(gone, thumbnail IS NOT NULL, NOT ${WAITING} AND serverThumbnailKey IS NOT NULL AND thumbnailKey IS NOT serverThumbnailKey)`;
const SELECT = `SELECT *, ${WAITING} AS waiting, ${LACKING_FILES} AS lackingFiles, ${STALE_THUMBNAIL} AS staleThumbnail FROM scenes`;

const ORDERS = {edited: 'editedAt DESC, id DESC', created: 'createdAt DESC, id DESC', title: 'sortTitle, id'};

const NEWEST = `SELECT id FROM scenes WHERE ${LISTED} ORDER BY ${ORDERS.edited} LIMIT 60`;

const FILTERS = {
    waiting: WAITING,
    outOfStep: `${WAITING} OR serverVersion > baseVersion`,
    lackingFiles: LACKING_FILES,
    thumbnailDue: `${STALE_THUMBNAIL} AND (gone OR downloaded OR id IN (${NEWEST}))`,
    downloaded: 'downloaded',
    everSynced: 'serverVersion > 0',
};

const withSortTitle = (row) => (row.title === undefined ? row : {...row, sortTitle: foldText(row.title)});

/** The `scenes` table: one row of sync state for each scene, downloaded or not. */
export const sceneRows = (tx, touch) => ({
    get: async (id) => (await tx.query(`${SELECT} WHERE id = ?`, [id]))[0],

    getMany: (ids) => tx.query(`${SELECT} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]),

    where: (filter) => tx.query(`${SELECT} WHERE ${FILTERS[filter]} ORDER BY ${ORDERS.edited}`),

    list({search = '', sort = 'edited', limit = -1}) {
        const words = termsOf(search);
        const matches = words.map(() => ' AND instr(sortTitle, ?)').join('');
        return tx.query(`${SELECT} WHERE ${LISTED}${matches} ORDER BY ${ORDERS[sort]} LIMIT ?`, [...words, limit]);
    },

    async put(scenes) {
        const rows = scenes.map(withSortTitle);
        const columns = Object.keys(rows[0] ?? {});
        const updates = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
        await writeInBatches(
            tx,
            rows,
            (row) => columns.map((column) => row[column]),
            (values) => `INSERT INTO scenes (${columns}) VALUES ${values} ON CONFLICT (id) DO UPDATE SET ${updates}`,
        );
        touch(rows.map(({id}) => id));
    },

    async update(id, patch) {
        const values = withSortTitle(patch);
        await tx.query(`UPDATE scenes SET ${Object.keys(values).map((column) => `${column} = ?`)} WHERE id = ?`, [...Object.values(values), id]);
        touch([id]);
    },

    async remove(id) {
        await tx.query('DELETE FROM scenes WHERE id = ?', [id]);
        touch([id]);
    },

    cursor: async () => (await tx.query('SELECT since FROM listCursor'))[0]?.since,

    async setCursor(since) {
        await tx.query('INSERT OR REPLACE INTO listCursor VALUES (1, ?)', [since]);
        touch([]);
    },
});
