import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {createSignal} from 'core/signal';

/** AppFrame tells of each touch that begins in the app. */
export const touches = createSignal();

/**
 * For a field whose text counts once the user has finished with it. Gives the text so far, or null, and the field's props.
 * A phone's field keeps the focus when a button is tapped, or Android's keyboard is put away, so a blur is not enough.
 */
export function useTypedText(onFinish) {
    const [text, setText] = useState(null);
    const pending = useRef(null);
    const [finish] = useState(() => () => {
        const report = pending.current;
        pending.current = null;
        setText(null);
        report?.();
    });

    const isTyping = text !== null;
    useEffect(() => {
        if (!isTyping) {
            return undefined;
        }
        const hiding = Keyboard.addListener('keyboardDidHide', finish);
        const stopHearing = touches.on(finish);
        return () => {
            hiding.remove();
            stopHearing();
        };
    }, [isTyping, finish]);
    useEffect(() => finish, [finish]);

    function onChangeText(typed) {
        // The text goes to what it was typed for, even if the selection changes first.
        pending.current = () => onFinish(typed);
        setText(typed);
    }

    return [text, {onChangeText, onBlur: finish, onTouchStart: (event) => event.stopPropagation()}];
}
