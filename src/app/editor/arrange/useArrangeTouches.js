import {withAttached} from 'core/scene';
import {useTouchHandler} from 'app/viewport';
import {useEditor} from '../hooks';
import {useHandles} from './useHandles';

const TAP_REACH = 16;

/** Tap selects (or ticks, while Select is open), double-tap frames, and a drag on the selection or its handles changes it. */
export function useArrangeTouches() {
    const editor = useEditor();
    const {stage, scene, store} = editor;
    const grab = useHandles();

    useTouchHandler(stage, {
        begin(start) {
            const editsAt = grab(start);
            return (
                editsAt && {
                    move: (point) => point.moved && scene.preview(editsAt(point)),
                    // Someone else may have deleted the object meanwhile.
                    end: (point) => point.moved && editor.change(editsAt(point), {mend: true}) && store.setState({hasDragged: true}),
                    cancel: () => scene.preview([]),
                }
            );
        },
        tap(point) {
            const hit = stage.pick(point, {reach: TAP_REACH, accept: ({id, locked}) => !locked && scene.stored(id)});
            if (store.getState().panel?.key !== 'objects') {
                editor.select(hit ? [hit.id] : []);
            } else if (hit) {
                editor.toggleSelected(hit.id);
            }
        },
        doubleTap(point) {
            const hit = stage.pick(point, {reach: TAP_REACH});
            stage.view.frame(stage.corners(hit ? withAttached(scene, [hit.id]) : undefined), {fill: hit ? 0.65 : undefined});
        },
    });
}
