import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import Pointer from 'lucide-react-native/icons/pointer';
import {Column, Notice, Rise, Text, useAnnouncement, useLayout} from 'app/components';
import {EndCard} from './EndCard';
import {Pill} from './Pill';
import {usePlayState} from './usePlayState';

/** What Play has to say, at the foot of the scene. The `hint` gives way to everything else. */
export function PlayNotes({play, hint, onRestart}) {
    const {short} = useLayout();
    const [dismissed, setDismissed] = useState(null);
    const status = usePlayState(play, (state) => state.status);
    const message = usePlayState(play, (state) => state.message);
    const problem = usePlayState(play, (state) => state.problem);
    const showsProblem = Boolean(problem) && problem !== dismissed;
    useAnnouncement(message);
    return (
        <Column gap={8} style={[styles.notes, short && styles.clearOfButtons, short && play.scene.count('steps') === 0 && styles.centred]}>
            {showsProblem && <Notice tone="warning" message={problem} onDismiss={() => setDismissed(problem)} style={styles.notice} />}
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
            {status === 'playing' && Boolean(hint) && !message && !showsProblem && <Pill icon={Pointer} text={hint} />}
            {status === 'ended' && <EndCard {...{play, onRestart}} />}
        </Column>
    );
}

const styles = StyleSheet.create({
    notes: {position: 'absolute', top: 8, left: 16, right: 16, bottom: 12, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
    clearOfButtons: {right: 68},
    centred: {left: 68},
    notice: {width: '100%', maxWidth: 420},
    message: {maxWidth: '100%', pointerEvents: 'none'},
    words: {flexShrink: 1, maxWidth: 420, paddingVertical: 12, paddingHorizontal: 6},
});
