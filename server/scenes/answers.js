import * as z from 'zod';
import {recordLists} from '../../src/core/sync/wire.js';

export const FULL = 'The request is too large or, with the code `storage_full`, the account has no room for it.';

const device = z.object({id: z.uuid(), kind: z.string(), name: z.string()}).nullable();

export const summaryAnswer = z.object({
    id: z.uuid(),
    ownerId: z.uuid(),
    title: z.string(),
    thumbnailKey: z.string().nullable(),
    version: z.int(),
    deleted: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    updatedBy: device,
});

export const listAnswer = z.object({
    scenes: z.array(summaryAnswer),
    cursor: z.string(),
    hasMore: z.boolean(),
    restored: z.literal(true).optional().describe('The server went back to a backup since that cursor, and lists every scene again'),
});

export const sceneAnswer = z.looseObject({
    ...summaryAnswer.shape,
    ...recordLists,
    full: z.literal(true).optional(),
    removed: z.array(z.string()).optional(),
    assets: z.array(z.object({id: z.uuid(), type: z.string(), bytes: z.int()})).optional(),
});

export const versionAnswer = z.object({version: z.int()});

export const historyAnswer = z.object({
    scene: summaryAnswer,
    items: z.array(
        z.object({
            id: z.string(),
            version: z.int(),
            cause: z.string().nullable(),
            device,
            changes: z.object({lines: z.array(z.string()), more: z.int()}),
            objectCount: z.int(),
            createdAt: z.iso.datetime(),
        }),
    ),
    cursor: z.string().nullable(),
});
