import {Vector3} from 'three';
import {bodyOwnerOf} from '../physics/bodyPlans.js';

// In metres a second. A held body is drawn to the finger, not put there, so it can't be pushed through a wall.
const CARRY_SPEED = 12;
const FLICK_SPEED = 25;
const CATCH_UP_SECONDS = 0.05;

/** The dynamic body that a touch on an object takes hold of, as `{id, touch: 'flick'|'grab'}`, if its author allows that. */
export function touchableBody(scene, id) {
    const owner = scene.get(id) && bodyOwnerOf(scene, id);
    const physics = owner?.physics;
    return physics?.body === 'dynamic' && physics.touch !== 'none' ? {id: owner.id, touch: physics.touch} : null;
}

// The length of a larger vector would overflow.
const isSound = (value) => Number.isFinite(value) && Math.abs(value) < 1e9;

const vectorOf = (values) => (Array.isArray(values) && values.length === 3 && values.every(isSound) ? new Vector3(...values) : null);

/**
 * The players' hands. Inputs: `hold {objectId, position}` (where its origin should go), `release {objectId}` and
 * `flick {objectId, velocity}`. A guest's inputs come here too, so each is checked.
 */
export function createHandSystem(play) {
    const held = new Map();

    function event({type, objectId, position, velocity}) {
        const allowed = () => play.state.get().status === 'playing' && touchableBody(play.scene, objectId);
        if (type === 'hold' && vectorOf(position) && allowed()?.touch === 'grab') {
            held.set(objectId, vectorOf(position));
        } else if (type === 'release' && held.delete(objectId)) {
            play.emit({type: 'thrown', objectId});
        } else if (type === 'flick' && vectorOf(velocity) && allowed()) {
            play.systems.physics.launch(objectId, vectorOf(velocity).clampLength(0, FLICK_SPEED));
            play.emit({type: 'thrown', objectId});
        }
    }

    function carry(target, id) {
        if (play.scene.get(id)) {
            const velocity = target.clone().sub(play.poses.world(id).position).divideScalar(CATCH_UP_SECONDS);
            play.systems.physics.setVelocity(id, {velocity: velocity.clampLength(0, CARRY_SPEED), spin: new Vector3()});
        }
    }

    // What a rule puts back is taken out of the hand.
    play.poses.onChange(({id, jump}) => jump && held.delete(id));

    return {event, step: () => held.forEach(carry), isBusy: () => held.size > 0};
}
