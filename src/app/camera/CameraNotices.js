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

/** Why the camera isn't showing, or what there is to know while it is. */
export function CameraNotices({stage}) {
    const {camera} = usePorts();
    const toast = useToast();
    const {cameraExplained, update} = useSettings();
    const {access, isWanted, isShown, isPlacing, set, setWanted} = useCameraView(stage);
    const {isTurnedAway, recentre} = deviceViewOf(stage);
    const isLost = useSyncExternalStore(stage.view.onMove, isTurnedAway);
    const problem = {tone: 'warning', icon: CameraOff, onDismiss: () => setWanted(false)};

    if (isWanted && access === 'denied') {
        const action = {label: 'Allow it in Settings', onPress: () => camera.openSettings().catch(toast.error)};
        return <CameraBanner {...problem} message="Camera access is off" action={action} />;
    }
    if (isWanted && access === 'failed') {
        const action = {label: 'Retry', onPress: () => set({access: 'granted'})};
        return <CameraBanner {...problem} message="The camera didn’t start" detail="Another app may be using it" action={action} />;
    }
    if (isShown && isLost && !isPlacing) {
        return <CameraBanner icon={LocateOff} message="Lost the scene?" action={{label: 'Recentre', onPress: recentre}} />;
    }
    return isShown && !cameraExplained ? (
        <CameraBanner
            icon={Rotate3d}
            message="It follows turning, not walking"
            detail="Pinch to come closer"
            action={{label: 'Got it', onPress: () => update({cameraExplained: true})}}
        />
    ) : null;
}
