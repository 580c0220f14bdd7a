import {notFound} from '../../server/http/errors.js';
import {SCENE, blankEntries} from '../../src/core/scene/index.js';

let ticks = 0;

/** A scene of `state.scenes`. It keeps each version whole, as `{entries, deleted, device, cause, createdAt, saveId, body}`. */
export const newFakeScene = (ownerId, id) => ({id, ownerId, versions: [], oldestVersion: 1, sides: new Map(), thumbnailKey: null});

export const latestOf = (scene) => scene.versions.at(-1);

export function markChanged(scene) {
    scene.tick = ++ticks;
}

export function addVersion(scene, version) {
    markChanged(scene);
    return {version: scene.versions.push({deleted: false, device: null, cause: null, createdAt: new Date(), ...version})};
}

export const isRestorable = (scene) => latestOf(scene).deleted && (scene.oldestVersion <= scene.versions.length || scene.sides.size > 0);

/** The real server spares the versions of the last minute, and a test has no others. */
export function clearHistory(scene) {
    scene.sides.clear();
    if (isRestorable(scene)) {
        scene.oldestVersion = addVersion(scene, {entries: blankEntries('Deleted scene'), deleted: true}).version + 1;
    }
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
