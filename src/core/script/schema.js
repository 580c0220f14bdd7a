import * as z from 'zod';
import {idField, utf8Length} from '../fields.js';
import {KB, LIMITS} from '../limits.js';

export const sourceField = z
    .string('A script must be text')
    .refine(
        (source) => source.length <= LIMITS.scriptBytes && utf8Length(source) <= LIMITS.scriptBytes,
        `A script can be at most ${LIMITS.scriptBytes / KB} KB`,
    );

export const scriptFields = {
    objectId: idField,
    source: sourceField,
    lastError: z.string().max(1000).nullish(),
};
