import {cameraRotation} from 'core/camera/pose';
import {attitudeOf} from '../../../../test/support/attitudes.js';

const settled = () => new Promise(setImmediate);

// react-native-sensors itself runs, on a stand-in for its native module.
function phoneWith({OS = 'android', side = 'up', hasSensor = true} = {}) {
    const listeners = new Set();
    const native = {
        isAvailable: async () => hasSensor || Promise.reject(new Error('No RNSensorsOrientation found')),
        setUpdateInterval: (interval) => (native.interval = interval),
        startUpdates: () => (native.runningAt = native.interval),
        stopUpdates: () => (native.runningAt = null),
    };
    function NativeEventEmitter() {
        this.addListener = (_, listener) => listeners.add(listener) && {remove: () => listeners.delete(listener)};
    }
    const layout = {startOrientationUpdates: (listener) => listener(side), stopOrientationUpdates: jest.fn()};
    jest.resetModules();
    jest.doMock('react-native', () => ({Platform: {OS}, NativeModules: {RNSensorsOrientation: native}, NativeEventEmitter}));
    jest.doMock('react-native-vision-camera', () => ({VisionCamera: {createOrientationManager: () => layout}}));
    async function read([qx, qy, qz, qw] = [0, 0, 0, 1]) {
        await settled();
        listeners.forEach((listener) => listener({qx, qy, qz, qw}));
    }
    return {motion: require('../deviceMotion').createDeviceMotion(), native, layout, read};
}

test.each([
    ['android', 'up', 0],
    ['android', 'right', 90],
    ['android', 'down', 180],
    ['android', 'left', 270],
    ['ios', 'up', 0],
    ['ios', 'left', 90],
    ['ios', 'down', 180],
    ['ios', 'right', 270],
])('on %s, "%s" is a device turned %i°, and the view stays upright', async (OS, side, screenAngle) => {
    const {motion, read} = phoneWith({OS, side});
    const listener = jest.fn();
    motion.watch(listener);
    await read(attitudeOf({left: 70, down: 20, screenAngle}).rotation);
    expect(cameraRotation(...listener.mock.lastCall).angleTo(cameraRotation(attitudeOf({left: 70, down: 20})))).toBeCloseTo(0, 4);
});

test('the sensor runs at 100 Hz while it is watched, and not after', async () => {
    const {motion, native, layout, read} = phoneWith();
    const stop = motion.watch(() => {});
    await read();
    expect(native.runningAt).toBe(10);
    stop();
    expect(native.runningAt).toBe(null);
    expect(layout.stopOrientationUpdates).toHaveBeenCalled();
});

test('it also stops when the watch ended before it had started', async () => {
    const {motion, native, read} = phoneWith();
    const listener = jest.fn();
    motion.watch(listener)();
    await read();
    expect([native.runningAt, listener.mock.calls]).toEqual([null, []]);
});

test.each([true, false])('whether there is a sensor (%s) is found without leaving it on', async (hasSensor) => {
    const {motion, native, read} = phoneWith({hasSensor});
    const [found] = await Promise.all([motion.isAvailable(), read()]);
    expect([found, Boolean(native.runningAt)]).toEqual([hasSensor, false]);
});
