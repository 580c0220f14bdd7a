import {writeInBatches} from './sql';

const VALUE = 'iif(revision > 0, present, synced)';

// Named, because without statistics SQLite may walk the whole scene by its primary key.
const UNSENT_RECORDS = 'records INDEXED BY unsentRecords';
const UNSENT = 'sceneId = ? AND revision > 0';

const ASSET_ID = `${VALUE} ->> 'assetId'`;
const assetIdsOf = (sceneId) =>
    `(SELECT json_group_array(DISTINCT ${ASSET_ID}) FROM records INDEXED BY objectRecords
      WHERE sceneId = ${sceneId} AND collection = 'objects' AND ${ASSET_ID} IS NOT NULL)`;

const toText = (record) => (record === undefined ? null : JSON.stringify(record));
const toRecord = (text) => (text === null ? undefined : JSON.parse(text));

/** The `records` table: each record's synced, present and frozen values. */
export function recordRows(tx) {
    async function read(sceneId, column) {
        const rows = await tx.query(`SELECT collection, ${column} AS value FROM records WHERE sceneId = ? AND value IS NOT NULL`, [sceneId]);
        return rows.map(({collection, value}) => ({collection, record: JSON.parse(value)}));
    }

    async function readChanges(sceneId, column, condition) {
        const rows = await tx.query(`SELECT id, collection, synced, ${column} AS value FROM ${UNSENT_RECORDS} WHERE ${UNSENT} AND ${condition} ORDER BY id`, [
            sceneId,
        ]);
        return rows.map(({id, collection, synced, value}) => ({id, collection, before: toRecord(synced), after: toRecord(value)}));
    }

    async function dropEditsWhere(sceneId, condition) {
        await tx.query(`DELETE FROM ${UNSENT_RECORDS} WHERE ${UNSENT} AND ${condition} AND synced IS NULL`, [sceneId]);
        await tx.query(`UPDATE ${UNSENT_RECORDS} SET revision = 0, present = NULL, frozenRevision = 0, frozen = NULL WHERE ${UNSENT} AND ${condition}`, [
            sceneId,
        ]);
    }

    const thaw = (sceneId) => tx.query(`UPDATE ${UNSENT_RECORDS} SET frozenRevision = 0, frozen = NULL WHERE ${UNSENT}`, [sceneId]);

    return {
        entries: (sceneId) => read(sceneId, VALUE),

        syncedEntries: (sceneId) => read(sceneId, 'synced'),

        async record(sceneId, id) {
            const [row] = await tx.query(`SELECT ${VALUE} AS value FROM records WHERE sceneId = ? AND id = ?`, [sceneId, id]);
            return row && toRecord(row.value);
        },

        writeEdits: (sceneId, changes) =>
            writeInBatches(
                tx,
                changes,
                ({id, collection, after}) => [sceneId, id, collection, 1, toText(after)],
                (values) =>
                    `INSERT INTO records (sceneId, id, collection, revision, present) VALUES ${values}
                     ON CONFLICT DO UPDATE SET collection = excluded.collection, present = excluded.present, revision = revision + 1`,
            ),

        async writeSynced(sceneId, changes) {
            await writeInBatches(
                tx,
                changes.filter(({after}) => after),
                ({id, collection, after}) => [sceneId, id, collection, toText(after)],
                (values) => `INSERT OR REPLACE INTO records (sceneId, id, collection, synced) VALUES ${values}`,
            );
            const removed = changes.filter(({after}) => !after).map(({id}) => id);
            await tx.query('DELETE FROM records WHERE sceneId = ? AND id IN (SELECT value FROM json_each(?))', [sceneId, JSON.stringify(removed)]);
        },

        dropEdits: (sceneId) => dropEditsWhere(sceneId, 'TRUE'),

        async dropEmptyEdits(sceneId) {
            await dropEditsWhere(sceneId, 'present IS synced');
            return (await tx.query(`SELECT 1 FROM ${UNSENT_RECORDS} WHERE ${UNSENT} LIMIT 1`, [sceneId])).length > 0;
        },

        dropRecords: (sceneId) => tx.query('DELETE FROM records WHERE sceneId = ?', [sceneId]),

        freeze: (sceneId) => tx.query(`UPDATE ${UNSENT_RECORDS} SET frozenRevision = revision, frozen = present WHERE ${UNSENT}`, [sceneId]),

        unsentChanges: (sceneId) => readChanges(sceneId, 'present', 'TRUE'),

        frozenChanges: (sceneId) => readChanges(sceneId, 'frozen', 'frozenRevision > 0'),

        async confirmFrozen(sceneId) {
            await tx.query(`UPDATE ${UNSENT_RECORDS} SET synced = frozen WHERE ${UNSENT} AND frozenRevision > 0`, [sceneId]);
            await dropEditsWhere(sceneId, 'revision = frozenRevision');
            await thaw(sceneId);
        },

        thaw,

        assetIds: async (sceneId) => JSON.parse((await tx.query(`SELECT ${assetIdsOf('?')} AS ids`, [sceneId]))[0].ids),

        async measure(sceneIds) {
            // Of a bare column, SQLite gives the length without reading the value.
            const bytes = '(SELECT total(octet_length(synced)) + total(octet_length(present)) FROM records WHERE sceneId = asked.value)';
            const rows = await tx.query(`SELECT value AS id, ${bytes} AS bytes, ${assetIdsOf('asked.value')} AS assetIds FROM json_each(?) asked`, [
                JSON.stringify(sceneIds),
            ]);
            return rows.map((row) => ({...row, assetIds: JSON.parse(row.assetIds)}));
        },
    };
}
