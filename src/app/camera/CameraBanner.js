import X from 'lucide-react-native/icons/x';
import {Column, Icon, IconButton, Row, Text, Touchable, useLayout} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';

/** A banner that hides little of the scene: all of it is the `action`'s button, and it is only as wide as its words. */
export function CameraBanner({icon, tone = 'accent', message, detail, action, onDismiss}) {
    const styles = useStyles();
    const {width, height} = useLayout();
    const hasRoomForIcon = Math.min(width, height) / useTheme().textScale >= 300;
    return (
        <Row role="status" gap={0} style={styles.banner}>
            <Touchable
                label={[message, detail, action.label].filter(Boolean).join('. ')}
                onPress={action.onPress}
                style={[styles.main, !onDismiss && styles.whole]}>
                {hasRoomForIcon && <Icon as={icon} size={18} tone={tone} />}
                <Column gap={2} style={styles.words}>
                    <Text variant="label" weight={600}>
                        {message}
                    </Text>
                    {detail && (
                        <Text variant="label" weight={400} tone="textMuted">
                            {detail}
                        </Text>
                    )}
                    <Text variant="label" weight={600} tone="accent">
                        {action.label}
                    </Text>
                </Column>
            </Touchable>
            {onDismiss && <IconButton icon={X} label="Dismiss" tone="textMuted" onPress={onDismiss} />}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    banner: {alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    main: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14, paddingVertical: 10},
    whole: {paddingRight: 16},
    words: {flexShrink: 1},
}));
