import {HISTORY_DAYS} from '../../src/core/sync/wire.js';

/**
 * Drops the versions that were replaced more than 30 days ago. A scene deleted that long ago keeps only an empty row,
 * from which a device that has been away learns of the deletion.
 */
export async function pruneHistory({sql, sequelize}, {models: {Scene}, thumbnails}) {
    const expired = 'created_at < now() - make_interval(days => $1)';
    await sql(`DELETE FROM scene_sides WHERE ${expired}`, [HISTORY_DAYS]);
    const due = await sql(
        `SELECT scene_id, max(v.version) AS version FROM scene_versions v JOIN scenes s ON s.id = scene_id
         WHERE v.${expired} AND (v.version > s.oldest_version OR v.cause = 'delete') GROUP BY scene_id`,
        [HISTORY_DAYS],
    );
    for (const {scene_id: sceneId, version} of due) {
        await sequelize.transaction(async (transaction) => {
            const scene = await Scene.findByPk(sceneId, {transaction, lock: true});
            const forGood = scene?.deleted && scene.version === version;
            const oldestVersion = forGood ? version + 1 : version;
            await sql('DELETE FROM scene_records WHERE scene_id = $1 AND ($3 OR until_version <= $2)', [sceneId, oldestVersion, Boolean(forGood)], transaction);
            await sql('DELETE FROM scene_versions WHERE scene_id = $1 AND version < $2', [sceneId, oldestVersion], transaction);
            const emptied = forGood && {title: 'Deleted scene', thumbnailKey: null, objectCount: 0, pointCount: 0, recordBytes: 0};
            await scene?.update({oldestVersion, ...emptied}, {transaction});
            if (forGood) {
                await thumbnails.remove(scene);
            }
        });
    }
    return due.length;
}
