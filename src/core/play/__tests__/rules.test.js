import {ADD_ONE, BOWL, DYNAMIC, bowling, sceneWith, shape, startGame} from '../../../../test/physics/games.js';
import {numberedId as id} from '../../../../test/support/ids.js';
import {SCENE, removeRecord, setField} from '../../scene/index.js';
import {ACTIONS} from '../actions/index.js';
import {draftPart} from '../rules/drafts.js';
import {TRIGGERS} from '../rules/triggers.js';
import {problemWithRule, wordRule} from '../rules/wording.js';

const HALF = [0.5, 0.5, 0.5];
const DEAD = {physics: {body: 'dynamic', bounciness: 0}};
const scoring = (when) => ({when, actions: [ADD_ONE]});
const atScore = (value, ...actions) => ({when: {type: 'counter', counterId: 'score', value}, actions});
const setScore = (value) => ({type: 'setCounter', counterId: 'score', value});

describe('triggers', () => {
    test('a tap on an attached part counts for the whole', () => {
        const {play, score} = startGame({
            objects: [shape(1, 'cube', [0, 0, 0], HALF), shape(2, 'cube', [0, 1, 0], HALF, {parentId: id(1)}), shape(3, 'cube', [2, 0, 0], HALF)],
            rules: [{when: {type: 'tap', objectIds: [id(1)]}, actions: [ADD_ONE, {type: 'hide', objectIds: ['this']}]}],
        });
        [3, 2].forEach((number) => play.input({type: 'tap', objectId: id(number)}));
        expect([score(), play.scene.get(id(1)).hidden]).toEqual([1, true]);
    });

    test('landing is one hit, and standing there from the start is none', () => {
        const {run, score} = startGame({
            objects: [shape(1, 'cube', [0, 1, 0], HALF, DEAD), shape(2, 'cube', [2, 0.251, 0], HALF, DEAD)],
            rules: [scoring({type: 'hit', objectIds: [id(1), id(2)], otherIds: ['floor']})],
        });
        run(3);
        expect(score()).toBe(1);
    });

    test('each bounce off the named object is a hit, and a near miss is not', () => {
        const {run, score, play} = startGame({
            objects: [
                shape(1, 'sphere', [0, 1.75, 0], HALF, {physics: {body: 'dynamic', bounciness: 1}}),
                shape(2, 'cube', [0, 0.25, 0], HALF),
                shape(3, 'cube', [0.503, 1, 0], HALF),
            ],
            rules: [{when: {type: 'hit', objectIds: [id(2), id(3)]}, actions: [ADD_ONE, {type: 'color', objectIds: ['other'], color: '#FF0000'}]}],
        });
        run(2.5);
        expect([score(), play.scene.get(id(1)).shapeProps.color]).toEqual([3, '#FF0000']);
    });

    test.each([
        ['dynamic', 50],
        ['dynamic', 1],
        ['kinematic', 2],
    ])('a %s body at %d m/s enters a thin zone once, and passes through', (body, speed) => {
        const {run, score, at} = startGame({
            objects: [
                shape(1, 'sphere', [0, 1, 0], [0.1, 0.1, 0.1], {physics: {body, gravity: false}}),
                shape(2, 'cube', [1, 1, 0], [0.02, 1, 1], {physics: {zone: true}}),
            ],
            rules: [
                {when: {type: 'start'}, actions: [{type: 'push', objectIds: [id(1)], direction: 'right', speed}]},
                scoring({type: 'enter', objectIds: [id(1)], otherIds: [id(2)]}),
            ],
        });
        run(2);
        expect([score(), at(1).x]).toEqual([1, expect.closeTo(2 * speed)]);
    });

    test('a box that tumbles about inside a large zone has entered it once', () => {
        const {run, score} = startGame({
            objects: [
                shape(1, 'cube', [0, 3, 0], [0.3, 0.2, 0.4], {physics: {body: 'dynamic', bounciness: 0.5}, rotation: [0.3, 0.1, 0.3, 0.9]}),
                shape(2, 'cylinder', [0, 1, 0], [8, 2, 8], {physics: {zone: true}}),
            ],
            rules: [scoring({type: 'enter', objectIds: [id(1)], otherIds: [id(2)]})],
        });
        run(5);
        expect(score()).toBe(1);
    });

    test('timers run once or again and again', () => {
        const {run, score} = startGame({
            rules: [scoring({type: 'timer', seconds: 0.5, repeat: true}), {when: {type: 'timer', seconds: 1}, actions: [{...ADD_ONE, value: 100}]}],
        });
        run(3);
        expect(score()).toBe(106);
    });

    test('a counter reaches a value also by jumping past it, and the game then ends', () => {
        const {run, score, play} = startGame({
            rules: [{when: {type: 'timer', seconds: 1, repeat: true}, actions: [{...ADD_ONE, value: 3}]}, atScore(5, {type: 'end', text: 'Done'})],
        });
        run(5);
        expect([score(), play.needsFrames()]).toEqual([6, false]);
        expect(play.state.get()).toMatchObject({status: 'ended', ending: 'Done'});
    });
});

