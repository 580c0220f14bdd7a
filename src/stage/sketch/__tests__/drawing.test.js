import {Vector3} from 'three';
import {newObject, setFields} from 'core/scene';
import {newStroke, pathOf} from 'core/sketch';
import {numberedId} from '../../../../test/support/ids.js';
import {across, openEasel, worldPointsOf} from '../../../../test/support/sketching.js';

const LEVEL = across({x: 100, y: 422}, {x: 290, y: 422});
const widthsOf = (stroke) => pathOf(stroke).widths;
const lastOf = (list) => list[list.length - 1];

test('a stroke is stored as it ends, and runs from where the finger landed to where it lifted', () => {
    const {finger, strokes, scene, stage} = openEasel();
    finger.trace(LEVEL);
    const points = worldPointsOf(scene, strokes()[0]);
    expect(stage.project(points[0]).x).toBeCloseTo(100, 0);
    expect(stage.project(lastOf(points)).x).toBeCloseTo(290, 0);
    expect(points.length).toBeLessThan(LEVEL.length);

    finger.trace([{x: 50, y: 100}]);
    expect(widthsOf(strokes()[1])).toEqual([1]);
});

test('undo and redo go by stroke and stay inside the sitting, and an empty sketch leaves no object', () => {
    const {finger, pad, scene, easel} = openEasel();
    easel.setSymmetry({radial: true, copies: 3});
    finger.trace(LEVEL);
    expect(pad.strokeCount()).toBe(3);
    pad.undo();
    expect([scene.count('objects'), pad.canUndo(), pad.canRedo()]).toEqual([0, false, true]);
    pad.redo();
    pad.erase(scene.heldIds(pad.objectId), 'rub');
    expect(pad.close()).toBe(false);
    expect(scene.count('objects')).toBe(0);
});

test('smoothing takes the shake out of a line', () => {
    const shaky = across({x: 50, y: 422}, {x: 350, y: 422}, 60).map(({x, y}, index) => ({x, y: y + 4 * Math.sin(index * 1.3)}));
    const [rough, smooth] = [0, 1].map((smoothing) => {
        const {finger, strokes, scene} = openEasel({smoothing});
        finger.trace(shaky);
        return Math.max(...worldPointsOf(scene, strokes()[0]).map(({x, y}) => (Math.abs(x) < 0.2 ? Math.abs(y - 1) : 0)));
    });
    expect(smooth).toBeLessThan(rough / 5);
});

test('width follows a finger’s speed and a stylus’s pressure, after which fingers only move the view', () => {
    const {finger, strokes, stage} = openEasel({joinStrokes: false});
    finger.trace(LEVEL.map((point) => ({...point, after: 50})));
    finger.trace(LEVEL.map((point) => ({...point, after: 2})));
    finger.trace(LEVEL.map((point, index) => ({...point, stylus: true, pressure: index / 20})));
    const [slow, fast, pressed] = strokes().map(widthsOf);
    expect(lastOf(slow)).toBeGreaterThan(0.95);
    expect(lastOf(fast)).toBeLessThan(0.45);
    expect(lastOf(pressed) - pressed[0]).toBeGreaterThan(0.7);

    finger.trace(LEVEL);
    expect(strokes()).toHaveLength(3);
    expect(stage.view.angles().theta).toBeLessThan(-1);
});

test('two fingers orbit and leave no mark, but a long line survives a stray second touch', () => {
    const {finger, strokes, stage} = openEasel();
    for (const [reach, count] of [
        [12, 0],
        [150, 1],
    ]) {
        finger.down({x: 100, y: 400});
        finger.move({x: 100 + reach, y: 400});
        finger.down({x: 100, y: 500}, 1);
        finger.move({x: 160, y: 500}, 1);
        [0, 1].forEach((id) => finger.up(id));
        expect(strokes()).toHaveLength(count);
    }
    expect(stage.view.angles().theta).toBeLessThan(-0.3);
});

