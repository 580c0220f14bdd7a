import * as z from 'zod';
import {colorField, numberField, textField} from '../fields.js';

export const MAX_TEXT_LENGTH = 500;

export const TEXT_RANGES = {
    size: {label: 'Size', min: 0.005, max: 10, unit: 'm'},
    depth: {label: 'Depth', min: 0, max: 2, unit: 'm'},
};

export const textSchema = z.looseObject({
    content: textField('The text', {min: 1, max: MAX_TEXT_LENGTH}),
    // Any name is kept, because another client may have other fonts.
    font: z.string().max(60).default('inter'),
    size: numberField(TEXT_RANGES.size).default(0.2),
    color: colorField.default('#F6B234'),
    depth: numberField(TEXT_RANGES.depth).default(0.03),
    align: z.enum(['left', 'center', 'right']).default('center'),
    faceViewer: z.boolean().default(false),
});
