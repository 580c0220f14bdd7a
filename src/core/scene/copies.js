import {Quaternion} from 'three';
import {POSE_RANGES} from '../fields.js';
import {addRecord} from './edits.js';
import {nameBeside, nameOf, namesIn, orderAfter, topmost} from './objects.js';
import {clampedTo, localPose, worldPose} from './poses.js';
import {isPlainObject} from './records.js';

const familyOf = (scene, id) => [id, ...scene.heldIds(id).flatMap((held) => familyOf(scene, held))];

function relink(value, newIds) {
    if (Array.isArray(value)) {
        return value.map((item) => relink(item, newIds));
    }
    if (isPlainObject(value)) {
        return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, relink(item, newIds)]));
    }
    return newIds.get(value) ?? value;
}

/** `[id, copy]` for some objects and all that is attached to or owned by them. The copies have new ids, and link to each other. */
export function copyRecords(scene, ids, newId) {
    const newIds = new Map(ids.flatMap((id) => familyOf(scene, id)).map((id) => [id, newId()]));
    return Array.from(newIds.keys(), (id) => [id, relink(scene.stored(id), newIds)]);
}

/**
 * Edits that copy objects, with all that is attached to or owned by them, and the copies' ids. The copies are turned about
 * the world's origin by `turn`, and then moved by `offset`.
 */
export function duplicateObjects(scene, ids, {newId, offset, turn = new Quaternion()}) {
    const roots = topmost(scene, ids);
    const copies = new Map(copyRecords(scene, roots, newId));
    const isRoot = new Set(roots);
    const names = namesIn(scene);
    let order = scene.all('objects').pop()?.order;
    const edits = [...copies].map(([id, copy]) => {
        if (isRoot.has(id)) {
            const pose = worldPose(scene, id);
            pose.position.applyQuaternion(turn).add(offset);
            pose.rotation.premultiply(turn);
            const {position, rotation} = localPose(scene, copy.parentId, pose);
            order = orderAfter(order);
            Object.assign(copy, {order, rotation, position: clampedTo(POSE_RANGES.position, position), name: nameBeside(names, nameOf(copy))});
            names.add(copy.name);
        }
        return addRecord(scene.collectionOf(id), copy);
    });
    return {edits, ids: roots.map((id) => copies.get(id).id)};
}

/** The `turn` and `offset` that lead from one object to another. Given to duplicateObjects, they carry a row or an arc on. */
export function stepBetween(scene, fromId, toId) {
    const [from, to] = [fromId, toId].map((id) => worldPose(scene, id));
    const turn = to.rotation.multiply(from.rotation.invert());
    return {turn, offset: to.position.sub(from.position.applyQuaternion(turn))};
}
