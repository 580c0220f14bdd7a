import {MathUtils, Matrix4, Quaternion, Vector3} from 'three';

/**
 * What the sensors report for a device whose back points `left` of the world's y axis and `down` from level, in degrees.
 * It is built from the device's axes, so it shares no reasoning with the code that reads it.
 */
export function attitudeOf({left = 0, down = 0, screenAngle = 0}) {
    const [heading, dip] = [left, down].map(MathUtils.degToRad);
    const right = new Vector3(Math.cos(heading), Math.sin(heading), 0);
    const face = new Vector3(Math.sin(heading) * Math.cos(dip), -Math.cos(heading) * Math.cos(dip), Math.sin(dip));
    const up = face.clone().cross(right);
    const top = {0: up, 90: right.clone().negate(), 180: up.clone().negate(), 270: right}[screenAngle];
    const axes = new Matrix4().makeBasis(top.clone().cross(face), top, face);
    return {rotation: new Quaternion().setFromRotationMatrix(axes).toArray(), screenAngle};
}
