import {planeSize} from 'core/media/sizes';
import {disposeTree} from '../dispose';
import {createAssetView} from './assetView';
import {livePanelsOf} from './livePanels';
import {createPlane, planePlaceholderBox} from './plane';
import {problemsOf} from './problems';
import {asPicture} from './textures';

const PANEL_POINTS = 480;
const NO_POSTER = '#2A323C';

export const VIDEO = {
    name: 'video',
    async load(loader, assetId) {
        const video = await loader.video(assetId);
        return {...video, poster: video.poster && asPicture(video.poster), dispose: () => video.poster?.dispose()};
    },
};

function show(video, {id, stage}) {
    const plane = createPlane(video, video.poster ? {map: video.poster} : {color: NO_POSTER});
    const [width, height] = planeSize(video).map((side) => Math.max(1, Math.round(side * PANEL_POINTS)));
    const panel = livePanelsOf(stage).add({id, plane: plane.object3d, content: 'video', width, height});
    const state = {loop: true, sound: false, paused: false, failed: false};
    let seconds = 0;

    function change(fields) {
        const {loop, sound, paused, failed} = Object.assign(state, fields);
        panel.set(failed ? null : {uri: video.uri, loop, muted: !sound, paused, ...callbacks}, {isHeard: sound && !paused});
        problemsOf(stage).set(id, failed && {message: "Can't play on this device", retry: restart});
    }

    function restart() {
        seconds = 0;
        panel.remount();
        change({paused: false, failed: false});
    }

    const callbacks = {startAt: () => seconds, onTime: (time) => (seconds = time), onError: () => change({failed: true})};

    return {
        ...plane,
        uri: video.uri,
        hasSound: video.hasSound,
        /** How far the video has played, and whether it is moving and sounding now. */
        playback() {
            const isRunning = panel.isLive() && !state.paused;
            return {seconds, isRunning, isHeard: isRunning && state.sound && video.hasSound !== false};
        },
        isPaused: () => state.paused,
        setPaused: (paused) => change({paused}),
        restart,
        update: ({videoProps: {loop = true, sound = false} = {}}) => change({loop, sound}),
        dispose() {
            panel.remove();
            disposeTree(plane.object3d);
        },
    };
}

export const createVideoView = (context) =>
    createAssetView(context, {format: VIDEO, show: (video) => show(video, context), placeholderBox: planePlaceholderBox});
