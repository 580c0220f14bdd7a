import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import {SCENE, setField, titleField} from 'core/scene';
import {Button, HeaderBar, IconButton, Text, Touchable, useDialogs, useLayout, useToast} from 'app/components';
import {useTheme} from 'app/theme';
import {useEditor, useScene} from '../hooks';
import {UndoButtons} from './UndoButtons';
import {useToolButtons} from './useToolButtons';

export function EditorHeader({status, onBack}) {
    const editor = useEditor();
    const {title} = useScene().settings();
    const {header} = useToolButtons();
    const {wide, width} = useLayout();
    const dialogs = useDialogs();
    const toast = useToast();
    const [saving, setSaving] = useState(false);
    const cramped = width / useTheme().textScale < 375;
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

    return (
        <HeaderBar style={styles.bar}>
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.back} />
            <Touchable accessibilityHint="Renames the scene" onPress={rename} style={[styles.title, wide && styles.wideTitle]}>
                <Text variant={wide ? 'heading' : 'button'} numberOfLines={1}>
                    {title}
                </Text>
                {status}
            </Touchable>
            {header.map(({active, ...button}) => (
                <Button key={button.label} small variant="plain" tone={active ? 'accent' : 'text'} style={styles.tool} {...button} />
            ))}
            <UndoButtons />
            {editor.sceneId && <Button small variant="plain" label="Save" disabled={saving} onPress={save} style={wide && styles.tool} />}
            {cramped ? (
                <IconButton icon={Play} filled variant="primary" label="Play" onPress={play} />
            ) : (
                <Button small icon={Play} filledIcon label="Play" onPress={play} style={!wide && styles.play} />
            )}
        </HeaderBar>
    );
}

const styles = StyleSheet.create({
    bar: {paddingLeft: 0, paddingRight: 8},
    back: {marginRight: -6, zIndex: 1},
    title: {flex: 1, marginRight: -6, minHeight: 44, justifyContent: 'center'},
    wideTitle: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 12, marginRight: 12},
    tool: {marginRight: 8},
    play: {paddingHorizontal: 11, gap: 4},
});
