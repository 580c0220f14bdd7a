import {beginTransform, worldPose} from 'core/scene';
import {beginDrag} from '../handles/drags';

/** Like beginDrag, for an object that the device holds: it goes where the device points, or with `kind` 'rotate' turns as the device does. */
export function beginCarry({stage, id, kind, start}) {
    const pivot = worldPose(stage.scene, id).position;
    if (kind === 'move') {
        return beginDrag({stage, ids: [id], handle: {kind, pivot}, start});
    }
    const transform = beginTransform(stage.scene, [id]);
    const unturn = stage.camera.quaternion.clone().invert();
    return () => transform.turnBy(stage.camera.quaternion.clone().multiply(unturn), pivot);
}
