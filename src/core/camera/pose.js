import {Euler, MathUtils, Quaternion, Vector3} from 'three';

const {degToRad} = MathUtils;
const turn = (x, y, z, angle) => new Quaternion().setFromAxisAngle(new Vector3(x, y, z), angle);

// A line of sight steeper than this has no heading to speak of.
const STEEP = 0.97;

/**
 * How the back camera is turned in a world whose y is up, with its own y towards the top of the layout.
 * @param {import('../ports/motion.js').Attitude} attitude
 */
export const cameraRotation = ({rotation, screenAngle}) =>
    turn(1, 0, 0, -Math.PI / 2)
        .multiply(new Quaternion().fromArray(rotation).normalize())
        .multiply(rollBy(-screenAngle));

export const rollBy = (degrees) => turn(0, 0, 1, degToRad(degrees));

export const yawBy = (radians) => turn(0, 1, 0, radians);

/** An attitude's rotation, from the angles of a W3C device orientation. */
export const rotationFromAngles = ({alpha, beta, gamma}) =>
    new Quaternion().setFromEuler(new Euler(degToRad(beta), degToRad(gamma), degToRad(alpha), 'ZXY')).toArray();

/** Where `sight`, a direction in the camera's terms, points: its `heading` to the left of -z, and its `dip` below the horizon. */
export function bearingOf(rotation, sight = new Vector3(0, 0, -1)) {
    const {x, y, z} = sight.clone().normalize().applyQuaternion(rotation);
    const heading = Math.abs(y) < STEEP ? Math.atan2(-x, -z) : 2 * Math.atan2(rotation.y, rotation.w);
    return {heading, dip: Math.asin(MathUtils.clamp(-y, -1, 1))};
}
