import * as z from 'zod';
import {colorField, numberField} from '../../fields.js';
import {BRUSHES} from '../brushes.js';
import {STROKE_SIZE} from '../schema.js';

export const SMOOTHING = {label: 'Smoothing', min: 0, max: 1};

const RECENT_COLORS = 7;

const kitSchema = z.object({
    brush: z.enum(BRUSHES.map(({name}) => name)).catch('taper'),
    color: colorField.catch('#F0704F'),
    size: numberField(STROKE_SIZE).catch(0.024),
    smoothing: numberField(SMOOTHING).catch(0.4),
    varyWidth: z.boolean().catch(true),
    joinStrokes: z.boolean().catch(true),
    upright: z.boolean().catch(false),
    recentColors: z.array(colorField).catch([]),
});

/** The choices that are remembered from one sketch to the next, picked out of `values` or else as they start. */
export const kitFrom = (values) => kitSchema.parse({...values});

export const withRecentColor = (colors, color) => [color, ...colors.filter((other) => other !== color)].slice(0, RECENT_COLORS);
