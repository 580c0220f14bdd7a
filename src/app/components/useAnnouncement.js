import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver say `words` whenever they change, as iOS takes no notice of `aria-live` or an alert's role. */
export function useAnnouncement(words) {
    useEffect(() => {
        if (words && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(words);
        }
    }, [words]);
}
