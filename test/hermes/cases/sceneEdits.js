import {Euler, Quaternion, Vector3} from 'three';
import {
    addRecord,
    attachObject,
    blankEntries,
    createScene,
    createUndoHistory,
    deleteObjects,
    duplicateObjects,
    entriesToWire,
    freeName,
    newObject,
    nextOrder,
    setField,
} from '../../../src/core/scene/index.js';
import {createRandom} from '../../support/random.js';

// Stored poses are rounded to a micrometre, which a last-bit difference can tip either way.
export const tolerance = 1e-5;

/** A long editing session, with refused edits, undo and redo. */
export function run() {
    const random = createRandom(7);
    const scene = createScene(blankEntries('Café 🌙'));
    const history = createUndoHistory(scene);
    const vector = () => [0, 0, 0].map(() => random.between(-3, 3));
    const anyObject = () => random.pick(scene.all('objects')).id;
    const add = () => [
        addRecord(
            'objects',
            newObject({id: random.uuid(), kind: 'shape', name: freeName(scene, 'Würfel'), order: nextOrder(scene, 'objects'), position: vector()}),
        ),
    ];
    const changes = [
        add,
        () => [setField(anyObject(), 'position', vector())],
        () => [setField(anyObject(), 'rotation', new Quaternion().setFromEuler(new Euler(...vector())).toArray())],
        () => [setField(anyObject(), 'physics.mass', random.int(500, 1500))],
        () => [setField(anyObject(), '__proto__.polluted', true)],
        () => attachObject(scene, anyObject(), anyObject()),
        () => duplicateObjects(scene, [anyObject()], {newId: random.uuid, offset: new Vector3(...vector())}).edits,
        () => deleteObjects(scene, [anyObject()]),
    ];

    const refusals = [];
    for (let step = 0; step < 200; step++) {
        try {
            scene.apply(scene.count('objects') < 3 ? add() : random.pick(changes)());
        } catch (error) {
            if (error.name !== 'AppError') {
                throw error;
            }
            refusals.push([step, error.code, error.message]);
        }
    }
    const edited = entriesToWire(scene.entries());
    while (history.undoCount() > 0) {
        history.undo();
    }
    const undone = entriesToWire(scene.entries());
    while (history.redoCount() > 0) {
        history.redo();
    }
    return {edited, undone, redone: entriesToWire(scene.entries()), refusals};
}
