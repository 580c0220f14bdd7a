import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CommonDynamicRanges, CommonResolutions, useVideoOutput} from 'react-native-vision-camera';
import {BIT_RATE, FRAME_RATE} from 'core/recording/format';
import {recordFootage} from './recordFootage';

// Stabilising crops and delays the picture, which would then slide against the scene.
const CONSTRAINTS = [{videoStabilizationMode: 'off'}, {previewStabilizationMode: 'off'}, {videoDynamicRange: CommonDynamicRanges.ANY_SDR}, {fps: FRAME_RATE}];

/** @param {import('core/ports/camera').CameraFeedProps} props */
export function DeviceCameraFeed({ref, onShown, onError}) {
    const output = useVideoOutput({targetResolution: CommonResolutions.HD_16_9, targetBitRate: BIT_RATE, fileType: 'mp4', enableAudio: false});
    useImperativeHandle(ref, () => ({record: (path, onEnd) => recordFootage(output, path, onEnd)}), [output]);

    // Android's default surface can't lie under the GL view. The file follows the layout, also when rotation is locked.
    return (
        <Camera
            isActive
            device="back"
            outputs={[output]}
            constraints={[{resolutionBias: output}, ...CONSTRAINTS]}
            implementationMode="compatible"
            orientationSource="interface"
            resizeMode="cover"
            onPreviewStarted={onShown}
            onError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}
