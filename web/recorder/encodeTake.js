import {fromByteArray} from 'base64-js';
import {CanvasSource, Mp4OutputFormat, Output, Quality, StreamTarget, canEncodeVideo} from 'mediabunny';
import {MB} from 'core/limits';
import {BIT_RATE, FRAME_RATE, logPartName} from 'core/recording/format';
import {call, openPart} from './app';
import {createPainter} from './createPainter';
import {addSoundtrack} from './soundtrack';
import {createVideoClocks} from './videoClocks';

const CODEC = 'avc';
const QUALITY = new Quality({bitrate: BIT_RATE});
const REPORT_EVERY_MS = 100;

// Some web views throw instead of saying no.
export const canEncode = () => canEncodeVideo(CODEC, {width: 1280, height: 720, quality: QUALITY}).catch(() => false);

// The muxer goes back to fill in sizes, so each piece has its place.
const fileTarget = () =>
    new StreamTarget(new WritableStream({write: ({position, data}) => call('write', {offset: position, data: fromByteArray(data)})}), {
        chunked: true,
        chunkSize: MB,
    });

/** Paints each frame of a take on `canvas` and streams the MP4 to the app. Only one part of the log is held at a time. */
export async function encodeTake(take, canvas) {
    const clocks = createVideoClocks();
    const painter = await createPainter(take, canvas, clocks);
    const output = new Output({format: new Mp4OutputFormat({fastStart: 'reserve'}), target: fileTarget()});
    const source = new CanvasSource(canvas, {codec: CODEC, quality: QUALITY});
    output.addVideoTrack(source, {frameRate: FRAME_RATE, maximumPacketCount: take.frames});
    const soundtrack = take.hasSound ? await addSoundtrack(output, {take, stage: painter.stage, clocks}) : null;
    await output.start();

    let frame = 0;
    let reportedAt = 0;
    for (let index = 0; index < take.parts; index++) {
        const part = await openPart(logPartName(index));
        const {until, moments} = JSON.parse(new TextDecoder().decode(await part.read()));
        const byFrame = new Map(moments.map((moment) => [moment.frame, moment]));
        for (; frame < until; frame++) {
            const [seconds, moment] = [frame / FRAME_RATE, byFrame.get(frame)];
            clocks.hear(seconds, moment?.videos);
            await painter.paint(seconds, moment);
            await source.add(seconds, 1 / FRAME_RATE);
            await soundtrack?.add(seconds);
            if (performance.now() - reportedAt > REPORT_EVERY_MS) {
                await call('progress', {frames: frame + 1});
                reportedAt = performance.now();
            }
        }
    }
    await output.finalize();
    return {lostFootage: painter.lostFootage, lostSound: take.hasSound && !soundtrack?.isWhole()};
}
