import {Box3, Group, Matrix4} from 'three';
import {COLLECTIONS} from 'core/scene';
import {DECOR} from './layers';
import {viewMakerFor} from './views';

function measure(part, parentMatrix, box) {
    if (!part.visible) {
        return box;
    }
    if (part.matrixAutoUpdate) {
        part.updateMatrix();
    }
    const matrix = parentMatrix.clone().multiply(part.matrix);
    if (part.isMesh && !part.layers.isEnabled(DECOR)) {
        // Skinned and instanced meshes have a box of their own.
        const holder = part.boundingBox === undefined ? part.geometry : part;
        if (!holder.boundingBox) {
            holder.computeBoundingBox();
        }
        box.union(holder.boundingBox.clone().applyMatrix4(matrix));
    }
    part.children.forEach((child) => measure(child, matrix, box));
    return box;
}

/** The box of what an item's view draws, before the object's pose and scale. */
export const localBoundsOf = (item) => item.view.bounds?.() ?? (item.bounds ??= measure(item.view.object3d, new Matrix4(), new Box3()));

/** Sets `box` to the upright box around an item in the world. It runs for every object on a tap or a drag, so it makes nothing. */
export function measureInWorld(item, box) {
    const {min, max} = localBoundsOf(item);
    if (min.x > max.x) {
        return box.makeEmpty();
    }
    const {abs} = Math;
    const matrix = item.content.matrixWorld;
    const e = matrix.elements;
    const width = (max.x - min.x) / 2;
    const height = (max.y - min.y) / 2;
    const depth = (max.z - min.z) / 2;
    const {x, y, z} = box.min.set(min.x + width, min.y + height, min.z + depth).applyMatrix4(matrix);
    const across = abs(e[0]) * width + abs(e[4]) * height + abs(e[8]) * depth;
    const up = abs(e[1]) * width + abs(e[5]) * height + abs(e[9]) * depth;
    const away = abs(e[2]) * width + abs(e[6]) * height + abs(e[10]) * depth;
    box.min.set(x - across, y - up, z - away);
    box.max.set(x + across, y + up, z + away);
    return box;
}

export const isShown = (node) => !node || (node.visible && isShown(node.parent));

function hasOnlyMoved(object, before) {
    for (const key in object) {
        if (object[key] !== before[key] && key !== 'position' && key !== 'rotation') {
            return false;
        }
    }
    return true;
}

/**
 * Keeps three.js objects in step with a scene, touching only what changed. Each object is an item:
 * `node` has its pose and carries attached objects, and `content` has its scale and carries its view.
 */
export function createSceneGraph(stage) {
    const root = new Group();
    const items = new Map();
    const ticking = new Set();
    const owners = new Map();

    function drop(item) {
        item.view.dispose();
        item.content.removeFromParent();
        ticking.delete(item.view);
    }

    function build(object, node = new Group()) {
        const make = viewMakerFor(object);
        const item = {id: object.id, node, make, content: new Group(), view: make({id: object.id, stage})};
        node.add(item.content.add(item.view.object3d));
        items.set(object.id, item);
        if (item.view.tick) {
            ticking.add(item.view);
        }
        return item;
    }

    function syncObject(id, scene) {
        const object = scene.get(id);
        let item = items.get(id);
        if (item && (!object || item.make !== viewMakerFor(object))) {
            drop(item);
            item.node.removeFromParent();
            items.delete(id);
        }
        if (!object) {
            return;
        }
        item = items.get(id) ?? build(object, item?.node);
        item.node.position.fromArray(object.position);
        item.node.quaternion.fromArray(object.rotation).normalize();
        item.node.visible = !object.hidden;
        item.content.scale.fromArray(object.scale);
        if (item.object !== object) {
            const fresh = !item.object;
            item.bounds = !fresh && hasOnlyMoved(object, item.object) ? item.bounds : null;
            item.object = object;
            item.view.update(object, scene);
            if (fresh && stage.playing) {
                item.view.setPlaying?.(true);
            }
        }
    }

    function hang(id) {
        const item = items.get(id);
        const parent = item && (items.get(item.object.parentId)?.node ?? root);
        if (item && item.node.parent !== parent) {
            parent.add(item.node);
        }
    }

    function syncOwned({id, collection}, scene) {
        const owner = scene.get(id)?.objectId;
        for (const item of new Set([items.get(owners.get(id)), items.get(owner)].filter(Boolean))) {
            item.bounds = null;
            item.view.ownedChanged?.(id, collection);
        }
        if (owner) {
            owners.set(id, owner);
        } else {
            owners.delete(id);
        }
    }

    const isOwned = ({collection}) => COLLECTIONS.get(collection)?.owned;

    function sync(changed, scene) {
        const ids = changed.filter(({collection}) => collection === 'objects').map(({id}) => id);
        ids.forEach((id) => syncObject(id, scene));
        ids.forEach(hang);
        changed.filter(isOwned).forEach((record) => syncOwned(record, scene));
    }

    return {
        root,
        items,
        sync,
        /** Changes over to another scene. Views of what the two share are kept, so Play starts and stops at once. */
        replace(before, scene) {
            const ids = new Set([...items.keys(), ...scene.all('objects').map(({id}) => id)]);
            const owned = new Map([...(before?.entries() ?? []), ...scene.entries()].filter(isOwned).map((entry) => [entry.record.id, entry]));
            const differing = before ? [...owned].filter(([id]) => before.stored(id) !== scene.stored(id)) : [];
            if (!before) {
                owned.forEach(({record}, id) => owners.set(id, record.objectId));
            }
            sync([...[...ids].map((id) => ({id, collection: 'objects'})), ...differing.map(([id, {collection}]) => ({id, collection}))], scene);
        },
        /** True when a view wants another frame. */
        tick(seconds) {
            let animating = false;
            ticking.forEach((view) => (animating = view.tick(seconds) || animating));
            return animating;
        },
        dispose() {
            items.forEach(drop);
            items.clear();
        },
    };
}
