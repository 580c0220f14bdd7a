import {useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {setField} from 'core/scene';
import {kitFrom} from 'core/sketch/drawing/kit';
import {openSketchpad} from 'core/sketch/drawing/sketchpad';
import {createEasel} from 'stage/sketch/easel/createEasel';
import {useLatest, useToast} from 'app/components';
import {useSettings} from 'app/store/settings';
import {useEditor} from '../hooks';

// Nearly level and close by, where the brushes' sizes suit the screen and a line drawn upwards stands up.
const EMPTY_SCENE_VIEW = {position: [0.75, 1.05, 2.7], target: [0, 0.55, 0]};

/** Opens a sketch, or a new one, for as long as the component lives. Gives `{pad, easel}`, or null until then. */
export function useSitting(objectId) {
    const editor = useEditor();
    const toast = useToast();
    const settings = useLatest(useSettings());
    const [sitting, setSitting] = useState(null);

    useLayoutEffect(() => {
        const {scene, stage, history, newId} = editor;
        editor.select([]);
        if (scene.get(objectId)?.hidden) {
            editor.change([setField(objectId, 'hidden', false)]);
        }
        if (scene.count('objects') === 0) {
            stage.view.goTo(EMPTY_SCENE_VIEW, {seconds: 0});
        }
        const onColor = (color) => (color ? easel.set({color, tool: 'brush'}) : toast.show('Tap a stroke or a plain-coloured object', {tone: 'info'}));
        const pad = openSketchpad({scene, history, newId, objectId});
        const easel = createEasel({stage, pad, kit: kitFrom(settings.current.sketchKit), onColor, onError: toast.error});
        const {update} = settings.current;
        setSitting({pad, easel});
        return () => {
            easel.dispose();
            editor.select(pad.close() ? [pad.objectId] : []);
            update({sketchKit: kitFrom(easel.state())});
        };
    }, [editor, objectId, settings, toast]);

    return sitting;
}

export const useEaselState = (easel) => useSyncExternalStore(easel.subscribe, easel.state);
