import {Vector3} from 'three';
import {
    SCENE,
    addRecord,
    attachObject,
    blankEntries,
    createScene,
    deleteObjects,
    duplicateObjects,
    entriesFromWire,
    entriesToWire,
    newObject,
    removeRecord,
    setField,
} from '../index.js';
import {numberedId as id} from '../../../../test/support/ids.js';

const cube = (number, fields) => addRecord('objects', newObject({id: id(number), kind: 'shape', ...fields}));
const script = (number, owner) => addRecord('scripts', {id: id(number), objectId: id(owner), source: ''});

function sceneWith(...edits) {
    const scene = createScene(blankEntries('Desk'));
    scene.apply(edits);
    return scene;
}

describe('edits', () => {
    test('a record is stored as it came and read with its defaults', () => {
        const scene = sceneWith(cube(1), setField(id(1), 'physics.mass', 2));
        expect(scene.stored(id(1)).physics).toEqual({mass: 2});
        expect(scene.get(id(1))).toMatchObject({hidden: false, physics: {mass: 2, body: 'static'}, shapeProps: {type: 'cube'}});
    });

    test('a field that an edit leaves alone keeps its identity', () => {
        const scene = sceneWith(cube(1));
        const {shapeProps} = scene.get(id(1));
        scene.apply([setField(id(1), 'position', [1, 0, 0])]);
        expect(scene.get(id(1)).shapeProps).toBe(shapeProps);
    });

    test.each([
        ['NaN', setField(id(1), 'position', [NaN, 0, 0])],
        ['NaN in an unknown field', setField(id(1), 'glitter', {amount: NaN})],
        ['a zero scale', setField(id(1), 'scale', [1, 0, 1])],
        ['a mass out of range', setField(id(1), 'physics.mass', 1001)],
        ['a loop', setField(id(1), 'parentId', id(2))],
        ['a missing parent', setField(id(1), 'parentId', id(9))],
        ['a changed id', setField(id(1), 'id', id(9))],
        ['a prototype', setField(id(1), '__proto__.polluted', true)],
        ['a kind without its fields', setField(id(1), 'kind', 'model')],
        ['a missing record', setField(id(9), 'name', 'Ghost')],
        ['an orphan', script(8, 9)],
        ['a scene field named like the envelope', setField(SCENE, 'version', 9)],
        ['removing the scene', removeRecord(SCENE)],
        ['nonsense', null],
    ])('%s is refused, along with the edits before it', (_, edit) => {
        const scene = sceneWith(cube(1), cube(2, {parentId: id(1)}));
        const before = {entries: scene.entries(), totals: scene.totals()};
        expect(() => scene.apply([setField(id(2), 'name', 'Moon'), edit])).toThrow(expect.objectContaining({name: 'AppError'}));
        expect({entries: scene.entries(), totals: scene.totals()}).toEqual(before);
    });

    test('the 301st object is refused, added or duplicated', () => {
        const scene = sceneWith(...Array.from({length: 300}, (_, index) => cube(index + 1)));
        const copy = duplicateObjects(scene, [id(1)], {newId: () => id(302), offset: new Vector3()});
        expect(() => scene.apply([cube(301)])).toThrow('Limit reached');
        expect(() => scene.apply(copy.edits)).toThrow('Limit reached');
    });

    test('deleting takes attached objects and owned records, and its inverse brings them back', () => {
        const scene = sceneWith(cube(1), cube(2, {parentId: id(1)}), script(3, 2));
        const before = scene.entries();
        const {inverse} = scene.apply(deleteObjects(scene, [id(1)]));
        expect(scene.entries()).toEqual(blankEntries('Desk'));
        scene.apply(inverse);
        expect(new Set(scene.entries())).toEqual(new Set(before));
    });

    test('a copy is linked to its own children and records', () => {
        const scene = sceneWith(cube(1, {name: 'Earth', scriptId: id(3)}), cube(2, {parentId: id(1)}), script(3, 1));
        let next = 10;
        const {edits, ids} = duplicateObjects(scene, [id(1), id(2)], {newId: () => id(next++), offset: new Vector3(1, 0, 0)});
        scene.apply(edits);
        expect(scene.get(ids[0])).toMatchObject({name: 'Earth 2', position: [1, 0, 0], scriptId: scene.ownedBy(ids[0], 'scripts')[0].id});
        expect(scene.childrenOf(ids[0])).toHaveLength(1);
    });

    test('two attachments that make a loop are mended alike in either order', () => {
        const edits = [setField(id(1), 'parentId', id(2)), setField(id(2), 'parentId', id(1))];
        const [one, other] = [edits, [...edits].reverse()].map((order) => {
            const scene = sceneWith(cube(1), cube(2));
            order.forEach((edit) => scene.apply([edit], {mend: true}));
            return scene.entries();
        });
        expect(one).toEqual(other);
        expect(one.filter(({record}) => record.parentId)).toHaveLength(1);
    });

    test('attaching leaves an object where it was', () => {
        const scene = sceneWith(cube(1, {position: [1, 0, 0], rotation: [0, Math.SQRT1_2, 0, Math.SQRT1_2], scale: [3, 1, 1]}), cube(2, {position: [2, 0, 0]}));
        scene.apply(attachObject(scene, id(2), id(1)));
        expect(scene.get(id(2))).toMatchObject({parentId: id(1), position: [0, 0, 1], scale: [1, 1, 1]});
    });
});

describe('previews and forks', () => {
    test('a preview shows without being stored', () => {
        const scene = sceneWith(cube(1));
        const stored = jest.fn();
        scene.subscribe(stored);
        scene.preview([setField(id(1), 'position', [0, 2, 0]), cube(2)]);
        expect([scene.get(id(1)).position, scene.stored(id(1)).position]).toEqual([
            [0, 2, 0],
            [0, 0, 0],
        ]);
        expect(scene.get(id(2))).toBeDefined();
        scene.preview([]);
        expect([scene.get(id(1)).position, scene.get(id(2))]).toEqual([[0, 0, 0], undefined]);
        expect(stored).not.toHaveBeenCalled();
    });

    test('a fork changes alone', () => {
        const scene = sceneWith(cube(1));
        scene.fork().apply([setField(id(1), 'hidden', true)]);
        expect(scene.get(id(1)).hidden).toBe(false);
    });
});

test('what a newer client wrote is kept through an edit', () => {
    const hologram = newObject({id: id(1), kind: 'hologram', shimmer: 3});
    const knot = newObject({id: id(2), kind: 'shape', shapeProps: {type: 'knot'}});
    const sent = {title: 'Desk', backdrop: 'reef', weather: 'rain', objects: [hologram, knot], sounds: [{id: id(3), volume: 1}]};
    const scene = createScene(entriesFromWire({id: id(99), version: 4, ...sent}));
    scene.apply([setField(id(2), 'position', [1, 2, 3])]);
    expect(scene.settings().backdrop).toBe('studio');
    expect(scene.get(id(2)).shapeProps).toBeUndefined();
    expect(entriesToWire(scene.entries())).toEqual({...sent, objects: [hologram, {...knot, position: [1, 2, 3]}]});
});
