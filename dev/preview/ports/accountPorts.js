import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from 'infra/network/createNetwork';
import {storedSettings} from 'infra/settings/storedSettings';

/** A browser has no keychain, so the preview keeps its tokens beside its settings. */
export function accountPorts() {
    // In Chromium netinfo watches only navigator.connection, which misses some changes.
    ['online', 'offline'].forEach((change) => window.addEventListener(change, () => NetInfo.refresh()));
    return {secrets: storedSettings, settings: storedSettings, network: createNetwork(), deviceInfo: {kind: 'phone', name: 'Preview phone'}};
}
