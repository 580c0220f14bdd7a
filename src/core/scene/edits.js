import {readPath} from './records.js';

/**
 * Every change to a scene is a list of these three.
 * @typedef {{type: 'add', collection: string, record: object}
 *   | {type: 'remove', objectId: string}
 *   | {type: 'edit', objectId: string, field: string, value?: *}} Edit
 */

/** Adds a record, or replaces the one with its id. */
export const addRecord = (collection, record) => ({type: 'add', collection, record});

export const removeRecord = (objectId) => ({type: 'remove', objectId});

/** `field` may be a path such as `physics.mass`. An undefined value removes the field. */
export const setField = (objectId, field, value) => ({type: 'edit', objectId, field, value});

export const setFields = (objectId, values) => Object.entries(values).map(([field, value]) => setField(objectId, field, value));

/** The id of the record that an edit touches. */
export const targetOf = (edit) => readPath(edit, edit?.type === 'add' ? 'record.id' : 'objectId');
