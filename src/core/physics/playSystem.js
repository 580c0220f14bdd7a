import {Body} from 'cannon-es';
import {Vector3} from 'three';
import {createPose} from '../play/poses.js';
import {withAttached} from '../scene/objects.js';
import {worldPose} from '../scene/poses.js';
import {bodyOwnerOf, effectivePhysics} from './bodyPlans.js';
import {driveTo, glide, halt, stopDriving} from './driving.js';
import {createHappenings} from './happenings.js';
import {createBodyMaker} from './sceneBodies.js';
import {createWorld} from './world.js';

const SHAPING_FIELDS = ['id', 'hidden', 'scale', 'physics'];

const needsWorld = ({physics}) => physics && (physics.body !== 'static' || physics.zone);

/** Gives the objects of a play their bodies, and keeps bodies and poses in step. Velocities are Vector3s in the world's terms. */
export function createPhysicsSystem(play) {
    const {scene, poses} = play;
    const isUsed = scene.all('objects').some(needsWorld) || scene.count('scripts') > 0 || scene.all('rules').some(({when}) => when?.type === 'hit');
    const world = createWorld(scene.settings());
    const bodyFor = createBodyMaker(play);
    const happenings = createHappenings(play);
    const bodies = new Map();
    const glides = new Map();
    const pose = createPose();
    let toDrive = new Set();
    let driven = new Set();
    let writing = null;

    const familyOf = (id) => (scene.heldIds(id).length > 0 ? withAttached(scene, [id]) : [id]);
    const moverOf = (id) => (effectivePhysics(scene, id).body === 'dynamic' ? bodyOwnerOf(scene, id).id : id);

    function put(id, body) {
        body.place(poses.world(id));
        happenings.watch(id, body, worldPose(scene, id).rotation);
    }

    function rebuild(id) {
        const old = bodies.get(id);
        const body = isUsed && scene.get(id) && bodyFor(id);
        if (old) {
            world.removeBody(old);
            bodies.delete(id);
        }
        if (body) {
            put(id, body);
            world.addBody(body);
            bodies.set(id, body);
        }
        if (body && old) {
            body.velocity.copy(old.velocity);
            body.angularVelocity.copy(old.angularVelocity);
        }
    }

    function onSceneChange({changes}) {
        const reshaped = changes.filter(
            ({collection, before, after}) => collection === 'objects' && SHAPING_FIELDS.some((key) => before?.[key] !== after?.[key]),
        );
        const affected = reshaped.flatMap(({id, before}) => {
            const survivor = scene.get(id) ?? scene.get(before.parentId);
            return [id, ...(survivor ? familyOf(moverOf(survivor.id)) : [])];
        });
        new Set(affected).forEach(rebuild);
    }

    function onMove({id, jump}) {
        familyOf(id).forEach((member) => {
            const body = bodies.get(member);
            if (body && jump) {
                put(member, body);
                halt(body);
            } else if (body && member !== writing && (member === id || body.mass === 0)) {
                toDrive.add(member);
            }
        });
        if (jump) {
            glides.delete(id);
        }
    }

    function drive(seconds) {
        glides.forEach((speeds, id) => (scene.get(id) ? poses.setWorld(id, glide(poses.world(id), speeds, seconds)) : glides.delete(id)));
        driven.forEach((id) => !toDrive.has(id) && bodies.has(id) && stopDriving(bodies.get(id)));
        toDrive.forEach((id) => bodies.has(id) && driveTo(bodies.get(id), poses.world(id), seconds));
        driven = toDrive;
        toDrive = new Set();
    }

    function report(body, id) {
        // A body whose parent moves on without it must be told, again and again, that it stayed.
        if (body.type === Body.DYNAMIC && (body.motion.isMoving || scene.get(id).parentId)) {
            writing = id;
            body.readPose(pose);
            poses.setWorld(id, pose);
            writing = null;
        }
        if (body.type === Body.DYNAMIC && body.motion.isMoving) {
            happenings.check(body);
        }
    }

    function velocityOf(id) {
        const body = bodies.get(moverOf(id));
        const {velocity, spin} = glides.get(id) ?? {velocity: body?.velocity, spin: body?.angularVelocity};
        return {velocity: new Vector3().copy(velocity ?? new Vector3()), spin: new Vector3().copy(spin ?? new Vector3())};
    }

    function setVelocity(id, changes) {
        const {velocity, spin} = {...velocityOf(id), ...changes};
        const body = bodies.get(moverOf(id));
        if (effectivePhysics(scene, id).body === 'dynamic') {
            body?.wakeUp();
            body?.velocity.copy(velocity);
            body?.angularVelocity.copy(spin);
        } else if (velocity.lengthSq() + spin.lengthSq() > 0) {
            glides.set(id, {velocity, spin});
        } else {
            glides.delete(id);
        }
    }

    const isAwake = (body) => body.wasPlaced || (body.type === Body.DYNAMIC && body.sleepState !== Body.SLEEPING);
    const isBusy = () => glides.size + toDrive.size + driven.size > 0 || world.bodies.some(isAwake);

    return {
        start() {
            scene.all('objects').forEach(({id}) => rebuild(id));
            scene.subscribe(onSceneChange);
            poses.onChange(onMove);
        },
        step(seconds) {
            if (isBusy()) {
                drive(seconds);
                world.step(seconds);
                bodies.forEach(report);
            }
        },
        isBusy,
        /** `{velocity, spin}`, in metres and radians a second. */
        velocityOf,
        /** Sets either or both. What isn't dynamic glides on at that velocity until it is given another. */
        setVelocity,
        /** Sends a body off. A ball on the ground starts out rolling, so it doesn't lose speed by skidding. */
        launch(id, velocity) {
            const body = bodies.get(moverOf(id));
            const rolls = body?.isBall && body.touches.size > 0;
            setVelocity(id, rolls ? {velocity, spin: new Vector3(velocity.z, 0, -velocity.x).divideScalar(body.boundingRadius)} : {velocity});
        },
    };
}
