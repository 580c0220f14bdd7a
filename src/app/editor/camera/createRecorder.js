import {format} from 'date-fns/format';
import {videoSizeFor} from 'core/recording/format';
import {startRecording} from 'core/recording/startRecording';
import {logTurntable} from 'stage/recording/turntable';
import {watchStage} from 'stage/recording/watchStage';
import {cameraViewOf} from 'app/camera';

/** Records an editor's stage. The editor's store has the `recording` while it runs, and then its `take` until that is discarded. */
export function createRecorder({editor, takes, schemeOf, onError}) {
    const {stage, store} = editor;
    const cameraView = cameraViewOf(stage);
    let queue = Promise.resolve();

    // One step at a time, so that a second tap or a sudden exit can't overtake a start.
    const inTurn = (step) => (argument) => (queue = queue.then(() => step(argument)).catch(onError));
    const isFree = () => !store.getState().recording && !store.getState().take;
    const newFields = () => ({name: `Scenelark-${format(new Date(), 'yyyy-MM-dd-HHmmss')}.mp4`, scheme: schemeOf(), ...videoSizeFor(stage.view.size)});

    function setRecording(recording) {
        store.setState({recording});
        cameraView.setState({isRecording: Boolean(recording)});
    }

    // A tool that covers the scene isn't interrupted: the video follows when it closes.
    function review(take) {
        store.setState({take});
        if (take && !editor.toolbox.modes.get(store.getState().mode?.key)?.coversScene) {
            editor.enterMode('video');
        }
    }

    function end(error) {
        recorder.stop();
        return error && onError(error);
    }

    const recorder = {
        takes,
        start: inTurn(async ({andPlay} = {}) => {
            if (isFree()) {
                const {isShown, feed} = cameraView.getState();
                const fields = newFields();
                const watch = () => watchStage(stage, {size: fields, overFeed: isShown, playOf: () => store.getState().play});
                setRecording(await startRecording({takes, fields, watch, feed: isShown ? feed.current : null, now: () => performance.now(), onEnd: end}));
                editor.closePanel();
                if (andPlay) {
                    editor.enterMode('play');
                }
            }
        }),
        stop: inTurn(async () => {
            const {recording} = store.getState();
            if (recording) {
                review(await recording.stop().finally(() => setRecording(null)));
            }
        }),
        turntable: inTurn(async () => {
            if (isFree()) {
                const fields = newFields();
                await takes.discard();
                review(await logTurntable(stage, takes.begin({...fields, hasFootage: false}, onError), fields));
            }
        }),
        /** Takes up what was recorded before the app or the editor last closed. */
        resume: inTurn(async () => {
            const take = await takes.find();
            review(take && {...take, isLeftOver: true});
        }),
        discard: inTurn(async () => {
            store.setState({take: null, mode: null});
            await takes.discard();
        }),
    };
    return recorder;
}
