import {useEffect} from 'react';
import {View} from 'react-native';
import Terminal from 'lucide-react-native/icons/terminal';
import X from 'lucide-react-native/icons/x';
import {noteLastError} from 'core/script/scripts';
import {IconButton, Row, Text, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor, useEditorState} from '../hooks';
import {Console, useConsole} from './Console';

// Below the first row of Play's bar, and below each counter past the two that fit in it.
const BAR_HEIGHT = 60;
const COUNTER_HEIGHT = 36;

/** Keeps a run's console for after Stop, and each script's `lastError` up to date. */
function followRun({scene, store}, {log, failures}) {
    let noted = 0;
    function noteNew() {
        failures.slice(noted).forEach(({scriptId, words}) => noteLastError(scene, scriptId, words));
        noted = failures.length;
    }
    store.setState({scriptLog: log});
    scene.all('scripts').forEach(({id, lastError}) => lastError && noteLastError(scene, id, undefined));
    noteNew();
    return log.subscribe(noteNew);
}

/** The console over Play, for the author of a scene that has scripts. */
export function PlayConsole() {
    const styles = useStyles();
    const editor = useEditor();
    const {insets} = useLayout();
    const {isOpen, setOpen} = useConsole();
    const scripts = useEditorState((state) => state.play?.systems.scripts);
    useEffect(() => scripts && followRun(editor, scripts), [editor, scripts]);

    if (!scripts || editor.scene.count('scripts') === 0) {
        return null;
    }
    const counters = editor.scene.settings().counters.filter(({shown}) => shown).length;
    const place = {top: insets.top + BAR_HEIGHT + Math.max(0, counters - 2) * COUNTER_HEIGHT, left: insets.left, right: insets.right};
    return (
        <View style={[styles.corner, place]}>
            {isOpen ? (
                <View style={styles.card}>
                    <Row spread style={styles.heading}>
                        <Text role="heading" variant="section" tone="textMuted">
                            Console
                        </Text>
                        <IconButton icon={X} label="Hide console" tone="textMuted" onPress={() => setOpen(false)} />
                    </Row>
                    <Console log={scripts.log} style={styles.lines} />
                </View>
            ) : (
                <IconButton variant="floating" icon={Terminal} label="Show console" onPress={() => setOpen(true)} />
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    corner: {position: 'absolute', paddingLeft: 16, paddingRight: 24 + target, pointerEvents: 'box-none'},
    card: {maxWidth: 420, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    heading: {paddingLeft: 16},
    lines: {maxHeight: 100},
}));
