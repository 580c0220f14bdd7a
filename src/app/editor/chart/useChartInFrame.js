import {useEffect} from 'react';
import {Vector3} from 'three';
import {worldPose} from 'core/scene';
import {useEditor} from '../hooks';

// With less of the screen's height than this the keyboard is up, which soon passes.
const LEAST_ROOM = 0.25;

/** Keeps a chart filling the room beside its panel, with no handles over it. It is framed anew when `shape` changes. */
export function useChartInFrame(id, shape) {
    const editor = useEditor();
    useEffect(() => editor.select([]), [editor, id]);
    useEffect(() => {
        const {scene, stage} = editor;
        let wanted = true;
        function frame() {
            const {x, z} = new Vector3(0, 0, 1).applyQuaternion(worldPose(scene, id).rotation);
            if (wanted && scene.get(id) && stage.view.clearArea().height > LEAST_ROOM) {
                // From a little to the left, bars show their depth and keep clear of the axis's figures.
                stage.view.frame(stage.corners([id]), {angles: {theta: Math.atan2(x, z) - 0.3, phi: 1.2}, fill: 0.96});
            }
        }
        stage.whenReady().then(frame);
        const stopWatching = stage.view.onClearArea(frame);
        return () => {
            wanted = false;
            stopWatching();
        };
    }, [editor, id, shape]);
}
