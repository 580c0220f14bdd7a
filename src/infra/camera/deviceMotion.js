import {Platform} from 'react-native';
import {orientation, setUpdateIntervalForType} from 'react-native-sensors';
import {VisionCamera} from 'react-native-vision-camera';

// Android's default of 0 asks for a rate that needs a permission of its own.
const INTERVAL_MS = 10;

// vision-camera names a phone turned counter-clockwise "right" on Android (ROTATION_90) and "left" on iOS (landscapeRight).
const SCREEN_ANGLES = {android: {up: 0, right: 90, down: 180, left: 270}, ios: {up: 0, left: 90, down: 180, right: 270}};

/** The library starts the sensor a moment after a subscription, and never stops it for one that ended before then. */
function readSensor(onReading, onMissing) {
    let isRunning = false;
    let isWanted = true;
    setUpdateIntervalForType('orientation', INTERVAL_MS);
    const subscription = orientation.subscribe({
        next(reading) {
            isRunning = true;
            return isWanted ? onReading(reading) : subscription.unsubscribe();
        },
        error: () => onMissing?.(),
    });
    return () => {
        isWanted = false;
        if (isRunning) {
            subscription.unsubscribe();
        }
    };
}

const probe = () =>
    new Promise((resolve) => {
        function found() {
            stop();
            resolve(true);
        }
        const stop = readSensor(found, () => resolve(false));
    });

/** @returns {import('core/ports/motion').Motion} */
export function createDeviceMotion() {
    let available;
    return {
        isAvailable: () => (available ??= probe()),
        watch(listener) {
            const layout = VisionCamera.createOrientationManager('interface');
            let side = layout.currentOrientation ?? 'up';
            layout.startOrientationUpdates((next) => (side = next));
            const stop = readSensor(({qx, qy, qz, qw}) => listener({rotation: [qx, qy, qz, qw], screenAngle: SCREEN_ANGLES[Platform.OS][side]}));
            return () => {
                stop();
                layout.stopOrientationUpdates();
            };
        },
    };
}
