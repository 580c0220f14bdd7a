import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {stopIfCancelled} from '../../cancel.js';
import {MB} from '../../limits.js';
import {assetIdsOf, entriesToWire} from '../../scene/index.js';
import {explainMissingFile} from '../missingFile.js';
import {ARCHIVE_FORMAT, MANIFEST, THUMBNAIL} from './format.js';

const CHUNK_BYTES = MB;

async function gatherOriginals(entries, {assets, files}, signal) {
    const originals = [];
    for (const id of assetIdsOf(entries)) {
        const {record: user} = entries.find(({record}) => record.assetId === id);
        const source = await assets.originalPath(id, {signal}).catch((error) => Promise.reject(explainMissingFile(error, user)));
        originals.push({id, source, path: `assets/${id}.${source.split('.').pop()}`, size: await files.size(source), sha256: await files.sha256(source)});
    }
    return originals;
}

/** Writes a scene and its assets' original files to the path `to`, a megabyte at a time. `onProgress` is awaited. */
export async function writeArchive({entries, thumbnail, to}, {assets, files}, {onProgress, signal} = {}) {
    const originals = await gatherOriginals(entries, {assets, files}, signal);
    const total = originals.reduce((sum, {size}) => sum + size, 0);
    const zipped = [];
    const zip = new Zip((_error, chunk) => zipped.push(chunk));
    let written = 0;

    function begin(file) {
        zip.add(file);
        return file;
    }
    async function flush() {
        for (const chunk of zipped.splice(0)) {
            await files.writeBytes(to, chunk, written > 0 ? {offset: written} : {});
            written += chunk.length;
        }
    }

    const listed = originals.map(({id, path, sha256}) => ({id, path, sha256}));
    const manifest = {scenelark: ARCHIVE_FORMAT, scene: entriesToWire(entries), assets: listed};
    begin(new ZipDeflate(MANIFEST, {level: 1})).push(new TextEncoder().encode(JSON.stringify(manifest)), true);
    if (thumbnail) {
        begin(new ZipPassThrough(THUMBNAIL)).push(thumbnail, true);
    }
    for (const {path, source, size} of originals) {
        const file = begin(new ZipPassThrough(path));
        for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
            stopIfCancelled(signal);
            file.push(await files.readBytes(source, {offset, length: CHUNK_BYTES}), offset + CHUNK_BYTES >= size);
            await flush();
            await onProgress?.(Math.min(1, written / total));
        }
    }
    zip.end();
    await flush();
}
