import {createDeviceFiles} from 'infra/files/deviceFiles';
import {createDeviceTransfers} from 'infra/files/deviceTransfers';
import {createDevicePickers} from 'infra/media/devicePickers';
import {createDevicePictures} from 'infra/media/devicePictures';
import {DeviceVideoView} from 'infra/media/DeviceVideoView';

export function mediaPorts() {
    const files = createDeviceFiles();
    return {files, transfers: createDeviceTransfers(files), pickers: createDevicePickers(), pictures: createDevicePictures(files), VideoView: DeviceVideoView};
}
