import {createHash, randomUUID} from 'node:crypto';
import {crc32} from 'node:zlib';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {sceneWith} from '../../../../test/physics/games.js';
import {makeGlb, makeJpeg} from '../../../../test/support/fixtures.js';
import {numberedId} from '../../../../test/support/ids.js';
import {withDocument} from '../../../../test/support/mediaFixtures.js';
import {createRandom} from '../../../../test/support/random.js';
import {startSyncDevice} from '../../../../test/support/syncDevice.js';
import {MB} from '../../limits.js';
import {newObject} from '../../scene/index.js';
import {byId} from '../../sync/changes.js';
import {TEMPLATES, templateEntries} from '../../templates/index.js';
import {importArchive} from '../archive/importArchive.js';
import {writeArchive} from '../archive/writeArchive.js';

const devices = [];
let ann;
let ben;
let entries;
let archive;
let originals;

async function offlineDevice() {
    const device = await startSyncDevice({id: randomUUID()});
    device.setOnline(false);
    devices.push(device);
    return device;
}

async function pack(device, content) {
    await writeArchive({...content, to: 'out'}, device);
    return device.files.readBytes('out');
}

function unpack(bytes, {size = bytes.length, ...options} = {}) {
    return importArchive({size, copyTo: (path) => ben.files.writeBytes(path, bytes)}, {...ben, scratchPath: 'in'}, options);
}

/** The archive zipped again by another program, after `change(files, manifest)`. */
function rezipped(change) {
    const files = unzipSync(archive);
    const manifest = JSON.parse(strFromU8(files['scene.json']));
    delete files['scene.json'];
    change(files, manifest);
    return zipSync({'scene.json': strToU8(JSON.stringify(manifest)), ...files});
}

/** The archive with a number changed in the listing of the file at `index`. */
function relisted(index, field, value, bytes = archive) {
    const copy = Buffer.from(bytes);
    let at = copy.readUInt32LE(copy.length - 6);
    Array.from({length: index}, () => (at = copy.indexOf('PK\x01\x02', at + 1)));
    copy.writeUInt32LE(value, at + field);
    return copy;
}

const modelOf = (assetId, index) => newObject({id: numberedId(1 + index), kind: 'model', name: 'Stuhl 椅子 🪑', assetId, futureField: {kept: [1, null]}});

beforeAll(async () => {
    ann = await offlineDevice();
    originals = [await makeGlb(), await makeGlb({textured: true})].map((bytes) => new Uint8Array(bytes));
    const assets = await Promise.all(originals.map((bytes) => ann.assets.importBytes(bytes)));
    const more = [{collection: 'anchors', record: {id: numberedId(9), room: 'Hall'}}];
    entries = sceneWith({objects: assets.map(({id}, index) => modelOf(id, index)), more}).entries();
    archive = await pack(ann, {entries, thumbnail: new Uint8Array(await makeJpeg())});
});
beforeEach(async () => (ben = await offlineDevice()));
afterAll(() => devices.forEach((device) => device.stop()));

test('another account gets the same records, original files and picture, offline', async () => {
    const id = await unpack(archive);
    const paths = await Promise.all(entries.flatMap(({record}) => (record.assetId ? ben.assets.originalPath(record.assetId) : [])));

    expect(byId(await ben.store.entries(id))).toEqual(byId(entries));
    expect(await Promise.all(paths.map((path) => ben.files.readBytes(path)))).toEqual(originals);
    expect(await ben.files.readBytes((await ben.library.summary(id)).thumbnail)).toEqual(unzipSync(archive)['thumbnail.jpg']);
});

test.each(TEMPLATES)('$title round-trips exactly', async (template) => {
    const made = templateEntries(template, {newId: randomUUID, assetIds: {}});
    expect(byId(await ben.store.entries(await unpack(await pack(ann, {entries: made}))))).toEqual(byId(made));
});

test('a file of several megabytes, full of ZIP’s own markers, arrives whole, with the checksum that other tools expect', async () => {
    const markers = new Uint32Array(MB / 2).map((_, index) => [0x08074b50, 0x04034b50, 0x02014b50, 0x06054b50][index % 4]);
    const {id} = await ann.assets.importBytes(await withDocument(await makeGlb(), (_document, {accessor}) => accessor('SCALAR', markers)));
    const packed = Buffer.from(await pack(ann, {entries: sceneWith({objects: [modelOf(id, 0)]}).entries()}));
    await unpack(packed);
    expect(packed.readUInt32LE(packed.lastIndexOf('PK\x01\x02') + 16)).toBe(crc32(await ann.files.readBytes(await ann.assets.originalPath(id))));
    expect(await ben.assets.list()).toMatchObject([{id}]);
    expect(await ben.assets.totalBytes([id])).toBeGreaterThan(2 * MB);
});

