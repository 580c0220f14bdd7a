import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {UIImagePickerPreferredAssetRepresentationMode, VideoExportPreset, launchImageLibraryAsync} from 'expo-image-picker';
import {AppError} from 'core/errors';
import {moveIn} from '../files/devicePaths';
import {explainIfFull} from '../files/explainIfFull';
import {savePicture} from './savePicture';

const pickedDocument = ({uri, name, size}) => ({
    name: name ?? 'File',
    size: size ?? undefined,
    async copyTo(path) {
        // The picked name is someone else's text, so it stays out of our paths.
        const [copy] = await keepLocalCopy({files: [{uri, fileName: 'picked'}], destination: 'cachesDirectory'});
        if (copy.status === 'error') {
            throw explainIfFull(new AppError('unreadable', "The file couldn't be read", {reason: 'If it is in cloud storage, download it first.'}));
        }
        await moveIn(copy.localUri, path);
    },
});

// iOS converts when asked; Android's picker hands over whatever the camera saved.
function pickedPhoto({uri, fileName, fileSize, mimeType}) {
    const needsConverting = /^image\/(?!png|jpe?g|gif|webp)/.test(mimeType ?? '');
    return {
        name: fileName ?? '',
        size: needsConverting ? undefined : fileSize,
        copyTo: async (path) => moveIn(needsConverting ? (await savePicture(uri, {type: 'jpg'})).uri : uri, path),
    };
}

/** @returns {import('core/ports/pickers').Pickers} */
export const createDevicePickers = () => ({
    async pickFiles({multiple = false} = {}) {
        try {
            // No type filter: phones don't know .glb, and a file's content decides anyway.
            return (await pick({allowMultiSelection: multiple})).map(pickedDocument);
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return [];
            }
            throw error;
        }
    },
    async pickPhotos({multiple = false, videos = false} = {}) {
        const {assets} = await launchImageLibraryAsync({
            mediaTypes: videos ? ['images', 'videos'] : ['images'],
            allowsMultipleSelection: multiple,
            // Any lower quality re-encodes, and a GIF would lose its frames.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
            videoExportPreset: VideoExportPreset.H264_1920x1080,
        });
        return (assets ?? []).map(pickedPhoto);
    },
});
