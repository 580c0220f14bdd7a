import {ScrollView, View} from 'react-native';
import {makeStyles} from 'app/theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function Chip({label, icon, selected, style, ...rest}) {
    const styles = useStyles();
    const tone = selected ? 'accent' : 'text';
    return (
        <Touchable label={label} style={[styles.target, style]} {...rest}>
            <Row gap={6} style={[styles.chip, selected && styles.selected]}>
                {icon && <Icon as={icon} size={14} tone={tone} />}
                <Text variant="label" tone={tone} weight={selected ? 600 : 500} numberOfLines={1}>
                    {label}
                </Text>
            </Row>
        </Touchable>
    );
}

/** One choice among `options` (`{value, label, icon?}`), as chips that wrap, fill even `columns`, or with `scroll` stay on one line. */
export function ChipGroup({label, options, value, onChange, columns, scroll, style}) {
    const styles = useStyles();
    const group = (
        <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap, style]}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    icon={option.icon}
                    selected={option.value === value}
                    style={columns && [styles.grow, {flexBasis: `${100 / (columns + 1)}%`}]}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    return scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" style={styles.line}>
            {group}
        </ScrollView>
    ) : (
        group
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    target: {minHeight: target, minWidth: target, maxWidth: '100%', justifyContent: 'center'},
    chip: {
        minHeight: 32,
        paddingHorizontal: 12,
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
    group: {flexDirection: 'row', columnGap: 8},
    wrap: {flexWrap: 'wrap'},
    grow: {flexGrow: 1},
    line: {flexGrow: 0, flexShrink: 0},
}));
