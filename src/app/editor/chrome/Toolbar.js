import {View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {makeStyles} from 'app/theme';
import {useToolButtons} from './useToolButtons';

export function Toolbar({style}) {
    const styles = useStyles();
    const buttons = useToolButtons().bar;
    return (
        <View role="toolbar" aria-label="Tools" style={[styles.bar, {maxWidth: buttons.length * 72}, style]}>
            {buttons.map(({label, icon, active, onPress}) => (
                <Touchable key={label} label={label} aria-expanded={active} onPress={onPress} style={[styles.button, active && styles.active]}>
                    <Icon as={icon} size={22} tone={active ? 'accent' : 'text'} />
                    <Text variant="caption" tone={active ? 'accent' : 'text'} numberOfLines={1} allowFontScaling={false} style={styles.label}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    bar: {
        width: '100%',
        alignSelf: 'center',
        flexDirection: 'row',
        padding: 3,
        borderRadius: radius.toolbar,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    button: {flex: 1, height: 56, gap: 3, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center'},
    active: {backgroundColor: colors.accentSoft},
    // As in the system's tab bars, these labels keep their size.
    label: {fontSize: 12, lineHeight: 16},
}));
