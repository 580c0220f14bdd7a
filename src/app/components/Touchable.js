import {Pressable, StyleSheet} from 'react-native';

/** Whatever can be tapped: it dims while pressed and when disabled. `label` is what a screen reader says. */
export function Touchable({label, role = 'button', disabled, style, ...rest}) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.4}});
