import {CustomSource, Input, MP4, QTFF} from 'mediabunny';

// Further ahead than this, it is quicker to start afresh from a key frame.
const JUMP_SECONDS = 2;

/**
 * Reads a video file by byte range. `decoderOf(input)` gives the function that decodes its pictures or sound from a time on.
 * After `moveTo(seconds)`, `present` is what was decoded for that time and `next` what follows. Both have a `timestamp`.
 */
export async function openTrack(file, decoderOf) {
    const input = new Input({formats: [MP4, QTFF], source: new CustomSource({getSize: () => file.size, read: file.read, prefetchProfile: 'fileSystem'})});
    const decodeFrom = await decoderOf(input);
    let decoded;
    let reached = Infinity;

    async function step() {
        track.present = track.next ?? track.present;
        track.next = (await decoded.next()).value;
    }

    const track = {
        /** The time of the file's first picture. */
        start: Math.max(0, await (await input.getPrimaryVideoTrack()).getFirstTimestamp()),
        end: await input.computeDuration(),
        async moveTo(time) {
            if (time < reached || time > track.next?.timestamp + JUMP_SECONDS) {
                await decoded?.return();
                decoded = decodeFrom(time);
                await step();
                await step();
            }
            reached = time;
            while (track.next?.timestamp <= time) {
                await step();
            }
        },
        async close() {
            await decoded?.return();
            input.dispose();
        },
    };
    return track;
}
