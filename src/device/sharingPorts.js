import {createClipboard} from 'infra/sharing/clipboard';
import {createDeviceSharing} from 'infra/sharing/deviceSharing';

export const sharingPorts = () => ({sharing: createDeviceSharing(), clipboard: createClipboard()});
