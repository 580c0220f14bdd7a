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

/** `{items, cursor}` from a page's rows and one more, if there is one. */
export function toPage(rows, toItem, placeOf = ({position}) => ({position}), size = PAGE_SIZE) {
    const cursor = rows.length > size ? writeCursor(placeOf(rows[size - 1])) : null;
    return {items: rows.slice(0, size).map((row) => toItem(row)), cursor};
}

export const pageSchema = (item) => z.object({items: z.array(item), cursor: z.string().nullable().describe('Null on the last page')});
