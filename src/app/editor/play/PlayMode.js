import {useLayoutEffect} from 'react';
import {PlayControls} from 'app/play/PlayControls';
import {playExtras} from '../camera';
import {useEditor} from '../hooks';

/** Plays the open scene from the present view, and returns to that view. While it runs, other tools find it as `play` in the editor's store. */
export function PlayMode({systems, following, onStop}) {
    const {stage, scene, store, leaveMode} = useEditor();

    useLayoutEffect(() => {
        const viewpoint = stage.view.viewpoint();
        return () => stage.view.goTo(viewpoint, {seconds: 0});
    }, [stage]);

    function share(play) {
        store.setState({play});
        return () => store.setState({play: null});
    }

    return (
        <PlayControls {...{stage, scene, systems, following}} extras={playExtras} title={scene.settings().title} onPlay={share} onStop={onStop ?? leaveMode} />
    );
}
