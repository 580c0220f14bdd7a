import {AppError} from '../errors.js';
import {parseInput} from '../fields.js';
import {COLLECTIONS, fieldsOf} from './schema.js';

export const MAX_DEPTH = 16;
export const MAX_FIELDS = 10000;

const UNSAFE_KEYS = ['__proto__', 'constructor', 'prototype', ''];

export const isPlainObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** An object's field names. One such as `valueOf` would hide the method by which records are compared. */
function checkedNames(object, field) {
    const names = Object.keys(object);
    const reserved = names.find((name) => name in Object.prototype);
    if (reserved || names.length > MAX_FIELDS) {
        throw new AppError('invalid', reserved ? `A field can't be called ${reserved}` : `${field} has too many fields`, {field});
    }
    return names;
}

/** Fields that no schema knows are kept too, so they must survive being written as JSON. */
function checkStorable(value, field, depth = 0) {
    if (depth > MAX_DEPTH || (typeof value === 'number' && !Number.isFinite(value))) {
        throw new AppError('invalid', `${field} holds a value that can't be stored`, {field});
    }
    if (Array.isArray(value)) {
        for (let index = 0; index < value.length; index++) {
            const inner = value[index];
            // A table has 200,000 cells, which are spared a call each.
            if (depth === MAX_DEPTH || (typeof inner === 'number' ? inner - inner !== 0 : typeof inner === 'object')) {
                checkStorable(inner, field, depth + 1);
            }
        }
    } else if (isPlainObject(value)) {
        checkedNames(value, field).forEach((name) => checkStorable(value[name], field, depth + 1));
    }
}

/** Throws an AppError unless the record is valid. A null field counts as left out, and those that it shares with `before` aren't checked again. */
export function checkRecord(collection, record, before) {
    if (!isPlainObject(record)) {
        throw new AppError('invalid', 'A record must be an object', {field: collection});
    }
    const fields = fieldsOf(collection, record);
    const trusted = before && fieldsOf(collection, before) === fields;
    for (const key in fields) {
        if (!trusted || record[key] !== before[key]) {
            parseInput(fields[key], record[key] ?? undefined, [key]);
        }
    }
    checkedNames(record, collection).forEach((key) => (!trusted || record[key] !== before[key]) && checkStorable(record[key], key));
    COLLECTIONS.get(collection)?.check?.(record, before);
}

/**
 * A stored record with its defaults filled in. A field that this version can't read gives its default, or else
 * undefined. Fields that are the same as in `earlier` ({record, filled}) keep their identity, so views can compare by it.
 */
export function fillRecord(collection, record, earlier) {
    const fields = fieldsOf(collection, record);
    const reusable = earlier && fieldsOf(collection, earlier.record) === fields;
    const filled = {...record};
    for (const key in fields) {
        if (reusable && earlier.record[key] === record[key]) {
            filled[key] = earlier.filled[key];
        } else {
            const read = fields[key].safeParse(record[key]);
            filled[key] = read.success || isPlainObject(record[key]) ? read.data : fields[key].safeParse(undefined).data;
        }
    }
    return filled;
}

export const readPath = (record, field) => field.split('.').reduce((value, key) => value?.[key], record);

/**
 * Returns the record with a dotted field set, or removed by `undefined`, and the field and value that take that back.
 * Stored records are never changed in place.
 */
export function writePath(record, field, value) {
    const keys = typeof field === 'string' ? field.split('.') : [''];
    if (keys[0] === 'id' || keys.length > MAX_DEPTH || keys.some((key) => UNSAFE_KEYS.includes(key))) {
        throw new AppError('invalid', 'That field can’t be set', {field: 'field'});
    }
    let back;
    const write = (holder, depth) => {
        const key = keys[depth];
        const old = Object.hasOwn(holder, key) ? holder[key] : undefined;
        const last = depth === keys.length - 1;
        if (!back && (last || !isPlainObject(old))) {
            back = {field: keys.slice(0, depth + 1).join('.'), value: old};
        }
        if (!last && value === undefined && !isPlainObject(old)) {
            return holder;
        }
        const next = {...holder, [key]: last ? value : write(isPlainObject(old) ? old : {}, depth + 1)};
        if (next[key] === undefined) {
            delete next[key];
        }
        return next;
    };
    return {record: write(record, 0), back};
}

/** The object that a record hangs from: its parent, or the owner of a stroke, script, track or table. */
export function holderOf(collection, record) {
    return (collection === 'objects' ? record.parentId : COLLECTIONS.get(collection)?.owned && record.objectId) || undefined;
}

const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** Sorts by fractional key. Two devices can choose the same key, so the id decides between them. */
export const byOrder = (a, b) => compare(a.order ?? '', b.order ?? '') || compare(a.id, b.id);
