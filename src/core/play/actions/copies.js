import {POSE_RANGES} from '../../fields.js';
import {copyRecords} from '../../scene/copies.js';
import {addRecord} from '../../scene/edits.js';
import {deleteObjects, topmost} from '../../scene/objects.js';
import {presentObjects} from '../rules/targets.js';

const idsMade = new WeakMap();

/** Counted, not random, so that two runs of a scene are the same. */
function nextId(play) {
    idsMade.set(play, (idsMade.get(play) ?? 0) + 1);
    return `ffffffff-ffff-4fff-8fff-${String(idsMade.get(play)).padStart(12, '0')}`;
}

function spawnOne(play, id, position) {
    const {scene, originals} = play;
    const copies = copyRecords(scene, [id], () => nextId(play));
    const edits = copies.map(([source, copy]) => addRecord(scene.collectionOf(source), copy));
    const root = edits[0].record;
    const pose = play.poses.world(id);
    if (position) {
        pose.position.fromArray(position);
    }
    root.position = play.poses.toLocal(id, pose).position.clampScalar(POSE_RANGES.position.min, POSE_RANGES.position.max).toArray();
    // A hidden object can serve as the pattern for copies that show.
    delete root.hidden;
    copies.forEach(([source, copy]) => originals.set(copy.id, originals.get(source) ?? source));
    try {
        scene.apply(edits, {source: 'play'});
    } finally {
        edits.forEach(({record}) => scene.get(record.id) ?? originals.delete(record.id));
    }
    edits.forEach(({record}) => scene.get(record.id).motion?.autoplay && play.systems.motion.begin(record.id));
    return root.id;
}

export const copyActions = {
    /** `{objectIds, position?}`. Returns the copies' ids, or throws an AppError when the scene is full. */
    spawn: {run: (play, action) => topmost(play.scene, presentObjects(play, action)).map((id) => spawnOne(play, id, action.position))},
    /** `{objectIds}` */
    remove: {
        run(play, action) {
            const {changes} = play.scene.apply(deleteObjects(play.scene, presentObjects(play, action)), {source: 'play'});
            changes.forEach(({id}) => play.originals.delete(id));
        },
    },
};
