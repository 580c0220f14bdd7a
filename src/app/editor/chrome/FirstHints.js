import {useEffect} from 'react';
import Pointer from 'lucide-react-native/icons/pointer';
import {useCameraNotice} from 'app/camera';
import {Notice, useLayout} from 'app/components';
import {useSettings} from 'app/store/settings';
import {useTheme} from 'app/theme';
import {useEditor, useEditorState, useScene} from '../hooks';

const HINTS = {
    empty: {message: 'Tap Add to place something', detail: 'Drag to look around. Two fingers pan and zoom.'},
    idle: {message: 'Tap an object to select it', detail: 'Double-tap it to come closer.'},
    selected: {message: 'Drag it to slide, or pull an arrow', detail: 'Tap its name for colour and size.'},
};

// With less height, at the usual text size, a hint keeps to its first line.
const ROOM_FOR_DETAIL = 700;

/** Brief hints in the first scene that is opened on this device, until they are dismissed or a drag shows that they were understood. */
export function FirstHints({style}) {
    const {sceneId, stage} = useEditor();
    const {hintSceneId = sceneId, update} = useSettings();
    const empty = useScene().count('objects') === 0;
    const selected = useEditorState((state) => state.selection.length > 0);
    const cameraNotice = useCameraNotice(stage);
    const crowded = useEditorState((state) => state.hasNotices) || cameraNotice;
    const hasDragged = useEditorState((state) => state.hasDragged);
    const roomy = useLayout().height / useTheme().textScale >= ROOM_FOR_DETAIL;
    useEffect(() => {
        update({hintSceneId: hasDragged ? null : hintSceneId});
    }, [hintSceneId, hasDragged, update]);
    const hint = (empty && HINTS.empty) || (selected ? HINTS.selected : HINTS.idle);
    return sceneId && hintSceneId === sceneId && !crowded ? (
        <Notice icon={Pointer} message={hint.message} detail={roomy && hint.detail} style={style} onDismiss={() => update({hintSceneId: null})} />
    ) : null;
}
