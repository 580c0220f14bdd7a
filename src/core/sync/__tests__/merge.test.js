import {numberedId as id} from '../../../../test/support/ids.js';
import {cube, sketch, stroke} from '../../../../test/support/sceneParts.js';
import {SCENE, addRecord, createScene, deleteObjects, entriesFromWire, removeRecord, setField} from '../../scene/index.js';
import {byId, changesBetween} from '../changes.js';
import {describeChanges} from '../describe.js';
import {describeMerge} from '../describeMerge.js';
import {mergeScenes} from '../merge.js';

const base = createScene(
    entriesFromWire({
        title: 'Desk',
        objects: [cube(1, {physics: {body: 'dynamic', mass: 1}}), cube(2), sketch(3, {parentId: id(2)})],
        strokes: [stroke(4, 3), stroke(5, 3)],
    }),
);

function sideAfter(edits) {
    const side = base.fork();
    side.apply(edits);
    return byId(side.entries());
}

function merge(mine, other) {
    const result = mergeScenes(sideAfter([]), sideAfter(mine), sideAfter(other));
    return {...result, at: (number) => result.entries.get(id(number))?.record};
}

test('both sides’ objects, strokes, fields and deletions are kept', () => {
    const mine = [addRecord('objects', cube(6)), addRecord('strokes', stroke(7, 3)), setField(id(1), 'physics.mass', 5), removeRecord(id(4))];
    const other = [
        addRecord('objects', cube(8)),
        addRecord('strokes', stroke(9, 3)),
        setField(id(1), 'physics.friction', 0.1),
        setField(SCENE, 'title', 'Study'),
    ];
    expect(merge(mine, other)).toMatchObject({entries: sideAfter([...mine, ...other]), clashes: [], rescued: []});
});

test('mine wins a field that both changed, and the merge says so', () => {
    const result = merge(
        [setField(id(1), 'position', [1, 0, 0]), setField(id(1), 'shapeProps.color', '#111111'), setField(id(2), 'hidden', true)],
        [setField(id(1), 'position', [0, 2, 0]), setField(id(1), 'shapeProps', {color: '#222222', finish: 'metal'}), setField(id(2), 'hidden', true)],
    );
    expect(result.at(1)).toMatchObject({position: [1, 0, 0], shapeProps: {color: '#111111', finish: 'metal'}});
    expect(describeMerge(result).clashes).toEqual(['The position of Cube 1', 'The colour of Cube 1']);
});

test.each([
    ['mine', (edits, deletion) => merge(edits, deletion)],
    ['the other', (edits, deletion) => merge(deletion, edits)],
])('a stroke on %s side brings back its deleted sketch, with its strokes and what it hangs from', (_side, run) => {
    const edits = [addRecord('strokes', stroke(7, 3))];
    const result = run(edits, deleteObjects(base, [id(2)]));
    expect(result.entries).toEqual(sideAfter(edits));
    expect(describeMerge(result).rescued.sort()).toEqual(['Cube 2', 'Sketch 3']);
});

test('an attachment loop is mended alike whichever side is mine', () => {
    const sides = [[setField(id(1), 'parentId', id(2))], [setField(id(2), 'parentId', id(1))]];
    const result = merge(...sides);
    expect([result.at(1).parentId, result.at(2).parentId]).toEqual([undefined, id(1)]);
    expect(merge(sides[1], sides[0]).entries).toEqual(result.entries);
});

test('a merge that would pass a limit is refused', () => {
    const many = (first) => Array.from({length: 150}, (_, index) => addRecord('objects', cube(first + index)));
    expect(merge(many(100), many(300)).refusal).toBe('Limit reached: a scene holds 300 objects');
});

test('changes are put into words, additions and removals first', () => {
    const step = (number) => addRecord('steps', {id: id(number), viewpoint: {position: [0, 1, 4], target: [0, 0, 0]}});
    const side = sideAfter([
        setField(id(1), 'physics.mass', 5),
        setField(id(2), 'shapeProps.color', '#111111'),
        addRecord('strokes', stroke(6, 3)),
        removeRecord(id(4)),
        addRecord('objects', sketch(7, {name: 'Vine'})),
        addRecord('strokes', stroke(8, 7)),
        step(9),
        step(10),
    ]);
    const lines = describeChanges(changesBetween(sideAfter([]), side), (holder) => side.get(holder).record);
    expect(lines.map(({text}) => text)).toEqual(['Added Vine', 'Added 2 story steps', 'Physics on Cube 1', 'Recoloured Cube 2', 'Strokes in Sketch 3']);
});
