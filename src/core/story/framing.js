import {Vector3} from 'three';

/**
 * A step's viewpoint on a screen that takes in `spread` (the tangent of half its angle of view, the shorter way). On one
 * with less room than the author's, the camera stands further back, so that nothing they framed is cut off.
 */
export function viewpointFor(step, spread) {
    const {position, target} = step.viewpoint;
    const further = Math.max(1, (step.spread ?? 0) / spread);
    return {target, position: new Vector3(...target).lerp(new Vector3(...position), further).toArray()};
}
