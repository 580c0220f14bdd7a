import * as z from 'zod';
import {AppError} from './errors.js';

const utf8 = new TextEncoder();

export const utf8Length = (value) => utf8.encode(value).length;

/** Counts code points, as PostgreSQL does, so an emoji has one length on phone and server. */
export const textLength = (value) => Array.from(value).length;

export const idField = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'An id must be a uuid');

export const colorField = z.string().regex(/^#([0-9a-f]{3}){1,2}$/i, 'A colour must look like #0B6E69');

/** A number in a range of `{label, min, max, unit?}`. The editor's controls read the same ranges. */
export function numberField({label, min, max, unit = ''}) {
    const error = `${label} must be from ${min} to ${max}${unit && ` ${unit}`}`;
    return z.number({error}).min(min, {error}).max(max, {error});
}

/** Text that a person types, without its outer spaces. */
export function textField(label, {min = 0, max}) {
    return z
        .string({error: `${label} must be text`})
        .trim()
        .refine((value) => value.length >= min, `${label} can't be empty`)
        .refine((value) => value.length <= 2 * max && textLength(value) <= max, `${label} can have at most ${max} characters`)
        .refine((value) => !value.includes('\0'), `${label} has a character that can't be stored`);
}

export const POSE_RANGES = {
    position: {label: 'Position', min: -10000, max: 10000, unit: 'm'},
    scale: {label: 'Scale', min: 0.000001, max: 100000},
};

const tripleOf = (field) => z.tuple([field, field, field]);

export const positionField = tripleOf(numberField(POSE_RANGES.position));

export const scaleField = tripleOf(numberField(POSE_RANGES.scale));

export const rotationField = z
    .tuple([z.number(), z.number(), z.number(), z.number()])
    .refine((turn) => Math.abs(Math.hypot(...turn) - 1) < 0.02, 'A rotation must be a unit quaternion');

/** Where the camera stands and what it looks at. */
export const viewpointField = z.looseObject({position: positionField, target: positionField});

/** Parses with a schema, or throws its first complaint as an AppError that names the field. */
export function parseInput(schema, value, path = []) {
    const result = schema.safeParse(value);
    if (result.success) {
        return result.data;
    }
    const [issue] = result.error.issues;
    throw new AppError('invalid', issue.message, {field: [...path, ...issue.path].join('.')});
}