describe('actions', () => {
    test('after a wait, pins that are put back stand still and can score again', () => {
        const {objects, rules} = bowling();
        const reset = {
            when: {type: 'thrown', objectIds: [id(1)]},
            actions: [
                {type: 'wait', seconds: 3},
                {type: 'putBack', objectIds: objects.map((object) => object.id)},
            ],
        };
        const {play, run, score, at} = startGame({objects, rules: [...rules, reset]});
        play.input(BOWL);
        run(2.9);
        const first = score();
        run(2);
        expect([score(), at(1).z, at(11).z, play.needsFrames()]).toEqual([first, expect.closeTo(2), expect.closeTo(-4), false]);
        play.input(BOWL);
        run(2.9);
        expect(score()).toBeGreaterThan(first + 3);
    });

    test('a motion that waits for a rule plays when told', () => {
        const {play, run, at} = startGame({objects: [shape(1, 'cube', [0, 1, 0], HALF, {motion: {type: 'bob', period: 2, reach: 1, autoplay: false}})]});
        run(1);
        expect(at(1).y).toBe(1);
        play.act({type: 'playMotion', objectIds: [id(1)]});
        run(1);
        expect(at(1).y).toBeCloseTo(2);
    });

    test('a message shows and goes', () => {
        const {play, run} = startGame({rules: [{when: {type: 'start'}, actions: [{type: 'message', text: 'Go!'}]}]});
        expect(play.state.get().message).toBe('Go!');
        run(4);
        expect(play.state.get().message).toBeNull();
    });
});

describe('bad rules', () => {
    test.each([
        ['in a ring', [atScore(1, setScore(0)), atScore(0, setScore(1))]],
        ['more and more', [atScore(1, setScore(0), setScore(1), setScore(0), setScore(1))]],
        ['through waits', [atScore(1, {type: 'wait', seconds: 0.1}, setScore(0), setScore(1), setScore(0), setScore(1))]],
    ])('rules that set each other off %s are cut off with a message, and Play goes on', (_, rules) => {
        const {play, run, at} = startGame({objects: [shape(1, 'cube', [0, 1, 0], HALF, DYNAMIC)], rules: [scoring({type: 'start'}), ...rules]});
        run(2);
        expect(play.state.get()).toMatchObject({status: 'playing', problem: expect.stringContaining('keep setting each other off')});
        expect(at(1).y).toBeCloseTo(0.25, 2);
    });

    test('rules that take too long go on in later frames, in order', () => {
        let clock = 0;
        const rules = [...Array(30).fill({when: {type: 'start'}, actions: Array(20).fill(ADD_ONE)}), {when: {type: 'start'}, actions: [{type: 'end'}]}];
        const {play, run, score} = startGame({rules}, {now: () => clock++});
        expect([score() < 60, play.needsFrames()]).toEqual([true, true]);
        run(1);
        expect([score(), play.state.get().status]).toEqual([600, 'ended']);
    });

    test('what was deleted or is unknown is skipped, and the rest of the rule runs', () => {
        const actions = [{type: 'push', objectIds: [id(77), 'this']}, {type: 'confetti'}, {type: 'constructor'}, {...ADD_ONE, counterId: 'gone'}, ADD_ONE];
        const {play} = startGame({rules: [{when: {type: 'start'}, actions}, scoring({type: 'shake'})]});
        expect(play.state.get().counters).toEqual({score: 1});
    });
});

describe('in the editor', () => {
    const firstRule = (scene) => scene.all('rules')[0];

    test('a rule reads as a sentence', () => {
        const scene = sceneWith(bowling());
        expect(wordRule(scene, firstRule(scene))).toEqual({when: 'When Pin 1 (+9 more) falls over', outcome: 'add 1 to Score'});
        expect(problemWithRule(scene, firstRule(scene))).toBeNull();
    });

    test.each([
        [removeRecord(id(12)), 'An object in this rule was deleted'],
        [setField(SCENE, 'counters', []), 'A counter in this rule was deleted'],
        [setField(id(12), 'physics.body', 'static'), 'Pin 2 isn’t a dynamic body'],
        [setField(id(9000), 'when.type', 'shake'), 'Part of this rule needs a newer Scenelark'],
        [setField(id(9000), 'actions', [{type: 'hide', objectIds: ['other']}]), 'Choose an object'],
    ])('a rule says what is wrong with it (%#)', (edit, problem) => {
        const scene = sceneWith(bowling());
        scene.apply([edit]);
        expect(problemWithRule(scene, firstRule(scene))).toBe(problem);
    });

    test('a rule about throwing finds the ball, though the pins are selected', () => {
        const scene = sceneWith(bowling());
        const idsOf = (touch) => scene.all('objects').flatMap((object) => ((object.physics?.touch === 'flick') === touch ? object.id : []));
        expect(draftPart(scene, TRIGGERS, 'thrown', {objectIds: idsOf(false)}).part.objectIds).toEqual(idsOf(true));
    });

    test('every trigger and action can be drafted, stored and worded', () => {
        const scene = sceneWith({...bowling(), settings: {}});
        const offered = [...ACTIONS.keys()].filter((type) => ACTIONS.get(type).label);
        for (const type of TRIGGERS.keys()) {
            const when = draftPart(scene, TRIGGERS, type, {objectIds: [id(1)]}).part;
            const drafts = offered.map((action) => draftPart(scene, ACTIONS, action, {when, objectIds: [id(1)]}));
            const actions = drafts.map(({part}) => part);
            scene.apply([...drafts.flatMap(({edits}) => edits), setField(id(9000), 'when', when), setField(id(9000), 'actions', actions)]);
            expect(JSON.stringify(wordRule(scene, firstRule(scene)))).not.toMatch(/undefined|null|deleted/);
        }
        expect(scene.settings().counters).toEqual([{id: 'score', name: 'Score', start: 0, shown: true}]);
    });
});
