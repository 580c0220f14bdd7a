import equal from 'fast-deep-equal';
import {createSignal} from '../signal.js';
import {targetOf} from './edits.js';
import {holderOf, readPath} from './records.js';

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

    // What someone else has since overwritten, or built on, is no longer the user's to take back.
    function giveWay({changes}) {
        const theirs = new Map(changes.map((change) => [change.id, change]));
        const builtOn = new Set(changes.map(({collection, before, after}) => !before && holderOf(collection, after)));
        function isOwn(edit) {
            const {before, after} = theirs.get(targetOf(edit)) ?? {};
            if (edit.type === 'remove') {
                return !builtOn.has(edit.objectId);
            }
            return !before || !after || (edit.type === 'edit' && equal(readPath(before, edit.field), readPath(after, edit.field)));
        }
        [...done, ...undone].forEach((step) => (step.edits = step.edits.filter(isOwn)));
    }

    // Steps that others' changes have emptied are passed over, so each press does something.
    function travel(from, to) {
        let change = null;
        while (from.length > 0 && !change?.changes.length) {
            change = scene.apply(from[from.length - 1].edits, {source: 'undo', mend: true, known: true});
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
        close: scene.subscribe((change) => ({user: record, remote: giveWay})[change.source]?.(change)),
    };
}
