import NetInfo from '@react-native-community/netinfo';
import {createSignal} from 'core/signal';

/** @returns {import('core/ports/network').Network} */
export function createNetwork() {
    const changed = createSignal();
    let online = true;

    // The default probe contacts Google. Configuring drops listeners, so it comes first.
    NetInfo.configure({reachabilityShouldRun: () => false});
    NetInfo.addEventListener(({isConnected}) => {
        const now = isConnected !== false;
        if (now !== online) {
            online = now;
            changed.emit(online);
        }
    });

    return {isOnline: () => online, subscribe: changed.on};
}
