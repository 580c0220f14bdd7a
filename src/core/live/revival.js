import {utf8Length} from '../fields.js';
import {addRecord, targetOf} from '../scene/edits.js';
import {CHANGE_BYTES} from './wire.js';

function inSendableParts(edits) {
    const parts = [];
    let room = 0;
    for (const edit of edits) {
        const bytes = utf8Length(JSON.stringify(edit));
        if (bytes > room) {
            parts.push({edits: []});
            room = CHANGE_BYTES;
        }
        parts[parts.length - 1].edits.push(edit);
        room -= bytes;
    }
    return parts;
}

/**
 * As in a merge, work done while cut off beats a removal made meanwhile. Gives the changes that bring back
 * the records which were removed in what was `missed` and which the `unsent` changes work on, with all that they owned.
 */
export function revivalsFor(unsent, missed) {
    const removed = new Map(missed.filter(({after}) => !after).map((change) => [change.id, change]));
    const withOwner = (edit) => [targetOf(edit), (edit.record ?? removed.get(edit.objectId)?.before)?.objectId ?? []].flat();
    const workedOn = new Set(unsent.flatMap(({edits}) => edits.filter(({type}) => type !== 'remove')).flatMap(withOwner));
    const revived = [...removed.values()].filter(({id, before}) => workedOn.has(id) || (workedOn.has(before.objectId) && removed.has(before.objectId)));
    const isObject = ({collection}) => collection === 'objects';
    const ownersFirst = [...revived.filter(isObject), ...revived.filter((change) => !isObject(change))];
    return inSendableParts(ownersFirst.map(({collection, before}) => addRecord(collection, before)));
}
