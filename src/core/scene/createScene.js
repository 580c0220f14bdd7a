import {AppError} from '../errors.js';
import {createSignal} from '../signal.js';
import {applyEdits, editEntry} from './applyEdits.js';
import {targetOf} from './edits.js';
import {byOrder, checkRecord, fillRecord} from './records.js';
import {SCENE} from './schema.js';
import {createTable} from './table.js';

/**
 * An open scene: a flat set of records that changes only by edits.
 * @param {{collection: string, record: object}[]} entries as stored, the scene's own record among them
 */
export function createScene(entries) {
    return openScene(entries.map(({collection, record}) => ({collection, record})));
}

function openScene(entries, lastRead = new Map()) {
    const table = createTable();
    const previews = new Map();
    const previewed = new Map();
    const committed = createSignal();
    const shown = createSignal();
    const gestures = createSignal();
    const guards = createSignal();
    let revision = 0;
    entries.forEach((entry) => table.put(entry.record.id, entry));

    function get(id) {
        const entry = previewed.has(id) ? previewed.get(id).entry : table.entries.get(id);
        if (!entry) {
            lastRead.delete(id);
            return undefined;
        }
        entry.filled ??= fillRecord(entry.collection, entry.record, lastRead.get(id));
        lastRead.set(id, entry);
        return entry.filled;
    }

    function layPreviews(id) {
        let entry = table.entries.get(id);
        let collection = entry?.collection ?? previewed.get(id)?.collection;
        const edits = [...previews.values()].flatMap((byTarget) => byTarget.get(id) ?? []);
        for (const edit of edits) {
            entry = editEntry(entry, edit)?.next;
            collection ??= entry?.collection;
        }
        if (edits.length > 0) {
            previewed.set(id, {entry, collection});
        } else {
            previewed.delete(id);
        }
        return {id, collection};
    }

    // Previews aren't repaired, so one may not change attachments, which could make a loop.
    function checkPreview({collection, record}, before) {
        checkRecord(collection, record, before?.record);
        if (record.parentId && record.parentId !== before?.record.parentId && (before || !table.entries.has(record.parentId))) {
            throw new AppError('invalid', 'An attachment can’t be previewed', {field: 'parentId'});
        }
    }

    const list = (ids) => ids.map(get).filter(Boolean).sort(byOrder);
    const heldBy = (id, collection) => list([...table.heldBy(id)].filter((held) => table.entries.get(held).collection === collection));

    return {
        /** A record as it should be shown: defaults filled in and previews laid over it. Never change it in place. */
        get,
        /** The scene's own record: title, backdrop and so on. */
        settings: () => get(SCENE),
        all: (collection) => list([...table.idsIn(collection)]),
        ownedBy: heldBy,
        childrenOf: (id) => heldBy(id, 'objects'),
        count: (collection) => table.idsIn(collection).size,
        /** `{objects, points, bytes}`, as the limits count them. */
        totals: table.totals,
        /** Rises with each applied change. */
        revision: () => revision,

        /** A record exactly as it is stored and sent. */
        stored: (id) => table.entries.get(id)?.record,
        collectionOf: (id) => table.entries.get(id)?.collection,
        /** The ids of an object's children and of the records that it owns. */
        heldIds: (id) => [...table.heldBy(id)],
        entries: () => [...table.entries.values()].map(({collection, record}) => ({collection, record})),

        /**
         * Applies edits or throws an AppError; see applyEdits for `mend`, `trusted` and `known`. `source` tells listeners who
         * made the change: 'user', 'undo', 'remote', 'play' or 'script'. Changes in a row with one `gesture` are one undo step.
         */
        apply(edits, {source = 'user', gesture, mend, trusted, known} = {}) {
            const change = {...applyEdits(table, edits, {mend, trusted, known, guard: guards.emit}), source, gesture};
            if (change.changes.length > 0) {
                revision += 1;
                change.changes.forEach(({id}) => previewed.has(id) && layPreviews(id));
                // Storage hears first, so a fault in drawing can't lose the change.
                committed.emit(change);
                shown.emit(change.changes);
            }
            return change;
        },

        /**
         * Shows edits without storing them, for a gesture in progress. Each call replaces that owner's last one,
         * and an empty list ends the preview. Invalid edits throw and change nothing.
         */
        preview(edits, owner = 'local') {
            const byTarget = new Map();
            const trial = new Map();
            for (const edit of edits) {
                const id = targetOf(edit);
                const entry = trial.has(id) ? trial.get(id) : table.entries.get(id);
                const next = editEntry(entry, edit)?.next;
                if (next) {
                    checkPreview(next, entry);
                }
                trial.set(id, next);
                byTarget.set(id, [...(byTarget.get(id) ?? []), edit]);
            }
            const touched = new Set([...(previews.get(owner)?.keys() ?? []), ...byTarget.keys()]);
            if (byTarget.size > 0) {
                previews.set(owner, byTarget);
            } else {
                previews.delete(owner);
            }
            if (touched.size > 0) {
                shown.emit([...touched].map(layPreviews));
                gestures.emit({owner, edits});
            }
        },

        /** Hears each applied change: `{edits, inverse, changes, source, gesture}`. */
        subscribe: committed.on,
        /** Hears which records (`[{id, collection}]`) look different, by a change or a preview. */
        watch: shown.on,
        /** Hears each preview as `{owner, edits}`, so that it can be relayed. */
        onPreview: gestures.on,
        isRelayed: gestures.hasListeners,
        /** Adds a check that sees each untrusted change's `changes` and refuses it by throwing. */
        guard: guards.on,
        /** A throwaway copy, as Play uses. It shares the unchanged records. */
        fork: () => openScene([...table.entries.values()], new Map(lastRead)),
    };
}