test('turning the camera under a still finger draws', () => {
    const {finger, strokes, stage, scene} = openEasel();
    finger.down({x: 195, y: 422});
    for (let step = 1; step <= 30; step++) {
        stage.view.setDriver((camera) => camera.rotateY((step / 30) * (Math.PI / 2)));
    }
    finger.up();
    expect(lastOf(worldPointsOf(scene, strokes()[0])).distanceTo(new Vector3(-2, 1, 2))).toBeLessThan(0.001);
});

test('a sketch that was moved, turned and scaled still draws under the finger, at the chosen size', () => {
    const {finger, strokes, scene, stage, pad} = openEasel({size: 0.04, joinStrokes: false});
    finger.trace(LEVEL);
    scene.apply(setFields(pad.objectId, {position: [1, 2, -1], rotation: [0, 0.6, 0, 0.8], scale: [2, 2, 2]}));
    finger.trace(LEVEL);
    expect(stage.project(lastOf(worldPointsOf(scene, strokes()[1]))).x).toBeCloseTo(290, 0);
    expect(strokes()[1].size).toBe(0.02);
});

test('a fast swipe erases every stroke that it crosses as one step, and Discard restores the sketch', async () => {
    const first = openEasel();
    [120, 170, 220].forEach((x) => first.finger.trace(across({x, y: 300}, {x, y: 500})));
    const entries = first.scene.entries();
    const {finger, strokes, easel, pad, stage, heard} = openEasel({entries, objectId: first.pad.objectId, color: '#123456'});
    await stage.whenReady();

    easel.set({tool: 'recolor'});
    finger.trace([{x: 170, y: 400}]);
    easel.set({tool: 'eyedropper'});
    [170, 120, 20].forEach((x) => finger.trace([{x, y: 400}]));
    expect(heard.colors).toEqual(['#123456', '#F0704F', null]);

    easel.set({tool: 'eraser'});
    finger.trace(across({x: 90, y: 400}, {x: 195, y: 400}, 1));
    expect(strokes()).toEqual(first.strokes().slice(2));
    pad.undo();
    expect(strokes()).toHaveLength(3);
    pad.discard();
    expect(strokes()).toEqual(first.strokes());
});

test('a live session hears the line in progress as a preview of the record that follows', () => {
    const {finger, strokes, scene} = openEasel();
    const previews = [];
    scene.onPreview(({edits}) => previews.push(edits));
    finger.trace(LEVEL);
    expect(previews[0].map(({record}) => record.id)).toEqual([strokes()[0].objectId, strokes()[0].id]);
    expect(lastOf(previews)).toEqual([]);
});

describe('limits', () => {
    const circles = (count) => Array.from({length: count}, (_, index) => ({x: 195 + 20 * Math.cos(index / 3), y: 422 + 20 * Math.sin(index / 3)}));

    test('at 5,000 points a stroke carries on as a new one, without a gap', () => {
        const {finger, strokes, pad} = openEasel({smoothing: 0});
        finger.trace(circles(3000));
        const [full, rest] = strokes().map(pathOf);
        expect(full.widths).toHaveLength(5000);
        expect(rest.positions.slice(0, 3)).toEqual(full.positions.slice(-3));
        pad.undo();
        expect(strokes()).toEqual([]);
    });

    test('a full scene keeps what fits and says why it stops', () => {
        const objectId = numberedId(1);
        const strokeOf = (count) => newStroke({objectId, brush: 'tube', color: '#FFFFFF', size: 0.01, points: Array(count).fill([9, 9, 9])});
        const records = [...Array(99).fill(strokeOf(5000)), strokeOf(4990)].map((stroke, index) => ({...stroke, id: numberedId(index + 2)}));
        const entries = [
            {collection: 'objects', record: newObject({id: objectId, kind: 'sketch'})},
            ...records.map((record) => ({collection: 'strokes', record})),
        ];
        const {finger, scene, heard} = openEasel({entries, objectId});
        finger.trace(circles(60));
        finger.trace([{x: 10, y: 10}]);
        expect(scene.totals().points).toBe(500000);
        expect(heard.errors.map(({message}) => message)).toEqual(Array(2).fill(expect.stringContaining('500,000 sketch points')));
    });
});
