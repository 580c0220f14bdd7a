import * as z from 'zod';
import {webPanelFields} from '../browser/schema.js';
import {chartObjectFields, tableFields} from '../chart/schema.js';
import {idField, positionField, rotationField, scaleField, textField, viewpointField} from '../fields.js';
import {shapeSchema} from '../geometry/schema.js';
import {lightSchema, settingFields} from '../lighting/schema.js';
import {LIMITS} from '../limits.js';
import {mediaKinds} from '../media/schema.js';
import {motionSchema, trackFields} from '../motion/schema.js';
import {physicsSchema} from '../physics/schema.js';
import {playSceneFields, ruleFields} from '../play/schema.js';
import {scriptFields} from '../script/schema.js';
import {checkStroke, sketchObjectFields, strokeFields} from '../sketch/schema.js';
import {stepFields} from '../story/schema.js';
import {textSchema} from '../text/schema.js';

export const SCENE_FORMAT = 1;

/** The id, and the collection, of the record that holds the scene's own fields. */
export const SCENE = 'scene';

export const titleField = textField('The title', {min: 1, max: LIMITS.titleLength});

export const objectNameField = textField('The name', {max: LIMITS.titleLength});

const sceneFields = {
    id: z.literal(SCENE),
    title: titleField,
    // A scene that names no format is in the first, whatever the newest is.
    format: z.int().min(1).default(1),
    viewpoint: viewpointField.nullish(),
    ...settingFields,
    ...playSceneFields,
};

const objectFields = {
    id: idField,
    kind: z.string().min(1).max(40),
    position: positionField,
    rotation: rotationField,
    scale: scaleField,
    name: objectNameField.default(''),
    order: z.string().max(200).default('a0'),
    parentId: idField.nullish(),
    hidden: z.boolean().default(false),
    locked: z.boolean().default(false),
    assetId: idField.nullish(),
    physics: physicsSchema.nullish(),
    motion: motionSchema.nullish(),
    scriptId: idField.nullish(),
};

export const KINDS = new Map(
    Object.entries({
        ...mediaKinds,
        shape: {shapeProps: shapeSchema.prefault({})},
        text: {textProps: textSchema},
        light: {lightProps: lightSchema.prefault({})},
        sketch: sketchObjectFields,
        chart: chartObjectFields,
        webPanel: webPanelFields,
    }).map(([kind, fields]) => [kind, {...objectFields, ...fields}]),
);

/** Records of an `owned` collection belong to the object that their `objectId` names, and go with it. */
export const COLLECTIONS = new Map(
    Object.entries({
        objects: {fields: objectFields},
        strokes: {fields: {id: idField, ...strokeFields}, owned: true, check: checkStroke},
        scripts: {fields: {id: idField, ...scriptFields}, owned: true},
        tracks: {fields: {id: idField, ...trackFields}, owned: true},
        tables: {fields: {id: idField, ...tableFields}, owned: true},
        steps: {fields: {id: idField, ...stepFields}},
        rules: {fields: {id: idField, ...ruleFields}},
    }),
);

const unknownFields = {id: idField};

/** The schema of each field that this version knows on a record. */
export function fieldsOf(collection, record) {
    if (collection === SCENE) {
        return sceneFields;
    }
    return (collection === 'objects' && KINDS.get(record.kind)) || COLLECTIONS.get(collection)?.fields || unknownFields;
}
