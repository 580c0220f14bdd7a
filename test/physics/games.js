import {createPlay} from '../../src/core/play/createPlay.js';
import {PLAY_SYSTEMS} from '../../src/core/play/systems.js';
import {SCENE, addRecord, blankEntries, createScene, newObject, setFields} from '../../src/core/scene/index.js';
import {numberedId} from '../support/ids.js';

export const shape = (number, type, position, scale, fields) =>
    newObject({id: numberedId(number), kind: 'shape', shapeProps: {type}, position, scale, ...fields});

export const DYNAMIC = {physics: {body: 'dynamic'}};

export const SCORE = {counters: [{id: 'score', name: 'Score'}]};

export const ADD_ONE = {type: 'addToCounter', counterId: 'score', value: 1};

/** A checked scene. `more` are entries of other collections. */
export function sceneWith({objects = [], rules = [], settings = SCORE, more = []}) {
    const scene = createScene(blankEntries('Game'));
    scene.apply([
        ...setFields(SCENE, settings),
        ...objects.map((object) => addRecord('objects', object)),
        ...rules.map((rule, index) => addRecord('rules', {id: numberedId(9000 + index), ...rule})),
        ...more.map(({collection, record}) => addRecord(collection, record)),
    ]);
    return scene;
}

/** A started play of such a scene, with short ways to run and read it. Objects are named by their numbers. */
export function startGame(contents, options) {
    const stored = sceneWith(contents);
    const events = [];
    const play = createPlay(stored, {now: () => 0, systems: {...PLAY_SYSTEMS, log: () => ({event: (event) => events.push(event)})}, ...options});
    play.start();
    return {
        stored,
        play,
        events,
        run(seconds, framesASecond = 60) {
            for (let frame = 0; frame < Math.round(seconds * framesASecond); frame++) {
                play.advance(1 / framesASecond);
                play.showPoses(() => {});
            }
        },
        at: (number) => play.poses.world(numberedId(number)).position,
        score: () => play.state.get().counters.score,
    };
}

/** Ball 1 and pins 11 to 20 on a lane. Each pin that falls over scores. */
export function bowling() {
    const spots = [0, 1, 2, 3].flatMap((row) => Array.from({length: row + 1}, (_, seat) => [(seat - row / 2) * 0.3, 0.29, -4 - row * 0.26]));
    const pins = spots.map((spot, index) =>
        shape(11 + index, 'cylinder', spot, [0.11, 0.38, 0.11], {name: `Pin ${index + 1}`, physics: {body: 'dynamic', mass: 1.5}}),
    );
    return {
        objects: [
            shape(1, 'sphere', [0, 0.21, 2], [0.22, 0.22, 0.22], {name: 'Ball', physics: {body: 'dynamic', mass: 7, touch: 'flick'}}),
            shape(2, 'cube', [0, 0.05, -2], [1.4, 0.1, 9], {name: 'Lane'}),
            ...pins,
        ],
        rules: [{when: {type: 'fall', objectIds: pins.map((pin) => pin.id)}, actions: [ADD_ONE]}],
    };
}

export const BOWL = {type: 'flick', objectId: numberedId(1), velocity: [0.08, 0, -8]};
