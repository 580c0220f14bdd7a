import equal from 'fast-deep-equal';
import {AppError} from '../errors.js';
import {createScene} from '../scene/createScene.js';
import {checkRecord, holderOf, isPlainObject} from '../scene/records.js';
import {byId, changesBetween, editsFor} from './changes.js';

const own = (holder, key) => (isPlainObject(holder) && Object.prototype.hasOwnProperty.call(holder, key) ? holder[key] : undefined);

/** Lists, such as a position, are one value. Where both sides changed one, mine stands and `onClash` hears its path. */
function mergeValue(base, mine, other, path, onClash) {
    if (equal(mine, base) || equal(mine, other)) {
        return other;
    }
    if (equal(other, base)) {
        return mine;
    }
    if (!isPlainObject(mine) || !isPlainObject(other)) {
        onClash(path.join('.'));
        return mine;
    }
    const merged = Object.keys({...other, ...mine}).map((key) => [key, mergeValue(own(base, key), own(mine, key), own(other, key), [...path, key], onClash)]);
    return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}

function mergeEntry(base, mine, other) {
    const fields = [];
    const record = mergeValue(base?.record, mine.record, other.record, [], (field) => fields.push(field));
    try {
        if (record !== mine.record && record !== other.record) {
            checkRecord(mine.collection, record, other.record);
        }
        return {entry: {collection: mine.collection, record}, fields};
    } catch {
        // Fields that are valid on each side may not be valid together.
        return {entry: mine, fields: ['']};
    }
}

/** Brings back each deleted object that a kept record hangs from, and then all that the objects brought back own. */
function restoreHolders(merged, survivors, rescued) {
    // A Map's iterator also visits what is added on the way, so holders' holders follow.
    for (const {collection, record} of merged.values()) {
        const holder = holderOf(collection, record);
        if (!merged.has(holder) && survivors.has(holder)) {
            merged.set(holder, survivors.get(holder));
            rescued.add(holder);
        }
    }
    survivors.forEach((entry, id) => {
        if (entry.collection !== 'objects' && rescued.has(holderOf(entry.collection, entry.record))) {
            merged.set(id, entry);
            rescued.delete(id);
        }
    });
}

/**
 * Merges two sides of a scene field by field. An edit beats a delete. All three arguments are Maps of entries.
 * @returns {{entries?: Map, refusal?: string, clashes: {id, field}[], rescued: string[]}} `clashes` are where mine won
 * (an empty field is the whole record), `rescued` what one side had deleted, and `refusal` the limit that it would pass
 */
export function mergeScenes(base, mine, other) {
    const merged = new Map();
    const survivors = new Map();
    const rescued = new Set();
    const clashes = [];

    for (const id of [...new Set([...other.keys(), ...mine.keys()])].sort()) {
        const only = mine.get(id) ?? other.get(id);
        if (mine.get(id) === other.get(id)) {
            merged.set(id, only);
        } else if (mine.has(id) && other.has(id)) {
            const {entry, fields} = mergeEntry(base.get(id), mine.get(id), other.get(id));
            merged.set(id, entry);
            fields.forEach((field) => clashes.push({id, field}));
        } else if (!base.has(id)) {
            merged.set(id, only);
        } else {
            survivors.set(id, only);
            if (!equal(only.record, base.get(id).record)) {
                merged.set(id, only);
                rescued.add(id);
            }
        }
    }
    restoreHolders(merged, survivors, rescued);

    const scene = createScene([...other.values()]);
    try {
        scene.apply(editsFor(changesBetween(other, merged)), {mend: true, known: true});
    } catch (error) {
        if (!(error instanceof AppError)) {
            throw error;
        }
        return {refusal: error.message, clashes, rescued: [...rescued]};
    }
    return {entries: byId(scene.entries()), clashes, rescued: [...rescued]};
}
