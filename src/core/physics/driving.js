import {Body, Quaternion as Turn, Vec3} from 'cannon-es';
import {Quaternion} from 'three';

const target = new Turn();
const turn = new Turn();
const centre = new Vec3();

/**
 * Makes a body kinematic, with the velocity that takes its object to a pose in one step, so that it pushes what is in its way.
 * If nothing can move that fast, it jumps.
 */
export function driveTo(body, pose, seconds) {
    const {velocity, angularVelocity} = body;
    const {x, y, z, w} = target.copy(pose.rotation).mult(body.quaternion.conjugate(turn), turn);
    const sine = Math.sqrt(x * x + y * y + z * z);
    const rate = sine > 0 ? ((w < 0 ? -2 : 2) * Math.atan2(sine, w < 0 ? -w : w)) / (sine * seconds) : 0;
    angularVelocity.set(x * rate, y * rate, z * rate);
    target.vmult(body.centre, centre).vadd(pose.position, centre);
    centre.vsub(body.position, velocity);
    velocity.scale(1 / seconds, velocity);
    body.type = Body.KINEMATIC;
    body.wakeUp();
    if (body.isTooFast()) {
        body.place(pose);
        halt(body);
    }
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
