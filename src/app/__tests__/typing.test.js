import {useState} from 'react';
import {DeviceEventEmitter, ScrollView} from 'react-native';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {AppFrame, useLayout} from 'app/components/AppFrame';
import {NumberField} from 'app/components/NumberField';
import {OverlayHost, Portal} from 'app/components/overlays/OverlayHost';
import {SheetContent} from 'app/components/overlays/Sheet';
import {Text} from 'app/components/Text';
import {TextField} from 'app/components/TextField';

const mockSetText = jest.fn();

// The real TextInput, which tells the native field whenever its value differs from what was typed.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent', () => ({
    default: 'TextInput',
    Commands: {setTextAndSelection: (_field, _count, text) => mockSetText(text), blur() {}},
}));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

function Form({clean}) {
    const [text, setText] = useState('ra');
    return (
        <Portal>
            <TextField label="Name" value={text} onChangeText={(typed) => setText(clean(typed))} />
        </Portal>
    );
}

test.each([
    ['leaves a keystroke alone', (typed) => typed, []],
    ['shows what its owner makes of a keystroke', (typed) => typed.toUpperCase(), ['RAI']],
])('a field in a sheet %s', (_, clean, rewrites) => {
    render(<Form clean={clean} />, {wrapper: OverlayHost, createNodeMock: () => ({})});
    fireEvent(screen.getByLabelText('Name'), 'change', {nativeEvent: {text: 'rai', eventCount: 1}});
    expect(mockSetText.mock.calls.flat()).toEqual(rewrites);
});

const Inset = () => <Text>Inset {useLayout().insets.bottom}</Text>;
const layOut = (view, height, width = 390) => fireEvent(view, 'layout', {nativeEvent: {layout: {width, height}}});

function showMass(onCommit) {
    render(
        <AppFrame insets={{top: 47, right: 0, bottom: 34, left: 0}}>
            <NumberField range={{label: 'Mass', min: 0, max: 10}} value={1} onCommit={onCommit} />
            <Inset />
        </AppFrame>,
        {createNodeMock: () => ({})},
    );
    layOut(
        screen.UNSAFE_root.find(({props}) => props.onLayout),
        844,
    );
}

test.each([
    ['something else is touched', () => fireEvent(screen.getByText(/Inset/), 'touchStart')],
    ['the keyboard is put away', () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}))],
    ['its panel closes', () => screen.unmount()],
])('a typed number counts, once and without a blur, when %s', (_, leave) => {
    const onCommit = jest.fn();
    showMass(onCommit);
    fireEvent.changeText(screen.getByLabelText('Mass'), '5');
    expect(onCommit).not.toHaveBeenCalled();
    leave();
    expect(onCommit).toHaveBeenCalledWith(5);
    screen.unmount();
    expect(onCommit).toHaveBeenCalledTimes(1);
});

test('no room is left for a home bar that the keyboard covers', () => {
    showMass();
    layOut(screen.getByText('Inset 34'), 508);
    layOut(screen.getByText('Inset 0'), 844);
    expect(screen.getByText('Inset 34')).toBeTruthy();
});

test.each([false, true])('in landscape a footer makes way for the keyboard, unless it holds the field (%s)', (fieldInFooter) => {
    render(<SheetContent title="Step" footer={<Text>Done</Text>} fieldInFooter={fieldInFooter} />, {wrapper: AppFrame});
    const scrollsAlong = () => within(screen.UNSAFE_getByType(ScrollView)).queryByText('Done') !== null;
    layOut(
        screen.UNSAFE_root.find(({props}) => props.onLayout),
        390,
        844,
    );
    expect(scrollsAlong()).toBe(false);
    layOut(screen.getByText('Step'), 190, 844);
    expect(scrollsAlong()).toBe(!fieldInFooter);
    expect(screen.getAllByText('Done')).toHaveLength(1);
});
