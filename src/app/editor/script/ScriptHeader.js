import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {Button, Column, HeaderBar, IconButton, Text, useBackButton, useDialogs} from 'app/components';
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
        <HeaderBar style={styles.bar}>
            <IconButton icon={ChevronLeft} label="Close script" onPress={leave} />
            <Column grow gap={0}>
                <Text role="heading" variant="button">
                    Script
                </Text>
                <Text variant="caption" weight={400} tone="textMuted" numberOfLines={1}>
                    {name}
                </Text>
            </Column>
            <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={takeBack} />
            <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={redo} />
            <Button small icon={Play} filledIcon label="Run" onPress={onRun} style={styles.run} />
        </HeaderBar>
    );
}

const styles = StyleSheet.create({bar: {paddingLeft: 0, paddingRight: 8}, run: {marginLeft: 6}});
