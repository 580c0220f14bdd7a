import {StyleSheet, View} from 'react-native';
import Box from 'lucide-react-native/icons/box';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Magnet from 'lucide-react-native/icons/magnet';
import PanelRight from 'lucide-react-native/icons/panel-right';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Scan from 'lucide-react-native/icons/scan';
import Square from 'lucide-react-native/icons/square';
import {SCENE, setField} from 'core/scene';
import {STANDARD_VIEWS} from 'stage/cameraRig';
import {IconButton, useDialogs, useToast} from 'app/components';
import {useEditor, useEditorState} from '../hooks';

export const VIEWS = [
    {label: 'Frame all', icon: Scan},
    {label: 'Front', icon: Square, angles: STANDARD_VIEWS.front},
    {label: 'Top', icon: PanelTop, angles: STANDARD_VIEWS.top},
    {label: 'Side', icon: PanelRight, angles: STANDARD_VIEWS.side},
    {label: 'Angled', icon: Box, angles: STANDARD_VIEWS.angled},
];

export function ViewButtons() {
    const {scene, stage, store, toolbox, change} = useEditor();
    const snap = useEditorState((state) => state.snap);
    const dialogs = useDialogs();
    const toast = useToast();

    function chooseView() {
        const {viewpoint} = scene.settings();
        const keep = () => change([setField(SCENE, 'viewpoint', stage.view.viewpoint())]) && toast.show('The scene now opens with this view');
        const options = [
            ...VIEWS.map(({angles, ...option}) => ({...option, onPress: () => stage.view.frame(stage.corners(), {angles})})),
            viewpoint && {label: 'Opening view', icon: House, onPress: () => stage.view.goTo(viewpoint)},
            {label: 'Open with this view', icon: HousePlus, onPress: keep},
        ];
        dialogs.choose({title: 'View', options});
    }

    return (
        <View style={styles.column}>
            <IconButton variant="floating" icon={Scan} label="View" onPress={chooseView} />
            <IconButton variant="floating" icon={Magnet} label="Snap" active={snap} onPress={() => store.setState({snap: !snap})} />
            {toolbox.viewButtons.map((ViewButton, index) => (
                <ViewButton key={index} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({column: {gap: 8, pointerEvents: 'box-none'}});
