import {useState} from 'react';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {OverlayHost, Portal} from 'app/components/overlays/OverlayHost';
import {TextField} from 'app/components/TextField';

const mockSetText = jest.fn();

// The real TextInput, which tells the native field whenever its value differs from what was typed.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent', () => ({
    default: 'TextInput',
    Commands: {setTextAndSelection: (_field, _count, text) => mockSetText(text), blur() {}},
}));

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
