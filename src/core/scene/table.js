import {utf8Length} from '../fields.js';
import {strokePointCount} from '../sketch/schema.js';
import {holderOf} from './records.js';

const NO_IDS = new Set();

const bytesOf = (entry) => (entry.bytes ??= utf8Length(JSON.stringify(entry.record)));

/** A scene's entries ({collection, record}) by id, with indexes and totals that are kept up as they change. */
export function createTable() {
    const entries = new Map();
    const byCollection = new Map();
    const byHolder = new Map();
    const totals = {bytes: 0, points: 0};

    function move(index, id, from, to) {
        if (from === to) {
            return;
        }
        index.get(from)?.delete(id);
        if (to !== undefined) {
            index.set(to, (index.get(to) ?? new Set()).add(id));
        }
    }

    function tally(entry, sign) {
        if (entry) {
            totals.bytes += sign * bytesOf(entry);
            totals.points += entry.collection === 'strokes' ? sign * strokePointCount(entry.record) : 0;
        }
    }

    const idsIn = (collection) => byCollection.get(collection) ?? NO_IDS;

    return {
        entries,
        idsIn,
        heldBy: (id) => byHolder.get(id) ?? NO_IDS,
        totals: () => ({...totals, objects: idsIn('objects').size}),
        /** Stores an entry, or removes the id when there is none. */
        put(id, entry) {
            const old = entries.get(id);
            move(byCollection, id, old?.collection, entry?.collection);
            move(byHolder, id, old && holderOf(old.collection, old.record), entry && holderOf(entry.collection, entry.record));
            tally(old, -1);
            tally(entry, 1);
            if (entry) {
                entries.set(id, entry);
            } else {
                entries.delete(id);
            }
        },
    };
}
