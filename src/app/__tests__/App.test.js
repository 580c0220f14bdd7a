import {BackHandler, Platform} from 'react-native';
import {timeoutManager} from '@tanstack/react-query';
import {act, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {App} from 'app/App';
import {toolbox} from 'app/editor/tools';
import {startFakeServer} from '../../../test/fake/startFakeServer.js';
import {keepHermesBuiltIns} from '../../../test/phone/hermesBuiltIns.js';
import {publishScene} from '../../../test/support/publication.js';
import {createRemoteScene} from '../../../test/support/remoteScene.js';
import {nativeFaults} from './nativeFaults';
import {awake, createPhonePorts, uncaught} from './phonePorts';

// Metro takes fiber's native entry, which Jest doesn't look for.
jest.mock('@react-three/fiber', () => jest.requireActual('@react-three/fiber/native'));
jest.mock('expo-gl', () => require('./expoGl'));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-file-system/legacy', () => ({}));
jest.mock('expo-file-system', () => ({
    File: class {
        bytes = () => require('../../../test/support/nodeFonts.js').nodeFonts.read(require('../templates/covers/bowling.jpg'));
        delete() {}
    },
}));
jest.mock('infra/media/savePicture', () => ({savePicture: async (uri) => ({uri})}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

keepHermesBuiltIns(globalThis);
require('device/polyfills');

configure({asyncUtilTimeout: 30000});
// Cached answers expire after minutes, which would keep Jest from ending.
timeoutManager.setTimeoutProvider({setTimeout: (work, ms) => setTimeout(work, ms).unref(), clearTimeout, setInterval, clearInterval});

const SYSTEMS = [
    {os: 'ios', width: 390, height: 844, template: 'Lucky Lane'},
    {os: 'android', width: 1280, height: 800, template: 'A Rainy Autumn'},
];

// The server and the frame loop update screens outside any act(), and fiber uses two things that three warns of.
const HARMLESS = /\bact\(|THREE\.Clock|WEBGL_lose_context/;

let server, faults;

const find = async (name) => (await screen.findAllByLabelText(name)).pop();
const isShown = (name) => screen.queryAllByLabelText(name).length > 0;
const inspect = () => nativeFaults(screen.toJSON()).forEach((fault) => faults.add(fault));

async function press(...names) {
    for (const name of names) {
        const control = await find(name);
        inspect();
        fireEvent.press(control);
        await act(async () => {});
        inspect();
    }
}

const type = async (name, text) => fireEvent.changeText(await find(name), text);
const layOut = (view, {width, height}) => act(async () => view.props.onLayout({nativeEvent: {layout: {x: 0, y: 0, width, height}}}));
const measuring = (test) => waitFor(() => screen.UNSAFE_root.find(({type: kind, props}) => kind === 'View' && props.onLayout && test(props)));

async function drawnContext() {
    const view = await screen.findByTestId('gl');
    await waitFor(() => expect(view.props.state.frames).toBeGreaterThan(0));
    return view.props;
}

async function signIn(size) {
    const user = await server.signUp();
    render(<App ports={createPhonePorts(server.url)} />);
    await layOut(await measuring(() => true), size);
    await press('Forgot password?', 'Back', 'Sign in');
    await type('E-mail', user.email);
    await type('Password', user.password);
    await press('Sign in');
    await screen.findByText('No scenes yet');
    return user;
}

async function openTool(label) {
    await press(...(isShown(label) ? [] : ['More']), label);
}

beforeEach(async () => {
    server = await startFakeServer();
    faults = new Set();
    const note = (...parts) => !HARMLESS.test(parts[0]) && faults.add(parts.join(' ').slice(0, 600));
    ['error', 'warn'].forEach((level) => jest.spyOn(console, level).mockImplementation(note));
});

afterEach(async () => {
    await server.stop();
    expect([...faults]).toEqual([]);
});

describe.each(SYSTEMS)('on $os at $width × $height', ({os, template, ...size}) => {
    beforeEach(() => {
        Platform.OS = os;
    });

    test('a scene is made, drawn, taken through every tool, played and saved', async () => {
        await signIn(size);
        await press('New Scene', template, 'Create');
        await find('3D view');
        await layOut(await measuring(({style}) => style?.pointerEvents === 'none' && style.flex === 1), size);
        const context = await drawnContext();

        for (const {label} of toolbox.buttons.filter(({panel}) => panel)) {
            await openTool(label);
            await press('Close');
        }

        // As when Android has covered the editor with another screen.
        context.state.lost = true;
        await press('Add', 'Shapes', 'Cube');
        await new Promise(requestAnimationFrame);
        await act(async () => context.onSurfaceCreate());
        await drawnContext();

        await press(/^Edit Cube/, 'Close', 'Physics', 'Close', 'Motion', 'Close');
        await openTool('Script');
        await press('Console', 'Reference', 'Close', 'Close script');
        await press('Add', 'Text', 'Close', 'Add', 'Light', 'Close', 'Add', 'Chart');
        await type('Cells', 'Month, Rain\nJuly, 44\nAugust, 60');
        await screen.findByText('Read as');
        await press('Make chart', 'Edit data', 'Close', 'Close');
        await press('Add', 'Sketch', 'Guide', 'Close', 'Mirror', 'Close', 'Done');
        await press('Add', 'Search', 'Back');

        await press('Play');
        await find('Pause');
        expect(awake.hasListeners()).toBe(true);
        await press('Pause');
        expect(awake.hasListeners()).toBe(false);
        await press('Stop', 'Save');
        await screen.findByText('Saved');
        await press('Back');
        await find(`More for ${template}`);
        await screen.findByText('Synced');
        await press(`More for ${template}`, 'History', 'Back');
    });

    test('Discovery and Settings open', async () => {
        await publishScene(await server.signUp(), {title: 'Harbour'});
        await signIn(size);
        await press('Discovery', 'Harbour', 'Collect', 'Share', 'Close', 'Back', 'Back', 'Collected');
        await find('Harbour');
        await press('Profile and settings', 'Display name', 'Back', 'Change password', 'Back', 'Storage', 'Back', 'Delete account', 'Back');
        act(() => uncaught.emit(new Error('In a handler')));
        await press('Go back');
        expect(isShown('Discovery')).toBe(true);
    });
});

test('Android’s back button closes the top sheet first, typed text and a deleted scene can be kept, and a double tap acts once', async () => {
    Platform.OS = 'android';
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => handlers.add(handler) && {remove: () => handlers.delete(handler)});
    const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
    async function pressTwice(name) {
        const control = await find(name);
        await act(async () => [control, control].forEach((same) => fireEvent.press(same)));
    }
    const harbour = await publishScene(await server.signUp(), {title: 'Harbour'});
    const scene = await createRemoteScene(await signIn({width: 360, height: 640}), {title: 'Desk'});

    await press('Sync now');
    await type('Search my scenes', 'lamp');
    await screen.findByText('No matches');
    await press('Clear', 'More for Desk', 'Rename');
    await type('Title', 'Shelf');
    await pressBack();
    expect([isShown('Discard what you typed?'), isShown('Title')]).toEqual([true, false]);
    await pressBack();
    expect(await find('Title')).toHaveDisplayValue('Shelf');
    await press('Cancel', 'More for Desk', 'Delete', 'Delete');
    await screen.findByText('No scenes yet');
    await press('Restore');
    await find('More for Desk');
    await waitFor(async () => expect(await scene.read()).toMatchObject({title: 'Desk', deleted: false}));

    await press('Desk', 'Add', 'Sketch', 'Guide', 'View');
    for (const uncovered of ['On objects', 'Brush options', 'Play', 'More for Desk']) {
        expect(isShown(uncovered)).toBe(false);
        await pressBack();
        await find(uncovered);
    }

    await press('Profile and settings', 'Display name');
    await type('Display name', 'Kite');
    await pressBack();
    await press('Keep editing', 'Back', 'Discard', 'Storage');
    await pressTwice('Back');
    await find('Change password');
    await pressBack();

    await press('Discovery');
    await pressTwice('Harbour');
    await pressTwice('Report');
    await pressBack();
    await pressBack();
    expect(isShown('Search titles and tags')).toBe(true);

    await harbour.scene.remove();
    await press('Harbour');
    await screen.findByText('No longer available');
    await pressBack();
    // Jest's phone has its text at twice the usual size.
    expect(await screen.findByText('Nothing published yet')).toHaveStyle({fontSize: 22 * 1.5});
});

test('History leads back to the editor that opened it, whose Back still works after History got in its way', async () => {
    await createRemoteScene(await signIn({width: 390, height: 844}), {title: 'Desk'});
    await press('Sync now', 'Desk', 'Add', 'Shapes', 'Cube', 'More');
    const controls = [await find('Back'), await find('History')];
    await act(async () => controls.forEach((control) => fireEvent.press(control)));
    await press(/\d objects?/, 'Make a copy');
    await find('3D view');
    await press('Back');
    await find('More for Desk copy');
});
