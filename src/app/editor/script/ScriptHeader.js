import {useSyncExternalStore} from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import {useBackButton, useDialogs} from 'app/components';
import {ModeHeader} from '../chrome/ModeHeader';
import {UndoButtons} from '../chrome/UndoButtons';
import {useEditor} from '../hooks';

const DISCARD = {
    title: 'Discard the unsaved code?',
    message: 'It is too long to save. If you leave, the script goes back to how it was last saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
};

/** Undo goes back no further than `floor` steps, so it never changes what the code hides. */
export function ScriptHeader({name, draft, floor, onRun}) {
    const {history, undo, redo, leaveMode} = useEditor();
    const dialogs = useDialogs();
    const canUndo = useSyncExternalStore(history.subscribe, history.undoCount) > floor || !draft.isSaved;
    const canRedo = useSyncExternalStore(history.subscribe, history.redoCount) > 0 && draft.isSaved;
    const takeBack = () => (draft.save() ? history.undoCount() > floor && undo() : draft.discard());
    const leave = async () => (draft.save() || (await dialogs.confirm(DISCARD))) && leaveMode();
    useBackButton(leave);

    return (
        <ModeHeader
            title="Script"
            subtitle={name}
            leave={{icon: ChevronLeft, label: 'Close script', onPress: leave}}
            action={{icon: Play, filledIcon: true, label: 'Run', onPress: onRun}}>
            <UndoButtons {...{canUndo, canRedo}} onUndo={takeBack} onRedo={redo} />
        </ModeHeader>
    );
}
