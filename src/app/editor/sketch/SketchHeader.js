import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {countOf} from 'core/numbers';
import {Button, Column, HeaderBar, IconButton, Text, useBackButton, useDialogs, useToast} from 'app/components';
import {useEditor} from '../hooks';

const DISCARD = {
    title: 'Discard your changes?',
    message: 'This takes back everything that you have drawn or erased since opening the sketch.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep drawing',
    destructive: true,
};

export function SketchHeader({pad, children}) {
    const {leaveMode} = useEditor();
    const dialogs = useDialogs();
    const toast = useToast();
    const strokes = useSyncExternalStore(pad.subscribe, pad.strokeCount);
    const canUndo = useSyncExternalStore(pad.subscribe, pad.canUndo);
    const canRedo = useSyncExternalStore(pad.subscribe, pad.canRedo);
    useBackButton(leaveMode);

    // Others in a live session may have filled the scene, so even bringing strokes back can be refused.
    const attempt = (action) => () => Promise.resolve().then(action).catch(toast.error);

    async function cancel() {
        if (!pad.hasChanges()) {
            leaveMode();
        } else if (await dialogs.confirm(DISCARD)) {
            pad.discard();
            leaveMode();
        }
    }

    return (
        <HeaderBar style={styles.bar}>
            <IconButton icon={X} label="Cancel sketch" onPress={attempt(cancel)} />
            <Column grow gap={0}>
                <Text role="heading" variant="button">
                    Sketch
                </Text>
                <Text variant="caption" weight={400} tone="textMuted" numberOfLines={1}>
                    {countOf(strokes, 'stroke')}
                </Text>
            </Column>
            {children}
            <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={attempt(pad.undo)} />
            <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={attempt(pad.redo)} />
            <Button small icon={Check} label="Done" onPress={leaveMode} style={styles.done} />
        </HeaderBar>
    );
}

const styles = StyleSheet.create({bar: {paddingLeft: 0, paddingRight: 8}, done: {marginLeft: 6}});
