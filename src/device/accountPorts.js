import {describeDevice} from 'infra/deviceInfo/describeDevice';
import {createNetwork} from 'infra/network/createNetwork';
import {createKeychainSecrets} from 'infra/secrets/createKeychainSecrets';
import {storedSettings} from 'infra/settings/storedSettings';

export const accountPorts = () => ({
    secrets: createKeychainSecrets(storedSettings),
    settings: storedSettings,
    network: createNetwork(),
    deviceInfo: describeDevice(),
});
