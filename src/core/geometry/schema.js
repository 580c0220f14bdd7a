import * as z from 'zod';
import {colorField, numberField} from '../fields.js';

export const SHAPES = ['cube', 'sphere', 'cylinder', 'cone', 'capsule', 'ring', 'plane', 'ramp'];
export const FACETED_SHAPES = ['sphere', 'cylinder', 'cone'];
export const FINISHES = ['matte', 'gloss', 'metal', 'glow'];

export const SHAPE_RANGES = {
    opacity: {label: 'Opacity', min: 0.05, max: 1},
    hole: {label: 'Hole', min: 0.1, max: 0.995},
    taper: {label: 'Taper', min: 0, max: 0.95},
    sides: {label: 'Sides', min: 3, max: 16},
};

export const shapeSchema = z.looseObject({
    type: z.enum(SHAPES).default('cube'),
    color: colorField.default('#2FA79B'),
    finish: z.enum(FINISHES).default('matte'),
    opacity: numberField(SHAPE_RANGES.opacity).default(1),
    // A ring's inner width as a share of its outer width.
    hole: numberField(SHAPE_RANGES.hole).default(0.6),
    // The share by which a cylinder's top is narrower than its base.
    taper: numberField(SHAPE_RANGES.taper).default(0),
    // When set, a round shape is cut into flat faces, this many around.
    sides: numberField(SHAPE_RANGES.sides).int('Sides must be a whole number').nullish(),
});
