import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {pathToFileURL} from 'node:url';
import {Paths} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import {createDeviceFiles} from '../deviceFiles';
import {createDeviceTransfers} from '../deviceTransfers';

jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('react-native-blob-util', () => ({fs: {hash: jest.fn()}, fetch: jest.fn(), config: jest.fn(), wrap: (path) => `wrapped:${path}`}));

const ADDRESS = 'https://scenelark.test/assets';
const files = createDeviceFiles();
const transfers = createDeviceTransfers(files);
const bytesOf = (text) => new TextEncoder().encode(text);
const textAt = async (...where) => new TextDecoder().decode(await files.readBytes(...where));
let home;

beforeEach(() => {
    home = mkdtempSync(`${tmpdir()}/app folder `);
    Object.assign(Paths, {document: pathToFileURL(home).href, availableDiskSpace: 2 ** 30});
    jest.clearAllMocks();
});
afterEach(() => rmSync(home, {recursive: true}));

// Like blob-util's: only this promise has progress and cancel, and it resolves whatever the status.
function taskThat(run) {
    let report, cancel;
    const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        setImmediate(() => run(report).then(({text, ...info}) => resolve({info: () => ({headers: {}, ...info}), text: () => text}), reject));
    });
    const listen = (_options, listener) => (report = listener);
    return Object.assign(task, {progress: listen, uploadProgress: listen, cancel});
}

function serve(text, info, midway = () => {}) {
    BlobUtil.config.mockImplementation(({path}) => ({
        fetch: () =>
            taskThat(async (report) => {
                writeFileSync(path, text);
                midway(report);
                return info;
            }),
    }));
}

test('files are written in place, read in part, moved and removed', async () => {
    await files.writeBytes('a/b/film', bytesOf('0123456789'));
    await files.writeBytes('a/b/film', bytesOf('xx'), {offset: 2});
    expect([await textAt('a/b/film'), await textAt('a/b/film', {offset: 7, length: 50})]).toEqual(['01xx456789', '789']);

    await files.writeBytes('a/b/film', bytesOf('new'));
    await files.move('a/b/film', 'c/film');
    expect([await files.list('c'), await files.size('c/film'), await files.size('a/b/film')]).toEqual([['film'], 3, 0]);

    await Promise.all(['c', 'never/there'].map(files.remove));
    expect([await files.exists('c/film'), await files.list('c')]).toEqual([false, []]);
});

test('hashing is given a bare path', async () => {
    await files.sha256('a/film');
    expect(BlobUtil.fs.hash).toHaveBeenCalledWith(`${home}/scenelark/a/film`, 'sha256');
});

test('an upload is an array with the fields first and a named, wrapped file', async () => {
    await files.writeBytes('film', bytesOf('bytes'));
    BlobUtil.fetch.mockImplementation(() => taskThat(async (report) => report(1, 4) ?? {status: 413, text: '{"error": {"code": "too_large"}}'}));
    const onProgress = jest.fn();
    expect(await transfers.upload({url: ADDRESS, file: 'film', fields: {sha256: 'abc'}, onProgress})).toEqual({
        status: 413,
        body: {error: {code: 'too_large'}},
    });
    expect(BlobUtil.fetch).toHaveBeenCalledWith('POST', ADDRESS, {}, [
        {name: 'sha256', data: 'abc'},
        expect.objectContaining({name: 'file', filename: 'file', data: `wrapped:${home}/scenelark/film`}),
    ]);
    expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a missing file is not uploaded as an empty one', async () => {
    await expect(transfers.upload({url: ADDRESS, file: 'gone', fields: {}})).rejects.toMatchObject({code: 'missing_file'});
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
});

test('only a whole 200 answer becomes the file', async () => {
    const download = (options) => transfers.download({url: ADDRESS, to: 'a/film', ...options});
    serve('kept', {status: 200, headers: {'Content-Type': 'video/mp4'}});
    expect(await download()).toEqual({status: 200, headers: {'content-type': 'video/mp4'}});

    serve('{"error": {}}', {status: 404});
    expect(await download()).toMatchObject({status: 404, body: {error: {}}});

    serve('half', {status: 200}, () => {
        throw new Error('Connection reset');
    });
    await expect(download()).rejects.toMatchObject({code: 'offline'});

    const controller = new AbortController();
    serve('half', {status: 200}, () => controller.abort());
    await expect(download({signal: controller.signal})).rejects.toMatchObject({code: 'cancelled'});

    serve('s', {status: 200}, (report) => report(1, 5000));
    await expect(download({maxBytes: 3})).rejects.toMatchObject({code: 'too_large'});

    serve('endless', new Promise(() => {}), (report) => report(0, -1));
    await expect(download({maxBytes: 3})).rejects.toMatchObject({code: 'too_large'});

    serve('all that the disk took', {status: 200}, (report) => report(5000, 5000));
    await expect(download()).rejects.toThrow();

    serve('too long, and no progress said so', {status: 200});
    await expect(download({maxBytes: 3})).rejects.toMatchObject({code: 'too_large'});

    serve('<h1>Sign in to the Wi-Fi</h1>', {status: 200, headers: {'Content-Type': 'text/html; charset=utf-8'}});
    await expect(download({refusePages: true})).rejects.toMatchObject({code: 'offline'});

    expect([await files.list('downloading'), await textAt('a/film')]).toEqual([[], 'kept']);
});

test('a download that fills the disk says so', async () => {
    serve('half', {status: 200}, () => {
        Paths.availableDiskSpace = 0;
        throw new Error('Download interrupted.');
    });
    await expect(transfers.download({url: ADDRESS, to: 'a/film'})).rejects.toMatchObject({code: 'diskFull'});
});

test('an upload that a Wi-Fi network’s sign-in page answers hasn’t arrived', async () => {
    await files.writeBytes('film', bytesOf('bytes'));
    BlobUtil.fetch.mockImplementation(() => taskThat(async () => ({status: 200, text: '<h1>Sign in to the Wi-Fi</h1>'})));
    await expect(transfers.upload({url: ADDRESS, file: 'film', fields: {}})).rejects.toMatchObject({code: 'offline'});
});

test('a download is given up for a minute of silence, not for being slow', async () => {
    jest.useFakeTimers();
    let report;
    const stalling = (listener) => new Promise(() => (report = listener));
    BlobUtil.config.mockImplementation(() => ({fetch: () => taskThat(stalling)}));
    const failed = jest.fn();
    transfers.download({url: ADDRESS, to: 'a/film'}).catch(failed);

    await jest.advanceTimersByTimeAsync(50000);
    report(1, 5000);
    await jest.advanceTimersByTimeAsync(50000);
    expect(failed).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(11000);
    expect(failed).toHaveBeenCalledWith(expect.objectContaining({code: 'offline'}));
    jest.useRealTimers();
});
