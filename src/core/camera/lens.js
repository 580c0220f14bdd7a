import {MathUtils} from 'three';

// The camera library doesn't tell a lens's angle. This is a usual main camera's, along its longer side.
const LONG_SIDE_DEGREES = 67;
const FEED_ASPECT = 16 / 9;
const DARKEST = 0.85;

/** The tangent of half a field of view in degrees, and back. */
export const slopeOf = (fov) => Math.tan(MathUtils.degToRad(fov / 2));
export const fovOf = (slope) => MathUtils.radToDeg(2 * Math.atan(slope));

/** The vertical field of view that is left of the camera's picture when it covers an area of this size. */
export const feedFov = ({width, height}) => fovOf((slopeOf(LONG_SIDE_DEGREES) * height) / Math.max(width, height, FEED_ASPECT * Math.min(width, height)));

/** How much of the camera's picture a scene's ambient intensity takes away. */
export const feedDimming = (ambient) => DARKEST * Math.max(0, 1 - ambient);
