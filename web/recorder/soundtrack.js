import {AudioSample, AudioSampleSource, Quality, getFirstEncodableAudioCodec} from 'mediabunny';
import {MathUtils} from 'three';
import {FRAME_RATE} from 'core/recording/format';
import {openAsset} from './app';
import {SAMPLE_RATE, openSound} from './openSound';

const STEREO = {numberOfChannels: 2, sampleRate: SAMPLE_RATE};
const QUALITY = new Quality({bitrate: 128e3});
// A packet of either codec lasts about 20 ms, and an encoder adds a few at the ends.
const PACKETS = {aFrame: 2, spare: 16};

export const soundCodec = () => getFirstEncodableAudioCodec(['aac', 'opus'], {...STEREO, quality: QUALITY}).catch(() => null);

/**
 * Gives an MP4 the sound of the scene's videos, or resolves with null on a device that can't encode any.
 * `add` takes each frame's time in turn.
 */
export async function addSoundtrack(output, {take, stage, clocks}) {
    const codec = await soundCodec();
    if (!codec) {
        return null;
    }
    const source = new AudioSampleSource({codec, quality: QUALITY});
    const sounds = new Map();
    const undecodable = new Set();
    output.addAudioTrack(source, {maximumPacketCount: PACKETS.aFrame * take.frames + PACKETS.spare});

    async function mixIn(mix, {id, assetId}, seconds) {
        sounds.set(id, sounds.get(id) ?? (await openSound(await openAsset(assetId))));
        await sounds.get(id).mixInto(mix, seconds);
    }

    async function add(now) {
        const mix = new Float32Array((STEREO.numberOfChannels * SAMPLE_RATE) / FRAME_RATE);
        for (const [id, clock] of clocks.byId) {
            if (clock.isHeard(now) && stage.isShown(id) && !undecodable.has(id)) {
                await mixIn(mix, stage.scene.get(id), clock.timeAt(now)).catch(() => undecodable.add(id));
            } else {
                await sounds.get(id)?.close();
                sounds.delete(id);
            }
        }
        const sample = new AudioSample({...STEREO, format: 'f32', timestamp: now, data: mix.map((level) => MathUtils.clamp(level, -1, 1))});
        await source.add(sample).finally(() => sample.close());
    }

    return {add, isWhole: () => undecodable.size === 0};
}
