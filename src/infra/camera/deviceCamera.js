import {Linking} from 'react-native';
import {VisionCamera, getDefaultCameraDevice} from 'react-native-vision-camera';

const ACCESS = {authorized: 'granted', 'not-determined': 'unasked', denied: 'denied', restricted: 'denied'};

/** @returns {import('core/ports/camera').Camera} */
export function createDeviceCamera() {
    let asked;
    return {
        access: async () => ((await getDefaultCameraDevice('back')) ? ACCESS[VisionCamera.cameraPermissionStatus] : 'missing'),
        // After one refusal Android still says "not determined", and closing its prompt resumes the app, which would ask again.
        request: () => (asked ??= VisionCamera.requestCameraPermission()),
        openSettings: () => Linking.openSettings(),
    };
}
