import * as z from 'zod';
import {idField, numberField, textField, viewpointField} from '../fields.js';
import {LIMITS} from '../limits.js';

export const STEP_SECONDS = {label: 'Time', min: 1, max: 120, unit: 's'};

export const CAPTION_LENGTH = 500;

/** Values of a step's `next` besides another step's id: the story is over, or only a rule leads on. */
export const END = 'end';
export const WAIT = 'wait';

export const stepFields = {
    title: textField('The heading', {max: LIMITS.titleLength}).default(''),
    caption: textField('The caption', {max: CAPTION_LENGTH}).default(''),
    order: z.string().max(200).default('a0'),
    viewpoint: viewpointField,
    spread: z.number().min(0).max(10).nullish(),
    // Keyed by object, so that two people's changes to one step merge.
    shows: z.record(idField, z.boolean()).default({}),
    seconds: numberField(STEP_SECONDS).nullish(),
    next: z.union([z.enum([END, WAIT]), idField]).nullish(),
};
