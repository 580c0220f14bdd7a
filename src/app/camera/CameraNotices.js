import {useSyncExternalStore} from 'react';
import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import {deviceViewOf} from 'stage/camera/deviceView';
import {useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useSettings} from 'app/store/settings';
import {CameraBanner} from './CameraBanner';
import {useCameraView} from './cameraView';

/** Why the camera isn't showing, or what there is to know while it is: a CameraBanner's props, or null. */
export function useCameraNotice(stage) {
    const {camera} = usePorts();
    const toast = useToast();
    const {cameraExplained, update} = useSettings();
    const {access, isWanted, isShown, isPlacing, set, setWanted} = useCameraView(stage);
    const {isTurnedAway, recentre} = deviceViewOf(stage);
    const isLost = useSyncExternalStore(stage.view.onMove, isTurnedAway);
    const problem = {tone: 'warning', icon: CameraOff, onDismiss: () => setWanted(false)};

    if (isWanted && access === 'denied') {
        return {...problem, message: 'Camera access is off', action: {label: 'Allow it in Settings', onPress: () => camera.openSettings().catch(toast.error)}};
    }
    if (isWanted && access === 'failed') {
        const action = {label: 'Retry', onPress: () => set({access: 'granted'})};
        return {...problem, message: 'The camera didn’t start', detail: 'Another app may be using it', action};
    }
    if (isShown && isLost && !isPlacing) {
        return {icon: LocateOff, message: 'Lost the scene?', action: {label: 'Recentre', onPress: recentre}};
    }
    const action = {label: 'Got it', onPress: () => update({cameraExplained: true})};
    return isShown && !cameraExplained ? {icon: Rotate3d, message: 'It follows turning, not walking', detail: 'Pinch to come closer', action} : null;
}

export function CameraNotices({stage}) {
    const notice = useCameraNotice(stage);
    return notice && <CameraBanner {...notice} />;
}
