import {VisionCamera, getDefaultCameraDevice, useVideoOutput} from 'react-native-vision-camera';
import {createDeviceCamera} from '../deviceCamera';
import {DeviceCameraFeed} from '../DeviceCameraFeed';
import {recordFootage} from '../recordFootage';

jest.mock('react', () => ({...jest.requireActual('react'), useImperativeHandle() {}}));
jest.mock('react-native', () => ({Linking: {}, StyleSheet: {}}));
jest.mock('../../files/devicePaths', () => ({barePathOf: (path) => `/data/${path}`}));
jest.mock('react-native-vision-camera', () => ({
    ...jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions'),
    ...jest.requireActual('react-native-vision-camera/src/utils/CommonDynamicRanges'),
    Camera: 'Camera',
    VisionCamera: {cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn(async () => false)},
    getDefaultCameraDevice: jest.fn(async () => ({})),
    useVideoOutput: jest.fn(),
}));

const settled = () => new Promise(setImmediate);

test('one refusal on Android, which leaves the status as it was, brings no second prompt', async () => {
    const camera = createDeviceCamera();
    expect([await camera.request(), await camera.access(), await camera.request()]).toEqual([false, 'unasked', false]);
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('a restricted camera counts as denied, and a device without a back camera has none', async () => {
    VisionCamera.cameraPermissionStatus = 'restricted';
    expect(await createDeviceCamera().access()).toBe('denied');
    getDefaultCameraDevice.mockResolvedValueOnce(undefined);
    expect(await createDeviceCamera().access()).toBe('missing');
});

test('the feed can lie under GL, follows the layout, and records a silent, unstabilised 720p MP4', () => {
    const {props} = DeviceCameraFeed({});
    expect(props).toMatchObject({implementationMode: 'compatible', orientationSource: 'interface'});
    expect(props.constraints).toEqual(expect.arrayContaining([{videoStabilizationMode: 'off'}, {previewStabilizationMode: 'off'}]));
    expect(useVideoOutput).toHaveBeenCalledWith({targetResolution: {width: 720, height: 1280}, targetBitRate: 5e6, fileType: 'mp4', enableAudio: false});
});

describe('recording', () => {
    async function record(stopRecording) {
        const startRecording = jest.fn(async () => {});
        const output = {setOutputSettings: jest.fn(), createRecorder: jest.fn(async () => ({startRecording, stopRecording}))};
        const onEnd = jest.fn();
        const footage = await recordFootage(output, 'ann/camera.mp4', onEnd);
        const [finish, fail] = startRecording.mock.lastCall;
        return {output, footage, onEnd, finish, fail};
    }

    test('writes H.264 to a bare path, and stops only once the file is closed', async () => {
        const {output, footage, finish} = await record(async () => {});
        expect(output.setOutputSettings).toHaveBeenCalledWith({codec: 'h264'});
        expect(output.createRecorder).toHaveBeenCalledWith({filePath: '/data/ann/camera.mp4', maxDuration: 181});
        const stopped = jest.fn();
        footage.stop().then(stopped);
        await settled();
        expect(stopped).not.toHaveBeenCalled();
        finish('/data/ann/camera.mp4', 'stopped');
        await settled();
        expect(stopped).toHaveBeenCalled();
    });

    test('one that ended by itself is reported, and can still be stopped', async () => {
        const {footage, onEnd, fail} = await record(() => Promise.reject(new Error('Not currently recording!')));
        fail(new Error('Insufficient storage'));
        await footage.stop();
        expect(onEnd).toHaveBeenCalledTimes(1);
    });
});
