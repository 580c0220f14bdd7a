import * as z from 'zod';
import {idField, utf8Length} from '../fields.js';
import {LIMITS} from '../limits.js';

export const scriptFields = {
    objectId: idField,
    source: z.string().refine((source) => utf8Length(source) <= LIMITS.scriptBytes, 'A script can be at most 64 KB'),
    lastError: z.string().max(1000).nullish(),
};
