import fc from 'fast-check';
import {Euler, Quaternion, Vector3} from 'three';
import {recordedMotion, replaceMotion} from '../../motion/recorder.js';
import {lineUp} from '../formations.js';
import {
    SCENE,
    addRecord,
    ancestorsOf,
    attachObject,
    beginTransform,
    blankEntries,
    createScene,
    createUndoHistory,
    deleteObjects,
    duplicateObjects,
    newObject,
    removeRecord,
    setField,
    stepBetween,
    worldPose,
} from '../index.js';
import {numberedId} from '../../../../test/support/ids.js';

const contentsOf = (scene) => Object.fromEntries(scene.entries().map((entry) => [entry.record.id, entry]));

function openEditor(objectCount) {
    let count = 0;
    const newId = () => numberedId(++count);
    const scene = createScene(blankEntries('Desk'));
    scene.apply(Array.from({length: objectCount}, (_, index) => addRecord('objects', newObject({id: newId(), kind: 'shape', position: [index, 1, 0]}))));
    return {scene, newId, history: createUndoHistory(scene)};
}

const ACTIONS = {
    add: ({newId, vector}) => [addRecord('objects', newObject({id: newId(), kind: 'shape', position: vector.toArray()}))],
    move: ({scene, one, other, vector}) => beginTransform(scene, [one, other]).moveBy(vector),
    turn: ({scene, one, vector}) => beginTransform(scene, [one]).turnBy(new Quaternion().setFromEuler(new Euler(...vector)), vector),
    scale: ({scene, one, vector}) => beginTransform(scene, [one]).scaleBy(Math.abs(vector.x), vector),
    stretch: ({scene, one, vector}) => beginTransform(scene, [one]).stretchBy(vector, new Vector3()),
    attach: ({scene, one, other}) => attachObject(scene, one, other),
    detach: ({scene, one}) => attachObject(scene, one),
    duplicate: ({scene, one, other, newId, vector}) => duplicateObjects(scene, [...new Set([one, other])], {newId, offset: vector}).edits,
    delete: ({scene, one}) => deleteObjects(scene, [one]),
    deleteAlone: ({one}) => [removeRecord(one)],
    weigh: ({one, vector}) => [setField(one, 'physics.mass', vector.x)],
    dim: ({vector}) => [setField(SCENE, 'ambient', vector.y)],
    record: ({scene, one, newId, vector}) =>
        recordedMotion(scene, one, {trackId: newId(), samples: [{t: 0, position: vector.toArray(), rotation: [0, 0, 0, 1]}]}),
    still: ({scene, one}) => replaceMotion(scene, one),
};

const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'attach', 'attach'),
    picks: fc.tuple(fc.nat(), fc.nat()),
    numbers: fc.array(fc.integer({min: -30, max: 30}), {minLength: 3, maxLength: 3}),
    gesture: fc.constantFrom(undefined, undefined, 'slider'),
});

test('any run of edits, undone, gives the starting scene, and redone the last', () => {
    const property = fc.property(fc.array(step, {maxLength: 40, size: 'max'}), (steps) => {
        const {scene, newId, history} = openEditor(4);
        const first = {contents: contentsOf(scene), totals: scene.totals()};
        for (const {action, picks, numbers, gesture} of steps) {
            const objects = scene.all('objects');
            const [one, other] = picks.map((pick) => objects[pick % objects.length]?.id);
            const edits = ACTIONS[one ? action : 'add']({scene, newId, one, other, vector: new Vector3(...numbers).divideScalar(10)});
            try {
                scene.apply(edits, {gesture});
            } catch (error) {
                expect(error.name).toBe('AppError');
            }
        }
        const last = contentsOf(scene);
        for (const {id, scale} of scene.all('objects')) {
            expect(ancestorsOf(scene, id)).not.toContain(id);
            expect(Math.min(...scale)).toBeGreaterThan(0);
        }

        while (history.undoCount() > 0) {
            history.undo();
        }
        expect({contents: contentsOf(scene), totals: scene.totals()}).toEqual(first);
        while (history.redoCount() > 0) {
            history.redo();
        }
        expect(contentsOf(scene)).toEqual(last);
    });
    fc.assert(property, {seed: 20270108, numRuns: 200});
});

const [planet, moon] = [1, 2].map(numberedId);

