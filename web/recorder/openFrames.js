import {CanvasSink, CustomSource, Input, MP4, QTFF} from 'mediabunny';

// A player's reported time wavers, and only a real jump is worth decoding afresh from a key frame.
const JUMP_SECONDS = {back: 0.3, ahead: 2};

/** Reads a video file by byte range. `at(seconds)` gives a canvas of `size`, covered with the upright frame of that time. */
export async function openFrames(file, size) {
    const input = new Input({formats: [MP4, QTFF], source: new CustomSource({getSize: () => file.size, read: file.read, prefetchProfile: 'fileSystem'})});
    const track = await input.getPrimaryVideoTrack();
    const start = Math.max(0, await track.getFirstTimestamp());
    const sink = new CanvasSink(track, {...size, fit: 'cover', poolSize: 3});
    let frames;
    let shown;
    let next;

    async function step() {
        shown = next ?? shown;
        next = (await frames.next()).value;
    }

    async function seek(time) {
        await frames?.return();
        frames = sink.canvases(time);
        await step();
        await step();
    }

    await seek(start);
    if (!shown) {
        throw new Error('The video has no frames');
    }
    return {
        seconds: (await track.computeDuration()) - start,
        async at(seconds) {
            const time = start + seconds;
            if (time < shown.timestamp - JUMP_SECONDS.back || time > next?.timestamp + JUMP_SECONDS.ahead) {
                await seek(time);
            }
            while (next?.timestamp <= time) {
                await step();
            }
            return shown.canvas;
        },
        close: () => frames.return().then(() => input.dispose()),
    };
}
