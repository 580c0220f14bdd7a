import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';

/** Draws a Lucide icon in a colour of the theme. */
export function Icon({as: Glyph, size = 20, tone = 'text', filled = false}) {
    const color = useTheme().colors[tone];
    return (
        <View aria-hidden style={styles.icon}>
            <Glyph size={size} color={color} fill={filled ? color : 'none'} />
        </View>
    );
}

const styles = StyleSheet.create({icon: {pointerEvents: 'none'}});
