import {Vector3} from 'three';
import {newObject} from 'core/scene';
import {numberedId} from '../../../../test/support/ids.js';
import {across, openEasel, worldPointsOf} from '../../../../test/support/sketching.js';

const MIDDLE = new Vector3(0, 1, 0);
const SHORT = across({x: 150, y: 400}, {x: 240, y: 440});

function open(options) {
    const opened = openEasel(options);
    function draw(points) {
        const before = opened.strokes().length;
        opened.finger.trace(points);
        opened.stage.draw(0);
        expect(opened.heard.errors).toEqual([]);
        return opened
            .strokes()
            .slice(before)
            .map((stroke) => worldPointsOf(opened.scene, stroke));
    }
    return {...opened, draw, lookFrom: (position) => opened.stage.view.goTo({position, target: [0, 1, 0]}, {seconds: 0})};
}

const expectAll = ([line], measure, value) => line.forEach((point) => expect(measure(point)).toBeCloseTo(value, 2));

test('the plane follows the view and its depth, until it is pinned', () => {
    const {easel, draw, lookFrom} = open({joinStrokes: false});
    easel.setDepth(1.5);
    expectAll(draw(SHORT), ({z}) => z, 0.5);
    lookFrom([2, 1, 0]);
    expectAll(draw(SHORT), ({x}) => x, 0.5);
    easel.setPinned(true);
    lookFrom([2, 1.5, 1]);
    expectAll(draw(SHORT), ({x}) => x, 0.5);
    easel.setDepth(2.2);
    expectAll(draw(SHORT), ({x}) => x, -0.2);
});

test('a line lies on a sphere or a cylinder, and nothing is drawn beside one', () => {
    const {easel, draw} = open({joinStrokes: false});
    easel.chooseGuide('sphere');
    expectAll(draw(SHORT), (point) => point.distanceTo(MIDDLE), easel.guide().size / 2);
    expect(draw(across({x: 10, y: 10}, {x: 300, y: 10}))).toEqual([]);
    easel.chooseGuide('cylinder');
    expectAll(draw(SHORT), ({x, z}) => Math.hypot(x, z), easel.guide().size / 2);
});

test('one line becomes a curved sheet, to turn and draw on', () => {
    const {easel, draw, lookFrom, stage} = open();
    const bow = (y) => 0.3 - (y - 1) ** 2;
    easel.chooseGuide('sheet');
    const curve = Array.from({length: 41}, (_, index) => 0.6 + index / 50).map((y) => stage.project(new Vector3(bow(y), y, 0)));
    expect(draw(curve)).toEqual([]);
    lookFrom([2, 1, 0.3]);
    expectAll(draw(across({x: 120, y: 300}, {x: 260, y: 540})), ({x, y}) => x - bow(y), 0);
});

test('on objects, a line follows the surface and breaks where it falls to the floor', () => {
    const cube = newObject({id: numberedId(1), kind: 'shape', position: [0, 0.7, 0], scale: [0.4, 0.4, 0.4]});
    const {easel, draw} = open({entries: [{collection: 'objects', record: cube}]});
    easel.chooseGuide('surface');
    const [onCube, onFloor] = draw(across({x: 195, y: 600}, {x: 380, y: 600}));
    expectAll([onCube], ({z}) => z, 0.2);
    expectAll([onFloor], ({y}) => y, 0);
});

test.each(['marker', 'tube'])('a fast, smoothed %s line does not sink into a ball', (brush) => {
    const ball = newObject({id: numberedId(1), kind: 'shape', position: [0, 1, 0], scale: [0.3, 0.3, 0.3], shapeProps: {type: 'sphere'}});
    const {easel, draw} = open({brush, smoothing: 0.8, entries: [{collection: 'objects', record: ball}]});
    easel.chooseGuide('surface');
    const [line] = draw([145, 178, 212, 245].map((x, index) => ({x, y: index % 2 ? 440 : 405})));
    const heights = line.map((point) => point.distanceTo(MIDDLE) - 0.15);
    expect(Math.min(...heights)).toBeGreaterThan(-0.001);
    expect(Math.max(...heights)).toBeLessThan(0.004);
});

test('a branch starts in the middle of its trunk, wherever the plane is and whatever leaves hide it', () => {
    const {easel, draw} = open({brush: 'tube'});
    draw(across({x: 195, y: 600}, {x: 195, y: 200}));
    easel.setDepth(1);
    easel.set({brush: 'leaves'});
    draw(across({x: 100, y: 400}, {x: 300, y: 400}));
    easel.set({brush: 'taper'});
    const [[root]] = draw(across({x: 203, y: 400}, {x: 300, y: 300}));
    expect(Math.hypot(root.x, root.z)).toBeLessThan(0.001);
});

test('mirror and radial symmetry copy a stroke about the axis', () => {
    const {easel, draw} = open({joinStrokes: false});
    easel.setSymmetry({mirror: true});
    const [[left], [right]] = draw(SHORT);
    expect(right.distanceTo(left.clone().setX(-left.x))).toBeLessThan(0.0002);
    easel.setSymmetry({mirror: false, radial: true, copies: 4});
    const starts = draw(SHORT).map(([start]) => start);
    expect(starts).toHaveLength(4);
    starts.forEach((start, turn) => expect(start.distanceTo(left.clone().applyAxisAngle(MIDDLE, (turn * Math.PI) / 2))).toBeLessThan(0.0002));
});

test('a straight line ignores the way that the finger took', () => {
    const {easel, draw} = open();
    easel.set({straight: true});
    expectAll(draw([...across({x: 100, y: 422}, {x: 200, y: 200}), {x: 300, y: 422}]), ({y}) => y, 1);
});

test('a flat stroke lies just above the one that it crosses, also after reopening', () => {
    const {draw, scene, pad} = open({brush: 'ribbon'});
    const [under, over, apart] = [SHORT, SHORT, across({x: 10, y: 10}, {x: 90, y: 10})].map((points) => draw(points)[0][0].z);
    expect(over - under).toBeCloseTo(0.0002, 4);
    expect(apart).toBeCloseTo(under, 4);
    const [[later]] = open({brush: 'ribbon', entries: scene.entries(), objectId: pad.objectId}).draw(SHORT);
    expect(later.z - over).toBeCloseTo(0.0002, 4);
});

test('marker on an object takes one coat for each colour', () => {
    const cube = newObject({id: numberedId(1), kind: 'shape', position: [0, 1, 0]});
    const {easel, draw} = open({brush: 'marker', entries: [{collection: 'objects', record: cube}]});
    easel.chooseGuide('surface');
    const heights = ['#111111', '#111111', '#222222'].map((color) => {
        easel.set({color});
        return Math.max(...draw(SHORT)[0].map(({z}) => z));
    });
    expect(heights).toEqual([0.5002, 0.5002, 0.5004].map((z) => expect.closeTo(z, 4)));
});
