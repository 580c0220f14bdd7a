import isEqual from 'fast-deep-equal';
import {feedFov, fovOf, slopeOf} from 'core/camera/lens';
import {rollBy} from 'core/camera/pose';
import {trackSceneChanges} from 'core/recording/sceneChanges';
import {wordsOf} from 'core/recording/words';
import {deviceViewOf} from '../camera/deviceView';
import {mediaClockOf} from '../media/mediaClock';
import {drawnPoseOf, shotOf} from './shots';

/** The camera's file has the whole picture, and stays the way up that it began when the layout turns. */
function feedLens(stage, size) {
    const {screenAngle} = deviceViewOf(stage);
    const atFirst = screenAngle();
    return () => ({fov: feedFov(size), quaternion: stage.camera.quaternion.clone().multiply(rollBy(screenAngle() - atFirst))});
}

/** The video's shorter side takes in what the screen's does. */
function screenLens({camera}, {width, height}) {
    return () => ({fov: fovOf((slopeOf(camera.fov) * Math.min(1, camera.aspect)) / Math.min(1, width / height)), quaternion: camera.quaternion});
}

/**
 * Each call of `changes()` gives what the stage shows differently since the last, as a moment of the log for a video
 * of `size`. It notes results, so nothing is simulated twice. `playOf()` gives the running Play, if any.
 */
export function watchStage(stage, {size, overFeed, playOf}) {
    const sceneChanges = trackSceneChanges();
    const lens = (overFeed ? feedLens : screenLens)(stage, size);
    const noted = {whole: new Map(), poses: new Map(), clips: new Map(), videos: new Map()};
    let objects = [];

    function news(kind, pairs) {
        const changed = pairs.filter(([key, value]) => !isEqual(value, noted[kind].get(key)));
        changed.forEach(([key, value]) => noted[kind].set(key, value));
        return changed;
    }

    function changes() {
        const {scene, camera, playing} = stage;
        const play = playOf()?.scene === scene ? playOf() : null;
        const {switched, edits, previews} = sceneChanges.since(scene);
        if (switched) {
            noted.clips.clear();
        }
        if (edits.length > 0) {
            objects = scene.entries().flatMap(({collection, record}) => (collection === 'objects' ? record : []));
        }
        const drawn = objects.filter(({id}) => stage.node(id));
        const poses = drawn.map(({id}) => [id, drawnPoseOf(stage, id)]);
        const videos = drawn.filter(({kind}) => kind === 'video').map(({id}) => [id, stage.viewOf(id).content()?.playback() ?? {seconds: 0}]);
        const clips = Object.entries(play?.state.get().clips ?? {});
        const lists = {edits, previews, poses: news('poses', poses), videos: news('videos', videos), clips: news('clips', clips)};
        const whole = {
            shot: shotOf({position: camera.position, near: camera.near, far: camera.far, ...lens()}, stage.view.target()),
            paused: mediaClockOf(stage).isPaused(),
            words: play && wordsOf(play),
        };
        return {
            ...(switched && {run: {playing, seconds: stage.seconds - stage.playingSince}}),
            ...Object.fromEntries([...Object.entries(lists).filter(([, list]) => list.length > 0), ...news('whole', Object.entries(whole))]),
        };
    }

    return {changes, stop: sceneChanges.stop};
}
