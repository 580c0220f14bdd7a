import {useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {makeStyles} from 'app/theme';
import {useLatest} from './useLatest';

const KNOB = 24;
const STEPS = [{name: 'increment'}, {name: 'decrement'}];

const clamp = (value, min = 0, max = 1) => Math.min(max, Math.max(min, value));

const shareOf = (value, {min, max}, log) => clamp(log ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min)) || 0;

function valueAt(share, {range: {min, max}, log, digits}) {
    const exact = log ? Number((min * (max / min) ** share).toPrecision(2)) : min + share * (max - min);
    return clamp(Number(exact.toFixed(digits)), min, max);
}

/**
 * `range` is `{label, min, max}`. `onChange` follows the finger and `onCommit` comes once, when it lifts.
 * `log` spreads a wide range evenly; `track` replaces the plain track's paint.
 */
export function Slider({range, label = range.label, value, log, digits = 2, vertical, disabled, track, onChange, onCommit, style}) {
    const styles = useStyles();
    const [dragged, setDragged] = useState(null);
    const length = useRef(1);
    const held = useRef(null);
    const latest = useLatest({range, log, digits, onChange, onCommit});

    const {gesture, release} = useMemo(() => {
        function follow({x, y}) {
            const along = clamp(((vertical ? y : x) - KNOB / 2) / (length.current - KNOB));
            const next = valueAt(vertical ? 1 - along : along, latest.current);
            if (next !== held.current) {
                held.current = next;
                setDragged(next);
                latest.current.onChange?.(next);
            }
        }
        function letGo() {
            const last = held.current;
            held.current = null;
            if (last !== null) {
                latest.current.onCommit?.(last);
                setDragged(null);
            }
        }
        const pan = Gesture.Pan().runOnJS(true).enabled(!disabled).onStart(follow).onUpdate(follow).onEnd(letGo);
        const tap = Gesture.Tap().runOnJS(true).enabled(!disabled).maxDistance(8).maxDuration(5000).onStart(follow).onEnd(letGo);
        // Only a move along the track is taken, so a panel full of sliders still scrolls.
        return {gesture: Gesture.Race(vertical ? pan.activeOffsetY([-4, 4]) : pan.activeOffsetX([-4, 4]).failOffsetY([-12, 12]), tap), release: letGo};
    }, [vertical, disabled, latest]);
    useEffect(() => release, [release]);

    const share = shareOf(dragged ?? value, range, log);
    const percent = `${share * 100}%`;
    function step({nativeEvent}) {
        const next = valueAt(clamp(share + (nativeEvent.actionName === 'increment' ? 0.05 : -0.05)), latest.current);
        onChange?.(next);
        onCommit?.(next);
    }

    return (
        <GestureDetector gesture={gesture} touchAction={vertical ? 'none' : 'pan-y'}>
            <View
                accessible
                collapsable={false}
                // VoiceOver can adjust it under this name, and not as a "slider".
                accessibilityRole="adjustable"
                aria-label={label}
                aria-disabled={disabled}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(share * 100)}
                aria-valuetext={`${dragged ?? value} ${range.unit ?? ''}`.trim()}
                accessibilityActions={STEPS}
                onAccessibilityAction={step}
                onLayout={({nativeEvent: {layout}}) => (length.current = vertical ? layout.height : layout.width)}
                style={[vertical ? styles.upright : styles.level, disabled && styles.disabled, style]}>
                <View style={[styles.track, vertical ? styles.uprightTrack : styles.levelTrack, track && styles.paintedTrack]}>
                    {track ? <View style={styles.paint}>{track}</View> : <View style={[styles.fill, vertical ? {height: percent} : {width: percent}]} />}
                    <View style={[styles.knob, vertical ? [styles.uprightKnob, {bottom: percent}] : [styles.levelKnob, {left: percent}]]} />
                </View>
            </View>
        </GestureDetector>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    level: {flexGrow: 1, height: target, paddingHorizontal: KNOB / 2, justifyContent: 'center'},
    upright: {flexGrow: 1, width: target, paddingVertical: KNOB / 2, alignItems: 'center'},
    disabled: {opacity: 0.4},
    track: {borderRadius: radius.pill, backgroundColor: colors.border, pointerEvents: 'none'},
    levelTrack: {height: 4, justifyContent: 'center'},
    uprightTrack: {width: 4, flex: 1, alignItems: 'center'},
    paintedTrack: {height: 12},
    paint: {position: 'absolute', inset: 0},
    fill: {position: 'absolute', left: 0, bottom: 0, width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.accent},
    knob: {
        position: 'absolute',
        width: KNOB,
        height: KNOB,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.white,
    },
    levelKnob: {marginLeft: -KNOB / 2},
    uprightKnob: {marginBottom: -KNOB / 2},
}));
