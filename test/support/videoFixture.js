import {AudioSample, AudioSampleSource, BufferTarget, EncodedPacket, EncodedVideoPacketSource, MovOutputFormat, Mp4OutputFormat, Output} from 'mediabunny';
import {QUADRANTS} from './fixtures.js';

export const VIDEO_LOCATION = '+51.5000-000.1167/';

const BLOCK = 16;
const FRAMES_A_SECOND = 10;
const SAMPLE_RATE = 44100;
const BASELINE = [66, 0xc0, 40];

// H.264 lets a block hold plain samples, so a real video can be written here without an encoder.
const golomb = (value) => '0'.repeat((value + 1).toString(2).length - 1) + (value + 1).toString(2);
const bytesOf = (...bits) =>
    Buffer.from(
        bits
            .join('')
            .match(/.{1,8}/g)
            .map((byte) => parseInt(byte.padEnd(8, '0'), 2)),
    );
const PLAIN_BLOCK = golomb(25);

function withLength(bytes, lengthBytes) {
    const length = Buffer.alloc(lengthBytes);
    length.writeUIntBE(bytes.length, 0, lengthBytes);
    return Buffer.concat([length, bytes]);
}

function decoderSetup(columns, rows) {
    const sequence = bytesOf(...[0, 0, 2, 0].map(golomb), '0', golomb(columns - 1), golomb(rows - 1), '11001');
    const picture = bytesOf('01101000', '11', '00', '111', '000', '111', '000', '1');
    return Buffer.concat([
        Buffer.from([1, ...BASELINE, 0xff, 0xe1]),
        withLength(Buffer.concat([Buffer.from([0x67, ...BASELINE]), sequence]), 2),
        Buffer.from([1]),
        withLength(picture, 2),
    ]);
}

function samplesOf([r, g, b]) {
    const levels = [16 + 0.257 * r + 0.504 * g + 0.098 * b, 128 - 0.148 * r - 0.291 * g + 0.439 * b, 128 + 0.439 * r - 0.368 * g - 0.071 * b];
    return Buffer.concat(levels.map((level, plane) => Buffer.alloc(plane === 0 ? 256 : 64, Math.round(level))));
}

function frameOf(index, columns, rows, colors) {
    const quarters = colors.map(samplesOf);
    const header = bytesOf('01100101', ...[0, 7, 0].map(golomb), '0000', golomb(index % 2), '00', golomb(0), PLAIN_BLOCK);
    const blocks = Array.from({length: columns * rows}, (_, block) => [
        block === 0 ? header : bytesOf(PLAIN_BLOCK),
        quarters[(block < (columns * rows) / 2 ? 0 : 2) + (block % columns < columns / 2 ? 0 : 1)],
    ]);
    return withLength(Buffer.concat([...blocks.flat(), bytesOf('1')]), 4);
}

function toneOf(hertz, seconds) {
    const data = Float32Array.from({length: seconds * SAMPLE_RATE}, (_, at) => 0.5 * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE));
    return new AudioSample({data, format: 'f32', numberOfChannels: 1, sampleRate: SAMPLE_RATE, timestamp: 0});
}

/**
 * An H.264 video as a phone saves one: its index last, and tagged with a location. Its stored quarters have these
 * `colors`, and its sides are multiples of 32. Each frame takes 1.5 bytes a pixel. A `tone`, in hertz, gives it plain PCM sound.
 */
export async function makeVideo({width = 96, height = 64, frames = 10, rotation = 0, colors = QUADRANTS, quickTime = false, tone} = {}) {
    const [columns, rows] = [width / BLOCK, height / BLOCK];
    const output = new Output({format: new (quickTime ? MovOutputFormat : Mp4OutputFormat)({fastStart: false}), target: new BufferTarget()});
    const source = new EncodedVideoPacketSource('avc');
    const decoderConfig = {codec: 'avc1.42c028', codedWidth: width, codedHeight: height, description: new Uint8Array(decoderSetup(columns, rows))};
    const pictures = [0, 1].map((index) => new Uint8Array(frameOf(index, columns, rows, colors)));
    output.addVideoTrack(source, {rotation});
    const sound = new AudioSampleSource({codec: 'pcm-s16'});
    if (tone) {
        output.addAudioTrack(sound);
    }
    output.setMetadataTags({raw: {'©xyz': VIDEO_LOCATION}});
    await output.start();
    for (let index = 0; index < frames; index++) {
        await source.add(new EncodedPacket(pictures[index % 2], 'key', index / FRAMES_A_SECOND, 1 / FRAMES_A_SECOND), {decoderConfig});
    }
    if (tone) {
        const sample = toneOf(tone, frames / FRAMES_A_SECOND);
        await sound.add(sample).finally(() => sample.close());
    }
    await output.finalize();
    return Buffer.from(output.target.buffer);
}
