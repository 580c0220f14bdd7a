import * as z from 'zod';
import {colorField, numberField} from '../fields.js';

export const BACKDROPS = ['studio', 'day', 'dusk', 'space'];

export const LIGHT_RANGES = {
    intensity: {label: 'Intensity', min: 0, max: 10},
    range: {label: 'Range', min: 0, max: 50, unit: 'm'},
    spread: {label: 'Spread', min: 5, max: 160, unit: '°'},
    ambient: {label: 'Ambient', min: 0, max: 2},
};

export const lightSchema = z.looseObject({
    type: z.enum(['point', 'spot', 'directional']).default('point'),
    color: colorField.default('#FFE2B0'),
    intensity: numberField(LIGHT_RANGES.intensity).default(3),
    range: numberField(LIGHT_RANGES.range).default(10),
    spread: numberField(LIGHT_RANGES.spread).default(50),
});

/** The setting's fields on the scene's own record. */
export const settingFields = {
    backdrop: z.enum(BACKDROPS).default('studio'),
    floor: z.boolean().default(true),
    ambient: numberField(LIGHT_RANGES.ambient).default(1),
};
