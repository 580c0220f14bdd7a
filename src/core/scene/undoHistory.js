import equal from 'fast-deep-equal';
import {createSignal} from '../signal.js';

const MAX_STEPS = 1000;

/** Undo and redo for the user's own changes to a scene. Other people's changes stay as they are. */
export function createUndoHistory(scene) {
    const done = [];
    const undone = [];
    const changed = createSignal();

    function record({inverse, changes, gesture}) {
        const last = done[done.length - 1];
        const step = gesture !== undefined && last?.gesture === gesture ? done.pop() : {gesture, edits: [], originals: new Map()};
        step.edits = [...inverse, ...step.edits];
        changes.forEach(({id, before}) => step.originals.has(id) || step.originals.set(id, before));
        // A gesture that came back to where it began leaves no step.
        if ([...step.originals].some(([id, before]) => !equal(before, scene.stored(id)))) {
            done.push(step);
        }
        done.splice(0, done.length - MAX_STEPS);
        undone.length = 0;
        changed.emit();
    }

    // Steps that others' changes have emptied are passed over, so each press does something.
    function travel(from, to) {
        let change = null;
        while (from.length > 0 && !change?.changes.length) {
            change = scene.apply(from[from.length - 1].edits, {source: 'undo', mend: true});
            from.pop();
        }
        if (change?.changes.length) {
            to.push({edits: change.inverse});
        }
        changed.emit();
        return change;
    }

    return {
        undo: () => travel(done, undone),
        redo: () => travel(undone, done),
        undoCount: () => done.length,
        redoCount: () => undone.length,
        subscribe: changed.on,
        close: scene.subscribe((change) => change.source === 'user' && record(change)),
    };
}
