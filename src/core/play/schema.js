import * as z from 'zod';

/** Play's fields on the scene's own record. */
export const playSceneFields = {
    gravity: z.enum(['earth', 'moon', 'none']).default('earth'),
};

export const ruleFields = {
    order: z.string().default('a0'),
    when: z.looseObject({type: z.string()}),
    actions: z.array(z.looseObject({type: z.string()})).default([]),
};
