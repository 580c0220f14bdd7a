import * as z from 'zod';
import {PAGE_SIZE} from '../../src/core/discovery/schema.js';
import {httpError} from '../http/errors.js';

/** One more than a page, which tells whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

const cursorSchema = z.object({
    position: z.string().regex(/^\d{1,18}$/),
    count: z.int32().optional(),
    seen: z
        .string()
        .regex(/^\d+:\d+:[\d,]*$/)
        .optional(),
    loose: z.boolean().optional(),
});

export const writeCursor = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');

/** Where the last page ended, or nothing for the first page. */
export function readCursor(cursor) {
    try {
        return cursor ? cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url'))) : undefined;
    } catch {
        throw httpError(400, 'invalid', "That cursor didn't come from this list", {field: 'cursor'});
    }
}

/** `{items, cursor}` from up to PAGE_LIMIT rows. */
export function toPage(rows, toItem, placeOf = ({position}) => ({position})) {
    const cursor = rows.length > PAGE_SIZE ? writeCursor(placeOf(rows[PAGE_SIZE - 1])) : null;
    return {items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)), cursor};
}

export const pageSchema = (item) => z.object({items: z.array(item), cursor: z.string().nullable().describe('Null on the last page')});
