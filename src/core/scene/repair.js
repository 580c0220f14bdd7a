import {removeRecord, setField} from './edits.js';
import {holderOf} from './records.js';

const isObject = (table, id) => table.entries.get(id)?.collection === 'objects';

function loopThrough(table, id) {
    const chain = new Set();
    let at = id;
    while (isObject(table, at) && !chain.has(at)) {
        chain.add(at);
        at = table.entries.get(at).record.parentId;
    }
    return at === id ? [...chain] : null;
}

/**
 * Valid edits can combine into an invalid scene. This finds what is wrong with one record's links, and the edit that
 * mends it. The choice depends on the records alone, so every device and the server mend a scene alike.
 * @returns {{problem: string, edit: import('./edits.js').Edit} | null}
 */
export function findFault(table, id) {
    const entry = table.entries.get(id);
    const holder = entry && holderOf(entry.collection, entry.record);
    if (!holder) {
        return null;
    }
    if (entry.collection !== 'objects') {
        return isObject(table, holder) ? null : {problem: 'That belongs to an object that isn’t in the scene', edit: removeRecord(id)};
    }
    if (!isObject(table, holder)) {
        return {problem: 'The object to attach to isn’t in the scene', edit: setField(id, 'parentId', undefined)};
    }
    const loop = loopThrough(table, id);
    return loop && {problem: 'An object can’t be attached to itself or to something attached to it', edit: setField(loop.sort()[0], 'parentId', undefined)};
}
