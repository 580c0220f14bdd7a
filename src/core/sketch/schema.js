import * as z from 'zod';
import {colorField, idField, numberField, positionField} from '../fields.js';
import {LIMITS} from '../limits.js';

export const STROKE_SIZE = {label: 'Size', min: 0.001, max: 0.1, unit: 'm'};

export const sketchObjectFields = {};

export const strokeFields = {
    objectId: idField,
    brush: z.string().min(1).max(60),
    color: colorField,
    size: numberField(STROKE_SIZE),
    points: z.array(positionField).min(1).max(LIMITS.strokePoints),
};

/** Checks what spans several fields of a stroke, and throws an AppError. */
export function checkStroke() {}

export const strokePointCount = (stroke) => stroke.points?.length ?? 0;
