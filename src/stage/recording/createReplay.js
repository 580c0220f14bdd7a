import {createScene} from 'core/scene';
import {mediaClockOf} from '../media/mediaClock';
import {showDrawnPose, showShot} from './shots';

/** Gives the function that puts the log's moments, in their order, on a stage of its own that has a surface. */
export function createReplay(stage) {
    const poses = new Map();

    return async function show({edits, previews, run, shot, paused, clips, poses: moved}) {
        if (!stage.scene) {
            stage.show(createScene(edits));
        } else if (edits) {
            stage.scene.apply(edits, {trusted: true});
        }
        previews?.forEach(([owner, previewed]) => stage.scene.preview(previewed, owner));
        if (edits || previews) {
            await stage.whenReady();
        }
        // An edit puts its object back at the stored pose, which in Play is not where it is.
        if (edits || previews || moved) {
            moved?.forEach(([id, pose]) => poses.set(id, pose));
            poses.forEach((pose, id) => showDrawnPose(stage, id, pose));
            stage.invalidate();
        }
        if (shot) {
            showShot(stage.view, shot);
        }
        // A recording may begin in the middle of Play, when clips and sketches that draw themselves are under way.
        if (run) {
            stage.setPlaying(run.playing);
            stage.draw(0);
            stage.seconds += run.seconds;
        }
        clips?.forEach(([id, {name}]) => stage.viewOf(id)?.playClip?.(name));
        if (paused !== undefined) {
            mediaClockOf(stage).setPaused(paused);
        }
    };
}
