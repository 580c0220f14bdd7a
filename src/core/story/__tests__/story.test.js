import {createRandom} from '../../../../test/support/random.js';
import {createPlay} from '../../play/createPlay.js';
import {addRecord, blankEntries, createScene, newObject, removeRecord, setField} from '../../scene/index.js';
import {viewpointFor} from '../framing.js';
import {progressOf} from '../playSystem.js';
import {addStep, deleteStep, moveStep, showAtStep, spokenWords} from '../steps.js';

const {uuid} = createRandom(1);
const viewpoint = {position: [0, 1, 4], target: [0, 1, 0]};

function storyOf(...titles) {
    const scene = createScene(blankEntries('Island'));
    const ids = Object.fromEntries([...titles, 'door', 'boat'].map((name) => [name, uuid()]));
    scene.apply(['door', 'boat'].map((name) => addRecord('objects', newObject({id: ids[name], kind: 'shape', name}))));
    titles.forEach((title) => scene.apply(addStep(scene, {id: ids[title], title, viewpoint})));
    const addRule = (when, ...actions) => scene.apply([addRecord('rules', {id: uuid(), when, actions})]);
    return {
        scene,
        ids,
        addRule,
        order: () =>
            scene
                .all('steps')
                .map(({title}) => title)
                .join(''),
    };
}

function playing(scene) {
    const play = createPlay(scene, {now: () => 0});
    play.start();
    const at = () => play.scene.get(play.state.get().stepId).title;
    function send(type, more) {
        play.input({type, ...more});
        return at();
    }
    function wait(seconds) {
        Array.from({length: seconds * 10}).forEach(() => play.advance(0.1));
        return at();
    }
    return {play, at, send, wait};
}

describe('editing', () => {
    test('moving a step changes only that step', () => {
        const {scene, ids, order} = storyOf('A', 'B', 'C');
        expect(scene.apply(moveStep(scene, ids.C, 0)).changes).toHaveLength(1);
        expect(order()).toBe('CAB');
    });

    test('a step can go between two that devices gave the same key', () => {
        const {scene, ids, order} = storyOf('A', 'B', 'C');
        scene.apply([setField(ids.B, 'order', scene.get(ids.A).order)]);
        scene.apply(moveStep(scene, ids.C, 1));
        expect(order()[1]).toBe('C');
    });

    test('deleting a step frees those that led to it', () => {
        const {scene, ids} = storyOf('A', 'B', 'C');
        scene.apply([setField(ids.A, 'next', ids.C)]);
        scene.apply(deleteStep(scene, ids.C));
        expect(scene.get(ids.A).next).toBeUndefined();
    });
});

describe('in Play', () => {
    test('each step shows its own objects, and leaves the others to rules', () => {
        const {scene, ids, addRule} = storyOf('A', 'B');
        scene.apply(showAtStep(scene, ids.A, [ids.door], false));
        addRule({type: 'stepBegins', stepId: ids.A}, {type: 'hide', objectIds: [ids.boat]});
        const {play, send} = playing(scene);
        const hidden = () => [ids.door, ids.boat].map((id) => play.scene.get(id).hidden);
        expect(hidden()).toEqual([true, true]);
        send('nextStep');
        expect(hidden()).toEqual([false, true]);
        send('previousStep');
        expect(hidden()).toEqual([true, true]);
        expect(scene.get(ids.door).hidden).toBe(false);
    });

    test('a step that mentions a deleted object still plays', () => {
        const {scene, ids} = storyOf('A', 'B');
        scene.apply([...showAtStep(scene, ids.B, [ids.door], false), removeRecord(ids.door)]);
        expect(playing(scene).send('nextStep')).toBe('B');
    });

    test('rules branch, a branch ends, and Back retraces the way taken', () => {
        const {scene, ids, addRule} = storyOf('Shore', 'Tower', 'Sea');
        scene.apply([setField(ids.Shore, 'next', 'wait'), setField(ids.Tower, 'next', 'end')]);
        addRule({type: 'tap', objectIds: [ids.door]}, {type: 'goToStep', stepId: ids.Tower});
        addRule({type: 'tap', objectIds: [ids.boat]}, {type: 'goToStep', stepId: ids.Sea});
        const {send} = playing(scene);
        const way = [
            send('nextStep'),
            send('tap', {objectId: ids.boat}),
            send('previousStep'),
            send('tap', {objectId: ids.door}),
            send('nextStep'),
            send('firstStep'),
        ];
        expect(way).toEqual(['Shore', 'Sea', 'Shore', 'Tower', 'Tower', 'Shore']);
        expect([ids.Shore, ids.Tower].map((id) => progressOf(scene.all('steps'), id).onward)).toEqual(['wait', 'end']);
    });

    test('Back passes over a step that a rule leaves at once', () => {
        const {scene, ids, addRule} = storyOf('A', 'B', 'C');
        addRule({type: 'stepBegins', stepId: ids.B}, {type: 'goToStep', stepId: ids.C});
        const {send} = playing(scene);
        expect([send('nextStep'), send('previousStep')]).toEqual(['C', 'A']);
    });

    test('steps that send the story to each other are cut short with a message', () => {
        const {scene, ids, addRule} = storyOf('A', 'B');
        addRule({type: 'stepBegins', stepId: ids.A}, {type: 'goToStep', stepId: ids.B});
        addRule({type: 'stepBegins', stepId: ids.B}, {type: 'goToStep', stepId: ids.A});
        expect(playing(scene).play.state.get().problem).toMatch(/cut short/);
    });

    test('a timed step moves on, but not while it is being read aloud', () => {
        const {scene, ids} = storyOf('A', 'B', 'C');
        scene.apply([ids.A, ids.B, ids.C].map((id) => setField(id, 'seconds', 2)));
        const {play, send, wait} = playing(scene);
        expect([wait(1.9), wait(0.1)]).toEqual(['A', 'B']);
        send('holdStep', {held: true});
        expect(wait(5)).toBe('B');
        send('holdStep', {held: false});
        expect(wait(0.1)).toBe('C');
        expect(play.systems.story.isBusy()).toBe(false);
    });
});

test('a screen narrower than the author’s stands further back, and a wider one doesn’t', () => {
    const step = {viewpoint, spread: 0.3};
    expect([0.15, 0.6].map((spread) => viewpointFor(step, spread).position[2])).toEqual([8, 4]);
});

test('the voice pauses after the heading', () => {
    expect(['Earth', 'Why?', ''].map((title) => spokenWords({title, caption: 'Home.'}))).toEqual(['Earth. Home.', 'Why? Home.', 'Home.']);
});
