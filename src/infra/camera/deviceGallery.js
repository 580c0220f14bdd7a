import {CameraRoll, iosReadGalleryPermission, iosRequestReadWriteGalleryPermission} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {AppError} from 'core/errors';
import {fileAt} from '../files/devicePaths';

// Later versions save through MediaStore, which needs no permission.
const LAST_ANDROID_TO_ASK = 28;

async function mayWrite() {
    // The library reads a video back after saving it, and with add-only access reports that as a failure to save.
    if (Platform.OS === 'ios') {
        return ['granted', 'limited'].includes(await iosRequestReadWriteGalleryPermission());
    }
    return Platform.Version > LAST_ANDROID_TO_ASK || (await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE)) === 'granted';
}

/** @type {import('core/ports/gallery').Gallery} */
export const deviceGallery = {
    isDenied: async () => Platform.OS === 'ios' && ['denied', 'blocked', 'unavailable'].includes(await iosReadGalleryPermission('readWrite')),
    async saveVideo(path) {
        if (!(await mayWrite())) {
            return false;
        }
        try {
            await CameraRoll.saveAsset(fileAt(path).uri, {type: 'video'});
            return true;
        } catch (cause) {
            throw new AppError('not_saved', 'The video couldn’t be saved', {reason: 'Check that this device has free space, or share it instead.', cause});
        }
    },
};
