import {BufferGeometry, Group, LineBasicMaterial, LineSegments} from 'three';
import {effectivePhysics} from 'core/physics/bodyPlans';
import {createShapeMaker} from 'core/physics/shapes/objectShapes';
import {outlineOf} from 'core/physics/shapes/outlines';
import {worldPose} from 'core/scene';
import {disposeTree} from '../dispose';
import {meshesOf} from './meshesOf';

/** Draws some objects' colliders over the scene, until the returned function is called. */
export function showColliders(stage, ids) {
    const {scene} = stage;
    const shapeOf = createShapeMaker(scene, (id) => meshesOf(stage, id));
    const material = new LineBasicMaterial({color: stage.palette.accent, depthTest: false, transparent: true, opacity: 0.75, toneMapped: false});
    const group = new Group();
    ids.forEach((id) => {
        const found = shapeOf(scene.get(id), effectivePhysics(scene, id).collider);
        if (found) {
            const {position, rotation} = worldPose(scene, id);
            const lines = new LineSegments(new BufferGeometry().setFromPoints(outlineOf(found.shape)), material);
            lines.position.copy(found.position).applyQuaternion(rotation).add(position);
            lines.quaternion.copy(rotation);
            group.add(lines);
        }
    });
    stage.overlay.add(group);
    stage.invalidate();
    return () => {
        disposeTree(group);
        stage.invalidate();
    };
}
