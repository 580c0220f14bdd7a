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
    let steps = 0;

    function addEntry(id) {
        const object = scene.get(id);
        const entry = {id, parentId: object.parentId, now: poseOf(object), before: poseOf(object), firstMove: -Infinity, lastMove: -Infinity};
        entries.set(id, entry);
        return entry;
    }

    const entryOf = (id) => entries.get(id) ?? addEntry(id);

    function readWorld(id) {
        const {parentId, now} = entryOf(id);
        return parentId ? world(id) : now;
    }

    function world(id) {
        const {parentId, now} = entryOf(id);
        const pose = copyPose(createPose(), now);
        if (parentId) {
            const parent = readWorld(parentId);
            pose.position.applyQuaternion(parent.rotation).add(parent.position);
            pose.rotation.premultiply(parent.rotation);
        }
        return pose;
    }

    function toLocal(id, pose) {
        const {parentId} = entryOf(id);
        if (!parentId) {
            return pose;
        }
        const {position, rotation} = world(parentId);
        position.subVectors(pose.position, position).applyQuaternion(rotation.invert());
        return {position, rotation: rotation.multiply(pose.rotation)};
    }

    function set(id, pose, options) {
        const entry = entryOf(id);
        const jump = options?.jump ?? false;
        if (jump || entry.lastMove !== steps) {
            copyPose(entry.before, jump ? pose : entry.now);
        }
        copyPose(entry.now, pose);
        entry.firstMove = entry.lastMove < steps - 1 ? steps : entry.firstMove;
        entry.lastMove = steps;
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
                unshown.add(Object.assign(entries.get(id), {parentId: scene.get(id).parentId}));
            }
        }),
    );

    return {
        /** An object's pose relative to its parent. Read it, never change it. */
        local: (id) => entryOf(id).now,
        /** A copy of its pose in the world. */
        world,
        /** The same, but only to be read, and at once. */
        readWorld,
        /** Whether it was also moved in the step before this one. */
        isUnderWay: (id) => entryOf(id).lastMove >= steps - 1 && entryOf(id).firstMove < steps,
        /** Moves an object, relative to its parent. With `jump` it doesn't pass through the space between. */
        set,
        /** A pose in the world, as the object's parent sees it. */
        toLocal,
        setWorld: (id, pose, options) => set(id, toLocal(id, pose), options),
        /** Hears `{id, jump}` for each move. */
        onChange: changed.on,
        beginStep: () => steps++,
        /** Calls `show(id, localPose)` for all that moved since the last call, at `share` of the way through the last step. */
        showChanges(share, show) {
            unshown.forEach((entry) => {
                const {id, before, now} = entry;
                const isMoving = entry.lastMove === steps;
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
