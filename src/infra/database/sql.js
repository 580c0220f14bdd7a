const ROWS_AT_ONCE = 200;

/** `?, ?, ?` for a list of three. */
export const marks = (list) => list.map(() => '?').join(', ');

/**
 * Runs `sqlFor(values)` for many rows, a batch at a time. `toRow` is called batch by batch too, so a long write
 * leaves the view its frames.
 */
export async function writeInBatches(tx, items, toRow, sqlFor) {
    for (let start = 0; start < items.length; start += ROWS_AT_ONCE) {
        const rows = items.slice(start, start + ROWS_AT_ONCE).map(toRow);
        await tx.query(sqlFor(rows.map((row) => `(${marks(row)})`).join(', ')), rows.flat());
    }
}
