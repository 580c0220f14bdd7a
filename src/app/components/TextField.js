import {useLayoutEffect, useState} from 'react';
import {TextInput} from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {makeStyles, useTheme} from 'app/theme';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** Inside a Sheet the new value comes one render late, and a phone's field would meanwhile take back the keystroke. */
function useSteadyText({value, onChangeText}) {
    const [typed, setTyped] = useState(null);
    useLayoutEffect(() => setTyped(null), [typed]);
    return {
        value: value === undefined ? value : (typed ?? value),
        onChangeText(text) {
            setTyped(text);
            onChangeText?.(text);
        },
    };
}

/** A labelled text input with its error beneath. `note` stands opposite the label; other props go to the TextInput. */
export function TextField({label, hideLabel, hideError, note, hint, error, icon, secret, trailing, quiet, style, inputStyle, onBlur, onFocus, ...input}) {
    const styles = useStyles();
    const {colors, scheme} = useTheme();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const text = useSteadyText(input);
    const track = (now, listener) => (event) => {
        setFocused(now);
        listener?.(event);
    };
    return (
        <Column gap={8} style={style}>
            {!hideLabel && (
                <Row spread>
                    <Text variant="section" tone="textMuted">
                        {label}
                    </Text>
                    <Text variant="caption" tone="textMuted">
                        {note}
                    </Text>
                </Row>
            )}
            <Row style={[styles.box, quiet && styles.quiet, focused && styles.focused, error && styles.faulty]}>
                {icon && <Icon as={icon} size={18} tone="textMuted" />}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.textMuted}
                    keyboardAppearance={scheme}
                    allowFontScaling={false}
                    {...(secret && {secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false})}
                    onFocus={track(true, onFocus)}
                    onBlur={track(false, onBlur)}
                    style={[styles.input, input.multiline && styles.multiline, inputStyle]}
                    {...input}
                    {...text}
                />
                {secret && (
                    <IconButton
                        icon={revealed ? EyeOff : Eye}
                        label={revealed ? 'Hide what I typed' : 'Show what I typed'}
                        tone="textMuted"
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
                {trailing}
            </Row>
            {!hideError && <FieldError message={error} />}
            {Boolean(hint) && !error && (
                <Text variant="caption" tone="textMuted">
                    {hint}
                </Text>
            )}
        </Column>
    );
}

/** Its placeholder is also its label. */
export function SearchField({placeholder, value, onChangeText, ...rest}) {
    return (
        <TextField
            label={placeholder}
            hideLabel
            quiet
            icon={Search}
            role="searchbox"
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            trailing={value ? <IconButton icon={X} label="Clear" tone="textMuted" onPress={() => onChangeText('')} /> : null}
            {...{placeholder, value, onChangeText}}
            {...rest}
        />
    );
}

const useStyles = makeStyles(({colors, radius, type, target}) => {
    const ring = (color) => ({borderColor: color, outlineColor: color, outlineStyle: 'solid', outlineWidth: 1});
    return {
        box: {minHeight: 48, paddingLeft: 12, borderRadius: radius.field, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface},
        quiet: {minHeight: target, borderColor: colors.border},
        focused: ring(colors.accent),
        faulty: ring(colors.danger),
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: target,
            padding: 0,
            paddingRight: 12,
            color: colors.text,
            fontFamily: type.body.fontFamily,
            fontSize: type.body.fontSize,
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
        multiline: {minHeight: 76, paddingVertical: 12, textAlignVertical: 'top', lineHeight: type.body.lineHeight},
    };
});
