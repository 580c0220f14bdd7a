import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Square from 'lucide-react-native/icons/square';
import {LIMITS} from 'core/limits';
import {clockTime} from 'core/recording/format';
import {Button, ProgressBar, Row, Text, useLayout} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {makeStyles} from 'app/theme';
import {useViewportActive} from 'app/viewport';
import {useEditor, useEditorState} from '../hooks';

/** Gives the recording its ticks, and returns its whole seconds. */
function useTicks(recording) {
    const [seconds, setSeconds] = useState(0);
    useEffect(() => {
        let request = requestAnimationFrame(function tick() {
            request = requestAnimationFrame(tick);
            recording.tick();
            setSeconds(Math.floor(recording.seconds()));
        });
        return () => cancelAnimationFrame(request);
    }, [recording]);
    return seconds;
}

/** Going out of sight ends the recording, and so does Back, which then leads to the video. */
function useStopOnLeaving(stop) {
    const {store} = useEditor();
    const active = useViewportActive();
    useEffect(() => {
        if (!active) {
            stop();
        }
    }, [active, stop]);
    useEffect(() => {
        const usual = store.getState().mayLeave;
        const mayLeave = () => stop().then(() => false);
        store.setState({mayLeave});
        return () => store.setState((state) => (state.mayLeave === mayLeave ? {mayLeave: usual} : state));
    }, [store, stop]);
}

export function RecordingBar({recording}) {
    const styles = useStyles();
    const {insets} = useLayout();
    const {stop} = useEditorState((state) => state.recorder);
    const seconds = useTicks(recording);
    const {keepAwake} = usePorts();
    useEffect(() => keepAwake(), [keepAwake]);
    useStopOnLeaving(stop);
    // The controls above leave room for the home bar, and this bar takes that room over.
    const homeBar = Math.max(0, insets.bottom - 12);
    return (
        <Row
            role="region"
            aria-label="Recording"
            gap={10}
            style={[
                styles.bar,
                {marginTop: -homeBar, paddingBottom: Math.max(6, insets.bottom), paddingLeft: insets.left + 20, paddingRight: insets.right + 12},
            ]}>
            <View style={styles.dot} />
            <Text role="timer" variant="heading" style={styles.time}>
                {clockTime(seconds)}
            </Text>
            <ProgressBar label="Recorded time" tone="danger" value={seconds / LIMITS.recordingSeconds} style={styles.progress} />
            <Text variant="label" tone="textMuted">
                {clockTime(LIMITS.recordingSeconds)}
            </Text>
            <Button small variant="danger" icon={Square} filledIcon label="Finish" onPress={() => stop()} />
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    bar: {paddingTop: 6, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    dot: {width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.danger},
    time: {fontVariant: ['tabular-nums']},
    progress: {flex: 1},
}));
