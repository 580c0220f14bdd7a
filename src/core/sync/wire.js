import * as z from 'zod';
import {AppError} from '../errors.js';
import {idField} from '../fields.js';
import {LIMITS, MB} from '../limits.js';
import {countOf} from '../numbers.js';
import {addRecord, removeRecord} from '../scene/edits.js';
import {isPlainObject} from '../scene/records.js';
import {COLLECTIONS, SCENE, titleField} from '../scene/schema.js';
import {entriesFromWire, entriesToWire, splitWire} from '../scene/wire.js';
import {asAdded, byId, withChanges} from './changes.js';

export const HISTORY_DAYS = 30;

/** Room for a whole scene, and for the ids of another that it replaces. */
export const SAVE_BODY_BYTES = 1.5 * LIMITS.sceneRecordBytes;

export const PAST_ASSET_LIMIT = `Limit reached: a scene holds ${LIMITS.sceneAssetBytes / MB} MB of files`;

/** Why a version was made, when not for plain edits. History always lists it and the version before it. */
const CAUSES = ['keepMine', 'merge', 'restore', 'session'];

// In `removed`, this and a name stand for one of the scene's own fields.
const OWN_FIELD = `${SCENE}.`;

const versionField = z.int().min(0).max(2147483647);
const versionParameter = z.coerce.number().pipe(versionField);

// A scene has no room for more of its smallest strokes.
const LONGEST_LIST = 250000;

/** A list that is refused at its first wrong item. With a schema for its items, zod would gather a complaint for each of millions. */
const longList = (name, noun, isItem, items) =>
    z
        .custom(
            (list) => Array.isArray(list) && list.length <= LONGEST_LIST && list.every(isItem),
            `${name} must be a list of at most ${countOf(LONGEST_LIST, noun)}`,
        )
        .meta({type: 'array', items})
        .optional();

const RECORD = {type: 'object', properties: {id: {type: 'string', format: 'uuid'}}};

export const recordLists = Object.fromEntries([...COLLECTIONS.keys()].map((name) => [name, longList(name, 'record', isPlainObject, RECORD)]));

export const listQuery = z.object({
    since: z
        .string()
        .regex(/^\d{0,18}$/, 'since must be a cursor that this server gave')
        .optional(),
});
export const readQuery = z.object({sinceVersion: versionParameter.optional(), includeDeleted: z.stringbool().optional()});
export const saveQuery = z.object({cause: z.enum(CAUSES).optional()});
export const deleteQuery = z.object({baseVersion: versionParameter});
export const historyQuery = z.object({cursor: versionParameter.optional()});

export const saveBody = z.looseObject({
    baseVersion: versionField,
    saveId: idField,
    title: titleField.optional(),
    ...recordLists,
    removed: longList('removed', 'id', (id) => typeof id === 'string' && id.length <= 200, {type: 'string'}),
});

export const setAsideBody = z.looseObject({baseVersion: versionField, saveId: idField, title: titleField, ...recordLists});

/** The records of a save's body. */
export function changesToWire(changes) {
    const own = changes.find(({id}) => id === SCENE);
    const droppedFields = Object.keys(own?.before ?? {}).filter((name) => !(name in own.after));
    const removed = [...changes.filter(({after}) => !after).map(({id}) => id), ...droppedFields.map((name) => OWN_FIELD + name)];
    const entries = changes.filter(({after}) => after).map(({collection, after}) => ({collection, record: after}));
    return {...entriesToWire(entries), ...(removed.length > 0 && {removed})};
}

/** The edits that a save's body stands for, given the scene's own record so far. */
export function editsFromWire(body, ownRecord) {
    const {fields, entries} = splitWire(body);
    const named = body.removed ?? [];
    const removed = named.filter((id) => !id.startsWith(OWN_FIELD));
    const ids = [...entries.map(({record}) => record.id), ...new Set(removed)];
    if (new Set(ids).size < ids.length) {
        throw new AppError('invalid', 'A save can name each record only once', {field: 'id'});
    }
    const own = {...ownRecord, ...fields};
    named.filter((id) => id.startsWith(OWN_FIELD)).forEach((id) => delete own[id.slice(OWN_FIELD.length)]);
    return [addRecord(SCENE, {...own, id: SCENE}), ...entries.map(({collection, record}) => addRecord(collection, record)), ...removed.map(removeRecord)];
}

/** The changes in a delta from the server. */
export const changesFromDelta = (delta) => [...asAdded(entriesFromWire(delta)), ...(delta.removed ?? []).map((id) => ({id}))];

/** The server's scene, as a Map, from its answer and the base that the answer builds on. */
export const withAnswer = (base, answer) => (answer.full ? byId(entriesFromWire(answer)) : withChanges(base, changesFromDelta(answer)));
