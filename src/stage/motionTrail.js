import {InstancedMesh, Matrix4, MeshBasicMaterial, OctahedronGeometry, Vector3} from 'three';
import {disposeTree} from './dispose';

export const TRAIL_DOTS = 90;

/** A dotted line that shows a motion's path. The dots keep one size on screen. */
export function createMotionTrail(stage) {
    const dots = Object.assign(new InstancedMesh(new OctahedronGeometry(1, 1), new MeshBasicMaterial({toneMapped: false}), TRAIL_DOTS), {
        frustumCulled: false,
        count: 0,
    });
    const matrix = new Matrix4();
    let trail = {positions: []};

    const stopPlacing = stage.beforeRender(() => {
        const parent = stage.node(trail.parentId);
        dots.count = Math.min(TRAIL_DOTS, trail.positions.length);
        for (let index = 0; index < dots.count; index++) {
            const place = new Vector3(...trail.positions[Math.floor((index * trail.positions.length) / dots.count)]);
            parent?.localToWorld(place);
            const radius = (index % 15 === 0 ? 4 : 1.9) * stage.view.metresPerPoint(place);
            dots.setMatrixAt(index, matrix.makeScale(radius, radius, radius).setPosition(place));
        }
        dots.instanceMatrix.needsUpdate = true;
        dots.material.color.set(stage.palette.accent);
    });
    stage.overlay.add(dots);

    return {
        /** `positions` are in the terms of the object `parentId`, or of the world. */
        show(positions, parentId) {
            trail = {positions, parentId};
            stage.invalidate();
        },
        dispose() {
            stopPlacing();
            disposeTree(dots);
            stage.invalidate();
        },
    };
}
