import {useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import Save from 'lucide-react-native/icons/save';
import {SCENE, setField, titleField} from 'core/scene';
import {Button, HeaderBar, IconButton, Text, Touchable, useDialogs, useLayout, useTextRoom, useToast} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {UndoButtons} from './UndoButtons';
import {useToolButtons} from './useToolButtons';

// With less width than these, at the usual text size, a button gives its word up to the title.
const ROOM_FOR = {play: 375, save: 300};

export function EditorHeader({status, onBack}) {
    const editor = useEditor();
    const {title} = useScene().settings();
    const {header} = useToolButtons();
    const {wide} = useLayout();
    const dialogs = useDialogs();
    const toast = useToast();
    const [saving, setSaving] = useState(false);
    const room = useTextRoom();
    const canUndo = useSyncExternalStore(editor.history.subscribe, () => editor.history.undoCount() > 0);
    const canRedo = useSyncExternalStore(editor.history.subscribe, () => editor.history.redoCount() > 0);
    const play = () => editor.enterMode('play');

    async function rename() {
        const next = await dialogs.prompt({title: 'Rename scene', label: 'Title', value: title, schema: titleField, confirmLabel: 'Rename'});
        return next && editor.change([setField(SCENE, 'title', next)]);
    }

    async function save() {
        setSaving(true);
        await editor.save().then(() => toast.show('Saved'), toast.error);
        setSaving(false);
    }

    const saveButton = {label: 'Save', disabled: saving, onPress: save};
    return (
        <HeaderBar style={styles.bar}>
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
            <Touchable accessibilityHint="Renames the scene" onPress={rename} style={styles.title}>
                <View style={wide ? styles.inLine : styles.stacked}>
                    <Text variant={wide ? 'heading' : 'button'} numberOfLines={1}>
                        {title}
                    </Text>
                    {status}
                </View>
            </Touchable>
            {header.map(({active, hint, ...button}) => (
                <Button key={button.label} small accessibilityHint={hint} variant="plain" tone={active ? 'accent' : 'text'} style={styles.tool} {...button} />
            ))}
            <UndoButtons {...{canUndo, canRedo}} onUndo={editor.undo} onRedo={editor.redo} />
            {editor.sceneId &&
                (room < ROOM_FOR.save ? (
                    <IconButton icon={Save} tone="accent" {...saveButton} />
                ) : (
                    <Button small variant="plain" style={wide && styles.tool} {...saveButton} />
                ))}
            {room < ROOM_FOR.play ? (
                <IconButton icon={Play} filled variant="primary" label="Play" onPress={play} />
            ) : (
                <Button small icon={Play} filledIcon label="Play" onPress={play} style={!wide && styles.play} />
            )}
        </HeaderBar>
    );
}

const styles = StyleSheet.create({
    bar: {paddingLeft: 0, paddingRight: 8},
    title: {flex: 1, minHeight: 44, justifyContent: 'center'},
    // The words reach a little into the blank edges of the buttons beside them.
    stacked: {marginHorizontal: -6, pointerEvents: 'none'},
    inLine: {flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: 12},
    tool: {marginRight: 8},
    play: {paddingHorizontal: 11, gap: 4},
});
