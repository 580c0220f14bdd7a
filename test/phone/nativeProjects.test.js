import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {fromRoot} from '../../dev/root.js';
import {appLinkOf} from '../../src/core/discovery/links.js';

const read = (...path) => readFileSync(fromRoot(...path), 'utf8');
const ask = (command, ...args) => JSON.parse(execFileSync(fromRoot('node_modules/.bin', command), args, {cwd: fromRoot()}));

const {dependencies, version} = JSON.parse(read('package.json'));
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/Scenelark/Info.plist');
const appDelegate = read('ios/Scenelark/AppDelegate.swift');
const source = readdirSync(fromRoot('src'), {recursive: true})
    .filter((file) => file.endsWith('.js') && !/__tests__|\.generated\./.test(file))
    .map((file) => read('src', file))
    .join('\n');

const PERMISSIONS = [
    {use: /'axios'/, android: ['INTERNET'], ios: []},
    {use: /'@react-native-community\/netinfo'/, android: ['ACCESS_NETWORK_STATE'], ios: []},
    {use: /'react-native-vision-camera'|launchCameraAsync/, android: ['CAMERA'], ios: ['Camera']},
    {use: /enableAudio: true|MicrophonePermission/, android: ['RECORD_AUDIO'], ios: ['Microphone']},
    {use: /'react-native-sensors'/, android: [], ios: ['Motion']},
    {use: /'@react-native-camera-roll\/camera-roll'/, android: ['WRITE_EXTERNAL_STORAGE'], ios: ['PhotoLibraryAdd', 'PhotoLibrary']},
    {use: /'expo-image-picker'/, android: [], ios: ['PhotoLibrary']},
    // The share sheet offers "Save Video", and a web page's file field offers "Take Photo or Video".
    {use: /'react-native-share'/, android: [], ios: ['PhotoLibraryAdd']},
    {use: /'react-native-webview'/, android: [], ios: ['Camera', 'Microphone']},
    {use: /\bVibration\.vibrate/, android: ['VIBRATE'], ios: []},
];

describe('autolinking', () => {
    const nativePackages = Object.keys(dependencies).filter((name) => existsSync(fromRoot('node_modules', name, 'android')));
    let community;
    beforeAll(() => {
        community = ask('react-native', 'config');
    });

    test.each([
        ['android', 'android'],
        ['ios', 'apple'],
    ])('finds every native module for %s', (platform, expoPlatform) => {
        const byCommunity = Object.keys(community.dependencies).filter((name) => community.dependencies[name].platforms[platform]);
        const byExpo = ask('expo-modules-autolinking', 'resolve', '--platform', expoPlatform, '--json').modules.map(({packageName}) => packageName);

        // Expo offers itself for linking only once the native project is wired for its modules.
        expect(byCommunity).toContain('expo');
        expect(nativePackages).toContain('expo-gl');
        expect([...byCommunity, ...byExpo]).toEqual(expect.arrayContaining(nativePackages));
    });
});

test.each(PERMISSIONS.filter(({use}) => use.test(source)))('both manifests allow $use', ({android, ios}) => {
    android.forEach((name) => expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"`));
    ios.forEach((name) => expect(plist).toMatch(new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>Scenelark \\w+`)));
});

test("both apps take the code's link scheme", () => {
    const [scheme] = appLinkOf('id').split(':');
    expect(manifest).toMatch(new RegExp(`category.BROWSABLE" />\\s*<data android:scheme="${scheme}"`));
    expect(plist).toMatch(new RegExp(`<key>CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}</string>`));
    expect(appDelegate).toContain('RCTLinkingManager.application(app, open: url');
});

test('both apps start the component that index.js registers', () => {
    const {name} = JSON.parse(read('app.json'));
    expect(read('android/app/src/main/java/com/scenelark/MainActivity.kt')).toContain(`getMainComponentName(): String = "${name}"`);
    expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${name}"`);
});

test('the iOS app has the scene delegate that iOS 27 demands', () => {
    expect(plist).toContain('<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
    expect(appDelegate).toContain('class SceneDelegate: ExpoAppSceneDelegate');
});

test("Xcode has package.json's version", () => {
    expect(new Set(read('ios/Scenelark.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(new Set([version]));
});

// patch-package only warns of a patch that no longer fits.
test.each(readdirSync(fromRoot('patches')))('%s is applied', (name) => {
    const patched = read('patches', name)
        .split(/^\+\+\+ b\//m)
        .slice(1);
    expect(patched).not.toEqual([]);
    for (const [path, ...hunks] of patched.map((part) => part.split(/\n@@.*/))) {
        hunks.forEach((hunk) => expect(read(path)).toContain(hunk.match(/(?<=^[ +]).*/gm).join('\n')));
    }
});
