import {Quaternion, Vector3} from 'three';
import {localPose, worldPose} from '../scene/poses.js';

const UP = new Vector3(0, 1, 0);

/** An object's recorded samples, whether they are kept in a track or inline. */
const motionSamples = (scene, {motion}) => (motion?.trackId ? scene.get(motion.trackId)?.samples : motion?.samples) ?? [];

function roundSeconds(scene, object) {
    const samples = motionSamples(scene, object);
    return object.motion.type === 'path' ? (samples[samples.length - 1]?.t ?? 0) / 1000 : object.motion.period;
}

/** How long one round of an object's motion takes at its speed; 0 when it has none. */
export const motionSeconds = (scene, object) => (object.motion ? roundSeconds(scene, object) / object.motion.speed : 0);

function sampleAt(samples, t) {
    let low = 0;
    let high = samples.length - 1;
    while (high - low > 1) {
        const middle = (low + high) >> 1;
        [low, high] = samples[middle].t <= t ? [middle, high] : [low, middle];
    }
    return poseBetween(samples[low], samples[high], t);
}

/** The pose at time `t` between two samples, as three's types. */
export function poseBetween(from, to, t) {
    const share = to.t > from.t ? Math.min(1, Math.max(0, (t - from.t) / (to.t - from.t))) : 1;
    return {
        position: new Vector3(...from.position).lerp(new Vector3(...to.position), share),
        rotation: new Quaternion(...from.rotation).slerp(new Quaternion(...to.rotation), share).normalize(),
    };
}

const pathMover = ({scene, object, position, rotation, share}) => {
    const samples = motionSamples(scene, object);
    const now = sampleAt(samples, share * samples[samples.length - 1].t);
    // The path is replayed from the object's present pose, so it moves and turns with the object.
    rotation.multiply(new Quaternion(...samples[0].rotation).normalize().invert());
    position.add(now.position.sub(new Vector3(...samples[0].position)).applyQuaternion(rotation));
    rotation.multiply(now.rotation);
};

const orbitMover = ({scene, object, position, rotation, share, seconds, visited}) => {
    const around = object.motion.aroundId && scene.get(object.motion.aroundId);
    const centre = new Vector3(...(around ? localPose(scene, object.parentId, worldPose(scene, around.id)).position : []));
    if (Math.hypot(position.x - centre.x, position.z - centre.z) < 0.001) {
        centre.x -= object.motion.reach;
    }
    const turn = new Quaternion().setFromAxisAngle(UP, 2 * Math.PI * share);
    position.sub(centre).applyQuaternion(turn).add(centre);
    rotation.premultiply(turn);
    // A moon keeps up with a planet that is itself under way.
    if (around && (around.parentId ?? null) === (object.parentId ?? null) && ![...visited, object.id].includes(around.id)) {
        position.add(new Vector3(...motionPose(scene, around, seconds, [...visited, object.id]).position)).sub(new Vector3(...around.position));
    }
};

const MOVERS = {
    path: pathMover,
    orbit: orbitMover,
    spin: ({rotation, share}) => rotation.multiply(new Quaternion().setFromAxisAngle(UP, 2 * Math.PI * share)),
    bob: ({object, position, share}) => position.addScaledVector(UP, object.motion.reach * Math.sin(Math.PI * share) ** 2),
};

/** Where its motion has taken an object after `seconds`: `{position, rotation}` as arrays, in its parent's terms. */
export function motionPose(scene, object, seconds, visited = []) {
    const round = motionSeconds(scene, object);
    if (round === 0) {
        return {position: object.position, rotation: object.rotation};
    }
    const share = object.motion.loop ? (seconds / round) % 1 : Math.min(1, seconds / round);
    const position = new Vector3(...object.position);
    const rotation = new Quaternion(...object.rotation).normalize();
    MOVERS[object.motion.type]({scene, object, position, rotation, share, seconds, visited});
    return {position: position.toArray(), rotation: rotation.toArray()};
}

/** `count` poses, evenly timed over one round. */
export function motionRound(scene, object, count) {
    const once = {...object, motion: {...object.motion, loop: false}};
    const round = motionSeconds(scene, object);
    return Array.from({length: count}, (_, index) => motionPose(scene, once, (round * index) / (count - 1), [object.motion.aroundId]));
}
