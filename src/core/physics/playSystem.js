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
const STILL = {velocity: new Vector3(), spin: new Vector3()};

const needsWorld = ({physics}) => physics && (physics.body !== 'static' || physics.zone);

/** Gives the objects of a play their bodies, and keeps bodies and poses in step. Velocities are Vector3s in the world's terms. */
export function createPhysicsSystem(play) {
    const {scene, poses} = play;
    const hearsHits = scene.count('scripts') > 0 || scene.all('rules').some(({when}) => when?.type === 'hit');
    const isUsed = hearsHits || scene.all('objects').some(needsWorld);
    const world = createWorld(scene.settings(), hearsHits);
    const bodyFor = createBodyMaker(play);
    const happenings = createHappenings(play, hearsHits);
    const bodies = new Map();
    const glides = new Map();
    const plans = new Map();
    // Bodies are built at the next step, so that a script which changes an object many times pays for one.
    const unbuilt = new Set();
    // Dynamic bodies whose parents have moved on without them. Their objects must be told that they stayed.
    const leftBehind = new Set();
    const pose = createPose();
    let toDrive = new Set();
    let driven = new Set();
    let writing = null;

    /** An object's body `type`, the `mover` whose body carries it, and the `family` that goes where it goes. */
    function planOf(id) {
        if (!plans.has(id)) {
            const type = effectivePhysics(scene, id).body;
            plans.set(id, {type, mover: type === 'dynamic' ? bodyOwnerOf(scene, id).id : id, family: withAttached(scene, [id])});
        }
        return plans.get(id);
    }

    function build(id) {
        const old = bodies.get(id);
        const body = scene.get(id) && bodyFor(id);
        unbuilt.delete(id);
        if (old) {
            world.removeBody(old);
            bodies.delete(id);
        }
        if (body) {
            body.place(poses.world(id));
            happenings.watch(id, body, worldPose(scene, id).rotation);
            world.addBody(body);
            bodies.set(id, body);
        }
        if (body && old?.mass > 0) {
            body.velocity.copy(old.velocity);
            body.angularVelocity.copy(old.angularVelocity);
        }
    }

    function movingBodyOf(id) {
        const {mover} = planOf(id);
        if (unbuilt.has(mover)) {
            build(mover);
        }
        return bodies.get(mover);
    }

    function onSceneChange({changes}) {
        const reshaped = changes.filter(
            ({collection, before, after}) => collection === 'objects' && SHAPING_FIELDS.some((key) => before?.[key] !== after?.[key]),
        );
        if (reshaped.some(({before, after}) => !before || !after || before.physics !== after.physics)) {
            plans.clear();
        }
        (isUsed ? reshaped : []).forEach(({id, before}) => {
            const survivor = scene.get(id) ?? scene.get(before.parentId);
            [id, ...(survivor ? planOf(planOf(survivor.id).mover).family : [])].forEach((member) => unbuilt.add(member));
        });
    }

    function onMove({id, jump}) {
        const {family} = planOf(id);
        for (let i = id === writing ? 1 : 0; i < family.length; i++) {
            const member = family[i];
            const body = bodies.get(member);
            if (body?.motion.isFixed) {
                body.unfix();
                happenings.noteSetOff(body);
            }
            if (body && jump) {
                body.place(poses.world(member));
                halt(body);
                happenings.notePlaced(body);
            } else if (body) {
                (i === 0 || body.mass === 0 ? toDrive : leftBehind).add(member);
            }
        }
    }

    function drive(seconds) {
        glides.forEach((speeds, id) => (scene.get(id) ? poses.setWorld(id, glide(poses.world(id), speeds, seconds)) : glides.delete(id)));
        driven.forEach((id) => !toDrive.has(id) && bodies.has(id) && stopDriving(bodies.get(id)));
        toDrive.forEach((id) => bodies.has(id) && driveTo(bodies.get(id), poses.readWorld(id), seconds));
        driven = toDrive;
        toDrive = new Set();
    }

    function write(id, body) {
        writing = id;
        body.readPose(pose);
        poses.setWorld(id, pose);
        writing = null;
    }

    function report(body, id) {
        if (body.motion.isMoving && body.type === Body.DYNAMIC) {
            write(id, body);
            happenings.check(body);
        }
    }

    function velocityOf(id) {
        const body = movingBodyOf(id);
        const {velocity, spin} = glides.get(id) ?? (body ? {velocity: body.velocity, spin: body.angularVelocity} : STILL);
        return {velocity: new Vector3().copy(velocity), spin: new Vector3().copy(spin)};
    }

    function setVelocity(id, changes) {
        const isDynamic = planOf(id).type === 'dynamic';
        const {velocity, spin} = {...(isDynamic ? velocityOf(id) : (glides.get(id) ?? STILL)), ...changes};
        const body = movingBodyOf(id);
        if (isDynamic) {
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
    const isBusy = () => glides.size + toDrive.size + driven.size + unbuilt.size + leftBehind.size > 0 || world.bodies.some(isAwake);

    return {
        start() {
            scene.subscribe(onSceneChange);
            if (isUsed) {
                scene.all('objects').forEach(({id}) => unbuilt.add(id));
                poses.onChange(onMove);
            }
        },
        *prepare() {
            for (const id of unbuilt) {
                yield build(id);
            }
        },
        step(seconds) {
            if (isBusy()) {
                unbuilt.forEach(build);
                drive(seconds);
                world.step(seconds);
                bodies.forEach(report);
                leftBehind.forEach((id) => bodies.has(id) && write(id, bodies.get(id)));
                leftBehind.clear();
            }
        },
        isBusy,
        /** 'static', 'dynamic' or 'kinematic'. */
        bodyTypeOf: (id) => planOf(id).type,
        /** `{velocity, spin}`, in metres and radians a second. */
        velocityOf,
        /** Sets either or both. What isn't dynamic glides on at that velocity until it is given another. */
        setVelocity,
        endGlide: (id) => glides.delete(id),
        /** Sends a body off. A ball on the ground starts out rolling, so it doesn't lose speed by skidding. */
        launch(id, velocity) {
            const body = movingBodyOf(id);
            const rolls = body?.isBall && body.motion.touching > 0;
            setVelocity(id, rolls ? {velocity, spin: new Vector3(velocity.z, 0, -velocity.x).divideScalar(body.boundingRadius)} : {velocity});
        },
    };
}
