import {useEffect, useState} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {formatNumber, readTypedNumber, withUnit} from 'core/numbers';
import {makeStyles, useTheme} from 'app/theme';
import {Text} from './Text';
import {useLatest} from './useLatest';

// The decimal pads have no minus sign.
const SIGNED_KEYBOARD = Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'});

/**
 * A small box for typing a number in `range`. A good one goes to `onCommit`. For a bad one `onProblem` gets what is
 * allowed, and nothing changes; it gets null once the problem is gone.
 */
export function NumberField({range, label = range.label, value, digits = 2, prefix, prefixTone, disabled, onCommit, onProblem, style}) {
    const styles = useStyles();
    const {scheme} = useTheme();
    const [typed, setTyped] = useState(null);

    function finish() {
        if (!typed) {
            return;
        }
        setTyped(null);
        try {
            const number = readTypedNumber(typed.text, range);
            onProblem?.(null);
            typed.onCommit(number);
        } catch (error) {
            onProblem?.(error.message);
        }
    }
    // Closing a panel removes the field without a blur.
    const latestFinish = useLatest(finish);
    useEffect(() => () => latestFinish.current(), [latestFinish]);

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
                value={typed?.text ?? withUnit(formatNumber(value, digits), range.unit)}
                readOnly={disabled}
                selectTextOnFocus
                keyboardType={range.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
                keyboardAppearance={scheme}
                enterKeyHint="done"
                allowFontScaling={false}
                // The number goes to what it was typed for, even if the selection changes before the blur.
                onChangeText={(text) => setTyped({text, onCommit})}
                onBlur={finish}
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
