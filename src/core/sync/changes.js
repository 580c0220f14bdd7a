import equal from 'fast-deep-equal';
import {addRecord, removeRecord} from '../scene/edits.js';
import {SCENE} from '../scene/schema.js';

/** A whole scene as a Map from id to entry. */
export const byId = (entries) => new Map(entries.map((entry) => [entry.record.id, entry]));

export const asAdded = (entries) => entries.map(({collection, record}) => ({id: record.id, collection, after: record}));

/** The changes that turn one Map of entries into another. */
export function changesBetween(from, to) {
    const changes = [];
    from.forEach((before, id) => {
        const after = to.get(id);
        if (!equal(before.record, after?.record)) {
            changes.push({id, collection: (after ?? before).collection, before: before.record, after: after?.record});
        }
    });
    to.forEach(({collection, record}, id) => from.has(id) || changes.push({id, collection, before: undefined, after: record}));
    return changes;
}

export function withChanges(entries, changes) {
    const result = new Map(entries);
    changes.forEach(({id, collection, after}) => (after ? result.set(id, {collection, record: after}) : result.delete(id)));
    return result;
}

export const editsFor = (changes) => changes.map(({id, collection, after}) => (after ? addRecord(collection, after) : removeRecord(id)));

/** `{title}` when the changes include the scene's own record, for the scene's row. */
export function titleIn(changes) {
    const title = changes.find(({id}) => id === SCENE)?.after?.title;
    return title === undefined ? {} : {title};
}

export const retitled = (entries, title) =>
    entries.map((entry) => (entry.collection === SCENE ? {collection: SCENE, record: {...entry.record, title}} : entry));
