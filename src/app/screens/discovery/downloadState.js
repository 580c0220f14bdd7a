import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';

/** Whether a collected scene is on this device, as a Status shows it. */
export function downloadStateOf({progress, error, savedKey}) {
    if (progress !== undefined) {
        return {icon: CircleArrowDown, tone: 'textMuted', words: 'Downloading'};
    }
    if (savedKey) {
        return {icon: CircleCheck, tone: 'accent', words: 'Plays offline'};
    }
    return error ? {icon: CircleAlert, tone: 'warning', words: 'Not saved'} : {icon: Cloud, tone: 'textMuted', words: 'Online only'};
}
