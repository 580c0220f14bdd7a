import * as z from 'zod';
import {idField} from '../fields.js';
import {ASSET_TYPES} from './limits.js';

const SOURCE_URL_LENGTH = 2048;

const typeField = z.enum(Object.keys(ASSET_TYPES));

const sha256Error = 'Send sha256, as 64 hex digits, before the file';

export const uploadFields = z.object({
    sha256: z
        .string({error: sha256Error})
        .regex(/^[0-9a-f]{64}$/i, sha256Error)
        .toLowerCase(),
    sourceUrl: z
        .string()
        .max(SOURCE_URL_LENGTH)
        .regex(/^https?:\/\/[^\0]+$/i, 'sourceUrl must be a web address')
        .optional(),
});

export const assetSchema = z.object({
    id: idField,
    ownerId: z.string(),
    type: typeField,
    storageKey: z.string(),
    bytes: z.int(),
    sourceUrl: z.string().nullable(),
    sha256: z.string(),
});

export const displayQuery = z.object({
    part: z.enum(['info', 'poster']).optional().describe("Instead of the file: `info`, what drawing it needs, as JSON; or `poster`, a video's JPEG still"),
});

export const displayInfoSchema = z.object({
    type: typeField,
    bytes: z.int(),
    original: z.object({type: typeField, bytes: z.int()}),
    width: z.int().optional(),
    height: z.int().optional(),
    hasAlpha: z.boolean().optional(),
    animation: z
        .object({
            columns: z.int(),
            rows: z.int(),
            delays: z.array(z.int()).describe('Milliseconds, as stored'),
            plays: z.int().describe('0 is endless'),
        })
        .optional()
        .describe('The picture is a sheet of frames, row by row from the top left'),
    triangles: z.int().optional(),
    seconds: z.number().optional(),
    hasSound: z.boolean().optional(),
    hasPoster: z.boolean().optional(),
});
