import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from 'app/theme';

/** `variant` names a type style and `tone` a colour of the theme, whose sizes already follow the system's. */
export function Text({variant = 'body', tone = 'text', weight, center, grow, style, ...rest}) {
    const theme = useTheme();
    return (
        <NativeText
            allowFontScaling={false}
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
