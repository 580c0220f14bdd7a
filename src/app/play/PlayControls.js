import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Notice, useBackButton, useLatest, useLayout} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useTheme} from 'app/theme';
import {messageOf} from 'core/errors';
import {Pill} from './Pill';
import {PlayBar} from './PlayBar';
import {PlayOverlays} from './PlayOverlays';
import {usePlay} from './usePlay';
import {usePlayState} from './usePlayState';

/** A story or a video is watched without a touch, for longer than a phone waits before it locks. */
function StayAwake({play}) {
    const {keepAwake} = usePorts();
    const isPlaying = usePlayState(play, (state) => state.status === 'playing');
    useEffect(() => (isPlaying ? keepAwake() : undefined), [isPlaying, keepAwake]);
    return null;
}

/**
 * Plays `scene` on `stage` while it is rendered, as a Viewport's child. `systems` replaces the usual ones (see core/play/systems).
 * Someone who is `following` another's Play can only leave it. `extras` adds `Buttons` and `Notices` to the bar, and each gets the `stage`.
 * `onPlay(play)` hears each run begin, and may return a function to be called when it ends.
 */
export function PlayControls({stage, scene, title, systems, following, extras, onPlay, onStop}) {
    const {colors, target} = useTheme();
    const {insets} = useLayout();
    const {play, round, error, restart} = usePlay(stage, scene, systems);
    const latestOnPlay = useLatest(onPlay);
    const onRestart = following ? undefined : restart;
    const top = insets.top + 8;
    useBackButton(onStop, Boolean(onStop));
    useEffect(() => (play ? latestOnPlay.current?.(play) : undefined), [play, latestOnPlay]);

    return (
        <>
            <View style={[styles.spacer, {height: top + target}]} />
            {play && <StayAwake play={play} />}
            {play ? (
                <PlayOverlays key={round} {...{play, stage, onRestart}} />
            ) : (
                <View style={styles.middle}>
                    {error ? (
                        <Notice
                            tone="danger"
                            message="This scene couldn’t start"
                            detail={messageOf(error)}
                            action={{label: 'Try again', onPress: restart}}
                            style={styles.notice}
                        />
                    ) : (
                        <Pill leading={<ActivityIndicator color={colors.accent} />} text="Loading the scene…" />
                    )}
                </View>
            )}
            <PlayBar
                {...{play, scene, title, onRestart, onStop}}
                buttons={extras && <extras.Buttons stage={stage} />}
                notices={extras && <extras.Notices stage={stage} />}
                style={[styles.bar, {top, left: insets.left + 16, right: insets.right + 16}]}
            />
        </>
    );
}

const styles = StyleSheet.create({
    spacer: {pointerEvents: 'none'},
    middle: {flex: 1, padding: 16, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
    notice: {width: '100%', maxWidth: 420},
    bar: {position: 'absolute'},
});
