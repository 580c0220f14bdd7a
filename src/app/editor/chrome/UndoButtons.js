import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {IconButton} from 'app/components';

export const UndoButtons = ({canUndo, canRedo, onUndo, onRedo}) => (
    <>
        <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={onUndo} />
        <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={onRedo} />
    </>
);
