import * as z from 'zod';
import {AppError} from '../errors.js';
import {POSE_RANGES, colorField, idField, numberField, positionField} from '../fields.js';
import {LIMITS} from '../limits.js';
import {packedPointCount, unpackPath} from './packing.js';

export const STROKE_SIZE = {label: 'Size', min: 0.001, max: 0.1, unit: 'm'};

export const DRAWING_SECONDS = {label: 'Duration', min: 1, max: 120, unit: 's'};

const POINT_COUNT = 'A stroke has from 1 to 5,000 points';

export const sketchObjectFields = {
    sketchProps: z.looseObject({drawsItself: z.boolean().default(false), seconds: numberField(DRAWING_SECONDS).default(8)}).prefault({}),
};

export const strokeFields = {
    objectId: idField,
    order: z.string().max(200).default('a0'),
    brush: z.string().min(1).max(60),
    color: colorField,
    size: numberField(STROKE_SIZE),
    coat: z.int().min(1).optional(),
    // The length comes first, so that a huge list is refused before its points are read.
    points: z.array(z.unknown()).min(1, POINT_COUNT).max(LIMITS.strokePoints, POINT_COUNT).pipe(z.array(positionField)).optional(),
    packed: z
        .string()
        .max(48 * LIMITS.strokePoints, POINT_COUNT)
        .optional(),
};

export function strokePointCount({packed, points}) {
    if (typeof packed === 'string') {
        return packedPointCount(packed);
    }
    return Array.isArray(points) ? points.length : 0;
}

/** The path in a packed text, or null when the text is damaged or in a later version's form. */
export function readPacked(packed) {
    try {
        return packedPointCount(packed) <= LIMITS.strokePoints ? unpackPath(packed) : null;
    } catch {
        return null;
    }
}

function allWithin(values, min, max) {
    let at = values.length - 1;
    while (at >= 0 && values[at] >= min && values[at] <= max) {
        at -= 1;
    }
    return at < 0;
}

function findPackingFault(packed) {
    const count = packedPointCount(packed);
    if (count > LIMITS.strokePoints) {
        return POINT_COUNT;
    }
    const path = count > 0 && !/[^A-Za-z0-9+/=]/.test(packed) && readPacked(packed);
    if (!path) {
        return 'A stroke’s packed points can’t be read';
    }
    const {min, max} = POSE_RANGES.position;
    const inRange = allWithin(path.positions, min, max) && allWithin(path.widths, 0, 1) && allWithin(path.normals, -1, 1);
    return inRange ? null : 'A stroke’s packed points are out of range';
}

/** Checks what spans several fields of a stroke, and throws an AppError. Points that it shares with `before` aren't read again. */
export function checkStroke({packed, points}, before) {
    const isPacked = typeof packed === 'string';
    if (isPacked === Array.isArray(points)) {
        throw new AppError('invalid', 'A stroke needs either points or packed, and not both', {field: 'points'});
    }
    const fault = isPacked && packed !== before?.packed && findPackingFault(packed);
    if (fault) {
        throw new AppError('invalid', fault, {field: 'packed'});
    }
}
