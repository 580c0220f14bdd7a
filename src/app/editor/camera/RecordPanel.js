import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import {LIMITS} from 'core/limits';
import {TURNTABLE_SECONDS} from 'core/recording/format';
import {noEncoder} from 'core/recording/problems';
import {useCameraView} from 'app/camera';
import {Notice, Text} from 'app/components';
import {useEditor, useEditorState} from '../hooks';
import {Panel} from '../Panel';
import {Tile, TileGrid} from '../Tile';
import {EncoderPage} from './EncoderPage';

function Choices() {
    const {start, turntable} = useEditorState((state) => state.recorder);
    const {isShown} = useCameraView(useEditor().stage);
    return (
        <>
            <TileGrid>
                <Tile icon={Play} title="Playing" hint="With captions and score" onPress={() => start({andPlay: true})} />
                <Tile icon={Pencil} title="Editing" hint="As you build and sketch" onPress={() => start()} />
                <Tile icon={Rotate3d} title="Turntable" hint={`Once around the scene on its backdrop, in ${TURNTABLE_SECONDS} s`} onPress={() => turntable()} />
            </TileGrid>
            <Text variant="label" weight={400} tone="textMuted">
                {`The video shows the scene ${isShown ? 'in your room' : 'on its backdrop'}, without handles or buttons. It has no sound.`}
            </Text>
        </>
    );
}

/** The encoder is asked first, so that nobody records for minutes on a device that can't make the video. */
export function RecordPanel() {
    const isRecording = useEditorState((state) => Boolean(state.recording));
    const [canEncode, setCanEncode] = useState(null);
    const {message, reason} = noEncoder();
    const choices = isRecording ? <Text tone="textMuted">A recording is running. Finish it to start another.</Text> : <Choices />;
    return (
        <Panel title="Record video" subtitle={`Up to ${LIMITS.recordingSeconds / 60} minutes`} gap={12}>
            {canEncode === false ? <Notice tone="warning" message={message} detail={reason} /> : choices}
            {canEncode === null && (
                <View aria-hidden style={styles.probe}>
                    <EncoderPage calls={{begin: (found) => setCanEncode(found.canEncode)}} />
                </View>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({probe: {position: 'absolute', width: 1, height: 1, opacity: 0.01}});
