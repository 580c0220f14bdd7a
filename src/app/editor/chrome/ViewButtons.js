import {StyleSheet, View} from 'react-native';
import Box from 'lucide-react-native/icons/box';
import Magnet from 'lucide-react-native/icons/magnet';
import PanelRight from 'lucide-react-native/icons/panel-right';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Scan from 'lucide-react-native/icons/scan';
import Square from 'lucide-react-native/icons/square';
import {STANDARD_VIEWS} from 'stage/cameraRig';
import {IconButton, useDialogs} from 'app/components';
import {useEditor, useEditorState} from '../hooks';

export const VIEWS = [
    {label: 'Frame all', icon: Scan},
    {label: 'Front', icon: Square, angles: STANDARD_VIEWS.front},
    {label: 'Top', icon: PanelTop, angles: STANDARD_VIEWS.top},
    {label: 'Side', icon: PanelRight, angles: STANDARD_VIEWS.side},
    {label: 'Angled', icon: Box, angles: STANDARD_VIEWS.angled},
];

export function ViewButtons() {
    const {stage, store, toolbox} = useEditor();
    const snap = useEditorState((state) => state.snap);
    const dialogs = useDialogs();
    const options = VIEWS.map(({angles, ...option}) => ({...option, onPress: () => stage.view.frame(stage.corners(), {angles})}));
    return (
        <View style={styles.column}>
            <IconButton variant="floating" icon={Scan} label="View" onPress={() => dialogs.choose({title: 'View', options})} />
            <IconButton variant="floating" icon={Magnet} label="Snap" active={snap} onPress={() => store.setState({snap: !snap})} />
            {toolbox.viewButtons.map((ViewButton, index) => (
                <ViewButton key={index} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({column: {gap: 8, pointerEvents: 'box-none'}});
