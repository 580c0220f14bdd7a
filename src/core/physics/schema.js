import * as z from 'zod';
import {numberField} from '../fields.js';

export const PHYSICS_RANGES = {
    mass: {label: 'Mass', min: 0.01, max: 1000, unit: 'kg'},
    friction: {label: 'Friction', min: 0, max: 1},
    bounciness: {label: 'Bounciness', min: 0, max: 1},
};

export const physicsSchema = z.looseObject({
    body: z.enum(['static', 'dynamic', 'kinematic']).default('static'),
    mass: numberField(PHYSICS_RANGES.mass).default(1),
    friction: numberField(PHYSICS_RANGES.friction).default(0.5),
    bounciness: numberField(PHYSICS_RANGES.bounciness).default(0.2),
    gravity: z.boolean().default(true),
    collider: z.enum(['auto', 'box', 'sphere', 'cylinder', 'hull', 'mesh', 'none']).default('auto'),
    // What the player may do with a dynamic body.
    touch: z.enum(['none', 'flick', 'grab']).default('none'),
    // A zone lets bodies through, and tells rules that they entered.
    zone: z.boolean().default(false),
    // It isn't drawn in Play but still works, unlike a hidden object.
    invisible: z.boolean().default(false),
});

/** An object without physics is a static body like this. */
export const DEFAULT_PHYSICS = physicsSchema.parse({});
