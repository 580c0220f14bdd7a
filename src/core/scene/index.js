export {createScene} from './createScene.js';
export * from './edits.js';
export * from './objects.js';
export * from './poses.js';
export {byOrder, checkRecord, isPlainObject, readPath} from './records.js';
export {COLLECTIONS, SCENE, SCENE_FORMAT, objectNameField, titleField} from './schema.js';
export {createUndoHistory} from './undoHistory.js';
export {entriesFromWire, entriesToWire, splitWire} from './wire.js';
export {beginTransform} from './transform.js';
