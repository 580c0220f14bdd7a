import {useEffect} from 'react';
import {webPanelsOf} from 'stage/browser/webPanels';
import {useEditor} from '../hooks';

/** Lets the user's own Web Panels load without a tap: those that their scene opened with, and those that they add. */
export function OwnPanels() {
    const {scene, sceneId, stage} = useEditor();
    useEffect(() => {
        const allow = (record) => record?.kind === 'webPanel' && webPanelsOf(stage).allow(record.url);
        if (sceneId) {
            scene.all('objects').forEach(allow);
        }
        return scene.subscribe(({changes, source}) => source === 'user' && changes.forEach(({before, after}) => before?.url !== after?.url && allow(after)));
    }, [scene, sceneId, stage]);
    return null;
}
