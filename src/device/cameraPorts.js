import {createDeviceCamera} from 'infra/camera/deviceCamera';
import {DeviceCameraFeed} from 'infra/camera/DeviceCameraFeed';
import {deviceGallery} from 'infra/camera/deviceGallery';
import {createDeviceMotion} from 'infra/camera/deviceMotion';
import {encoderPage} from 'infra/camera/encoderPage.generated';

export const cameraPorts = () => ({
    camera: createDeviceCamera(),
    CameraFeed: DeviceCameraFeed,
    motion: createDeviceMotion(),
    gallery: deviceGallery,
    encoderPage,
});
