import {ancestorsOf} from '../../scene/objects.js';

/** In an action's list of objects: the one that set the rule off, and the one that it hit or entered. */
export const THIS = 'this';
export const OTHER = 'other';
/** In a hit's list of others. */
export const FLOOR = 'floor';

/** The object, or the nearest one that it is attached to, that a list names. A spawned copy answers to its original. */
export function namedAmong(play, ids, id) {
    const family = play.scene.get(id) ? [id, ...ancestorsOf(play.scene, id)] : [id];
    return family.find((member) => ids.includes(member) || ids.includes(play.originals.get(member)));
}

/** The objects of an action that are still in the scene. */
export const presentObjects = (play, {objectIds = []}) => objectIds.filter((id) => play.scene.collectionOf(id) === 'objects');

/** The param of an action that picks its objects. */
export const TARGETS = {key: 'objectIds', kind: 'objects', label: 'Object', offersCause: true};
