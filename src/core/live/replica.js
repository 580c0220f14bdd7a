import equal from 'fast-deep-equal';
import {createScene} from '../scene/createScene.js';
import {removeRecord, targetOf} from '../scene/edits.js';
import {entriesFromWire} from '../scene/wire.js';
import {byId, changesBetween, editsFor} from '../sync/changes.js';
import {outlineChanges} from '../sync/describe.js';
import {changesFromDelta} from '../sync/wire.js';
import {revivalsFor} from './revival.js';

/** Gives a scene these records whole, also one whose id it has in another collection. */
function overwrite(scene, changes) {
    const moved = changes.filter(({id, collection, after}) => after && (scene.collectionOf(id) ?? collection) !== collection);
    return scene.apply([...moved.map(({id}) => removeRecord(id)), ...editsFor(changes)], {source: 'remote', trusted: true}).changes;
}

/**
 * Keeps the shown `scene` equal to the server's, with this device's unanswered changes laid on top. So an own change
 * never flickers, and once all are answered the server's order alone has decided.
 * @param {object[]} serverEntries the server's scene so far; what `scene` has besides is the first change
 */
export function createReplica(scene, serverEntries) {
    const confirmed = createScene(serverEntries);
    let pending = [];
    let lastId = 0;
    // The records in which the two scenes may differ.
    let apart = new Set();

    const difference = (id, from, to) => ({id, collection: to.collectionOf(id) ?? from.collectionOf(id), before: from.stored(id), after: to.stored(id)});
    const differences = (ids, from, to) => [...ids].map((id) => difference(id, from, to)).filter(({before, after}) => !equal(before, after));
    const markApart = (changes) => changes.forEach(({id}) => apart.add(id));

    function add(edits) {
        pending.push({id: ++lastId, edits});
        edits.forEach((edit) => apart.add(targetOf(edit)));
    }

    function layOn({edits}) {
        try {
            return confirmed.apply(edits, {trusted: true});
        } catch {
            // The server will refuse it too, and say why.
            return {changes: [], inverse: []};
        }
    }

    /** Gives the server's value of each record that was in doubt. */
    function show() {
        const laid = pending.map(layOn);
        const stillApart = laid.flatMap(({changes}) => changes.map(({id}) => id));
        const ids = new Set([...apart, ...stillApart]);
        const shown = differences(ids, scene, confirmed);
        laid.reverse().forEach(({inverse}) => confirmed.apply(inverse, {trusted: true}));
        const settled = [...ids].map((id) => difference(id, scene, confirmed));
        apart = new Set(stillApart);
        overwrite(scene, shown);
        return settled;
    }

    const head = changesBetween(byId(serverEntries), byId(scene.entries()));
    if (head.length > 0) {
        add(editsFor(head));
    }

    return {
        /** Notes edits that the user has made to the shown scene. */
        add,
        pending: () => pending,
        /** Takes a welcome's scene, whole or a delta, which includes this device's changes up to `upTo`. */
        catchUp(body, upTo) {
            const missed = overwrite(confirmed, body.full ? changesBetween(byId(confirmed.entries()), byId(entriesFromWire(body))) : changesFromDelta(body));
            pending = pending.filter(({id}) => id > upTo);
            const revivals = revivalsFor(pending, missed);
            // The server holds none of these, so they can be numbered afresh.
            pending = revivals.length > 0 ? [...revivals, ...pending].map((change) => Object.assign(change, {id: ++lastId})) : pending;
            markApart(missed);
            return show();
        },
        /** Takes the edits of one version. They go in together, because a scene may be invalid between two of them. */
        take(edits, upTo = 0) {
            markApart(confirmed.apply(edits, {trusted: true}).changes);
            pending = pending.filter(({id}) => id > upTo);
            return show();
        },
        withdraw(changeId) {
            pending = pending.filter(({id}) => id !== changeId);
            return show();
        },
        /** The entries of the objects and strokes that the server doesn't have, with those strokes' sketches. Objects with files are left out: those may be the host's. */
        unsentMakings() {
            const added = differences(apart, confirmed, scene).filter(({before, after}) => after && !before);
            const sketchIds = added.filter(({collection}) => collection === 'strokes').map(({after}) => after.objectId);
            const entries = [...new Set([...sketchIds, ...added.map(({id}) => id)])].map((id) => ({
                collection: scene.collectionOf(id),
                record: scene.stored(id),
            }));
            const objects = byId(entries.filter(({collection, record}) => collection === 'objects' && !record.assetId));
            return entries.filter(({record}) => objects.has(record.id) || objects.has(record.objectId));
        },
        /** What the server doesn't have, in words: `{lines, more}`. */
        unsent: () => outlineChanges(differences(apart, confirmed, scene), (id) => scene.stored(id) ?? confirmed.stored(id)),
    };
}
