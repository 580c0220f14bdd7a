import {stopIfCancelled} from '../../cancel.js';
import {fileSource} from '../../media/sources.js';
import {createReporter} from '../reporter.js';
import {ARCHIVE_LIMITS, broken, checkSize, refused} from './format.js';
import {readArchive} from './readArchive.js';

function asRefusal(error) {
    if (['invalid', 'limit'].includes(error.code)) {
        return refused(`Its scene can’t be stored. ${error.message}${error.field ? ` (${error.field})` : ''}.`);
    }
    return ['unsupported', 'too_large'].includes(error.code) ? refused(`One of its files was refused. ${error.reason ?? error.message}`) : error;
}

/** An archive's asset as a picked file, so that it passes the checks of any import. The path is never the archive's. */
const asPicked = ({size, sha256, unpack}, files, onChunk) => ({
    name: '',
    size,
    async copyTo(path) {
        await unpack(async (chunk, offset) => {
            await files.writeBytes(path, chunk, offset > 0 ? {offset} : {});
            await onChunk(chunk.length);
        });
        if ((await files.sha256(path)) !== sha256.toLowerCase()) {
            throw broken('One of its files is damaged.');
        }
    },
});

/**
 * Makes a new scene of a picked archive, and gives its id. A refused or cancelled import leaves nothing behind.
 * @param {import('../../ports/pickers.js').PickedFile} picked
 * @param {{files, assets, library, scratchPath: string}} device
 */
export async function importArchive(picked, {files, assets, library, scratchPath}, {onProgress, signal} = {}) {
    checkSize('It is', picked.size, ARCHIVE_LIMITS.bytes);
    const report = createReporter({onProgress, signal});
    const alreadyHere = new Set((await assets.list()).map(({id}) => id));
    // An id comes from a file's bytes, so it changes only for a remixed file, whose metadata the server removed.
    const newIds = new Map();
    try {
        await picked.copyTo(scratchPath);
        const archive = await readArchive(await fileSource(files, scratchPath));
        const total = archive.assets.reduce((sum, {size}) => sum + size, 0);
        let done = 0;
        const onChunk = (length) => report((done += length) / total);
        for (const asset of archive.assets) {
            newIds.set(asset.id, (await assets.importFile(asPicked(asset, files, onChunk), {signal})).id);
        }
        stopIfCancelled(signal);
        const relinked = (record) => (newIds.has(record.assetId) ? {...record, assetId: newIds.get(record.assetId)} : record);
        return await library.create({...archive, entries: archive.entries.map(({collection, record}) => ({collection, record: relinked(record)}))});
    } catch (error) {
        await assets.evict([...newIds.values()].filter((id) => !alreadyHere.has(id)));
        throw asRefusal(error);
    } finally {
        await files.remove(scratchPath);
    }
}
