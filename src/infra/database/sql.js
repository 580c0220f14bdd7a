const ROWS_AT_ONCE = 200;

/**
 * Runs `sqlFor(values)` for many rows, a batch at a time. `toRow` is called batch by batch too, so a long write
 * leaves the view its frames.
 */
export async function writeInBatches(tx, items, toRow, sqlFor) {
    for (let start = 0; start < items.length; start += ROWS_AT_ONCE) {
        const rows = items.slice(start, start + ROWS_AT_ONCE).map(toRow);
        await tx.query(sqlFor(rows.map((row) => `(${row.map(() => '?')})`).join(', ')), rows.flat());
    }
}
