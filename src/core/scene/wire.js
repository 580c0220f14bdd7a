import {AppError} from '../errors.js';
import {idField} from '../fields.js';
import {isPlainObject} from './records.js';
import {COLLECTIONS, SCENE, fieldsOf} from './schema.js';

// What a request or answer says about a scene, as opposed to what is in it. `meta` is room for later versions.
const ENVELOPE = 'id ownerId version baseVersion saveId createdAt updatedAt updatedBy thumbnailKey syncState deleted removed full assets meta'.split(' ');

const isFreeName = (name) => typeof name === 'string' && name !== SCENE && !ENVELOPE.includes(name) && !(name in Object.prototype);

export const isSceneFieldName = (name) => isFreeName(name) && !COLLECTIONS.has(name);

export const isCollectionName = (name) => isFreeName(name) && /^[a-z]\w{0,39}$/i.test(name) && !(name in fieldsOf(SCENE));

const holdsRecords = (value) => Array.isArray(value) && value.every((item) => isPlainObject(item) && typeof item.id === 'string');

const isUnknownCollection = (name, value) =>
    isCollectionName(name) && holdsRecords(value) && value.length > 0 && value.every(({id}) => idField.safeParse(id).success);

/**
 * Splits the API's shape of a scene into the scene's own fields and its other entries ({collection, record}).
 * A list of records with uuids under a name that this version doesn't know is a collection too.
 */
export function splitWire(body) {
    const fields = {};
    const entries = [];
    for (const [name, value] of Object.entries(body)) {
        if (COLLECTIONS.has(name) && !holdsRecords(value)) {
            throw new AppError('invalid', `${name} must be a list of records with ids`, {field: name});
        }
        if (COLLECTIONS.has(name) || isUnknownCollection(name, value)) {
            value.forEach((record) => entries.push({collection: name, record}));
        } else if (isSceneFieldName(name)) {
            fields[name] = value;
        }
    }
    return {fields, entries};
}

/** The entries of a whole scene, from the API's shape. */
export function entriesFromWire(body) {
    const {fields, entries} = splitWire(body);
    return [{collection: SCENE, record: {...fields, id: SCENE}}, ...entries];
}

/** The API's shape of some entries. With `whole`, empty collections are listed too. */
export function entriesToWire(entries, {whole = false} = {}) {
    const lists = new Map(whole ? [...COLLECTIONS.keys()].map((name) => [name, []]) : []);
    let own = {};
    for (const {collection, record} of entries) {
        if (collection === SCENE) {
            own = record;
        } else if (lists.has(collection)) {
            lists.get(collection).push(record);
        } else {
            lists.set(collection, [record]);
        }
    }
    const {id, ...fields} = own;
    return {...fields, ...Object.fromEntries(lists)};
}
