import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {isCancelled} from 'core/cancel';
import {messageOf} from 'core/errors';
import {formatBytes} from 'core/numbers';
import {FRAME_RATE, clockTime} from 'core/recording/format';
import {Button, Column, EmptyState, ProgressBar, Row, Screen, Text, useBackButton, useDialogs} from 'app/components';
import {useEditorState} from '../hooks';
import {EncoderPage} from './EncoderPage';
import {useEncoding} from './useEncoding';
import {VideoActions} from './VideoActions';
import {VideoFrame, VideoPreview} from './VideoFrame';

const DISCARD = {title: 'Discard this video?', message: 'It hasn’t been saved or shared.', confirmLabel: 'Discard', cancelLabel: 'Keep', destructive: true};

const Progress = ({progress, onCancel}) => (
    <Row gap={16}>
        <Column grow gap={8}>
            <Row spread>
                <Text variant="button">Making the video</Text>
                <Text variant="label" tone="textMuted">{`${Math.round(progress * 100)}%`}</Text>
            </Row>
            <ProgressBar label="Making the video" value={progress} />
        </Column>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </Row>
);

function Waiting({length, error, onStart, onDiscard}) {
    const hasFailed = error && !isCancelled(error);
    const words = hasFailed
        ? {icon: VideoOff, title: messageOf(error), message: error.reason}
        : {icon: Video, title: 'Your recording is kept', message: `It is ${length} long. Make it into a video to save or share it.`};
    return (
        <EmptyState {...words}>
            {error?.code !== 'no_encoder' && <Button label={hasFailed ? 'Try again' : 'Make the video'} onPress={onStart} />}
            <Button variant="danger" label="Discard" onPress={onDiscard} />
        </EmptyState>
    );
}

function TakeScreen({take}) {
    const {discard} = useEditorState((state) => state.recorder);
    const dialogs = useDialogs();
    const {calls, cancel, progress, video, error, start} = useEncoding(take);
    const isKept = useRef(false);
    const leave = async () => (isKept.current || (await dialogs.confirm(DISCARD))) && discard();
    const length = clockTime(Math.max(1, Math.round(take.frames / FRAME_RATE)));
    const header = {title: 'Your video', backLabel: 'Scene', onBack: leave};
    useBackButton(leave);

    if (!video && !calls) {
        return (
            <Screen scroll {...header}>
                <Waiting {...{length, error}} onStart={start} onDiscard={() => discard()} />
            </Screen>
        );
    }
    const footer = video ? (
        <VideoActions video={video} name={take.name} onKept={() => (isKept.current = true)} />
    ) : (
        <Progress progress={progress} onCancel={cancel} />
    );
    return (
        <Screen {...header} footer={footer}>
            <VideoFrame aspect={take.width / take.height}>{video ? <VideoPreview uri={video.uri} /> : <EncoderPage calls={calls} />}</VideoFrame>
            <Text center variant="label" tone="textMuted" style={styles.facts}>
                {video ? `${length} · 720p · ${formatBytes(video.bytes)}` : 'Keep Scenelark open until it’s ready'}
            </Text>
        </Screen>
    );
}

/** Makes the editor's take into a video, and previews it. Leaving removes both. */
export function VideoMode() {
    const take = useEditorState((state) => state.take);
    return take ? <TakeScreen take={take} /> : null;
}
VideoMode.coversScene = true;

const styles = StyleSheet.create({facts: {paddingBottom: 12}});
