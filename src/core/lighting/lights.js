import {Matrix4, Quaternion, Vector3} from 'three';

/** Each lamp costs work at every pixel. Past this many, the later ones in the list stay dark. */
export const MAX_SHINING_LIGHTS = 8;

/** A light shines along its own -z, as in glTF. */
export const LIGHT_DIRECTION = [0, 0, -1];

const STRENGTH = {point: 2, spot: 6, directional: 0.5};

/** A light's intensity in glTF's units: candela, or lux for a directional one. */
export const physicalIntensity = ({type, intensity, range}) => (type !== 'directional' && range === 0 ? 0 : intensity * STRENGTH[type]);

/** The rotation that makes a light at `from` shine at `to`. */
export const aimedRotation = (from, to) => new Quaternion().setFromRotationMatrix(new Matrix4().lookAt(from, to, new Vector3(0, 1, 0)));
