import * as z from 'zod';
import {idField} from '../fields.js';
import {KB, LIMITS, MB} from '../limits.js';

export const FRAME_BYTES = 4 * MB;
export const CHANGE_BYTES = 0.9 * FRAME_BYTES;
export const PREVIEW_BYTES = 256 * KB;

export const TOUCH_INPUTS = ['tap', 'flick', 'hold', 'release'];
export const STORY_INPUTS = ['nextStep', 'previousStep', 'firstStep'];

export const startBody = z.object({sceneId: idField});
export const roleBody = z.object({role: z.enum(['edit', 'view'])});

const count = z.int().min(0).max(2147483647);
const recordId = z.string().max(40);
const vector = z.array(z.number()).length(3);
const event = (type, fields) => z.object({type: z.literal(type), ...fields});

// Only the shape is checked here. What an edit does is checked by the scene, as for a save.
const ts = z.union([z.number(), z.string().max(40)]).nullish();
const editEvents = [
    event('edit', {objectId: recordId, field: z.string().max(400), value: z.unknown().optional(), ts}),
    event('add', {collection: z.string().max(40), record: z.unknown(), ts}),
    event('remove', {objectId: recordId, ts}),
];
const edits = z.array(z.discriminatedUnion('type', editEvents));

const playState = z
    .looseObject({
        status: z.enum(['playing', 'paused', 'ended']),
        counters: z.record(z.string(), z.number().nullable()),
        message: z.string().nullable(),
        ending: z.string(),
        problem: z.string().nullable(),
        clips: z.record(z.string(), z.looseObject({})),
    })
    .partial();

export const helloEvent = event('hello', {token: z.string().max(200).optional(), clientId: idField.optional(), sinceVersion: count.optional()});

/** Everything that a client may send after its hello. docs/live.md says what each means. */
export const clientEvent = z.discriminatedUnion('type', [
    ...editEvents,
    event('change', {id: count.min(1), edits: edits.min(1)}),
    event('preview', {edits}),
    event('presence', {doing: z.string().max(20).nullable(), objectIds: z.array(recordId).max(LIMITS.sceneObjects)}),
    event('play', {
        round: recordId.nullable(),
        edits: edits.optional(),
        poses: z.array(z.tuple([recordId, vector, z.array(z.number()).length(4), z.boolean()])).optional(),
        state: playState.optional(),
    }),
    event('input', {
        input: z.object({
            type: z.enum([...TOUCH_INPUTS, ...STORY_INPUTS]),
            objectId: recordId.optional(),
            position: vector.optional(),
            velocity: vector.optional(),
        }),
    }),
    event('ask'),
    event('ping'),
]);

/** A frame holds one event or an array of them. */
export const eventsIn = (text) => [].concat(JSON.parse(text));

/** The assets that some edits put into a scene. */
export function assetsNamedBy(someEdits) {
    const named = someEdits.map((edit) => (edit.field === 'assetId' ? edit.value : edit.record?.assetId));
    return [...new Set(named.filter((id) => id && idField.safeParse(id).success).map((id) => id.toLowerCase()))];
}
