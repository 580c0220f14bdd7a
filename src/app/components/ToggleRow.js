import {View} from 'react-native';
import {makeStyles} from 'app/theme';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A label with a switch. The whole row is the target. */
export function ToggleRow({label, hint, icon, value, onChange, disabled, style}) {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            label={label}
            accessibilityHint={hint}
            aria-checked={Boolean(value)}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={[styles.row, style]}>
            {icon && <Icon as={icon} tone="accent" />}
            <Column gap={2} grow>
                <Text weight={icon && 500}>{label}</Text>
                {Boolean(hint) && (
                    <Text variant="caption" tone="textMuted">
                        {hint}
                    </Text>
                )}
            </Column>
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.knob} />
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    row: {minHeight: target, paddingVertical: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
    track: {width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline},
    on: {alignItems: 'flex-end', backgroundColor: colors.accent},
    knob: {width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white},
}));
