import {Platform, TextInput, View} from 'react-native';
import {formatNumber, readTypedNumber, withUnit} from 'core/numbers';
import {makeStyles, useTheme} from 'app/theme';
import {Text} from './Text';
import {useTypedText} from './useTypedText';

// The decimal pads have no minus sign.
const SIGNED_KEYBOARD = Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'});

/**
 * A small box for typing a number in `range`. A good one goes to `onCommit`. For a bad one `onProblem` gets what is
 * allowed, and nothing changes; it gets null once the problem is gone.
 */
export function NumberField({range, label = range.label, value, digits = 2, prefix, prefixTone, disabled, onCommit, onProblem, style}) {
    const styles = useStyles();
    const {scheme} = useTheme();
    const [typed, typing] = useTypedText((text) => {
        try {
            const number = readTypedNumber(text, range);
            onProblem?.(null);
            onCommit(number);
        } catch (error) {
            onProblem?.(error.message);
        }
    });

    return (
        <View style={[styles.target, disabled && styles.disabled, style]}>
            <View style={[styles.box, prefix && styles.tallBox]} />
            {prefix && (
                <Text variant="label" weight={600} tone={prefixTone} style={styles.prefix}>
                    {prefix}
                </Text>
            )}
            <TextInput
                aria-label={label}
                value={typed ?? withUnit(formatNumber(value, digits), range.unit)}
                readOnly={disabled}
                selectTextOnFocus
                keyboardType={range.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
                keyboardAppearance={scheme}
                enterKeyHint="done"
                allowFontScaling={false}
                {...typing}
                style={[styles.input, prefix && styles.afterPrefix]}
            />
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, type, target, textScale}) => ({
    target: {width: 68 * textScale, minHeight: target, flexDirection: 'row', alignItems: 'center'},
    disabled: {opacity: 0.4},
    box: {position: 'absolute', left: 0, right: 0, top: 6, bottom: 6, borderRadius: radius.value, backgroundColor: colors.surfaceAlt, pointerEvents: 'none'},
    tallBox: {top: 0, bottom: 0, borderRadius: radius.field},
    prefix: {paddingLeft: 12, paddingRight: 8},
    input: {
        position: 'relative',
        flex: 1,
        minWidth: 0,
        minHeight: target,
        padding: 0,
        textAlign: 'center',
        color: colors.text,
        fontFamily: type.label.fontFamily,
        fontSize: type.label.fontSize,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    afterPrefix: {textAlign: 'left'},
}));
