import Camera from 'lucide-react-native/icons/camera';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {IconButton} from 'app/components';
import {useCameraView} from './cameraView';

/** The switch between camera and backdrop, and the way to place the scene. A device with no camera view has neither. */
export function CameraButtons({stage}) {
    const {access, isWanted, isShown, isPlacing, isRecording, set, setWanted} = useCameraView(stage);
    const isOn = isWanted && access === 'granted';
    return access === 'unsupported' ? null : (
        <>
            {!isRecording && <IconButton variant="floating" icon={Camera} label="Camera view" active={isOn} onPress={() => setWanted(!isWanted)} />}
            {isShown && <IconButton variant="floating" icon={LocateFixed} label="Place the scene" onPress={() => set({isPlacing: !isPlacing})} />}
        </>
    );
}
