import {addRecord, blankEntries, createScene, newObject, setFields} from '../../scene/index.js';
import {motionPose, motionSeconds} from '../motion.js';
import {createMotionRecorder, recordedMotion, replaceMotion} from '../recorder.js';
import {numberedId} from '../../../../test/support/ids.js';

const [boat, sun, trackId] = [1, 2, 3].map(numberedId);
const UNTURNED = [0, 0, 0, 1];
const close = (values) => values.map((value) => expect.closeTo(value, 3));

function sceneWith(...objects) {
    const scene = createScene(blankEntries('Sea'));
    scene.apply(objects.map((fields) => addRecord('objects', newObject({kind: 'shape', ...fields}))));
    return {scene, at: (seconds, id = boat) => motionPose(scene, scene.get(id), seconds).position};
}

// One metre a second along x, noted at an uneven rate.
function record(seconds) {
    const recorder = createMotionRecorder({position: [0, 0, 0], rotation: UNTURNED});
    for (let t = 0, frame = 0; t < seconds * 1000; frame++) {
        t = Math.min(seconds * 1000, t + (frame % 7 === 0 ? 180 : 9));
        recorder.note(t, {position: [t / 1000, 0, 0], rotation: UNTURNED});
    }
    return recorder;
}

test('recording samples at 30 Hz whatever the frame rate, and stops at 60 s', () => {
    expect(record(2).samples.map(({t}) => t)).toEqual(Array.from({length: 61}, (_, index) => Math.round((index * 1000) / 30)));
    expect(record(59).isFull()).toBe(false);
    const long = record(75);
    expect([long.isFull(), long.samples.length, long.samples.at(-1)]).toEqual([true, 1801, {t: 60000, position: [60, 0, 0], rotation: UNTURNED}]);
    const {scene} = sceneWith({id: boat});
    scene.apply(recordedMotion(scene, boat, {trackId, samples: long.samples}));
    expect(motionSeconds(scene, scene.get(boat))).toBe(60);
});

test('a path loops or ends, takes its speed, goes with its object, and is cleared whole', () => {
    const {scene, at} = sceneWith({id: boat});
    scene.apply(recordedMotion(scene, boat, {trackId, samples: record(2).samples}));
    expect([at(0.5), at(2.5)]).toEqual([close([0.5, 0, 0]), close([0.5, 0, 0])]);

    scene.apply(setFields(boat, {'motion.loop': false, 'motion.speed': 2}));
    expect([at(0.5), at(9)]).toEqual([close([1, 0, 0]), close([2, 0, 0])]);

    scene.apply(setFields(boat, {position: [0, 3, 0], rotation: [0, Math.SQRT1_2, 0, Math.SQRT1_2]}));
    expect(at(9)).toEqual(close([0, 3, -2]));

    scene.apply(replaceMotion(scene, boat));
    expect([at(9), scene.count('tracks')]).toEqual([[0, 3, 0], 0]);
});

test('samples that came inline play too', () => {
    expect(sceneWith({id: boat, motion: {samples: record(2).samples, loop: true, speed: 1}}).at(1.5)).toEqual(close([1.5, 0, 0]));
});

test('an orbit keeps its distance from a centre that moves, even when the two orbit each other', () => {
    const {at} = sceneWith(
        {id: sun, position: [1, 0, 0], motion: {type: 'bob', period: 2, reach: 1}},
        {id: boat, position: [3, 0, 0], motion: {type: 'orbit', period: 4, aroundId: sun}},
    );
    expect([at(1, sun), at(1)]).toEqual([close([1, 1, 0]), close([1, 1, -2])]);
    const pair = sceneWith({id: sun, motion: {type: 'orbit', aroundId: boat}}, {id: boat, position: [1, 0, 0], motion: {type: 'orbit', aroundId: sun}});
    expect(pair.at(1).every(Number.isFinite)).toBe(true);
});