test('unzipped, saved by a text editor and zipped again in a folder, it gives the same scene', async () => {
    const files = unzipSync(archive);
    files['scene.json'] = strToU8(`\uFEFF${JSON.stringify(JSON.parse(strFromU8(files['scene.json'])), null, 2).replace(/\n/g, '\r\n')}`);
    const inFolder = Object.entries(files).map(([name, bytes]) => [`Szene ä/${name}`.replace(/\//g, '\\'), bytes]);
    const id = await unpack(zipSync({'__MACOSX/._scene.json': strToU8('x'), ...Object.fromEntries(inFolder)}));
    expect(byId(await ben.store.entries(id))).toEqual(byId(entries));
});

function replaceAsset(files, {assets: [, second]}, bytes) {
    files[second.path] = new Uint8Array(bytes);
    second.sha256 = createHash('sha256').update(bytes).digest('hex');
}

test('an object follows a file whose bytes give another id, as a remixed one’s do', async () => {
    const other = await makeGlb({size: 3});
    const imported = await ben.store.entries(await unpack(rezipped((files, manifest) => replaceAsset(files, manifest, other))));
    const path = await ben.assets.originalPath(byId(imported).get(numberedId(2)).record.assetId);
    expect(await ben.files.readBytes(path)).toEqual(new Uint8Array(other));
});

async function expectNothingKept() {
    expect([await ben.library.list(), await ben.assets.list(), ben.files.paths()]).toEqual([[], [], []]);
}

test.each([
    ['an empty file', () => new Uint8Array(), 'isn’t a Scenelark archive'],
    ['a model', () => originals[0], 'isn’t a Scenelark archive'],
    ['another ZIP', () => zipSync({'notes.txt': strToU8('hello')}), 'isn’t a Scenelark archive'],
    ['another program’s scene.json', () => zipSync({'scene.json': strToU8('null')}), 'isn’t a Scenelark archive'],
    ['half an archive', () => archive.slice(0, archive.length / 2), 'damaged or cut off'],
    ['a wrong checksum', () => relisted(0, 16, 1), 'damaged or cut off'],
    ['a password', () => relisted(0, 8, 1), 'password'],
    ['broken JSON', () => rezipped((files) => (files['scene.json'] = strToU8('{"scene'))), 'scene.json can’t be read'],
    ['a newer archive', () => rezipped((_, manifest) => (manifest.scenelark = 2)), 'newer Scenelark'],
    ['a newer scene', () => rezipped((_, {scene}) => (scene.format = 2)), 'newer Scenelark'],
    ['no title', () => rezipped((_, {scene}) => delete scene.title), 'scene.title'],
    ['an invalid object', () => rezipped((_, {scene}) => (scene.objects[1].scale = [0, 0, 0])), 'Scale must be'],
    [
        '301 objects',
        () => rezipped((_, {scene}) => (scene.objects = Array.from({length: 301}, () => ({...scene.objects[0], id: randomUUID()})))),
        '300 objects',
    ],
    ['a missing asset', () => rezipped((files, {assets}) => delete files[assets[1].path]), 'is missing'],
    ['an altered asset', () => rezipped((files, {assets}) => (files[assets[1].path][900] ^= 1)), 'files is damaged'],
    ['a program as an asset', () => rezipped((files, manifest) => replaceAsset(files, manifest, strToU8('#!/bin/sh'))), 'another type'],
    ['a path that climbs', () => rezipped((files) => (files['assets/../../device.db'] = strToU8('x'))), 'outside its own folder'],
    ['a path from the root', () => rezipped((_, {assets}) => (assets[0].path = '/device.db')), 'outside its own folder'],
    ['a huge scene', () => relisted(0, 24, 900 * MB), 'its scene is 900 MB'],
    ['huge files', () => relisted(2, 24, 600 * MB), 'its files are 600 MB'],
    ['a file that swells past its listed size', () => relisted(0, 24, 100, zipSync({'scene.json': new Uint8Array(MB)})), 'damaged'],
])('%s is refused with the reason, and nothing is kept', async (_name, make, reason) => {
    await expect(unpack(make())).rejects.toMatchObject({message: 'This file can’t be imported', reason: expect.stringContaining(reason)});
    await expectNothingKept();
});

test('an oversized archive is refused before it is copied', async () => {
    await expect(unpack(null, {size: 2000 * MB})).rejects.toMatchObject({reason: 'It is 2 GB, and the limit is 550 MB.'});
});

test('with any byte changed, it is either refused or exact', async () => {
    const random = createRandom(3);
    for (let round = 0; round < 150; round++) {
        const bytes = archive.slice();
        bytes[round % 2 ? random.int(0, bytes.length - 1) : bytes.length - random.int(1, 340)] ^= 1 << random.int(0, 7);
        const outcome = await unpack(bytes).then(
            async (id) => byId(await ben.store.entries(id)),
            (error) => error.code ?? error,
        );
        expect([byId(entries), 'bad_archive']).toContainEqual(outcome);
    }
});

test('a cancelled import keeps nothing', async () => {
    const stop = new AbortController();
    await expect(unpack(archive, {signal: stop.signal, onProgress: (done) => done === 1 && stop.abort()})).rejects.toMatchObject({code: 'cancelled'});
    await expectNothingKept();
});

test('an export names the object whose original isn’t on the device', async () => {
    await expect(pack(ben, {entries})).rejects.toMatchObject({message: '“Stuhl 椅子 🪑” can’t be exported', reason: expect.stringContaining('Connect')});
});
