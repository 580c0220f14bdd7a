import {LIMITS} from '../../limits.js';
import {motionPose, motionSeconds} from '../../motion/motion.js';

const KEYS_A_ROUND = 48;
const MOST_KEYS = 7200;
const LONGEST_REPEAT_SECONDS = 120;

const CHANNELS = [
    {path: 'translation', field: 'position', type: 'VEC3'},
    {path: 'rotation', field: 'rotation', type: 'VEC4'},
];

/** A clip lasts until all its loops end together, so that it repeats without a jump, unless that would take too long. */
function clipSeconds(movers) {
    const longest = Math.max(...movers.map(({round}) => round));
    const endsAt = (seconds) => movers.every(({object, round}) => !object.motion.loop || Math.abs(seconds / round - Math.round(seconds / round)) < 0.01);
    const lengths = Array.from({length: Math.floor(LONGEST_REPEAT_SECONDS / Math.max(1, longest))}, (_, index) => longest * (index + 1));
    return lengths.find(endsAt) ?? longest;
}

function addChannels({scene, parts}, clip, {object, node, round}, seconds) {
    const {type, speed, loop} = object.motion;
    const length = loop ? seconds : round;
    const keysASecond = type === 'path' ? LIMITS.motionHz * speed : KEYS_A_ROUND / round;
    const count = Math.min(MOST_KEYS, Math.ceil(length * keysASecond));
    const times = Array.from({length: count + 1}, (_, index) => (length * index) / count);
    // A loop is back at its start on the very last instant, which would make an open path snap back.
    const poses = times.map((time) => motionPose(scene, object, Math.min(time, length * (1 - 1e-9))));
    const changing = CHANNELS.filter(({field}) => poses.some((pose) => pose[field].some((value, axis) => value !== poses[0][field][axis])));
    const input = changing.length > 0 && parts.accessor('SCALAR', new Float32Array(times));
    for (const {path, field, type: outputType} of changing) {
        const output = parts.accessor(outputType, new Float32Array(poses.flatMap((pose) => pose[field])));
        const sampler = parts.gltf.createAnimationSampler().setInput(input).setOutput(output);
        clip.addSampler(sampler).addChannel(parts.gltf.createAnimationChannel().setTargetNode(node).setTargetPath(path).setSampler(sampler));
    }
}

async function addClip(context, name, movers, pause) {
    const clip = context.parts.gltf.createAnimation(name);
    const seconds = clipSeconds(movers);
    for (const mover of movers) {
        await pause();
        addChannels(context, clip, mover, seconds);
    }
    if (clip.listChannels().length === 0) {
        clip.dispose();
    }
}

/** Adds the clip "Motion", of what moves by itself, and "Cued motion", of what waits for a rule. `placed` is `[{object, node}]`. */
export async function addMotionClips(context, placed, pause) {
    const movers = placed.map((one) => ({...one, round: motionSeconds(context.scene, one.object)})).filter(({round}) => round > 0);
    const starting = (autoplay) => movers.filter(({object}) => object.motion.autoplay === autoplay);
    await addClip(context, 'Motion', starting(true), pause);
    await addClip(context, 'Cued motion', starting(false), pause);
}
