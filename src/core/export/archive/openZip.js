import {Inflate} from 'fflate';
import {KB, MB} from '../../limits.js';
import {viewOf} from '../../media/inspect/bytes.js';
import {crc32} from './crc32.js';
import {ARCHIVE_LIMITS, broken, notAnArchive, refused} from './format.js';

const SIGNATURES = {file: 0x04034b50, listing: 0x02014b50, end: 0x06054b50};
const SIZES = {file: 30, listing: 46, end: 22, comment: 0xffff};
const [STORED, DEFLATED] = [0, 8];
const ENCRYPTED = 1;

// Deflate can swell a thousandfold, so it is fed in small pieces.
const READ_BYTES = {[STORED]: MB, [DEFLATED]: 32 * KB};

async function readListing({size, read}) {
    const tailLength = Math.min(size, SIZES.end + SIZES.comment);
    const tail = viewOf(await read(size - tailLength, tailLength));
    let end = tailLength - SIZES.end;
    while (end >= 0 && tail.getUint32(end, true) !== SIGNATURES.end) {
        end--;
    }
    if (end < 0) {
        throw broken();
    }
    const [count, length, offset] = [tail.getUint16(end + 10, true), tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
    if (offset + length > size) {
        throw broken();
    }
    if (count > ARCHIVE_LIMITS.files || length > ARCHIVE_LIMITS.files * KB) {
        throw refused('It holds far more files than a scene can have.');
    }
    return {count, bytes: await read(offset, length)};
}

function listFiles({count, bytes}) {
    const view = viewOf(bytes);
    let at = 0;
    return Array.from({length: count}, () => {
        if (at + SIZES.listing > bytes.length || view.getUint32(at, true) !== SIGNATURES.listing) {
            throw broken();
        }
        const [flags, method, nameLength, extraLength, commentLength] = [8, 10, 28, 30, 32].map((field) => view.getUint16(at + field, true));
        const [crc, packedSize, size, offset] = [16, 20, 24, 42].map((field) => view.getUint32(at + field, true));
        const name = new TextDecoder().decode(bytes.subarray(at + SIZES.listing, at + SIZES.listing + nameLength));
        at += SIZES.listing + nameLength + extraLength + commentLength;
        // Some Windows tools write backslashes.
        return {name: name.replace(/\\/g, '/'), flags, method, crc, packedSize, size, offset};
    });
}

async function startOf(source, {flags, method, offset, packedSize}) {
    if (flags & ENCRYPTED || !READ_BYTES[method]) {
        throw refused('It was packed again with a password or an unusual compression. Use the archive as it was exported.');
    }
    const header = offset + SIZES.file <= source.size && viewOf(await source.read(offset, SIZES.file));
    const start = header && offset + SIZES.file + header.getUint16(26, true) + header.getUint16(28, true);
    if (!header || header.getUint32(0, true) !== SIGNATURES.file || start + packedSize > source.size) {
        throw broken();
    }
    return start;
}

async function unpack(source, file, write) {
    const start = await startOf(source, file);
    const chunks = [];
    const unpacker = file.method === DEFLATED ? new Inflate((chunk) => chunks.push(chunk)) : {push: (chunk) => chunks.push(chunk)};
    let unpacked = 0;
    for (let at = 0; at < file.packedSize; at += READ_BYTES[file.method]) {
        const packed = await source.read(start + at, Math.min(READ_BYTES[file.method], file.packedSize - at));
        try {
            unpacker.push(packed, at + packed.length === file.packedSize);
        } catch {
            throw broken();
        }
        for (const chunk of chunks.splice(0)) {
            if (unpacked + chunk.length > file.size) {
                throw broken();
            }
            await write(chunk, unpacked);
            unpacked += chunk.length;
        }
    }
    if (unpacked < file.size) {
        throw broken();
    }
}

async function readWhole(source, file) {
    const bytes = new Uint8Array(file.size);
    await unpack(source, file, (chunk, offset) => bytes.set(chunk, offset));
    if (crc32(bytes) !== file.crc) {
        throw broken();
    }
    return bytes;
}

/**
 * Opens a ZIP by the listing at its end. fflate's own readers need the whole file in memory, or else guess where each
 * entry ends. `unpack(file, write)` hands over a file in pieces and never more than its listed size; `read(file)` gives
 * a small one whole, with its checksum verified.
 * @param {import('../../media/sources.js').Source} source
 */
export async function openZip(source) {
    if (source.size < SIZES.end || viewOf(await source.read(0, 4)).getUint32(0, true) !== SIGNATURES.file) {
        throw notAnArchive();
    }
    return {files: listFiles(await readListing(source)), unpack: (file, write) => unpack(source, file, write), read: (file) => readWhole(source, file)};
}
