import * as z from 'zod';
import {idField, numberField, positionField, rotationField} from '../fields.js';
import {LIMITS} from '../limits.js';

export const MOTION_RANGES = {
    speed: {label: 'Speed', min: 0.25, max: 4, unit: '×'},
    period: {label: 'One round', min: 0.5, max: 600, unit: 's'},
    reach: {label: 'Distance', min: 0.01, max: 50, unit: 'm'},
};

const sampleSchema = z.looseObject({
    t: numberField({label: 'A sample’s time', min: 0, max: LIMITS.motionSeconds * 1000, unit: 'ms'}),
    position: positionField,
    rotation: rotationField,
});

const samplesField = z
    .array(sampleSchema)
    .max(LIMITS.motionSeconds * LIMITS.motionHz + 1)
    .refine((samples) => samples.every((sample, index) => index === 0 || sample.t >= samples[index - 1].t), 'Samples must be in time order');

export const motionSchema = z.looseObject({
    type: z.enum(['path', 'spin', 'orbit', 'bob']).default('path'),
    loop: z.boolean().default(true),
    speed: numberField(MOTION_RANGES.speed).default(1),
    autoplay: z.boolean().default(true),
    period: numberField(MOTION_RANGES.period).default(6),
    reach: numberField(MOTION_RANGES.reach).default(0.3),
    aroundId: idField.nullish(),
    trackId: idField.nullish(),
    samples: samplesField.optional(),
});

/** A recorded path, kept apart from its object so that moving the object doesn't resend it. */
export const trackFields = {objectId: idField, samples: samplesField};
