import {Euler, MathUtils, Quaternion, Vector3} from 'three';
import {GUIDE_SIZE} from 'core/sketch/drawing/guides';

// The depth control's ends, in distances to what the view orbits.
const NEAREST = 0.25;
const FARTHEST = 1.75;

// How much of the clear area a new plane, sphere or cylinder takes up.
const FILL = {plane: [0.66, 0.74], sphere: 0.62, cylinder: 0.4};

export const headingOf = (camera) => new Euler().setFromQuaternion(camera.quaternion, 'YXZ').y;

export const depthRange = ({reach}) => ({label: 'Depth', min: NEAREST * reach, max: FARTHEST * reach, unit: 'm'});

/** The plane at another depth, along the line of sight that it was made on. */
export const atDepth = (plane, depth) => ({...plane, depth, center: plane.center.clone().addScaledVector(plane.sight, depth - plane.depth)});

/** The plane in front of the camera as it is now. With no `depthOffset` it passes through what the view orbits. */
export function viewPlane(view, {depthOffset, upright}) {
    const {camera, size} = view;
    const reach = camera.position.distanceTo(view.target());
    const depth = MathUtils.clamp(reach + depthOffset, NEAREST * reach, FARTHEST * reach);
    const sight = new Vector3(0, 0, -1).applyQuaternion(camera.quaternion);
    const center = camera.position.clone().addScaledVector(sight, depth);
    const pitch = Math.round(Math.asin(MathUtils.clamp(sight.y, -1, 1)) / (Math.PI / 2)) * (Math.PI / 2);
    const rotation = upright ? new Quaternion().setFromEuler(new Euler(pitch, headingOf(camera), 0, 'YXZ')) : camera.quaternion.clone();
    const clear = view.clearArea();
    const extent = [size.width * clear.width, size.height * clear.height].map((points, axis) => points * FILL.plane[axis] * view.metresPerPoint(center));
    return {shape: 'plane', loose: true, center, rotation, extent, sight, reach, depth};
}

/** A sphere or a cylinder that stands in the middle of a view plane. */
export function solidGuideOn({center, extent}, shape) {
    const room = Math.min(...extent.map((side, axis) => side / FILL.plane[axis]));
    return {shape, center, size: MathUtils.clamp(room * FILL[shape], GUIDE_SIZE.min, GUIDE_SIZE.max)};
}
