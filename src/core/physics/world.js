import {ObjectCollisionMatrix, Plane, Vec3, World} from 'cannon-es';
import {Quaternion, Vector3} from 'three';
import {PairBroadphase} from './collision/PairBroadphase.js';
import {SweptNarrowphase} from './collision/SweptNarrowphase.js';
import {RigidBody} from './RigidBody.js';
import {SubstepSolver} from './solver/SubstepSolver.js';

export const STEP_SECONDS = 1 / 60;

export const GRAVITIES = {earth: 9.81, moon: 1.62, none: 0};

/** A cannon-es world with our broadphase, narrowphase and solver plugged in. It takes RigidBody bodies. */
export function createWorld({gravity = 'earth', floor = true} = {}, reportsAll = true) {
    const world = new World({gravity: new Vec3(0, -GRAVITIES[gravity], 0), broadphase: new PairBroadphase(reportsAll), solver: new SubstepSolver()});
    world.narrowphase = new SweptNarrowphase(world);
    // The default matrix clears a cell for every two bodies in every step.
    world.collisionMatrix = new ObjectCollisionMatrix();
    world.collisionMatrixPrevious = new ObjectCollisionMatrix();
    if (floor) {
        const facingUp = new Quaternion(-Math.SQRT1_2, 0, 0, Math.SQRT1_2);
        world.addBody(new RigidBody([{shape: new Plane(), position: new Vector3(), rotation: facingUp}], {body: 'static'}));
    }
    return world;
}
