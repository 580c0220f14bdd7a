import {Matrix4} from 'three';
import {LIMITS} from '../../limits.js';
import {addRecord, freeName, newObject, nextOrder, orderAfter, removeRecord, setField, tidy, worldPose} from '../../scene/index.js';
import {createSignal} from '../../signal.js';
import {newStroke} from '../strokes.js';
import {createCoats} from './coats.js';

/**
 * One sitting at one sketch. Each stroke goes into the scene as it ends, and a new sketch's object comes with its
 * first stroke, so nothing waits for Done. Undo and redo are the editor's `history`, kept to this sitting's steps.
 */
export function openSketchpad({scene, history, newId, objectId = newId()}) {
    const changed = createSignal();
    const originals = new Map();
    const strokes = scene.ownedBy(objectId, 'strokes');
    const counts = {strokes: strokes.length, done: 0, undone: 0};
    let order = strokes[strokes.length - 1]?.order;
    let lastGesture;

    const stopListening = scene.subscribe(({changes, source}) => {
        for (const {id, collection, before, after} of changes) {
            if (collection === 'strokes') {
                counts.strokes += Number(after?.objectId === objectId) - Number(before?.objectId === objectId);
            }
            if (source !== 'remote' && !originals.has(id)) {
                originals.set(id, before ? addRecord(collection, before) : removeRecord(id));
            }
        }
        changed.emit();
    });

    function apply(edits, gesture) {
        if (scene.apply(edits, {gesture}).changes.length > 0 && gesture !== lastGesture) {
            lastGesture = gesture;
            Object.assign(counts, {done: counts.done + 1, undone: 0});
            changed.emit();
        }
    }

    function travel(move, steps) {
        Object.assign(counts, {done: counts.done + steps, undone: counts.undone - steps});
        move();
        changed.emit();
    }

    function editsAdding(drawn, origin) {
        const edits = drawn.map((stroke) => addRecord('strokes', newStroke({...stroke, objectId})));
        if (scene.stored(objectId)) {
            return edits;
        }
        const fields = {id: objectId, kind: 'sketch', name: freeName(scene, 'Sketch'), order: nextOrder(scene, 'objects')};
        return [addRecord('objects', newObject({...fields, position: origin.toArray().map(tidy)})), ...edits];
    }

    const canUndo = () => counts.done > 0 && history.undoCount() > 0;
    const canRedo = () => counts.undone > 0 && history.redoCount() > 0;

    return {
        objectId,
        newId,
        coats: createCoats(strokes),
        subscribe: changed.on,
        strokeCount: () => counts.strokes,
        pointsLeft: () => LIMITS.scenePoints - scene.totals().points,
        hasChanges: () => counts.done > 0,
        canUndo,
        canRedo,
        undo: () => canUndo() && travel(history.undo, -1),
        redo: () => canRedo() && travel(history.redo, 1),

        /** The matrix from the sketch's space to the world. A sketch that isn't there yet will stand at `origin`. */
        frameAt(origin) {
            const {position, rotation, scale} = worldPose(scene, objectId);
            return scene.stored(objectId) ? new Matrix4().compose(position, rotation, scale) : new Matrix4().setPosition(origin);
        },

        /** Stores strokes of `{id, path, brush, color, size}`. Changes with one `gesture` are one undo step. */
        add(drawn, origin, gesture) {
            const ordered = drawn.map((stroke) => ({...stroke, order: (order = orderAfter(order))}));
            apply(editsAdding(ordered, origin), gesture);
        },
        /** Shows unfinished strokes to others in a live session. */
        preview: (drawn, origin) => scene.preview(drawn.length > 0 ? editsAdding(drawn, origin) : []),
        erase: (ids, gesture) => apply(ids.map(removeRecord), gesture),
        recolor: (ids, color, gesture) =>
            apply(
                ids.map((id) => setField(id, 'color', color)),
                gesture,
            ),

        /** Takes back the whole sitting, as one step that can itself be undone. A sketch that others have drawn in stays. */
        discard() {
            const isShared = scene.heldIds(objectId).some((id) => !originals.has(id));
            const edits = [...originals.values()].filter((edit) => !isShared || edit.objectId !== objectId);
            return scene.apply(edits, {mend: true});
        },
        /** Ends the sitting, and tells whether a sketch is left. */
        close() {
            stopListening();
            if (counts.strokes === 0 && scene.stored(objectId)) {
                scene.apply([removeRecord(objectId)], {gesture: lastGesture});
            }
            return counts.strokes > 0;
        },
    };
}
