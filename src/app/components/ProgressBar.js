import {View} from 'react-native';
import {makeStyles, useTheme} from 'app/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({value, label, tone = 'accent', style}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
    return (
        <View role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={[styles.track, style]}>
            <View style={[styles.track, value > 0 && styles.begun, {width: `${percent}%`, backgroundColor: colors[tone]}]} />
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({track: {height: 4, borderRadius: radius.pill, backgroundColor: colors.border}, begun: {minWidth: 6}}));
