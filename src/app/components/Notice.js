import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {makeStyles} from 'app/theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const LOOKS = {info: [Info, 'accent'], success: [CircleCheck, 'accent'], warning: [TriangleAlert, 'warning'], danger: [CircleAlert, 'danger']};

/** A banner. `tone`: info, success, warning or danger. `action` is `{label, onPress}`. */
export function Notice({message, detail, tone = 'info', icon, action, onDismiss, style}) {
    const styles = useStyles();
    const [glyph, color] = LOOKS[tone];
    useAnnouncement(tone === 'danger' && message);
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
            </Column>
            {action && <Button small variant="plain" {...action} />}
            {onDismiss && <IconButton icon={X} label="Dismiss" tone="textMuted" onPress={onDismiss} />}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    notice: {paddingLeft: 14, paddingRight: 4, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    words: {paddingVertical: 13, paddingHorizontal: 10},
}));
