import equal from 'fast-deep-equal';
import {AppError} from '../errors.js';
import {LIMITS, MB} from '../limits.js';
import {addRecord, removeRecord, setField, targetOf} from './edits.js';
import {checkRecord, holderOf, writePath} from './records.js';
import {findFault} from './repair.js';
import {SCENE} from './schema.js';
import {isCollectionName, isSceneFieldName} from './wire.js';

const CEILINGS = [
    ['objects', LIMITS.sceneObjects, `Limit reached: a scene holds ${LIMITS.sceneObjects} objects`],
    ['points', LIMITS.scenePoints, 'Limit reached: a scene holds 500,000 sketch points'],
    ['bytes', LIMITS.sceneRecordBytes, `Limit reached: a scene holds ${LIMITS.sceneRecordBytes / MB} MB besides its files`],
];

/** What one edit makes of an entry, with the edit that takes it back. Null when the record to change isn't there. */
export function editEntry(entry, edit) {
    if (edit?.type === 'add') {
        const {collection, record} = edit;
        if (entry ? entry.collection !== collection : collection !== SCENE && !isCollectionName(collection)) {
            throw new AppError('invalid', 'That record can’t go in that collection', {field: 'collection'});
        }
        return {next: {collection, record}, back: entry ? addRecord(collection, entry.record) : removeRecord(record?.id)};
    }
    if (edit?.type !== 'edit' && (edit?.type !== 'remove' || edit.objectId === SCENE)) {
        throw new AppError('invalid', 'That isn’t an edit', {field: 'type'});
    }
    if (!entry) {
        return null;
    }
    if (edit.type === 'remove') {
        return {next: undefined, back: addRecord(entry.collection, entry.record)};
    }
    const {record, back} = writePath(entry.record, edit.field, edit.value);
    return {next: {collection: entry.collection, record}, back: setField(edit.objectId, back.field, back.value)};
}

function checkEntry({collection, record}, before) {
    checkRecord(collection, record, before?.record);
    const taken = collection === SCENE && Object.keys(record).find((key) => key !== 'id' && !isSceneFieldName(key));
    if (taken) {
        throw new AppError('invalid', 'That field can’t be set', {field: taken});
    }
}

/** applyEdits in steps, for a caller that must pause between them: `add` each edit, then `finish`, or `abandon` after a throw. */
export function beginEdits(table, {mend = false, trusted = false, known = false, guard} = {}) {
    const lenient = mend || trusted;
    const totalsBefore = table.totals();
    const originals = new Map();
    const applied = [];
    const inverse = [];

    function run(edit) {
        const id = targetOf(edit);
        const entry = table.entries.get(id);
        const result = editEntry(entry, edit);
        if (!result && !lenient) {
            throw new AppError('missing', 'That is no longer in the scene');
        }
        if (result?.next && !trusted && !(known && edit.type === 'add')) {
            checkEntry(result.next, entry);
        }
        if (result && !equal(entry?.record, result.next?.record)) {
            if (!originals.has(id)) {
                originals.set(id, entry);
            }
            table.put(id, result.next);
            applied.push(edit);
            inverse.push(result.back);
        }
    }

    function repair() {
        const removed = [...originals.keys()].filter((id) => !table.entries.has(id));
        const orphans = removed.flatMap((id) => [...table.heldBy(id)]);
        for (const id of [...originals.keys(), ...orphans].sort()) {
            const fault = findFault(table, id);
            if (fault) {
                const {collection, record} = table.entries.get(id);
                const holder = holderOf(collection, record);
                const holderRemoved = originals.has(holder) && !table.entries.has(holder);
                if (!lenient && !holderRemoved) {
                    throw new AppError('invalid', fault.problem, {field: collection === 'objects' ? 'parentId' : 'objectId'});
                }
                run(fault.edit);
            }
        }
    }

    function checkCeilings(allowedFor) {
        const totals = table.totals();
        const passed = CEILINGS.find(([name, ceiling]) => totals[name] > allowedFor(ceiling, totalsBefore[name]));
        if (passed) {
            throw new AppError('limit', passed[2]);
        }
    }

    return {
        add(edit) {
            run(edit);
            // Later removals can make room for a whole scene at most, so more than that is refused without reading on.
            if (!trusted) {
                checkCeilings((ceiling, before) => ceiling + before);
            }
        },
        finish() {
            repair();
            const changes = [...originals]
                .map(([id, before]) => {
                    const after = table.entries.get(id);
                    return {id, collection: (after ?? before)?.collection, before: before?.record, after: after?.record};
                })
                .filter(({before, after}) => !equal(before, after));
            if (!trusted) {
                checkCeilings(Math.max);
                guard?.(changes);
            }
            return changes.length > 0 ? {edits: applied, inverse: inverse.reverse(), changes} : {edits: [], inverse: [], changes};
        },
        abandon: () => originals.forEach((entry, id) => table.put(id, entry)),
    };
}

/**
 * Checks edits and applies them to a table, all or none. Removing an object also removes what it owns.
 *
 * With `mend`, edits that no longer fit (a missing record, an attachment loop) are skipped or repaired instead of
 * refused. With `trusted`, fields and limits aren't checked either, for what the server has already accepted.
 * With `known`, added records come from this scene, as in an undo or a copy, so their fields aren't checked: that is
 * slow for thousands of strokes, and would refuse what a newer app made.
 * `guard` may refuse the result by throwing.
 *
 * @returns {{edits: Edit[], inverse: Edit[], changes: {id, collection, before, after}[]}} what was really applied
 */
export function applyEdits(table, edits, options) {
    const change = beginEdits(table, options);
    try {
        edits.forEach(change.add);
        return change.finish();
    } catch (error) {
        change.abandon();
        throw error;
    }
}
