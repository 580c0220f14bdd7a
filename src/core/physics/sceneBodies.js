import {Quaternion, Vector3} from 'three';
import {ancestorsOf, withAttached} from '../scene/objects.js';
import {bodyOwnerOf, effectivePhysics} from './bodyPlans.js';
import {RigidBody} from './RigidBody.js';
import {FITTED_SHAPES} from './shapes/fittedShapes.js';
import {LEAST_BODY, createShapeMaker} from './shapes/objectShapes.js';

/**
 * Returns `bodyFor(id)`: a new body for an object as it now stands in a play, or null when it has none of its own.
 * A dynamic body takes in everything attached to it. Any other object is a body by itself, so it keeps its own material and motion.
 */
export function createBodyMaker({scene, poses, meshesOf, originals}) {
    // A copy's model may not be on the stage yet.
    const shapeOf = createShapeMaker(scene, (id) => meshesOf(scene.get(originals.get(id))?.id ?? id));
    const isShown = (id) => ![id, ...ancestorsOf(scene, id)].some((member) => scene.get(member).hidden);

    function partOf(id, origin) {
        const found = isShown(id) && shapeOf(scene.get(id), effectivePhysics(scene, id).collider);
        if (!found) {
            return [];
        }
        const {position, rotation} = poses.world(id);
        const unturn = origin.rotation.clone().invert();
        return {
            shape: found.shape,
            position: found.position.clone().applyQuaternion(rotation).add(position).sub(origin.position).applyQuaternion(unturn),
            rotation: rotation.equals(origin.rotation) ? new Quaternion() : unturn.multiply(rotation),
        };
    }

    return (id) => {
        const physics = effectivePhysics(scene, id);
        const isDynamic = physics.body === 'dynamic';
        const isOwned = (member) => bodyOwnerOf(scene, member).id === id;
        if (!isShown(id) || (isDynamic && !isOwned(id))) {
            return null;
        }
        const origin = poses.world(id);
        const parts = (isDynamic ? withAttached(scene, [id]).filter(isOwned) : [id]).flatMap((member) => partOf(member, origin));
        if (parts.length === 0 && isDynamic) {
            parts.push({shape: FITTED_SHAPES.sphere(LEAST_BODY), position: new Vector3(), rotation: new Quaternion()});
        }
        // Scenery is prepared only if something comes near it. What the author gave physics will be touched, so it is ready at the start.
        if (scene.get(id).physics) {
            parts[0]?.shape.buildTree?.();
        }
        return parts.length > 0 ? new RigidBody(parts, physics) : null;
    };
}
