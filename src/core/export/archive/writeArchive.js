import {Zip, ZipDeflate} from 'fflate';
import {KB, MB} from '../../limits.js';
import {bytesSource, fileSource} from '../../media/sources.js';
import {assetIdsOf, entriesToWire} from '../../scene/index.js';
import {createFileWriter} from '../fileWriter.js';
import {explainMissingFile} from '../missingFile.js';
import {createReporter} from '../reporter.js';
import {crc32} from './crc32.js';
import {ARCHIVE_FORMAT, MANIFEST, THUMBNAIL} from './format.js';

// Cancel is heard between steps, and deflating is much the slower.
const STEP_BYTES = {stored: MB, deflated: 64 * KB};

/** fflate's ZipInputFile, for bytes that are stored as they are. */
function storedFile(filename) {
    const file = {filename, compression: 0, size: 0, crc: 0};
    function push(bytes, isLast) {
        Object.assign(file, {size: file.size + bytes.length, crc: crc32(bytes, file.crc)});
        file.ondata(null, bytes, isLast);
    }
    return Object.assign(file, {push});
}

async function gatherOriginals(entries, {assets, files}, signal) {
    const originals = [];
    for (const id of assetIdsOf(entries)) {
        const {record: user} = entries.find(({record}) => record.assetId === id);
        const held = await assets.originalPath(id, {signal}).catch((error) => Promise.reject(explainMissingFile(error, user)));
        originals.push({id, path: `assets/${id}.${held.split('.').pop()}`, source: await fileSource(files, held), sha256: await files.sha256(held)});
    }
    return originals;
}

/** Writes a scene and its assets' original files to the path `to`, in pieces. `options` are `{onProgress, signal}`. */
export async function writeArchive({entries, thumbnail, to}, {assets, files}, options) {
    const report = createReporter(options);
    const originals = await gatherOriginals(entries, {assets, files}, options?.signal);
    const listed = originals.map(({id, path, sha256}) => ({id, path, sha256}));
    const manifest = new TextEncoder().encode(JSON.stringify({scenelark: ARCHIVE_FORMAT, scene: entriesToWire(entries), assets: listed}));
    const total = originals.reduce((sum, {source}) => sum + source.size, manifest.length);
    const archive = createFileWriter(files, to);
    const zipped = [];
    const zip = new Zip((_error, chunk) => zipped.push(chunk));
    let done = 0;

    async function flush() {
        for (const chunk of zipped.splice(0)) {
            await archive.write(chunk);
        }
    }

    async function add(file, {size, read}, step = STEP_BYTES.stored) {
        zip.add(file);
        for (let offset = 0; offset < size; offset += step) {
            const bytes = await read(offset, step);
            file.push(bytes, offset + step >= size);
            await flush();
            await report((done += bytes.length) / total);
        }
    }

    await add(new ZipDeflate(MANIFEST, {level: 1}), bytesSource(manifest), STEP_BYTES.deflated);
    if (thumbnail?.length > 0) {
        await add(storedFile(THUMBNAIL), bytesSource(thumbnail));
    }
    for (const {path, source} of originals) {
        await add(storedFile(path), source);
    }
    zip.end();
    await flush();
    await archive.end();
}
