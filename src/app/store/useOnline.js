import {useSyncExternalStore} from 'react';
import {usePorts} from 'app/providers/PortsProvider';

export function useOnline() {
    const {network} = usePorts();
    return useSyncExternalStore(network.subscribe, network.isOnline);
}
