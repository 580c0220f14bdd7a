import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {Dimensions} from 'react-native';
import {setGenericPassword} from 'react-native-keychain';
import {accountPorts} from '../accountPorts';

const mockKeychain = new Map();

jest.mock('react-native', () => ({Platform: {OS: 'android', constants: {Model: 'Pixel 9'}}, Dimensions: {get: jest.fn(() => ({width: 915, height: 412}))}}));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));
jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    getGenericPassword: async ({service}) => mockKeychain.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, {service}) => mockKeychain.set(service, {username, password})),
    resetGenericPassword: async ({service}) => mockKeychain.delete(service),
}));

let ports;
beforeEach(() => {
    jest.clearAllMocks();
    ports = accountPorts();
});

describe('secrets', () => {
    beforeEach(() => ports.secrets.set('session', {accessToken: 'abc'}));

    test('stay in the keychain of this device', async () => {
        expect(await ports.secrets.get('session')).toEqual({accessToken: 'abc'});
        expect(setGenericPassword.mock.calls[0][2].accessible).toMatch(/ThisDeviceOnly$/);
        expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toContain('abc');
    });

    test('are absent when a backup brought only the settings', async () => {
        mockKeychain.clear();
        expect(await ports.secrets.get('session')).toBeNull();
    });

    test('left by an earlier installation are dropped', async () => {
        await AsyncStorage.clear();
        expect(await ports.secrets.get('session')).toBeNull();
        expect(mockKeychain.size).toBe(0);
    });
});

describe('network', () => {
    test('turns the outside probe off before it listens', () => {
        expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
        expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
    });

    test('follows the connection, not the probe, and reports only changes', () => {
        const [[report]] = NetInfo.addEventListener.mock.calls;
        const heard = [];
        ports.network.subscribe((online) => heard.push(online));
        [null, true, false, false, true].forEach((isConnected) => report({isConnected, isInternetReachable: false}));
        expect(heard).toEqual([false, true]);
        expect(ports.network.isOnline()).toBe(true);
    });
});

test("a device's kind follows its shorter side", () => {
    expect(ports.deviceInfo).toEqual({kind: 'phone', name: 'Pixel 9'});
    Dimensions.get.mockReturnValueOnce({width: 800, height: 1280});
    expect(accountPorts().deviceInfo.kind).toBe('tablet');
});
