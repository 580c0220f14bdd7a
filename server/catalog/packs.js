import {randomUUID} from 'node:crypto';
import {AppError} from '../../src/core/errors.js';
import {prepareItem} from './prepareItem.js';

export const fileOf = ({storageKey, id}) => `${storageKey}/${id}`;
export const previewOf = (item) => `${fileOf(item)}.preview`;

/**
 * The catalog changes a pack at a time, whole or not at all. A pack is `{name, items}`, and an item is
 * `{label, title, tags, licence, credit, read}`, where `read()` gives the bytes of its `file` and `preview`.
 */
export function createPacks({sequelize, sql, media}, CatalogItem) {
    async function writeFiles({name, items}, storageKey) {
        const rows = new Map();
        const problems = [];
        await media.makeFolder(storageKey);
        for (const [position, item] of items.entries()) {
            try {
                const {row, file, preview} = await prepareItem(name, item);
                const stored = {...row, position, storageKey};
                await Promise.all([media.write(fileOf(stored), file), media.write(previewOf(stored), preview)]);
                rows.set(row.id, stored);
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
            const undo = (error) => media.remove(storageKey).then(() => Promise.reject(error));
            const rows = await writeFiles(pack, storageKey).catch(undo);
            const replaced = await replaceRows(pack.name, rows).catch(undo);
            await Promise.all(replaced.map(media.remove));
            return {count: rows.length, isReplacement: replaced.length > 0};
        },

        /** False when there is no such pack. */
        async remove(name) {
            const removed = await replaceRows(name, []);
            await Promise.all(removed.map(media.remove));
            return removed.length > 0;
        },
    };
}
