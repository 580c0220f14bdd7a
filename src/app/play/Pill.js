import {Icon, Row, Text} from 'app/components';
import {makeStyles} from 'app/theme';

/** Words that float over a scene. Touches pass through. */
export function Pill({icon, leading, text, lines, style, children, ...rest}) {
    const styles = useStyles();
    return (
        <Row style={[styles.pill, style]} {...rest}>
            {leading}
            {icon && <Icon as={icon} size={18} tone="accent" />}
            {Boolean(text) && (
                <Text variant="button" numberOfLines={lines} style={styles.text}>
                    {text}
                </Text>
            )}
            {children}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    pill: {
        minHeight: target,
        maxWidth: '100%',
        flexShrink: 1,
        paddingHorizontal: 15,
        borderRadius: radius.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        pointerEvents: 'none',
    },
    text: {flexShrink: 1, paddingVertical: 10},
}));
