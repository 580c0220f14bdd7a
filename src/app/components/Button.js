import {ActivityIndicator} from 'react-native';
import {makeStyles, useTheme} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TONES = {primary: 'onAccent', secondary: 'text', soft: 'accent', muted: 'text', danger: 'danger', plain: 'accent'};

/** `variant`: primary, secondary (outlined), soft, muted, danger (outlined) or plain (text only). */
export function Button({label, icon, iconAfter, filledIcon, variant = 'primary', tone = TONES[variant], small, grow, busy, disabled, style, ...rest}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const iconSize = small ? 16 : 18;
    return (
        <Touchable
            label={label}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[styles.button, small && styles.small, styles[variant], grow && styles.grow, style]}
            {...rest}>
            {busy ? <ActivityIndicator size="small" color={colors[tone]} /> : icon && <Icon as={icon} size={iconSize} tone={tone} filled={filledIcon} />}
            <Text variant="button" tone={tone} center numberOfLines={2} style={styles.label}>
                {label}
            </Text>
            {iconAfter && <Icon as={iconAfter} size={iconSize} tone={tone} />}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => {
    const outlined = {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border};
    return {
        button: {
            minHeight: 48,
            paddingHorizontal: 20,
            paddingVertical: 4,
            borderRadius: radius.pill,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 8,
        },
        small: {minHeight: target, minWidth: target, paddingHorizontal: 14, gap: 6},
        grow: {flex: 1, paddingHorizontal: 8},
        label: {flexShrink: 1},
        primary: {backgroundColor: colors.accent},
        secondary: outlined,
        danger: outlined,
        soft: {backgroundColor: colors.accentSoft},
        muted: {backgroundColor: colors.surfaceAlt},
        plain: {paddingHorizontal: 8},
    };
});
