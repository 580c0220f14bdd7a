import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import {IconButton, useBackButton, useLayout} from 'app/components';
import {EditorHeader} from '../chrome/EditorHeader';
import {FirstHints} from '../chrome/FirstHints';
import {Toolbar} from '../chrome/Toolbar';
import {useRoomy} from '../chrome/useToolButtons';
import {ViewButtons} from '../chrome/ViewButtons';
import {EditorLayout, Spacer} from '../EditorLayout';
import {useEditor, useEditorState} from '../hooks';
import {ObjectSidebar} from '../select/ObjectsPanel';
import {SelectionBar, SelectionChip} from './SelectionBar';
import {useArrangeTouches} from './useArrangeTouches';

// With less width than this, the selection's bar has no room for words: alone, or beside the toolbar or a panel.
const ROOM_FOR_WORDS = {alone: 360, beside: 690};

const MENUS = ['add', 'shapes', 'more'];

/** A panel that opens mustn't cover what it works on. */
function useSelectionInSight() {
    const editor = useEditor();
    useEffect(() => {
        const roomOf = ({width, height}) => width * height;
        return editor.stage.view.onClearArea(({area, before}) => {
            const {panel, selection} = editor.store.getState();
            // Less room than this means that the keyboard is up, which soon passes.
            if (roomOf(area) < roomOf(before) && roomOf(area) > 0.2 && !MENUS.includes(panel?.key)) {
                editor.reveal(selection, {mostly: true});
            }
        });
    }, [editor]);
}

/** The editor's usual state: select things, move them, and open the tools. */
export function ArrangeMode({status, notice, onBack}) {
    const {toolbox} = useEditor();
    const {wide, short, width, insets} = useLayout();
    const roomy = useRoomy();
    const panel = useEditorState((state) => state.panel);
    const [listed, setListed] = useState(true);
    const OpenPanel = toolbox.panels.get(panel?.key);
    useArrangeTouches();
    useSelectionInSight();
    useBackButton(onBack, !OpenPanel);

    return (
        <EditorLayout
            header={<EditorHeader status={status} onBack={onBack} />}
            sidebar={roomy && listed && panel?.key !== 'objects' && <ObjectSidebar />}
            panel={OpenPanel && <OpenPanel {...panel.params} />}>
            <View style={styles.top}>
                <View style={styles.topLeft}>
                    <View style={styles.chips}>
                        {roomy && (
                            <IconButton
                                variant="floating"
                                icon={listed ? PanelLeftClose : PanelLeftOpen}
                                label={listed ? 'Hide the object list' : 'Show the object list'}
                                onPress={() => setListed(!listed)}
                            />
                        )}
                        {!OpenPanel && <SelectionChip />}
                    </View>
                    {toolbox.notices.map((Notices, index) => (
                        <Notices key={index} />
                    ))}
                    {notice || (!OpenPanel && <FirstHints style={short && styles.besideMiddle} />)}
                </View>
                {(wide || !OpenPanel) && <ViewButtons />}
            </View>
            <Spacer />
            <View style={[styles.bars, short && styles.oneLine]}>
                {(wide || !OpenPanel) && (
                    <SelectionBar iconsOnly={width - insets.left - insets.right < ROOM_FOR_WORDS[wide ? 'beside' : 'alone']} style={short && styles.leftBar} />
                )}
                {((wide && !short) || !OpenPanel) && <Toolbar style={short && styles.rightBar} />}
            </View>
        </EditorLayout>
    );
}

const styles = StyleSheet.create({
    top: {flexShrink: 1, flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: 8, pointerEvents: 'box-none'},
    topLeft: {flex: 1, maxWidth: 400, gap: 8, pointerEvents: 'box-none'},
    besideMiddle: {maxWidth: 290},
    bars: {gap: 8, pointerEvents: 'box-none'},
    oneLine: {flexDirection: 'row', justifyContent: 'flex-end'},
    leftBar: {width: 330, flexShrink: 1, marginRight: 'auto', alignSelf: 'flex-end'},
    rightBar: {width: 336, flexShrink: 1},
    chips: {flexDirection: 'row', gap: 8, pointerEvents: 'box-none'},
});
