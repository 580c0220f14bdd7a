import {rotationFromAngles} from 'core/camera/pose';

// Without sensors, Chromium sends one empty reading and other browsers send none.
const PATIENCE_MS = 20000;

let available;

/** The Motion port, on the browser's orientation events. */
export const browserMotion = {
    isAvailable: () =>
        (available ??= new Promise((resolve) => {
            const signal = AbortSignal.timeout(PATIENCE_MS);
            signal.addEventListener('abort', () => resolve(false));
            window.addEventListener('deviceorientation', ({beta}) => resolve(beta !== null), {once: true, signal});
        })),
    watch(listener) {
        let rotation;
        const tell = () => rotation && listener({rotation, screenAngle: screen.orientation.angle});
        function read(angles) {
            rotation = rotationFromAngles(angles);
            tell();
        }
        const watching = new AbortController();
        window.addEventListener('deviceorientation', read, {signal: watching.signal});
        screen.orientation.addEventListener('change', tell, {signal: watching.signal});
        return () => watching.abort();
    },
};
