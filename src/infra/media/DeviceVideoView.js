import {useEventListener} from 'expo';
import {VideoView, useVideoPlayer} from 'expo-video';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

/** @param {import('core/ports/pictures').VideoViewProps} props */
export function DeviceVideoView({uri, loop, muted, paused, startAt, onTime, onShown, onError}) {
    const player = useVideoPlayer(uri, (fresh) => {
        // Several videos play at once, and none should stop the others or the user's music.
        fresh.audioMixingMode = 'mixWithOthers';
        // A video that loops on a wall would keep an unattended phone awake until its battery is flat.
        fresh.keepScreenOnWhilePlaying = false;
        fresh.timeUpdateEventInterval = 0.25;
        fresh.currentTime = startAt();
    });

    useEventListener(player, 'timeUpdate', ({currentTime}) => onTime(currentTime));
    useEventListener(player, 'statusChange', ({status}) => status === 'error' && onError());

    useEffect(() => {
        player.loop = loop;
        player.muted = muted;
        if (paused) {
            player.pause();
        } else {
            player.play();
        }
    }, [player, loop, muted, paused]);

    // Android's default surface ignores transforms and can't lie under the GL view.
    return (
        <VideoView
            player={player}
            surfaceType="textureView"
            contentFit="fill"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            onFirstFrameRender={onShown}
            style={StyleSheet.absoluteFill}
        />
    );
}
