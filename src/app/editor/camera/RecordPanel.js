import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import {LIMITS} from 'core/limits';
import {TURNTABLE_SECONDS} from 'core/recording/format';
import {noEncoder} from 'core/recording/problems';
import {useCameraView} from 'app/camera';
import {Card, ListRow, Notice, Text} from 'app/components';
import {useEditor, useEditorState} from '../hooks';
import {Panel} from '../Panel';
import {EncoderPage} from './EncoderPage';

function Choices({canAddSound = true}) {
    const {start, turntable} = useEditorState((state) => state.recorder);
    const {isShown} = useCameraView(useEditor().stage);
    const sound = canAddSound ? 'It has the sound of the scene’s videos.' : 'This device can’t give it sound.';
    return (
        <>
            <Card rows>
                <ListRow icon={Play} label="Playing" hint="With captions and score" onPress={() => start({andPlay: true})} />
                <ListRow icon={Pencil} label="Editing" hint="As you build and sketch" onPress={() => start()} />
                <ListRow icon={Rotate3d} label="Turntable" hint={`${TURNTABLE_SECONDS} seconds, on the backdrop`} onPress={() => turntable()} />
            </Card>
            <Text variant="label" weight={400} tone="textMuted">
                {`Up to ${LIMITS.recordingSeconds / 60} minutes of the scene ${isShown ? 'in your room' : 'on its backdrop'}, without handles or buttons. ${sound}`}
            </Text>
        </>
    );
}

/** The encoder is asked first, so that nobody records for minutes on a device that can't make the video. */
export function RecordPanel() {
    const isRecording = useEditorState((state) => Boolean(state.recording));
    const [encoder, setEncoder] = useState(null);
    const {message, reason} = noEncoder();
    const choices = isRecording ? <Text tone="textMuted">A recording is running. Finish it to start another.</Text> : <Choices {...encoder} />;
    return (
        <Panel title="Record Video" gap={12}>
            {encoder?.canEncode === false ? <Notice tone="warning" message={message} detail={reason} /> : choices}
            {!encoder && (
                <View aria-hidden style={styles.probe}>
                    <EncoderPage calls={{begin: setEncoder}} />
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({probe: {position: 'absolute', width: 1, height: 1, opacity: 0.01}});
