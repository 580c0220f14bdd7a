import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {isCancelled} from 'core/cancel';
import {messageOf} from 'core/errors';
import {formatBytes} from 'core/numbers';
import {FRAME_RATE, clockTime} from 'core/recording/format';
import {Button, Column, EmptyState, ProgressBar, Row, Screen, Text, useBackButton, useDialogs, useLayout, useTextRoom} from 'app/components';
import {useEditorState} from '../hooks';
import {EncoderPage} from './EncoderPage';
import {useEncoding} from './useEncoding';
import {VideoActions} from './VideoActions';
import {VideoFrame, VideoPreview} from './VideoFrame';

const DISCARD = {title: 'Discard this video?', message: 'It hasn’t been saved or shared.', confirmLabel: 'Discard', cancelLabel: 'Keep', destructive: true};

function Progress({progress, stacked, onCancel}) {
    const Line = stacked ? Column : Row;
    return (
        <Line gap={16}>
            <Column grow={!stacked} gap={8}>
                <Row spread>
                    <Text variant="button">Making the video</Text>
                    <Text variant="label" tone="textMuted">{`${Math.round(progress * 100)}%`}</Text>
                </Row>
                <ProgressBar label="Making the video" value={progress} />
            </Column>
            <Button variant="secondary" label="Cancel" onPress={onCancel} />
        </Line>
    );
}

function Waiting({length, error, onStart, onStartSilent, onDiscard}) {
    const hasFailed = error && !isCancelled(error);
    const words = hasFailed
        ? {icon: VideoOff, title: messageOf(error), message: error.reason}
        : {icon: Video, title: 'Your recording is kept', message: `It is ${length} long. Make it into a video to save or share it.`};
    return (
        <EmptyState {...words}>
            {error?.code !== 'no_encoder' && <Button label={hasFailed ? 'Try again' : 'Make the video'} onPress={onStart} />}
            {error?.code === 'encoding_failed' && onStartSilent && <Button variant="secondary" label="Make it without sound" onPress={onStartSilent} />}
            <Button variant="danger" label="Discard" onPress={onDiscard} />
        </EmptyState>
    );
}

function TakeScreen({take}) {
    const {discard} = useEditorState((state) => state.recorder);
    const dialogs = useDialogs();
    const {short, insets} = useLayout();
    const stacked = useTextRoom() < 320 || short;
    const {calls, cancel, progress, video, error, start, startSilent} = useEncoding(take);
    const isKept = useRef(false);
    const leave = async () => (isKept.current || (await dialogs.confirm(DISCARD))) && discard();
    const length = clockTime(Math.max(1, Math.round(take.frames / FRAME_RATE)));
    const header = {title: 'Your video', backLabel: 'Scene', onBack: leave};
    useBackButton(leave);

    if (!video && !calls) {
        return (
            <Screen scroll {...header}>
                <Waiting {...{length, error}} onStart={start} onStartSilent={take.hasSound && startSilent} onDiscard={leave} />
            </Screen>
        );
    }
    const controls = (
        <>
            <Text center variant="label" tone="textMuted" style={styles.facts}>
                {video ? `${length} · 720p · ${formatBytes(video.bytes)}` : 'Keep Scenelark open meanwhile'}
            </Text>
            {video ? (
                <VideoActions {...{video, stacked}} name={take.name} onKept={() => (isKept.current = true)} />
            ) : (
                <Progress {...{progress, stacked}} onCancel={cancel} />
            )}
        </>
    );
    return (
        <Screen {...header} footer={!short && controls}>
            <View style={[styles.body, short && {paddingBottom: insets.bottom}]}>
                <VideoFrame aspect={take.width / take.height}>{video ? <VideoPreview uri={video.uri} /> : <EncoderPage calls={calls} />}</VideoFrame>
                {short && (
                    <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
                        {controls}
                    </ScrollView>
                )}
            </View>
        </Screen>
    );
}

/** Makes the editor's take into a video, and previews it. Leaving removes both. */
export function VideoMode() {
    const take = useEditorState((state) => state.take);
    return take ? <TakeScreen take={take} /> : null;
}
VideoMode.coversScene = true;

const styles = StyleSheet.create({
    body: {flex: 1, flexDirection: 'row'},
    side: {flexGrow: 0, width: 290},
    sideContent: {flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 16, paddingRight: 16},
    facts: {paddingBottom: 4},
});
