import Video from 'lucide-react-native/icons/video';
import {IconButton} from 'app/components';
import {useEditorState} from '../hooks';

/** Starts a recording in the middle of Play. */
export function RecordButton() {
    const recorder = useEditorState((state) => state.recorder);
    const isFree = useEditorState(({recording, take}) => !recording && !take);
    return isFree ? <IconButton variant="floating" icon={Video} label="Record a video" onPress={() => recorder.start()} /> : null;
}
