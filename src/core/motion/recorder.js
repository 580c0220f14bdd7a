import {LIMITS} from '../limits.js';
import {addRecord, removeRecord, setField} from '../scene/edits.js';
import {poseBetween} from './motion.js';

const MAX_SAMPLES = LIMITS.motionSeconds * LIMITS.motionHz + 1;

const timeOf = (index) => Math.round((index * 1000) / LIMITS.motionHz);
const rounded = (vector) => vector.toArray().map((value) => Math.round(value * 1e4) / 1e4 + 0);

/** Turns poses that come at any rate into samples at 30 Hz, for at most 60 s. */
export function createMotionRecorder({position, rotation}) {
    let last = {t: 0, position, rotation};
    const samples = [last];
    return {
        samples,
        isFull: () => samples.length === MAX_SAMPLES,
        /** Notes the pose at `t` milliseconds from the start. */
        note(t, pose) {
            const now = {t, position: pose.position, rotation: pose.rotation};
            while (samples.length < MAX_SAMPLES && timeOf(samples.length) <= t) {
                const between = poseBetween(last, now, timeOf(samples.length));
                samples.push({t: timeOf(samples.length), position: rounded(between.position), rotation: rounded(between.rotation)});
            }
            last = now;
        },
    };
}

/** Edits that give an object this `motion`, or none, in place of what it had. Loop, speed and start carry over. */
export function replaceMotion(scene, id, motion) {
    const {loop = true, speed = 1, autoplay = true} = scene.get(id).motion ?? {};
    return [...scene.ownedBy(id, 'tracks').map((track) => removeRecord(track.id)), setField(id, 'motion', motion && {loop, speed, autoplay, ...motion})];
}

/** Edits that make recorded samples an object's motion. */
export const recordedMotion = (scene, id, {trackId, samples}) => [
    ...replaceMotion(scene, id, {type: 'path', trackId}),
    addRecord('tracks', {id: trackId, objectId: id, samples}),
];
