import Pause from 'lucide-react-native/icons/pause';
import Pointer from 'lucide-react-native/icons/pointer';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Notice, Rise, Text, useLayout} from 'app/components';
import {ClearArea, useTouchHandler} from 'app/viewport';
import {hintOf} from 'core/play/hint';
import {createSignal} from 'core/signal';
import {beginHandDrag} from 'stage/physics/handDrags';
import {ChartReadout} from './chart';
import {EndCard} from './EndCard';
import {Pill} from './Pill';
import {StoryCard} from './story';
import {usePlayState} from './usePlayState';
import {WebPanels} from './web';

// A tap this many points beside a small object still counts.
const TAP_REACH = 14;

const isTappable = ({physics}) => !physics?.invisible;

/** Takes the player's touches in one run of Play, and shows what it has to say. */
export function PlayOverlays({play, stage, onRestart}) {
    const {insets} = useLayout();
    const [taps] = useState(createSignal);
    const [hint, setHint] = useState(() => hintOf(play.scene));
    const [dismissed, setDismissed] = useState(null);
    const status = usePlayState(play, (state) => state.status);
    const message = usePlayState(play, (state) => state.message);
    const problem = usePlayState(play, (state) => state.problem);
    const isPlaying = status === 'playing';

    useTouchHandler(stage, {
        begin(point) {
            const drag = isPlaying ? beginHandDrag(stage, play, point) : null;
            if (drag) {
                setHint('');
            }
            return drag;
        },
        tap({x, y}) {
            const objectId = stage.pick({x, y}, {reach: TAP_REACH, accept: isTappable})?.id;
            taps.emit({x, y, objectId});
            if (objectId && isPlaying) {
                setHint('');
                play.input({type: 'tap', objectId});
            }
        },
    });

    return (
        <>
            <ChartReadout {...{play, stage, taps}} />
            <WebPanels {...{stage, taps}} />
            <ClearArea>
                <Column gap={8} style={styles.notes}>
                    {problem && problem !== dismissed && (
                        <Notice tone="warning" message={problem} onDismiss={() => setDismissed(problem)} style={styles.notice} />
                    )}
                    {Boolean(message) && (
                        <Rise key={message} style={styles.message}>
                            <Pill role="status" aria-live="polite">
                                <Text variant="heading" center style={styles.words}>
                                    {message}
                                </Text>
                            </Pill>
                        </Rise>
                    )}
                    {status === 'paused' && <Pill icon={Pause} text="Paused" />}
                    {isPlaying && Boolean(hint) && <Pill icon={Pointer} text={hint} />}
                    {status === 'ended' && <EndCard {...{play, onRestart}} />}
                </Column>
            </ClearArea>
            <Column style={[styles.bottom, {paddingBottom: Math.max(insets.bottom, 12), paddingLeft: insets.left + 12, paddingRight: insets.right + 12}]}>
                {status !== 'ended' && <StoryCard {...{play, stage, taps}} />}
            </Column>
        </>
    );
}

const styles = StyleSheet.create({
    notes: {position: 'absolute', left: 16, right: 16, bottom: 12, alignItems: 'center', pointerEvents: 'box-none'},
    notice: {width: '100%', maxWidth: 420},
    message: {maxWidth: '100%', pointerEvents: 'none'},
    words: {flexShrink: 1, maxWidth: 420, paddingVertical: 12, paddingHorizontal: 6},
    bottom: {flexShrink: 1, pointerEvents: 'box-none'},
});
