import {View} from 'react-native';
import {makeStyles} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One choice among a few `options` (`{value, label}`). With `tabs` they are announced as tabs. */
export function Segmented({label, options, value, onChange, tabs, style}) {
    const styles = useStyles();
    return (
        <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const chosen = option.value === value;
                const state = tabs ? {role: 'tab', 'aria-selected': chosen} : {role: 'radio', 'aria-checked': chosen};
                return (
                    <Touchable key={String(option.value)} label={option.label} onPress={() => onChange(option.value)} style={styles.target} {...state}>
                        <View style={[styles.segment, chosen && styles.chosen]}>
                            <Text variant="label" weight={600} tone={chosen ? 'onAccent' : 'textMuted'} numberOfLines={1}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target, textScale}) => ({
    track: {flexDirection: 'row', paddingHorizontal: 4, borderRadius: radius.pill, backgroundColor: colors.surfaceAlt},
    // In large text, a long word takes room from the short ones.
    target: {flexGrow: 1, flexShrink: 1, flexBasis: textScale > 1.1 ? 'auto' : 0, minWidth: target, minHeight: target, paddingVertical: 4},
    segment: {flexGrow: 1, paddingHorizontal: 4, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center'},
    chosen: {backgroundColor: colors.accent},
}));