function tiltedPair() {
    const editor = openEditor(2);
    editor.scene.apply([setField(planet, 'rotation', new Quaternion().setFromEuler(new Euler(0.3, 1.1, -0.7)).toArray())], {source: 'remote'});
    return editor;
}

test('neither attaching nor undoing it shifts the object', () => {
    const {scene, history} = tiltedPair();
    const before = worldPose(scene, moon);
    scene.apply(attachObject(scene, moon, planet));
    expect(worldPose(scene, moon).position.distanceTo(before.position)).toBeLessThan(1e-5);
    history.undo();
    expect(worldPose(scene, moon)).toEqual(before);
});

test('a drag that ends where it began leaves no step', () => {
    const {scene, history} = tiltedPair();
    scene.apply(attachObject(scene, moon, planet), {source: 'remote'});
    scene.apply(beginTransform(scene, [moon]).moveBy(new Vector3()));
    scene.apply(beginTransform(scene, [planet]).turnBy(new Quaternion(), new Vector3(1, 2, 3)));
    ['Luna', undefined].forEach((name) => scene.apply([setField(moon, 'name', name)], {gesture: 'typing'}));
    expect(history.undoCount()).toBe(0);
});

test('undo leaves a field that someone else set afterwards', () => {
    const {scene, history} = openEditor(1);
    scene.apply([setField(planet, 'name', 'Earth'), setField(planet, 'hidden', true)]);
    scene.apply([setField(planet, 'name', 'Terra')], {source: 'remote'});
    history.undo();
    expect(scene.get(planet)).toMatchObject({name: 'Terra', hidden: false});
});

test('undo takes back only the user’s own changes, and passes over those that others have emptied', () => {
    const {scene, history} = openEditor(2);
    scene.apply([setField(planet, 'name', 'Earth')]);
    scene.apply([setField(moon, 'name', 'Luna')]);
    scene.apply([removeRecord(moon), setField(planet, 'hidden', true)], {source: 'remote'});
    history.undo();
    expect(scene.all('objects')).toMatchObject([{id: planet, name: '', hidden: true}]);
});

test('undo brings back what a newer app made, though this one can’t read it', () => {
    const star = newObject({id: planet, kind: 'shape', shapeProps: {type: 'star'}});
    const stroke = {id: moon, objectId: planet, brush: 'tube', color: '#FFF', size: 0.01, packed: 'AgADJGxA'};
    const scene = createScene([...blankEntries('Later'), {collection: 'objects', record: star}, {collection: 'strokes', record: stroke}]);
    const history = createUndoHistory(scene);
    scene.apply(deleteObjects(scene, [planet]));
    history.undo();
    expect([scene.stored(planet), scene.stored(moon)]).toEqual([star, stroke]);
});

const shapesAt = (...places) =>
    createScene([
        ...blankEntries('Shapes'),
        ...places.map((position, index) => ({collection: 'objects', record: newObject({id: numberedId(index + 1), kind: 'shape', position})})),
    ]);

test('copying by the step between two objects carries their arc on', () => {
    const scene = shapesAt([2, 1, 0], [1, 1, -1]);
    scene.apply([setField(numberedId(2), 'rotation', [0, Math.SQRT1_2, 0, Math.SQRT1_2])]);
    const onward = stepBetween(scene, numberedId(1), numberedId(2));
    scene.apply(duplicateObjects(scene, [numberedId(2)], {newId: () => numberedId(3), ...onward}).edits);
    expect(scene.get(numberedId(3))).toMatchObject({position: [0, 1, 0], rotation: [0, 1, 0, 0]});
});

test.each([
    ['row', ['0,0,0', '4,2,0', '2,1,0']],
    ['level', ['0,0,0', '4,0,0', '1,0,1']],
])('objects line up in a %s', (formation, places) => {
    const scene = shapesAt([0, 0, 0], [4, 2, 0], [1, 1, 1]);
    scene.apply(lineUp(scene, [1, 2, 3].map(numberedId), formation));
    expect(scene.all('objects').map(({position}) => position.join())).toEqual(places);
});

test('a ring is even, also when made from a straight row', () => {
    const scene = shapesAt(...[0, 1, 2, 3].map((x) => [x, 0, 0]));
    scene.apply(lineUp(scene, [1, 2, 3, 4].map(numberedId), 'ring'));
    expect(
        scene
            .all('objects')
            .map(({position}) => position.join())
            .sort(),
    ).toEqual(['0,0,0', '1.5,0,-1.5', '1.5,0,1.5', '3,0,0']);
});
