import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import {Icon, Row, Text} from 'app/components';

export function downloadStateOf({progress, error, savedKey}) {
    if (progress !== undefined) {
        return {icon: CircleArrowDown, tone: 'textMuted', words: 'Downloading'};
    }
    if (savedKey) {
        return {icon: CircleCheck, tone: 'accent', words: 'Plays offline'};
    }
    return error ? {icon: CircleAlert, tone: 'warning', words: 'Not saved'} : {icon: Cloud, tone: 'textMuted', words: 'Online only'};
}

/** Whether a collected scene is on this device. */
export function DownloadState({item}) {
    const {icon, tone, words} = downloadStateOf(item);
    return (
        <Row gap={4}>
            <Icon as={icon} size={14} tone={tone} />
            <Text variant="caption" tone={tone} numberOfLines={1}>
                {words}
            </Text>
        </Row>
    );
}
