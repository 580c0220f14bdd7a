import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

const LOOKS = {
    synced: {icon: CloudCheck, tone: 'accent', word: 'Synced'},
    pending: {icon: CloudUpload, tone: 'warning', word: 'Pending'},
    conflict: {icon: TriangleAlert, tone: 'danger', word: 'Conflict'},
};

export function SyncBadge({state}) {
    const {icon, tone, word} = LOOKS[state];
    return (
        <Row gap={4}>
            <Icon as={icon} size={14} tone={tone} />
            <Text variant="caption" tone={tone} numberOfLines={1}>
                {word}
            </Text>
        </Row>
    );
}
