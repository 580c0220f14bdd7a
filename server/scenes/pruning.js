import {HISTORY_DAYS} from '../../src/core/sync/wire.js';
import {bytesOfRows} from './quota.js';

const EMPTIED = {title: 'Deleted scene', thumbnailKey: null, thumbnailBytes: 0, objectCount: 0, pointCount: 0, recordBytes: 0};

// A request may still be reading the version that a save has just replaced.
const STILL_READ = '1 minute';

// $1 is how long ago a version must have been replaced, and $2 how old a deletion or a side must be.
const DUE = `
    SELECT id, owner_id AS "ownerId", max(kept) AS kept FROM (
        SELECT s.id, owner_id, v.version AS kept FROM scene_versions v JOIN scenes s ON s.id = scene_id
        WHERE (v.version > oldest_version AND v.created_at < now() - $1::interval) OR (deleted AND v.version = s.version AND v.created_at <= now() - $2::interval)
        UNION ALL
        SELECT s.id, owner_id, 0 FROM scene_sides d JOIN scenes s ON s.id = scene_id WHERE d.created_at <= now() - $2::interval
    ) expired WHERE ($3::uuid IS NULL OR owner_id = $3)`;

const DROP = `
    WITH records AS (
        DELETE FROM scene_records WHERE scene_id = $1 AND ($3 OR until_version <= $2) RETURNING octet_length(body) AS bytes
    ), versions AS (
        DELETE FROM scene_versions WHERE scene_id = $1 AND ($3 OR version < $2) RETURNING 0 AS bytes
    ), sides AS (
        DELETE FROM scene_sides WHERE scene_id = $1 AND created_at <= now() - $4::interval RETURNING octet_length(body) AS bytes
    ), scene AS (
        UPDATE scenes SET oldest_version = greatest(oldest_version, $2) WHERE id = $1
    )
    SELECT ${['records', 'versions', 'sides'].map(bytesOfRows).join(' + ')} AS freed`;

/** Drops earlier versions. A deleted scene keeps only an empty row, from which a device that has been away learns of the deletion. */
export function createPruning({sql, sequelize}, {rows, quota, thumbnails}) {
    const spared = [];

    async function prune({id, ownerId, kept}, age, transaction) {
        const scene = await rows.find(ownerId, id, {transaction, lock: true, includeDeleted: true});
        const forGood = scene.deleted && scene.version === kept;
        const [{freed}] = await sql(DROP, [id, kept, forGood, age], transaction);
        if (!forGood) {
            return quota.charge(ownerId, -freed, transaction);
        }
        // A version of its own, or a save that was built on the records would bring the scene back without them.
        const version = scene.version + 1;
        await rows.announce(scene, {...EMPTIED, version, oldestVersion: version + 1}, {bytes: -freed - scene.thumbnailBytes, transaction});
        return thumbnails.remove(scene);
    }

    async function pruneAll({replacedAge, age, ownerId}) {
        const conditions = spared.map((select) => `AND id NOT IN (${select})`).join(' ');
        const due = await sql(`${DUE} ${conditions} GROUP BY id, owner_id`, [replacedAge, age, ownerId]);
        for (const scene of due) {
            // Its account may have been deleted meanwhile.
            await sequelize.transaction((transaction) => prune(scene, age, transaction)).catch((error) => error.status === 404 || Promise.reject(error));
        }
        return due.length;
    }

    return {
        /** Takes a SELECT of the ids of scenes whose earlier versions a subject is using. */
        keepWhileIn(select) {
            spared.push(select);
        },

        /** Gives the number of scenes that it pruned. */
        dropExpired: () => pruneAll({replacedAge: `${HISTORY_DAYS} days`, age: `${HISTORY_DAYS} days`}),

        dropAllOf: (ownerId) => pruneAll({replacedAge: STILL_READ, age: '0', ownerId}),
    };
}
