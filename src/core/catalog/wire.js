import * as z from 'zod';
import {idField} from '../fields.js';

export const CATALOG_TYPES = {
    model: {noun: '3D model', plural: 'Models'},
    gif: {noun: 'GIF', plural: 'GIFs'},
    video: {noun: 'Video', plural: 'Videos'},
};

export const CATALOG_PAGE_SIZE = 30;
export const QUERY_LENGTH = 100;

const typeField = z.enum(Object.keys(CATALOG_TYPES), 'The type must be model, gif or video');
const unlessBlank = (field) => z.preprocess((value) => value || undefined, field.optional());

export const catalogQuery = z.object({
    q: z.string().max(QUERY_LENGTH, `A search can have at most ${QUERY_LENGTH} characters`).default('').describe('Words of titles and tags; empty to browse'),
    type: unlessBlank(typeField),
    cursor: unlessBlank(z.string().regex(/^\d{1,9}$/, "That cursor didn't come from this list")),
});

export const catalogItemSchema = z.object({
    id: idField,
    type: typeField,
    title: z.string(),
    tags: z.array(z.string()),
    licence: z.string(),
    credit: z.string(),
    bytes: z.int(),
    url: z.string().describe('The file'),
    previewUrl: z.string(),
});

export const filePathOf = (id) => `/catalog/${id}/file`;
export const previewPathOf = (id) => `/catalog/${id}/preview`;

/** A page of results, from the rows that start at `cursor`: one more than a page, if there are that many. */
export const catalogPage = (rows, {cursor = 0, publicUrl}) => ({
    items: rows
        .slice(0, CATALOG_PAGE_SIZE)
        .map((row) => catalogItemSchema.parse({...row, url: publicUrl + filePathOf(row.id), previewUrl: publicUrl + previewPathOf(row.id)})),
    cursor: rows.length > CATALOG_PAGE_SIZE ? String(Number(cursor) + CATALOG_PAGE_SIZE) : null,
});
