import {useRef, useState} from 'react';
import {afterTyping} from 'core/script/editing/typing';

/** Joins a text field's caret to the edits of core/script/editing. `fieldProps` go on the TextInput. */
export function useCodeInput(text, write, firstCaret) {
    const field = useRef(null);
    const [selection, setSelection] = useState(firstCaret === undefined ? null : {start: firstCaret, end: firstCaret});
    // The field keeps its own caret, except just after an edit of ours: on Android a selection that is always set fights the keyboard.
    const [forced, setForced] = useState(undefined);

    function apply(edit, movesCaret = true) {
        const place = {start: edit.caret, end: edit.caret};
        setSelection(place);
        setForced(movesCaret ? place : undefined);
        if (edit.text !== text) {
            write(edit.text);
        }
    }

    return {
        /** Undefined until the user has put it somewhere. */
        caret: selection?.end,
        apply,
        /** Applies `change(text, selection)` as if it had been typed. */
        edit(change) {
            field.current.focus();
            apply(change(text, selection ?? {start: text.length, end: text.length}));
        },
        fieldProps: {
            ref: field,
            value: text,
            selection: forced,
            onChangeText(typed) {
                const edit = afterTyping(text, typed, selection?.end ?? text.length);
                apply(edit, edit.text !== typed);
            },
            onSelectionChange({nativeEvent}) {
                const {start, end} = nativeEvent.selection;
                setSelection({start: Math.min(start, end), end: Math.max(start, end)});
                setForced(undefined);
            },
        },
    };
}
