import {useEffect} from 'react';
import {useLatest} from 'app/components';
import {Viewport, useStage} from 'app/viewport';
import {PlayControls} from './PlayControls';

/**
 * Plays a scene on a stage of its own, and needs no account. Without `onExit` there is no Stop button.
 * `onReady` is called once, when everything has loaded and been drawn.
 * `extras` are components that get the `stage`: an `Underlay`, an `Overlay`, and those of PlayControls.
 */
export function PlayScreen({scene, loader, title, extras, onExit, onReady}) {
    const stage = useStage(scene, loader);
    const latestOnReady = useLatest(onReady);

    useEffect(() => {
        const stop = stage.onDrawn(() => {
            if (stage.playing) {
                stop();
                latestOnReady.current?.();
            }
        });
        return stop;
    }, [stage, latestOnReady]);

    return (
        <Viewport stage={stage} underlay={extras && <extras.Underlay stage={stage} />}>
            <PlayControls {...{stage, scene, title, extras}} onStop={onExit} />
            {extras && <extras.Overlay stage={stage} />}
        </Viewport>
    );
}
