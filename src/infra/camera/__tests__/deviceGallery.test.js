import {CameraRoll, iosRequestReadWriteGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {deviceGallery} from '../deviceGallery';

jest.mock('react-native', () => ({Platform: {}, PermissionsAndroid: {PERMISSIONS: {}, request: jest.fn()}}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}, iosRequestReadWriteGalleryPermission: jest.fn()}));
jest.mock('../../files/devicePaths', () => ({fileAt: (path) => ({uri: `file:///data/${path}`})}));

beforeEach(() => jest.resetAllMocks());

test.each([
    {OS: 'ios', Version: '18.0', answer: 'limited', saves: true},
    {OS: 'ios', Version: '18.0', answer: 'denied', saves: false},
    {OS: 'android', Version: 28, answer: 'granted', saves: true},
    {OS: 'android', Version: 28, answer: 'never_ask_again', saves: false},
    {OS: 'android', Version: 29, answer: 'never_ask_again', saves: true},
])('$OS $Version, where asking gives "$answer", saves: $saves', async ({OS, Version, answer, saves}) => {
    Object.assign(Platform, {OS, Version});
    (OS === 'ios' ? iosRequestReadWriteGalleryPermission : PermissionsAndroid.request).mockResolvedValue(answer);
    expect(await deviceGallery.saveVideo('a.mp4')).toBe(saves);
    expect(CameraRoll.saveAsset.mock.calls).toEqual(saves ? [['file:///data/a.mp4', {type: 'video'}]] : []);
});

test('a failure to save is explained', async () => {
    Object.assign(Platform, {OS: 'android', Version: 34});
    CameraRoll.saveAsset.mockRejectedValue(new Error('ENOSPC'));
    await expect(deviceGallery.saveVideo('a.mp4')).rejects.toMatchObject({code: 'not_saved'});
});
