import {LIMITS} from 'core/limits';
import {barePathOf} from '../files/devicePaths';

/** The CameraFeed port's `record`, on a video output that is part of a running session. */
export async function recordFootage(output, path, onEnd) {
    // iOS would choose HEVC, which a web view may not decode.
    await output.setOutputSettings({codec: 'h264'});
    // A recorder serves once. Its own limit is only a backstop, a little after the app's.
    const recorder = await output.createRecorder({filePath: barePathOf(path), maxDuration: LIMITS.recordingSeconds + 1});
    let close;
    const closed = new Promise((resolve) => (close = () => resolve()));
    await recorder.startRecording(close, close);
    closed.then(onEnd);
    return {
        // stopRecording resolves before the file is closed, and on Android rejects if the recording has ended by itself.
        stop: () =>
            recorder.stopRecording().then(
                () => closed,
                () => closed,
            ),
    };
}
