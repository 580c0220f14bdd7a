import {createDeviceFiles} from 'infra/files/deviceFiles';
import {createDeviceTransfers} from 'infra/files/deviceTransfers';
import {createDevicePickers} from 'infra/media/devicePickers';

export function mediaPorts() {
    const files = createDeviceFiles();
    return {files, transfers: createDeviceTransfers(files), pickers: createDevicePickers()};
}
