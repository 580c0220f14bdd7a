import * as z from 'zod';
import {colorField, numberField, textField} from '../fields.js';
import {LIMITS} from '../limits.js';

export const PLAY_LIMITS = {counters: 12, actions: 20, nameLength: 20, textLength: 200};

export const RULE_RANGES = {
    seconds: {label: 'Time', min: 0.1, max: 3600, unit: 's'},
    speed: {label: 'Speed', min: 0, max: 50, unit: 'm/s'},
    value: {label: 'Value', min: -999999, max: 999999},
};

const counterNameField = textField('A counter’s name', {min: 1, max: PLAY_LIMITS.nameLength});

/** A name that none of the `others` has. */
export const counterNameBeside = (others) =>
    counterNameField.refine((name) => others.every((other) => other.name.toLowerCase() !== name.toLowerCase()), 'Another counter has that name');

export const messageField = textField('A message', {max: PLAY_LIMITS.textLength});

const keyField = z.string().min(1).max(60);

const counterSchema = z.looseObject({
    id: keyField,
    name: counterNameField,
    start: numberField(RULE_RANGES.value).default(0),
    shown: z.boolean().default(true),
});

/** Play's fields on the scene's own record. */
export const playSceneFields = {
    gravity: z.enum(['earth', 'moon', 'none']).default('earth'),
    counters: z.array(counterSchema).max(PLAY_LIMITS.counters, `A scene can have at most ${PLAY_LIMITS.counters} counters`).default([]),
    // Tells the player what to do, until they first touch something.
    hint: messageField.default(''),
};

const targetsField = z.array(keyField).max(LIMITS.sceneObjects + 2);

/** A trigger or an action. Which of these it reads is up to its type. */
const partSchema = z.looseObject({
    type: keyField,
    objectIds: targetsField.optional(),
    otherIds: targetsField.optional(),
    counterId: keyField.optional(),
    value: numberField(RULE_RANGES.value).optional(),
    seconds: numberField(RULE_RANGES.seconds).optional(),
    speed: numberField(RULE_RANGES.speed).optional(),
    color: colorField.optional(),
    text: messageField.optional(),
    direction: keyField.optional(),
    clip: z.string().max(500).nullish(),
    repeat: z.boolean().optional(),
});

export const ruleFields = {
    order: z.string().max(200).default('a0'),
    when: partSchema,
    actions: z.array(partSchema).max(PLAY_LIMITS.actions, `A rule can have at most ${PLAY_LIMITS.actions} actions`).default([]),
    once: z.boolean().default(false),
};
