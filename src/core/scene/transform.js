import {POSE_RANGES} from '../fields.js';
import {setField} from './edits.js';
import {topmost, withAttached} from './objects.js';
import {clampedTo, localPose, tidy, worldPose} from './poses.js';

const scaled = (scale, factors) =>
    clampedTo(
        POSE_RANGES.scale,
        scale.map((value, axis) => Number((value * factors[axis]).toPrecision(6))),
    );

/**
 * Moves, turns or scales objects as one. Each method gives the edits for the whole change since `beginTransform`,
 * so a drag gathers no rounding and can always return to where it began. Arguments are in the world's terms.
 */
export function beginTransform(scene, ids) {
    const roots = topmost(scene, ids).map((id) => ({object: scene.get(id), pose: worldPose(scene, id)}));
    const attached = withAttached(scene, ids)
        .map(scene.get)
        .filter((object) => !roots.some((root) => root.object === object));

    // Rounding through a parent's pose must not pass for a change.
    const settle = (values, original) => (values.every((value, index) => Math.abs(value - original[index]) < 5e-6) ? original : values);

    function place({object, pose}, position, rotation) {
        const local = localPose(scene, object.parentId, {position, rotation: rotation ?? pose.rotation});
        const move = setField(object.id, 'position', settle(clampedTo(POSE_RANGES.position, local.position), object.position));
        return rotation ? [move, setField(object.id, 'rotation', settle(local.rotation, object.rotation))] : [move];
    }

    return {
        /** The first object's pose at the start. */
        lead: roots[0].pose,
        moveBy: (offset) => roots.flatMap((root) => place(root, root.pose.position.clone().add(offset))),
        turnBy: (turn, pivot) =>
            roots.flatMap((root) =>
                place(root, root.pose.position.clone().sub(pivot).applyQuaternion(turn).add(pivot), turn.clone().multiply(root.pose.rotation)),
            ),
        /** Scales evenly, attached objects included. */
        scaleBy(factor, pivot) {
            const resize = (object) => setField(object.id, 'scale', scaled(object.scale, [factor, factor, factor]));
            const spread = ({position}) =>
                clampedTo(
                    POSE_RANGES.position,
                    position.map((value) => tidy(value * factor)),
                );
            return [
                ...roots.flatMap((root) => [...place(root, root.pose.position.clone().sub(pivot).multiplyScalar(factor).add(pivot)), resize(root.object)]),
                ...attached.flatMap((object) => [setField(object.id, 'position', spread(object)), resize(object)]),
            ];
        },
        /** Stretches each object along its own axes by `factors` (a Vector3). Attached objects keep their size. */
        stretchBy: (factors, pivot) =>
            roots.flatMap((root) => {
                const {position, rotation} = root.pose;
                const offset = position.clone().sub(pivot).applyQuaternion(rotation.clone().invert()).multiply(factors).applyQuaternion(rotation);
                return [...place(root, offset.add(pivot)), setField(root.object.id, 'scale', scaled(root.object.scale, factors.toArray()))];
            }),
    };
}
