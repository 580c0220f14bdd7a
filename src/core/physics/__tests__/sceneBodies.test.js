import {BoxGeometry, Matrix4, SphereGeometry} from 'three';
import {DYNAMIC, sceneWith, shape, startGame} from '../../../../test/physics/games.js';
import {numberedId as id} from '../../../../test/support/ids.js';
import {SHAPES} from '../../geometry/schema.js';
import {newObject} from '../../scene/index.js';
import {newStroke} from '../../sketch/index.js';
import {effectivePhysics} from '../bodyPlans.js';
import {materialFields, materialOf} from '../materials.js';
import {physicsEdits} from '../physicsEdits.js';

const HALF = [0.5, 0.5, 0.5];
const BALL = [0.2, 0.2, 0.2];
const UNTURNED = [0, 0, 0, 1];
const pathTo = (position) => ({
    loop: false,
    samples: [
        {t: 0, position: [0, 0, 0], rotation: UNTURNED},
        {t: 2000, position, rotation: UNTURNED},
    ],
});
const model = (number, fields) => newObject({id: id(number), kind: 'model', assetId: id(500), ...fields});

test('colliders are chosen by kind, proportions and body type', () => {
    const objects = [
        shape(1, 'sphere', [0, 0, 0], HALF),
        shape(2, 'sphere', [0, 0, 0], [1, 0.5, 1]),
        shape(3, 'ring', [0, 0, 0], HALF),
        model(4),
        model(5, DYNAMIC),
        model(6, {physics: {collider: 'cylinder'}}),
        newObject({id: id(7), kind: 'light'}),
    ];
    const scene = sceneWith({objects});
    expect(objects.map((object) => effectivePhysics(scene, object.id).collider)).toEqual(['sphere', 'hull', 'mesh', 'mesh', 'hull', 'cylinder', 'none']);
});

test('physics is first stored whole, and what is set on an attached part reaches its body', () => {
    const scene = sceneWith({objects: [shape(1, 'cube', [0, 0, 0], HALF), shape(2, 'cube', [0, 1, 0], HALF, {parentId: id(1)})]});
    scene.apply(physicsEdits(scene, [id(1)], () => ({body: 'dynamic'})));
    scene.apply(physicsEdits(scene, [id(2)], () => ({mass: 4, collider: 'none'})));
    expect(scene.stored(id(1)).physics).toEqual({body: 'dynamic', mass: 4, friction: 0.5, bounciness: 0.2, gravity: true});
    expect(effectivePhysics(scene, id(2))).toMatchObject({body: 'dynamic', mass: 4, collider: 'none'});
});

test('a preset gives a mass that suits the size, within the limits', () => {
    expect([1e-9, 0.125, 100].map((volume) => materialFields('wood', volume).mass)).toEqual([0.01, 19, 1000]);
    expect(materialOf(materialFields('ice', 1))).toBe('ice');
});

test.each(SHAPES)('a dropped %s comes to rest on the floor', (type) => {
    const {run, at, play} = startGame({objects: [shape(1, type, [0, 0.6, 0], [0.6, 0.4, 0.6], DYNAMIC)]});
    run(6);
    expect(at(1).y).toBeCloseTo(type === 'plane' ? 0.002 : 0.2, 1);
    expect(play.needsFrames()).toBe(false);
});

test('a dynamic model, whose origin is its base, lands on that base', () => {
    const meshesOf = () => [{geometry: new BoxGeometry(1, 2, 1), matrix: new Matrix4().setPosition(0, 1, 0)}];
    const {run, at} = startGame({objects: [model(1, {...DYNAMIC, position: [0, 1, 0], scale: HALF})]}, {meshesOf});
    run(2);
    expect(at(1).y).toBeCloseTo(0, 3);
});

test('a ball drops into a model of a bowl, unless its collider is a box', () => {
    const meshesOf = () => [{geometry: new SphereGeometry(0.5, 24, 12, 0, 2 * Math.PI, Math.PI / 2, Math.PI / 2).translate(0, 0.5, 0)}];
    const heights = ['auto', 'box'].map((collider) => {
        const {run, at} = startGame(
            {objects: [model(1, {position: [0, 1, 0], physics: {collider}}), shape(2, 'sphere', [0.02, 2, 0], BALL, DYNAMIC)]},
            {meshesOf},
        );
        run(3);
        return at(2).y;
    });
    expect(heights).toEqual([expect.closeTo(1.1, 1), expect.closeTo(1.6, 2)]);
});

