import {useEffect, useRef} from 'react';
import {ancestorsOf} from 'core/scene';
import {createHandles} from 'stage/handles/createHandles';
import {beginDrag} from 'stage/handles/drags';
import {useEditor, useEditorState, useSelectedObjects} from '../hooks';

/**
 * Shows the selection with its handles. Gives `grab(point)`: for a finger on a handle or on a selected object, the
 * function from later points to edits, and for any other finger null.
 */
export function useHandles() {
    const {stage, scene, store} = useEditor();
    const selection = useEditorState((state) => state.selection);
    const kind = useEditorState((state) => state.handle);
    // Outline and handles would hide the letters that are being written.
    const writing = useEditorState((state) => state.panel?.key === 'text');
    const ids = useSelectedObjects().flatMap(({id, locked}) => (locked || writing ? [] : id));
    const idList = ids.join();
    const handles = useRef(null);

    useEffect(() => {
        handles.current = createHandles(stage);
        return handles.current.dispose;
    }, [stage]);
    useEffect(() => handles.current.show(idList ? idList.split(',') : [], kind), [idList, kind]);
    useEffect(() => {
        stage.setLook({editing: true, selection: writing ? [] : selection});
        return () => stage.setLook({editing: false, selection: []});
    }, [stage, selection, writing]);

    function heldObjectAt(point) {
        const hit = ids.length > 0 && stage.pick(point, {reach: 8});
        return hit && [hit.id, ...ancestorsOf(scene, hit.id)].some((id) => ids.includes(id)) ? {kind: 'slide', pivot: hit.point} : null;
    }

    return (start) => {
        const handle = handles.current.at(start) ?? heldObjectAt(start);
        return handle && beginDrag({stage, ids, handle, start, snap: store.getState().snap});
    };
}
