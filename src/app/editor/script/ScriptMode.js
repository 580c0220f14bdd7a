import {useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {nameOf} from 'core/scene';
import {checkScript} from 'core/script/api';
import {afterExample} from 'core/script/editing/typing';
import {lineNamedIn, wordProblem} from 'core/script/runtime/inspect';
import {Notice, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {ClearArea} from 'app/viewport';
import {useEditor, useScene} from '../hooks';
import {CodeField} from './code/CodeField';
import {SymbolKeys} from './code/SymbolKeys';
import {useCodeInput} from './code/useCodeInput';
import {ScriptDrawer} from './ScriptDrawer';
import {ScriptHeader} from './ScriptHeader';
import {useScriptDraft} from './useScriptDraft';

const CODE_WIDTH = 600;
const LEAST_SCENE_WIDTH = 360;
// With less height than this, as under a keyboard, the code needs the drawer's room.
const ROOM_FOR_DRAWER = 280;

/** Plays the scene with the console open, and comes back to the code afterwards. */
function tryOut(editor, params) {
    editor.store.setState({isConsoleOpen: true});
    editor.enterMode('play');
    const stopWatching = editor.store.subscribe(({mode}) => {
        if (mode?.key !== 'play') {
            stopWatching();
            return mode ?? editor.enterMode('script', params);
        }
    });
}

function ScriptEditor({object, undoFloor, caret}) {
    const styles = useStyles();
    const editor = useEditor();
    const {width, insets} = useLayout();
    const draft = useScriptDraft(object.id);
    const input = useCodeInput(draft.text, draft.write, caret);
    const [floor] = useState(() => undoFloor ?? editor.history.undoCount());
    const [checked, setChecked] = useState(null);
    const [height, setHeight] = useState(Infinity);
    const showsScene = width >= CODE_WIDTH + LEAST_SCENE_WIDTH;
    const sides = {paddingLeft: showsScene ? 0 : insets.left, paddingRight: insets.right};
    const mistake = checked?.text === draft.text ? checked.words : undefined;
    const problem = draft.refusal ?? mistake ?? draft.lastError;
    const advice = (draft.refusal && 'Your text is kept here, and is saved once it is shorter.') || (!mistake && 'This stopped the script when it last ran.');

    function run() {
        const found = checkScript(draft.text).problem;
        const isSaved = draft.save();
        Keyboard.dismiss();
        setChecked(found && {text: draft.text, words: wordProblem(found)});
        if (!found && isSaved) {
            tryOut(editor, {objectId: object.id, undoFloor: floor, caret: input.caret});
        }
    }

    return (
        <>
            <ScriptHeader name={nameOf(object)} draft={draft} floor={floor} onRun={run} />
            <View style={styles.body} onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
                {showsScene && <ClearArea />}
                <View style={showsScene ? styles.dock : styles.page}>
                    <View style={[styles.code, sides]}>
                        <CodeField text={draft.text} input={input} markedLine={problem ? lineNamedIn(problem) : null} markedAt={checked} />
                        {Boolean(problem) && <Notice tone="danger" message={problem} detail={advice} style={styles.notice} />}
                    </View>
                    {height >= ROOM_FOR_DRAWER && (
                        <ScriptDrawer
                            style={sides}
                            onExample={(example) => input.apply(afterExample(draft.text, example))}
                            onRemove={draft.text ? () => input.apply({text: '', caret: 0}) : undefined}
                        />
                    )}
                    <SymbolKeys onEdit={input.edit} style={sides} />
                </View>
            </View>
        </>
    );
}

/** The code of one object's script. `undoFloor` and `caret` carry on a visit after a run. */
export function ScriptMode({objectId, ...visit}) {
    const {leaveMode} = useEditor();
    const object = useScene().get(objectId);
    // Another device or participant may delete the object.
    useEffect(() => {
        if (!object) {
            leaveMode();
        }
    }, [object, leaveMode]);
    return object ? <ScriptEditor object={object} {...visit} /> : null;
}

const useStyles = makeStyles(({colors}) => ({
    body: {flex: 1, flexDirection: 'row', pointerEvents: 'box-none'},
    code: {flex: 1},
    page: {flex: 1, backgroundColor: colors.surface},
    dock: {width: CODE_WIDTH, borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    notice: {margin: 8, borderColor: colors.danger},
}));
