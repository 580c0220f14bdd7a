import {motionPose, motionSeconds} from '../motion/motion.js';
import {poseOf} from './poses.js';

// A looping path whose end is farther than this from its start, in metres, jumps back instead of sweeping through what lies between.
const OPEN_PATH = 0.1;

/** Plays objects' motions. */
export function createMotionSystem(play) {
    const {scene, poses} = play;
    const playing = new Map();

    function begin(id) {
        const object = scene.get(id);
        if (motionSeconds(scene, object) > 0) {
            playing.set(id, {since: play.time, round: -1});
        }
    }

    function move(progress, id) {
        const object = scene.get(id);
        const seconds = play.time - progress.since;
        const round = object && Math.floor(seconds / motionSeconds(scene, object));
        const isOver = !object || (round > 0 && !object.motion.loop);
        if (object) {
            const pose = poseOf(motionPose(scene, object, seconds));
            const startsOver = progress.round < 0 || (round !== progress.round && !isOver && object.motion.type === 'path');
            poses.set(id, pose, {jump: startsOver && poseOf(object).position.distanceTo(poses.local(id).position) > OPEN_PATH});
            progress.round = round;
        }
        if (isOver) {
            playing.delete(id);
        }
    }

    return {
        start: () => scene.all('objects').forEach((object) => object.motion?.autoplay && begin(object.id)),
        step: () => playing.forEach(move),
        isBusy: () => playing.size > 0,
        /** Plays an object's motion from its start. */
        begin,
        /** Leaves the object where its motion had got to. */
        end: (id) => playing.delete(id),
    };
}
