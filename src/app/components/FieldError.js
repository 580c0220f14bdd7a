import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** An inline error. It draws nothing without a message. */
export function FieldError({message, style}) {
    useAnnouncement(message);
    return message ? (
        <Row role="alert" aria-live="polite" gap={6} style={style}>
            <Icon as={CircleAlert} size={16} tone="danger" />
            <Text variant="label" tone="danger" grow>
                {message}
            </Text>
        </Row>
    ) : null;
}
