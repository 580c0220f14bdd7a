import {useSyncExternalStore} from 'react';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {IconButton} from 'app/components';
import {useEditor} from '../hooks';

/** Undo stops when only `floor` steps are left, so that a mode can keep to its own. */
export function UndoButtons({floor = 0}) {
    const {history, undo, redo} = useEditor();
    const canUndo = useSyncExternalStore(history.subscribe, () => history.undoCount() > floor);
    const canRedo = useSyncExternalStore(history.subscribe, () => history.redoCount() > 0);
    return (
        <>
            <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={undo} />
            <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={redo} />
        </>
    );
}
