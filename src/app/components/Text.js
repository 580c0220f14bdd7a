import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from 'app/theme';

// The system's text size multiplies the app's own, and past this the two together no longer fit a phone.
export const MAX_SYSTEM_TEXT_SCALE = 1.4;

/** `variant` names a type style and `tone` a colour of the theme. */
export function Text({variant = 'body', tone = 'text', weight, center, grow, style, ...rest}) {
    const theme = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_SYSTEM_TEXT_SCALE}
            style={[
                theme.type[variant],
                {color: theme.colors[tone]},
                weight && {fontFamily: theme.families[weight]},
                rest.numberOfLines === 1 && styles.shrink,
                center && styles.center,
                grow && styles.grow,
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({center: {textAlign: 'center'}, grow: {flex: 1}, shrink: {flexShrink: 1}});
