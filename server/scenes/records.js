import {assetIdsOf} from '../../src/core/scene/objects.js';
import {holderOf} from '../../src/core/scene/records.js';
import {SCENE} from '../../src/core/scene/schema.js';
import {bytesOfRows} from './quota.js';

const toEntry = ({collection, body}) => ({collection, record: JSON.parse(body)});

const HELD_AT_VERSION = 'scene_id = $1 AND from_version <= $2 AND (until_version IS NULL OR until_version > $2)';

/** Scenes' records through time. A version's rows never change, so reading one needs no lock. */
export const createRecords = ({sql}) => ({
    at: async (sceneId, version, transaction) =>
        (await sql(`SELECT collection, body FROM scene_records WHERE ${HELD_AT_VERSION}`, [sceneId, version], transaction)).map(toEntry),

    /** What changed after `since`, up to `version`. The scene's own record always comes along. */
    async between(sceneId, since, version) {
        const rows = await sql(
            `SELECT id, collection, body FROM scene_records WHERE ${HELD_AT_VERSION} AND from_version > $3
             UNION ALL SELECT id, collection, body FROM scene_records
                 WHERE scene_id = $1 AND id = 'scene' AND from_version <= $3 AND (until_version IS NULL OR until_version > $2)`,
            [sceneId, version, since],
        );
        const ended = await sql('SELECT id FROM scene_records WHERE scene_id = $1 AND until_version <= $2 AND until_version > $3 AND from_version <= $3', [
            sceneId,
            version,
            since,
        ]);
        const present = new Set(rows.map(({id}) => id));
        return {entries: rows.map(toEntry), removed: ended.map(({id}) => id).filter((id) => !present.has(id))};
    },

    /** The present records with these ids, those that `holderIds` hold, and every object that any of them hangs from. */
    async around(sceneId, ids, holderIds, transaction) {
        const present = 'scene_id = $1 AND until_version IS NULL';
        // LIMIT 1 makes each step a look-up by key, whatever the planner guesses about the scene's size.
        const rows = await sql(
            `WITH RECURSIVE wanted (id) AS (
                 (SELECT unnest($2::text[]) UNION SELECT id FROM scene_records WHERE ${present} AND holder_id = ANY($3::text[]) AND holder_id IS NOT NULL)
                 UNION SELECT holder_id FROM wanted, LATERAL (SELECT holder_id FROM scene_records WHERE ${present} AND id = wanted.id LIMIT 1) found
             )
             SELECT collection, body FROM wanted, LATERAL (SELECT collection, body FROM scene_records WHERE ${present} AND id = wanted.id LIMIT 1) found`,
            [sceneId, ids, holderIds],
            transaction,
        );
        return rows.map(toEntry);
    },

    /** Those of `ids` that the scene has now, in upper or lower case too, as it spells them; and its `own` record. */
    async spellings(sceneId, ids, transaction) {
        const rows = await sql(
            `SELECT id, body FROM (SELECT DISTINCT unnest(ARRAY[sent, lower(sent), upper(sent)]) AS wanted FROM unnest($2::text[]) sent) spellings,
             LATERAL (
                 SELECT id, CASE id WHEN $3 THEN body END AS body FROM scene_records WHERE scene_id = $1 AND until_version IS NULL AND id = wanted LIMIT 1
             ) found`,
            [sceneId, [SCENE, ...ids], SCENE],
            transaction,
        );
        const own = rows.find(({id}) => id === SCENE);
        return {own: own && JSON.parse(own.body), present: rows.flatMap((row) => (row === own ? [] : row.id))};
    },

    /** Gives the bytes that the new rows count for. */
    async write(sceneId, version, changes, transaction) {
        const ended = changes.filter(({before}) => before).map(({id}) => id);
        const begun = changes.filter(({after}) => after);
        const columns = [
            ({id}) => id,
            ({collection}) => collection,
            ({collection, after}) => holderOf(collection, after),
            ({collection, after}) => assetIdsOf([{collection, record: after}])[0],
            ({after}) => JSON.stringify(after),
        ];
        // Counting `ended` makes it run first, as the index of present rows needs.
        const [{bytes}] = await sql(
            `WITH ended AS (
                 UPDATE scene_records SET until_version = $2 WHERE scene_id = $1 AND until_version IS NULL AND id = ANY($3::text[]) RETURNING id
             ), begun AS (
                 INSERT INTO scene_records (scene_id, from_version, id, collection, holder_id, asset_id, body)
                 SELECT $1, $2, * FROM unnest($4::text[], $5::text[], $6::text[], $7::uuid[], $8::text[]) WHERE (SELECT count(*) FROM ended) >= 0
                 RETURNING octet_length(body) AS bytes
             )
             SELECT ${bytesOfRows('begun')} AS bytes`,
            [sceneId, version, ended, ...columns.map((column) => begun.map(column))],
            transaction,
        );
        return bytes;
    },

    async presentAssetIds(sceneId, transaction) {
        const query = 'SELECT DISTINCT asset_id FROM scene_records WHERE scene_id = $1 AND until_version IS NULL AND asset_id IS NOT NULL';
        return (await sql(query, [sceneId], transaction)).map((row) => row.asset_id);
    },
});
