import {MathUtils, Matrix4, Quaternion, Vector3} from 'three';

/** Stored numbers keep six decimals, a micrometre, so that rounding noise makes no edits. */
export const tidy = (value) => Math.round(value * 1e6) / 1e6 + 0;

export const clampedTo = ({min, max}, values) => values.map((value) => MathUtils.clamp(value, min, max));

export const matrixOf = ({position, rotation, scale}) =>
    new Matrix4().compose(new Vector3(...position), new Quaternion(...rotation).normalize(), new Vector3(...scale));

/**
 * A pose as three's types. An attached object follows its parent's position and rotation but keeps its own size,
 * so a stretched parent never shears it: `scale` is always in the world's terms.
 * @typedef {{position: Vector3, rotation: Quaternion, scale: Vector3}} Pose
 */

/** The pose in the world of an object, or of the world itself when there is no id. */
export function worldPose(scene, id) {
    const object = id && scene.get(id);
    if (!object) {
        return {position: new Vector3(), rotation: new Quaternion(), scale: new Vector3(1, 1, 1)};
    }
    const parent = worldPose(scene, object.parentId);
    return {
        position: new Vector3(...object.position).applyQuaternion(parent.rotation).add(parent.position),
        rotation: parent.rotation.multiply(new Quaternion(...object.rotation).normalize()),
        scale: new Vector3(...object.scale),
    };
}

/** The stored `position` and `rotation` that put a child of `parentId` at a pose in the world. */
export function localPose(scene, parentId, {position, rotation}) {
    const parent = worldPose(scene, parentId);
    const unturn = parent.rotation.invert();
    return {
        position: position.clone().sub(parent.position).applyQuaternion(unturn).toArray().map(tidy),
        rotation: unturn.multiply(rotation).normalize().toArray().map(tidy),
    };
}
