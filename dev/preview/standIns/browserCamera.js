import {AppError} from 'core/errors';

const ACCESS = {granted: 'granted', prompt: 'unasked', denied: 'denied'};

export const openStream = () => navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment', width: 1280, height: 720}});

export const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

/** The Camera port, on the browser's own permission. */
export function createBrowserCamera() {
    let asked;
    const ask = () =>
        openStream()
            .then(closeStream)
            .then(
                () => true,
                (error) => error.name !== 'NotAllowedError',
            );
    return {
        async access() {
            const devices = await navigator.mediaDevices.enumerateDevices();
            return devices.some(({kind}) => kind === 'videoinput') ? ACCESS[(await navigator.permissions.query({name: 'camera'})).state] : 'missing';
        },
        request: () => (asked ??= ask()),
        async openSettings() {
            throw new AppError('no_settings', 'A phone opens its Settings here', {reason: 'In a browser, allow the camera from the address bar.'});
        },
    };
}
