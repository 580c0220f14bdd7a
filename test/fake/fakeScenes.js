import {notFound} from '../../server/http/errors.js';
import {SCENE} from '../../src/core/scene/index.js';

let ticks = 0;

/** A scene of `state.scenes`. It keeps each version whole, as `{entries, deleted, device, cause, createdAt, saveId, body}`. */
export const newFakeScene = (ownerId, id) => ({id, ownerId, versions: [], sides: new Map(), thumbnailKey: null});

export const latestOf = (scene) => scene.versions.at(-1);

export function markChanged(scene) {
    scene.tick = ++ticks;
}

export function addVersion(scene, version) {
    markChanged(scene);
    return {version: scene.versions.push({deleted: false, device: null, cause: null, createdAt: new Date(), ...version})};
}

export function findScene({scenes}, ownerId, id, {includeDeleted} = {}) {
    const scene = scenes.get(id);
    if (scene?.ownerId !== ownerId || (latestOf(scene).deleted && !includeDeleted)) {
        throw notFound('Scene');
    }
    return scene;
}

export function summaryOf(scene) {
    const {id, ownerId, thumbnailKey, versions} = scene;
    const {entries, deleted, device, createdAt} = latestOf(scene);
    const {title} = entries.find(({collection}) => collection === SCENE).record;
    return {id, ownerId, title, thumbnailKey, version: versions.length, deleted, createdAt: versions[0].createdAt, updatedAt: createdAt, updatedBy: device};
}
