import {StyleSheet} from 'react-native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {webPanelsOf} from 'stage/browser/webPanels';
import {Button} from 'app/components';
import {useEditor, useEditorState, useSelectedObjects} from '../hooks';

/** In the editor a tap selects a Web Panel, so this button opens it. */
export function OpenPageButton() {
    const {stage} = useEditor();
    const [object, another] = useSelectedObjects();
    const isPanelOpen = useEditorState((state) => Boolean(state.panel));
    return object?.kind === 'webPanel' && !another && !isPanelOpen ? (
        <Button small variant="secondary" icon={Maximize2} label="Open page" onPress={() => webPanelsOf(stage).open(object.id)} style={styles.button} />
    ) : null;
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start'}});
