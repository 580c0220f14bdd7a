import {createContext, useContext, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {readPath, setField} from 'core/scene';

export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

export const useEditorState = (selector) => useStore(useEditor().store, selector);

/** The open scene. The component renders again after each applied change, but not for previews. */
export function useScene() {
    const {scene} = useEditor();
    useSyncExternalStore(scene.subscribe, scene.revision);
    return scene;
}

export function useSelectedObjects() {
    const scene = useScene();
    return useEditorState((state) => state.selection)
        .map(scene.get)
        .filter(Boolean);
}

/**
 * Gives `bind(field)`: the `{value, onChange, onCommit}` that ties a slider or colour picker to that field of all these
 * records. Dragging previews, and letting go makes one undo step.
 */
export function useFieldBinder(ids) {
    const editor = useEditor();
    const scene = useScene();
    return (field) => {
        const editsFor = (value) => ids.filter(scene.stored).map((id) => setField(id, field, value));
        return {
            value: readPath(scene.get(ids[0]), field),
            onChange: (value) => scene.preview(editsFor(value)),
            onCommit: (value) => editor.change(editsFor(value)),
        };
    };
}
