import {AppError} from '../errors.js';

export const storageFull = () => new AppError('storage_full', 'There’s no room for the video', {reason: 'Free some space on this device, then try again.'});

export const noEncoder = () =>
    new AppError('no_encoder', 'This device can’t make videos', {reason: 'It has no H.264 encoder. Updating iOS or Android System WebView may add one.'});

export const encodingFailed = (cause) =>
    new AppError('encoding_failed', 'The video couldn’t be made', {reason: 'Your recording is kept. Leave Scenelark open while it tries again.', cause});

export const cameraFailed = (cause) =>
    new AppError('camera_failed', 'The camera couldn’t record', {reason: 'Check that this device has free space, or switch the camera view off.', cause});
