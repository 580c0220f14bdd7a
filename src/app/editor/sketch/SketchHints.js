import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {LIMITS} from 'core/limits';
import {formatCount} from 'core/numbers';
import {Text} from 'app/components';
import {makeStyles} from 'app/theme';
import {useFollowsDevice} from 'app/viewport';
import {useEditor} from '../hooks';
import {useEaselState} from './useSitting';

const NEARLY_FULL = 0.1 * LIMITS.scenePoints;

const HINTS = {
    eraser: 'Tap or swipe over strokes to erase them',
    recolor: 'Tap or swipe over strokes to give them this colour',
    eyedropper: 'Tap a stroke or an object to take its colour',
    view: 'Drag to turn. Two fingers slide and zoom.',
    sheet: 'Draw one line, then turn the view to draw on its sheet',
    moveGuide: 'Tap or drag to where the guide goes',
    moveAxis: 'Tap or drag to where the axis goes',
};

/** What the tool in hand wants next, and a warning as the scene fills up. */
export function SketchHints({easel, pad}) {
    const styles = useStyles();
    const {tool} = useEaselState(easel);
    const blank = useSyncExternalStore(pad.subscribe, () => pad.strokeCount() === 0);
    const left = useSyncExternalStore(pad.subscribe, () => Math.min(NEARLY_FULL, pad.pointsLeft()));
    const howToDraw = useFollowsDevice(useEditor().stage)
        ? 'Draw with a finger, or hold it down and sweep the device.'
        : 'One finger draws. Two turn and zoom.';
    const hint = HINTS[tool] ?? (blank && howToDraw);
    const warning =
        left > 0 ? `Nearly full: ${formatCount(left)} of ${formatCount(LIMITS.scenePoints)} points left` : 'This scene is full. Erase strokes to draw more.';

    return (
        <View aria-live="polite" style={styles.stack}>
            {left < NEARLY_FULL && (
                <Text center variant="caption" tone="warning" style={styles.bubble}>
                    {warning}
                </Text>
            )}
            {hint && (
                <Text center variant="caption" style={styles.bubble}>
                    {hint}
                </Text>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    stack: {flex: 1, gap: 4, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none'},
    bubble: {paddingHorizontal: 12, paddingVertical: 6, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface},
}));
