import {systemPorts} from '../systemPorts';

const mockHolders = new Set();

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag) => mockHolders.add(tag),
    deactivateKeepAwake: async (tag) => mockHolders.delete(tag),
}));

const report = jest.fn();
let handler = report;
global.ErrorUtils = {getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next)};
const {keepAwake, onUncaughtError} = systemPorts();

test('the screen stays on until its last holder lets go', () => {
    const [first, second] = [keepAwake(), keepAwake()];
    first();
    expect(mockHolders.size).toBe(1);
    second();
    expect(mockHolders.size).toBe(0);
});

test('an uncaught error is always reported, and closes the app only if nobody listens', () => {
    const [error, listener] = [new Error('In a frame'), jest.fn()];
    const stop = onUncaughtError(listener);
    handler(error, true);
    stop();
    handler(error, true);
    expect(report.mock.calls.map(([, isFatal]) => isFatal)).toEqual([false, true]);
    expect(listener.mock.calls).toEqual([[error]]);
});
