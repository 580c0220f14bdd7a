import {Vector3} from 'three';
import {addRecord, blankEntries, createScene, newObject, removeRecord, setField} from 'core/scene';
import {createActivity} from 'core/sync/activity';
import {createOpenScenes} from 'core/sync/openScenes';
import {createStage} from '../createStage';
import {createHandles} from '../handles/createHandles';
import {beginDrag} from '../handles/drags';
import {dropOntoSurface, spotOverhead} from '../placement';
import {holdStepView} from '../story/stepCamera';
import {numberedId as id} from '../../../test/support/ids.js';

const object = (number, fields) => addRecord('objects', newObject({id: id(number), kind: 'shape', ...fields}));

function stageWith(edits, scene = createScene(blankEntries('Desk'))) {
    const stage = createStage({});
    const requestFrame = jest.fn();
    scene.apply(edits);
    stage.show(scene);
    stage.setSurface({renderer: {render() {}, shadowMap: {}}, renderTo() {}, requestFrame});
    return {stage, scene, requestFrame};
}

test('a tap finds the nearest shown object, and a tiny one by a near miss', () => {
    const {stage, scene} = stageWith([object(1, {scale: [0.01, 0.01, 0.01]}), object(2, {position: [0, 0, 2]})]);
    stage.view.goTo({position: [0, 0, 6], target: [0, 0, 0]}, {seconds: 0});
    const {x, y} = stage.project(new Vector3());
    expect(stage.pick({x, y}).id).toBe(id(2));
    scene.apply([setField(id(2), 'hidden', true), setField(id(1), 'scale', [0.06, 0.06, 0.06])]);
    expect([stage.pick({x: x + 14, y}), stage.pick({x: x + 14, y}, {reach: 16})?.id]).toEqual([null, id(1)]);
});

test('a tilted ball drops until it touches the table', () => {
    const ball = {position: [0, 4, 0], rotation: [0.3827, 0, 0, 0.9239], scale: [0.4, 0.4, 0.4], shapeProps: {type: 'sphere'}};
    const {stage, scene} = stageWith([object(1, {position: [0, 0.5, 0]}), object(2, ball)]);
    scene.apply(dropOntoSurface(stage, id(2)));
    expect(scene.get(id(2)).position[1]).toBeCloseTo(1.2, 2);
});

test.each([2, 200])('from %s m the handles are 85 pt long and 44 pt to the touch', (distance) => {
    const {stage} = stageWith([object(1)]);
    const handles = createHandles(stage);
    stage.view.goTo({position: [0, 0, distance], target: [0, 0, 0]}, {seconds: 0});
    handles.show([id(1)], 'move');
    const {x, y} = stage.project(new Vector3());
    const axisAt = (dx, dy) => handles.at({x: x + dx, y: y + dy})?.axis;
    expect([axisAt(85, 21), axisAt(-21, -85), axisAt(85, 23), axisAt(108, 0)]).toEqual([0, 1, undefined, undefined]);
});

test.each([
    ['slides an object that is seen from above', 3, false],
    ['lifts one that is seen from the front', 0, true],
])('the middle handle %s', (_, height, lifts) => {
    const {stage, scene} = stageWith([object(1)]);
    stage.view.goTo({position: [0, height, 6], target: [0, 0, 0]}, {seconds: 0});
    const start = stage.project(new Vector3());
    scene.apply(beginDrag({stage, ids: [id(1)], handle: {kind: 'move', pivot: new Vector3()}, start})({x: start.x, y: start.y - 80}));
    const [, y, z] = scene.get(id(1)).position;
    expect([y > 0, z < 0]).toEqual([lifts, !lifts]);
});

test('a title goes over what is looked at, and nowhere over bare floor', () => {
    const {stage} = stageWith([object(1, {position: [0, 0.5, 0], scale: [2, 1, 1], rotation: [0, 0, Math.SQRT1_2, Math.SQRT1_2]})]);
    expect(spotOverhead(stage).y).toBeCloseTo(1.5);
    stage.view.goTo({position: [9, 2, 5], target: [9, 0, 0]}, {seconds: 0});
    expect(spotOverhead(stage)).toBeNull();
});

test('a step’s view backs off when its words leave less room, and otherwise stays as the player turned it', () => {
    const {view} = stageWith([]).stage;
    holdStepView(view, {viewpoint: {position: [0, 0, 4], target: [0, 0, 0]}, spread: 0.166}, 0);
    view.zoom(2);
    view.setClearArea({x: 0, y: 0, width: 1, height: 0.6});
    expect(view.distance()).toBeCloseTo(2);
    view.setClearArea({x: 0, y: 0, width: 1, height: 0.2});
    expect(view.distance()).toBeCloseTo(8, 1);
});

test('only eight lights shine, and a ninth takes the place of one that goes', () => {
    const {stage, scene} = stageWith(Array.from({length: 9}, (_, index) => object(index + 1, {kind: 'light'})));
    function shines(number) {
        stage.draw(0);
        return stage.node(id(number)).getObjectByProperty('isLight', true).visible;
    }
    expect([shines(8), shines(9)]).toEqual([true, false]);
    scene.apply([removeRecord(id(1))]);
    expect(shines(9)).toBe(true);
});

test('an unknown kind has a placeholder, and a still scene asks for no frames', () => {
    const {stage, requestFrame} = stageWith([object(1, {kind: 'hologram'})]);
    requestFrame.mockClear();
    stage.draw(0);
    expect(stage.boundsOf([id(1)]).isEmpty()).toBe(false);
    expect(requestFrame).not.toHaveBeenCalled();
});

test('the view follows every edit while storage is stalled, and storage then gets only the last value', async () => {
    const written = [];
    let resume;
    const stalled = new Promise((resolve) => (resume = resolve));
    const store = {
        entries: async () => blankEntries('Desk'),
        transaction: (work) => stalled.then(() => work({writeEdits: (_, changes) => written.push(changes), update() {}})),
    };
    const openScenes = createOpenScenes({store, activity: createActivity(), now: Date.now, timers: {setTimeout, clearTimeout}});
    const {stage, scene} = stageWith([object(1)], (await openScenes.acquire(id(99))).scene);
    for (let height = 1; height <= 20; height++) {
        await new Promise((resolve) => setTimeout(resolve));
        scene.apply([setField(id(1), 'position', [0, height, 0])]);
        expect(stage.node(id(1)).position.y).toBe(height);
    }
    resume();
    await openScenes.close();
    expect(written.map(([{after}]) => after.position[1])).toEqual([0, 20]);
});
