import {EventEmitter} from 'node:events';
import {createContext, runInContext} from 'node:vm';
import nitroPackage from 'react-native-nitro-modules/package.json';
import {keepHermesBuiltIns} from './hermesBuiltIns.js';

const SCREEN = {width: 390, height: 844, scale: 3, fontScale: 1};

/** Stands for anything native: it has every member, and can be called, constructed and extended. `known` gives real values. */
function stub(known = {}) {
    const anything = new Proxy(
        Object.assign(function () {}, known),
        {
            get(target, key) {
                if (key in target || typeof key === 'symbol' || key === 'then') {
                    return target[key];
                }
                return key === 'getConstants' ? () => anything : stub();
            },
            apply: () => stub(),
        },
    );
    return anything;
}

const registry = (known) => new Proxy({}, {get: (made, name) => (made[name] ??= known[name] === null ? null : stub(known[name]))});

const nativeModules = (platform, report) =>
    registry({
        ExceptionsManager: {reportException: ({message, isFatal}) => isFatal && report(message)},
        DeviceInfo: {Dimensions: {window: SCREEN, screen: SCREEN}},
        PlatformConstants: {
            Version: 36,
            osVersion: '18.0',
            Model: 'Phone',
            interfaceIdiom: 'phone',
            isTesting: false,
            reactNativeVersion: {major: 0, minor: 86, patch: 3},
        },
        SourceCode: {scriptURL: platform === 'android' ? 'assets://index.android.bundle' : 'file:///Scenelark.app/main.jsbundle'},
        NativeReactNativeFeatureFlagsCxx: null,
        NativePerformanceCxx: null,
        NativeMicrotasksCxx: {queueMicrotask},
        EXDevLauncher: null,
        ExpoGo: null,
        ExpoUpdates: null,
        NativeUnimoduleProxy: null,
    });

// Nitro compares its two halves' versions, and vision-camera starts listing cameras as it loads.
const nitroModules = () => stub({version: nitroPackage.version, createHybridObject: () => stub({createDeviceFactory: () => new Promise(() => {})})});

const expoModules = () => registry({ExpoGo: null, ExpoUpdates: null, NativeModulesProxy: null, ExponentConstants: {manifest: null}});

/**
 * Runs a bundle's entry with only the globals that a phone has, and stubs for its native modules.
 * Gives each module's imports by path, a `load` for any of them, and the crashes reported so far as `errors`.
 */
export function startOnStubbedPhone(code, platform) {
    const errors = [];
    const imports = new Map();
    const phone = createContext({
        RN$Bridgeless: true,
        RN$registerCallableModule() {},
        HermesInternal: {hasPromise: () => true, enablePromiseRejectionTracker() {}},
        nativeModuleProxy: nativeModules(platform, (message) => errors.push(message)),
        nativeFabricUIManager: stub(),
        nativeLoggingHook() {},
        __OPSQLiteProxy: stub(),
        NitroModulesProxy: nitroModules(),
        expo: stub({modules: expoModules(), EventEmitter}),
        ...{setTimeout: () => 0, setInterval: () => 0, requestAnimationFrame: () => 0},
        ...{clearTimeout() {}, clearInterval() {}, cancelAnimationFrame() {}},
        ...{TextEncoder, atob, btoa},
    });
    let define;
    Object.defineProperty(phone, '__d', {
        get: () => define,
        set(original) {
            define = (factory, path, needs) => {
                imports.set(
                    path,
                    Object.values(needs).filter((need) => typeof need === 'string'),
                );
                original(factory, path, needs);
            };
        },
    });
    keepHermesBuiltIns(runInContext('globalThis', phone));
    runInContext(code, phone, {filename: `${platform}.bundle`});
    return {imports, load: phone.__r, errors, evaluate: (expression) => runInContext(expression, phone)};
}
