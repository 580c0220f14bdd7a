import {generateKeyBetween} from 'fractional-indexing';
import {removeRecord, setFields} from './edits.js';
import {localPose, worldPose} from './poses.js';
import {SCENE, SCENE_FORMAT} from './schema.js';

const KIND_NAMES = new Map(
    Object.entries({
        model: 'Model',
        image: 'Picture',
        gif: 'GIF',
        video: 'Video',
        text: 'Text',
        sketch: 'Sketch',
        light: 'Light',
        webPanel: 'Web Panel',
        shape: 'Shape',
        chart: 'Chart',
    }),
);

/** The entries of an empty scene. */
export const blankEntries = (title) => [{collection: SCENE, record: {id: SCENE, title, format: SCENE_FORMAT}}];

/** An object record at the origin, unturned and unscaled, unless `fields` say otherwise. */
export const newObject = (fields) => ({position: [0, 0, 0], rotation: [0, 0, 0, 1], scale: [1, 1, 1], ...fields});

export const nameOf = (object) => object.name || KIND_NAMES.get(object.kind) || 'Object';

export const namesIn = (scene) => new Set(scene.all('objects').map(nameOf));

export function nameBeside(taken, wanted) {
    const short = Array.from(wanted.trim()).slice(0, 55).join('').trim();
    const stem = short.replace(/ \d+$/, '');
    let name = short;
    for (let number = 2; taken.has(name); number++) {
        name = `${stem} ${number}`;
    }
    return name;
}

/** "Cube", or "Cube 2" when that is taken. */
export const freeName = (scene, wanted) => nameBeside(namesIn(scene), wanted);

/** A fractional key after `order`. Another client's key may not be in our alphabet; a longer text still sorts after it. */
export function orderAfter(order) {
    try {
        return generateKeyBetween(order ?? null, null);
    } catch {
        return `${order}V`;
    }
}

/** The key that puts a new record at the end of a collection. */
export const nextOrder = (scene, collection) => orderAfter(scene.all(collection).pop()?.order);

/** The ids of an object's parent, its parent's parent and so on. */
export function ancestorsOf(scene, id) {
    const parentId = scene.get(id)?.parentId;
    return parentId ? [parentId, ...ancestorsOf(scene, parentId)] : [];
}

/** Those of `ids` that aren't attached, however deeply, to another of them. */
export function topmost(scene, ids) {
    const among = new Set(ids);
    return ids.filter((id) => !ancestorsOf(scene, id).some((ancestor) => among.has(ancestor)));
}

/** The objects and everything attached to them, parents first. */
export const withAttached = (scene, ids) =>
    topmost(scene, ids).flatMap((id) => [
        id,
        ...withAttached(
            scene,
            scene.childrenOf(id).map((child) => child.id),
        ),
    ]);

/** Edits that delete objects with everything attached to them. */
export const deleteObjects = (scene, ids) => withAttached(scene, ids).map(removeRecord);

/** Edits that attach an object to another, or detach it when there is no `parentId`, without moving it. */
export const attachObject = (scene, id, parentId) => setFields(id, {parentId: parentId ?? undefined, ...localPose(scene, parentId, worldPose(scene, id))});

/** The ids of the assets that some entries use. */
export const assetIdsOf = (entries) => [...new Set(entries.map(({collection, record}) => collection === 'objects' && record?.assetId).filter(Boolean))];
