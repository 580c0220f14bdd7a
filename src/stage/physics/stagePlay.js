import {mediaClockOf} from '../media/mediaClock';

/** Shows a play on a stage and gives it frames, until the returned function is called. The caller then shows the stored scene again. */
export function stagePlay(stage, play) {
    const unseen = new Set();
    let stopFrames = null;
    let {clips} = play.state.get();

    function showPose(id, {position, rotation}) {
        const node = stage.node(id);
        node?.position.copy(position);
        node?.quaternion.copy(rotation);
    }

    function frame(seconds) {
        play.advance(seconds);
        play.showPoses(showPose);
        stage.invalidate();
        if (!play.needsFrames()) {
            stopFrames?.();
            stopFrames = null;
        }
    }

    const wake = () => (stopFrames ??= stage.onFrame(frame));

    // The group around the view is hidden, so what is attached to the object still shows.
    function conceal({id}) {
        const holder = play.scene.get(id)?.physics?.invisible && stage.viewOf(id)?.object3d.parent;
        if (holder) {
            holder.visible = false;
            unseen.add(holder);
        }
    }

    function startClips(patch) {
        Object.entries(patch.clips ?? {}).forEach(([id, {name, starts}]) => {
            if (clips[id]?.starts !== starts) {
                stage.viewOf(id)?.playClip?.(name);
            }
        });
        clips = patch.clips ?? clips;
    }

    stage.show(play.scene);
    stage.setPlaying(true);
    play.scene.all('objects').forEach(conceal);
    const stops = [
        play.onWake(wake),
        play.state.subscribe(startClips),
        play.state.subscribe(({status}) => status && mediaClockOf(stage).setPaused(status === 'paused')),
        play.scene.watch((changed) => changed.forEach(conceal)),
    ];

    return () => {
        [...stops, stopFrames].forEach((stop) => stop?.());
        unseen.forEach((holder) => (holder.visible = true));
        mediaClockOf(stage).setPaused(false);
        stage.setPlaying(false);
    };
}