test('a ball stays in a basket sketched with a thin brush', () => {
    const points = Array.from({length: 600}, (_, index) => {
        const radius = (0.5 * index) / 600;
        return [radius * Math.cos(index / 8), 2 * radius * radius, radius * Math.sin(index / 8)];
    });
    const {run, at} = startGame({
        objects: [newObject({id: id(1), kind: 'sketch', position: [0, 1, 0]}), shape(2, 'sphere', [0.1, 1.6, 0], BALL, DYNAMIC)],
        more: [{collection: 'strokes', record: newStroke({id: id(3), objectId: id(1), order: 'a0', brush: 'tube', color: '#B5805A', size: 0.005, points})}],
    });
    run(4);
    expect(at(2).y).toBeGreaterThan(1.09);
    expect(at(2).y).toBeLessThan(1.2);
});

test.each([
    ['tube', 1.15],
    ['marker', 1.1],
])('a ball rests on a level %s stroke at %d m, and a dynamic sketch of it lies on the floor', (brush, height) => {
    const points = [-1, 0, 1].map((x) => [x, 0, 0]);
    const strokeOn = (number) =>
        newStroke({id: id(10 + number), objectId: id(number), order: 'a0', brush, color: '#B5805A', size: 0.1, points, normal: [0, 1, 0]});
    const {run, at} = startGame({
        objects: [
            newObject({id: id(1), kind: 'sketch', position: [0, 1, 0]}),
            newObject({id: id(2), kind: 'sketch', position: [0, 1, 3], ...DYNAMIC}),
            shape(3, 'sphere', [0.3, 1.3, 0], BALL, DYNAMIC),
        ],
        more: [1, 2].map((number) => ({collection: 'strokes', record: strokeOn(number)})),
    });
    run(3);
    expect([at(3).y, at(2).y]).toEqual([expect.closeTo(height, 2), expect.closeTo(height - 1.1, 2)]);
});

test('attached objects fall as one body, about their shared centre of mass', () => {
    const {run, at} = startGame({
        objects: [shape(1, 'cube', [0, 0.5, 0], [0.1, 1, 0.1], DYNAMIC), shape(2, 'cube', [0.3, 0.6, 0], [0.7, 0.2, 0.3], {parentId: id(1), ...DYNAMIC})],
    });
    const apart = at(1).distanceTo(at(2));
    run(4);
    expect(at(2).y).toBeLessThan(0.7);
    expect(at(2).y).toBeGreaterThan(0.09);
    expect(at(1).distanceTo(at(2))).toBeCloseTo(apart, 6);
});

test('a kinematic body keeps to its path and pushes a sleeping dynamic one', () => {
    const {run, at} = startGame({
        objects: [
            shape(1, 'cube', [-2, 0.25, 0], HALF, {physics: {body: 'kinematic'}, motion: pathTo([3, 0, 0])}),
            shape(2, 'cube', [0, 0.25, 0], HALF, {physics: {body: 'dynamic', mass: 500}}),
        ],
    });
    run(3);
    expect(at(1).x).toBeCloseTo(1, 6);
    expect(at(2).x).toBeGreaterThan(1.49);
    expect(at(2).x).toBeLessThan(2);
});

test('a moving platform carries what stands on it', () => {
    const {run, at} = startGame({
        objects: [
            shape(1, 'cube', [0, 0.5, 0], [2, 0.1, 2], {physics: {body: 'kinematic'}, motion: pathTo([1, 1, 0])}),
            shape(2, 'cube', [0, 0.8, 0], HALF, DYNAMIC),
        ],
    });
    run(3);
    expect([at(2).x, at(2).y]).toEqual([expect.closeTo(1.03, 1), expect.closeTo(1.8, 2)]);
});

test('a dynamic body follows its path while that plays, and then falls', () => {
    const {run, at} = startGame({objects: [shape(1, 'cube', [0, 0.25, 0], HALF, {...DYNAMIC, motion: pathTo([0, 2, 0])})]});
    run(1);
    expect(at(1).y).toBeCloseTo(1.25, 6);
    run(4);
    expect(at(1).y).toBeCloseTo(0.25, 2);
});

test('a hidden object holds nothing up, and an invisible one does', () => {
    const {run, at, play} = startGame({
        objects: [shape(1, 'cube', [0, 1, 0], [1, 0.1, 1], {physics: {invisible: true}}), shape(2, 'cube', [0, 1.5, 0], HALF, DYNAMIC)],
    });
    run(2);
    expect(at(2).y).toBeCloseTo(1.3, 2);
    play.act({type: 'hide', objectIds: [id(1)]});
    run(2);
    expect(at(2).y).toBeCloseTo(0.25, 2);
});

test('what falls out of the world is put to rest', () => {
    const {run, at, play, events} = startGame({objects: [shape(1, 'cube', [0, 1, 0], HALF, DYNAMIC)], settings: {floor: false}});
    run(10);
    expect(at(1).y).toBeGreaterThan(-32);
    expect(events.filter(({type}) => type === 'lost')).toEqual([{type: 'lost', objectId: id(1)}]);
    expect(play.needsFrames()).toBe(false);
});
