import {Vector3} from 'three';
import {duplicateObjects} from '../../scene/copies.js';
import {deleteObjects, topmost} from '../../scene/objects.js';
import {worldPose} from '../../scene/poses.js';
import {presentObjects} from '../rules/targets.js';

const idsMade = new WeakMap();

/** Counted, not random, so that two runs of a scene are the same. */
function nextId(play) {
    idsMade.set(play, (idsMade.get(play) ?? 0) + 1);
    return `ffffffff-ffff-4fff-8fff-${String(idsMade.get(play)).padStart(12, '0')}`;
}

/** In the order in which duplicateObjects copies them. */
const recordsOf = (scene, id) => [id, ...scene.heldIds(id).flatMap((held) => recordsOf(scene, held))];

function spawnOne(play, id, position) {
    const {scene, originals} = play;
    const at = position ? new Vector3(...position) : play.poses.world(id).position;
    const sources = recordsOf(scene, id);
    const {edits, ids} = duplicateObjects(scene, [id], {newId: () => nextId(play), offset: at.sub(worldPose(scene, id).position)});
    // A hidden object can serve as the pattern for copies that show.
    delete edits[0].record.hidden;
    edits.forEach(({record}, index) => originals.set(record.id, originals.get(sources[index]) ?? sources[index]));
    try {
        scene.apply(edits, {source: 'play'});
    } finally {
        edits.forEach(({record}) => scene.get(record.id) ?? originals.delete(record.id));
    }
    edits.forEach(({record}) => scene.get(record.id).motion?.autoplay && play.systems.motion.begin(record.id));
    return ids[0];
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
