import {Quaternion, Vector3} from 'three';
import {createSignal} from '../signal.js';

export const createPose = () => ({position: new Vector3(), rotation: new Quaternion()});

/** The pose in a record, as three's types. */
export const poseOf = ({position, rotation}) => ({position: new Vector3().fromArray(position), rotation: new Quaternion().fromArray(rotation).normalize()});

function copyPose(to, {position, rotation}) {
    to.position.copy(position);
    to.rotation.copy(rotation);
    return to;
}

/** Where objects are during Play. Poses change every step, so they are kept here and the scene's records keep the starting ones. */
export function createPoses(scene) {
    const entries = new Map();
    const unshown = new Set();
    const changed = createSignal();
    const blended = createPose();

    function entryOf(id) {
        if (!entries.has(id)) {
            const object = scene.get(id);
            entries.set(id, {id, now: poseOf(object), before: poseOf(object), isMoving: false});
        }
        return entries.get(id);
    }

    function world(id) {
        const {parentId} = scene.get(id);
        const pose = copyPose(createPose(), entryOf(id).now);
        if (parentId) {
            const parent = world(parentId);
            pose.position.applyQuaternion(parent.rotation).add(parent.position);
            pose.rotation.premultiply(parent.rotation);
        }
        return pose;
    }

    function set(id, pose, {jump = false} = {}) {
        const entry = entryOf(id);
        if (jump || !entry.isMoving) {
            copyPose(entry.before, jump ? pose : entry.now);
        }
        copyPose(entry.now, pose);
        entry.isMoving = true;
        unshown.add(entry);
        changed.emit({id, jump});
    }

    scene.subscribe(({changes}) =>
        changes.forEach(({id}) => {
            if (!scene.get(id)) {
                unshown.delete(entries.get(id));
                entries.delete(id);
            } else if (entries.has(id)) {
                // The stage draws a changed record at its starting pose.
                unshown.add(entries.get(id));
            }
        }),
    );

    return {
        /** An object's pose relative to its parent. Read it, never change it. */
        local: (id) => entryOf(id).now,
        /** A copy of its pose in the world. */
        world,
        /** Moves an object, relative to its parent. With `jump` it doesn't pass through the space between. */
        set,
        setWorld(id, pose, options) {
            const {parentId} = scene.get(id);
            if (!parentId) {
                return set(id, pose, options);
            }
            const {position, rotation} = world(parentId);
            position.subVectors(pose.position, position).applyQuaternion(rotation.invert());
            set(id, {position, rotation: rotation.multiply(pose.rotation)}, options);
        },
        /** Hears `{id, jump}` for each move. */
        onChange: changed.on,
        beginStep: () => unshown.forEach((entry) => (entry.isMoving = false)),
        /** Calls `show(id, localPose)` for all that moved since the last call, at `share` of the way through the last step. */
        showChanges(share, show) {
            unshown.forEach((entry) => {
                const {id, before, now, isMoving} = entry;
                if (isMoving) {
                    blended.position.lerpVectors(before.position, now.position, share);
                    blended.rotation.slerpQuaternions(before.rotation, now.rotation, share);
                } else {
                    unshown.delete(entry);
                }
                show(id, isMoving ? blended : now);
            });
        },
        hasChanges: () => unshown.size > 0,
    };
}
