import {createContext, useContext, useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useLatest} from './useLatest';

/** False for a screen that another covers. The navigator provides it. */
export const ScreenFocus = createContext(true);

export const useScreenFocused = () => useContext(ScreenFocus);

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. The newest caller goes first. */
export function useBackButton(onBack, active = true) {
    const latest = useLatest(onBack);
    const listening = useScreenFocused() && active && Platform.OS === 'android';
    useEffect(() => {
        if (!listening) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            latest.current();
            return true;
        });
        return () => subscription.remove();
    }, [listening, latest]);
}
