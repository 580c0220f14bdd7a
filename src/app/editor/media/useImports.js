import {useEffect, useState} from 'react';
import {useLatest} from 'app/components';
import {useEditor, useEditorState} from '../hooks';

export const WORKS_OFFLINE = 'You can still add shapes, text, sketches and the files on this device.';

/**
 * Imports for a screen that stays open over the scene. `stateOf(key)` is 'adding', 'added' or nothing.
 * When the screen closes, what it added is brought into sight.
 */
export function useImports() {
    const editor = useEditor();
    const importer = useEditorState((state) => state.importer);
    const [adding, setAdding] = useState([]);
    const [added, setAdded] = useState([]);
    const latest = useLatest(added);
    useEffect(() => () => editor.reveal(latest.current.map(({id}) => id)), [editor, latest]);

    async function add(key, picked) {
        if (adding.includes(key)) {
            return;
        }
        setAdding((keys) => [...keys, key]);
        const ids = await importer.add([picked]);
        setAdded((before) => [...before, ...ids.map((id) => ({key, id}))]);
        setAdding((keys) => keys.filter((other) => other !== key));
    }

    const stateOf = (key) => (adding.includes(key) ? 'adding' : added.some((entry) => entry.key === key) && 'added');
    return {add, stateOf, count: added.length};
}
