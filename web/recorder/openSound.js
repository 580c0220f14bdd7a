import {AudioSampleSink} from 'mediabunny';
import {openTrack} from './openTrack';

export const SAMPLE_RATE = 48000;

// Surround sound has its speech in the third channel.
const CENTRE = {channel: 2, share: Math.SQRT1_2};

function stereoOf(sample) {
    const {timestamp, sampleRate, numberOfFrames, numberOfChannels} = sample;
    const channels = Array.from({length: Math.min(CENTRE.channel + 1, numberOfChannels)}, () => new Float32Array(numberOfFrames));
    channels.forEach((levels, planeIndex) => sample.copyTo(levels, {planeIndex, format: 'f32-planar'}));
    sample.close();
    const [left, right = left, centre] = channels;
    return {timestamp, sampleRate, sides: [left, right].map((side) => (centre ? side.map((level, at) => level + CENTRE.share * centre[at]) : side))};
}

async function decoderOf(input) {
    const sink = new AudioSampleSink(await input.getPrimaryAudioTrack());
    return async function* (time) {
        for await (const sample of sink.samples(time)) {
            yield stereoOf(sample);
        }
    };
}

function levelAt({present, next}, side, time) {
    const levels = present.sides[side];
    const place = (time - present.timestamp) * present.sampleRate;
    const before = Math.floor(place);
    const following = before <= levels.length && next ? next.sides[side][0] : 0;
    const [from = following, to = following] = [levels[before], levels[before + 1]];
    return before < 0 ? 0 : from + (to - from) * (place - before);
}

/** A video file's sound. `mixInto(mix, seconds)` adds it, from that time on, to interleaved stereo at SAMPLE_RATE. */
export async function openSound(file) {
    const track = await openTrack(file, decoderOf);

    async function mixInto(mix, seconds) {
        for (let at = 0; at < mix.length; at += 2) {
            const time = track.start + seconds + at / 2 / SAMPLE_RATE;
            if (at === 0 || track.next?.timestamp <= time) {
                await track.moveTo(time);
            }
            if (track.present) {
                mix[at] += levelAt(track, 0, time);
                mix[at + 1] += levelAt(track, 1, time);
            }
        }
    }

    return {mixInto, close: track.close};
}
