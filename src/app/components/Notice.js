import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {makeStyles} from 'app/theme';
import {useTextRoom} from './AppFrame';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const LOOKS = {info: [Info, 'accent'], success: [CircleCheck, 'accent'], warning: [TriangleAlert, 'warning'], danger: [CircleAlert, 'danger']};

const ROOM_FOR_ACTION = 290;

/** A banner. `tone`: info, success, warning or danger. `action` is `{label, onPress}`. */
export function Notice({message, detail, tone = 'info', icon, action, onDismiss, style}) {
    const styles = useStyles();
    const [glyph, color] = LOOKS[tone];
    useAnnouncement(tone === 'danger' && message);
    const below = useTextRoom() < ROOM_FOR_ACTION;
    const button = action && <Button small variant="plain" style={below && styles.below} {...action} />;
    return (
        <Row role={tone === 'danger' ? 'alert' : 'status'} gap={0} style={[styles.notice, style]}>
            <Icon as={icon ?? glyph} size={18} tone={color} />
            <Column gap={2} grow style={styles.words}>
                <Text variant="label" weight={600}>
                    {message}
                </Text>
                {Boolean(detail) && (
                    <Text variant="label" weight={400} tone="textMuted">
                        {detail}
                    </Text>
                )}
                {below && button}
            </Column>
            {!below && button}
            {onDismiss && <IconButton icon={X} label="Dismiss" tone="textMuted" onPress={onDismiss} />}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    notice: {paddingLeft: 14, paddingRight: 4, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    below: {alignSelf: 'flex-start', marginLeft: -8, marginBottom: -10},
    words: {paddingVertical: 13, paddingHorizontal: 10},
}));
