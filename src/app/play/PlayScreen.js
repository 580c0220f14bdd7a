import {useRef} from 'react';
import {Viewport, useStage} from 'app/viewport';
import {PlayControls} from './PlayControls';

/**
 * Plays a scene on a stage of its own, and needs no account. Without `onExit` there is no Stop button.
 * `onReady` is called once, when everything has loaded and been drawn.
 */
export function PlayScreen({scene, loader, title, onExit, onReady}) {
    const stage = useStage(scene, loader);
    const isAnnounced = useRef(false);

    function announce() {
        if (!isAnnounced.current) {
            isAnnounced.current = true;
            onReady?.();
        }
    }

    return (
        <Viewport stage={stage}>
            <PlayControls {...{stage, scene, title}} onPlay={() => stage.onDrawn(announce)} onStop={onExit} />
        </Viewport>
    );
}
