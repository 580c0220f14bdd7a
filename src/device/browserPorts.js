import {createDeviceFiles} from 'infra/files/deviceFiles';
import {createDeviceTransfers} from 'infra/files/deviceTransfers';
import {DeviceWebView} from 'infra/web/DeviceWebView';
import {peek} from 'infra/web/peek';

export const browserPorts = () => ({WebView: DeviceWebView, webFiles: {peek, download: createDeviceTransfers(createDeviceFiles()).download}});
