import {useEffect, useState} from 'react';
import {Animated, Platform} from 'react-native';
import {useTheme} from 'app/theme';
import {useReduceMotion} from './useReduceMotion';

/** A pulsing block that stands where content is loading. */
export function Skeleton({width, height, radius = 'value', style}) {
    const theme = useTheme();
    const still = useReduceMotion();
    const [opacity] = useState(() => new Animated.Value(1));
    useEffect(() => {
        const fade = (toValue) => Animated.timing(opacity, {toValue, duration: 700, useNativeDriver: Platform.OS !== 'web'});
        const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
        if (!still) {
            pulse.start();
        }
        return () => pulse.stop();
    }, [opacity, still]);
    return (
        <Animated.View aria-hidden style={[{width, height, opacity, borderRadius: theme.radius[radius], backgroundColor: theme.colors.surfaceAlt}, style]} />
    );
}
