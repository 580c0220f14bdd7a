import {createContext, useContext, useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useCovered} from './overlays/OverlayHost';
import {useLatest} from './useLatest';

/** False for a screen that another covers. The navigator provides it. */
export const ScreenFocus = createContext(true);

export const useScreenFocused = () => useContext(ScreenFocus);

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. The newest caller goes first. */
export function useBackButton(onBack, active = true) {
    const [focused, covered] = [useScreenFocused(), useCovered()];
    // It stays subscribed while covered, and so keeps its place in the order.
    const latest = useLatest(focused && !covered ? onBack : null);
    useEffect(() => {
        if (!active || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            const handle = latest.current;
            handle?.();
            return Boolean(handle);
        });
        return () => subscription.remove();
    }, [active, latest]);
}
