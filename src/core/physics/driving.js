import {Body} from 'cannon-es';
import {Quaternion, Vector3} from 'three';

/** Makes a body kinematic, with the velocity that takes its object to a pose in one step, so that it pushes what is in its way. */
export function driveTo(body, {position, rotation}, seconds) {
    const {x, y, z, w} = body.quaternion;
    const turn = rotation.clone().multiply(new Quaternion(-x, -y, -z, w));
    const axis = new Vector3(turn.x, turn.y, turn.z).multiplyScalar(turn.w < 0 ? -1 : 1);
    body.type = Body.KINEMATIC;
    body.velocity.copy(new Vector3().copy(body.centre).applyQuaternion(rotation).add(position).sub(body.position).divideScalar(seconds));
    body.angularVelocity.copy(axis.setLength((2 * Math.atan2(axis.length(), Math.abs(turn.w))) / seconds));
    // A body that was static has no pairs with other still ones yet.
    body.colliders.forEach((collider) => (collider.hasNewBounds ||= !body.canMove));
    body.canMove = true;
    body.wakeUp();
}

/** A dynamic body carries on at the speed that it had. Any other stops. */
export function stopDriving(body) {
    if (body.mass > 0) {
        body.type = Body.DYNAMIC;
    } else {
        halt(body);
    }
}

export function halt(body) {
    body.velocity.setZero();
    body.angularVelocity.setZero();
}

/** Moves a pose on by a velocity and a spin. */
export function glide(pose, {velocity, spin}, seconds) {
    pose.position.addScaledVector(velocity, seconds);
    pose.rotation.premultiply(new Quaternion().setFromAxisAngle(spin.clone().normalize(), spin.length() * seconds)).normalize();
    return pose;
}
