import {randomUUID} from 'node:crypto';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {AppError} from '../../src/core/errors.js';
import {prepareItem} from './prepareItem.js';

export const previewNameOf = (id) => `${id}.preview`;

/**
 * The catalog changes a pack at a time, whole or not at all. A pack is `{name, items}`, and an item is
 * `{label, title, tags, licence, credit, read}`, where `read()` gives the bytes of its `file` and `preview`.
 */
export function createPacks({sequelize, sql, settings}, CatalogItem) {
    const removeFiles = (storageKey) => rm(join(settings.mediaDir, storageKey), {recursive: true, force: true});

    async function writeFiles({name, items}, storageKey) {
        const folder = join(settings.mediaDir, storageKey);
        const rows = new Map();
        const problems = [];
        await mkdir(folder, {recursive: true});
        for (const [position, item] of items.entries()) {
            try {
                const {row, file, preview} = await prepareItem(name, item);
                await Promise.all([writeFile(join(folder, row.id), file), writeFile(join(folder, previewNameOf(row.id)), preview)]);
                rows.set(row.id, {...row, position, storageKey});
            } catch (error) {
                if (!(error instanceof AppError)) {
                    throw error;
                }
                problems.push(`  ${item.label}: ${error.reason ?? error.message}`);
            }
        }
        if (problems.length > 0) {
            throw new AppError('invalid', ['Nothing was added.', ...problems].join('\n'));
        }
        return [...rows.values()];
    }

    /** Gives the storage keys of the rows that went. */
    const replaceRows = (name, rows) =>
        sequelize.transaction(async (transaction) => {
            await sql(`SELECT pg_advisory_xact_lock(hashtext('catalog_items'))`, [], transaction);
            const gone = await sql('DELETE FROM catalog_items WHERE pack = $1 RETURNING storage_key', [name], transaction);
            await CatalogItem.bulkCreate(rows, {transaction, returning: false});
            return [...new Set(gone.map((row) => row.storage_key))];
        });

    return {
        list: () => sql('SELECT pack AS name, count(*)::int AS count FROM catalog_items GROUP BY pack ORDER BY pack'),

        /** Adds a pack, in place of any with its name. */
        async put(pack) {
            const storageKey = `catalog/${randomUUID()}`;
            const undo = (error) => removeFiles(storageKey).then(() => Promise.reject(error));
            const rows = await writeFiles(pack, storageKey).catch(undo);
            const replaced = await replaceRows(pack.name, rows).catch(undo);
            await Promise.all(replaced.map(removeFiles));
            return {count: rows.length, isReplacement: replaced.length > 0};
        },

        /** False when there is no such pack. */
        async remove(name) {
            const removed = await replaceRows(name, []);
            await Promise.all(removed.map(removeFiles));
            return removed.length > 0;
        },
    };
}
