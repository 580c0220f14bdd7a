import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** False while the app is in the background, or on iOS merely covered by the system. */
export const useAppActive = () => useSyncExternalStore(subscribe, () => !['background', 'inactive'].includes(AppState.currentState));
