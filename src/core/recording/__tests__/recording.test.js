import {runInNewContext} from 'node:vm';
import {createMemoryFiles} from '../../../../test/support/memoryFiles.js';
import {answerScript, bytesCarriedBy} from '../answers.js';
import {createEncoding} from '../createEncoding.js';
import {startRecording} from '../startRecording.js';
import {createTakeStore} from '../takeStore.js';

const full = () => Promise.reject(new Error('ENOSPC'));
let files;
let takes;
beforeEach(() => {
    files = createMemoryFiles();
    takes = createTakeStore(files, 'ann');
});

async function record(feed) {
    let time = 0;
    const onEnd = jest.fn();
    const recording = await startRecording({takes, fields: {name: 'video.mp4'}, watch: () => ({changes: () => ({}), stop() {}}), feed, now: () => time, onEnd});
    async function pass(seconds) {
        for (const end = time + seconds * 1000; time < end; recording.tick()) {
            time += 20;
        }
        await new Promise(setImmediate);
    }
    return {recording, onEnd, pass};
}

describe('a recording', () => {
    test('ends by itself at three minutes', async () => {
        const {recording, onEnd, pass} = await record();
        await pass(179);
        expect(onEnd).not.toHaveBeenCalled();
        await pass(5);
        expect(onEnd).toHaveBeenCalledWith();
        expect(await recording.stop()).toMatchObject({frames: 5400, parts: 90});
    });

    test('is found, but for its last moments, after the app was killed', async () => {
        await (await record()).pass(9);
        expect(await takes.find()).toMatchObject({frames: 240});
    });

    test('keeps what was stored when the disk fills', async () => {
        const {recording, onEnd, pass} = await record();
        await pass(5);
        const {writeBytes} = files;
        // A phone empties a file before it finds that there is no room.
        files.writeBytes = (path, bytes) => (path.includes('take.json') ? writeBytes(path, []).then(full) : writeBytes(path, bytes));
        await pass(2);
        expect(onEnd).toHaveBeenCalledWith(expect.objectContaining({code: 'storage_full'}));
        expect(await recording.stop()).toMatchObject({frames: 120, parts: 2});
        expect(await takes.find()).toMatchObject({frames: 120, parts: 2});
    });

    test('leaves no file when the camera can’t start', async () => {
        const feed = {record: (path) => files.writeBytes(path, new Uint8Array(1)).then(full)};
        await expect(record(feed)).rejects.toMatchObject({code: 'camera_failed'});
        expect(await files.list('ann')).toEqual([]);
    });
});

describe('an encoding', () => {
    const encode = () => createEncoding({take: {name: 'video.mp4', frames: 30}, takes, files});

    test('writes each piece at its place', async () => {
        const {calls, result} = encode();
        await calls.write({offset: 0, data: btoa('....mdat')});
        await calls.write({offset: 0, data: btoa('size')});
        calls.finish({});
        expect(new TextDecoder().decode(await files.readBytes((await result).path))).toBe('sizemdat');
    });

    test.each([
        ['cancelled', ({cancel}) => cancel()],
        ['no_encoder', ({calls}) => calls.begin({canEncode: false})],
        ['encoding_failed', ({calls}) => calls.fail({cause: 'Killed'})],
    ])('leaves no file when it ends as %s, though the page goes on writing', async (code, end) => {
        const encoding = encode();
        encoding.calls.write({offset: 0, data: btoa('early')});
        end(encoding);
        await expect(encoding.result).rejects.toMatchObject({code});
        await encoding.calls.write({offset: 5, data: btoa('late')});
        expect(await files.list('ann')).toEqual([]);
    });
});

test('bytes reach the encoder page whole, also those that are written as slashes', () => {
    for (const bytes of [[], [7], [255, 255, 255]].map((numbers) => Uint8Array.from(numbers))) {
        expect(runInNewContext(answerScript(4, {value: bytes}), {answer: ({id}, carrier) => [id, bytesCarriedBy(carrier)]})).toEqual([4, bytes]);
    }
});
