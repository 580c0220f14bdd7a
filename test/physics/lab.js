import {Quaternion, Vector3} from 'three';
import {RigidBody} from '../../src/core/physics/RigidBody.js';
import {MeshShape} from '../../src/core/physics/shapes/MeshShape.js';
import {FITTED_SHAPES, ROUND_HULLS} from '../../src/core/physics/shapes/fittedShapes.js';
import {createHullMaker} from '../../src/core/physics/shapes/hullShape.js';
import {coarsen, joinMeshes} from '../../src/core/physics/shapes/surfaces.js';
import {STEP_SECONDS, createWorld} from '../../src/core/physics/world.js';

const WOOD = {body: 'dynamic', mass: 1, friction: 0.5, bounciness: 0.2, gravity: true};

export const turnAbout = (axis, degrees) => new Quaternion().setFromAxisAngle(new Vector3(...axis).normalize(), (degrees * Math.PI) / 180);

/** How far a body leans from upright, in degrees. */
export const leanOf = ({quaternion: {x, z}}) => (Math.acos(Math.max(-1, 1 - 2 * (x * x + z * z))) * 180) / Math.PI;

/** A world with the app's settings, and short ways to fill and run it. */
export function createLab(settings) {
    const world = createWorld(settings);

    function add(shape, at, {rotation = new Quaternion(), velocity = [0, 0, 0], ...physics} = {}) {
        const body = new RigidBody([{shape, position: new Vector3(), rotation: new Quaternion()}], {...WOOD, ...physics});
        body.place({position: new Vector3(...at), rotation});
        body.velocity.set(...velocity);
        world.addBody(body);
        return body;
    }

    return {
        world,
        add,
        box: (size, at, physics) => add(FITTED_SHAPES.box(new Vector3(...size)), at, physics),
        cylinder: (size, at, physics) => add(FITTED_SHAPES.cylinder(new Vector3(...size)), at, physics),
        ball: (width, at, physics) => add(FITTED_SHAPES.sphere(new Vector3(width, width, width)), at, physics),
        round: (type, size, at, physics) => add(ROUND_HULLS[type](new Vector3(...size), {hole: 0.6}), at, physics),
        hull: (points, at, physics) => add(createHullMaker(points)(new Vector3(1, 1, 1)).shape, at, physics),
        mesh(geometry, at, physics) {
            geometry.computeBoundingBox();
            return add(new MeshShape(geometry.boundingBox, () => coarsen(joinMeshes([{geometry}], new Vector3(1, 1, 1)))), at, {body: 'static', ...physics});
        },
        run(seconds, afterStep) {
            for (let step = 0; step < Math.round(seconds / STEP_SECONDS); step++) {
                world.step(STEP_SECONDS);
                afterStep?.();
            }
        },
    };
}
