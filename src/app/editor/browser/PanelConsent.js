import {useEffect} from 'react';
import {webPanelsOf} from 'stage/browser/webPanels';
import {useEditor} from '../hooks';

/** Lets Web Panels load: those that the user's own scene opened with, and those that the user adds or selects. */
export function PanelConsent() {
    const {scene, sceneId, stage, store} = useEditor();
    useEffect(() => {
        const allow = (record) => record?.kind === 'webPanel' && webPanelsOf(stage).allow(record.url);
        if (sceneId) {
            scene.all('objects').forEach(allow);
        }
        const stops = [
            scene.subscribe(({changes, source}) => source === 'user' && changes.forEach(({before, after}) => before?.url !== after?.url && allow(after))),
            store.subscribe(({selection}, before) => selection !== before.selection && selection.length === 1 && allow(scene.get(selection[0]))),
        ];
        return () => stops.forEach((stop) => stop());
    }, [scene, sceneId, stage, store]);
    return null;
}
