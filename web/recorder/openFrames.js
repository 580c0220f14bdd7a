import {CanvasSink} from 'mediabunny';
import {openTrack} from './openTrack';

/** A video file's pictures. `at(seconds)` gives a canvas of `size`, covered with the upright frame of that time. */
export async function openFrames(file, size) {
    const track = await openTrack(file, async (input) => {
        const sink = new CanvasSink(await input.getPrimaryVideoTrack(), {...size, fit: 'cover', poolSize: 3});
        return (time) => sink.canvases(time);
    });
    const at = (seconds) => track.moveTo(track.start + seconds).then(() => track.present.canvas);
    // A file that can't be decoded must fail here, and not halfway through the video.
    await at(0);
    return {at, seconds: track.end - track.start, close: track.close};
}
