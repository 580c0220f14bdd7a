import {Vector3} from 'three';
import {withAttached} from '../../scene/objects.js';
import {createPose, poseOf} from '../poses.js';
import {TARGETS, presentObjects} from '../rules/targets.js';
import {RULE_RANGES} from '../schema.js';

/** As seen from the front of the scene. */
export const DIRECTIONS = new Map([
    ['up', {label: 'Up', vector: [0, 1, 0]}],
    ['down', {label: 'Down', vector: [0, -1, 0]}],
    ['left', {label: 'Left', vector: [-1, 0, 0]}],
    ['right', {label: 'Right', vector: [1, 0, 0]}],
    ['away', {label: 'Away', vector: [0, 0, -1]}],
    ['closer', {label: 'Closer', vector: [0, 0, 1]}],
]);

// In metres. An object that is set farther than this from where it is has been put there, and pushes nothing on the way.
const LONGEST_SLIDE = 0.5;

const target = createPose();

/** An action that does `work(play, id, action)` for each of its objects. */
const forEachObject = (work) => (play, action) => presentObjects(play, action).forEach((id) => work(play, id, action));

function push(play, id, {direction, speed}) {
    const {physics} = play.systems;
    const body = physics.bodyTypeOf(id);
    const velocity = new Vector3(...(DIRECTIONS.get(direction)?.vector ?? [])).multiplyScalar(speed);
    if (body === 'dynamic') {
        physics.launch(id, velocity.add(physics.velocityOf(id).velocity));
    } else if (body === 'kinematic') {
        physics.setVelocity(id, {velocity});
    }
}

function putBack(play, id) {
    withAttached(play.scene, [id]).forEach((member) => {
        const object = play.scene.get(member);
        play.poses.set(member, poseOf(object), {jump: true});
        play.systems.physics.endGlide(member);
        play.systems.motion[object.motion?.autoplay ? 'begin' : 'end'](member);
    });
}

function setPose(play, id, {position, rotation}) {
    const {poses} = play;
    const {physics, motion} = play.systems;
    const now = poses.readWorld(id);
    const type = physics.bodyTypeOf(id);
    const pose = {
        position: position ? target.position.fromArray(position) : now.position,
        rotation: rotation ? target.rotation.fromArray(rotation).normalize() : now.rotation,
    };
    const slides = (type === 'kinematic' || (type === 'static' && poses.isUnderWay(id))) && pose.position.distanceTo(now.position) <= LONGEST_SLIDE;
    const kept = type === 'dynamic' && !position && physics.velocityOf(id).velocity;
    motion.end(id);
    poses.setWorld(id, pose, {jump: !slides});
    if (kept) {
        physics.setVelocity(id, {velocity: kept});
    }
}

function setVelocity(play, id, {velocity, spin}) {
    play.systems.physics.setVelocity(id, {...(velocity && {velocity: new Vector3(...velocity)}), ...(spin && {spin: new Vector3(...spin)})});
}

export const movementActions = {
    push: {
        label: 'Push',
        params: [
            {...TARGETS, needs: 'moving'},
            {key: 'direction', kind: 'direction', label: 'Direction', initial: 'up'},
            {key: 'speed', kind: 'number', label: 'Speed', range: RULE_RANGES.speed, initial: 4},
        ],
        phrase: ({objectIds, direction, speed}) => `push ${objectIds} ${direction.toLowerCase()} at ${speed}`,
        run: forEachObject(push),
    },
    putBack: {label: 'Put back', params: [TARGETS], phrase: ({objectIds}) => `put ${objectIds} back`, run: forEachObject(putBack)},
    playMotion: {
        label: 'Play a motion',
        params: [{...TARGETS, needs: 'motion'}],
        phrase: ({objectIds}) => `set ${objectIds} in motion`,
        run: forEachObject((play, id) => play.systems.motion.begin(id)),
    },
    stopMotion: {
        label: 'Stop a motion',
        params: [{...TARGETS, needs: 'motion'}],
        phrase: ({objectIds}) => `stop ${objectIds}`,
        run: forEachObject((play, id) => play.systems.motion.end(id)),
    },
    /** `{objectIds, position?, rotation?}`, arrays in the world's terms. A kinematic body, or a static one that is moved in every step, pushes its way there. */
    setPose: {run: forEachObject(setPose)},
    /** `{objectIds, velocity?, spin?}` */
    setVelocity: {run: forEachObject(setVelocity)},
};
